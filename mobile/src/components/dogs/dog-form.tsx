import { zodResolver } from '@hookform/resolvers/zod';
import { birthDateProblem, describeAge } from '@potty/core/dog-age';
import { birthDateField, colorField, dogNameField } from '@potty/core/fields';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import * as z from 'zod';
import { Avatar } from '@/components/controls/avatar';
import { Button } from '@/components/controls/button';
import { RowGroup } from '@/components/controls/card';
import { DateField } from '@/components/controls/date-field';
import { ErrorNotice } from '@/components/controls/error-notice';
import { FormTextField } from '@/components/controls/form-text-field';
import { SwitchRow } from '@/components/controls/switch-row';
import { dayOf } from '@/components/controls/wall-clock';
import { useDiscardQuestion } from '@/components/navigation/use-discard-question';
import { haptics } from '@/lib/haptics';
import { useMinute } from '@/lib/hooks/use-now';
import { phone } from '@/lib/this-phone';
import { space } from '@/theme';
import { ColorChoice } from './color-choice';

const dogSchema = z.object({
  name: dogNameField,
  birthDate: birthDateField
    .superRefine((birthDate, context) => {
      const problem = birthDateProblem(birthDate, phone.log.now());
      if (problem) context.addIssue(problem);
    })
    .nullable(),
  color: colorField,
  houseTrained: z.boolean(),
});

export type DogValues = z.output<typeof dogSchema>;
export type NextStep = 'leave' | 'another';

interface DogFormProps<Saved> {
  initial: DogValues;
  /** `changes` has only what was edited here, so that another member's edit of another field survives. */
  save: (values: DogValues, changes: Partial<DogValues>) => Promise<Saved>;
  onSaved: (next: NextStep, saved: Saved) => void;
  /** Given while a litter is being added: the return key adds another, and an empty name means that all are in. */
  onDone?: () => void;
  /** Shown above the fields, except while saving. */
  news?: (isUntouched: boolean) => ReactNode;
  nameHint?: string;
}

export function DogForm<Saved>({ initial, save, onSaved, onDone, news, nameHint }: DogFormProps<Saved>): ReactNode {
  const [before] = useState(initial);
  const { control, handleSubmit, formState } = useForm({ resolver: zodResolver(dogSchema), defaultValues: before });
  const name = useWatch({ control, name: 'name' }).trim();
  const { field: birthDate, fieldState: birthDateState } = useController({ control, name: 'birthDate' });
  const { field: color } = useController({ control, name: 'color' });
  const { field: houseTrained } = useController({ control, name: 'houseTrained' });
  const now = useMinute();

  const saving = useMutation({
    mutationFn: async ({ values, next }: { values: DogValues; next: NextStep }) => {
      const changed = Object.entries(values).filter(([key, value]) => value !== before[key as keyof DogValues]);
      return { next, saved: await save(values, Object.fromEntries(changed)) };
    },
    onSuccess: haptics.saved,
  });
  const busy = saving.isPending || saving.isSuccess;
  const done = name ? undefined : onDone;
  const submit = (next: NextStep): void =>
    void handleSubmit((values) => busy || saving.mutateAsync({ values, next }).catch(haptics.failed))();

  useDiscardQuestion(formState.isDirty && !busy && !done);
  // Leaving waits for the render that lifts the question.
  const reportSaved = useEffectEvent(onSaved);
  useEffect(() => {
    if (saving.data) reportSaved(saving.data.next, saving.data.saved);
  }, [saving.data]);

  return (
    <View style={styles.form}>
      {!busy && news?.(!formState.isDirty)}
      <View style={styles.preview}>
        <Avatar name={name || '?'} color={color.value} size={56} />
      </View>
      <FormTextField
        control={control}
        name="name"
        label="Dog's name"
        hint={nameHint}
        autoFocus={!before.name}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType={onDone ? 'next' : 'done'}
        onSubmitEditing={() => (done ? done() : submit(onDone ? 'another' : 'leave'))}
      />
      <DateField
        label="Birth date"
        hint={
          birthDate.value && !birthDateProblem(birthDate.value, now) ? describeAge(birthDate.value, now) : 'Optional'
        }
        error={birthDateState.error?.message}
        value={birthDate.value}
        max={dayOf(now)}
        onChange={birthDate.onChange}
        onClear={() => birthDate.onChange(null)}
      />
      <ColorChoice value={color.value} onChange={color.onChange} />
      <RowGroup>
        <SwitchRow
          label="House-trained"
          detail="Still logged, but never due"
          value={houseTrained.value}
          onChange={houseTrained.onChange}
        />
      </RowGroup>
      <ErrorNotice error={saving.error} />
      <View style={styles.buttons}>
        <Button kind="plain" label="Add another" onPress={() => submit('another')} style={styles.button} />
        <Button
          label={done ? 'Done' : 'Save'}
          busy={busy || formState.isSubmitting}
          onPress={done ?? (() => submit('leave'))}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.md },
  preview: { alignItems: 'center' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1, minWidth: '45%' },
});
