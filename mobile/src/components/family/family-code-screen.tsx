import type { ReactNode } from 'react';
import { Screen } from '@/components/controls/screen';
import { SectionLabel } from '@/components/controls/section-label';
import { useLog } from '@/lib/hooks/use-log';
import { CreatorCard } from './creator-card';
import { InviteCard } from './invite-card';
import { MemberList } from './member-list';

export function FamilyCodeScreen(): ReactNode {
  const code = useLog(({ membership }) => membership?.family.code);
  return (
    <Screen title="Family & Code">
      {code && <InviteCard code={code} />}
      <SectionLabel>Members</SectionLabel>
      <MemberList />
      <CreatorCard />
    </Screen>
  );
}
