import { dogStatusText } from '@potty/core/dog-status-text';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { PixelRatio, View } from 'react-native';
import { Avatar } from '@/components/controls/avatar';
import { Tappable } from '@/components/controls/tappable';
import { Text } from '@/components/controls/text';
import { uses12HourClock } from '@/lib/clock-style';
import { radius, size, space, themedStyles, useColors } from '@/theme';
import { DogName } from '../dog-name';
import type { HomeDog } from '../use-home-dogs';

interface DogTicksProps {
  label: string;
  dogs: readonly HomeDog[];
  chosen: readonly string[];
  onPress: (dogId: string) => void;
}

/** A tile for each dog, which keeps its size and place when it is ticked. */
export function DogTicks({ label, dogs, chosen, onPress }: DogTicksProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View role="group" aria-label={label} style={styles.tiles}>
      {dogs.map(({ id, name, color, status }) => {
        const isTicked = chosen.includes(id);
        return (
          <Tappable
            key={id}
            role="checkbox"
            aria-checked={isTicked}
            onPress={() => onPress(id)}
            style={[styles.tile, isTicked && styles.tickedTile]}
          >
            <Avatar name={name} color={color} size={28} />
            <View style={styles.words}>
              <DogName name={name} variant="smallStrong" />
              <Text variant="tiny" color={status.due ? 'attention' : 'quiet'} numberOfLines={1}>
                {dogStatusText(status, uses12HourClock()).short}
              </Text>
            </View>
            <View style={[styles.box, isTicked && styles.tickedBox]}>
              {isTicked && <Check aria-hidden size={14} color={colors.card} />}
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: space.sm },
  tile: {
    width: PixelRatio.getFontScale() > 1.2 ? '100%' : '49%',
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  tickedTile: { borderColor: colors.accentEdge, backgroundColor: colors.accentTint },
  words: { flex: 1 },
  box: {
    width: size.icon,
    height: size.icon,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  tickedBox: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
