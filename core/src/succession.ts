/** Who can become a family's creator, and when. */
import { DAY, MINUTE } from './time';

/** The server notes a phone's calls no more often than this. */
export const LAST_HEARD_STEP = 10 * MINUTE;
/** How long the creator's phone must have been silent before the heir can take the role. */
export const SILENT_DAYS = 30;

export function roleOpensAt(silentSince: number): number {
  return silentSince + SILENT_DAYS * DAY;
}
