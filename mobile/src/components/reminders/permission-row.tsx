import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { ListRow } from '@/components/controls/list-row';
import { askPermission, showAlarmSettings, usePermission } from '@/lib/reminders/permission';
import type { PermissionStatus } from '@/lib/reminders/scheduler';
import { needsAlarmPermission } from '@/lib/reminders/system-settings';
import { showNotificationSettings } from './notification-settings';
import { StatusNotificationSetting } from './status-notification-setting';

const ROWS: Record<PermissionStatus, { detail: string; onPress?: () => void }> = {
  granted:
    Platform.OS === 'web'
      ? { detail: 'Allowed. Reminders ring while this page is open.' }
      : { detail: 'Allowed', onPress: showNotificationSettings },
  undetermined: { detail: 'Not turned on yet. Tap to allow reminders.', onPress: askPermission },
  denied: { detail: 'Off. Tap to allow them in settings.', onPress: showNotificationSettings },
  unsupported: { detail: "This browser can't show them from this address." },
};

/** For a `RowGroup` in Settings. */
export function PermissionRow(): ReactNode {
  const permission = usePermission();
  return (
    <>
      <ListRow
        icon={permission === 'granted' ? Bell : BellOff}
        title="Notifications"
        {...(permission && ROWS[permission])}
      />
      {needsAlarmPermission() && (
        <ListRow
          icon={AlarmClock}
          title="Alarms & reminders"
          detail="Allow this, or Android may ring up to an hour late."
          onPress={showAlarmSettings}
        />
      )}
      <StatusNotificationSetting />
    </>
  );
}
