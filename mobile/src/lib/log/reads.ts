/** Questions about entries. Each reads only the pieces that could change its answer. */
import { latestOf, type DogState } from '@potty/core/dog-state';
import { newestFirst } from '@potty/core/order';
import { ENTRY_TYPES, type Entry, type EntryType } from '@potty/core/records';
import type { Contents } from './contents';
import { pieceNumber, tallyEntry, type DogTally, type Piece, type PieceSummary } from './piece';
import { FEED_LENGTH, type LoggedEntry } from './snapshot';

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
const PIECES_PER_READ = 8;

/** The unsent entries, then those of each piece that `matters` at its turn, roughly newest first. */
async function visit(
  contents: Contents,
  matters: (summary: PieceSummary) => boolean,
  take: (entry: LoggedEntry) => void,
  piecesPerRead = 1,
): Promise<void> {
  const unsent = contents.outbox.entries();
  unsent.forEach(take);
  const takeSynced = (piece: Piece): void => {
    for (const entry of [...piece.values()].reverse()) if (!unsent.has(entry.id)) take(entry);
  };
  const numbers: number[] = [];
  for (const summary of contents.archive.newestFirst()) {
    if (matters(summary)) numbers.push(summary.piece);
    if (numbers.length === piecesPerRead) (await contents.archive.load(numbers.splice(0))).forEach(takeSynced);
  }
  (await contents.archive.load(numbers)).forEach(takeSynced);
}

function filtersFor(
  contents: Contents,
  { from = -Infinity, to = Infinity, dogId, types = ENTRY_TYPES }: EntryQuery,
): { dogIds: string[]; mayMatch: (summary: PieceSummary) => boolean; matches: (entry: LoggedEntry) => boolean } {
  const dogIds = [...contents.liveDogIds()].filter((id) => !dogId || id === dogId);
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

export async function readEntries(contents: Contents, query: EntryQuery): Promise<LoggedEntry[]> {
  const { mayMatch, matches } = filtersFor(contents, query);
  const { limit = Infinity } = query;
  const found: LoggedEntry[] = [];
  let sortedCount = 0;
  const cutoff = (): number => {
    if (found.length < limit) return -Infinity;
    if (found.length > sortedCount) sortedCount = found.sort(newestFirst).length;
    return found[limit - 1]?.occurredAt ?? Infinity;
  };
  await visit(
    contents,
    (summary) => summary.newest >= cutoff() && mayMatch(summary),
    (entry) => matches(entry) && found.push(entry),
    query.limit === undefined ? PIECES_PER_READ : 1,
  );
  return found.sort(newestFirst).slice(0, limit);
}

export async function countEntries(contents: Contents, range: EntryRange): Promise<EntryCounts> {
  const { dogIds, mayMatch, matches } = filtersFor(contents, range);
  const { from = -Infinity, to = Infinity } = range;
  const unsent = [...contents.outbox.entries().values()];
  const edited = new Set(unsent.flatMap(({ serial }) => (serial === null ? [] : [pieceNumber(serial)])));
  // An entry without a serial is in a piece too, if the app died while saving its acknowledgement.
  const mayHoldUnsent = ({ piece, oldest, newest }: PieceSummary): boolean =>
    edited.has(piece) ||
    unsent.some(({ serial, occurredAt }) => serial === null && occurredAt >= oldest && occurredAt <= newest);
  const counted: Record<string, DogTally> = {};
  const tallies = [counted];
  const needsReading = (summary: PieceSummary): boolean => {
    if (summary.oldest < from || summary.newest >= to || mayHoldUnsent(summary)) return mayMatch(summary);
    tallies.push(summary.dogs);
    return false;
  };
  await visit(contents, needsReading, (entry) => matches(entry) && tallyEntry(counted, entry), PIECES_PER_READ);

  const counts: EntryCounts = { entries: 0, accidents: {} };
  for (const { types, spots } of tallies.flatMap((dogs) => dogIds.flatMap((id) => dogs[id] ?? []))) {
    for (const count of types) counts.entries += count;
    for (const [id, count] of Object.entries(spots)) counts.accidents[id] = (counts.accidents[id] ?? 0) + count;
  }
  return counts;
}

/** Finds deleted entries too. `notBefore` keeps the search for an id that may not exist out of old pieces. */
export async function findEntry(
  contents: Contents,
  id: string,
  notBefore = -Infinity,
): Promise<LoggedEntry | undefined> {
  let found: LoggedEntry | undefined;
  await visit(
    contents,
    (summary) => !found && summary.newest >= notBefore,
    (entry) => entry.id === id && (found = entry),
  );
  return found;
}

export async function readRecent(
  contents: Contents,
): Promise<{ states: Record<string, DogState>; recent: LoggedEntry[] }> {
  const dogs = new Map(
    [...contents.liveDogIds()].map((id) => [id, { state: {} as DogState, feed: [] as LoggedEntry[] }]),
  );
  const mayBeat = (known: Entry | undefined, time: number): boolean => !known || known.occurredAt <= time;
  const matters = ({ newest, dogs: tallies }: PieceSummary): boolean =>
    [...dogs].some(([id, { state, feed }]) => {
      const types = tallies[id]?.types;
      if (!types) return false;
      return (
        mayBeat(feed[FEED_LENGTH - 1], newest) ||
        ENTRY_TYPES.some((type, i) => types[i] && mayBeat(state[type], newest))
      );
    });
  await visit(contents, matters, (entry) => {
    const dog = dogs.get(entry.dogId);
    if (!dog || entry.deleted) return;
    if (mayBeat(dog.state[entry.type], entry.occurredAt))
      dog.state[entry.type] = latestOf(dog.state[entry.type], entry);
    if (!mayBeat(dog.feed[FEED_LENGTH - 1], entry.occurredAt)) return;
    const place = dog.feed.findIndex((other) => newestFirst(entry, other) < 0);
    dog.feed.splice(place < 0 ? dog.feed.length : place, 0, entry);
    if (dog.feed.length > FEED_LENGTH) dog.feed.pop();
  });
  return {
    states: Object.fromEntries([...dogs].map(([id, { state }]) => [id, state])),
    recent: [...dogs.values()].flatMap(({ feed }) => feed).sort(newestFirst),
  };
}
