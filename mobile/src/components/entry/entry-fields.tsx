/** Each field follows its own value, so that a change to one draws no other. */
import { needsSpot } from '@potty/core/entry-rules';
import { oldTimeWarning, otherDayLabel } from '@potty/core/entry-time';
import { countCharacters } from '@potty/core/fields';
import { MAX_NOTE_LENGTH } from '@potty/core/limits';
import { NOT_SURE_WHO } from '@potty/core/records';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { DateTimeField } from '@/components/controls/date-time-field';
import { FormTextField } from '@/components/controls/form-text-field';
import { Notice } from '@/components/controls/notice';
import { correctedTime } from '@/components/controls/wall-clock';
import { DeletedDogsNotice } from '@/components/home/sheets/deleted-dogs';
import { DogChips } from '@/components/home/sheets/dog-chips';
import { toggled } from '@/components/home/sheets/use-ticked-dogs';
import { useLog } from '@/lib/hooks/use-log';
import { useMinute } from '@/lib/hooks/use-now';
import { phone } from '@/lib/this-phone';
import type { EntryFieldProps } from './entry-values';
import { useEvent } from './event-fields';

export function WhenField({ control, before }: EntryFieldProps): ReactNode {
  const { field, fieldState } = useController({ control, name: 'occurredAt' });
  const minute = useMinute();
  const warning = oldTimeWarning(field.value, minute);
  return (
    <>
      <DateTimeField
        label="When"
        value={field.value}
        onChange={field.onChange}
        max={minute}
        placeTime={(time) => correctedTime(before.occurredAt, time, phone.log.now())}
        hint={otherDayLabel(field.value, minute) ?? 'Today'}
        error={fieldState.error?.message}
      />
      {warning && <Notice tone="attention">{warning}</Notice>}
    </>
  );
}

/** A tap for one dog moves to another; a tap for several gains and loses dogs. */
export function DogsField({ control, before }: EntryFieldProps): ReactNode {
  const { field, fieldState } = useController({ control, name: 'dogIds' });
  const onHome = useLog((snapshot) => snapshot.dogs).map(({ id }) => id);
  const mayBeUnknown = needsSpot(useEvent(control)) && onHome.length > 1;
  const several = before.dogIds.length > 1;
  const offered = new Set([...onHome, ...before.dogIds, ...field.value]);
  if (mayBeUnknown && !several) offered.add(NOT_SURE_WHO);
  return (
    <>
      <DeletedDogsNotice dogIds={field.value} />
      {offered.size > 1 && (
        <DogChips
          label={several ? 'Dogs' : 'Dog'}
          role={several ? 'checkbox' : 'radio'}
          dogIds={[...offered]}
          chosen={field.value}
          onPress={(id) => field.onChange(several ? toggled(field.value, id) : [id])}
          error={fieldState.error?.message}
        />
      )}
    </>
  );
}

export function NoteField({ control }: Pick<EntryFieldProps, 'control'>): ReactNode {
  const length = countCharacters(useWatch({ control, name: 'note' }).trim());
  return (
    <FormTextField
      control={control}
      name="note"
      label="Note"
      multiline
      hint={`${length} of ${MAX_NOTE_LENGTH} characters`}
    />
  );
}
