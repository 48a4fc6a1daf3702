/** The browser's notifications. A page has only timers, so they ring while it is open. */
import { MINUTE, SECOND } from '@potty/core/time';
import { REMINDER_TITLE, type Reminder, type ReminderResponse, type ReminderScheduler } from './scheduler';

/** Timers stand still while a computer sleeps, so one long timer would ring late by the length of the sleep. */
const LONGEST_TIMER = 30 * SECOND;
/** Longer than a hidden tab's timers are held back. */
const CLAIM_FOR = 5 * MINUTE;

/** Every open tab plans the same reminder; the first to take its lock rings it. */
function inOneTab({ dogId, fireAt }: Reminder, ring: () => void): Promise<void> {
  return navigator.locks.request(
    `reminder ${dogId} ${Math.round(fireAt / MINUTE)}`,
    { ifAvailable: true },
    async (lock) => {
      if (!lock) return;
      ring();
      await new Promise((resolve) => setTimeout(resolve, CLAIM_FOR));
    },
  );
}

export function createDeviceScheduler(): ReminderScheduler {
  const waiting = new Map<string, { reminder: Reminder; timer: ReturnType<typeof setTimeout> }>();
  const onScreen = new Map<string, { reminder: Reminder; notification: Notification }>();
  let isSupported = isSecureContext && 'Notification' in globalThis;
  let ringListener: (() => void) | undefined;
  let responseListener: ((response: ReminderResponse) => void) | undefined;

  function cancel(dogId: string): void {
    clearTimeout(waiting.get(dogId)?.timer);
    waiting.delete(dogId);
  }

  function dismiss(dogId: string): void {
    onScreen.get(dogId)?.notification.close();
    onScreen.delete(dogId);
  }

  function show(reminder: Reminder): void {
    const { dogId, fireAt, text } = reminder;
    dismiss(dogId);
    try {
      const notification = new Notification(REMINDER_TITLE, { body: text, requireInteraction: true });
      notification.onclick = () => {
        focus();
        responseListener?.({ dogId, rungAt: fireAt, action: 'open' });
      };
      onScreen.set(dogId, { reminder, notification });
    } catch {
      // Chrome on Android grants the permission but lets no page show a notification. Home then says so.
      isSupported = false;
    }
    ringListener?.();
  }

  function wait(reminder: Reminder): void {
    const timer = setTimeout(
      () => {
        if (Date.now() < reminder.fireAt) return wait(reminder);
        waiting.delete(reminder.dogId);
        if (isSupported && Notification.permission === 'granted') void inOneTab(reminder, () => show(reminder));
      },
      Math.min(reminder.fireAt - Date.now(), LONGEST_TIMER),
    );
    waiting.set(reminder.dogId, { reminder, timer });
  }

  return {
    async schedule(dogId, fireAt, text) {
      cancel(dogId);
      wait({ dogId, fireAt, text });
    },
    cancel: async (dogId) => cancel(dogId),
    dismiss: async (dogId) => dismiss(dogId),
    pending: async () => [...waiting.values()].map(({ reminder }) => reminder),
    delivered: async () => [...onScreen.values()].map(({ reminder }) => reminder),
    async permissionStatus() {
      if (!isSupported) return 'unsupported';
      return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
    },
    async requestPermission() {
      await Notification.requestPermission();
    },
    onRing(listener) {
      ringListener = listener;
    },
    onResponse(listener) {
      responseListener = listener;
    },
  };
}
