import { confirm } from '@/components/controls/confirm';

export const SETTINGS_LABEL = 'How to allow';

/** A page cannot link to the browser's settings, so it gives directions. */
export async function openNotificationSettings(): Promise<void> {
  await confirm({
    title: 'Allow notifications',
    message: 'Select the icon at the left of the address bar, open the site settings, and set Notifications to Allow.',
    confirmLabel: 'Check again',
    cancelLabel: 'Close',
  });
}

export function needsAlarmPermission(): boolean {
  return false;
}

export async function openAlarmSettings(): Promise<void> {}
