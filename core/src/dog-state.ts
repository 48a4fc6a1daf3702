import { oldestFirst } from './order';
import type { Entry, EntryFacts, EntryType } from './records';

/** An entry's type, or `outside` for a potty outside, which a later accident must not hide. */
export type StateKey = EntryType | 'outside';

/** A dog's latest entry of each kind. Taps, reminders and Home need nothing else from its history. */
export type DogState = Partial<Record<StateKey, Entry>>;

export const SESSIONS = {
  nap: { start: 'nap_start', end: 'nap_end' },
  crate: { start: 'crate_in', end: 'crate_out' },
} as const;
export type SessionKind = keyof typeof SESSIONS;
export const SESSION_KINDS: readonly SessionKind[] = ['nap', 'crate'];

/** What shows that a session is over. Left open, it would silence reminders for good. */
const PROOFS: Record<SessionKind, readonly StateKey[]> = {
  nap: ['nap_end', 'crate_out', 'wake', 'walk', 'no_luck', 'outside'],
  crate: ['crate_out', 'walk', 'no_luck', 'outside'],
};

type Happening = Pick<EntryFacts, 'type' | 'outcome'>;

function keysOf({ type, outcome }: Happening): StateKey[] {
  return outcome === 'outside' ? [type, 'outside'] : [type];
}

export function latestOf<Logged extends Entry>(...entries: (Logged | undefined)[]): Logged | undefined {
  return entries.reduce((a, b) => (a && (!b || oldestFirst(a, b) > 0) ? a : b), undefined);
}

/** Entries may come in any order. */
export function addToState(state: DogState, entry: Entry): void {
  for (const key of keysOf(entry)) state[key] = latestOf(state[key], entry);
}

export function lastPotty(state: DogState): Entry | undefined {
  return latestOf(state.pee, state.poop);
}

/** The kind of session that this type of entry, or this button, starts or ends. */
export function sessionOf(type: string): SessionKind | undefined {
  return SESSION_KINDS.find((kind) => SESSIONS[kind].start === type || SESSIONS[kind].end === type);
}

export function provesOver(entry: Happening, kind: SessionKind): boolean {
  return keysOf(entry).some((key) => PROOFS[kind].includes(key));
}

/** The latest entry that started such a session, or showed that there was none. */
export function lastTurn(state: DogState, kind: SessionKind): Entry | undefined {
  return latestOf(state[SESSIONS[kind].start], ...PROOFS[kind].map((key) => state[key]));
}

/** The start of the nap or crate session that nothing later has shown to be over. */
export function openSession(state: DogState, kind: SessionKind): Entry | undefined {
  const turn = lastTurn(state, kind);
  return turn?.type === SESSIONS[kind].start ? turn : undefined;
}

export function isResting(state: DogState): boolean {
  return SESSION_KINDS.some((kind) => openSession(state, kind));
}
