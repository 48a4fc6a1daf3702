import { countEntries } from '@potty/core/labels';
import { namesOf } from '@potty/core/names';
import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { Button } from '@/components/controls/button';
import { Card } from '@/components/controls/card';
import { confirm } from '@/components/controls/confirm';
import { ErrorNotice } from '@/components/controls/error-notice';
import { Text } from '@/components/controls/text';
import { ApiError } from '@/lib/api/errors';
import { phone } from '@/lib/this-phone';

/** Null for the last member. Read after the upload, which also brings the member list up to date. */
function consequences(unsent: number): string | null {
  const snapshot = phone.log.store.getState();
  const { members, membership } = snapshot;
  const successor = members.find(({ id, removed }) => !removed && id !== membership?.memberId);
  if (!successor) return null;
  return [
    unsent > 0 && `${countEntries(unsent)} could not be uploaded and would be lost.`,
    'The log is erased from this phone, and the family keeps it.',
    membership?.family.createdBy === membership?.memberId &&
      `${namesOf(snapshot).member(successor.id)} takes over as creator.`,
  ]
    .filter(Boolean)
    .join(' ');
}

async function askToLeaveAsLast(): Promise<void> {
  const confirmed = await confirm({
    title: 'Leave and erase the log?',
    message: "You are the last member, so the family's dogs and entries are deleted for good.",
    confirmLabel: 'Leave and erase',
    destructive: true,
  });
  if (confirmed) await phone.account.leave();
}

async function askToLeave(): Promise<void> {
  const message = consequences(await phone.account.prepareToLeave());
  if (!message) return askToLeaveAsLast();
  if (!(await confirm({ title: 'Leave this family?', message, confirmLabel: 'Leave', destructive: true }))) return;
  await phone.account.leave({ unlessLast: true }).catch((error: unknown) => {
    // The others left while the question was open.
    if (error instanceof ApiError && error.reply.code === 'last_member') return askToLeaveAsLast();
    throw error;
  });
}

export function LeaveCard(): ReactNode {
  const leave = useMutation({ mutationFn: askToLeave });
  return (
    <Card danger>
      <Text variant="small" color="quiet">
        Leaving erases the log from this phone. To come back you need the family code.
      </Text>
      <ErrorNotice error={leave.error} />
      <Button kind="danger" icon={LogOut} label="Leave family" busy={leave.isPending} onPress={() => leave.mutate()} />
    </Card>
  );
}
