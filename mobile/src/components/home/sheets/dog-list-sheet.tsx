import { dogStatusText } from '@potty/core/dog-status-text';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Dog from 'lucide-react-native/icons/dog';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, type ReactNode } from 'react';
import { Avatar } from '@/components/controls/avatar';
import { RowGroup } from '@/components/controls/card';
import { ListRow } from '@/components/controls/list-row';
import { Sheet } from '@/components/controls/sheet';
import { uses12HourClock } from '@/lib/clock-style';
import { useShownDogIds } from '@/lib/hooks/use-shown-dog-ids';
import { size, useColors } from '@/theme';
import { selectDogs } from '../home-actions';
import { showSheet } from '../home-state';
import { useHomeDogs } from '../use-home-dogs';

export function DogListSheet(): ReactNode {
  const dogs = useHomeDogs();
  const selected = useShownDogIds().join();
  const { accent } = useColors();
  const wantsNewDog = useRef(false);
  const onClosed = (): void => {
    showSheet(null);
    if (wantsNewDog.current) router.push('/dogs/new?from=home');
  };
  return (
    <Sheet title="Your dogs" onClosed={onClosed}>
      {(close) => {
        const choice = (ids: string[]): { trailing: ReactNode; onPress: () => void } => ({
          trailing:
            ids.join() === selected ? <Check role="img" aria-label="Chosen" size={size.icon} color={accent} /> : null,
          onPress() {
            selectDogs(ids);
            close();
          },
        });
        const addDog = (): void => {
          wantsNewDog.current = true;
          close();
        };
        return (
          <RowGroup>
            <ListRow title="All dogs" icon={Dog} {...choice(dogs.map(({ id }) => id))} />
            {dogs.map(({ id, name, color, status }) => {
              const { short, lastPotty } = dogStatusText(status, uses12HourClock());
              const leading = <Avatar name={name} color={color} />;
              return (
                <ListRow key={id} title={name} detail={`${short} · ${lastPotty}`} leading={leading} {...choice([id])} />
              );
            })}
            <ListRow title="Add dog" icon={Plus} onPress={addDog} />
          </RowGroup>
        );
      }}
    </Sheet>
  );
}
