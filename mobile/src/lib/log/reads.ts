/** Questions about entries. Each reads only the chunks that could change its answer. */
import { newestFirst } from '@potty/core/order';
import type { EntryType, Outcome } from '@potty/core/records';
import { chunkNumber } from './chunk';
import { tallyEntry, type ChunkSummary, type DogTally } from './chunk-summary';
import { scanEntries, scanSynced, scanUnsent } from './scan-entries';
import type { LoggedEntry } from './snapshot';
import type { StoredLog } from './stored-log';

export interface EntryRange {
  /** Included. */
  from?: number;
  /** Excluded. */
  to?: number;
  dogId?: string;
}

export interface EntryQuery extends EntryRange {
  types?: readonly EntryType[];
  outcome?: Outcome;
  /** Also the markers of deleted entries. */
  withDeleted?: boolean;
  /** At most this many, the newest. */
  limit?: number;
}

export interface EntryCounts {
  entries: number;
  /** Pees and poops outside. */
  outside: number;
  /** By spot id. */
  accidents: Record<string, number>;
}

/** Few enough that reading them never holds up a frame for long. */
const CHUNKS_PER_READ = 8;

function filtersFor(
  storedLog: StoredLog,
  { from = -Infinity, to = Infinity, dogId, types, outcome, withDeleted = false }: EntryQuery,
): { dogIds: string[]; mayMatch: (summary: ChunkSummary) => boolean; matches: (entry: LoggedEntry) => boolean } {
  const dogIds = [...storedLog.liveDogIds()].filter((id) => !dogId || id === dogId);
  const hasAny = (tally?: DogTally): boolean =>
    Boolean(tally && (!types || types.some((type) => tally.types[type])) && (!outcome || tally.outcomes[outcome]));
  return {
    dogIds,
    mayMatch: ({ oldest, newest, dogs }) =>
      newest >= from && oldest < to && (withDeleted || dogIds.some((id) => hasAny(dogs[id]))),
    matches: (entry) =>
      (withDeleted || !entry.deleted) &&
      entry.occurredAt >= from &&
      entry.occurredAt < to &&
      (!types || types.includes(entry.type)) &&
      (!outcome || entry.outcome === outcome) &&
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
    storedLog.outbox.unsent.entries,
    (summary) => summary.newest >= cutoff() && mayMatch(summary),
    (entry) => matches(entry) && found.push(entry),
    query.limit === undefined ? CHUNKS_PER_READ : 1,
  );
  return found.sort(newestFirst).slice(0, limit);
}

export async function countEntries(
  storedLog: StoredLog,
  { from = -Infinity, to = Infinity, dogId }: EntryRange,
): Promise<EntryCounts> {
  const { dogIds, mayMatch, matches } = filtersFor(storedLog, { from, to, dogId });
  const unsent = storedLog.outbox.unsent.entries;
  const counted: Record<string, DogTally> = {};
  const tallies = [counted];
  const take = (entry: LoggedEntry): void => void (matches(entry) && tallyEntry(counted, entry));
  const edited = new Set<number>();
  scanUnsent(
    unsent,
    () => true,
    (entry) => {
      take(entry);
      if (entry.serial !== null) edited.add(chunkNumber(entry.serial));
    },
  );
  // An entry without a serial is in a chunk too, if the app died while saving its acknowledgement.
  const mayHoldUnsent = ({ number, oldest, newest }: ChunkSummary): boolean =>
    edited.has(number) || unsent.newestFirst().some((other) => other.newest >= oldest && other.oldest <= newest);
  const needsReading = (summary: ChunkSummary): boolean => {
    if (summary.oldest < from || summary.newest >= to || mayHoldUnsent(summary)) return mayMatch(summary);
    tallies.push(summary.dogs);
    return false;
  };
  await scanSynced(storedLog.synced, unsent, needsReading, take, CHUNKS_PER_READ);

  const counts: EntryCounts = { entries: 0, outside: 0, accidents: {} };
  for (const { types, outcomes, spots } of tallies.flatMap((dogs) => dogIds.flatMap((id) => dogs[id] ?? []))) {
    for (const count of Object.values(types)) counts.entries += count;
    counts.outside += outcomes.outside ?? 0;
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
  // An entry on screen has just been read, however old it is.
  let found = storedLog.outbox.unsent.entries.get(id) ?? storedLog.synced.findInMemory(id);
  await scanSynced(
    storedLog.synced,
    null,
    (summary) => !found && summary.newest >= notBefore,
    (entry) => entry.id === id && (found = entry),
  );
  return found;
}
