import { confirm } from '@/components/controls/confirm';
import { askThenRenew } from '@/lib/reminders/permission';

export const SETTINGS_LABEL = 'How to allow';

/** A page cannot link to the browser's settings, so it gives directions. */
export function showNotificationSettings(): void {
  askThenRenew(() =>
    confirm({
      title: 'Allow notifications',
      message:
        'Select the icon at the left of the address bar, open the site settings, and set Notifications to Allow.',
      confirmLabel: 'Check again',
      cancelLabel: 'Close',
    }),
  );
}
