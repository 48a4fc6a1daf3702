import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/controls/button';
import { Screen } from '@/components/controls/screen';
import { goBack } from '@/lib/go-back';
import { useLog } from '@/lib/hooks/use-log';
import { phone } from '@/lib/this-phone';
import { space } from '@/theme';
import { leastUsedColor } from './color-choice';
import { DogForm } from './dog-form';

export function AddDogScreen(): ReactNode {
  const dogs = useLog((snapshot) => snapshot.dogs);
  const first = dogs.length === 0;
  return (
    <Screen title="Add dog" onBack={first ? null : goBack}>
      <DogForm
        initial={{ name: '', birthDate: null, color: leastUsedColor(dogs) }}
        save={(details) => phone.edits.addDog(details)}
        onSaved={goBack}
      />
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
