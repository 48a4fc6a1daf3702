/** Who can become a family's creator, and when. */
import { DAY, formatAgo, MINUTE } from './time';

/** The server notes a phone's calls no more often than this. */
export const LAST_HEARD_STEP = 5 * MINUTE;
/** How long the creator's phone must have been silent before the heir can take the role. */
export const SILENT_DAYS = 30;

export function roleOpensAt(silentSince: number): number {
  return silentSince + SILENT_DAYS * DAY;
}

export function describeSilence(milliseconds: number): string {
  // A phone in use is noted again within a minute of the step.
  return milliseconds <= LAST_HEARD_STEP + MINUTE
    ? 'Heard from just now'
    : `Last heard from ${formatAgo(milliseconds)}`;
}
