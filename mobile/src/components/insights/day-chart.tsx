import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import type { ColorName } from '@/theme';
import { BarChart } from './bar-chart';

/** A day without potties has no value. */
interface Point {
  day: number;
  value: number | null;
}

interface DayChartProps {
  title: string;
  points: readonly Point[];
  top: number;
  unit?: string;
  color: ColorName;
}

const MOST_LABELLED_DAYS = 7;

export function valueText(value: number | null, unit = ''): string {
  return value === null ? '—' : `${value}${unit}`;
}

const dateOf = ({ day }: Point): string => dayjs(day).format('MMM D');

/** A week labels every bar, and a longer time has a scale. Screen readers hear every day. */
export function DayChart({ points, unit = '', ...chart }: DayChartProps): ReactNode {
  const isWeek = points.length <= MOST_LABELLED_DAYS;
  const place = isWeek ? 'centred' : 'ends';
  const values = points.map(({ value }) => value);
  const spoken = points.map((point) => `${dateOf(point)}: ${point.value === null ? 'no potties' : point.value + unit}`);
  const days = isWeek
    ? points.map(({ day }) => dayjs(day).format('ddd'))
    : [...points.slice(0, 1), ...points.slice(-1)].map(dateOf);
  return (
    <BarChart
      {...chart}
      spoken={spoken.join(', ')}
      values={values}
      above={{ place, texts: (isWeek ? values : [chart.top]).map((value) => valueText(value, unit)) }}
      below={{ place, texts: days }}
      footnote={values.includes(null) ? 'A dash is a day with no potties logged.' : undefined}
    />
  );
}
