import { CLOCK_TOLERANCE, type WrongClock } from '@potty/core/clocks';
import { SECOND } from '@potty/core/time';
import type { Household } from '../log/household';
import type { SyncableLog } from '../log/syncable-log';

/** A slower round trip says too little about when the server read its clock. */
const PRECISION = 10 * SECOND;

export interface ClockSample {
  /** By the device's clock. */
  sentAt: number;
  receivedAt: number;
  serverTime: number;
  /** What the family's other phones say, if the two differ. */
  wrongClock?: WrongClock;
}

function compareClocks(known: Household['clocks'], sample: ClockSample): Household['clocks'] {
  const { sentAt, receivedAt, serverTime, wrongClock = 'unknown' } = sample;
  const serverLead = Math.round(serverTime - (sentAt + receivedAt) / 2);
  if (Math.abs(serverLead) <= CLOCK_TOLERANCE) return null;
  if (!known || Math.abs(serverLead - known.serverLead) > PRECISION) {
    return { serverLead, wrong: wrongClock, checkedAt: receivedAt };
  }
  // A server that restarts forgets what the phones said.
  const wrong = wrongClock === 'unknown' ? known.wrong : wrongClock;
  const checkedAt = Math.abs(receivedAt - known.checkedAt) > CLOCK_TOLERANCE ? receivedAt : known.checkedAt;
  return { ...known, wrong, checkedAt };
}

export async function learnServerClock(log: SyncableLog, sample: ClockSample): Promise<void> {
  if (Math.abs(sample.receivedAt - sample.sentAt) > PRECISION) return;
  await log.setClocks(compareClocks(log.household?.clocks ?? null, sample), sample.serverTime);
}
