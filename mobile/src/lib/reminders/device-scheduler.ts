/** The system's local notifications. A dog's id is its notification's identifier, so a new one replaces the old. */
import { SNOOZE_MINUTES } from '@potty/core/reminder-settings';
import { tapLabel } from '@potty/core/taps';
import { SECOND } from '@potty/core/time';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import {
  REMINDER_BUTTONS,
  REMINDER_TITLE,
  type Reminder,
  type ReminderResponse,
  type ReminderScheduler,
} from './scheduler';

const CHANNEL = 'reminders';
const CATEGORY = 'reminder';

/** Reads no `data`, which reaches a background task as unparsed text. */
export function toResponse({ notification, actionIdentifier }: Notifications.NotificationResponse): ReminderResponse {
  const action = REMINDER_BUTTONS.find((button) => button === actionIdentifier) ?? 'open';
  return { dogId: notification.request.identifier, rungAt: notification.date, action };
}

/** The time comes from `data` because iOS reports a trigger only as seconds from when it was set. */
function toReminder({ identifier, content }: Notifications.NotificationRequest): Reminder {
  return { dogId: identifier, fireAt: Number(content.data?.fireAt), text: content.body ?? '' };
}

async function setUp(): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: 'Potty reminders',
      importance: Notifications.AndroidImportance.HIGH,
      enableVibrate: true,
    });
  }
  await Notifications.setNotificationCategoryAsync(
    CATEGORY,
    REMINDER_BUTTONS.map((identifier) => ({
      identifier,
      buttonTitle: identifier === 'snooze' ? `Snooze ${SNOOZE_MINUTES} min` : tapLabel(identifier),
      // iOS is sure to run JavaScript only if the app opens. Android runs a background task.
      options: { opensAppToForeground: Platform.OS === 'ios' },
    })),
  );
}

/** Android lets people silence the channel while the app's permission stays granted. */
async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

export function createDeviceScheduler(): ReminderScheduler {
  let isSetUp = false;
  async function ready(): Promise<void> {
    if (!isSetUp) await setUp();
    isSetUp = true;
  }

  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async schedule(dogId, fireAt, text) {
      await ready();
      // iOS rounds a date down to the second, which would ring early, and both systems refuse one that has passed.
      const date = Math.ceil(Math.max(fireAt, Date.now() + SECOND) / SECOND) * SECOND;
      await Notifications.scheduleNotificationAsync({
        identifier: dogId,
        content: {
          title: REMINDER_TITLE,
          body: text,
          data: { fireAt },
          sound: true,
          categoryIdentifier: CATEGORY,
          interruptionLevel: 'timeSensitive',
        },
        trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL },
      });
    },
    cancel: (dogId) => Notifications.cancelScheduledNotificationAsync(dogId),
    dismiss: (dogId) => Notifications.dismissNotificationAsync(dogId),
    pending: async () => (await Notifications.getAllScheduledNotificationsAsync()).map(toReminder),
    async delivered() {
      const shown = (await Notifications.getPresentedNotificationsAsync()).map(({ request }) => toReminder(request));
      // Android also lists the summary that it makes for a group; dismissing that would dismiss every dog's.
      return shown.filter(({ fireAt }) => Number.isFinite(fireAt));
    },
    async permissionStatus() {
      const { status, canAskAgain } = await Notifications.getPermissionsAsync();
      if (status === 'granted') return (await isChannelBlocked()) ? 'denied' : 'granted';
      // Android 13 and later say "denied" before they have ever asked.
      return canAskAgain ? 'undetermined' : 'denied';
    },
    async requestPermission() {
      await ready();
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    },
    onRing(listener) {
      Notifications.addNotificationReceivedListener(listener);
    },
    onResponse(listener) {
      const take = (response: Notifications.NotificationResponse): void => {
        Notifications.clearLastNotificationResponse();
        listener(toResponse(response));
      };
      Notifications.addNotificationResponseReceivedListener(take);
      // The tap that launched the app came before any listener.
      const launchedBy = Notifications.getLastNotificationResponse();
      if (launchedBy) take(launchedBy);
    },
  };
}
