import { MAX_CLOCK_LEAD } from '@potty/core/limits';
import { MINUTE, SECOND } from '@potty/core/time';
import type { StoredLog } from '../log/stored-log';
import { householdOf, reviseEntry } from '../log/edits';
import { readEntries } from '../log/reads';
import { updateHousehold } from './merge';

/** A slower round trip says too little about when the server read its clock. */
const PRECISION = 10 * SECOND;

export interface ClockSample {
  /** By the device's clock. */
  sentAt: number;
  receivedAt: number;
  serverTime: number;
}

export async function learnServerClock(
  storedLog: StoredLog,
  { sentAt, receivedAt, serverTime }: ClockSample,
): Promise<void> {
  if (Math.abs(receivedAt - sentAt) > PRECISION) return;
  const measured = Math.round(serverTime - (sentAt + receivedAt) / 2);
  const clockOffset = Math.abs(measured) > MINUTE ? measured : 0;
  const shift = clockOffset - householdOf(storedLog).clockOffset;
  if (Math.abs(shift) > PRECISION) updateHousehold(storedLog, { clockOffset });
  await bringBackFromFuture(storedLog, serverTime, shift < -PRECISION ? shift : 0);
}

/**
 * Nothing tells when the clock went wrong, so only unsent entries that are plainly in the future are moved. They keep
 * their order, also against the member's entries that stay: an end moved before its start would reopen a nap.
 */
async function bringBackFromFuture(storedLog: StoredLog, serverTime: number, shift: number): Promise<void> {
  const plainlyFuture = serverTime + (shift < 0 ? MINUTE : MAX_CLOCK_LEAD);
  const future = [...storedLog.outbox.entries().values()].filter(
    (entry) => !entry.deleted && entry.occurredAt > plainlyFuture,
  );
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
  storedLog.entriesChanged = true;
}
