import { entryRows } from '@potty/core/entry-rows';
import { replaceEqualDeep } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useEffect, useState } from 'react';
import { EmptyState } from '@/components/controls/empty-state';
import { ErrorNotice } from '@/components/controls/error-notice';
import { Screen } from '@/components/controls/screen';
import { useDeletedDogsText } from '@/components/home/sheets/deleted-dogs';
import { goBack } from '@/lib/go-back';
import { useLogQuery } from '@/lib/hooks/use-log-query';
import { idsOf, type LoggedRow } from '@/lib/log/rows';
import { phone } from '@/lib/this-phone';
import { EntryForm } from './entry-form';

const leave = (): void => goBack('/history');

/** A recent row is in memory, so its form is drawn without waiting for storage. */
function recentRow(id: string): LoggedRow | undefined {
  return entryRows(phone.log.store.getState().recent).find((row) => idsOf(row).includes(id));
}

function EditRow({ id }: { id: string }): ReactNode {
  const [opened, setOpened] = useState(() => recentRow(id));
  // Should this entry or its dog be deleted elsewhere, the rest of the row is still there to edit.
  const ids = opened?.parts.map((part) => part.id) ?? [id];
  // Storage mostly has the row as it was opened, and then the form is not drawn again.
  const read = async (): Promise<LoggedRow | null> => replaceEqualDeep(opened, await phone.rows.find({ ids }));
  const { data: row = opened, error } = useLogQuery(['row', id], read);
  if (row && !opened) setOpened(row);
  const deletedDogs = useDeletedDogsText(opened?.dogIds ?? []);
  const [isDeleted, setIsDeleted] = useState(false);

  // By now the form is gone, and with it the question about unsaved changes.
  useEffect(() => {
    if (isDeleted) leave();
  }, [isDeleted]);

  if (row && !isDeleted) {
    return (
      <Screen title="Edit entry" onBack={leave} scroll={false}>
        <EntryForm row={row} onSaved={leave} onDeleted={() => setIsDeleted(true)} />
      </Screen>
    );
  }
  return (
    <Screen title="Edit entry" onBack={leave} centered>
      <ErrorNotice error={error} />
      {row === null && !isDeleted && (
        <EmptyState
          icon={Trash}
          title="This entry has been deleted"
          message={deletedDogs}
          action={{ label: 'Go back', onPress: leave }}
        />
      )}
    </Screen>
  );
}

export function EditEntryScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditRow key={id} id={id} />;
}
