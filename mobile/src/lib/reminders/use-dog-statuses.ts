import { dogStatus, type DogStatus } from '@potty/core/dog-status';
import { useStore } from 'zustand';
import { useLog } from '../hooks/use-log';
import { useNow } from '../hooks/use-now';
import { reminderInput } from './preferences';
import { reminderStore } from './reminder-store';

/** Every live dog's status, by its id. It renders again as time passes and whenever a plan may have changed. */
export function useDogStatuses(): Record<string, DogStatus> {
  const now = useNow();
  const states = useLog((snapshot) => snapshot.states);
  const preferences = useLog((snapshot) => snapshot.preferences);
  const estimates = useStore(reminderStore, (state) => state.estimates);
  return Object.fromEntries(
    Object.keys(states).map((id) => [id, dogStatus(reminderInput({ states, preferences }, estimates, id, now))]),
  );
}
