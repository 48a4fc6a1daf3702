import { nextUpdatedAt } from '@potty/core/conflict';
import { MAX_CLOCK_LEAD } from '@potty/core/limits';

/**
 * The sent version as it competes with the stored one. A far-future `updatedAt` would beat every honest edit until
 * that time, so such a version counts as an edit made just now instead.
 */
export function withBelievableTime<Version extends { updatedAt: number }>(
  sent: Version,
  stored: Version | undefined,
  now: number,
  compare: (a: Version, b: Version) => number,
): Version {
  if (sent.updatedAt <= now + MAX_CLOCK_LEAD) return sent;
  if (!stored) return { ...sent, updatedAt: now };
  // Edits of a version at the very limit step past it, and must keep their order.
  if (sent.updatedAt <= stored.updatedAt + 1) return sent;
  const repeated = { ...sent, updatedAt: stored.updatedAt };
  return compare(repeated, stored) === 0 ? repeated : { ...sent, updatedAt: nextUpdatedAt(stored, now) };
}
