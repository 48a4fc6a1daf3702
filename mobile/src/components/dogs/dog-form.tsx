import { zodResolver } from '@hookform/resolvers/zod';
import { ageOn, describeAge } from '@potty/core/dog-age';
import { birthDateField, colorField, dogNameField } from '@potty/core/fields';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import * as z from 'zod';
import { Avatar } from '@/components/controls/avatar';
import { Button } from '@/components/controls/button';
import { DateField } from '@/components/controls/date-field';
import { ErrorNotice } from '@/components/controls/error-notice';
import { FormTextField } from '@/components/controls/form-text-field';
import { dayOf } from '@/components/controls/wall-clock';
import { useDiscardQuestion } from '@/components/navigation/use-discard-question';
import { haptics } from '@/lib/haptics';
import type { DogDetails } from '@/lib/log/edits';
import { phone } from '@/lib/this-phone';
import { space } from '@/theme';
import { ColorChoice } from './color-choice';

const isBorn = (birthDate: string): boolean => ageOn(birthDate, phone.log.now()).days >= 0;

const dogSchema = z.object({
  name: dogNameField,
  birthDate: birthDateField.refine(isBorn, "A birth date can't be in the future").nullable(),
  color: colorField,
});

interface DogFormProps {
  initial: DogDetails;
  /** `changes` has only what was edited here, so that another member's edit of another field survives. */
  save: (details: DogDetails, changes: Partial<DogDetails>) => Promise<unknown>;
  /** Must keep its identity between renders. */
  onSaved: () => void;
}

export function DogForm({ initial, save, onSaved }: DogFormProps): ReactNode {
  const [before] = useState(initial);
  const { control, handleSubmit, formState } = useForm({ resolver: zodResolver(dogSchema), defaultValues: before });
  const name = useWatch({ control, name: 'name' });
  const { field: birthDate, fieldState: birthDateState } = useController({ control, name: 'birthDate' });
  const { field: color } = useController({ control, name: 'color' });

  const saving = useMutation({
    mutationFn: (details: DogDetails) => {
      const changed = Object.entries(details).filter(([key, value]) => value !== before[key as keyof DogDetails]);
      return save(details, Object.fromEntries(changed));
    },
    onSuccess: haptics.saved,
  });
  const busy = saving.isPending || saving.isSuccess;
  const submit = handleSubmit((details) => busy || saving.mutateAsync(details).catch(haptics.failed));

  useDiscardQuestion(formState.isDirty && !busy);
  // Leaving waits for the render that lifts the question.
  useEffect(() => {
    if (saving.isSuccess) onSaved();
  }, [saving.isSuccess, onSaved]);

  const now = phone.log.now();
  return (
    <View style={styles.form}>
      <View style={styles.preview}>
        <Avatar name={name.trim() || '?'} color={color.value} size={72} />
      </View>
      <FormTextField
        control={control}
        name="name"
        label="Dog's name"
        autoFocus={!before.name}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => void submit()}
      />
      <DateField
        label="Birth date"
        hint={birthDate.value && isBorn(birthDate.value) ? describeAge(birthDate.value, now) : 'Optional'}
        error={birthDateState.error?.message}
        value={birthDate.value}
        max={dayOf(now)}
        onChange={birthDate.onChange}
        onClear={() => birthDate.onChange(null)}
      />
      <ColorChoice value={color.value} onChange={color.onChange} />
      <ErrorNotice error={saving.error} />
      <Button label="Save" busy={busy || formState.isSubmitting} onPress={submit} />
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: space.lg }, preview: { alignItems: 'center' } });
