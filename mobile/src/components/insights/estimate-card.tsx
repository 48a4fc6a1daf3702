import { estimateSince } from '@potty/core/estimate';
import { nextPottyText } from '@potty/core/next-potty-text';
import { startOfDay } from '@potty/core/time';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/controls/card';
import { ErrorNotice } from '@/components/controls/error-notice';
import { SectionLabel } from '@/components/controls/section-label';
import { Text } from '@/components/controls/text';
import { uses12HourClock } from '@/lib/clock-style';
import { useLog } from '@/lib/hooks/use-log';
import { useLogQuery } from '@/lib/hooks/use-log-query';
import { useNames } from '@/lib/hooks/use-names';
import { useMinute } from '@/lib/hooks/use-now';
import { reminderInput } from '@/lib/reminders/preferences';
import { space, themedStyles } from '@/theme';

/** For one dog, or each one in training. A house-trained or archived dog is never due. */
export function EstimateCard({ dogId }: { dogId: string | undefined }): ReactNode {
  const styles = useStyles();
  const dogs = useLog((snapshot) => snapshot.dogs);
  const preferences = useLog((snapshot) => snapshot.preferences);
  const names = useNames();
  const now = useMinute();
  const from = startOfDay(estimateSince(now));
  // The answer repeats its question: the last one stays on screen while the next is read.
  const { data, error } = useLogQuery(['potties', dogId, from], async (log) => ({
    dogId,
    potties: await log.read({ dogId, from, types: ['pee', 'poop'] }),
    snapshot: log.store.getState(),
  }));
  if (!data) return <ErrorNotice error={error} />;

  const estimates = dogs
    .filter(({ id, houseTrained }) => !houseTrained && id === (data.dogId ?? id))
    .map(({ id }) => ({
      id,
      ...nextPottyText({
        name: names.dog(id),
        potties: data.potties.filter((potty) => potty.dogId === id),
        dog: reminderInput({ ...data.snapshot, dogs, preferences }, {}, id, now),
        hour12: uses12HourClock(),
      }),
    }));
  const [first, second] = estimates;
  if (!first) return null;
  return (
    <>
      <SectionLabel>Next potty</SectionLabel>
      <Card testID="estimate" style={styles.card}>
        {second ? (
          estimates.map(({ id, headline, isEstimate }) => (
            <View key={id} accessible style={styles.row}>
              <Text variant="smallStrong">{names.dog(id)}</Text>
              <Text variant={isEstimate ? 'smallStrong' : 'small'}>{headline}</Text>
            </View>
          ))
        ) : (
          <Text variant={first.isEstimate ? 'title' : 'heading'}>{first.headline}</Text>
        )}
        <Text variant="caption" color="quiet">
          {second ? 'Choose a dog above to see what its estimate rests on.' : first.basis}
        </Text>
      </Card>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { gap: space.xs, backgroundColor: colors.accentTint, borderColor: colors.accentEdge },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
}));
