import { dayLabel, type HistoryItem } from '@potty/core/history';
import { formatClock, startOfDay } from '@potty/core/time';
import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactElement, type ReactNode, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/controls/empty-state';
import { ErrorNotice } from '@/components/controls/error-notice';
import { SectionLabel } from '@/components/controls/section-label';
import { useTabBarClearance } from '@/components/controls/tab-bar-metrics';
import { Text } from '@/components/controls/text';
import { TouchZone } from '@/components/controls/touch-guard';
import { uses12HourClock } from '@/lib/clock-style';
import { useLog } from '@/lib/hooks/use-log';
import { useLogQuery } from '@/lib/hooks/use-log-query';
import { useNames } from '@/lib/hooks/use-names';
import { useMinute } from '@/lib/hooks/use-now';
import { type HistoryQuery, readHistory } from '@/lib/log/read-history';
import type { LoggedEntry } from '@/lib/log/snapshot';
import { space } from '@/theme';
import { HistoryRow } from './history-row';
import { LIST_TUNING } from './list-tuning';

/** Little more than a screen, as a rare kind of entry is spread over many of the log's chunks. */
const FIRST_PAGE_LENGTH = 12;
const PAGE_LENGTH = 150;

const NO_MATCH = (
  <EmptyState icon={CalendarDays} title="Nothing matches" message="Choose another dog, type or date above." />
);
const NO_ENTRIES = (
  <EmptyState
    icon={CalendarDays}
    title="Nothing logged yet"
    message="Everything your family logs on Home appears here, day by day."
    action={{ label: 'Go to Home', onPress: () => router.navigate('/') }}
  />
);

function DayHeader({ label, totals }: { label: string; totals: string }): ReactNode {
  return (
    <View style={styles.day}>
      <SectionLabel style={styles.dayLabel}>{label}</SectionLabel>
      <Text testID="day-totals" variant="tiny" color="quiet" style={styles.totals}>
        {totals}
      </Text>
    </View>
  );
}

export function HistoryList({ query, header }: { query: HistoryQuery; header: ReactElement }): ReactNode {
  const [limit, setLimit] = useState(FIRST_PAGE_LENGTH);
  // Midnight moves with the phone's zone, so a new `today` regroups the days after travel too.
  const today = startOfDay(useMinute());
  const { data: page, error } = useLogQuery(['history', query, limit, today], (log) => readHistory(log, query, limit));
  const names = useNames();
  const showDog = useLog(({ dogs, archivedDogs }) => dogs.length + archivedDogs.length > 1);
  const hour12 = uses12HourClock();
  const paddingBottom = useTabBarClearance() + space.lg;

  const renderItem = ({ item: { key, ...item } }: { item: HistoryItem<LoggedEntry> }): ReactElement =>
    item.row ? (
      <HistoryRow {...item} time={formatClock(item.row.lead.occurredAt, hour12)} names={names} showDog={showDog} />
    ) : (
      <DayHeader label={dayLabel(item.day, today)} totals={item.totals} />
    );

  if (!page) return <ErrorNotice error={error} />;
  return (
    // A new entry at the top moves every row.
    <TouchZone meaning={page.items[1]?.key}>
      <FlatList
        {...LIST_TUNING}
        testID="history-list"
        data={page.items}
        renderItem={renderItem}
        ListHeaderComponent={header}
        ListEmptyComponent={Object.values(query).some(Boolean) ? NO_MATCH : NO_ENTRIES}
        onEndReached={() => page.count >= limit && setLimit(page.count + PAGE_LENGTH)}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      />
    </TouchZone>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingTop: space.xs },
  day: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingTop: space.lg,
    paddingBottom: space.sm,
  },
  dayLabel: { marginTop: 0 },
  totals: { paddingHorizontal: space.xs },
});
