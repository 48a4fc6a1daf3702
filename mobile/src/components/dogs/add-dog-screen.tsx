import { listNames } from '@potty/core/names';
import type { Dog } from '@potty/core/records';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/controls/button';
import { Notice } from '@/components/controls/notice';
import { Screen } from '@/components/controls/screen';
import { useAnnouncement } from '@/components/controls/use-announcement';
import { goBack } from '@/lib/go-back';
import { useLog } from '@/lib/hooks/use-log';
import { useNames } from '@/lib/hooks/use-names';
import { tickDogs } from '@/lib/log/shown-dogs';
import { phone } from '@/lib/this-phone';
import { space } from '@/theme';
import { leastUsedColor } from './color-choice';
import { DogForm, type NextStep } from './dog-form';

/** Another member has added the family's first dog, so this one need not. What they have typed is theirs to drop. */
function AddedElsewhere({ name, isUntouched }: { name: string; isUntouched: boolean }): ReactNode {
  const leaves = useIsFocused() && isUntouched;
  useEffect(() => {
    if (leaves) goBack();
  }, [leaves]);
  if (isUntouched) return null;
  return (
    <Notice action={{ label: 'Go to Home', onPress: goBack }}>{`Someone in your family has added ${name}.`}</Notice>
  );
}

/** `from=home` shows the new dogs on Home. `like` is a dog whose birth date and reminder settings they share. */
export function AddDogScreen(): ReactNode {
  const { from, like } = useLocalSearchParams<{ from?: string; like?: string }>();
  const dogs = useLog((snapshot) => snapshot.dogs);
  const names = useNames();
  const hasNoDog = useLog((snapshot) => snapshot.hasSynced && snapshot.archivedDogs.length === 0) && dogs.length === 0;
  const [hadNoDog, setHadNoDog] = useState(hasNoDog);
  if (hasNoDog && !hadNoDog) setHadNoDog(true);

  const [added, setAdded] = useState<Dog[]>([]);
  const litterMate = added.at(-1) ?? dogs.find(({ id }) => id === like);
  const progress =
    added.length > 0 ? `Added ${listNames(added.map(({ id }) => names.dog(id)).reverse(), 4)}` : undefined;
  useAnnouncement(progress);

  const finish = (litter: readonly Dog[]): void => {
    const ids = litter.map(({ id }) => id);
    // The dogs are saved. If the choice cannot be, Home stays on the dog that it shows.
    if (from === 'home' || hadNoDog) tickDogs(phone.log, ids).catch(() => undefined);
    goBack();
  };
  const onSaved = (next: NextStep, dog: Dog): void => (next === 'another' ? setAdded : finish)([...added, dog]);
  const theirs = hadNoDog && added.length === 0 && dogs[0];

  return (
    <Screen title="Add dog" onBack={hasNoDog ? null : goBack}>
      <DogForm
        key={added.length}
        initial={{
          name: '',
          birthDate: litterMate?.birthDate ?? null,
          color: leastUsedColor(dogs),
          houseTrained: false,
        }}
        save={(values) => phone.edits.addDog(values, litterMate)}
        onSaved={onSaved}
        onDone={litterMate && (() => finish(added))}
        news={(isUntouched) => theirs && <AddedElsewhere name={theirs.name} isUntouched={isUntouched} />}
        nameHint={progress}
      />
      {hasNoDog && (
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
