import { distinctSpots, spotKey } from '@potty/core/spots';
import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { ChoiceChips } from '@/components/controls/choice-chips';
import { Field } from '@/components/controls/field';
import { FormTextField } from '@/components/controls/form-text-field';
import { useLog } from '@/lib/hooks/use-log';
import { useNames } from '@/lib/hooks/use-names';
import { type EntryValues, NEW_SPOT } from './entry-values';

interface SpotFieldProps {
  control: Control<EntryValues>;
  savedSpotId: string | null;
}

export function SpotField({ control, savedSpotId }: SpotFieldProps): ReactNode {
  const { field, fieldState } = useController({ control, name: 'spotId' });
  const names = useNames();
  const spotIds = distinctSpots(useLog((snapshot) => snapshot.spots)).map(({ id }) => id);
  // The entry's own spot is on offer even if it has been removed, and takes the place of its twin.
  const byKey = new Map(
    [...spotIds, ...(savedSpotId ? [savedSpotId] : [])].map((id) => [
      spotKey(names.spot(id)),
      { value: id, label: names.spot(id) },
    ]),
  );
  const options = [...byKey.values(), { value: NEW_SPOT, label: 'Another spot' }];
  return (
    <>
      <Field label="Spot" error={fieldState.error?.message}>
        <ChoiceChips label="Spot" options={options} value={field.value} onChange={field.onChange} />
      </Field>
      {field.value === NEW_SPOT && (
        <FormTextField control={control} name="spotName" label="Spot name" autoFocus autoComplete="off" />
      )}
    </>
  );
}
