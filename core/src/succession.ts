/** Who can become a family's creator, and when. */
import type { PhonesReply } from './access-api';
import { DAY, formatAgo, MINUTE } from './time';

/** The server notes a phone's calls no more often than this. */
export const LAST_HEARD_STEP = 5 * MINUTE;
/** How long the creator's phone must have been silent before the heir can take the role. */
export const SILENT_DAYS = 30;

export function roleOpensAt(silentSince: number): number {
  return silentSince + SILENT_DAYS * DAY;
}

/** Null for a member whom the server did not list. */
export function describeSilence({ phones, serverTime }: PhonesReply, memberId: string): string | null {
  const lastHeardAt = phones.find((phone) => phone.memberId === memberId)?.lastHeardAt;
  if (lastHeardAt === undefined) return null;
  if (lastHeardAt === null) return 'Not heard from since the server was updated';
  const silence = serverTime - lastHeardAt;
  // A phone in use is noted again within a minute of the step.
  return silence <= LAST_HEARD_STEP + MINUTE ? 'Heard from just now' : `Last heard from ${formatAgo(silence)}`;
}
