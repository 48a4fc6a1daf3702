import type { ComponentProps, ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { TimeField } from '@/components/controls/time-field';
import { space } from '@/theme';

type Edge = ComponentProps<typeof TimeField>;

/** Two times of day, side by side while they fit. */
export function TimeRange({ from, to }: { from: Edge; to: Edge }): ReactNode {
  return (
    <View style={styles.times}>
      {[from, to].map((edge) => (
        <View key={edge.label} style={styles.time}>
          <TimeField {...edge} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  times: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  time: { flexGrow: 1, flexBasis: 110 * PixelRatio.getFontScale() },
});
