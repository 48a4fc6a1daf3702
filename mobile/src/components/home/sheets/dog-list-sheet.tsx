import { dogStatusText } from '@potty/core/dog-status-text';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Dog from 'lucide-react-native/icons/dog';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState, type ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { Avatar } from '@/components/controls/avatar';
import { Button } from '@/components/controls/button';
import { RowGroup } from '@/components/controls/card';
import { ListRow } from '@/components/controls/list-row';
import { Sheet } from '@/components/controls/sheet';
import { uses12HourClock } from '@/lib/clock-style';
import { useLog } from '@/lib/hooks/use-log';
import { useShownDogIds } from '@/lib/hooks/use-shown-dog-ids';
import { tickDogs, tickedDogIds } from '@/lib/log/shown-dogs';
import { phone } from '@/lib/this-phone';
import { size, useColors } from '@/theme';
import { reportFailure, selectDogs } from '../home-actions';
import { showSheet } from '../home-state';
import { useHomeDogs } from '../use-home-dogs';
import { DogTicks } from './dog-ticks';
import { useTickedDogs } from './use-ticked-dogs';

function SomeDogs({ close }: { close: () => void }): ReactNode {
  const dogs = useHomeDogs();
  const group = useLog(useShallow(tickedDogIds));
  const inTraining = dogs.filter(({ status }) => !status.houseTrained).map(({ id }) => id);
  const everyId = dogs.map(({ id }) => id);
  const { chosen, onPress } = useTickedDogs(everyId, () => (group.length > 0 ? group : inTraining));
  const show = (): void => {
    tickDogs(phone.log, chosen).catch(reportFailure);
    close();
  };
  return (
    <>
      <DogTicks label="Dogs to show" dogs={dogs} chosen={chosen} onPress={onPress} />
      <Button
        label={chosen.length === 1 ? 'Show 1 dog' : `Show ${chosen.length} dogs`}
        disabled={chosen.length === 0}
        onPress={show}
      />
    </>
  );
}

interface DogListProps {
  close: () => void;
  onSome: () => void;
  onAdd: () => void;
}

function DogList({ close, onSome, onAdd }: DogListProps): ReactNode {
  const dogs = useHomeDogs();
  const shown = useShownDogIds();
  const { accent } = useColors();
  const mark = <Check role="img" aria-label="Chosen" size={size.icon} color={accent} />;
  const choice = (ids: string[]): { trailing: ReactNode; onPress: () => void } => ({
    trailing: ids.join() === shown.join() ? mark : null,
    onPress() {
      selectDogs(ids);
      close();
    },
  });
  const showsSome = shown.length > 1 && shown.length < dogs.length;
  return (
    <RowGroup>
      <ListRow title="All dogs" icon={Dog} {...choice(dogs.map(({ id }) => id))} />
      {dogs.length > 2 && (
        <ListRow title="Some of the dogs" icon={ListChecks} trailing={showsSome ? mark : undefined} onPress={onSome} />
      )}
      {dogs.map(({ id, name, color, status }) => {
        const { short, lastPotty } = dogStatusText(status, uses12HourClock());
        const detail = status.lastPotty ? `${short} · ${lastPotty}` : short;
        const leading = <Avatar name={name} color={color} />;
        return <ListRow key={id} title={name} detail={detail} leading={leading} {...choice([id])} />;
      })}
      <ListRow title="Add dog" icon={Plus} onPress={onAdd} />
    </RowGroup>
  );
}

export function DogListSheet(): ReactNode {
  const [isTicking, setIsTicking] = useState(false);
  const wantsNewDog = useRef(false);
  const onClosed = (): void => {
    showSheet(null);
    if (wantsNewDog.current) router.push('/dogs/new?from=home');
  };
  return (
    <Sheet
      title={isTicking ? 'Some of the dogs' : 'Your dogs'}
      subtitle={isTicking ? 'This phone keeps them as a group.' : undefined}
      onClosed={onClosed}
    >
      {(close) => {
        if (isTicking) return <SomeDogs close={close} />;
        const addDog = (): void => {
          wantsNewDog.current = true;
          close();
        };
        return <DogList close={close} onSome={() => setIsTicking(true)} onAdd={addDog} />;
      }}
    </Sheet>
  );
}
