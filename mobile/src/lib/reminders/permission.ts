/** Getting the system's leave to ring. The scheduler loads only when one of these is pressed. */
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { useLog } from '../hooks/use-log';
import { phone } from '../this-phone';
import { reminderStore } from './reminder-store';
import type { PermissionStatus, ReminderScheduler } from './scheduler';
import { openAlarmSettings } from './system-settings';

export type PermissionStep = 'notification-prompt' | 'exact-alarms' | 'unsupported-browser';

export function useStepDone(step: PermissionStep): boolean {
  return useLog(({ preferences }) => preferences.dismissed.includes(step));
}

export function finishStep(step: PermissionStep): void {
  phone.log
    .updatePreferences(({ dismissed }) => ({ dismissed: [...new Set([...dismissed, step])] }))
    // If this cannot be saved, the notice simply stays.
    .catch(() => undefined);
}

export function usePermission(): PermissionStatus | null {
  const status = useStore(reminderStore, (state) => state.permission);
  const asked = useStepDone('notification-prompt');
  // After one refusal, Android answers just as it does before the first question.
  return status === 'undetermined' && asked && Platform.OS === 'android' ? 'denied' : status;
}

export function askThenRenew(ask: (scheduler: ReminderScheduler) => Promise<unknown>, step?: PermissionStep): void {
  import('./this-phone-reminders')
    .then(async ({ scheduler, reconciler }) => {
      await ask(scheduler);
      await reconciler.run({ renew: true });
      if (step) finishStep(step);
    })
    .catch((error: Error) => reminderStore.setState({ actionError: error.message }));
}

export const askPermission = (): void =>
  askThenRenew((scheduler) => scheduler.requestPermission(), 'notification-prompt');
export const showAlarmSettings = (): void => askThenRenew(openAlarmSettings, 'exact-alarms');
