/** Words for a phone whose copy of the log may not be whole. */
import dayjs from 'dayjs';
import { formatClock, MINUTE, startOfDay } from './time';

const A_WHILE = 15 * MINUTE;

export interface SyncRecord {
  firstSyncDone: boolean;
  caughtUpAt: number | null;
}

/** Null while the log can be taken as whole. The day is a date, since shared text may be read tomorrow. */
export function logGapText({ firstSyncDone, caughtUpAt }: SyncRecord, now: number, hour12: boolean): string | null {
  if (!firstSyncDone) return 'Entries may be missing: this phone does not have the whole log yet.';
  if (caughtUpAt === null) return 'Entries may be missing: this phone has not synced lately.';
  if (now - caughtUpAt < A_WHILE) return null;
  const day = caughtUpAt < startOfDay(now) ? dayjs(caughtUpAt).format('ddd, MMM D, ') : '';
  return `Entries may be missing: this phone has not synced since ${day}${formatClock(caughtUpAt, hour12)}.`;
}
