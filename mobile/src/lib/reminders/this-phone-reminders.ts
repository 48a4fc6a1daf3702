/** This phone's scheduler and reconciler, which the app and its background tasks share. */
import { isPremium, subscription } from '../billing/premium';
import { uses12HourClock } from '../clock-style';
import { phone } from '../this-phone';
import { createDeviceScheduler } from './device-scheduler';
import { messageOf, Reconciler } from './reconciler';
import { reminderStore } from './reminder-store';
import { applyResponse } from './responses';
import type { ReminderResponse } from './scheduler';

export const scheduler = createDeviceScheduler();

export const reconciler = new Reconciler({
  log: phone.log,
  scheduler,
  store: reminderStore,
  isPremium: () => subscription.loaded.then(isPremium),
  uses12HourClock,
});

/** Plans before syncing as well as after, since the system may end a background task while it waits for the network. */
export async function syncAndReplan(): Promise<void> {
  await reconciler.run();
  // Unreachable is normal here: entries stay pending, and the app retries when it is next opened.
  await phone.sync.now().catch(() => undefined);
  await reconciler.run();
}

export async function respond(response: ReminderResponse): Promise<void> {
  await applyResponse(phone, scheduler, response).catch((error: unknown) =>
    reminderStore.setState({ actionError: messageOf(error) }),
  );
  await syncAndReplan();
}
