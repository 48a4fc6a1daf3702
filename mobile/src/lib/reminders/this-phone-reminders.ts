/** This phone's scheduler and reconciler, which the app and its background tasks share. */
import { isPremium, subscription } from '../billing/premium';
import { uses12HourClock } from '../clock-style';
import { drawGlances } from '../glance/draw-glances';
import type { ButtonPress } from '../glance/widget-card';
import { phone } from '../this-phone';
import { createDeviceScheduler } from './device-scheduler';
import { noteLateRing } from './late-rings';
import { messageOf, Reconciler } from './reconciler';
import { reminderStore } from './reminder-store';
import { applyResponse } from './responses';
import type { ReminderResponse } from './scheduler';

export const scheduler = createDeviceScheduler((ring) => noteLateRing(phone.log, ring));

export const reconciler = new Reconciler({
  log: phone.log,
  scheduler,
  store: reminderStore,
  isPremium: () => subscription.loaded.then(isPremium),
  uses12HourClock,
  onPlanned: drawGlances,
});

/** The system may allow only seconds, so the upload and the plan start together, and neither waits for the other. */
export async function syncAndReplan(): Promise<void> {
  // Unreachable is normal here: entries stay pending, and the app retries when it is next opened.
  const synced = phone.account.resume().then(() => phone.sync.now());
  await Promise.all([synced.catch(() => undefined), reconciler.run()]);
  await reconciler.run();
}

async function handlePress(save: () => Promise<unknown>): Promise<void> {
  reminderStore.setState({ actionError: null });
  try {
    // Calls the server only if storage came up empty.
    await phone.account.resume();
    await save();
  } catch (error) {
    reminderStore.setState({ actionError: messageOf(error) });
  }
  await syncAndReplan();
}

export function respond(response: ReminderResponse): Promise<void> {
  return handlePress(() => applyResponse(phone, scheduler, response));
}

/** For the buttons of Android's widget and status notification. */
export function logPress(press: ButtonPress): Promise<void> {
  return handlePress(() => phone.taps.tap(press));
}
