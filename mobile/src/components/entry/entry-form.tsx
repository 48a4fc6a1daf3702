import { rowChanges } from '@potty/core/entry-changes';
import { rowOfOne } from '@potty/core/entry-rows';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { FormScroll } from '@/components/controls/form-scroll';
import type { LoggedRow, RowAddress } from '@/lib/log/rows';
import type { LoggedEntry } from '@/lib/log/snapshot';
import { phone } from '@/lib/this-phone';
import { DeleteButton } from './delete-button';
import { DogsField, NoteField, WhenField } from './entry-fields';
import { EntrySummary } from './entry-summary';
import { checkValues, type EntryValues, valuesOf } from './entry-values';
import { EventFields } from './event-fields';
import { PartChoice } from './part-choice';
import { SaveBar } from './save-bar';

async function save(address: RowAddress, before: EntryValues, values: EntryValues): Promise<void> {
  const changes = rowChanges(before, values);
  if (Object.keys(changes).length === 0) return;
  await phone.rows.edit(address, { ...changes, spotName: values.spotName || undefined });
}

interface EntryFormProps {
  row: LoggedRow;
  onSaved: () => void;
  onDeleted: () => void;
}

export function EntryForm({ row, onSaved, onDeleted }: EntryFormProps): ReactNode {
  const [part, setPart] = useState<LoggedEntry>();
  const [before, setBefore] = useState(() => valuesOf(row));
  const [refusals, setRefusals] = useState(0);
  const form = useForm<EntryValues>({
    resolver: (values) => checkValues(values, before),
    defaultValues: before,
    mode: 'onChange',
  });
  const { control } = form;
  const address = part ? { ids: [part.id], alone: true } : { ids: row.parts.map(({ id }) => id) };

  const choosePart = (next: LoggedEntry | undefined): void => {
    const edits = Object.entries(form.getValues()).filter(([name]) => form.getFieldState(name as 'note').isDirty);
    const values = valuesOf(next ? rowOfOne(next) : row);
    setPart(next);
    setBefore(values);
    form.reset(values);
    // What has been typed or chosen so far was probably meant for this part.
    form.reset({ ...values, ...Object.fromEntries(edits) }, { keepDefaultValues: true });
  };

  return (
    <>
      <FormScroll refusals={refusals}>
        <EntrySummary row={row} />
        <PartChoice row={row} part={part} onChange={choosePart} />
        <WhenField control={control} before={before} />
        <DogsField control={control} before={before} />
        <EventFields control={control} before={before} />
        <NoteField control={control} />
        <DeleteButton row={part ? rowOfOne(part) : row} address={address} onDeleted={onDeleted} />
      </FormScroll>
      <SaveBar
        form={form}
        save={(values) => save(address, before, values)}
        onInvalid={() => setRefusals((count) => count + 1)}
        onSaved={onSaved}
      />
    </>
  );
}
