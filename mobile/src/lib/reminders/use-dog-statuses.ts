import type { DogState } from '@potty/core/dog-state';
import { dogStatus, type DogStatus } from '@potty/core/dog-status';
import { useStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import { useLog } from '../hooks/use-log';
import { useTick } from '../hooks/use-now';
import { phone } from '../this-phone';
import { reminderInput } from './preferences';
import { reminderStore } from './reminder-store';

/** Shared by all who ask, so that a tap works out one dog's status once, and not every dog's for each of them. */
const latest = new WeakMap<DogState, { basis: unknown[]; status: DogStatus }>();

/** Every live dog's status, by its id. It renders again as time passes and whenever a plan may have changed. */
export function useDogStatuses(): Record<string, DogStatus> {
  const tick = useTick();
  const states = useLog((snapshot) => snapshot.states);
  const preferences = useLog((snapshot) => snapshot.preferences);
  const estimates = useStore(reminderStore, (state) => state.estimates);

  function statusOf(id: string, state: DogState): DogStatus {
    const basis = [tick, preferences.reminders[id], preferences.snoozes[id], estimates[id]];
    const known = latest.get(state);
    if (known && shallow(known.basis, basis)) return known.status;
    const status = dogStatus(reminderInput({ states, preferences }, estimates, id, phone.log.now()));
    latest.set(state, { basis, status });
    return status;
  }
  return Object.fromEntries(Object.entries(states).map(([id, state]) => [id, statusOf(id, state)]));
}
