import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Tappable } from '@/components/controls/tappable';
import { Text } from '@/components/controls/text';
import { useFreePlan } from '@/lib/billing/premium';
import { radius, space, themedStyles } from '@/theme';

/** The app's own message about Premium. Nothing for a subscriber. */
export function AdSlot({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const styles = useStyles();
  if (!useFreePlan()) return null;
  return (
    <Tappable testID="ad-slot" onPress={() => router.push('/paywall')} style={[styles.slot, style]}>
      <View style={styles.mark}>
        <Text maxFontSizeMultiplier={1.3} variant="tinyStrong" color="quiet">
          Ad
        </Text>
      </View>
      <Text maxFontSizeMultiplier={1.3} variant="caption" color="quiet" style={styles.words}>
        Learn your dog's own rhythm, and see the trend.
      </Text>
      <Text maxFontSizeMultiplier={1.3} variant="captionStrong" color="accent">
        Premium
      </Text>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  slot: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  mark: { paddingHorizontal: 6, paddingVertical: 2, borderRadius: 6, borderWidth: 1, borderColor: colors.outline },
  words: { flex: 1 },
}));
