import { dogStatus } from '@potty/core/dog-status';
import { dogsForTap, isAccident, isOutside } from '@potty/core/taps';
import { reminderInput } from '@/lib/reminders/preferences';
import { reminderStore } from '@/lib/reminders/reminder-store';
import { phone } from '@/lib/this-phone';
import type { Draft } from './home-state';

/** Whom a tap is probably for. Unless it is `sure`, the member has to confirm it. */
export function likelyDogs({ action, dogIds, at }: Draft): { ids: string[]; sure: boolean } {
  // Choosing for the member could put an accident on the wrong dog unnoticed.
  if (dogIds.length > 1 && isAccident(action)) return { ids: [], sure: false };
  const snapshot = phone.log.store.getState();
  const offered = dogIds.map((id) => ({ id, state: snapshot.states[id] ?? {} }));
  const ids = dogsForTap(action, offered).map(({ id }) => id);
  if (ids.length === dogIds.length || !isOutside(action)) return { ids, sure: true };

  // At 3 a.m., the dog that was taken out is the crated one that Home has just named.
  const { estimates } = reminderStore.getState();
  const due = dogIds.filter((id) => dogStatus(reminderInput(snapshot, estimates, id, at)).due);
  return due.every((id) => ids.includes(id)) ? { ids, sure: true } : { ids: due, sure: false };
}
