import { DAY } from './time';

const LONG_AGO_DAYS = 30;

export const FUTURE_TIME_MESSAGE = "The time can't be in the future";

/** An old time is allowed, but is more often a slip in the date picker. */
export function oldTimeWarning(occurredAt: number, now: number): string | null {
  return now - occurredAt > LONG_AGO_DAYS * DAY ? `That is more than ${LONG_AGO_DAYS} days ago. Check the date.` : null;
}
