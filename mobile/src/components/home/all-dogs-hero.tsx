import { mostUrgentFirst } from '@potty/core/dog-status';
import { dogStatusText } from '@potty/core/dog-status-text';
import { formatClock } from '@potty/core/time';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/controls/avatar';
import { Tappable } from '@/components/controls/tappable';
import { Text } from '@/components/controls/text';
import { uses12HourClock } from '@/lib/clock-style';
import { space } from '@/theme';
import { DogLine } from './dog-line';
import { HeroFrame, useHeroSize } from './hero-frame';
import { selectDogs } from './home-actions';
import type { HomeDog } from './use-home-dogs';

const LISTED = 2;

function PackRow({ id, name, color, status }: HomeDog): ReactNode {
  const hour12 = uses12HourClock();
  const cramped = useHeroSize().lines > 1;
  const { short, headline, lastPotty, question } = dogStatusText(status, hour12);
  const due = cramped ? short : headline;
  const next = status.plan ? `Next ${formatClock(status.plan.fireAt, hour12)}` : short;
  return (
    <Tappable testID="pack-row" onPress={() => selectDogs([id])} style={styles.row}>
      <Avatar name={name} color={color} />
      <View style={styles.words}>
        <DogLine
          dog={name}
          words={status.due ? due : next}
          variant="strong"
          wordsColor={status.due ? 'attention' : 'text'}
          maxFontSizeMultiplier={1.3}
        />
        <Text variant="tiny" color={question ? 'attention' : 'quiet'} numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {question ?? lastPotty}
        </Text>
      </View>
    </Tappable>
  );
}

/** The All dogs hero: who needs to go out first. */
export function AllDogsHero({ dogs }: { dogs: readonly HomeDog[] }): ReactNode {
  const listed = [...dogs].sort((a, b) => mostUrgentFirst(a.status, b.status)).slice(0, LISTED);
  const more = dogs.length - listed.length;
  return (
    <HeroFrame due={false}>
      <Text role="heading" variant="overline" color="accent" maxFontSizeMultiplier={1.2}>
        {more > 0 ? `All dogs · ${more} more` : 'All dogs'}
      </Text>
      <View style={styles.list}>
        {listed.map((dog) => (
          <PackRow key={dog.id} {...dog} />
        ))}
      </View>
    </HeroFrame>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, justifyContent: 'space-evenly', paddingTop: space.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
