import { Linking } from 'react-native';
import { askThenRenew } from '@/lib/reminders/permission';

export const SETTINGS_LABEL = 'Open settings';

export function showNotificationSettings(): void {
  askThenRenew(() => Linking.openSettings());
}
