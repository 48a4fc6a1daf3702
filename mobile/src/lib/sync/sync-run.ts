import type { BatchReply } from '@potty/core/api';
import type { ApiClient } from '../api/api-client';
import { ApiError, hasStatus, isRollback } from '../api/errors';
import type { Change, ServerVersion } from '../log/change';
import type { Household } from '../log/household';
import type { Clock, Log } from '../log/log';
import type { SyncableLog } from '../log/syncable-log';
import { DueChanges, type Due } from './due-changes';
import { learnServerClock } from './server-clock';
import { fillBatch } from './uploads';

export interface Progress {
  done: number;
  total: number;
}

/** What a reply says of the database that gave it. */
type Stamp = Pick<Household, 'serverId' | 'epoch' | 'position' | 'receipt'> &
  Partial<Pick<Household, 'memberId' | 'family'>>;

/** The address now leads to a server with another database. */
export class OtherServerError extends Error {}

/** What the run had in hand no longer applies: the phone left the family, or the server was restored. */
export class RunOvertakenError extends Error {}

/** One pass that uploads what is waiting and fetches what is new, in turns, until neither has any more. */
export class SyncRun {
  private readonly dueChanges: DueChanges;
  private caughtUp = false;
  private fetched = 0;

  constructor(
    private readonly log: Log,
    private readonly clock: Clock,
    private readonly api: ApiClient,
    private readonly household: Household,
    lastHeard: { serverTime: number },
    private readonly onProgress: (progress: Progress | null) => void,
  ) {
    this.dueChanges = new DueChanges(lastHeard);
  }

  run(): Promise<void> {
    return this.uploadAndFetch().catch((error: unknown) =>
      isRollback(error) ? this.handBack() : Promise.reject(error),
    );
  }

  private async uploadAndFetch(): Promise<void> {
    let due = await this.nextDue();
    do {
      await this.upload(due).catch(async (error: unknown) => {
        // A long upload that is asked to slow down must not keep the others' taps away.
        if (hasStatus(error, 429)) await this.fetchPage();
        throw error;
      });
      await this.fetchPage();
      due = await this.nextDue();
    } while (!this.caughtUp || due.roster.length + due.entries.length > 0);
  }

  private nextDue(): Promise<Due> {
    return this.apply((log) => this.dueChanges.next(log, this.caughtUp, this.log.now()));
  }

  /** Dogs and spots go first, because entries refer to them. */
  private async upload(due: Due): Promise<void> {
    for (const change of due.roster) {
      await this.unlessRefused([change], async () => {
        const { stored, position } = await this.api.saveRecord(this.household.family.id, change);
        await this.apply((log) => {
          if (position) log.updateHousehold({ position });
          return log.acknowledge([change], [stored]);
        });
      });
    }
    if (due.entries.length > 0) await this.uploadBatch(due);
  }

  private async uploadBatch({ entries, needsClockCheck }: Due): Promise<void> {
    const { sent, uploads } = await this.apply((log) => fillBatch(entries, log.household ?? this.household));
    await this.unlessRefused(sent, () =>
      this.exchange(
        () => this.api.saveEntries(uploads, needsClockCheck ? this.log.now() : undefined),
        (log, reply) => this.takeResults(log, sent, reply),
      ),
    );
  }

  private takeResults(log: SyncableLog, sent: readonly Change[], { results }: BatchReply): Promise<void> {
    const judged: Change[] = [];
    sent.forEach((change, position) => {
      const { status = 'refused', error } = results[position] ?? {};
      if (status !== 'refused') judged.push(change);
      // The server's clock may be wrong, or may once have been. So the entry waits instead of failing.
      else if (error?.code === 'future_time' && (change.putBack || log.household?.clocks)) this.dueChanges.skip(change);
      else this.refuse(log, change, error?.message ?? 'The server did not answer for this entry');
    });
    const stored = results.flatMap(({ entry }): ServerVersion[] => (entry ? [{ kind: 'entry', record: entry }] : []));
    return log.acknowledge(judged, stored);
  }

  private async fetchPage(): Promise<void> {
    const since = await this.apply((log) => log.since);
    const sentAt = this.clock.now();
    await this.exchange(
      async () => ({ ...(await this.api.changesSince(since, sentAt)), receivedAt: this.clock.now() }),
      async (log, page) => {
        // If another tab got further meanwhile, or damage was found, ask again from where the log now stands.
        this.caughtUp = false;
        if (log.since === since) {
          await log.applyPage(page, this.log.now());
          this.caughtUp = !page.hasMore && log.since !== null;
          const total = this.fetched + page.total;
          this.fetched = Math.min(total, this.fetched + page.entries.length);
          this.onProgress(page.hasMore ? { done: this.fetched, total } : null);
        }
        await learnServerClock(log, { ...page, sentAt });
        await this.dueChanges.hear(log, page.serverTime);
      },
    );
  }

  /** Makes a call, and takes its reply only if it came from the database that this log mirrors. */
  private async exchange<Reply extends Stamp>(
    call: () => Promise<Reply>,
    take: (log: SyncableLog, reply: Reply) => Promise<void>,
  ): Promise<void> {
    const reply = await call();
    if (reply.serverId !== this.household.serverId) throw new OtherServerError();
    // The member is another when the phone joined again and never saw the reply.
    const { epoch, position, receipt, family, memberId = this.household.memberId } = reply;
    const seen = { position, ...(receipt && { receipt }) };
    if (epoch !== this.household.epoch || memberId !== this.household.memberId) {
      return this.startAgain({ ...seen, epoch, memberId, ...(family && { family }) });
    }
    await this.apply((log) => {
      log.updateHousehold(seen);
      return take(log, reply);
    });
  }

  /** The receipt brings back the members and the code. The rest of what the server lost is then uploaded again. */
  private async handBack(): Promise<never> {
    const receipt = await this.apply((log) => log.household?.receipt);
    const fresh = await this.api.handBack(receipt).catch((error: unknown) => {
      // The database is from before it had the secret that signed this position.
      if (hasStatus(error, 403)) return { position: undefined };
      throw error;
    });
    return this.startAgain(fresh);
  }

  private async startAgain(changes: Partial<Household>): Promise<never> {
    await this.apply(async (log) => {
      await log.putBack();
      log.updateHousehold(changes);
    });
    throw new RunOvertakenError();
  }

  private async unlessRefused(changes: readonly Change[], send: () => Promise<void>): Promise<void> {
    try {
      await send();
    } catch (error) {
      if (!(error instanceof ApiError && error.isRefusal)) throw error;
      // Nothing is wrong with the entries. The page that follows tells the time.
      if (error.reply.code === 'wrong_clock') return;
      await this.apply((log) => changes.forEach((change) => this.refuse(log, change, error.message)));
    }
  }

  private refuse(log: SyncableLog, sent: Change, reason: string): void {
    this.dueChanges.skip(sent);
    log.refuse(sent, reason);
  }

  private apply<Result>(work: (log: SyncableLog) => Result | Promise<Result>): Promise<Result> {
    return this.log.forSync((log) => {
      const { memberId, epoch } = log.household ?? {};
      if (memberId !== this.household.memberId || epoch !== this.household.epoch) throw new RunOvertakenError();
      return work(log);
    });
  }
}
