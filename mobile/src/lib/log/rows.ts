/** Reads and revises what one tap wrote, as a whole. */
import { sessionOf, SESSIONS } from '@potty/core/dog-state';
import { changedFacts } from '@potty/core/entry-changes';
import { entryRows, rowEntries, rowOfOne, tapKey, type EntryRow } from '@potty/core/entry-rows';
import { findEntryProblem } from '@potty/core/entry-rules';
import { FUTURE_TIME_MESSAGE } from '@potty/core/entry-time';
import { NOT_SURE_WHO, type EntryFacts } from '@potty/core/records';
import { reviseRow, type RowChanges } from '@potty/core/row-changes';
import { checkMovedTurn } from '@potty/core/session-times';
import type { PlannedEntry } from '@potty/core/taps';
import { DAY } from '@potty/core/time';
import { householdOf, liveDog, reviseEntry, spotNamed } from './edits';
import type { Log } from './log';
import { findEntry, readEntries } from './reads';
import { readStatesAt } from './recent';
import type { LoggedEntry } from './snapshot';
import type { StoredLog } from './stored-log';

export interface LoggedRow extends EntryRow<LoggedEntry> {
  /** A nap or crate time logged as from and to has a row at each time. They change dogs, and are deleted, together. */
  otherEnd?: EntryRow<LoggedEntry>;
}

export type WrittenEntry = PlannedEntry & { id: string };

export interface RowAddress {
  /** The row is that of the first of these entries that still exists. */
  ids: readonly string[];
  /** That entry without the rest of its row. */
  alone?: boolean;
}

/** One change to the log. */
export interface Writing {
  storedLog: StoredLog;
  newId: () => string;
  now: number;
}

/** How far from one end of a nap or crate time the other is looked for. */
const LONGEST_SESSION = 2 * DAY;

/** All that the tap wrote. */
export function entriesOf({ parts, implied, otherEnd }: LoggedRow): LoggedEntry[] {
  return [...parts, ...implied, ...(otherEnd ? entriesOf(otherEnd) : [])];
}

export function idsOf(row: LoggedRow): string[] {
  return entriesOf(row).map(({ id }) => id);
}

/** Throws for a dog that has been deleted. */
export function dogName(storedLog: StoredLog, id: string): string {
  return id === NOT_SURE_WHO ? 'Not sure who' : liveDog(storedLog, id).name;
}

/** Leaves out the dogs that another phone has deleted, and throws if that is all of them. */
export function liveDogIds(storedLog: StoredLog, ids: readonly string[]): string[] {
  const known = storedLog.liveDogIds();
  const live = ids.filter((id) => known.has(id));
  if (live.length === 0) for (const id of ids) liveDog(storedLog, id);
  return live;
}

async function findOtherEnd(storedLog: StoredLog, { lead, dogIds }: LoggedRow): Promise<LoggedRow | undefined> {
  const kind = sessionOf(lead.type);
  if (!kind || !lead.tapId) return undefined;
  const { start, end } = SESSIONS[kind];
  const at = lead.occurredAt;
  const [type, from, to] =
    lead.type === start ? [end, at + 1, at + LONGEST_SESSION] : [start, at - LONGEST_SESSION, at];
  const nearby = await readEntries(storedLog, { from, to });
  const sameTap = nearby.filter(({ tapId, dogId }) => tapId === lead.tapId && dogIds.includes(dogId));
  return entryRows(sameTap).find((row) => row.lead.type === type && row.dogIds.length === dogIds.length);
}

export async function findRow(storedLog: StoredLog, { ids, alone }: RowAddress): Promise<LoggedRow | null> {
  for (const id of ids) {
    const entry = await findEntry(storedLog, id);
    if (!entry) continue;
    const sameInstant = await readEntries(storedLog, { from: entry.occurredAt, to: entry.occurredAt + 1 });
    const rows = entryRows(sameInstant.filter((other) => tapKey(other) === tapKey(entry)));
    const row = rows.find((candidate) => idsOf(candidate).includes(id));
    if (!row) continue;
    if (alone) return rowOfOne(entry);
    const otherEnd = await findOtherEnd(storedLog, row);
    return otherEnd ? { ...row, otherEnd } : row;
  }
  return null;
}

export async function liveRow(storedLog: StoredLog, address: RowAddress): Promise<LoggedRow> {
  const row = await findRow(storedLog, address);
  if (!row) throw new Error('This entry has been deleted.');
  return row;
}

export function addEntry({ storedLog, now }: Writing, entry: EntryFacts & { id: string; tapId?: string | null }): void {
  const problem = findEntryProblem(entry);
  if (problem) throw new Error(`${problem.message}.`);
  const record = { ...entry, loggedBy: householdOf(storedLog).memberId, updatedAt: now, deleted: false, serial: null };
  storedLog.outbox.add({ kind: 'entry', record });
}

export async function writeRow(writing: Writing, row: LoggedRow, changes: RowChanges): Promise<WrittenEntry[]> {
  const { storedLog, newId, now } = writing;
  const { dogIds = row.dogIds, occurredAt = row.lead.occurredAt } = changes;
  const revisions = reviseRow(row, changes, await readStatesAt(storedLog, dogIds, occurredAt, idsOf(row)));
  for (const entry of rowEntries(row)) {
    if (!revisions.some(({ before }) => before === entry)) reviseEntry(storedLog, entry, { deleted: true }, now);
  }
  return revisions.map(({ before, after, implied }) => {
    const id = before?.id ?? newId();
    const changed = before ? changedFacts(before, after) : {};
    if (!before) addEntry(writing, { ...after, id, tapId: row.lead.tapId });
    else if (Object.keys(changed).length > 0) reviseEntry(storedLog, before, changed, now);
    return { ...after, id, implied };
  });
}

export class Rows {
  constructor(
    private readonly log: Log,
    private readonly newId: () => string,
  ) {}

  /** Null when the entries or their dogs have been deleted. */
  find(address: RowAddress): Promise<LoggedRow | null> {
    return this.log.inspect((storedLog) => findRow(storedLog, address));
  }

  /** Applies `changes`, and nothing else, to the latest version of the row. A `spotName` that is new becomes a spot. */
  edit(address: RowAddress, { spotName, ...changes }: RowChanges & { spotName?: string }): Promise<void> {
    return this.log.change(async (storedLog) => {
      const now = this.log.now();
      const row = await liveRow(storedLog, address);
      const dogIds = liveDogIds(storedLog, changes.dogIds ?? row.dogIds);
      const time = changes.occurredAt;
      const names = dogIds.map((id) => dogName(storedLog, id));
      if (time !== undefined) {
        if (time > now) throw new Error(FUTURE_TIME_MESSAGE);
        const moving = rowEntries(row).map(({ id }) => id);
        const before = await readStatesAt(storedLog, dogIds, row.lead.occurredAt, moving);
        const after = await readStatesAt(storedLog, dogIds, time, moving);
        dogIds.forEach((id, i) =>
          checkMovedTurn(row.lead, time, { name: names[i]!, atOldTime: before[id]!, atNewTime: after[id]! }, now),
        );
      }
      const spot = spotName !== undefined && { spotId: spotNamed(storedLog, spotName, this.newId, now).id };
      const writing = { storedLog, newId: this.newId, now };
      await writeRow(writing, row, { ...changes, ...spot, dogIds });
      if (row.otherEnd && changes.dogIds) await writeRow(writing, row.otherEnd, { dogIds });
    });
  }

  delete(address: RowAddress): Promise<void> {
    return this.log.change(async (storedLog) => {
      const row = await findRow(storedLog, address);
      for (const entry of row ? entriesOf(row) : []) reviseEntry(storedLog, entry, { deleted: true }, this.log.now());
    });
  }
}
