import { dogStatus } from '@potty/core/dog-status';
import { dogsForTap, isAccident, isOutside } from '@potty/core/taps';
import { dogsToAskAbout } from '@potty/core/who-went';
import { reminderInput } from '@/lib/reminders/preferences';
import { reminderStore } from '@/lib/reminders/reminder-store';
import { phone } from '@/lib/this-phone';
import type { Draft } from './home-state';

/** Whom a tap is probably for. Unless it is `sure`, the member has to confirm it. */
export function likelyDogs({ action, dogIds, at }: Draft): { ids: string[]; sure: boolean } {
  if (dogIds.length < 2) return { ids: dogIds, sure: true };
  // Choosing for the member could put an accident on the wrong dog unnoticed.
  if (isAccident(action)) return { ids: [], sure: false };
  const snapshot = phone.log.store.getState();
  const { estimates } = reminderStore.getState();
  const asked =
    isOutside(action) &&
    dogsToAskAbout(dogIds.map((id) => ({ id, status: dogStatus(reminderInput(snapshot, estimates, id, at)) })));
  const offered = dogIds.map((id) => ({ id, state: snapshot.states[id] ?? {} }));
  return { ids: (asked || dogsForTap(action, offered)).map(({ id }) => id), sure: !asked };
}
