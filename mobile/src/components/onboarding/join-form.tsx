import { zodResolver } from '@hookform/resolvers/zod';
import { CODE_LENGTH } from '@potty/core/code';
import { codeField } from '@potty/core/fields';
import type { UseMutationResult } from '@tanstack/react-query';
import Keyboard from 'lucide-react-native/icons/keyboard';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { lazy, type ReactNode, Suspense, useCallback, useEffect, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import type * as z from 'zod';
import { Button } from '@/components/controls/button';
import { FormTextField } from '@/components/controls/form-text-field';
import { Notice } from '@/components/controls/notice';
import { ApiError, UnreachableError } from '@/lib/api/errors';
import { CodeCells } from './code-cells';
import { NAME_FIELD, nameSchema } from './name-field';

const CodeScanner = lazy(async () => ({ default: (await import('./code-scanner')).CodeScanner }));

const joinSchema = nameSchema.extend({
  code: codeField.length(CODE_LENGTH, `A family code has ${CODE_LENGTH} characters`),
});
export type JoinValues = z.output<typeof joinSchema>;

interface JoinFormProps {
  /** Without one, the form asks for it. */
  knownName: string | undefined;
  invitedCode: string;
  join: UseMutationResult<void, Error, JoinValues>;
}

export function JoinForm({ knownName, invitedCode, join }: JoinFormProps): ReactNode {
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(joinSchema),
    defaultValues: { displayName: knownName ?? '', code: invitedCode },
  });
  const { field: code, fieldState } = useController({ control, name: 'code' });
  const [scanning, setScanning] = useState(false);
  const [cameraProblem, setCameraProblem] = useState<string>();
  const submit = handleSubmit((values) => join.isPending || join.mutate(values));

  // An invite link may be opened while this screen is already showing.
  useEffect(() => {
    if (invitedCode) setValue('code', invitedCode);
  }, [invitedCode, setValue]);

  function enter(value: string): void {
    if (join.isPending) return;
    join.reset();
    setScanning(false);
    setValue('code', value);
    if (value.length === CODE_LENGTH) void submit();
  }

  const backToTyping = useCallback((reason?: string): void => {
    setCameraProblem(reason);
    setScanning(false);
  }, []);

  if (scanning) {
    return (
      <>
        <Suspense>
          <CodeScanner onCode={enter} onUnavailable={backToTyping} />
        </Suspense>
        <Button kind="plain" icon={Keyboard} label="Type the code instead" onPress={() => backToTyping()} />
      </>
    );
  }

  const failure = join.error instanceof UnreachableError ? 'Connect to join' : join.error?.message;
  return (
    <>
      {!knownName && (
        <FormTextField {...NAME_FIELD} control={control} autoFocus onSubmitEditing={() => void submit()} />
      )}
      <CodeCells
        value={code.value}
        onChange={enter}
        onSubmit={submit}
        error={fieldState.error?.message ?? failure}
        refused={join.error instanceof ApiError && join.error.status === 404}
        autoFocus={Boolean(knownName)}
      />
      {cameraProblem && <Notice tone="attention">{cameraProblem}</Notice>}
      <Button label="Join" busy={join.isPending} onPress={submit} />
      <Button
        kind="link"
        icon={ScanLine}
        label="Scan QR code"
        disabled={join.isPending}
        onPress={() => setScanning(true)}
      />
    </>
  );
}
