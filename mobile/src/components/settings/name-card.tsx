import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/controls/button';
import { Card } from '@/components/controls/card';
import { ErrorNotice } from '@/components/controls/error-notice';
import { FormTextField } from '@/components/controls/form-text-field';
import { Notice } from '@/components/controls/notice';
import { useDiscardQuestion } from '@/components/navigation/use-discard-question';
import { NAME_FIELD, nameSchema } from '@/components/onboarding/name-field';
import { phone } from '@/lib/this-phone';

export function NameCard({ name }: { name: string }): ReactNode {
  const { control, handleSubmit, formState, reset } = useForm({
    resolver: zodResolver(nameSchema),
    defaultValues: { displayName: name },
  });
  const rename = useMutation({
    mutationFn: (displayName: string) => phone.account.rename(displayName),
    onSuccess: (_, displayName) => reset({ displayName }),
  });
  const submit = handleSubmit(({ displayName }) => rename.mutate(displayName));
  useDiscardQuestion(formState.isDirty);

  return (
    <Card>
      <FormTextField {...NAME_FIELD} control={control} returnKeyType="done" onSubmitEditing={() => void submit()} />
      <ErrorNotice error={rename.error} />
      {rename.isSuccess && !formState.isDirty && <Notice tone="good">Name saved</Notice>}
      <Button label="Save" busy={rename.isPending} disabled={!formState.isDirty} onPress={submit} />
    </Card>
  );
}
