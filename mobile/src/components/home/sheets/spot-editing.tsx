import { zodResolver } from '@hookform/resolvers/zod';
import { spotNameField } from '@potty/core/fields';
import type { Spot } from '@potty/core/records';
import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { Button } from '@/components/controls/button';
import { ErrorNotice } from '@/components/controls/error-notice';
import { FormTextField } from '@/components/controls/form-text-field';
import { Notice } from '@/components/controls/notice';
import { Text } from '@/components/controls/text';
import { phone } from '@/lib/this-phone';
import { Tile, Tiles } from './tiles';

const newSpot = z.object({ name: spotNameField });

export function NewSpotForm({ onChoose }: { onChoose: (spotName: string) => void }): ReactNode {
  const { control, handleSubmit } = useForm({ resolver: zodResolver(newSpot), defaultValues: { name: '' } });
  const submit = (): void => void handleSubmit(({ name }) => onChoose(name))();
  return (
    <>
      <FormTextField control={control} name="name" label="Spot name" autoFocus onSubmitEditing={submit} />
      <Button label="Save" onPress={submit} />
    </>
  );
}

/** Undo brings the removed spots back one by one, the last first. */
export function SpotRemoval({ spots, onDone }: { spots: readonly Spot[]; onDone: () => void }): ReactNode {
  const [removed, setRemoved] = useState<Spot[]>([]);
  const change = useMutation({
    async mutationFn({ spot, remove }: { spot: Spot; remove: boolean }) {
      await (remove ? phone.edits.deleteSpot(spot.name) : phone.edits.restoreSpot(spot));
      setRemoved((before) => [...(remove ? [spot] : []), ...before.filter(({ id }) => id !== spot.id)]);
    },
  });
  const [last] = removed;
  return (
    <>
      <ErrorNotice error={change.error} />
      {last && (
        <Notice tone="good" action={{ label: 'Undo', onPress: () => change.mutate({ spot: last, remove: false }) }}>
          {`Removed ${last.name}.`}
        </Notice>
      )}
      <Tiles>
        {spots.map((spot) => (
          <Tile
            key={spot.id}
            dangerIcon={Trash}
            label={spot.name}
            aria-label={`Remove ${spot.name}`}
            onPress={() => change.mutate({ spot, remove: true })}
          />
        ))}
      </Tiles>
      <Text variant="caption" color="quiet">
        Old entries keep a removed spot, and adding its name brings it back.
      </Text>
      <Button label="Done" onPress={onDone} />
    </>
  );
}
