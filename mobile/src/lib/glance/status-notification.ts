/** Android's quiet notification that stays: the last potty, the next reminder and the logging buttons. */
import { fitGlance } from '@potty/core/glance';
import * as Notifications from 'expo-notifications';
import { newId } from '../identity/new-id';
import { dataOf } from '../reminders/device-scheduler';
import { categoryOf, CHANNELS, setUpNotifications } from '../reminders/notification-channels';
import { REMINDER_BUTTONS } from '../reminders/scheduler';
import type { ButtonPress, GlanceSource } from './widget-card';

const IDENTIFIER = 'status';

/** With no dogs, it takes the notification away. */
export async function drawStatusNotification({ dogs, now, failure }: GlanceSource): Promise<void> {
  const dogsNow = dogs.map((glanceAt) => glanceAt(now));
  const glance = fitGlance(dogsNow, 1);
  const [dog] = glance.dogs;
  if (!dog) return Notifications.dismissNotificationAsync(IDENTIFIER);
  await setUpNotifications();
  const presses = REMINDER_BUTTONS.map((action): ButtonPress => ({ action, dogIds: [dog.dogId], onceId: newId() }));
  const lines = [failure, dog.lastPotty, dogs.length > 1 && `The buttons log for ${dog.name}`, glance.others];
  await Notifications.scheduleNotificationAsync({
    identifier: IDENTIFIER,
    content: {
      title: `${dog.name} · ${dog.headline}`,
      body: lines.filter(Boolean).join('\n'),
      data: { presses },
      categoryIdentifier: categoryOf(false),
      sound: false,
      priority: Notifications.AndroidNotificationPriority.LOW,
      sticky: true,
      autoDismiss: false,
    },
    trigger: { channelId: CHANNELS.status.id },
  });
}

/** Undefined for anything but one of this notification's buttons. */
export function pressOnStatus(response: Notifications.NotificationResponse): ButtonPress | undefined {
  const { presses } = dataOf<{ presses: ButtonPress[] }>(response.notification.request);
  return presses?.find(({ action }) => action === response.actionIdentifier);
}
