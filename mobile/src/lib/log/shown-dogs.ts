/** Which dogs Home shows and logs for: one, some or all. The choice belongs to this phone. */
import type { TapDog } from '@potty/core/taps';
import type { Log } from './log';
import type { LogSnapshot, Preferences } from './snapshot';

/** Unlike a list of every id, it takes in dogs that are added later. */
const ALL_DOGS = 'all';

type Choice = Pick<LogSnapshot, 'dogs' | 'preferences'>;

function onHome(dogs: Choice['dogs'], ids: readonly (string | null)[]): string[] {
  return dogs.map(({ id }) => id).filter((id) => ids.includes(id));
}

/** In the switcher's order. Once all the chosen dogs have left Home it is the first dog, so it is empty only with no dog. */
export function shownDogIds({ dogs, preferences: { selected } }: Choice): string[] {
  if (selected === ALL_DOGS) return dogs.map(({ id }) => id);
  const chosen = onHome(dogs, [selected].flat());
  return chosen.length > 0 ? chosen : dogs.slice(0, 1).map(({ id }) => id);
}

export function shownDogs(snapshot: LogSnapshot): TapDog[] {
  return shownDogIds(snapshot).map((id) => ({ id, state: snapshot.states[id] ?? {} }));
}

/** The dogs that the member last ticked, for as long as they are more than one and fewer than all. */
export function tickedDogIds({ dogs, preferences }: Choice): string[] {
  const ticked = onHome(dogs, preferences.ticked ?? []);
  return ticked.length > 1 && ticked.length < dogs.length ? ticked : [];
}

function selectionOf(log: Log, dogIds: readonly string[]): Partial<Preferences> {
  const { dogs } = log.store.getState();
  const ids = onHome(dogs, dogIds);
  if (ids.length < 2) return ids[0] ? { selected: ids[0] } : {};
  return { selected: ids.length === dogs.length ? ALL_DOGS : ids };
}

/** Shows these dogs on Home. Those that are deleted or archived are left out; if none is left, nothing changes. */
export function showDogs(log: Log, dogIds: readonly string[]): Promise<void> {
  return log.updatePreferences(() => selectionOf(log, dogIds));
}

/** Shows these dogs, and keeps them in the switcher as a group if they are only some of the dogs. */
export function tickDogs(log: Log, dogIds: readonly string[]): Promise<void> {
  return log.updatePreferences(() => {
    const selection = selectionOf(log, dogIds);
    return Array.isArray(selection.selected) ? { ...selection, ticked: selection.selected } : selection;
  });
}
