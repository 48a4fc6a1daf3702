import { entryRows, rowText } from '@potty/core/entry-rows';
import { otherDayLabel } from '@potty/core/entry-time';
import { FEED_LENGTH } from '@potty/core/limits';
import { NOT_SURE_WHO, type EntryType, type Outcome } from '@potty/core/records';
import { formatClock } from '@potty/core/time';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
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
import { rowSyncState } from '@/lib/log/row-sync-state';
import type { SyncState } from '@/lib/log/snapshot';
import { space } from '@/theme';

const SMALL_TEXT_SCALE = 1.4;
const TIME_WIDTHS = { dated: 68, hour12: 58, hour24: 42 };

/** Plain values, so that a new entry draws one row and not five. */
interface FeedRowProps {
  id: string;
  type: EntryType;
  outcome: Outcome;
  time: string;
  timeWidth: number;
  title: string;
  details: string;
  syncState: SyncState;
}

function FeedRow({ id, type, outcome, time, timeWidth, title, details, syncState }: FeedRowProps): ReactNode {
  return (
    <QuickTappable testID="feed-row" onPress={() => router.push(`/entry/${id}`)} style={styles.row}>
      <Text variant="tiny" color="quiet" maxFontSizeMultiplier={SMALL_TEXT_SCALE} style={{ width: timeWidth }}>
        {time}
      </Text>
      <EntryIcon type={type} outcome={outcome} size={18} />
      <View style={styles.words}>
        <Text variant="smallStrong" maxFontSizeMultiplier={1.6} style={styles.title}>
          {title}
        </Text>
        <Text variant="tiny" color="quiet" maxFontSizeMultiplier={SMALL_TEXT_SCALE} style={styles.details}>
          {details}
        </Text>
        {syncState !== 'synced' && (
          <Text
            variant="tinyStrong"
            color={syncState === 'failed' ? 'danger' : 'quiet'}
            maxFontSizeMultiplier={SMALL_TEXT_SCALE}
          >
            {syncState === 'failed' ? 'Failed' : 'Pending'}
          </Text>
        )}
      </View>
    </QuickTappable>
  );
}

export function Feed(): ReactNode {
  const shown = useShownDogIds();
  const recent = useLog((snapshot) => snapshot.recent);
  const names = useNames();
  const now = useMinute();
  const { fontScale } = useWindowDimensions();
  const hour12 = uses12HourClock();
  const entries = recent.filter(({ dogId }) => dogId === NOT_SURE_WHO || shown.includes(dogId));
  const rows = entryRows(entries).slice(0, FEED_LENGTH);
  const days = rows.map(({ lead }) => otherDayLabel(lead.occurredAt, now));
  const widest = days.some(Boolean) ? 'dated' : hour12 ? 'hour12' : 'hour24';

  return (
    <TouchZone meaning={rows.map(({ lead }) => lead.id).join()}>
      <RowGroup testID="feed">
        {rows.length === 0 && (
          <Text variant="small" color="quiet" centered style={styles.empty}>
            Nothing logged yet. Tap a button when it happens, or hold one to log it earlier.
          </Text>
        )}
        {rows.map((row, i) => {
          const { id, type, outcome, occurredAt, dogId } = row.lead;
          const { dogs, event, spot, ended, author } = rowText(row, names);
          const namesDogs = shown.length > 1 || dogId === NOT_SURE_WHO;
          return (
            <FeedRow
              key={id}
              {...{ id, type, outcome }}
              time={[days[i], formatClock(occurredAt, hour12)].filter(Boolean).join('\n')}
              timeWidth={TIME_WIDTHS[widest] * Math.min(fontScale, SMALL_TEXT_SCALE)}
              title={[namesDogs && dogs, event, spot].filter(Boolean).join(' · ')}
              details={ended ? `${ended} · ${author}` : author}
              syncState={rowSyncState(row)}
            />
          );
        })}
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
    paddingVertical: space.sm,
  },
  // What doesn't fit beside the title goes under it, uncut.
  words: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  title: { flexGrow: 1, maxWidth: '100%' },
  details: { maxWidth: '100%' },
  empty: { padding: space.lg },
});
