/** The system's local notifications. */
import { SECOND } from '@potty/core/time';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import {
  buttonLabel,
  REMINDER_BUTTONS,
  type Reminder,
  type ReminderResponse,
  type ReminderScheduler,
} from './scheduler';

const CHANNEL = 'reminders';

type Carried = Pick<Reminder, 'kind' | 'dogIds' | 'fireAt'>;

function categoryOf(isShared: boolean): string {
  return isShared ? 'sharedReminder' : 'reminder';
}

/** The time comes from `data` because iOS reports a trigger only as seconds from when it was set. */
function toReminder({ identifier, content }: Notifications.NotificationRequest): Reminder {
  // Android's background task gets `data` as unparsed text.
  const data = (!content.data && 'dataString' in content ? JSON.parse(String(content.dataString)) : content.data) as
    Partial<Carried> | undefined;
  // Version 1 named a notification after its dog.
  const { kind = 'ordinary', dogIds = [identifier], fireAt = NaN } = data ?? {};
  return { id: identifier, kind, dogIds, fireAt, title: content.title ?? '', text: content.body ?? '' };
}

export function toResponse({ notification, actionIdentifier }: Notifications.NotificationResponse): ReminderResponse {
  const action = REMINDER_BUTTONS.find((button) => button === actionIdentifier) ?? 'open';
  return { reminder: toReminder(notification.request), action };
}

async function setUp(): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: 'Potty reminders',
      importance: Notifications.AndroidImportance.HIGH,
      enableVibrate: true,
    });
  }
  for (const isShared of [false, true]) {
    await Notifications.setNotificationCategoryAsync(
      categoryOf(isShared),
      REMINDER_BUTTONS.map((identifier) => ({
        identifier,
        buttonTitle: buttonLabel(identifier, isShared),
        // iOS is sure to run JavaScript only if the app opens. Android runs a background task.
        options: { opensAppToForeground: Platform.OS === 'ios' },
      })),
    );
  }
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
    handleNotification: async ({ request }) => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: toReminder(request).kind !== 'checkIn',
      shouldSetBadge: false,
    }),
  });

  return {
    async schedule({ id, kind, dogIds, fireAt, title, text }) {
      await ready();
      // iOS rounds a date down to the second, which would ring early, and both systems refuse one that has passed.
      const date = Math.ceil(Math.max(fireAt, Date.now() + SECOND) / SECOND) * SECOND;
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: {
          title,
          body: text,
          data: { kind, dogIds, fireAt } satisfies Carried,
          ...(kind === 'checkIn'
            ? { sound: false, interruptionLevel: 'passive' }
            : { sound: true, categoryIdentifier: categoryOf(dogIds.length > 1), interruptionLevel: 'timeSensitive' }),
        },
        trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL },
      });
    },
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    dismiss: (id) => Notifications.dismissNotificationAsync(id),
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
