import { router } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Download from 'lucide-react-native/icons/download';
import Lock from 'lucide-react-native/icons/lock';
import Timer from 'lucide-react-native/icons/timer';
import { type ReactNode, useState } from 'react';
import { RowGroup } from '@/components/controls/card';
import { ChoiceChips } from '@/components/controls/choice-chips';
import { ListRow } from '@/components/controls/list-row';
import { LogGapNotice } from '@/components/controls/log-gap-notice';
import { Screen } from '@/components/controls/screen';
import { SectionLabel } from '@/components/controls/section-label';
import { Text } from '@/components/controls/text';
import { DogChoice } from '@/components/dogs/dog-choice';
import { useDogFilter } from '@/components/dogs/use-dog-filter';
import { useFreePlan, usePremium } from '@/lib/billing/premium';
import { size, useColors } from '@/theme';
import { AccidentMap } from './accident-map';
import { EstimateCard } from './estimate-card';
import { PERIODS } from './insight-scope';
import { Trends } from './trends';

const EXPORT = { icon: Download, title: 'Export', detail: 'CSV or JSON, by date' };
const LOCKED = [
  { icon: Timer, title: 'Next-potty estimate', detail: 'From your own records', next: '/insights' },
  { icon: ChartColumn, title: 'Trends', detail: 'Success rate, and when accidents happen', next: '/insights' },
  { ...EXPORT, next: '/export' },
];

function LockedFeatures(): ReactNode {
  const colors = useColors();
  return (
    <>
      <SectionLabel>With Premium</SectionLabel>
      <RowGroup>
        {LOCKED.map(({ next, ...row }) => (
          <ListRow
            key={row.title}
            {...row}
            trailing={<Lock role="img" aria-label="Locked" size={size.icon} color={colors.quiet} />}
            onPress={() => router.push({ pathname: '/paywall', params: { next } })}
          />
        ))}
      </RowGroup>
    </>
  );
}

export function InsightsScreen(): ReactNode {
  const premium = usePremium();
  const free = useFreePlan();
  const [dogId, setDogId] = useDogFilter();
  const [dayCount, setDayCount] = useState<number | null>(7);
  return (
    <Screen tab title="Insights">
      <DogChoice offerAll withArchived label="Dog" value={dogId} onChange={setDogId} />
      <ChoiceChips label="Period" options={PERIODS} value={dayCount} onChange={setDayCount} />
      <LogGapNotice />
      <SectionLabel>Accident Map</SectionLabel>
      <AccidentMap dogId={dogId} dayCount={dayCount} />
      {free && <LockedFeatures />}
      {premium && (
        <>
          <EstimateCard dogId={dogId} />
          <Trends dogId={dogId} dayCount={dayCount} />
          <RowGroup>
            <ListRow {...EXPORT} onPress={() => router.push('/export')} />
          </RowGroup>
        </>
      )}
      <Text variant="caption" color="quiet" centered>
        Estimates and trends are averages of your family's own records. See a vet about any change in your dog's health.
      </Text>
    </Screen>
  );
}
