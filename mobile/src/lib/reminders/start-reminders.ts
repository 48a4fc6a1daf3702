import { MINUTE } from '@potty/core/time';
import { router } from 'expo-router';
import { AppState, Platform } from 'react-native';
import { subscribeToPremium } from '../billing/premium';
import { showDogs } from '../log/shown-dogs';
import { phone } from '../this-phone';
import { registerBackgroundTasks } from './background-tasks';
import { messageOf } from './reconciler';
import { reminderStore } from './reminder-store';
import { dogsMeantBy } from './responses';
import type { Reminder } from './scheduler';
import { reconciler, respond, scheduler } from './this-phone-reminders';

let isStarted = false;

async function openHomeOn(reminder: Reminder): Promise<void> {
  await phone.log.open();
  const dogIds = dogsMeantBy(reminder, phone.log.store.getState());
  if (dogIds.length === 0) return;
  await showDogs(phone.log, dogIds);
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/');
}

/** Keeps this phone's reminders in step with its log for as long as the app runs. Call it once the router is up. */
export function startReminders(): void {
  if (isStarted) return;
  isStarted = true;

  reconciler.watch();
  subscribeToPremium(() => void reconciler.run());
  // On leaving too: timers stop in the background, and the last tap may not have been planned yet.
  AppState.addEventListener('change', (state) => void reconciler.run({ renew: state === 'active' }));
  // Android goes on syncing for a while after that, with its timers stopped and nothing to draw.
  phone.log.store.subscribe(() => AppState.currentState === 'background' && void reconciler.run());
  // Nothing announces a new time zone or a permission changed in the browser. This also retries a failed run.
  setInterval(() => void reconciler.run(), MINUTE);

  scheduler.onResponse((response) => {
    void respond(response);
    // Android's buttons work without opening the app, so they leave the chosen dog alone.
    if (response.action !== 'open' && Platform.OS === 'android') return;
    openHomeOn(response.reminder).catch((error: unknown) => reminderStore.setState({ actionError: messageOf(error) }));
  });

  void reconciler.run({ renew: true });
  registerBackgroundTasks().catch((error: unknown) => console.warn('Background tasks are unavailable', error));
}
