import { phone } from '../this-phone';
import { removeSnooze, saveSnooze } from './preferences';

/** "No luck". Both reject with a `SaveError` when the phone's storage refuses. */
export function snooze(dogId: string): Promise<void> {
  return saveSnooze(phone.log, dogId);
}

export function cancelSnooze(dogId: string): Promise<void> {
  return removeSnooze(phone.log, dogId);
}
