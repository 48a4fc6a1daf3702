import { displayNameField } from '@potty/core/fields';
import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { Button } from '@/components/controls/button';
import { confirm } from '@/components/controls/confirm';
import { EmptyState } from '@/components/controls/empty-state';
import { ErrorNotice } from '@/components/controls/error-notice';
import { Screen } from '@/components/controls/screen';
import { Text } from '@/components/controls/text';
import { useFamily } from '@/components/family/use-family';
import { goBack } from '@/lib/go-back';
import { haptics } from '@/lib/haptics';
import { useSyncStatus } from '@/lib/hooks/use-log';
import { phone } from '@/lib/this-phone';
import { JoinForm, type JoinValues } from './join-form';
import { scannedCode } from './typed-code';

const goHome = (): void => router.dismissTo('/');

export function JoinScreen(): ReactNode {
  const params = useLocalSearchParams();
  const { me } = useFamily();
  const forgotten = useSyncStatus(({ connection }) => connection === 'needs-code');
  const join = useMutation({
    mutationFn: ({ code, displayName }: JoinValues) => phone.account.join(code, displayName),
    onSuccess: goHome,
    onError: haptics.failed,
  });
  const createAnew = useMutation({ mutationFn: (name: string) => phone.account.create(name), onSuccess: goHome });

  async function askToCreateAnew(name: string): Promise<void> {
    const confirmed = await confirm({
      title: 'Create the family anew?',
      message:
        'Do this only if nobody has a code that works. The log on this phone goes into the new family, and the others join with its code.',
      confirmLabel: 'Create family',
    });
    if (confirmed) createAnew.mutate(name);
  }

  if (me && !forgotten && join.isIdle && createAnew.isIdle) {
    return (
      <Screen title="Join family" centered>
        <EmptyState
          icon={Users}
          title="You are already in a family"
          message="To join another one, first leave this one in Settings."
          action={{ label: 'Go to Home', onPress: goHome }}
        />
      </Screen>
    );
  }

  return (
    // An invite link may have opened this with nothing behind it, and Home is closed to someone with no family.
    <Screen title="Join family" onBack={() => goBack(me ? '/' : '/onboarding')}>
      <Text variant="small" color="quiet">
        {forgotten
          ? 'The server no longer knows this phone. Your log is safe here: enter the family code to share it again.'
          : 'Someone in your family can find the code in their app, under Family & Code.'}
      </Text>
      <JoinForm
        knownName={displayNameField.safeParse(params.name).data ?? me?.displayName}
        invitedCode={scannedCode(String(params.code ?? '')) ?? ''}
        join={join}
      />
      {me && forgotten && (
        <Button
          kind="link"
          label="Create the family anew"
          busy={createAnew.isPending}
          disabled={join.isPending}
          onPress={() => void askToCreateAnew(me.displayName)}
        />
      )}
      <ErrorNotice error={createAnew.error} />
    </Screen>
  );
}
