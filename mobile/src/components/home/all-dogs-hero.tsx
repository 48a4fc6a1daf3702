import { allDogsText } from '@potty/core/all-dogs-text';
import { mostUrgentFirst } from '@potty/core/dog-status';
import { dogStatusText } from '@potty/core/dog-status-text';
import { formatClock } from '@potty/core/time';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/controls/avatar';
import { QuickTappable } from '@/components/controls/quick-tappable';
import { Tappable } from '@/components/controls/tappable';
import { Text } from '@/components/controls/text';
import { TouchZone } from '@/components/controls/touch-guard';
import { uses12HourClock } from '@/lib/clock-style';
import { radius, size, space, themedStyles } from '@/theme';
import { DogLine } from './dog-line';
import { DogTags, TAGS_IN_A_ROW } from './dog-tags';
import { HeroFrame, useHeroSize } from './hero-frame';
import { selectDogs } from './home-actions';
import { showSheet } from './home-state';
import type { HomeDog } from './use-home-dogs';

function DogRow({ id, name, color, status }: HomeDog): ReactNode {
  const styles = useStyles();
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

function TwoDogs({ dogs }: { dogs: readonly HomeDog[] }): ReactNode {
  const sorted = [...dogs].sort((a, b) => mostUrgentFirst(a.status, b.status));
  return (
    <TouchZone meaning={sorted[0]?.id}>
      {sorted.map((dog) => (
        <DogRow key={dog.id} {...dog} />
      ))}
    </TouchZone>
  );
}

function ManyDogs({ dogs, due }: { dogs: readonly HomeDog[]; due: boolean }): ReactNode {
  const styles = useStyles();
  const { headline, named, line } = allDogsText(dogs, uses12HourClock());
  // The names of dogs that are due matter more than the last line.
  const needsLine = due && named.length > 2 * TAGS_IN_A_ROW;
  return (
    <>
      <Text role="heading" variant="title" numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={1.3}>
        {headline}
      </Text>
      <View style={styles.summary}>
        <DogTags dogs={named} rows={needsLine ? 3 : 2} />
        {!needsLine && (
          <Text
            testID={dogs.some(({ status }) => status.plan) ? 'next-reminder' : undefined}
            variant="caption"
            color="quiet"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.3}
          >
            {line}
          </Text>
        )}
      </View>
    </>
  );
}

function TopRow({ title, due }: { title: string; due: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.top}>
      <Text
        role="heading"
        variant="overline"
        color={due ? 'attention' : 'accent'}
        numberOfLines={2}
        maxFontSizeMultiplier={1.2}
        style={styles.words}
      >
        {title}
      </Text>
      <QuickTappable onPress={() => showSheet({ kind: 'round' })} style={styles.roundButton}>
        <View style={[styles.pill, due && styles.duePill]}>
          <Text variant="captionStrong" color={due ? 'onMain' : 'text'} maxFontSizeMultiplier={1.2}>
            Potty round
          </Text>
        </View>
      </QuickTappable>
    </View>
  );
}

/** The hero for all the dogs, or for some of the family's `total`: who needs to go out first. */
export function AllDogsHero({ dogs, total }: { dogs: readonly HomeDog[]; total: number }): ReactNode {
  const due = dogs.some(({ status }) => status.due);
  const silent = dogs.every(({ status }) => ['off', 'offDuty', 'houseTrained'].includes(status.kind));
  return (
    <HeroFrame due={due} silent={silent} dogId={dogs.find(({ status }) => !status.houseTrained)?.id}>
      <TopRow title={dogs.length === total ? 'All dogs' : `${dogs.length} of ${total} dogs`} due={due} />
      {dogs.length > 2 ? <ManyDogs dogs={dogs} due={due} /> : <TwoDogs dogs={dogs} />}
    </HeroFrame>
  );
}

const useStyles = themedStyles((colors) => ({
  // Level with the bell, and clear of it.
  top: { flexDirection: 'row', alignItems: 'center', marginTop: -10, marginRight: size.target - space.md },
  roundButton: { justifyContent: 'center' },
  pill: {
    paddingHorizontal: space.md,
    paddingVertical: 5,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.accentEdge,
    backgroundColor: colors.card,
  },
  duePill: { borderColor: colors.main, backgroundColor: colors.main },
  summary: { flex: 1, justifyContent: 'space-evenly' },
  row: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
}));
