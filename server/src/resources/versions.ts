import { latestBelievable, mapTimes, nextUpdatedAt, revise } from '@potty/core/merge';
import type { Versioned } from '@potty/core/records';

/**
 * The sent version as it competes with the stored one. A far-future time would beat every honest edit until then, so
 * it counts as an edit made just now instead.
 */
export function withBelievableTimes<Version extends Versioned>(
  kind: string,
  sent: Version,
  stored: Version | undefined,
  now: number,
): Version {
  const limit = latestBelievable(now, stored);
  if (sent.updatedAt <= limit) return sent;
  const isRepeat = stored && revise(kind, stored, sent, now).updatedAt === stored.updatedAt;
  if (isRepeat) return stored;
  return mapTimes(sent, (time) => (time <= limit ? time : stored ? nextUpdatedAt(stored, now) : now));
}
