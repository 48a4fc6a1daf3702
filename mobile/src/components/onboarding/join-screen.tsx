import { displayNameField } from '@potty/core/fields';
import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/controls/empty-state';
import { Screen } from '@/components/controls/screen';
import { Text } from '@/components/controls/text';
import { useFamily } from '@/components/family/use-family';
import { goBack } from '@/lib/go-back';
import { haptics } from '@/lib/haptics';
import { useSyncStatus } from '@/lib/hooks/use-log';
import type { Connection } from '@/lib/sync/sync';
import { phone } from '@/lib/this-phone';
import { JoinForm, type JoinValues } from './join-form';
import { NoCodeCard } from './no-code-card';
import { scannedCode } from './typed-code';

const goHome = (): void => router.dismissTo('/');

function showNewCode(): void {
  goHome();
  router.push('/family-code');
}

const WHY_CUT_OFF: Partial<Record<Connection, string>> = {
  'needs-code':
    'The server no longer knows this phone. Your log is safe here: enter the family code to share it again.',
  'other-server':
    'This is a new server. Your log is safe here. If someone has already put the family on it, enter their new code.',
};

export function JoinScreen(): ReactNode {
  const params = useLocalSearchParams();
  const { me } = useFamily();
  const whyCutOff = useSyncStatus(({ connection }) => WHY_CUT_OFF[connection]);
  const join = useMutation({
    mutationFn: ({ code, displayName }: JoinValues) => phone.account.join(code, displayName),
    onSuccess: goHome,
    onError: haptics.failed,
  });
  const moveLog = useMutation({
    mutationFn: () => phone.account.create(me?.displayName ?? ''),
    onSuccess: showNewCode,
  });

  if (me && !whyCutOff && join.isIdle && moveLog.isIdle) {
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
        {whyCutOff ?? 'Someone in your family can find the code in their app, under Family & Code.'}
      </Text>
      <JoinForm
        knownName={displayNameField.safeParse(params.name).data ?? me?.displayName}
        invitedCode={scannedCode(String(params.code ?? '')) ?? ''}
        join={join}
      />
      {me && (whyCutOff || moveLog.isPending) && <NoCodeCard moveLog={moveLog} disabled={join.isPending} />}
    </Screen>
  );
}
