import { describeAge } from '@potty/core/dog-age';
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
import { useLog } from '@/lib/hooks/use-log';
import { useNames } from '@/lib/hooks/use-names';
import { useMinute } from '@/lib/hooks/use-now';

export function DogsScreen(): ReactNode {
  const dogs = useLog((snapshot) => snapshot.dogs);
  const names = useNames();
  const now = useMinute();
  return (
    <Screen title="Dogs">
      {dogs.length === 0 ? (
        <EmptyState icon={DogIcon} title="No dogs yet" message="Add your puppy to start the log." />
      ) : (
        <RowGroup>
          {dogs.map(({ id, name, color, birthDate }) => (
            <ListRow
              key={id}
              testID="dog-row"
              leading={<Avatar name={name} color={color} size={40} />}
              title={names.dog(id)}
              detail={birthDate ? describeAge(birthDate, now) : undefined}
              onPress={() => router.navigate(`/dogs/${id}`)}
            />
          ))}
        </RowGroup>
      )}
      <Button icon={Plus} label="Add dog" onPress={() => router.navigate('/dogs/new')} />
    </Screen>
  );
}
