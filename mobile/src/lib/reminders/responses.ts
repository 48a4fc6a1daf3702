import { lastPotty } from '@potty/core/dog-state';
import type { LogSnapshot } from '../log/snapshot';
import type { Phone } from '../phone';
import {
  REMINDER_BUTTONS,
  type Reminder,
  type ReminderButton,
  type ReminderResponse,
  type ReminderScheduler,
} from './scheduler';

/** A uuid that is the same for every report of one press: most of the member's, then the ring and its button. */
function onceIdOf({ fireAt }: Reminder, button: ReminderButton, memberId: string): string {
  const press = Math.round(fireAt) * REMINDER_BUTTONS.length + REMINDER_BUTTONS.indexOf(button);
  return memberId.slice(0, 24) + press.toString(16).padStart(12, '0');
}

/** Its dogs that are still on Home. A shared reminder stays for the others once one has gone, and means only them. */
export function dogsMeantBy({ dogIds, fireAt }: Reminder, { states, clockOffset }: LogSnapshot): string[] {
  return dogIds.filter((dogId) => {
    const state = states[dogId];
    return state && (dogIds.length === 1 || (lastPotty(state)?.occurredAt ?? 0) < fireAt + clockOffset);
  });
}

/** Does what a notification's button says, once however often it is reported, through the same code as Home. */
export async function applyResponse(
  { log, taps }: Phone,
  scheduler: ReminderScheduler,
  { reminder, action }: ReminderResponse,
): Promise<void> {
  await log.open();
  const snapshot = log.store.getState();
  const dogIds = dogsMeantBy(reminder, snapshot);
  if (action !== 'open' && snapshot.membership && dogIds.length > 0) {
    const onceId = onceIdOf(reminder, action, snapshot.membership.memberId);
    await taps.tap({ action, dogIds, onceId });
  }
  // Android leaves it on screen after a button. If saving failed it stays there, to be pressed again.
  await scheduler.dismiss(reminder.id);
}
