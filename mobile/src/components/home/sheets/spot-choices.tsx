import { zodResolver } from '@hookform/resolvers/zod';
import { spotNameField } from '@potty/core/fields';
import { distinctSpots } from '@potty/core/spots';
import { useMutation } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import * as z from 'zod';
import { Button } from '@/components/controls/button';
import { ErrorNotice } from '@/components/controls/error-notice';
import { FormTextField } from '@/components/controls/form-text-field';
import { Text } from '@/components/controls/text';
import { useLog } from '@/lib/hooks/use-log';
import { phone } from '@/lib/this-phone';
import { Tile, Tiles } from './tiles';

const newSpot = z.object({ name: spotNameField });

interface SpotChoicesProps {
  onChoose: (spotName: string) => void;
}

function NewSpotForm({ onChoose }: SpotChoicesProps): ReactNode {
  const { control, handleSubmit } = useForm({ resolver: zodResolver(newSpot), defaultValues: { name: '' } });
  const submit = (): void => void handleSubmit(({ name }) => onChoose(name))();
  return (
    <>
      <FormTextField control={control} name="name" label="Spot name" autoFocus onSubmitEditing={submit} />
      <Button label="Save" onPress={submit} />
    </>
  );
}

export function SpotChoices({ onChoose }: SpotChoicesProps): ReactNode {
  const spots = distinctSpots(useLog((snapshot) => snapshot.spots));
  const [mode, setMode] = useState<'choose' | 'add' | 'remove'>('choose');
  const removal = useMutation({ mutationFn: (name: string) => phone.edits.deleteSpot(name) });
  return (
    <>
      <Tiles>
        {spots.map(({ id, name }) =>
          mode === 'remove' ? (
            <Tile
              key={id}
              kind="danger"
              icon={Trash}
              label={name}
              aria-label={`Remove ${name}`}
              onPress={() => removal.mutate(name)}
            />
          ) : (
            <Tile key={id} label={name} onPress={() => onChoose(name)} />
          ),
        )}
      </Tiles>
      <ErrorNotice error={removal.error} />
      {mode === 'add' && <NewSpotForm onChoose={onChoose} />}
      {mode === 'remove' && (
        <>
          <Text variant="caption" color="quiet">
            Old entries keep a removed spot, and adding its name brings it back.
          </Text>
          <Button label="Done" onPress={() => setMode('choose')} />
        </>
      )}
      {mode === 'choose' && (
        <View style={styles.links}>
          <Button kind="link" icon={Plus} label="Add spot" onPress={() => setMode('add')} />
          {spots.length > 0 && <Button kind="link" label="Edit spots" onPress={() => setMode('remove')} />}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
