import { describeAge } from '@potty/core/dog-age';
import type { Dog } from '@potty/core/records';
import { router } from 'expo-router';
import DogIcon from 'lucide-react-native/icons/dog';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Avatar } from '@/components/controls/avatar';
import { Button } from '@/components/controls/button';
import { RowGroup } from '@/components/controls/card';
import { EmptyState } from '@/components/controls/empty-state';
import { ListRow } from '@/components/controls/list-row';
import { Screen } from '@/components/controls/screen';
import { SectionLabel } from '@/components/controls/section-label';
import { useLog } from '@/lib/hooks/use-log';
import { useNames } from '@/lib/hooks/use-names';
import { useMinute } from '@/lib/hooks/use-now';

function DogRows({ dogs, testID }: { dogs: readonly Dog[]; testID: string }): ReactNode {
  const names = useNames();
  const now = useMinute();
  return (
    <RowGroup>
      {dogs.map(({ id, name, color, birthDate, houseTrained }) => (
        <ListRow
          key={id}
          testID={testID}
          leading={<Avatar name={name} color={color} size={40} />}
          title={names.dog(id)}
          detail={[birthDate && describeAge(birthDate, now), houseTrained && 'House-trained']
            .filter(Boolean)
            .join(' · ')}
          onPress={() => router.navigate(`/dogs/${id}`)}
        />
      ))}
    </RowGroup>
  );
}

export function DogsScreen(): ReactNode {
  const dogs = useLog((snapshot) => snapshot.dogs);
  const archived = useLog((snapshot) => snapshot.archivedDogs);
  return (
    <Screen title="Dogs">
      {dogs.length > 0 && <DogRows dogs={dogs} testID="dog-row" />}
      {dogs.length + archived.length === 0 && (
        <EmptyState icon={DogIcon} title="No dogs yet" message="Add your puppy to start the log." />
      )}
      <Button icon={Plus} label="Add dog" onPress={() => router.navigate('/dogs/new')} />
      {archived.length > 0 && (
        <>
          <SectionLabel>Archived</SectionLabel>
          <DogRows dogs={archived} testID="archived-dog-row" />
        </>
      )}
    </Screen>
  );
}
