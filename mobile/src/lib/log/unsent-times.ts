/** Mends the times of unsent changes that a wrong clock made. What the server once had is left as it was. */
import { correctionOf } from '@potty/core/clocks';
import { MAX_CLOCK_LEAD } from '@potty/core/limits';
import { latestBelievable, mapTimes, timesOf } from '@potty/core/merge';
import type { Versioned } from '@potty/core/records';
import { MINUTE } from '@potty/core/time';
import { withRecord, type Change } from './change';
import { chunkNumber } from './chunk';
import { householdOf, reviseEntry } from './edits';
import type { Household } from './household';
import { readEntries } from './reads';
import type { LoggedEntry } from './snapshot';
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

function ownEntriesAfter(storedLog: StoredLog, time: number): LoggedEntry[] {
  return ownChangesAfter(storedLog, time)
    .flatMap(({ kind, record }) => (kind === 'entry' && storedLog.outbox.unsent.entries.get(record.id)) || [])
    .filter((entry) => !entry.deleted && entry.occurredAt > time);
}

/** They keep their order, also against the member's entries that stay: an end moved before its start would reopen a nap. */
async function moveBack(storedLog: StoredLog, entries: LoggedEntry[], shift: number, now: number): Promise<void> {
  const times = [...new Set(entries.map((entry) => entry.occurredAt))].sort((a, b) => a - b);
  if (times[0] === undefined) return;
  const { memberId } = householdOf(storedLog);
  const moving = new Set(entries);
  const nearby = await readEntries(storedLog, { from: Math.min(now, times[0]) + shift });
  const staying = nearby.filter((entry) => entry.loggedBy === memberId && !moving.has(entry));
  // Following one that is itself in the future would get them refused.
  const lastStaying =
    staying.find(({ occurredAt }) => occurredAt + times.length <= now + MAX_CLOCK_LEAD)?.occurredAt ?? 0;
  for (const entry of entries) {
    const place = times.indexOf(entry.occurredAt) + 1;
    const corrected = Math.min(entry.occurredAt + shift, now - times.length + place);
    const occurredAt = Math.max(corrected, lastStaying + place);
    if (occurredAt < entry.occurredAt) reviseEntry(storedLog, entry, { occurredAt }, now);
  }
}

/**
 * Nothing tells when a clock was set, so only unsent entries that are certainly wrong are moved: those in the future,
 * and those that got a correction which had already ceased to fit, at `steadySince`.
 */
export async function mendTimes(
  storedLog: StoredLog,
  clocks: Household['clocks'],
  serverTime: number,
  steadySince: number,
): Promise<void> {
  // No tap is moved on the word of a clock that may be the wrong one.
  if (clocks && clocks.wrong !== 'device') return;
  const known = householdOf(storedLog).clocks;
  const wasUncorrected = known && known.wrong !== 'device';
  const shift = wasUncorrected ? (clocks ?? known).serverLead : correctionOf(clocks) - correctionOf(known);
  const miscorrected = (shift === 0 ? [] : ownEntriesAfter(storedLog, steadySince - 1)).filter(
    // Putting a log back takes the serials, but not the proof that the server once had an entry.
    ({ serial, authorProof, imported }) => serial === null && !authorProof && !imported,
  );
  if (shift < 0) {
    const late = new Set([...miscorrected, ...ownEntriesAfter(storedLog, serverTime + MINUTE)]);
    return moveBack(storedLog, [...late], shift, serverTime);
  }
  for (const entry of miscorrected) reviseEntry(storedLog, entry, { occurredAt: entry.occurredAt + shift }, serverTime);
  await moveBack(storedLog, ownEntriesAfter(storedLog, serverTime + MAX_CLOCK_LEAD), 0, serverTime);
}
