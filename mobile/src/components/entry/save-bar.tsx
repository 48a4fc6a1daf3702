import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useFormState, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/controls/button';
import { ErrorNotice } from '@/components/controls/error-notice';
import { useDiscardQuestion } from '@/components/navigation/use-discard-question';
import { haptics } from '@/lib/haptics';
import { space } from '@/theme';
import type { EntryValues } from './entry-values';

interface SaveBarProps {
  form: UseFormReturn<EntryValues>;
  save: (values: EntryValues) => Promise<void>;
  onInvalid: () => void;
  onSaved: () => void;
}

/** Stays in sight under the fields, so fixing a time needs no scrolling. */
export function SaveBar({ form, save, onInvalid, onSaved }: SaveBarProps): ReactNode {
  const { control, handleSubmit, subscribe } = form;
  const { isDirty } = useFormState({ control });
  const [isSaved, setIsSaved] = useState(false);
  const [failure, setFailure] = useState<Error | null>(null);
  const paddingBottom = useSafeAreaInsets().bottom + space.md;

  useDiscardQuestion(isDirty && !isSaved);
  const reportSaved = useEffectEvent(onSaved);
  // Leaving waits for the render that lifts the question.
  useEffect(() => {
    if (isSaved) reportSaved();
  }, [isSaved]);
  useEffect(() => {
    if (failure) return subscribe({ formState: { values: true }, callback: ({ name }) => name && setFailure(null) });
  }, [failure, subscribe]);

  const succeed = (): void => {
    haptics.saved();
    setIsSaved(true);
  };
  const fail = (error: Error | null): void => {
    haptics.failed();
    setFailure(error);
    if (!error) onInvalid();
  };
  const submit = (): void =>
    void handleSubmit(
      (values) => void save(values).then(succeed, fail),
      () => fail(null),
    )();
  return (
    <View style={[styles.bar, { paddingBottom }]}>
      <ErrorNotice error={failure} />
      <Button quick label="Save" onPress={submit} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.sm } });
