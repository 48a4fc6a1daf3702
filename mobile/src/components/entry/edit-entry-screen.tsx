import { entryLabel } from '@potty/core/labels';
import type { Entry } from '@potty/core/records';
import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useEffect } from 'react';
import { Button } from '@/components/controls/button';
import { confirm } from '@/components/controls/confirm';
import { EmptyState } from '@/components/controls/empty-state';
import { ErrorNotice } from '@/components/controls/error-notice';
import { Notice } from '@/components/controls/notice';
import { Screen } from '@/components/controls/screen';
import { Text } from '@/components/controls/text';
import { goBack } from '@/lib/go-back';
import { useLogQuery } from '@/lib/hooks/use-log-query';
import { useNames } from '@/lib/hooks/use-names';
import { phone } from '@/lib/this-phone';
import { EntryForm } from './entry-form';

const leave = (): void => goBack('/history');

/** Resolves whether the entry was deleted. */
async function askToDelete(entry: Entry, dogName: string): Promise<boolean> {
  const confirmed = await confirm({
    title: 'Delete this entry?',
    message: `This removes ${dogName}'s “${entryLabel(entry)}” from every phone in the family. It can't be undone.`,
    confirmLabel: 'Delete',
    destructive: true,
  });
  if (confirmed) await phone.edits.deleteEntry(entry.id);
  return confirmed;
}

export function EditEntryScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: entry, error } = useLogQuery(['entry', id], (log) => log.find(id));
  const names = useNames();
  const retry = useMutation({ mutationFn: () => phone.edits.retryFailed() });
  const deletion = useMutation({ mutationFn: (doomed: Entry) => askToDelete(doomed, names.dog(doomed.dogId)) });
  const deleted = deletion.data === true;

  // By now the form is gone, and with it the question about unsaved changes.
  useEffect(() => {
    if (deleted) leave();
  }, [deleted]);

  if (!entry || deleted) {
    return (
      <Screen title="Edit entry" onBack={leave} centered>
        <ErrorNotice error={error} />
        {entry === null && !deletion.isPending && !deleted && (
          <EmptyState icon={Trash} title="This entry has been deleted" action={{ label: 'Go back', onPress: leave }} />
        )}
      </Screen>
    );
  }

  const summary = (
    <>
      <Text variant="small" color="quiet">
        {names.dog(entry.dogId)} · {entryLabel(entry)} · logged by {names.member(entry.loggedBy)}
      </Text>
      {entry.syncState === 'failed' && (
        <Notice tone="danger" action={{ label: 'Retry', onPress: () => retry.mutate() }}>
          Failed to sync: {entry.syncError}
        </Notice>
      )}
      <ErrorNotice error={retry.error} />
    </>
  );
  const removal = (
    <>
      <ErrorNotice error={deletion.error} />
      <Button
        kind="danger"
        icon={Trash}
        label="Delete entry"
        onPress={() => deletion.isPending || deletion.mutate(entry)}
      />
    </>
  );
  return (
    <Screen title="Edit entry" onBack={leave} scroll={false}>
      <EntryForm key={entry.id} entry={entry} onSaved={leave} above={summary} below={removal} />
    </Screen>
  );
}
