/**
 * The server counts a far-future `updatedAt` as an edit made on arrival, so two such uploads that overtake each other
 * would swap their order. A phone therefore never sends one: it asks the server's time first, and stamps it again.
 */
import { MAX_CLOCK_LEAD } from '@potty/core/limits';
import { SECOND } from '@potty/core/time';
import type { Change } from '../log/change';
import type { StoredLog } from '../log/stored-log';
import { householdOf } from '../log/edits';
import { chunkNumber } from '../log/chunk';

/** Edits of a version at the very limit step past it, a millisecond each. */
const ROOM_FOR_EDITS = SECOND;

export function isSafeToSend({ record }: Change, lastServerTime: number): boolean {
  return record.updatedAt <= lastServerTime + MAX_CLOCK_LEAD + ROOM_FOR_EDITS;
}

async function syncedVersion(storedLog: StoredLog, change: Change): Promise<{ updatedAt: number } | undefined> {
  const { id } = change.record;
  if (change.kind !== 'entry') {
    const { dogs, spots } = householdOf(storedLog);
    return [...dogs, ...spots].find((record) => record.id === id);
  }
  const { serial } = change.record;
  return serial === null ? undefined : (await storedLog.synced.load([chunkNumber(serial)]))[0]?.get(id);
}

/** The new stamp still beats the server's version, and every version that this phone may have sent. */
export async function restampFutureChanges(storedLog: StoredLog, serverTime: number): Promise<void> {
  const isSafe = (change: Change): boolean => isSafeToSend(change, serverTime);
  for (const winner of storedLog.outbox.latest().filter((change) => !isSafe(change))) {
    const { id } = winner.record;
    const maybeSent = storedLog.outbox.versions(id).filter(isSafe);
    const beaten = [await syncedVersion(storedLog, winner), ...maybeSent.map(({ record }) => record)];
    let updatedAt = Math.max(serverTime, ...beaten.map((record) => (record?.updatedAt ?? 0) + 1));
    // Older versions are stamped too, in order. Dropped, they could go before the one that replaces them is stored.
    storedLog.outbox.rewrite(id, (change) =>
      isSafe(change) ? change : ({ ...change, record: { ...change.record, updatedAt: updatedAt++ } } as Change),
    );
    storedLog.entriesChanged = true;
  }
}
