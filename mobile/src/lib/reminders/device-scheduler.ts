/** The system's local notifications. */
import { MINUTE, SECOND } from '@potty/core/time';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { LateRing } from '../log/snapshot';
import { categoryOf, CHANNELS, isRingingBlocked, setUpNotifications } from './notification-channels';
import { RingsAcrossReboot } from './rings-across-reboot';
import {
  REMINDER_BUTTONS,
  type PendingReminder,
  type Reminder,
  type ReminderResponse,
  type ReminderScheduler,
} from './scheduler';

/** An exact alarm is never this far behind. */
const LATE_AFTER = 3 * MINUTE;

/** `setFor` is later than `fireAt` for a ring that was handed over after its time. */
type Carried = Pick<Reminder, 'kind' | 'dogIds' | 'fireAt'> & { setFor: number };

export function dataOf<Data>({ content }: Notifications.NotificationRequest): Partial<Data> {
  // Android's background task gets `data` as unparsed text.
  const data = content.data ?? ('dataString' in content ? JSON.parse(String(content.dataString)) : {});
  return data as Partial<Data>;
}

/** Android also lists the status notification, and the summary that it makes for a group. */
function isReminder(request: Notifications.NotificationRequest): boolean {
  return dataOf<Carried>(request).fireAt !== undefined;
}

/** The time comes from `data` because iOS reports a trigger only as seconds from when it was set. */
function toReminder(request: Notifications.NotificationRequest): Reminder {
  const { identifier, content } = request;
  // Version 1 named a notification after its dog.
  const { kind = 'ordinary', dogIds = [identifier], fireAt = NaN } = dataOf<Carried>(request);
  return { id: identifier, kind, dogIds, fireAt, title: content.title ?? '', text: content.body ?? '' };
}

export function toResponse({ notification, actionIdentifier }: Notifications.NotificationResponse): ReminderResponse {
  const action = REMINDER_BUTTONS.find((button) => button === actionIdentifier) ?? 'open';
  return { reminder: toReminder(notification.request), action };
}

async function schedule({ id, kind, dogIds, fireAt, title, text }: Reminder): Promise<void> {
  await setUpNotifications();
  // iOS rounds a date down to the second, which would ring early, and both systems refuse one that has passed.
  const setFor = Math.ceil(Math.max(fireAt, Date.now() + SECOND) / SECOND) * SECOND;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body: text,
      data: { kind, dogIds, fireAt, setFor } satisfies Carried,
      ...(kind === 'checkIn'
        ? { sound: false, interruptionLevel: 'passive' }
        : { sound: true, categoryIdentifier: categoryOf(dogIds.length > 1), interruptionLevel: 'timeSensitive' }),
    },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: setFor, channelId: CHANNELS[kind].id },
  });
}

export function createDeviceScheduler(onLate: (ring: LateRing) => void): ReminderScheduler {
  const isAndroid = Platform.OS === 'android';
  const acrossReboot = new RingsAcrossReboot();

  /** Only Android holds rings back, and has a setting for it. */
  function checkIfLate(request: Notifications.NotificationRequest, arrival: number): boolean {
    const { setFor = arrival } = dataOf<Carried>(request);
    const isLate = isAndroid && arrival - setFor > LATE_AFTER;
    if (isLate) onLate({ dueAt: setFor, lateBy: arrival - setFor });
    return isLate;
  }

  async function delivered(): Promise<Reminder[]> {
    const shown = (await Notifications.getPresentedNotificationsAsync()).filter(({ request }) => isReminder(request));
    for (const { request, date } of shown) checkIfLate(request, date);
    return shown.map(({ request }) => toReminder(request));
  }

  async function pending(): Promise<PendingReminder[]> {
    // One that is overdue may never come: stopping the app by force clears its alarms but not this list.
    const held = (await Notifications.getAllScheduledNotificationsAsync()).map((request) => ({
      ...toReminder(request),
      ...(checkIfLate(request, Date.now()) && { lost: true }),
    }));
    const dropped = isAndroid ? await acrossReboot.findDropped(held) : [];
    if (dropped.length === 0) return held;
    const rung = new Set((await delivered()).map(({ id }) => id));
    return [...held, ...dropped.filter(({ id }) => !rung.has(id)).map((reminder) => ({ ...reminder, lost: true }))];
  }

  Notifications.setNotificationHandler({
    handleNotification: async ({ request }) => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: Boolean(request.content.sound),
      shouldSetBadge: false,
    }),
  });

  return {
    async schedule(reminder) {
      await Promise.all([schedule(reminder), isAndroid && acrossReboot.add(reminder)]);
    },
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    dismiss: (id) => Notifications.dismissNotificationAsync(id),
    pending,
    delivered,
    async permissionStatus() {
      const { status, canAskAgain } = await Notifications.getPermissionsAsync();
      if (status === 'granted') return (await isRingingBlocked()) ? 'denied' : 'granted';
      // Android 13 and later say "denied" before they have ever asked.
      return canAskAgain ? 'undetermined' : 'denied';
    },
    async requestPermission() {
      await setUpNotifications();
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    },
    onRing(listener) {
      Notifications.addNotificationReceivedListener(listener);
    },
    onResponse(listener) {
      const take = (response: Notifications.NotificationResponse): void => {
        const { request, date } = response.notification;
        Notifications.clearLastNotificationResponse();
        if (!isReminder(request)) return;
        // A tap takes it off the screen, so this is the only sight of when it came.
        checkIfLate(request, date);
        listener(toResponse(response));
      };
      Notifications.addNotificationResponseReceivedListener(take);
      // The tap that launched the app came before any listener.
      const launchedBy = Notifications.getLastNotificationResponse();
      if (launchedBy) take(launchedBy);
    },
  };
}
