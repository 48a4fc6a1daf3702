import type { Member } from '@potty/core/records';
import { describeSilence } from '@potty/core/succession';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Avatar } from '@/components/controls/avatar';
import { Button } from '@/components/controls/button';
import { RowGroup } from '@/components/controls/card';
import { confirm } from '@/components/controls/confirm';
import { ErrorNotice } from '@/components/controls/error-notice';
import { ListRow } from '@/components/controls/list-row';
import { useNames } from '@/lib/hooks/use-names';
import { phone } from '@/lib/this-phone';
import { useFamily } from './use-family';
import { usePhones } from './use-phones';

export function MemberList(): ReactNode {
  const { family, members, me } = useFamily();
  const names = useNames();
  const phones = usePhones();
  const removal = useMutation({ mutationFn: (id: string) => phone.account.removeMember(id) });

  function describe({ id }: Member): string {
    const roles = [id === me?.id && 'You', id === family?.createdBy && 'Creator'];
    // An answer from before the connection was lost would make a phone seem less silent than it may be.
    const silence = id !== me?.id && phones.isEnabled && phones.data && describeSilence(phones.data, id);
    return [...roles, silence].filter(Boolean).join(' · ');
  }

  async function askToRemove({ id }: Member): Promise<void> {
    const name = names.member(id);
    const confirmed = await confirm({
      title: `Remove ${name}?`,
      message: `${name} loses access to the log, and their entries stay. The family code changes too, so the old one stops working.`,
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (confirmed) removal.mutate(id);
  }

  return (
    <>
      <RowGroup>
        {members.map((member) => (
          <ListRow
            key={member.id}
            testID="member-row"
            leading={<Avatar name={member.displayName} size={40} />}
            title={names.member(member.id)}
            detail={describe(member)}
            trailing={
              member !== me &&
              me?.id === family?.createdBy && (
                <Button
                  kind="link"
                  label="Remove"
                  aria-label={`Remove ${names.member(member.id)}`}
                  busy={removal.isPending && removal.variables === member.id}
                  onPress={() => void askToRemove(member)}
                />
              )
            }
          />
        ))}
      </RowGroup>
      <ErrorNotice error={removal.error} />
    </>
  );
}
