import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { RowGroup } from '@/components/controls/card';
import { ListRow } from '@/components/controls/list-row';
import { Screen } from '@/components/controls/screen';
import { SectionLabel } from '@/components/controls/section-label';
import { useFamily } from '@/components/family/use-family';
import { usePlanSummary } from '@/components/premium/use-plan-summary';
import { PermissionRow } from '@/components/reminders/permission-row';
import { LeaveCard } from './leave-card';
import { NameCard } from './name-card';

export function SettingsScreen(): ReactNode {
  const { me } = useFamily();
  const plan = usePlanSummary() ?? 'Estimates, trends, export and no ads';
  return (
    <Screen title="Settings">
      {me && <NameCard name={me.displayName} />}
      <SectionLabel>This phone</SectionLabel>
      <RowGroup>
        <PermissionRow />
        <ListRow
          icon={KeyRound}
          title="Recovery link"
          detail="Your way back in if this phone is lost"
          onPress={() => router.navigate('/recovery-link')}
        />
        <ListRow icon={Sparkles} title="Premium" detail={plan} onPress={() => router.navigate('/paywall')} />
      </RowGroup>
      <SectionLabel>Leave</SectionLabel>
      <LeaveCard />
    </Screen>
  );
}
