import { zodResolver } from '@hookform/resolvers/zod';
import { entryChanges, needsSpot } from '@potty/core/entry-changes';
import { oldTimeWarning } from '@potty/core/entry-time';
import { countCharacters, spotNameField } from '@potty/core/fields';
import { TYPE_LABELS } from '@potty/core/labels';
import { MAX_NOTE_LENGTH } from '@potty/core/limits';
import { type Entry, ENTRY_TYPES, isPotty } from '@potty/core/records';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/controls/button';
import { ChoiceChips } from '@/components/controls/choice-chips';
import { DateTimeField } from '@/components/controls/date-time-field';
import { ErrorNotice } from '@/components/controls/error-notice';
import { Field } from '@/components/controls/field';
import { FormTextField } from '@/components/controls/form-text-field';
import { Notice } from '@/components/controls/notice';
import { DogChoice } from '@/components/dogs/dog-choice';
import { useDiscardQuestion } from '@/components/navigation/use-discard-question';
import { haptics } from '@/lib/haptics';
import { useLog } from '@/lib/hooks/use-log';
import { phone } from '@/lib/this-phone';
import { space } from '@/theme';
import { entrySchema, type EntryValues, NEW_SPOT, valuesOf } from './entry-values';
import { SpotField } from './spot-field';

const TYPES = ENTRY_TYPES.map((value) => ({ value, label: TYPE_LABELS[value] }));
const OUTCOMES = [
  { value: 'outside', label: 'Outside' },
  { value: 'accident', label: 'Accident' },
];

async function save(before: Entry, values: EntryValues): Promise<void> {
  const addsSpot = needsSpot(values) && values.spotId === NEW_SPOT;
  const spotId = addsSpot ? (await phone.edits.addSpot(spotNameField.parse(values.spotName))).id : values.spotId;
  const changes = entryChanges(before, { ...values, spotId });
  if (Object.keys(changes).length > 0) await phone.edits.editEntry(before.id, changes);
}

interface EntryFormProps {
  entry: Entry;
  /** Must keep its identity between renders. */
  onSaved: () => void;
  /** These two scroll with the fields. */
  above: ReactNode;
  below: ReactNode;
}

/** Save stays in sight under the fields, so fixing a time needs no scrolling. */
export function EntryForm({ entry, onSaved, above, below }: EntryFormProps): ReactNode {
  const [before] = useState(entry);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(entrySchema(before, () => phone.log.now())),
    defaultValues: valuesOf(before),
    mode: 'onChange',
  });
  const { field: dog } = useController({ control, name: 'dogId' });
  const { field: type } = useController({ control, name: 'type' });
  const { field: outcome } = useController({ control, name: 'outcome' });
  const { field: time, fieldState: timeState } = useController({ control, name: 'occurredAt' });
  const note = useWatch({ control, name: 'note' });
  const severalDogs = useLog(({ dogs }) => dogs.length > 1);

  const saving = useMutation({ mutationFn: (values: EntryValues) => save(before, values), onSuccess: haptics.saved });
  const busy = saving.isPending || saving.isSuccess;
  const submit = handleSubmit((values) => busy || saving.mutateAsync(values).catch(haptics.failed), haptics.failed);

  useDiscardQuestion(formState.isDirty && !busy);
  // Leaving waits for the render that lifts the question.
  useEffect(() => {
    if (saving.isSuccess) onSaved();
  }, [saving.isSuccess, onSaved]);

  const paddingBottom = useSafeAreaInsets().bottom + space.md;
  const now = phone.log.now();
  const warning = oldTimeWarning(time.value, now);
  const facts = { type: type.value, outcome: outcome.value };
  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.fields}>
        {above}
        <DateTimeField
          label="When"
          value={time.value}
          onChange={time.onChange}
          max={now}
          error={timeState.error?.message}
        />
        {warning && <Notice tone="attention">{warning}</Notice>}
        {severalDogs && (
          <Field label="Dog">
            <DogChoice scroll={false} label="Dog" value={dog.value} onChange={dog.onChange} />
          </Field>
        )}
        <Field label="Type">
          <ChoiceChips label="Type" options={TYPES} value={type.value} onChange={type.onChange} />
        </Field>
        {isPotty(facts) && (
          <Field label="Where">
            <ChoiceChips label="Where" options={OUTCOMES} value={outcome.value} onChange={outcome.onChange} />
          </Field>
        )}
        {needsSpot(facts) && <SpotField control={control} savedSpotId={before.spotId} />}
        <FormTextField
          control={control}
          name="note"
          label="Note"
          multiline
          hint={`${countCharacters(note.trim())} of ${MAX_NOTE_LENGTH} characters`}
        />
        {below}
      </ScrollView>
      <View style={[styles.footer, { paddingBottom }]}>
        <ErrorNotice error={saving.error} />
        {formState.isSubmitted && Object.keys(formState.errors).length > 0 && (
          <Notice tone="attention">Not saved yet. Correct the field that shows an error.</Notice>
        )}
        <Button label="Save" busy={busy || formState.isSubmitting} onPress={submit} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.lg, padding: space.lg, paddingTop: space.sm },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.sm },
});
