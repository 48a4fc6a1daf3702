import { MINUTE, SECOND } from '@potty/core/time';
import type { Contents } from '../log/contents';
import { householdOf, reviseEntry } from '../log/edits';
import { updateHousehold } from './merge';

/** A slower round trip says too little about when the server read its clock. */
const PRECISION = 10 * SECOND;

export interface ClockSample {
  /** By the device's clock. */
  sentAt: number;
  receivedAt: number;
  serverTime: number;
}

export function learnServerClock(contents: Contents, { sentAt, receivedAt, serverTime }: ClockSample): void {
  if (Math.abs(receivedAt - sentAt) > PRECISION) return;
  const measured = Math.round(serverTime - (sentAt + receivedAt) / 2);
  const clockOffset = Math.abs(measured) > MINUTE ? measured : 0;
  const shift = clockOffset - householdOf(contents).clockOffset;
  if (Math.abs(shift) <= PRECISION) return;
  updateHousehold(contents, { clockOffset });

  // Nothing tells when the clock went wrong, so only entries that are plainly in the future are moved.
  for (const entry of contents.outbox.entries().values()) {
    if (shift > 0 || entry.occurredAt <= serverTime + MINUTE) continue;
    reviseEntry(contents, entry, { occurredAt: Math.min(entry.occurredAt + shift, serverTime) }, serverTime);
    contents.entriesChanged = true;
  }
}
