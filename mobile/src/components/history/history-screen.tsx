import { startOfDay } from '@potty/core/time';
import { useMutation } from '@tanstack/react-query';
import dayjs from 'dayjs';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import ShareIcon from 'lucide-react-native/icons/share';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/controls/button';
import { ChoiceChips } from '@/components/controls/choice-chips';
import { DateField } from '@/components/controls/date-field';
import { ErrorNotice } from '@/components/controls/error-notice';
import { IconButton } from '@/components/controls/icon-button';
import { LogGapNotice } from '@/components/controls/log-gap-notice';
import { Notice } from '@/components/controls/notice';
import { Screen } from '@/components/controls/screen';
import { dayOf } from '@/components/controls/wall-clock';
import { DogChoice } from '@/components/dogs/dog-choice';
import { useDogFilter } from '@/components/dogs/use-dog-filter';
import { AddMissedLink } from '@/components/home/add-missed-link';
import { AdSlot } from '@/components/premium/ad-slot';
import { useLog } from '@/lib/hooks/use-log';
import { phone } from '@/lib/this-phone';
import { space } from '@/theme';
import { TYPE_CHOICES, TYPE_FILTERS } from './history-filters';
import { HistoryList } from './history-list';
import { shareToday } from './share-today';

export function HistoryScreen(): ReactNode {
  const hasDog = useLog(({ dogs, archivedDogs }) => dogs.length + archivedDogs.length > 0);
  const hasDogOnHome = useLog(({ dogs }) => dogs.length > 0);
  const [dogId, setDogId] = useDogFilter();
  const [filter, setFilter] = useState('All');
  const [lastDay, setLastDay] = useState<string | null>(null);
  const sharing = useMutation({ mutationFn: () => shareToday(dogId) });

  const actions = hasDog && (
    <>
      <IconButton
        icon={CalendarSearch}
        label="Jump to date"
        color="accent"
        aria-expanded={lastDay !== null}
        onPress={() => setLastDay(lastDay ? null : dayOf(phone.log.now()))}
      />
      <Button
        kind="link"
        icon={ShareIcon}
        label="Share today"
        maxFontSizeMultiplier={1.4}
        onPress={() => sharing.mutate()}
        style={styles.share}
      />
    </>
  );
  const header = (
    <View style={styles.header}>
      {hasDogOnHome && <AddMissedLink dogId={dogId} />}
      <LogGapNotice />
      <AdSlot />
    </View>
  );
  const to = lastDay ? startOfDay(dayjs(lastDay).valueOf(), 1) : undefined;

  return (
    <Screen tab title="History" scroll={false} action={actions}>
      <View style={styles.filters}>
        <DogChoice offerAll withArchived label="Dog" value={dogId} onChange={setDogId} />
        <ChoiceChips scroll label="Type" options={TYPE_CHOICES} value={filter} onChange={setFilter} />
        {lastDay && (
          <DateField
            label="This day and earlier"
            value={lastDay}
            onChange={setLastDay}
            onClear={() => setLastDay(null)}
          />
        )}
        <ErrorNotice error={sharing.error} />
        {sharing.data === 'copied' && (
          <Notice tone="good" action={{ label: 'OK', onPress: sharing.reset }}>
            Copied. Paste today's log into a message.
          </Notice>
        )}
      </View>
      {/* Another filter is another list, which starts at its top. */}
      <HistoryList
        key={`${dogId} ${filter} ${lastDay}`}
        query={{ ...TYPE_FILTERS.get(filter), dogId, to }}
        header={header}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  share: { flexShrink: 1, marginRight: -space.sm },
  filters: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.sm },
  header: { gap: space.sm },
});
