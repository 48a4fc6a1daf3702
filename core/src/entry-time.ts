import { DAY } from './time';

export const FUTURE_TIME_MESSAGE = "The time can't be in the future";

/** An old time is allowed, but is more often a slip in the date picker. */
export function oldTimeWarning(occurredAt: number, now: number): string | null {
  return now - occurredAt > 30 * DAY ? 'That is more than 30 days ago. Check the date.' : null;
}
