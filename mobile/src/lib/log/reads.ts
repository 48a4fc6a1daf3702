/** Questions about entries. Each reads only the chunks that could change its answer. */
import { newestFirst } from '@potty/core/order';
import { ENTRY_TYPES, type EntryType } from '@potty/core/records';
import type { StoredLog } from './stored-log';
import { chunkNumber, tallyEntry, type DogTally, type ChunkSummary } from './chunk';
import type { LoggedEntry } from './snapshot';
import { scanEntries } from './scan-entries';

export interface EntryRange {
  /** Included. */
  from?: number;
  /** Excluded. */
  to?: number;
  dogId?: string;
}

export interface EntryQuery extends EntryRange {
  types?: readonly EntryType[];
  /** At most this many, the newest. */
  limit?: number;
}

export interface EntryCounts {
  entries: number;
  /** By spot id. */
  accidents: Record<string, number>;
}

/** Few enough that reading them never holds up a frame for long. */
const CHUNKS_PER_READ = 8;

function filtersFor(
  storedLog: StoredLog,
  { from = -Infinity, to = Infinity, dogId, types = ENTRY_TYPES }: EntryQuery,
): { dogIds: string[]; mayMatch: (summary: ChunkSummary) => boolean; matches: (entry: LoggedEntry) => boolean } {
  const dogIds = [...storedLog.liveDogIds()].filter((id) => !dogId || id === dogId);
  return {
    dogIds,
    mayMatch: ({ oldest, newest, dogs }) =>
      newest >= from &&
      oldest < to &&
      dogIds.some((id) => types.some((type) => dogs[id]?.types[ENTRY_TYPES.indexOf(type)])),
    matches: (entry) =>
      !entry.deleted &&
      entry.occurredAt >= from &&
      entry.occurredAt < to &&
      types.includes(entry.type) &&
      dogIds.includes(entry.dogId),
  };
}

export async function readEntries(storedLog: StoredLog, query: EntryQuery): Promise<LoggedEntry[]> {
  const { mayMatch, matches } = filtersFor(storedLog, query);
  const { limit = Infinity } = query;
  const found: LoggedEntry[] = [];
  let sortedCount = 0;
  const cutoff = (): number => {
    if (found.length < limit) return -Infinity;
    if (found.length > sortedCount) sortedCount = found.sort(newestFirst).length;
    return found[limit - 1]?.occurredAt ?? Infinity;
  };
  await scanEntries(
    storedLog.synced,
    storedLog.outbox.entries(),
    (summary) => summary.newest >= cutoff() && mayMatch(summary),
    (entry) => matches(entry) && found.push(entry),
    query.limit === undefined ? CHUNKS_PER_READ : 1,
  );
  return found.sort(newestFirst).slice(0, limit);
}

export async function countEntries(storedLog: StoredLog, range: EntryRange): Promise<EntryCounts> {
  const { dogIds, mayMatch, matches } = filtersFor(storedLog, range);
  const { from = -Infinity, to = Infinity } = range;
  const unsent = [...storedLog.outbox.entries().values()];
  const edited = new Set(unsent.flatMap(({ serial }) => (serial === null ? [] : [chunkNumber(serial)])));
  // An entry without a serial is in a chunk too, if the app died while saving its acknowledgement.
  const mayHoldUnsent = ({ piece: chunk, oldest, newest }: ChunkSummary): boolean =>
    edited.has(chunk) ||
    unsent.some(({ serial, occurredAt }) => serial === null && occurredAt >= oldest && occurredAt <= newest);
  const counted: Record<string, DogTally> = {};
  const tallies = [counted];
  const needsReading = (summary: ChunkSummary): boolean => {
    if (summary.oldest < from || summary.newest >= to || mayHoldUnsent(summary)) return mayMatch(summary);
    tallies.push(summary.dogs);
    return false;
  };
  await scanEntries(
    storedLog.synced,
    storedLog.outbox.entries(),
    needsReading,
    (entry) => matches(entry) && tallyEntry(counted, entry),
    CHUNKS_PER_READ,
  );

  const counts: EntryCounts = { entries: 0, accidents: {} };
  for (const { types, spots } of tallies.flatMap((dogs) => dogIds.flatMap((id) => dogs[id] ?? []))) {
    for (const count of types) counts.entries += count;
    for (const [id, count] of Object.entries(spots)) counts.accidents[id] = (counts.accidents[id] ?? 0) + count;
  }
  return counts;
}

/** Finds deleted entries too. `notBefore` keeps the search for an id that may not exist out of old chunks. */
export async function findEntry(
  storedLog: StoredLog,
  id: string,
  notBefore = -Infinity,
): Promise<LoggedEntry | undefined> {
  let found: LoggedEntry | undefined;
  await scanEntries(
    storedLog.synced,
    storedLog.outbox.entries(),
    (summary) => !found && summary.newest >= notBefore,
    (entry) => entry.id === id && (found = entry),
  );
  return found;
}
