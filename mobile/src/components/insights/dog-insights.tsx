import { estimatePotty, estimateSince } from '@potty/core/estimate';
import { startOfDay } from '@potty/core/time';
import { periodStart, pottyTrend } from '@potty/core/trends';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChoiceChips } from '@/components/controls/choice-chips';
import { ErrorNotice } from '@/components/controls/error-notice';
import { SectionLabel } from '@/components/controls/section-label';
import { DogChoice } from '@/components/dogs/dog-choice';
import { useDogFilter } from '@/components/dogs/use-dog-filter';
import { useLog } from '@/lib/hooks/use-log';
import { useLogQuery } from '@/lib/hooks/use-log-query';
import { useNames } from '@/lib/hooks/use-names';
import { useMinute } from '@/lib/hooks/use-now';
import { useShownDogIds } from '@/lib/hooks/use-shown-dog-ids';
import { settingsOf } from '@/lib/reminders/preferences';
import { space } from '@/theme';
import { EstimateCard } from './estimate-card';
import { TrendCards } from './trend-cards';

const PERIODS = [7, 30].map((value) => ({ value, label: `${value} days` }));

/** The premium part, for one dog: at first the one that Home shows. */
export function DogInsights(): ReactNode {
  const [chosenId, setDogId] = useDogFilter();
  const dogs = useLog((snapshot) => snapshot.dogs);
  const preferences = useLog((snapshot) => snapshot.preferences);
  const [homeId] = useShownDogIds();
  const dogId = chosenId ?? homeId;
  const [dayCount, setDayCount] = useState(7);
  const names = useNames();
  const now = useMinute();
  const from = Math.min(periodStart(now, dayCount), startOfDay(estimateSince(now)));
  // The answer repeats its question: the last one stays on screen while the next is read.
  const { data, error } = useLogQuery(['potties', dogId, dayCount, from], async (log) =>
    dogId ? { dogId, dayCount, potties: await log.read({ dogId, from, types: ['pee', 'poop'] }) } : null,
  );
  return (
    <View testID="dog-insights" style={styles.section}>
      <ErrorNotice error={error} />
      {data && (
        <>
          <SectionLabel>Next potty</SectionLabel>
          <DogChoice label="Dog for the estimate and trends" value={dogId} onChange={setDogId} />
          <EstimateCard
            name={names.dog(data.dogId)}
            estimate={estimatePotty(data.potties, settingsOf({ dogs, preferences }, data.dogId), now)}
            now={now}
          />
          <SectionLabel>{names.dog(data.dogId)}'s trends</SectionLabel>
          <ChoiceChips label="Period for the trends" options={PERIODS} value={dayCount} onChange={setDayCount} />
          <TrendCards trend={pottyTrend(data.potties, data.dayCount, now)} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: space.sm } });
