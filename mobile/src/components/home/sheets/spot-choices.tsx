import { distinctSpots } from '@potty/core/spots';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/controls/button';
import { TouchZone } from '@/components/controls/touch-guard';
import { useLog } from '@/lib/hooks/use-log';
import { NewSpotForm, SpotRemoval } from './spot-editing';
import { Tile, Tiles } from './tiles';

export function SpotChoices({ onChoose }: { onChoose: (spotName: string) => void }): ReactNode {
  const spots = distinctSpots(useLog((snapshot) => snapshot.spots));
  const [mode, setMode] = useState<'choose' | 'add' | 'remove'>('choose');
  return (
    <TouchZone meaning={[mode, ...spots.map(({ id }) => id)].join()}>
      {mode === 'remove' ? (
        <SpotRemoval spots={spots} onDone={() => setMode('choose')} />
      ) : (
        <Tiles>
          {spots.map(({ id, name }) => (
            <Tile key={id} label={name} onPress={() => onChoose(name)} />
          ))}
        </Tiles>
      )}
      {mode === 'add' && <NewSpotForm onChoose={onChoose} />}
      {mode === 'choose' && (
        <View style={styles.links}>
          <Button kind="link" icon={Plus} label="Add spot" onPress={() => setMode('add')} />
          {spots.length > 0 && <Button kind="link" label="Edit spots" onPress={() => setMode('remove')} />}
        </View>
      )}
    </TouchZone>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
