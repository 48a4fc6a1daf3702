/** What Home and a tap need from the log: each dog's latest entry of every type, and its last few entries. */
import { latestOf } from '@potty/core/dog-state';
import { FEED_LENGTH } from '@potty/core/limits';
import { newestFirst } from '@potty/core/order';
import { ENTRY_TYPES, NOT_SURE_WHO, type EntryType } from '@potty/core/records';
import type { StoredLog } from './stored-log';
import type { ChunkSummary } from './chunk';
import type { LoggedEntry, LogSnapshot } from './snapshot';
import { scanEntries } from './scan-entries';

interface DogRecent {
  state: Partial<Record<EntryType, LoggedEntry>>;
  feed: LoggedEntry[];
}

function mayBeat(known: LoggedEntry | undefined, time: number): boolean {
  return !known || known.occurredAt <= time;
}

class Recent {
  readonly dogs: Map<string, DogRecent>;

  constructor(dogIds: readonly string[]) {
    this.dogs = new Map(dogIds.map((id) => [id, { state: {}, feed: [] }]));
  }

  readonly couldChange = ({ newest, dogs: tallies }: ChunkSummary): boolean => {
    for (const [id, { state, feed }] of this.dogs) {
      const counts = tallies[id]?.types;
      if (!counts) continue;
      if (mayBeat(feed[FEED_LENGTH - 1], newest)) return true;
      if (ENTRY_TYPES.some((type, position) => counts[position] && mayBeat(state[type], newest))) return true;
    }
    return false;
  };

  readonly add = (entry: LoggedEntry): void => {
    const dog = this.dogs.get(entry.dogId);
    if (!dog || entry.deleted) return;
    const { state, feed } = dog;
    if (mayBeat(state[entry.type], entry.occurredAt)) state[entry.type] = latestOf(state[entry.type], entry);
    if (!mayBeat(feed[FEED_LENGTH - 1], entry.occurredAt)) return;
    const place = feed.findIndex((other) => newestFirst(entry, other) < 0);
    feed.splice(place < 0 ? feed.length : place, 0, entry);
    if (feed.length > FEED_LENGTH) feed.pop();
  };
}

/** By the synced entries' list of summaries, which is a new one after any change to it. */
const knownLeaders = new WeakMap<readonly ChunkSummary[], { dogIds: string; leaders: LoggedEntry[] }>();

/** The few synced entries that would be recent if nothing were unsent. Kept, so that a tap searches no history. */
async function syncedLeaders({ synced }: StoredLog, dogIds: readonly string[]): Promise<LoggedEntry[]> {
  const known = knownLeaders.get(synced.newestFirst());
  if (known?.dogIds === dogIds.join()) return known.leaders;
  const { dogs, couldChange, add } = new Recent(dogIds);
  await scanEntries(synced, new Map(), couldChange, add);
  const leaders = [...new Set([...dogs.values()].flatMap(({ state, feed }) => [...feed, ...Object.values(state)]))];
  knownLeaders.set(synced.newestFirst(), { dogIds: dogIds.join(), leaders });
  return leaders;
}

export async function readRecent(storedLog: StoredLog): Promise<Pick<LogSnapshot, 'states' | 'recent'>> {
  const onHome = storedLog.liveDogs().flatMap((dog) => (dog.archived ? [] : [dog.id]));
  const dogIds = [...onHome, NOT_SURE_WHO];
  const unsent = storedLog.outbox.entries();
  const leaders = await syncedLeaders(storedLog, dogIds);
  const { dogs, couldChange, add } = new Recent(dogIds);
  // A leader that was edited or deleted may have to give way to any older entry.
  if (leaders.some(({ id }) => unsent.has(id))) await scanEntries(storedLog.synced, unsent, couldChange, add);
  else [...unsent.values(), ...leaders].forEach(add);
  return {
    states: Object.fromEntries(onHome.map((id) => [id, dogs.get(id)?.state ?? {}])),
    recent: [...dogs.values()].flatMap(({ feed }) => feed).sort(newestFirst),
  };
}
