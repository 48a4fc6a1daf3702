import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { ErrorNotice } from '@/components/controls/error-notice';
import { SwitchRow } from '@/components/controls/switch-row';
import { useLog } from '@/lib/hooks/use-log';
import { askPermission, usePermission } from '@/lib/reminders/permission';
import { phone } from '@/lib/this-phone';

/** For a `RowGroup`. Only Android has notifications that stay. */
export function StatusNotificationSetting(): ReactNode {
  const isOn = useLog(({ preferences }) => preferences.statusNotification ?? false);
  const permission = usePermission();
  const change = useMutation({
    mutationFn: (statusNotification: boolean) => phone.log.updatePreferences(() => ({ statusNotification })),
    onSuccess: (_, turnedOn) => turnedOn && permission === 'undetermined' && askPermission(),
  });
  if (Platform.OS !== 'android') return null;
  return (
    <>
      <SwitchRow
        label="Status notification"
        detail="Keeps the last potty, the next reminder and the logging buttons among your notifications, with no sound."
        value={isOn}
        onChange={change.mutate}
      />
      <ErrorNotice error={change.error} />
    </>
  );
}
