/** Success rate and accidents, by the phone's local calendar day. */
import { isPotty, type Entry, type Outcome } from './records';
import { startOfDay } from './time';

const RESULTS: Partial<Record<Outcome, keyof PottyCount>> = { outside: 'outside', accident: 'accidents' };
const LEAST_DATED_DAYS = 14;

export interface PottyCount {
  outside: number;
  accidents: number;
}

export interface Trend {
  /** Oldest first. */
  days: (PottyCount & { day: number })[];
  total: PottyCount;
}

/** "7 days" is today and the six before. */
export function periodStart(now: number, dayCount: number): number {
  return startOfDay(now, 1 - dayCount);
}

/** In whole percent, or null with no potties. Rounding never hides the only accident or the only success. */
export function successRate({ outside, accidents }: PottyCount): number | null {
  if (outside + accidents === 0) return null;
  const percent = Math.round((100 * outside) / (outside + accidents));
  return Math.min(accidents > 0 ? 99 : 100, Math.max(outside > 0 ? 1 : 0, percent));
}

/** Takes live entries, of any type and age, in any order. */
export function pottyTrend(entries: readonly Entry[], dayCount: number, now: number): Trend {
  const days = Array.from({ length: dayCount }, (_, index) => ({
    day: periodStart(now, dayCount - index),
    outside: 0,
    accidents: 0,
  }));
  const byStart = new Map(days.map((counts) => [counts.day, counts]));
  const total = { outside: 0, accidents: 0 };
  for (const entry of entries) {
    const result = isPotty(entry) && RESULTS[entry.outcome];
    const counts = result && byStart.get(startOfDay(entry.occurredAt));
    if (!counts) continue;
    counts[result]++;
    total[result]++;
  }
  return { days, total };
}

/** From the first day with a potty, but more than a week: a week's chart names weekdays, and these may be long past. */
export function withoutEmptyStart(days: Trend['days']): Trend['days'] {
  const first = days.findIndex((counts) => successRate(counts) !== null);
  return days.slice(Math.min(first < 0 ? Infinity : first, days.length - LEAST_DATED_DAYS));
}
