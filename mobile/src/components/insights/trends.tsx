import { accidentTiming, type AccidentTiming, LONGEST_WAIT } from '@potty/core/accident-timing';
import { startOfDay } from '@potty/core/time';
import { periodStart, type PottyCount, pottyTrend, type Trend, withoutEmptyStart } from '@potty/core/trends';
import type { ReactNode } from 'react';
import { ErrorNotice } from '@/components/controls/error-notice';
import { Notice } from '@/components/controls/notice';
import { SectionLabel } from '@/components/controls/section-label';
import { useLogQuery } from '@/lib/hooks/use-log-query';
import { useNames } from '@/lib/hooks/use-names';
import { useMinute } from '@/lib/hooks/use-now';
import type { Log } from '@/lib/log/log';
import { AccidentTimingCard } from './accident-timing-card';
import type { InsightScope } from './insight-scope';
import { TrendCards } from './trend-cards';

/** As many bars as a phone can tell apart. */
const MOST_CHARTED_DAYS = 90;

interface TrendFigures extends InsightScope {
  trend: Trend;
  timing: AccidentTiming;
  /** The totals cover more days than the charts. */
  isCut: boolean;
}

const sum = ({ outside, accidents }: PottyCount): number => outside + accidents;

async function readFigures(log: Log, { dogId, dayCount }: InsightScope, today: number): Promise<TrendFigures> {
  // All time ends with the last potty, so that a dog that has left still has its charts.
  const [latest] = dayCount === null ? await log.read({ dogId, types: ['pee', 'poop'], limit: 1 }) : [];
  const end = latest?.occurredAt ?? today;
  const from = periodStart(end, dayCount ?? MOST_CHARTED_DAYS);
  const entries = await log.read({ dogId, from: from - LONGEST_WAIT });
  const trend = pottyTrend(entries, dayCount ?? MOST_CHARTED_DAYS, end);
  const figures = { dogId, dayCount, trend, timing: accidentTiming(entries, from), isCut: false };
  if (dayCount !== null) return figures;
  const { outside, accidents } = await log.count({ dogId });
  const total = { outside, accidents: Object.values(accidents).reduce((all, count) => all + count, 0) };
  const isCut = sum(total) > sum(trend.total);
  return { ...figures, isCut, trend: { total, days: isCut ? trend.days : withoutEmptyStart(trend.days) } };
}

export function Trends({ dogId, dayCount }: InsightScope): ReactNode {
  const names = useNames();
  const today = startOfDay(useMinute());
  const { data, error } = useLogQuery(['trends', dogId, dayCount, today], (log) =>
    readFigures(log, { dogId, dayCount }, today),
  );
  if (!data) return <ErrorNotice error={error} />;
  return (
    <>
      <SectionLabel>{data.dogId ? `${names.dog(data.dogId)}'s trends` : 'Trends'}</SectionLabel>
      {data.isCut && (
        <Notice>{`The two totals cover all time. The charts and times cover the log's last ${MOST_CHARTED_DAYS} days.`}</Notice>
      )}
      <TrendCards trend={data.trend} dayCount={data.dayCount} />
      <SectionLabel>When accidents happen</SectionLabel>
      <AccidentTimingCard timing={data.timing} />
    </>
  );
}
