import { mostUrgentFirst } from '@potty/core/dog-status';
import { ROUND_LENGTH, type RoundAnswer } from '@potty/core/potty-round';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/controls/button';
import { Sheet } from '@/components/controls/sheet';
import { TouchZone } from '@/components/controls/touch-guard';
import { haptics } from '@/lib/haptics';
import { useNames } from '@/lib/hooks/use-names';
import { useMinute } from '@/lib/hooks/use-now';
import { useShownDogIds } from '@/lib/hooks/use-shown-dog-ids';
import { phone } from '@/lib/this-phone';
import { reportFailure } from '../home-actions';
import { showSheet } from '../home-state';
import { useHomeDogs, type HomeDog } from '../use-home-dogs';
import { DeletedDogsNotice } from './deleted-dogs';
import { RoundRow } from './round-row';

function dueFirst(dogs: readonly HomeDog[], ids: readonly string[]): string[] {
  return dogs
    .filter(({ id }) => ids.includes(id))
    .sort((a, b) => mostUrgentFirst(a.status, b.status))
    .map(({ id }) => id);
}

function Round({ close }: { close: () => void }): ReactNode {
  const dogs = useHomeDogs();
  const shown = useShownDogIds();
  const { member } = useNames();
  const minute = useMinute();
  // No row moves during a round. A sheet that was left open starts a new one.
  const [order, setOrder] = useState(() => dueFirst(dogs, shown));
  const [usedAt, setUsedAt] = useState(minute);
  if (minute - usedAt > ROUND_LENGTH) {
    setUsedAt(minute);
    setOrder(dueFirst(dogs, shown));
  }
  const rows = order.flatMap((id) => dogs.find((dog) => dog.id === id) ?? []);

  const onAnswer = (dogId: string, answer: RoundAnswer): void => {
    setUsedAt(minute);
    phone.rounds.answer(dogId, answer).then(haptics.saved, (error: Error) => {
      reportFailure(error);
      close();
    });
  };
  return (
    <TouchZone meaning={rows.map(({ id }) => id).join()}>
      <DeletedDogsNotice dogIds={order} />
      <View style={styles.rows}>
        {rows.map((dog) => (
          <RoundRow key={dog.id} {...dog} memberName={member} onAnswer={onAnswer} />
        ))}
      </View>
      <Button label="Done" onPress={close} />
    </TouchZone>
  );
}

export function RoundSheet(): ReactNode {
  return (
    <Sheet title="Potty round" subtitle="Each tap is saved. Tap again to undo." onClosed={() => showSheet(null)}>
      {(close) => <Round close={close} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({ rows: { gap: 6 } });
