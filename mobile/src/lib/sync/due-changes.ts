import { SENT_AT_TOLERANCE } from '@potty/core/clocks';
import { latestBelievable } from '@potty/core/merge';
import { keyOf, type Change, type EntryChange, type RosterChange } from '../log/change';
import type { SyncableLog } from '../log/syncable-log';

export interface Due {
  roster: RosterChange[];
  entries: EntryChange[];
  /** The entries are in order only if this phone's clock is right, which the server must check before it saves them. */
  needsClockCheck: boolean;
}

/** Chooses what one run uploads next. It sends no edit whose time the server might not believe. */
export class DueChanges {
  /** Each version gets one try a run, so that it cannot hold up the others. */
  private readonly tried = new Map<string, number>();
  private redated = new Set<Change>();
  private hasHeard = false;

  /** `lastHeard` is kept from run to run. */
  constructor(private readonly lastHeard: { serverTime: number }) {}

  next(log: SyncableLog, caughtUp: boolean, now: number): Due {
    const isUntried = (change: Change): boolean => this.tried.get(keyOf(change)) !== change.record.updatedAt;
    const roster = log.rosterToSend().filter(isUntried);
    const due: Due = { roster: roster.filter(this.isBelievable), entries: [], needsClockCheck: false };
    // An entry may need the dog or the spot that has to wait.
    if (roster.some((change) => !(change.putBack && this.hasHeard) && !this.isBelievable(change))) return due;

    // A phone that has just woken may have only seconds, so its first request is the upload, not asking the time.
    const mayTrustOwnClock = !this.hasHeard && (log.household?.clocks?.wrong ?? 'device') === 'device';
    const limit = mayTrustOwnClock ? latestBelievable(now - SENT_AT_TOLERANCE) : 0;
    // Entries are put back only once the server has listed those that it still has.
    const entries = log.entriesToSend(
      caughtUp,
      (change) => isUntried(change) && (change.record.updatedAt <= limit || this.isBelievable(change)),
    );
    return { ...due, entries, needsClockCheck: !entries.every(this.isBelievable) };
  }

  skip(change: Change): void {
    this.tried.set(keyOf(change), change.record.updatedAt);
  }

  async hear(log: SyncableLog, serverTime: number): Promise<void> {
    this.redated = new Set(await log.redateFutureEdits(serverTime));
    this.lastHeard.serverTime = serverTime;
    this.hasHeard = true;
  }

  private readonly isBelievable = (change: Change): boolean =>
    change.record.updatedAt <= latestBelievable(this.lastHeard.serverTime) || this.redated.has(change);
}
