import { countEntries } from '@potty/core/labels';
import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import DogIcon from 'lucide-react-native/icons/dog';
import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useEffect } from 'react';
import { Button } from '@/components/controls/button';
import { Card } from '@/components/controls/card';
import { confirm } from '@/components/controls/confirm';
import { EmptyState } from '@/components/controls/empty-state';
import { ErrorNotice } from '@/components/controls/error-notice';
import { Screen } from '@/components/controls/screen';
import { SectionLabel } from '@/components/controls/section-label';
import { Text } from '@/components/controls/text';
import { goBack } from '@/lib/go-back';
import { useLog } from '@/lib/hooks/use-log';
import { useNames } from '@/lib/hooks/use-names';
import { phone } from '@/lib/this-phone';
import { DogForm } from './dog-form';

const backToDogs = (): void => goBack('/dogs');

/** Resolves whether the dog was deleted. */
async function askToDelete(dogId: string, name: string): Promise<boolean> {
  const { entries } = await phone.log.count({ dogId });
  const confirmed = await confirm({
    title: `Delete ${name}?`,
    message: `This removes ${name} and ${countEntries(entries)} from every phone in the family. It can't be undone.`,
    confirmLabel: 'Delete',
    destructive: true,
  });
  if (confirmed) await phone.edits.deleteDog(dogId);
  return confirmed;
}

export function EditDogScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const dog = useLog(({ dogs }) => dogs.find((candidate) => candidate.id === id));
  const name = useNames().dog(id);
  const deletion = useMutation({ mutationFn: () => askToDelete(id, name) });
  const deleted = deletion.data === true;

  // By now the form is gone, and with it the question about unsaved changes.
  useEffect(() => {
    if (!deleted) return;
    if (phone.log.store.getState().dogs.length > 0) backToDogs();
    else router.dismissTo('/');
  }, [deleted]);

  if (!dog) {
    return (
      <Screen title="Edit dog" onBack={backToDogs} centered>
        {!deletion.isPending && !deleted && (
          <EmptyState
            icon={DogIcon}
            title="This dog has been deleted"
            action={{ label: 'Back to Dogs', onPress: backToDogs }}
          />
        )}
      </Screen>
    );
  }

  return (
    <Screen title="Edit dog" onBack={backToDogs}>
      <DogForm
        key={id}
        initial={{ name: dog.name, birthDate: dog.birthDate, color: dog.color }}
        save={async (_details, changes) => Object.keys(changes).length > 0 && phone.edits.editDog(id, changes)}
        onSaved={backToDogs}
      />
      <SectionLabel>Delete</SectionLabel>
      <Card danger>
        <Text variant="small" color="quiet">
          Deleting {name} also deletes {name}'s entries and reminders, for the whole family.
        </Text>
        <ErrorNotice error={deletion.error} />
        <Button kind="danger" icon={Trash} label="Delete dog" onPress={() => deletion.isPending || deletion.mutate()} />
      </Card>
    </Screen>
  );
}
