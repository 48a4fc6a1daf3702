import { clockDifferenceText } from '@potty/core/clocks';
import type { ReactNode } from 'react';
import { Notice } from '@/components/controls/notice';
import { useLog, useSyncStatus } from '@/lib/hooks/use-log';

export function UpdateNotice(): ReactNode {
  const isNeeded = useSyncStatus((status) => status.connection === 'update-needed');
  return (
    isNeeded && (
      <Notice urgency="failure" tone="attention" testID="update-notice">
        Update the app to keep syncing; in a browser, reload. If it is up to date, the server is not. Your log is safe
        here.
      </Notice>
    )
  );
}

export function ClockNotice(): ReactNode {
  const text = useLog(({ clocks }) => clockDifferenceText(clocks));
  const holdsEntries = useLog(({ clocks }) => clocks?.wrong === 'unknown' && clocks.serverLead < 0);
  return (
    text && (
      <Notice urgency={holdsEntries ? 'failure' : 'tip'} tone="attention" testID="clock-notice">
        {text}
      </Notice>
    )
  );
}
