/** The browser's notifications. A page has only timers, so they ring while it is open. */
import { MINUTE, SECOND } from '@potty/core/time';
import type { Reminder, ReminderResponse, ReminderScheduler } from './scheduler';

/** Timers stand still while a computer sleeps, so one long timer would ring late by the length of the sleep. */
const LONGEST_TIMER = 30 * SECOND;
/** Longer than a hidden tab's timers are held back. */
const CLAIM_FOR = 5 * MINUTE;

/** Every open tab plans the same reminder; the first to take its lock rings it. */
function inOneTab({ id }: Reminder, ring: () => Promise<void>): Promise<void> {
  return navigator.locks.request(id, { ifAvailable: true }, async (lock) => {
    if (!lock) return;
    await ring();
    await new Promise((resolve) => setTimeout(resolve, CLAIM_FOR));
  });
}

/** There is none during a first visit's download, or where the browser allows none. */
async function activeWorker(): Promise<ServiceWorkerRegistration | undefined> {
  const registration = await navigator.serviceWorker?.getRegistration();
  return registration?.active ? registration : undefined;
}

export function createDeviceScheduler(): ReminderScheduler {
  const waiting = new Map<string, { reminder: Reminder; timer: ReturnType<typeof setTimeout> }>();
  const shownByPage = new Map<string, Notification>();
  let isSupported = isSecureContext && 'Notification' in globalThis;
  let ringListener: (() => void) | undefined;
  let responseListener: ((response: ReminderResponse) => void) | undefined;

  const open = (reminder: Reminder): void => responseListener?.({ reminder, action: 'open' });
  navigator.serviceWorker?.addEventListener('message', ({ data }: MessageEvent<Reminder>) => open(data));

  function cancel(id: string): void {
    clearTimeout(waiting.get(id)?.timer);
    waiting.delete(id);
  }

  async function onScreen(): Promise<Notification[]> {
    const worker = isSupported ? await activeWorker() : undefined;
    return [...shownByPage.values(), ...((await worker?.getNotifications()) ?? [])];
  }

  /** A phone's browser shows only what comes through the worker. */
  async function show(reminder: Reminder): Promise<void> {
    const { id, kind, title, text } = reminder;
    const silent = kind === 'checkIn';
    const options = {
      body: text,
      tag: id,
      data: reminder,
      icon: '/icons/192.png',
      silent,
      requireInteraction: !silent,
    };
    const worker = await activeWorker();
    if (worker) return worker.showNotification(title, options);
    const notification = new Notification(title, options);
    notification.onclick = () => {
      focus();
      open(reminder);
    };
    shownByPage.set(id, notification);
  }

  async function ring(reminder: Reminder): Promise<void> {
    // Home then says that this browser can't ring.
    await show(reminder).catch(() => (isSupported = false));
    ringListener?.();
  }

  function wait(reminder: Reminder): void {
    const timer = setTimeout(
      () => {
        if (Date.now() < reminder.fireAt) return wait(reminder);
        waiting.delete(reminder.id);
        if (isSupported && Notification.permission === 'granted') void inOneTab(reminder, () => ring(reminder));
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
    async dismiss(id) {
      (await onScreen()).find(({ tag }) => tag === id)?.close();
      shownByPage.delete(id);
    },
    pending: async () => [...waiting.values()].map(({ reminder }) => reminder),
    delivered: async () => (await onScreen()).map(({ data }) => data as Reminder),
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
