import { rankSpots, type SpotCount } from '@potty/core/accident-ranking';
import { periodStart } from '@potty/core/trends';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/controls/card';
import { ErrorNotice } from '@/components/controls/error-notice';
import { Text } from '@/components/controls/text';
import { useLog } from '@/lib/hooks/use-log';
import { useLogQuery } from '@/lib/hooks/use-log-query';
import { useNames } from '@/lib/hooks/use-names';
import { useMinute } from '@/lib/hooks/use-now';
import { radius, space, themedStyles } from '@/theme';
import type { InsightScope } from './insight-scope';

function SpotBar({ name, count, most }: SpotCount & { most: number }): ReactNode {
  const styles = useStyles();
  return (
    <View accessible testID="accident-spot" style={styles.spot}>
      <View style={styles.words}>
        <Text variant="smallStrong" style={styles.name}>
          {name}
        </Text>
        <Text variant="smallStrong">{count}</Text>
      </View>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${(100 * count) / most}%` }]} />
      </View>
    </View>
  );
}

export function AccidentMap({ dogId, dayCount }: InsightScope): ReactNode {
  const styles = useStyles();
  const now = useMinute();
  const from = dayCount === null ? undefined : periodStart(now, dayCount);
  const { data, error } = useLogQuery(['accidents', from, dogId], (log) => log.count({ from, dogId }));
  const spots = useLog((snapshot) => snapshot.spots);
  const names = useNames();
  if (!data) return <ErrorNotice error={error} />;
  const ranking = rankSpots(data.accidents, spots, names);
  return (
    <Card testID="accident-map">
      {ranking.map((spot) => (
        <SpotBar key={spot.name} {...spot} most={ranking[0]?.count ?? spot.count} />
      ))}
      {ranking.length === 0 && (
        <View style={styles.spot}>
          <Text variant="strong">No accidents{dayCount === null ? ' logged' : ` in ${dayCount} days`}</Text>
          <Text variant="caption" color="quiet">
            When you log one on Home, its spot is counted here.
          </Text>
        </View>
      )}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  spot: { gap: space.xs },
  words: { flexDirection: 'row', gap: space.md },
  name: { flex: 1 },
  track: { borderRadius: radius.pill, backgroundColor: colors.attentionTint },
  bar: { height: space.sm, minWidth: space.sm, borderRadius: radius.pill, backgroundColor: colors.attention },
}));
