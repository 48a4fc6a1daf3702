import { countEntries } from '@potty/core/labels';
import { router } from 'expo-router';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { Notice } from '@/components/controls/notice';
import { useLog, useSyncStatus } from '@/lib/hooks/use-log';
import { phone } from '@/lib/this-phone';
import { reportFailure } from './home-actions';

function OfflineNotice(): ReactNode {
  const waiting = useLog((snapshot) => snapshot.waiting);
  return (
    <Notice urgency="connection" icon={CloudOff} testID="offline-notice">
      {waiting > 0 ? `Offline · ${waiting} waiting to sync` : 'Offline · logging still works'}
    </Notice>
  );
}

function ConnectionNotice(): ReactNode {
  const connection = useSyncStatus((status) => status.connection);
  const progress = useSyncStatus((status) => status.progress);
  switch (connection) {
    case 'offline':
      return <OfflineNotice />;
    case 'storage-full':
      return <Notice tone="danger">This phone's storage is full, so it can't take the family's new entries.</Notice>;
    case 'needs-code':
      return (
        <Notice
          urgency="failure"
          tone="attention"
          action={{ label: 'Enter code', onPress: () => router.push('/join') }}
        >
          The server no longer knows this phone, probably after a restore. Your log is safe here.
        </Notice>
      );
    case 'other-server':
      return (
        <Notice urgency="failure" tone="attention" action={{ label: 'Reconnect', onPress: () => router.push('/join') }}>
          The server has lost this family, or is a new one. Your log is safe here, but not shared.
        </Notice>
      );
    default:
      return (
        progress && (
          <Notice urgency="connection" icon={CloudDownload} testID="sync-progress">
            {`Getting the family's history: ${progress.done.toLocaleString('en-US')} of ${countEntries(progress.total)}`}
          </Notice>
        )
      );
  }
}

const DAMAGE = {
  recoverable:
    "Part of this phone's storage was damaged. The log is being fetched again; check your reminder settings.",
  unsent:
    "Part of this phone's storage was damaged, and something that had not synced yet is missing. The rest is safe.",
};

export function SyncNotices(): ReactNode {
  const failures = useLog((snapshot) => snapshot.failures);
  const damage = useLog((snapshot) => snapshot.damage);
  return (
    <>
      <ConnectionNotice />
      {failures.length > 0 && (
        <Notice
          tone="danger"
          action={{ label: 'Retry', onPress: () => phone.edits.retryFailed().catch(reportFailure) }}
        >
          {`${failures.length} not synced: ${failures[0]}`}
        </Notice>
      )}
      {damage !== 'none' && (
        <Notice tone="danger" action={{ label: 'OK', onPress: () => phone.log.dismissDamage() }}>
          {DAMAGE[damage]}
        </Notice>
      )}
    </>
  );
}
