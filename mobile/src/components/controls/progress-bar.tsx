import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { Progress } from '@/lib/hooks/use-long-job';
import { radius, space, themedStyles } from '@/theme';
import { Text } from './text';

export function ProgressBar({ label, progress }: { label: string; progress: Progress }): ReactNode {
  const styles = useStyles();
  const percent = useStore(progress);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progress}
    >
      <Text variant="caption" color="quiet">{`${label} · ${percent}%`}</Text>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  progress: { gap: space.xs },
  track: { borderRadius: radius.pill, backgroundColor: colors.border },
  bar: { height: space.sm, minWidth: space.sm, borderRadius: radius.pill, backgroundColor: colors.accent },
}));
