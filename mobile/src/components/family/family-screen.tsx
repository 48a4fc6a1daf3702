import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import DogIcon from 'lucide-react-native/icons/dog';
import FileUp from 'lucide-react-native/icons/file-up';
import QrCode from 'lucide-react-native/icons/qr-code';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { RowGroup } from '@/components/controls/card';
import { ListRow } from '@/components/controls/list-row';
import { Screen } from '@/components/controls/screen';
import { useLog } from '@/lib/hooks/use-log';
import { useFamily } from './use-family';

const NAMES_SHOWN = 3;

function someOf(names: readonly string[]): string {
  const shown = names.slice(0, NAMES_SHOWN).join(', ');
  return names.length > NAMES_SHOWN ? `${shown} and ${names.length - NAMES_SHOWN} more` : shown;
}

export function FamilyScreen(): ReactNode {
  const dogs = useLog((snapshot) => someOf(snapshot.dogs.map((dog) => dog.name)));
  const members = useFamily().members.map((member) => member.displayName);
  return (
    <Screen tab title="Family">
      <RowGroup>
        <ListRow
          icon={DogIcon}
          title="Dogs"
          detail={dogs || 'Add your puppy'}
          onPress={() => router.navigate('/dogs')}
        />
        <ListRow
          icon={Bell}
          title="Reminders"
          detail="Intervals, naps and nights"
          onPress={() => router.navigate('/reminders')}
        />
        <ListRow
          icon={QrCode}
          title="Family & Code"
          detail={members.length > 1 ? someOf(members) : 'Invite someone to log with you'}
          onPress={() => router.navigate('/family-code')}
        />
        <ListRow
          icon={FileUp}
          title="Import"
          detail="From a spreadsheet or an export"
          onPress={() => router.navigate('/import')}
        />
        <ListRow
          icon={Settings}
          title="Settings"
          detail="Your name, notifications, Premium"
          onPress={() => router.navigate('/settings')}
        />
      </RowGroup>
    </Screen>
  );
}
