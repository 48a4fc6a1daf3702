/** The browser's notifications. A page has only timers, so they ring while it is open. */
import { MINUTE, SECOND } from '@potty/core/time';
import type { Reminder, ReminderResponse, ReminderScheduler } from './scheduler';

/** Timers stand still while a computer sleeps, so one long timer would ring late by the length of the sleep. */
const LONGEST_TIMER = 30 * SECOND;
/** Longer than a hidden tab's timers are held back. */
const CLAIM_FOR = 5 * MINUTE;

/** Every open tab plans the same reminder; the first to take its lock rings it. */
function inOneTab({ id }: Reminder, ring: () => void): Promise<void> {
  return navigator.locks.request(id, { ifAvailable: true }, async (lock) => {
    if (!lock) return;
    ring();
    await new Promise((resolve) => setTimeout(resolve, CLAIM_FOR));
  });
}

export function createDeviceScheduler(): ReminderScheduler {
  const waiting = new Map<string, { reminder: Reminder; timer: ReturnType<typeof setTimeout> }>();
  const onScreen = new Map<string, { reminder: Reminder; notification: Notification }>();
  let isSupported = isSecureContext && 'Notification' in globalThis;
  let ringListener: (() => void) | undefined;
  let responseListener: ((response: ReminderResponse) => void) | undefined;

  function cancel(id: string): void {
    clearTimeout(waiting.get(id)?.timer);
    waiting.delete(id);
  }

  function dismiss(id: string): void {
    onScreen.get(id)?.notification.close();
    onScreen.delete(id);
  }

  function show(reminder: Reminder): void {
    const { id, kind, title, text } = reminder;
    const silent = kind === 'checkIn';
    dismiss(id);
    try {
      const notification = new Notification(title, { body: text, silent, requireInteraction: !silent });
      notification.onclick = () => {
        focus();
        responseListener?.({ reminder, action: 'open' });
      };
      onScreen.set(id, { reminder, notification });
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
        waiting.delete(reminder.id);
        if (isSupported && Notification.permission === 'granted') void inOneTab(reminder, () => show(reminder));
      },
      Math.min(reminder.fireAt - Date.now(), LONGEST_TIMER),
    );
    waiting.set(reminder.id, { reminder, timer });
  }

  return {
    async schedule(reminder) {
      cancel(reminder.id);
      wait(reminder);
    },
    cancel: async (id) => cancel(id),
    dismiss: async (id) => dismiss(id),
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
