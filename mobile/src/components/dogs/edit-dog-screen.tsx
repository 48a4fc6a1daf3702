import { countEntries } from '@potty/core/labels';
import type { Dog } from '@potty/core/records';
import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import DogIcon from 'lucide-react-native/icons/dog';
import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useEffect } from 'react';
import { Button } from '@/components/controls/button';
import { Card } from '@/components/controls/card';
import { confirm } from '@/components/controls/confirm';
import { EmptyState } from '@/components/controls/empty-state';
import { ErrorNotice } from '@/components/controls/error-notice';
import { Notice } from '@/components/controls/notice';
import { Screen } from '@/components/controls/screen';
import { SectionLabel } from '@/components/controls/section-label';
import { Text } from '@/components/controls/text';
import { goBack } from '@/lib/go-back';
import { useLog } from '@/lib/hooks/use-log';
import { useNames } from '@/lib/hooks/use-names';
import { phone } from '@/lib/this-phone';
import { DogForm, type NextStep } from './dog-form';

const backToDogs = (): void => goBack('/dogs');

/** Resolves whether the dog was deleted. */
async function askToDelete(dog: Dog, name: string, archive: () => void): Promise<boolean> {
  const { entries } = await phone.log.count({ dogId: dog.id });
  const loss = `This removes ${name} and ${countEntries(entries)} from every phone in the family. It can't be undone.`;
  const confirmed = await confirm({
    title: `Delete ${name}?`,
    message: dog.archived ? loss : `${loss} Archive keeps the history instead.`,
    confirmLabel: 'Delete',
    destructive: true,
    alternative: dog.archived ? undefined : { label: 'Archive', onPress: archive },
  });
  if (confirmed) await phone.edits.deleteDog(dog.id);
  return confirmed;
}

export function EditDogScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const dog = useLog(({ dogs, archivedDogs }) => [...dogs, ...archivedDogs].find((candidate) => candidate.id === id));
  const name = useNames().dog(id);
  const bringingBack = useMutation({
    mutationFn: () => phone.edits.editDog(id, { archived: false }),
    onSuccess: backToDogs,
  });
  const archiving = useMutation({
    mutationFn: () => phone.edits.editDog(id, { archived: true }),
    onSuccess: backToDogs,
  });
  const deletion = useMutation({ mutationFn: (doomed: Dog) => askToDelete(doomed, name, archiving.mutate) });
  const deleted = deletion.data === true;

  // By now the form is gone, and with it the question about unsaved changes.
  useEffect(() => {
    if (!deleted) return;
    const { dogs, archivedDogs } = phone.log.store.getState();
    if (dogs.length + archivedDogs.length > 0) backToDogs();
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

  const onSaved = (next: NextStep): void =>
    next === 'another' ? router.replace(`/dogs/new?like=${id}`) : backToDogs();
  return (
    <Screen title="Edit dog" onBack={backToDogs}>
      {dog.archived && (
        <Notice icon={Archive} action={{ label: 'Bring back', onPress: bringingBack.mutate }}>
          {`${name} is archived: off Home, with no reminders.`}
        </Notice>
      )}
      <ErrorNotice error={bringingBack.error} />
      <DogForm
        key={id}
        initial={{
          name: dog.name,
          birthDate: dog.birthDate,
          color: dog.color,
          houseTrained: dog.houseTrained ?? false,
        }}
        save={async (_values, changes) => Object.keys(changes).length > 0 && phone.edits.editDog(id, changes)}
        onSaved={onSaved}
      />
      <SectionLabel>{dog.archived ? 'Delete' : 'Archive or delete'}</SectionLabel>
      {!dog.archived && (
        <Card>
          <Text variant="small" color="quiet">
            Gone to a new home? Archiving takes {name} off Home and ends the reminders on every phone. The history
            stays, and you can bring {name} back.
          </Text>
          <ErrorNotice error={archiving.error} />
          <Button kind="plain" icon={Archive} label="Archive" onPress={archiving.mutate} />
        </Card>
      )}
      <Card danger>
        <Text variant="small" color="quiet">
          Deleting {name} also deletes {name}'s entries and reminders, for the whole family.
        </Text>
        <ErrorNotice error={deletion.error} />
        <Button
          kind="danger"
          icon={Trash}
          label="Delete dog"
          onPress={() => deletion.isPending || deletion.mutate(dog)}
        />
      </Card>
    </Screen>
  );
}
