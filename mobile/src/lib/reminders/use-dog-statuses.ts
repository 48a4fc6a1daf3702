import type { DogState } from '@potty/core/dog-state';
import { dogStatus, type DogStatus } from '@potty/core/dog-status';
import type { Estimate } from '@potty/core/estimate';
import { useStore } from 'zustand';
import { shallow, useShallow } from 'zustand/shallow';
import { useLog } from '../hooks/use-log';
import { useTick } from '../hooks/use-now';
import type { LogSnapshot } from '../log/snapshot';
import { phone } from '../this-phone';
import { reminderInput } from './preferences';
import { reminderStore } from './reminder-store';

/** Shared by all who ask, so that a tap works out one dog's status once, and not every dog's for each of them. */
const latest = new WeakMap<DogState, { basis: unknown[]; status: DogStatus }>();

function currentStatuses(
  snapshot: LogSnapshot,
  estimates: Record<string, Estimate>,
  tick: number,
): Record<string, DogStatus> {
  const { reminders, offDuty, skippedRetries } = snapshot.preferences;
  function statusOf(id: string, state: DogState): DogStatus {
    const basis = [tick, snapshot.dogs, reminders[id], offDuty, skippedRetries?.[id], estimates[id]];
    const known = latest.get(state);
    if (known && shallow(known.basis, basis)) return known.status;
    const status = dogStatus(reminderInput(snapshot, estimates, id, phone.log.now()));
    latest.set(state, { basis, status });
    return status;
  }
  return Object.fromEntries(Object.entries(snapshot.states).map(([id, state]) => [id, statusOf(id, state)]));
}

/** Every live dog's status, by its id. It renders again as time passes and whenever a plan may have changed. */
export function useDogStatuses(): Record<string, DogStatus> {
  const tick = useTick();
  const estimates = useStore(reminderStore, (state) => state.estimates);
  return useLog(useShallow((snapshot) => currentStatuses(snapshot, estimates, tick)));
}
