import { entryLabel } from '@potty/core/labels';
import { FEED_LENGTH } from '@potty/core/limits';
import { NOT_SURE_WHO, type EntryType, type Outcome } from '@potty/core/records';
import { formatClock, HOUR } from '@potty/core/time';
import dayjs from 'dayjs';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { RowGroup } from '@/components/controls/card';
import { EntryIcon } from '@/components/controls/entry-icon';
import { QuickTappable } from '@/components/controls/quick-tappable';
import { Text } from '@/components/controls/text';
import { TouchZone } from '@/components/controls/touch-guard';
import { uses12HourClock } from '@/lib/clock-style';
import { useLog } from '@/lib/hooks/use-log';
import { useNames } from '@/lib/hooks/use-names';
import { useMinute } from '@/lib/hooks/use-now';
import { useShownDogIds } from '@/lib/hooks/use-shown-dog-ids';
import type { SyncState } from '@/lib/log/snapshot';
import { space } from '@/theme';

/** At 3 a.m., last evening needs no date. */
const UNDATED_FOR = 18 * HOUR;

/** Plain values, so that a new entry renders one row and not five. */
interface FeedRowProps {
  id: string;
  type: EntryType;
  outcome: Outcome;
  time: string;
  /** Null when the time alone is clear. */
  day: string | null;
  timeWidth: number;
  title: string;
  author: string;
  syncState: SyncState;
}

const FeedRow = memo(function FeedRow(row: FeedRowProps): ReactNode {
  const { id, type, outcome, time, day, timeWidth, title, author, syncState } = row;
  return (
    <QuickTappable testID="feed-row" onPress={() => router.push(`/entry/${id}`)} style={styles.row}>
      <Text variant="tiny" color="quiet" maxFontSizeMultiplier={1.4} style={{ width: timeWidth }}>
        {day ? `${day}\n${time}` : time}
      </Text>
      <EntryIcon type={type} outcome={outcome} size={18} />
      <Text variant="smallStrong" maxFontSizeMultiplier={1.6} style={styles.title}>
        {title}
      </Text>
      <View style={styles.aside}>
        <Text variant="tiny" color="quiet" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {`by ${author}`}
        </Text>
        {syncState !== 'synced' && (
          <Text variant="tinyStrong" color={syncState === 'failed' ? 'danger' : 'quiet'} maxFontSizeMultiplier={1.4}>
            {syncState === 'failed' ? 'Failed' : 'Pending'}
          </Text>
        )}
      </View>
    </QuickTappable>
  );
});

export function Feed(): ReactNode {
  const shown = useShownDogIds();
  const recent = useLog((snapshot) => snapshot.recent);
  const names = useNames();
  const datedBefore = useMinute() - UNDATED_FOR;
  const hour12 = uses12HourClock();
  const timeWidth = (hour12 ? 58 : 42) * Math.min(useWindowDimensions().fontScale, 1.4);
  const several = shown.length > 1;
  const listed = several ? [...shown, NOT_SURE_WHO] : shown;
  const entries = recent.filter(({ dogId }) => listed.includes(dogId)).slice(0, FEED_LENGTH);

  return (
    <TouchZone meaning={entries.map(({ id }) => id).join()}>
      <RowGroup testID="feed">
        {entries.length === 0 && (
          <Text variant="small" color="quiet" centered style={styles.empty}>
            Nothing logged yet. Tap a button when it happens, or hold one to log it earlier.
          </Text>
        )}
        {entries.map(({ id, type, outcome, occurredAt, dogId, spotId, loggedBy, syncState }) => (
          <FeedRow
            key={id}
            {...{ id, type, outcome, timeWidth, syncState }}
            time={formatClock(occurredAt, hour12)}
            day={occurredAt < datedBefore ? dayjs(occurredAt).format('D MMM') : null}
            title={[several && names.dog(dogId), entryLabel({ type, outcome }), spotId && names.spot(spotId)]
              .filter(Boolean)
              .join(' · ')}
            author={names.member(loggedBy)}
          />
        ))}
      </RowGroup>
    </TouchZone>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
  title: { flex: 1 },
  aside: { maxWidth: '28%', alignItems: 'flex-end' },
  empty: { padding: space.lg },
});
