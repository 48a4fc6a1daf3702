/** What one tap on Home writes. */
import { isResting, latestOf, openSession, SESSIONS, type DogState, type SessionKind } from './dog-state';
import { entryLabel } from './labels';
import { MAX_CLOCK_LEAD } from './limits';
import type { Entry, EntryFacts, EntryType, Outcome } from './records';
import { MINUTE } from './time';

interface ButtonRule {
  writes: readonly EntryType[];
  outcome?: Outcome;
  /** The sessions that this tap proves are over. Left open, they would silence reminders for good. */
  alsoEnds?: readonly SessionKind[];
}

const BUTTON_RULES = {
  pee_outside: { writes: ['pee'], outcome: 'outside', alsoEnds: ['nap', 'crate'] },
  poop_outside: { writes: ['poop'], outcome: 'outside', alsoEnds: ['nap', 'crate'] },
  both_outside: { writes: ['pee', 'poop'], outcome: 'outside', alsoEnds: ['nap', 'crate'] },
  pee_accident: { writes: ['pee'], outcome: 'accident' },
  poop_accident: { writes: ['poop'], outcome: 'accident' },
  no_luck: { writes: ['no_luck'], alsoEnds: ['nap', 'crate'] },
  meal: { writes: ['meal'] },
  water: { writes: ['water'] },
  walk: { writes: ['walk'], alsoEnds: ['nap', 'crate'] },
  nap_start: { writes: ['nap_start'] },
  nap_end: { writes: ['nap_end'] },
  crate_in: { writes: ['crate_in'] },
  crate_out: { writes: ['crate_out'], alsoEnds: ['nap'] },
  wake: { writes: ['wake'], alsoEnds: ['nap'] },
} as const satisfies Record<string, ButtonRule>;

export type TapAction = keyof typeof BUTTON_RULES;

const ECHO_WINDOW = 2 * MINUTE;

export interface TapDog {
  id: string;
  state: DogState;
}

export interface Tap {
  action: TapAction;
  at: number;
  /** For an accident. */
  spotId?: string;
}

export interface PlannedEntry extends EntryFacts {
  /** An end that the tap implied, rather than what its button says. */
  implied: boolean;
}

function ruleFor(action: TapAction): ButtonRule {
  return BUTTON_RULES[action];
}

function sessionOf(type: string): SessionKind | undefined {
  return (['nap', 'crate'] as const).find((kind) => SESSIONS[kind].start === type || SESSIONS[kind].end === type);
}

export function tapLabel(action: TapAction): string {
  const { writes, outcome = 'none' } = ruleFor(action);
  return writes.length === 1 && writes[0] ? entryLabel({ type: writes[0], outcome }) : 'Both outside';
}

export function isAccident(action: TapAction): boolean {
  return ruleFor(action).outcome === 'accident';
}

export function isOutside(action: TapAction): boolean {
  return ruleFor(action).outcome === 'outside';
}

/** The physical button: Nap and Crate are one button each, whichever way they face. */
export function buttonOf(action: TapAction): string {
  return sessionOf(action) ?? action;
}

/** What the Nap or Crate button does next: it ends the open sessions if there are any, or else starts one. */
export function sessionAction(kind: SessionKind, dogs: readonly TapDog[]): TapAction {
  return dogs.some((dog) => openSession(dog.state, kind)) ? SESSIONS[kind].end : SESSIONS[kind].start;
}

/** Which of several dogs a tap is meant for. */
export function dogsForTap<Candidate extends TapDog>(action: TapAction, dogs: readonly Candidate[]): Candidate[] {
  const kind = sessionOf(action);
  const meant = dogs.filter(({ state }) => {
    if (kind) return Boolean(openSession(state, kind)) === (action === SESSIONS[kind].end);
    return action === 'wake' || !isResting(state);
  });
  return meant.length > 0 ? meant : [...dogs];
}

/** A tapped start or end takes effect: it is stamped after the session's last turn, whatever time was asked for. */
function timeOfTap({ action, at }: Tap, state: DogState): number {
  const kind = sessionOf(action);
  const lastTurn = kind && latestOf(state[SESSIONS[kind].start], state[SESSIONS[kind].end]);
  return lastTurn && lastTurn.type !== action ? Math.max(at, lastTurn.occurredAt + 1) : at;
}

export function planTap(tap: Tap, { id: dogId, state }: TapDog, now: number): PlannedEntry[] {
  const { writes, outcome = 'none', alsoEnds = [] } = ruleFor(tap.action);
  const asked = timeOfTap(tap, state);
  const allowance = tap.at >= now ? MAX_CLOCK_LEAD : 0;
  const ending = alsoEnds.flatMap((kind) => {
    const start = openSession(state, kind);
    // A start just ahead of a tap made now came from a faster clock. A backdated tap proves nothing about a later one.
    return start && start.occurredAt <= asked + allowance ? [{ type: SESSIONS[kind].end, start }] : [];
  });
  const occurredAt = Math.max(asked, ...ending.map(({ start }) => start.occurredAt + 1));
  const shared = { dogId, note: null, occurredAt };
  const spotId = outcome === 'accident' ? (tap.spotId ?? null) : null;
  return [
    ...ending.map(({ type }): PlannedEntry => ({ ...shared, type, outcome: 'none', spotId: null, implied: true })),
    ...writes.map((type) => ({ ...shared, type, outcome, spotId, implied: false })),
  ];
}

/** The same thing, logged for this dog by someone else a moment ago: probably one event seen by two people. */
export function findEcho(tap: Tap, state: DogState, memberId: string): Entry | undefined {
  const { writes, outcome = 'none' } = ruleFor(tap.action);
  return writes
    .map((type) => state[type])
    .find(
      (entry) =>
        entry &&
        entry.outcome === outcome &&
        entry.loggedBy !== memberId &&
        Math.abs(tap.at - entry.occurredAt) <= ECHO_WINDOW,
    );
}
