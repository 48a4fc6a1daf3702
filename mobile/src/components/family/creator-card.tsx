import { SILENT_DAYS } from '@potty/core/succession';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/controls/button';
import { Card } from '@/components/controls/card';
import { confirm, type Question } from '@/components/controls/confirm';
import { ErrorNotice } from '@/components/controls/error-notice';
import { Text } from '@/components/controls/text';
import { useNames } from '@/lib/hooks/use-names';
import { phone } from '@/lib/this-phone';
import { useFamily } from './use-family';
import { usePhones } from './use-phones';

/** Says what the creator's role is, and passes it on: by the creator's choice, or after their phone's long silence. */
export function CreatorCard(): ReactNode {
  const { family, members, me } = useFamily();
  const names = useNames();
  const canTakeRole = usePhones().data?.canTakeRole;
  const [choosing, setChoosing] = useState(false);
  const passing = useMutation({
    mutationFn: (memberId: string) => phone.account.makeCreator(memberId),
    onSuccess: () => setChoosing(false),
  });
  const others = members.filter(({ id }) => id !== family?.createdBy);
  const [heir] = others;
  if (!family || !me || !heir) return null;
  const creator = names.member(family.createdBy);

  async function askToPass(memberId: string, question: Question): Promise<void> {
    if (await confirm(question)) passing.mutate(memberId);
  }
  const handOver = (id: string): Promise<void> =>
    askToPass(id, {
      title: `Make ${names.member(id)} the creator?`,
      message: `${names.member(id)} can then remove members, you too. Only they can hand the role back.`,
      confirmLabel: 'Hand over',
    });
  const take = (): Promise<void> =>
    askToPass(me.id, {
      title: 'Become the creator?',
      message: `${creator} stays a member, unless you then remove them.`,
      confirmLabel: 'Take the role',
    });

  if (me.id !== family.createdBy) {
    return (
      <Card>
        <Text variant="small" color="quiet">
          {canTakeRole
            ? `Only the creator can remove a member. ${creator}'s phone has been silent for ${SILENT_DAYS} days or more, so you can take the role.`
            : `Only the creator can remove a member. If ${creator}'s phone is silent for ${SILENT_DAYS} days, ${heir === me ? 'you' : names.member(heir.id)} can take the role.`}
        </Text>
        <ErrorNotice error={passing.error} />
        {canTakeRole && <Button kind="plain" label="Take the role" busy={passing.isPending} onPress={take} />}
      </Card>
    );
  }
  return (
    <Card>
      <Text variant="small" color="quiet">
        {choosing ? 'Who should be the creator?' : 'As the creator, only you can remove a member.'}
      </Text>
      <ErrorNotice error={passing.error} />
      {choosing &&
        others.map(({ id }) => (
          <Button
            key={id}
            kind="plain"
            label={names.member(id)}
            busy={passing.isPending && passing.variables === id}
            onPress={() => handOver(id)}
          />
        ))}
      <Button
        kind="link"
        label={choosing ? 'Keep the role' : 'Hand the role over'}
        onPress={() => setChoosing(!choosing)}
      />
    </Card>
  );
}
