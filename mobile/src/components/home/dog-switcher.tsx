import { dogStatusText } from '@potty/core/dog-status-text';
import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useCallback, useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, View, type LayoutRectangle } from 'react-native';
import { Avatar } from '@/components/controls/avatar';
import { IconButton } from '@/components/controls/icon-button';
import { QuickTappable } from '@/components/controls/quick-tappable';
import { Text } from '@/components/controls/text';
import { uses12HourClock } from '@/lib/clock-style';
import { useLog } from '@/lib/hooks/use-log';
import { useShownDogIds } from '@/lib/hooks/use-shown-dog-ids';
import { radius, space, themedStyles } from '@/theme';
import { selectDogs } from './home-actions';
import { showSheet } from './home-state';
import { useHomeDogs } from './use-home-dogs';

interface ChoiceProps {
  id: string;
  name: string;
  selected: boolean;
  color?: string;
  state?: string;
  due?: boolean;
  onPlaced: (id: string, place: LayoutRectangle) => void;
}

const Choice = memo(function Choice({ id, name, selected, color, state, due, onPlaced }: ChoiceProps): ReactNode {
  const styles = useStyles();
  return (
    <QuickTappable
      role="radio"
      aria-checked={selected}
      onPress={() => selectDogs(id.split(','))}
      onLayout={(event) => onPlaced(id, event.nativeEvent.layout)}
      style={[styles.choice, !color && styles.wordsOnly, selected && styles.selected]}
    >
      {color && <Avatar name={name} color={color} size={28} />}
      <View style={styles.words}>
        <Text variant="captionStrong" numberOfLines={1} maxFontSizeMultiplier={1.5}>
          {name}
        </Text>
        {state && (
          <Text variant={due ? 'tinyStrong' : 'tiny'} color={due ? 'attention' : 'quiet'} maxFontSizeMultiplier={1.5}>
            {state}
          </Text>
        )}
      </View>
    </QuickTappable>
  );
});

/** With one dog it adds another. With more it opens the whole list, since some may be out of sight. */
const MoreButton = memo(function MoreButton({ list }: { list: boolean }): ReactNode {
  const { more } = useStyles();
  return list ? (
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
});

/** The part that ticks, kept apart so that a tap doesn't render the scroller around it. */
function Choices({ selected, onPlaced }: { selected: string } & Pick<ChoiceProps, 'onPlaced'>): ReactNode {
  const styles = useStyles();
  const dogs = useHomeDogs();
  const hour12 = uses12HourClock();
  const everyId = dogs.map(({ id }) => id).join();
  const all = <Choice id={everyId} name="All dogs" selected={selected === everyId} onPlaced={onPlaced} />;
  return (
    <View role="radiogroup" aria-label="Dog" style={styles.choices}>
      {dogs.length > 2 && all}
      {dogs.map(({ status, ...dog }) => (
        <Choice
          key={dog.id}
          {...dog}
          state={dogStatusText(status, hour12).short}
          due={status.due}
          selected={dog.id === selected}
          onPlaced={onPlaced}
        />
      ))}
      {dogs.length === 2 && all}
    </View>
  );
}

export function DogSwitcher(): ReactNode {
  const styles = useStyles();
  const selected = useShownDogIds().join();
  const hasSeveral = useLog(({ dogs }) => dogs.length > 1);
  const scroller = useRef<ScrollView>(null);
  const view = useRef({ selected, x: 0, width: 0, places: new Map<string, LayoutRectangle>() }).current;
  // Scrolls only as far as needed, so that a chip never slides away from under a finger.
  const reveal = useCallback(() => {
    const place = view.places.get(view.selected);
    if (!place || view.width === 0) return;
    const x = Math.min(place.x, Math.max(view.x, place.x + place.width - view.width));
    if (x !== view.x) scroller.current?.scrollTo({ x: (view.x = x), animated: false });
  }, [view]);
  const onPlaced = useCallback(
    (id: string, place: LayoutRectangle) => {
      const isNew = !view.places.has(id);
      view.places.set(id, place);
      if (isNew && id === view.selected) reveal();
    },
    [view, reveal],
  );
  useEffect(() => {
    view.selected = selected;
    reveal();
  }, [selected, view, reveal]);

  return (
    <View testID="dog-switcher" style={styles.switcher}>
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={100}
        onScroll={(event) => void (view.x = event.nativeEvent.contentOffset.x)}
        onLayout={(event) => {
          view.width = event.nativeEvent.layout.width;
          reveal();
        }}
      >
        <Choices selected={selected} onPlaced={onPlaced} />
      </ScrollView>
      <MoreButton list={hasSeveral} />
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
