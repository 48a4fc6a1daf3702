import { formatClock, formatDuration } from '@potty/core/time';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import type { ReactNode } from 'react';
import { Notice } from '@/components/controls/notice';
import { uses12HourClock } from '@/lib/clock-style';
import { useLog } from '@/lib/hooks/use-log';
import { dismissLateRing } from '@/lib/reminders/late-rings';
import { showAlarmSettings } from '@/lib/reminders/permission';
import { needsAlarmPermission } from '@/lib/reminders/system-settings';
import { showNotificationSettings } from './notification-settings';
import { phone } from '@/lib/this-phone';

const dismiss = (): void => dismissLateRing(phone.log);

function openSetting(): void {
  dismiss();
  // Before Android 14 exact alarms are allowed, and the app's own page leads to its battery use.
  if (needsAlarmPermission()) showAlarmSettings();
  else showNotificationSettings();
}

export function LateRingNotice(): ReactNode {
  const ring = useLog(({ preferences }) => preferences.lateRing);
  if (!ring || ring.seen) return null;
  const remedy = needsAlarmPermission() ? 'Allow “Alarms & reminders”, and leave' : 'Leave';
  return (
    <Notice
      tone="attention"
      urgency="failure"
      icon={AlarmClock}
      decline={{ label: 'Not now', onPress: dismiss }}
      action={{ label: 'Open settings', onPress: openSetting }}
    >
      Android held the {formatClock(ring.dueAt, uses12HourClock())} reminder back for {formatDuration(ring.lateBy)}.{' '}
      {remedy} this app's battery use unrestricted.
    </Notice>
  );
}
