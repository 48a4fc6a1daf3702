/** A phone and the server cannot tell by themselves whose clock is wrong. The family's other phones decide it. */
import { MAX_CLOCK_LEAD } from './limits';
import { formatDuration, MINUTE } from './time';

/** Clocks that are this close agree. */
export const CLOCK_TOLERANCE = MINUTE;
/** How far a batch's `sentAt` may be from the server's clock: the tolerance, and as much again for its journey. */
export const SENT_AT_TOLERANCE = 2 * CLOCK_TOLERANCE;

export const WRONG_CLOCKS = ['device', 'server', 'unknown'] as const;
export type WrongClock = (typeof WRONG_CLOCKS)[number];

export interface ClockDifference {
  /** How far the server's clock is ahead of the device's. */
  serverLead: number;
  wrong: WrongClock;
}

/** A phone's clock, as the server saw it `age` ago. */
export interface ClockReading {
  serverLead: number;
  age: number;
}

export function clocksAgree(lead: number, otherLead = 0): boolean {
  return Math.abs(lead - otherLead) <= CLOCK_TOLERANCE;
}

export function whichClockIsWrong(serverLead: number, otherPhones: readonly ClockReading[]): WrongClock {
  // If the server's clock has jumped ahead by this much, an older reading may be from before the jump.
  const backsServer = (other: ClockReading): boolean =>
    clocksAgree(other.serverLead) && (serverLead < 0 || other.age < serverLead - CLOCK_TOLERANCE);
  if (otherPhones.some(backsServer)) return 'device';
  return otherPhones.some((other) => !clocksAgree(other.serverLead) && clocksAgree(serverLead, other.serverLead))
    ? 'server'
    : 'unknown';
}

/** What to add to the device's clock. Nothing, unless it is known to be the wrong one. */
export function correctionOf(difference: ClockDifference | null): number {
  return difference?.wrong === 'device' ? difference.serverLead : 0;
}

/** Null when the difference is small, or is being corrected. */
export function clockDifferenceText(difference: ClockDifference | null): string | null {
  if (!difference || difference.wrong === 'device' || Math.abs(difference.serverLead) <= MAX_CLOCK_LEAD) return null;
  const { serverLead, wrong } = difference;
  const size = formatDuration(Math.abs(serverLead) + MINUTE / 2);
  if (wrong === 'server') {
    return `The server's clock is ${size} ${serverLead < 0 ? 'slow' : 'fast'}. Your taps keep this phone's time. Ask whoever runs the server to set it.`;
  }
  return serverLead < 0
    ? `The server's clock is ${size} behind this phone's. Taps are saved, but shared late until the wrong clock is set.`
    : `The server's clock is ${size} ahead of this phone's. Taps keep this phone's time, so check that it is right.`;
}
