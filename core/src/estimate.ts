/** The premium estimate: the mean daytime gap between one dog's potty breaks. */
import { ONE_TRIP } from './limits';
import { nightsBetween, type NightSettings } from './night-window';
import { isPotty, type Entry } from './records';
import { DAY, HOUR, MINUTE } from './time';

export const ESTIMATE_DAYS = 14;
export const MIN_ESTIMATE_GAPS = 10;
const MIN_REMINDER_MINUTES = 20;
const MAX_REMINDER_MINUTES = 240;
const NIGHT_MARGIN = 3 * HOUR;

export interface Estimate {
  gapCount: number;
  /** In whole minutes. Null, like the two below, while there are too few gaps. */
  meanMinutes: number | null;
  /** The mean, kept between 20 and 240: what "Use estimate" puts in place of the fixed interval. */
  reminderMinutes: number | null;
  /** The last potty plus the mean. It may have passed. */
  nextPottyAt: number | null;
}

/** The oldest instant that the estimate looks at. */
export function estimateSince(now: number): number {
  return now - ESTIMATE_DAYS * DAY;
}

/** Takes one dog's entries, of any type and age, in any order. */
export function estimatePotty(entries: readonly Entry[], night: NightSettings, now: number): Estimate {
  const since = estimateSince(now);
  const times = entries
    .filter((entry) => isPotty(entry) && !entry.deleted && entry.occurredAt >= since)
    .map((entry) => entry.occurredAt)
    .sort((a, b) => a - b);
  // A pee and a poop on one trip are one break. As two, they would add a gap of zero and halve the mean.
  const breaks = times.filter((time, index) => time - (times[index - 1] ?? -Infinity) > ONE_TRIP);

  const nights = nightsBetween(since - NIGHT_MARGIN, now + DAY, night);
  const gaps = breaks.flatMap((to, index) => {
    const from = breaks[index - 1];
    if (from === undefined) return [];
    return nights.some(({ start, end }) => to > start - NIGHT_MARGIN && from < end + NIGHT_MARGIN) ? [] : [to - from];
  });

  const last = times.at(-1);
  if (last === undefined || gaps.length < MIN_ESTIMATE_GAPS) {
    return { gapCount: gaps.length, meanMinutes: null, reminderMinutes: null, nextPottyAt: null };
  }
  const meanMinutes = Math.round(gaps.reduce((sum, gap) => sum + gap, 0) / gaps.length / MINUTE);
  return {
    gapCount: gaps.length,
    meanMinutes,
    reminderMinutes: Math.min(MAX_REMINDER_MINUTES, Math.max(MIN_REMINDER_MINUTES, meanMinutes)),
    nextPottyAt: last + meanMinutes * MINUTE,
  };
}
