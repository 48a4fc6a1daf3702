import { MAX_BATCH_ENTRIES } from '@potty/core/limits';
import { covers } from '@potty/core/merge';
import type { Family, Member } from '@potty/core/records';
import { MINUTE } from '@potty/core/time';
import { replaceEqualDeep } from '@tanstack/react-query';
import {
  failureOf,
  isOvertaken,
  type Change,
  type EntryChange,
  type RosterChange,
  type RosterVersion,
  type ServerVersion,
} from './change';
import type { CorrectedClock } from './corrected-clock';
import { householdOf } from './edits';
import { replaceById, type Household } from './household';
import { shownDogIds } from './shown-dogs';
import type { StoredLog } from './stored-log';
import { mendTimes, redateFutureEdits } from './unsent-times';

/** A sync that brings nothing writes nothing, unless the time of catching up is this stale. */
const CATCH_UP_PRECISION = 5 * MINUTE;

export interface Page {
  cursor: number;
  hasMore: boolean;
  family: Family;
  members: Member[];
  versions: ServerVersion[];
}

/** All that sync sees of the log, for the length of one transaction. */
export class SyncableLog {
  constructor(
    private readonly storedLog: StoredLog,
    private readonly clock: CorrectedClock,
  ) {}

  get household(): Household | null {
    return this.storedLog.household;
  }

  /** Where the next page starts; null for the beginning. */
  get since(): number | null {
    return this.storedLog.cursor?.since ?? null;
  }

  updateHousehold(changes: Partial<Household>): void {
    const household = householdOf(this.storedLog);
    this.storedLog.household = replaceEqualDeep(household, { ...household, ...changes });
  }

  /** Takes up a membership. A log that is already here comes along. */
  async enter(membership: Omit<Household, 'hasSynced' | 'clocks' | 'roster'>): Promise<void> {
    const { hasSynced = false, clocks = null, members = [], family, position, receipt } = this.household ?? {};
    const isSameFamily = family?.id === membership.family.id;
    if (isSameFamily && this.household?.memberId === membership.memberId) return;
    await this.putBack();
    const allMembers = replaceById(members, membership.members);
    // What this phone saw of the family may be more than the server remembers.
    const seen = isSameFamily && { position, receipt };
    this.storedLog.household = { ...membership, ...seen, members: allMembers, roster: {}, hasSynced, clocks };
  }

  rosterToSend(): RosterChange[] {
    return this.storedLog.outbox.unsent.rosterChanges().filter((change) => !failureOf(change));
  }

  /** One batch at most. */
  entriesToSend(withPutBack: boolean, due: (change: EntryChange) => boolean): EntryChange[] {
    return this.storedLog.outbox.unsent.nextEntries(MAX_BATCH_ENTRIES, withPutBack, due);
  }

  /** The server has judged `sent`, and now holds `stored`. */
  acknowledge(sent: readonly Change[], stored: readonly ServerVersion[]): Promise<void> {
    for (const change of sent) this.storedLog.outbox.settle(change);
    return this.receive(stored);
  }

  refuse(sent: Change, reason: string): void {
    this.storedLog.outbox.rewrite(sent, (change) =>
      covers(sent.kind, sent.record, change.record)
        ? { ...change, refusals: [...(change.refusals ?? []), reason] }
        : change,
    );
  }

  async applyPage({ cursor: since, hasMore, family, members, versions }: Page, now: number): Promise<void> {
    const { cursor } = this.storedLog;
    this.pinShownDog();
    const held = householdOf(this.storedLog).members;
    // A first page lists every member, so anyone else was lost with a backup. Their entries still need the name.
    const known = this.since === null ? held.map((member): Member => ({ ...member, removed: true })) : held;
    this.updateHousehold({ family, members: replaceById(known, members), hasSynced: true });
    const before = cursor?.caughtUpAt ?? null;
    const caughtUpAt = hasMore || (before !== null && Math.abs(now - before) < CATCH_UP_PRECISION) ? before : now;
    // Set before receiving: finding a damaged chunk on the way must be able to clear it.
    this.storedLog.cursor = replaceEqualDeep(cursor, { since, hasMore, caughtUpAt });
    await this.receive(versions);
    this.pinShownDog();
  }

  /**
   * The server's memory is not what it was, so nothing on this phone counts as synced any more. It all moves to the
   * outbox. A sync from the start then settles what the server still has, and the rest is uploaded.
   */
  async putBack(): Promise<void> {
    const { storedLog } = this;
    const { synced, outbox, household } = storedLog;
    outbox.rewriteAll(({ refusals, ...change }) =>
      change.kind === 'entry' ? { ...change, record: { ...change.record, serial: null } } : change,
    );
    for (const [kind, records] of Object.entries(household?.roster ?? {})) {
      for (const record of records) outbox.add({ kind, record, putBack: true } as RosterChange);
    }
    const numbers = synced.newestFirst().map((summary) => summary.number);
    for (const chunk of await synced.load(numbers.sort((a, b) => a - b))) {
      for (const { syncState, syncError, ...entry } of chunk.values()) {
        outbox.add({ kind: 'entry', record: { ...entry, serial: null }, putBack: true });
      }
    }
    storedLog.cursor = null;
    // The copies must be in storage before the originals go.
    await storedLog.save();
    synced.clear();
    // The old serial numbers must be gone before the household names the new database.
    await storedLog.save();
    storedLog.household = household && { ...household, roster: {} };
  }

  redateFutureEdits(serverTime: number): Promise<Change[]> {
    return redateFutureEdits(this.storedLog, serverTime);
  }

  /** Notes how the two clocks compare, and mends the unsent entries that this shows to be misdated. */
  async setClocks(clocks: Household['clocks'], serverTime: number): Promise<void> {
    await mendTimes(this.storedLog, clocks, serverTime, this.clock.steadySince);
    this.updateHousehold({ clocks });
  }

  /** Acknowledgements and pages take this one path. */
  private async receive(versions: readonly ServerVersion[]): Promise<void> {
    const { synced, outbox } = this.storedLog;
    const roster = versions.filter((version) => version.kind !== 'entry');
    const entries = versions
      .filter((version) => version.kind === 'entry')
      .map(({ record: { familyId, ...entry } }) => entry);
    this.receiveRoster(roster);
    await synced.save(entries);
    for (const version of roster) {
      outbox.rebase(version);
      if (version.kind === 'dog' && version.record.deletedAt !== null) await synced.removeDog(version.record.id);
    }
    for (const record of entries) outbox.rebase({ kind: 'entry', record });
  }

  private receiveRoster(versions: readonly RosterVersion[]): void {
    for (const kind of new Set(versions.map((version) => version.kind))) {
      const { roster } = householdOf(this.storedLog);
      const held = new Map(roster[kind]?.map((record) => [record.id, record]));
      for (const { record } of versions.filter((version) => version.kind === kind)) {
        const known = held.get(record.id);
        if (!known || !isOvertaken(kind, record, known)) held.set(record.id, record);
      }
      this.updateHousehold({ roster: { ...roster, [kind]: [...held.values()] } });
    }
  }

  /** Makes the dog that Home shows the chosen one, so that a dog arriving later cannot take its place. */
  private pinShownDog(): void {
    const { preferences } = this.storedLog;
    const [selected, another] = shownDogIds({ dogs: this.storedLog.dogsOnHome(), preferences });
    if (selected && !another && selected !== preferences.selected) {
      this.storedLog.preferences = { ...preferences, selected };
    }
  }
}
