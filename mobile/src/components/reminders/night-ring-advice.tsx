import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Notice } from '@/components/controls/notice';
import { showAlarmSettings, useStepDone } from '@/lib/reminders/permission';
import { needsAlarmPermission } from '@/lib/reminders/system-settings';
import { showNotificationSettings } from './notification-settings';

/** What only the member can allow, for a ring in the night to be heard. */
export const NIGHT_RING_ADVICE = Platform.select({
  android: 'To be woken, keep the alarm volume up and let Do Not Disturb allow alarms.',
  ios: 'To be woken, turn Silent Mode off and let your Sleep Focus allow this app.',
  default: 'To be woken, keep this page open and the device awake.',
});

export function NightRingAdvice(): ReactNode {
  const mayRingLate = !useStepDone('exact-alarms') && needsAlarmPermission();
  if (mayRingLate) {
    return (
      <Notice icon={BellRing} action={{ label: 'Allow', onPress: showAlarmSettings }}>
        {NIGHT_RING_ADVICE} Allow “Alarms & reminders” too, to ring on time.
      </Notice>
    );
  }
  const action = Platform.OS === 'ios' ? { label: 'Open settings', onPress: showNotificationSettings } : undefined;
  return (
    <Notice icon={BellRing} action={action}>
      {NIGHT_RING_ADVICE}
    </Notice>
  );
}
