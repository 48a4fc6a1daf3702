import { failureOf, type Change, type EntryChange, type RosterChange } from './change';
import { UnsentEntries } from './unsent-entries';

/** Counts how often each name was added and not yet taken away. */
function adjust(counts: Map<string, number>, name: string, by: number): void {
  const count = (counts.get(name) ?? 0) + by;
  if (count > 0) counts.set(name, count);
  else counts.delete(name);
}

/**
 * The outbox with one change for each record, sorted for those who ask about it. All of it is kept up to date change by
 * change, so that nothing costs more when a whole log is waiting.
 */
export class UnsentRecords {
  readonly entries = new UnsentEntries();
  private readonly all = new Map<string, Change>();
  private readonly roster = new Map<string, RosterChange>();
  /** In the order of sending: a tap waits for no import. */
  private readonly queues = {
    taps: new Map<string, EntryChange>(),
    imported: new Map<string, EntryChange>(),
    putBack: new Map<string, EntryChange>(),
  };
  private readonly failed = new Map<string, [tap: string, reason: string]>();
  private readonly waitingTaps = new Map<string, number>();
  private readonly spotsOfTaps = new Map<string, number>();
  /** No change holds a later time than this. */
  private latestTime = 0;

  get(key: string): Change | undefined {
    return this.all.get(key);
  }

  /** Without a change, removes the record. */
  set(key: string, change?: Change): void {
    const previous = this.all.get(key);
    const syncError = change ? failureOf(change) : null;
    if (syncError) this.failed.set(key, [(change?.kind === 'entry' && change.record.tapId) || key, syncError]);
    else this.failed.delete(key);
    if (previous?.kind === 'entry') this.dequeue(key, previous);

    if (!change) {
      this.all.delete(key);
      this.roster.delete(key);
      if (previous?.kind === 'entry') this.entries.set(previous.record.id);
      return;
    }
    this.all.set(key, change);
    this.latestTime = Math.max(this.latestTime, latestTimeIn(change));
    if (change.kind !== 'entry') return void this.roster.set(key, change);
    this.enqueue(key, change);
    this.entries.set(change.record.id, { ...change.record, syncState: syncError ? 'failed' : 'pending', syncError });
  }

  rosterChanges(): RosterChange[] {
    return [...this.roster.values()];
  }

  /** The first `limit` pending entries that are `due`. */
  nextEntries(limit: number, withPutBack: boolean, due: (change: EntryChange) => boolean): EntryChange[] {
    const { taps, imported, putBack } = this.queues;
    const next: EntryChange[] = [];
    for (const queue of withPutBack ? [taps, imported, putBack] : [taps, imported]) {
      for (const change of queue.values()) if (due(change) && next.push(change) === limit) return next;
    }
    return next;
  }

  /** The changes that were made, or are said to have happened, after `time`. */
  after(time: number): Change[] {
    if (this.latestTime <= time) return [];
    const later = [...this.all.values()].filter((change) => latestTimeIn(change) > time);
    if (later.length === 0) this.latestTime = time;
    return later;
  }

  /** One reason for each tap or edit. */
  failures(): string[] {
    return [...new Map(this.failed.values()).values()];
  }

  hasPending(): boolean {
    return this.all.size > this.failed.size;
  }

  /** As a person would count: a tap is one whatever it wrote, and a tap that was undone before it left is none. */
  countWaiting(): number {
    const others = this.rosterChanges().filter(
      (change) => !failureOf(change) && !(change.kind === 'spot' && this.spotsOfTaps.has(change.record.id)),
    );
    return this.waitingTaps.size + others.length;
  }

  private enqueue(key: string, change: EntryChange): void {
    if (failureOf(change)) return;
    this.queueOf(change).set(key, change);
    this.count(change, 1);
  }

  private dequeue(key: string, change: EntryChange): void {
    if (this.queueOf(change).delete(key)) this.count(change, -1);
  }

  private queueOf({ putBack, record }: EntryChange): Map<string, EntryChange> {
    if (putBack) return this.queues.putBack;
    return record.imported && record.serial === null ? this.queues.imported : this.queues.taps;
  }

  private count({ record: { id, tapId, spotId, deleted, serial } }: EntryChange, by: number): void {
    if (!deleted || serial !== null) adjust(this.waitingTaps, tapId ?? id, by);
    if (spotId) adjust(this.spotsOfTaps, spotId, by);
  }
}

function latestTimeIn({ kind, record }: Change): number {
  return kind === 'entry' && !record.deleted ? Math.max(record.updatedAt, record.occurredAt) : record.updatedAt;
}
