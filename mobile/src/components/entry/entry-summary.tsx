import { rowText } from '@potty/core/entry-rows';
import { entryLabel } from '@potty/core/labels';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorNotice } from '@/components/controls/error-notice';
import { Notice } from '@/components/controls/notice';
import { Text } from '@/components/controls/text';
import { useNames } from '@/lib/hooks/use-names';
import { entriesOf, type LoggedRow } from '@/lib/log/rows';
import { phone } from '@/lib/this-phone';

function SyncFailure({ reason }: { reason: string | null }): ReactNode {
  const retry = useMutation({ mutationFn: () => phone.edits.retryFailed() });
  return (
    <>
      <Notice tone="danger" action={{ label: 'Retry', onPress: () => retry.mutate() }}>
        Failed to sync: {reason}
      </Notice>
      <ErrorNotice error={retry.error} />
    </>
  );
}

/** The row as it is saved now, which follows other members' edits. */
export function EntrySummary({ row }: { row: LoggedRow }): ReactNode {
  const { dogs, event, ended, author } = rowText(row, useNames());
  const otherEnd = row.otherEnd && `With its ${entryLabel(row.otherEnd.lead)}`;
  const failed = entriesOf(row).find(({ syncState }) => syncState === 'failed');
  return (
    <>
      <Text variant="small" color="quiet">
        {[dogs, event, ended, otherEnd, row.lead.imported ? author : `logged ${author}`].filter(Boolean).join(' · ')}
      </Text>
      {failed && <SyncFailure reason={failed.syncError} />}
    </>
  );
}
