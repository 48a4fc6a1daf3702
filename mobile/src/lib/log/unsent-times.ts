/** Mends the times of unsent changes that a fast clock made. What the server once had is left as it was. */
import { MAX_CLOCK_LEAD } from '@potty/core/limits';
import { latestBelievable, mapTimes, timesOf } from '@potty/core/merge';
import type { Versioned } from '@potty/core/records';
import { MINUTE } from '@potty/core/time';
import { withRecord, type Change } from './change';
import { chunkNumber } from './chunk';
import { householdOf, reviseEntry } from './edits';
import { readEntries } from './reads';
import type { StoredLog } from './stored-log';

function ownChangesAfter({ outbox }: StoredLog, time: number): Change[] {
  return outbox.unsent.after(time).filter(({ putBack }) => !putBack);
}

async function syncedVersion(storedLog: StoredLog, { kind, record }: Change): Promise<Versioned | undefined> {
  if (kind !== 'entry') return householdOf(storedLog).roster[kind]?.find(({ id }) => id === record.id);
  if (record.serial === null) return undefined;
  return (await storedLog.synced.load([chunkNumber(record.serial)]))[0]?.get(record.id);
}

/**
 * The server counts an edit from the far future as made on arrival, so two such uploads that overtake each other would
 * swap their order. They get new times here instead, which still beat the server's version and all that this phone may
 * have sent. Returns the changes that are in order although they may still lie ahead of the server's clock.
 */
export async function redateFutureEdits(storedLog: StoredLog, serverTime: number): Promise<Change[]> {
  const { outbox } = storedLog;
  for (const change of ownChangesAfter(storedLog, latestBelievable(serverTime))) {
    const synced = await syncedVersion(storedLog, change);
    const limit = latestBelievable(serverTime, synced);
    if (change.record.updatedAt <= limit) continue;
    const times = [...new Set(outbox.versionsOf(change).flatMap(({ record }) => Object.values(timesOf(record))))];
    const future = times.filter((time) => time > limit).sort((a, b) => a - b);
    const beaten = [synced?.updatedAt ?? 0, ...times.filter((time) => time <= limit)];
    const first = Math.max(serverTime, Math.max(...beaten) + 1);
    const redate = (time: number): number => (time > limit ? first + future.indexOf(time) : time);
    outbox.rewrite(change, (version) => withRecord(version, mapTimes(version.record, redate)));
  }
  return ownChangesAfter(storedLog, latestBelievable(serverTime));
}

/**
 * Nothing tells when the clock went wrong, so only unsent entries that are plainly in the future are moved. They keep
 * their order, also against the member's entries that stay: an end moved before its start would reopen a nap.
 */
export async function bringBackFromFuture(storedLog: StoredLog, serverTime: number, shift: number): Promise<void> {
  const plainlyFuture = serverTime + (shift < 0 ? MINUTE : MAX_CLOCK_LEAD);
  const future = ownChangesAfter(storedLog, plainlyFuture)
    .flatMap(({ kind, record }) => (kind === 'entry' && storedLog.outbox.unsent.entries.get(record.id)) || [])
    .filter((entry) => !entry.deleted && entry.occurredAt > plainlyFuture);
  if (future.length === 0) return;
  const { memberId } = householdOf(storedLog);
  const nearby = await readEntries(storedLog, { from: serverTime + shift });
  const lastStaying = nearby.find((entry) => entry.loggedBy === memberId && !future.includes(entry))?.occurredAt ?? 0;
  const times = [...new Set(future.map((entry) => entry.occurredAt))].sort((a, b) => a - b);
  for (const entry of future) {
    const place = times.indexOf(entry.occurredAt) + 1;
    const corrected = Math.min(entry.occurredAt + shift, serverTime - times.length + place);
    const occurredAt = Math.max(corrected, lastStaying + place);
    if (occurredAt < entry.occurredAt) reviseEntry(storedLog, entry, { occurredAt }, serverTime);
  }
}
