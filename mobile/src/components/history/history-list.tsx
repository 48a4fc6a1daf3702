import { dayLabel, type HistoryItem, historyItems } from '@potty/core/history';
import { formatClock, startOfDay } from '@potty/core/time';
import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { EmptyState } from '@/components/controls/empty-state';
import { ErrorNotice } from '@/components/controls/error-notice';
import { SectionLabel } from '@/components/controls/section-label';
import { useTabBarClearance } from '@/components/controls/tab-bar-metrics';
import { AdSlot } from '@/components/premium/ad-slot';
import { uses12HourClock } from '@/lib/clock-style';
import { useLog } from '@/lib/hooks/use-log';
import { useLogQuery } from '@/lib/hooks/use-log-query';
import { useNames } from '@/lib/hooks/use-names';
import { useMinute } from '@/lib/hooks/use-now';
import type { EntryQuery } from '@/lib/log/reads';
import type { LoggedEntry } from '@/lib/log/snapshot';
import { space } from '@/theme';
import { HistoryRow } from './history-row';

const PAGE_LENGTH = 150;

const NO_MATCH = <EmptyState icon={CalendarDays} title="Nothing matches" message="Choose another dog or type above." />;
const NO_ENTRIES = (
  <EmptyState
    icon={CalendarDays}
    title="Nothing logged yet"
    message="Everything your family logs on Home appears here, day by day."
    action={{ label: 'Go to Home', onPress: () => router.navigate('/') }}
  />
);

export function HistoryList({ dogId, types }: Pick<EntryQuery, 'dogId' | 'types'>): ReactNode {
  const [limit, setLimit] = useState(PAGE_LENGTH);
  const { data: entries, error } = useLogQuery(['history', dogId, types, limit], (log) =>
    log.read({ dogId, types, limit }),
  );
  const names = useNames();
  const showDog = useLog(({ dogs }) => dogs.length > 1);
  const hour12 = uses12HourClock();
  const paddingBottom = useTabBarClearance() + space.lg;
  // Midnight moves with the phone's zone, so a new `today` regroups the days after travel too.
  const today = startOfDay(useMinute());
  const list = useMemo(() => ({ today, items: historyItems(entries ?? []) }), [entries, today]);

  const renderItem = useCallback(
    ({ item: { key, ...item } }: { item: HistoryItem<LoggedEntry> }) =>
      item.entry ? (
        <HistoryRow {...item} time={formatClock(item.entry.occurredAt, hour12)} names={names} showDog={showDog} />
      ) : (
        <SectionLabel style={styles.day}>{dayLabel(item.day, today)}</SectionLabel>
      ),
    [hour12, names, showDog, today],
  );

  if (!entries) return <ErrorNotice error={error} />;
  return (
    <FlatList
      testID="history-list"
      data={list.items}
      renderItem={renderItem}
      ListHeaderComponent={AdSlot}
      ListEmptyComponent={dogId || types ? NO_MATCH : NO_ENTRIES}
      onEndReached={() => entries.length === limit && setLimit(limit + PAGE_LENGTH)}
      onEndReachedThreshold={4}
      initialNumToRender={8}
      maxToRenderPerBatch={2}
      updateCellsBatchingPeriod={16}
      windowSize={3}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingTop: space.xs },
  day: { marginTop: 0, paddingTop: space.lg, paddingBottom: space.sm },
});
