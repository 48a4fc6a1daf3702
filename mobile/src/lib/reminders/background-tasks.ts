/** The system may start the app with no screen just to run these, so `index.ts` defines them. Their work loads late. */
import type { NotificationResponse, NotificationTaskPayload } from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

const SYNC_TASK = 'sync-and-replan';
const BUTTON_TASK = 'reminder-button';
/** The shortest that Android allows; the default is 12 hours. */
const SYNC_MINUTES = 15;

defineTask(SYNC_TASK, async () => {
  const { syncAndReplan } = await import('./this-phone-reminders');
  await syncAndReplan();
  return (await import('expo-background-task')).BackgroundTaskResult.Success;
});

/** Resolves false for a press on any other notification. */
async function logStatusPress(response: NotificationResponse): Promise<boolean> {
  const press = (await import('../glance/status-notification')).pressOnStatus(response);
  if (press) await (await import('./this-phone-reminders')).logPress(press);
  return press !== undefined;
}

defineTask<NotificationTaskPayload | null>(BUTTON_TASK, async ({ data }) => {
  if (!data || !('actionIdentifier' in data) || (await logStatusPress(data))) return;
  const [{ respond }, { toResponse }] = await Promise.all([
    import('./this-phone-reminders'),
    import('./device-scheduler'),
  ]);
  await respond(toResponse(data));
});

export async function registerBackgroundTasks(): Promise<void> {
  if (Platform.OS === 'android') {
    const notifications = await import('expo-notifications');
    // The task gets no press that is made while the app is in front.
    notifications.addNotificationResponseReceivedListener((response) => void logStatusPress(response));
    await notifications.registerTaskAsync(BUTTON_TASK);
  }
  await (await import('expo-background-task')).registerTaskAsync(SYNC_TASK, { minimumInterval: SYNC_MINUTES });
}
