import { dogStatusText } from '@potty/core/dog-status-text';
import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useEffectEvent, useRef, type ReactNode, type RefObject } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Avatar } from '@/components/controls/avatar';
import { IconButton } from '@/components/controls/icon-button';
import { QuickTappable } from '@/components/controls/quick-tappable';
import { Text } from '@/components/controls/text';
import { TouchZone } from '@/components/controls/touch-guard';
import { uses12HourClock } from '@/lib/clock-style';
import { useLog } from '@/lib/hooks/use-log';
import { useShownDogIds } from '@/lib/hooks/use-shown-dog-ids';
import { tickedDogIds } from '@/lib/log/shown-dogs';
import { radius, space, themedStyles } from '@/theme';
import { DogName } from './dog-name';
import { selectDogs } from './home-actions';
import { showSheet } from './home-state';
import { useHomeDogs, type HomeDog } from './use-home-dogs';

interface ChoiceProps {
  /** Its dogs' ids, joined by commas. */
  ids: string;
  name: string;
  color?: string;
  state?: string;
  due: boolean;
}

interface Chosen {
  selected: string;
  /** Covers the chosen chip, to measure it by. */
  marker: RefObject<View | null>;
}

function Choice({ ids, name, color, state, due, selected, marker }: ChoiceProps & Chosen): ReactNode {
  const styles = useStyles();
  const isChosen = ids === selected;
  return (
    <QuickTappable
      role="radio"
      aria-checked={isChosen}
      onPress={() => selectDogs(ids.split(','))}
      style={[styles.choice, !color && styles.wordsOnly, isChosen && styles.selected]}
    >
      {isChosen && <View ref={marker} collapsable={false} style={StyleSheet.absoluteFill} />}
      {color && <Avatar name={name} color={color} size={28} />}
      <View style={styles.words}>
        <DogName name={name} variant="captionStrong" maxFontSizeMultiplier={1.5} />
        {state && (
          <Text variant={due ? 'tinyStrong' : 'tiny'} color={due ? 'attention' : 'quiet'} maxFontSizeMultiplier={1.5}>
            {state}
          </Text>
        )}
      </View>
    </QuickTappable>
  );
}

function groupChoice(dogs: readonly HomeDog[], name = `${dogs.length} dogs`): ChoiceProps {
  const due = dogs.filter(({ status }) => status.due).length;
  return { ids: dogs.map(({ id }) => id).join(), name, state: due > 0 ? `${due} due` : undefined, due: due > 0 };
}

/** `groups` are the dogs that the member ticked, and those that Home shows, as after opening a shared reminder. */
function choicesOf(dogs: readonly HomeDog[], groups: readonly string[], hour12: boolean): ChoiceProps[] {
  const each = dogs.map(({ id, name, color, status }) => {
    return { ids: id, name, color, state: dogStatusText(status, hour12).short, due: status.due };
  });
  if (dogs.length < 2) return each;
  const all = groupChoice(dogs, 'All dogs');
  // Two dogs are both in sight, and need no count.
  if (dogs.length === 2) return [...each, { ...all, state: undefined }];
  const some = [...new Set(groups)]
    .map((ids) => dogs.filter(({ id }) => ids.includes(id)))
    .filter(({ length }) => length > 1 && length < dogs.length);
  return [all, ...some.map((group) => groupChoice(group)), ...each];
}

/** The part that ticks, kept apart so that a tap doesn't render the scroller around it. */
function Choices({ selected, marker }: Chosen): ReactNode {
  const ticked = useLog(useShallow(tickedDogIds)).join();
  const choices = choicesOf(useHomeDogs(), [ticked, selected], uses12HourClock());
  return (
    <TouchZone meaning={choices.length}>
      {choices.map((choice) => (
        <Choice key={choice.ids} {...choice} selected={selected} marker={marker} />
      ))}
    </TouchZone>
  );
}

/** With one dog it adds another. With more it opens the whole list, since some may be out of sight. */
function MoreButton(): ReactNode {
  const { more } = useStyles();
  return useLog(({ dogs }) => dogs.length > 1) ? (
    <IconButton icon={ChevronDown} label="List of dogs" onPress={() => showSheet({ kind: 'dogs' })} style={more} />
  ) : (
    <IconButton
      icon={Plus}
      label="Add dog"
      color="accent"
      onPress={() => router.push('/dogs/new?from=home')}
      style={more}
    />
  );
}

export function DogSwitcher(): ReactNode {
  const styles = useStyles();
  const selected = useShownDogIds().join();
  const scroller = useRef<ScrollView>(null);
  const row = useRef<View>(null);
  const marker = useRef<View>(null);
  const inSight = useRef({ x: 0, width: 0 });
  // Scrolls only as far as needed, so that a chip never slides away from under a finger.
  const reveal = (): void => {
    if (!row.current || inSight.current.width === 0) return;
    marker.current?.measureLayout(row.current, (left, _top, width) => {
      const end = left + width + space.xs - inSight.current.width;
      const x = Math.max(0, Math.min(left - space.xs, Math.max(inSight.current.x, end)));
      if (x !== inSight.current.x) scroller.current?.scrollTo({ x, animated: false });
      inSight.current.x = x;
    });
  };
  const revealSelected = useEffectEvent(reveal);
  useEffect(() => revealSelected(), [selected]);

  return (
    <View testID="dog-switcher" style={styles.switcher}>
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={100}
        onScroll={(event) => void (inSight.current.x = event.nativeEvent.contentOffset.x)}
        onLayout={(event) => {
          inSight.current.width = event.nativeEvent.layout.width;
          reveal();
        }}
      >
        <View ref={row} role="radiogroup" aria-label="Dog" collapsable={false} style={styles.choices}>
          <Choices selected={selected} marker={marker} />
        </View>
      </ScrollView>
      <MoreButton />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  switcher: { flexDirection: 'row', alignItems: 'center' },
  choices: { flexDirection: 'row', gap: 6 },
  choice: {
    maxWidth: 170,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: 7,
    paddingRight: space.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  wordsOnly: { paddingLeft: space.md },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  words: { flexShrink: 1 },
  more: { marginRight: -space.sm },
}));
