/** What Home and a tap need from the log: each dog's latest entry of every type, and its last few taps. */
import { addToState, type DogState, type StateKey } from '@potty/core/dog-state';
import { latestTaps } from '@potty/core/entry-rows';
import { FEED_LENGTH } from '@potty/core/limits';
import { newestFirst } from '@potty/core/order';
import { NOT_SURE_WHO } from '@potty/core/records';
import type { StoredLog } from './stored-log';
import type { ChunkSummary } from './chunk-summary';
import type { LoggedEntry, LogSnapshot } from './snapshot';
import { scanEntries, scanSynced, scanUnsent } from './scan-entries';

interface DogRecent {
  state: Partial<Record<StateKey, LoggedEntry>>;
  feed: LoggedEntry[];
  /** The feed's oldest entry, once it is full. */
  last?: LoggedEntry;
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
    for (const [id, { state, last }] of this.dogs) {
      const tally = tallies[id];
      if (!tally) continue;
      if (mayBeat(last, newest) || (mayBeat(state.outside, newest) && tally.outcomes.outside)) return true;
      for (const type in tally.types) if (mayBeat(state[type as StateKey], newest)) return true;
    }
    return false;
  };

  readonly add = (entry: LoggedEntry): void => {
    const dog = this.dogs.get(entry.dogId);
    if (!dog || entry.deleted) return;
    const { state, feed } = dog;
    addToState(state, entry);
    if (!mayBeat(dog.last, entry.occurredAt)) return;
    const taps = latestTaps([...feed, entry], FEED_LENGTH);
    dog.feed = taps.flat();
    dog.last = taps[FEED_LENGTH - 1]?.[0];
  };
}

/** By the synced entries' list of summaries, which is a new one after any change to it. */
const knownLeaders = new WeakMap<readonly ChunkSummary[], { dogIds: string; leaders: LoggedEntry[] }>();

/** The few synced entries that would be recent if nothing were unsent. Kept, so that a tap searches no history. */
async function syncedLeaders({ synced }: StoredLog, dogIds: readonly string[]): Promise<LoggedEntry[]> {
  const known = knownLeaders.get(synced.newestFirst());
  if (known?.dogIds === dogIds.join()) return known.leaders;
  const { dogs, couldChange, add } = new Recent(dogIds);
  await scanSynced(synced, null, couldChange, add);
  const leaders = [...new Set([...dogs.values()].flatMap(({ state, feed }) => [...feed, ...Object.values(state)]))];
  knownLeaders.set(synced.newestFirst(), { dogIds: dogIds.join(), leaders });
  return leaders;
}

export async function readRecent(storedLog: StoredLog): Promise<Pick<LogSnapshot, 'states' | 'recent'>> {
  const onHome = storedLog.dogsOnHome().map((dog) => dog.id);
  const dogIds = [...onHome, NOT_SURE_WHO];
  const unsent = storedLog.outbox.unsent.entries;
  const leaders = await syncedLeaders(storedLog, dogIds);
  const { dogs, couldChange, add } = new Recent(dogIds);
  // A leader that was edited or deleted may have to give way to any older entry.
  if (leaders.some(({ id }) => unsent.has(id))) await scanEntries(storedLog.synced, unsent, couldChange, add);
  else {
    leaders.forEach(add);
    scanUnsent(unsent, couldChange, add);
  }
  return {
    states: Object.fromEntries(onHome.map((id) => [id, dogs.get(id)?.state ?? {}])),
    recent: [...dogs.values()].flatMap(({ feed }) => feed).sort(newestFirst),
  };
}

/** The dogs' states as they stood at `time`, had the entries `without` never been logged. */
export async function readStatesAt(
  storedLog: StoredLog,
  dogIds: readonly string[],
  time: number,
  without: readonly string[] = [],
): Promise<Record<string, DogState>> {
  const { dogs, couldChange, add } = new Recent(dogIds);
  await scanEntries(
    storedLog.synced,
    storedLog.outbox.unsent.entries,
    (summary) => summary.oldest <= time && couldChange(summary),
    (entry) => entry.occurredAt <= time && !without.includes(entry.id) && add(entry),
  );
  return Object.fromEntries([...dogs].map(([id, { state }]) => [id, state]));
}
