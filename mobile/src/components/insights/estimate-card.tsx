import { type Estimate, ESTIMATE_DAYS, MIN_ESTIMATE_GAPS } from '@potty/core/estimate';
import { formatClock, formatDuration, MINUTE } from '@potty/core/time';
import type { ReactNode } from 'react';
import { Card } from '@/components/controls/card';
import { Text } from '@/components/controls/text';
import { uses12HourClock } from '@/lib/clock-style';
import { space, themedStyles } from '@/theme';

interface EstimateCardProps {
  name: string;
  estimate: Estimate;
  now: number;
}

function wording({ name, estimate, now }: EstimateCardProps): { headline: string; basis: string } {
  const { gapCount, meanMinutes, nextPottyAt } = estimate;
  if (meanMinutes === null || nextPottyAt === null) {
    return {
      headline: 'Not enough data yet',
      basis: `Keep logging ${name}'s breaks. The last ${ESTIMATE_DAYS} days have ${gapCount} of the ${MIN_ESTIMATE_GAPS} daytime gaps that an estimate needs.`,
    };
  }
  return {
    headline: nextPottyAt > now ? `Around ${formatClock(nextPottyAt, uses12HourClock())}` : 'Due now',
    basis: `By day, ${name} goes about every ${formatDuration(meanMinutes * MINUTE)}, from ${gapCount} gaps in the last ${ESTIMATE_DAYS} days.`,
  };
}

export function EstimateCard(props: EstimateCardProps): ReactNode {
  const styles = useStyles();
  const { headline, basis } = wording(props);
  return (
    <Card testID="estimate" style={styles.card}>
      <Text variant={props.estimate.nextPottyAt === null ? 'heading' : 'title'}>{headline}</Text>
      <Text variant="caption" color="quiet">
        {basis}
      </Text>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { gap: space.xs, backgroundColor: colors.accentTint, borderColor: colors.accentEdge },
}));
