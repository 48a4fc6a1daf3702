import type { Family } from '@potty/core/records';
import type { ApiClient } from '../api/api-client';
import { ApiError } from '../api/errors';
import { compareVersions, type Change } from '../log/change';
import type { StoredLog, Household } from '../log/stored-log';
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
    return this.apply((storedLog) =>
      waitingChanges(storedLog)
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
        await this.apply(async (storedLog) => {
          storedLog.outbox.settle(change);
          await mergeRecords(storedLog, saved);
        });
      });
    }
    const entries = changes.filter((change) => change.kind === 'entry');
    if (entries.length > 0) await this.uploadBatch(entries);
  }

  private async uploadBatch(changes: readonly EntryChange[]): Promise<void> {
    const { sent, uploads } = await this.apply((storedLog) =>
      fillBatch(changes, storedLog.household ?? this.household),
    );
    await this.unlessRefused(sent, () =>
      this.exchange(
        () => this.api.saveEntries(uploads),
        async (storedLog, { results }) => {
          sent.forEach((change, position) => {
            const result = results[position];
            if (result && result.status !== 'refused') storedLog.outbox.settle(change);
            else this.refuse(storedLog, change, result?.error?.message ?? 'The server did not answer for this entry');
          });
          await mergeRecords(storedLog, { entries: results.flatMap((result) => result.entry ?? []) });
          storedLog.entriesChanged = true;
        },
      ),
    );
  }

  private async fetchPage(): Promise<void> {
    const since = await this.apply((storedLog) => storedLog.cursor);
    await this.exchange(
      () => this.api.changesSince(since),
      async (storedLog, page) => {
        // Another tab got further meanwhile, or damage was found: ask again from where the log now stands.
        this.caughtUp = false;
        if (storedLog.cursor !== since) return;
        await mergePage(storedLog, page);
        this.caughtUp = !page.hasMore && storedLog.cursor !== null;
        const total = this.fetched + page.total;
        this.fetched = Math.min(total, this.fetched + page.entries.length);
        this.onProgress(page.hasMore ? { done: this.fetched, total } : null);
      },
    );
  }

  /** Makes a call, and merges its reply only if it came from the database that this log mirrors. */
  private async exchange<
    Reply extends { serverId: string; epoch: string; serverTime: number; memberId?: string; family?: Family },
  >(call: () => Promise<Reply>, merge: (storedLog: StoredLog, reply: Reply) => Promise<void>): Promise<void> {
    const sentAt = this.clock.now();
    const reply = await call();
    const sample = { sentAt, receivedAt: this.clock.now(), serverTime: reply.serverTime };
    if (reply.serverId !== this.household.serverId) throw new OtherServerError();
    // The member is another when the phone joined again and never saw the reply.
    const { epoch, memberId = this.household.memberId, family = this.household.family } = reply;
    if (epoch !== this.household.epoch || memberId !== this.household.memberId) {
      await this.apply(async (storedLog) => {
        await prepareToPutBack(storedLog);
        updateHousehold(storedLog, { epoch, memberId, family });
      });
      throw new RunOvertakenError();
    }
    await this.apply(async (storedLog) => {
      await merge(storedLog, reply);
      await learnServerClock(storedLog, sample);
      await restampFutureChanges(storedLog, reply.serverTime);
    });
    this.lastHeard.serverTime = reply.serverTime;
  }

  private async unlessRefused(changes: readonly Change[], send: () => Promise<void>): Promise<void> {
    try {
      await send();
    } catch (error) {
      if (!(error instanceof ApiError && error.isRefusal)) throw error;
      await this.apply((storedLog) => changes.forEach((change) => this.refuse(storedLog, change, error.message)));
    }
  }

  private refuse(storedLog: StoredLog, sent: Change, reason: string): void {
    this.refusedIds.add(sent.record.id);
    storedLog.entriesChanged = true;
    storedLog.outbox.rewrite(sent.record.id, (change) =>
      compareVersions(change, sent) === 0 ? { ...change, refusals: [...(change.refusals ?? []), reason] } : change,
    );
  }

  private apply<Result>(work: (storedLog: StoredLog) => Result | Promise<Result>): Promise<Result> {
    return this.log.transact((storedLog) => {
      const { memberId, epoch } = storedLog.household ?? {};
      if (memberId !== this.household.memberId || epoch !== this.household.epoch) throw new RunOvertakenError();
      return work(storedLog);
    });
  }
}
