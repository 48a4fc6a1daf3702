import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Notice } from '@/components/controls/notice';
import { useLog } from '@/lib/hooks/use-log';
import { askPermission, finishStep, showAlarmSettings, usePermission, useStepDone } from '@/lib/reminders/permission';
import { reminderStore } from '@/lib/reminders/reminder-store';
import { needsAlarmPermission } from '@/lib/reminders/system-settings';
import { SETTINGS_LABEL, showNotificationSettings } from './notification-settings';

/** The one thing, if any, that keeps reminders from ringing on this phone, with the way to put it right. */
export function PermissionNotice(): ReactNode {
  const permission = usePermission();
  const schedulingError = useStore(reminderStore, (state) => state.schedulingError);
  const actionError = useStore(reminderStore, (state) => state.actionError);
  const alarmsDone = useStepDone('exact-alarms');
  const unsupportedSeen = useStepDone('unsupported-browser');
  // Asking waits for the first potty or meal, when Home shows a time and the question explains itself.
  const hasReminders = useLog(({ states }) => Object.values(states).some(({ pee, poop, meal }) => pee ?? poop ?? meal));

  if (actionError) {
    return (
      <Notice tone="danger" action={{ label: 'OK', onPress: () => reminderStore.setState({ actionError: null }) }}>
        {actionError}
      </Notice>
    );
  }
  if (permission === 'denied') {
    const action = { label: SETTINGS_LABEL, onPress: showNotificationSettings };
    return (
      <Notice urgency="permission" tone="attention" icon={BellOff} action={action} testID="permission-banner">
        Notifications are off, so reminders won't ring. Their times still show here.
      </Notice>
    );
  }
  if (!hasReminders) return null;
  if (permission === 'undetermined') {
    return (
      <Notice urgency="permission" icon={Bell} action={{ label: 'Turn on', onPress: askPermission }}>
        Get a notification when it's time to go out.
      </Notice>
    );
  }
  if (permission === 'unsupported') {
    return unsupportedSeen ? null : (
      <Notice
        urgency="permission"
        icon={BellOff}
        action={{ label: 'OK', onPress: () => finishStep('unsupported-browser') }}
      >
        This browser can't show notifications here. On an iPhone, add this page to the Home Screen and join there.
      </Notice>
    );
  }
  if (schedulingError) return <Notice tone="danger">A reminder could not be set. {schedulingError}</Notice>;
  if (permission === 'granted' && needsAlarmPermission() && !alarmsDone) {
    return (
      <Notice urgency="permission" icon={Bell} action={{ label: 'Allow', onPress: showAlarmSettings }}>
        Allow “Alarms & reminders”, or Android may ring up to an hour late.
      </Notice>
    );
  }
  return null;
}
