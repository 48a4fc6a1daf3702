import { countEntries } from '@potty/core/labels';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/controls/button';
import { Card } from '@/components/controls/card';
import { confirm } from '@/components/controls/confirm';
import { ErrorNotice } from '@/components/controls/error-notice';
import { Text } from '@/components/controls/text';
import { phone } from '@/lib/this-phone';

interface NoCodeCardProps {
  moveLog: UseMutationResult<void, Error, void>;
  disabled: boolean;
}

async function askToStartOver(): Promise<void> {
  const { entries } = await phone.log.count();
  const message = `This erases the ${countEntries(entries)} on this phone, which may be the only copy.`;
  if (await confirm({ title: 'Start over?', message, confirmLabel: 'Erase', destructive: true })) {
    await phone.account.startOver();
    router.replace('/onboarding');
  }
}

/** The ways on for a phone whose family the server doesn't have. */
export function NoCodeCard({ moveLog, disabled }: NoCodeCardProps): ReactNode {
  const startOver = useMutation({ mutationFn: askToStartOver });

  async function askToMoveLog(): Promise<void> {
    const confirmed = await confirm({
      title: 'Put this log on the server?',
      message:
        'Only one of you should do this. If someone already has, enter their new code instead, or you will end up with two families.',
      confirmLabel: 'Upload log',
    });
    if (confirmed) moveLog.mutate();
  }

  return (
    <Card>
      <Text role="heading" variant="strong">
        Nobody has a code that works?
      </Text>
      <Text variant="small" color="quiet">
        If the server's data is gone for good, put this phone's log on it. You get a new code, and the others bring
        their entries when they join.
      </Text>
      <ErrorNotice error={moveLog.error ?? startOver.error} />
      <Button
        kind="plain"
        label="Put this log on the server"
        busy={moveLog.isPending}
        disabled={disabled}
        onPress={() => void askToMoveLog()}
      />
      <Button
        kind="link"
        label="Start over"
        disabled={disabled || moveLog.isPending}
        onPress={() => startOver.mutate()}
      />
    </Card>
  );
}
