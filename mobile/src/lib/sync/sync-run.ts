import type { Family } from '@potty/core/records';
import type { ApiClient } from '../api/api-client';
import { ApiError } from '../api/errors';
import { compareVersions, type Change } from '../log/change';
import type { Contents, Household } from '../log/contents';
import type { Clock, Log } from '../log/log';
import { isSafeToSend, restampFutureChanges } from './future-stamps';
import { mergePage, mergeRecords, updateHousehold } from './merge';
import { prepareToPutBack } from './put-back';
import { learnServerClock } from './server-clock';
import { fillBatch, waitingChanges, type EntryChange } from './uploads';

export interface Progress {
  done: number;
  total: number;
}

/** The address now leads to a server with another database. */
export class OtherServerError extends Error {}

/** What the run had in hand no longer applies: the phone left the family, or the server was restored. */
export class RunOvertakenError extends Error {}

/** One pass that uploads what is waiting and fetches what is new, in turns, until neither has any more. */
export class SyncRun {
  /** Each version gets one try a run, so that it cannot hold up the others. */
  private readonly refusedIds = new Set<string>();
  private caughtUp = false;
  private fetched = 0;

  constructor(
    private readonly log: Log,
    private readonly clock: Clock,
    private readonly api: ApiClient,
    private readonly household: Household,
    /** Kept from run to run, so that a tap soon after a sync goes up without asking the time first. */
    private readonly lastHeard: { serverTime: number },
    private readonly onProgress: (progress: Progress | null) => void,
  ) {}

  async run(): Promise<void> {
    let changes = await this.dueChanges();
    do {
      await this.upload(changes);
      await this.fetchPage();
      changes = await this.dueChanges();
    } while (!this.caughtUp || changes.length > 0);
  }

  private dueChanges(): Promise<Change[]> {
    return this.apply((contents) =>
      waitingChanges(contents)
        .filter((change) => isSafeToSend(change, this.lastHeard.serverTime))
        .filter(
          // Entries are put back only once the server has listed those that it still has.
          ({ kind, record, putBack, refusals }) =>
            !(refusals && this.refusedIds.has(record.id)) && (this.caughtUp || !putBack || kind !== 'entry'),
        ),
    );
  }

  /** Dogs and spots go first, because entries refer to them. */
  private async upload(changes: readonly Change[]): Promise<void> {
    const familyId = this.household.family.id;
    for (const change of changes) {
      if (change.kind === 'entry') continue;
      await this.unlessRefused([change], async () => {
        const saved =
          change.kind === 'dog'
            ? { dogs: [await this.api.saveDog(familyId, change.record)] }
            : { spots: [await this.api.saveSpot(familyId, change.record)] };
        await this.apply(async (contents) => {
          contents.outbox.settle(change);
          await mergeRecords(contents, saved);
        });
      });
    }
    const entries = changes.filter((change) => change.kind === 'entry');
    if (entries.length > 0) await this.uploadBatch(entries);
  }

  private async uploadBatch(changes: readonly EntryChange[]): Promise<void> {
    const { sent, uploads } = await this.apply((contents) => fillBatch(changes, contents.household ?? this.household));
    await this.unlessRefused(sent, () =>
      this.exchange(
        () => this.api.saveEntries(uploads),
        async (contents, { results }) => {
          sent.forEach((change, position) => {
            const result = results[position];
            if (result && result.status !== 'refused') contents.outbox.settle(change);
            else this.refuse(contents, change, result?.error?.message ?? 'The server did not answer for this entry');
          });
          await mergeRecords(contents, { entries: results.flatMap((result) => result.entry ?? []) });
          contents.entriesChanged = true;
        },
      ),
    );
  }

  private async fetchPage(): Promise<void> {
    const since = await this.apply((contents) => contents.cursor);
    await this.exchange(
      () => this.api.changesSince(since),
      async (contents, page) => {
        // Another tab got further meanwhile, or damage was found: ask again from where the log now stands.
        this.caughtUp = false;
        if (contents.cursor !== since) return;
        await mergePage(contents, page);
        this.caughtUp = !page.hasMore && contents.cursor !== null;
        const total = this.fetched + page.total;
        this.fetched = Math.min(total, this.fetched + page.entries.length);
        this.onProgress(page.hasMore ? { done: this.fetched, total } : null);
      },
    );
  }

  /** Makes a call, and merges its reply only if it came from the database that this log mirrors. */
  private async exchange<
    Reply extends { serverId: string; epoch: string; serverTime: number; memberId?: string; family?: Family },
  >(call: () => Promise<Reply>, merge: (contents: Contents, reply: Reply) => Promise<void>): Promise<void> {
    const sentAt = this.clock.now();
    const reply = await call();
    const sample = { sentAt, receivedAt: this.clock.now(), serverTime: reply.serverTime };
    if (reply.serverId !== this.household.serverId) throw new OtherServerError();
    // The member is another when the phone joined again and never saw the reply.
    const { epoch, memberId = this.household.memberId, family = this.household.family } = reply;
    if (epoch !== this.household.epoch || memberId !== this.household.memberId) {
      await this.apply(async (contents) => {
        await prepareToPutBack(contents);
        updateHousehold(contents, { epoch, memberId, family });
      });
      throw new RunOvertakenError();
    }
    await this.apply(async (contents) => {
      await merge(contents, reply);
      await learnServerClock(contents, sample);
      await restampFutureChanges(contents, reply.serverTime);
    });
    this.lastHeard.serverTime = reply.serverTime;
  }

  private async unlessRefused(changes: readonly Change[], send: () => Promise<void>): Promise<void> {
    try {
      await send();
    } catch (error) {
      if (!(error instanceof ApiError && error.isRefusal)) throw error;
      await this.apply((contents) => changes.forEach((change) => this.refuse(contents, change, error.message)));
    }
  }

  private refuse(contents: Contents, sent: Change, reason: string): void {
    this.refusedIds.add(sent.record.id);
    contents.entriesChanged = true;
    contents.outbox.rewrite(sent.record.id, (change) =>
      compareVersions(change, sent) === 0 ? { ...change, refusals: [...(change.refusals ?? []), reason] } : change,
    );
  }

  private apply<Result>(work: (contents: Contents) => Result | Promise<Result>): Promise<Result> {
    return this.log.transact((contents) => {
      const { memberId, epoch } = contents.household ?? {};
      if (memberId !== this.household.memberId || epoch !== this.household.epoch) throw new RunOvertakenError();
      return work(contents);
    });
  }
}
