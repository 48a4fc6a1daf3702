import { dayLabel } from './history';
import { DAY, formatClock, startOfDay } from './time';

const LONG_AGO_DAYS = 30;

export const FUTURE_TIME_MESSAGE = "The time can't be in the future";

/** An old time is allowed, but is more often a slip in the date picker. */
export function oldTimeWarning(occurredAt: number, now: number): string | null {
  return now - occurredAt > LONG_AGO_DAYS * DAY ? `That is more than ${LONG_AGO_DAYS} days ago. Check the date.` : null;
}

/** "Yesterday" or "Mon, Jun 8"; null for today. */
export function otherDayLabel(instant: number, now: number): string | null {
  const today = startOfDay(now);
  return instant < today ? dayLabel(startOfDay(instant), today) : null;
}

/** "At 09:45", "Yesterday at 23:50" or "From 10:00 to 10:45". */
export function whenLabel({ at, until }: { at: number; until?: number }, now: number, hour12: boolean): string {
  const day = otherDayLabel(at, now);
  const word = until === undefined ? 'At' : 'From';
  const clocks = (until === undefined ? [at] : [at, until]).map((instant) => formatClock(instant, hour12));
  return `${day ? `${day} ${word.toLowerCase()}` : word} ${clocks.join(' to ')}`;
}
