import { oldestFirst } from './order';
import type { Entry, EntryType } from './records';

/** A dog's latest entry of each type. Taps, reminders and Home need nothing else from its history. */
export type DogState = Partial<Record<EntryType, Entry>>;

export const SESSIONS = {
  nap: { start: 'nap_start', end: 'nap_end' },
  crate: { start: 'crate_in', end: 'crate_out' },
} as const;
export type SessionKind = keyof typeof SESSIONS;

export function latestOf<Logged extends Entry>(...entries: (Logged | undefined)[]): Logged | undefined {
  return entries.reduce((a, b) => (a && (!b || oldestFirst(a, b) > 0) ? a : b), undefined);
}

export function lastPotty(state: DogState): Entry | undefined {
  return latestOf(state.pee, state.poop);
}

/** The start of the nap or crate session that is still open, if one is. */
export function openSession(state: DogState, kind: SessionKind): Entry | undefined {
  const start = state[SESSIONS[kind].start];
  return latestOf(start, state[SESSIONS[kind].end]) === start ? start : undefined;
}

export function isResting(state: DogState): boolean {
  return Boolean(openSession(state, 'nap') ?? openSession(state, 'crate'));
}
