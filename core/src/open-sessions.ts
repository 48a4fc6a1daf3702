import { openSession, type DogState, type SessionKind } from './dog-state';
import { nextNight } from './night-window';
import type { Entry } from './records';
import type { ReminderSettings } from './reminder-settings';
import { HOUR, MINUTE } from './time';

const LONG_BY_DAY = { nap: 3 * HOUR, crate: 4 * HOUR };
const LONGEST_LIE_IN = 90 * MINUTE;

export interface OpenSession {
  kind: SessionKind;
  start: Entry;
  /** Whether this phone pauses reminders for it. */
  pauses: boolean;
  /** From then on, its end was probably forgotten. */
  longAt: number;
}

function longAt(kind: SessionKind, startedAt: number, settings: ReminderSettings): number {
  // Sleeping through the night is normal, whether or not reminders pause for it.
  const night = nextNight(startedAt, { ...settings, nightOn: true });
  const byDay = startedAt + LONG_BY_DAY[kind];
  if (!night || byDay < night.start) return byDay;
  return night.end + Math.min(byDay - Math.max(night.start, startedAt), LONGEST_LIE_IN);
}

/** The crate comes first, since a nap in the crate ends before the crate does. */
export function openSessions(state: DogState, settings: ReminderSettings): OpenSession[] {
  return (['crate', 'nap'] as const).flatMap((kind) => {
    const start = openSession(state, kind);
    const pauses = kind === 'nap' ? settings.pauseNap : settings.pauseCrate;
    return start ? [{ kind, start, pauses, longAt: longAt(kind, start.occurredAt, settings) }] : [];
  });
}

export function openPauses(state: DogState, settings: ReminderSettings): OpenSession[] {
  return openSessions(state, settings).filter(({ pauses }) => pauses);
}

/** Infinity with none open. */
export function pausedSince(pauses: OpenSession[]): number {
  return Math.min(...pauses.map(({ start }) => start.occurredAt));
}

/** Nobody wakes a puppy for a trip that came due before it dropped off. */
export function fellAsleepSince(instant: number, pauses: OpenSession[]): boolean {
  return pauses.some(({ kind, start }) => kind === 'nap' && start.occurredAt >= instant);
}
