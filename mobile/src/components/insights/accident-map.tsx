import { rankSpots, type SpotCount } from '@potty/core/accident-ranking';
import { periodStart } from '@potty/core/trends';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/controls/card';
import { ChoiceChips } from '@/components/controls/choice-chips';
import { ErrorNotice } from '@/components/controls/error-notice';
import { SectionLabel } from '@/components/controls/section-label';
import { Text } from '@/components/controls/text';
import { DogChoice } from '@/components/dogs/dog-choice';
import { useDogFilter } from '@/components/dogs/use-dog-filter';
import { useLog } from '@/lib/hooks/use-log';
import { useLogQuery } from '@/lib/hooks/use-log-query';
import { useNames } from '@/lib/hooks/use-names';
import { useMinute } from '@/lib/hooks/use-now';
import { radius, space, themedStyles } from '@/theme';

const PERIODS = [
  { value: 7, label: '7 days' },
  { value: 30, label: '30 days' },
  { value: null, label: 'All time' },
];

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

function Ranking({ dogId, dayCount }: { dogId: string | undefined; dayCount: number | null }): ReactNode {
  const styles = useStyles();
  const now = useMinute();
  const from = dayCount === null ? undefined : periodStart(now, dayCount);
  const { data, error } = useLogQuery(['accidents', from, dogId], (log) => log.count({ from, dogId }));
  const spots = useLog((snapshot) => snapshot.spots);
  const names = useNames();
  if (!data) return <ErrorNotice error={error} />;
  const ranking = rankSpots(data.accidents, spots, names);
  return (
    <Card>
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

export function AccidentMap(): ReactNode {
  const styles = useStyles();
  const [dayCount, setDayCount] = useState<number | null>(7);
  const [dogId, setDogId] = useDogFilter();
  return (
    <View testID="accident-map" style={styles.section}>
      <SectionLabel style={styles.heading}>Accident Map</SectionLabel>
      <DogChoice offerAll label="Dog for the Accident Map" value={dogId} onChange={setDogId} />
      <ChoiceChips label="Period for the Accident Map" options={PERIODS} value={dayCount} onChange={setDayCount} />
      <Ranking dogId={dogId} dayCount={dayCount} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  section: { gap: space.sm },
  heading: { marginTop: space.xs },
  spot: { gap: space.xs },
  words: { flexDirection: 'row', gap: space.md },
  name: { flex: 1 },
  track: { borderRadius: radius.pill, backgroundColor: colors.attentionTint },
  bar: { height: space.sm, minWidth: space.sm, borderRadius: radius.pill, backgroundColor: colors.attention },
}));
