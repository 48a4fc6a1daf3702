import { zodResolver } from '@hookform/resolvers/zod';
import { recoverBody } from '@potty/core/access-api';
import { findRecoverySecret, recoveryLink } from '@potty/core/recovery-link';
import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/controls/button';
import { EmptyState } from '@/components/controls/empty-state';
import { ErrorNotice } from '@/components/controls/error-notice';
import { FormTextField } from '@/components/controls/form-text-field';
import { Screen } from '@/components/controls/screen';
import { Text } from '@/components/controls/text';
import { useFamily } from '@/components/family/use-family';
import { serverUrl } from '@/lib/api/server-url';
import { goBack } from '@/lib/go-back';
import { haptics } from '@/lib/haptics';
import { phone } from '@/lib/this-phone';
import { OpenInApp } from './open-in-app';

const goHome = (): void => router.dismissTo('/');

/** On the phone that is the member already, the server only checks the link. */
async function recover(secret: string): Promise<'checked' | 'used'> {
  const wasIn = phone.log.store.getState().membership && phone.sync.store.getState().connection === 'online';
  await phone.account.recover(secret);
  return wasIn ? 'checked' : 'used';
}

function makeNewLink(): void {
  goHome();
  router.push('/recovery-link');
}

function Outcome({ outcome, name }: { outcome: 'checked' | 'used'; name: string }): ReactNode {
  return (
    <Screen onBack={null} centered>
      {outcome === 'checked' ? (
        <EmptyState icon={CircleCheck} title="Your link works" message="It is not used up. Keep it for a new phone." />
      ) : (
        <EmptyState
          icon={CircleCheck}
          title={`Welcome back, ${name}`}
          message="Your old phone is out, and the family has a new code. That link is used up."
          action={{ label: 'Make a new link', onPress: makeNewLink }}
        />
      )}
      <Button kind="plain" label="Go to Home" onPress={goHome} />
    </Screen>
  );
}

/** Opening a link only fills the field in, so that a preview or the wrong browser cannot use it up. */
export function RecoverScreen(): ReactNode {
  const params = useLocalSearchParams();
  const opened = String(params['#'] ?? params.secret ?? '');
  const openedSecret = findRecoverySecret(opened);
  const { me } = useFamily();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(recoverBody),
    values: { secret: opened && recoveryLink(serverUrl(), opened) },
  });
  const recovery = useMutation({ mutationFn: recover, onError: haptics.failed });
  const submit = handleSubmit(({ secret }) => recovery.isPending || recovery.mutate(secret), recovery.reset);

  if (recovery.isSuccess && me) return <Outcome outcome={recovery.data} name={me.displayName} />;
  return (
    <Screen title="Use a recovery link" onBack={() => goBack(me ? '/' : '/onboarding')}>
      <Text variant="small" color="quiet">
        The link that you saved from Settings makes this phone you again, and puts your old phone out. Without one, join
        with the family code.
      </Text>
      <FormTextField
        control={control}
        name="secret"
        label="Recovery link"
        placeholder="Paste it here"
        inputMode="url"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        selectTextOnFocus
        returnKeyType="go"
        onSubmitEditing={() => void submit()}
      />
      <ErrorNotice error={recovery.error} />
      <Button label="Use the link here" busy={recovery.isPending} onPress={submit} />
      {openedSecret && <OpenInApp secret={openedSecret} />}
    </Screen>
  );
}
