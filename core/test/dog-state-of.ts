import { addToState, type DogState } from '../src/dog-state';
import type { Entry } from '../src/records';

/** Takes entries in any order; skips deleted ones and those of other dogs. */
export function dogState(entries: Iterable<Entry>, dogId: string): DogState {
  const state: DogState = {};
  for (const entry of entries) {
    if (entry.dogId === dogId && !entry.deleted) addToState(state, entry);
  }
  return state;
}
