import type { Phone } from '../phone';
import { saveSnooze } from './preferences';
import { REMINDER_BUTTONS, type ReminderResponse, type ReminderScheduler } from './scheduler';

/** A uuid that is the same for every report of one press: part of the dog's, part of the member's, then the press. */
function onceIdOf({ dogId, rungAt, action }: ReminderResponse, memberId: string): string {
  const press = Math.round(rungAt) * REMINDER_BUTTONS.length + REMINDER_BUTTONS.findIndex((name) => name === action);
  return dogId.slice(0, 9) + memberId.slice(9, 24) + press.toString(16).padStart(12, '0');
}

/** Does what a notification's button says, once however often it is reported, through the same code as Home. */
export async function applyResponse(
  { log, taps }: Phone,
  scheduler: ReminderScheduler,
  response: ReminderResponse,
): Promise<void> {
  const { dogId, action } = response;
  await log.open();
  const { dogs, membership } = log.store.getState();
  if (action !== 'open' && membership && dogs.some(({ id }) => id === dogId)) {
    const onceId = onceIdOf(response, membership.memberId);
    await (action === 'snooze' ? saveSnooze(log, dogId, onceId) : taps.tap({ action, dogIds: [dogId], onceId }));
  }
  // Android leaves it on screen after a button. If saving failed it stays there, to be pressed again.
  await scheduler.dismiss(dogId);
}
