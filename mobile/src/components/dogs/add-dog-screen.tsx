import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/controls/button';
import { Screen } from '@/components/controls/screen';
import { goBack } from '@/lib/go-back';
import { useLog } from '@/lib/hooks/use-log';
import type { DogDetails } from '@/lib/log/edits';
import { showDogs } from '@/lib/log/shown-dogs';
import { phone } from '@/lib/this-phone';
import { space } from '@/theme';
import { leastUsedColor } from './color-choice';
import { DogForm } from './dog-form';

export function AddDogScreen(): ReactNode {
  const dogs = useLog((snapshot) => snapshot.dogs);
  const first = dogs.length === 0;
  const { from } = useLocalSearchParams<{ from?: string }>();
  const save = async (details: DogDetails): Promise<void> => {
    const { id } = await phone.edits.addDog(details);
    if (from === 'home') await showDogs(phone.log, [id]);
  };
  return (
    <Screen title="Add dog" onBack={first ? null : goBack}>
      <DogForm initial={{ name: '', birthDate: null, color: leastUsedColor(dogs) }} save={save} onSaved={goBack} />
      {first && (
        <View style={styles.links}>
          <Button kind="link" label="Family & Code" onPress={() => router.push('/family-code')} />
          <Button kind="link" label="Settings" onPress={() => router.push('/settings')} />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space.lg },
});
