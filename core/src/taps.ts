/** What one tap on Home writes. */
import {
  isResting,
  lastTurn,
  openSession,
  provesOver,
  SESSION_KINDS,
  sessionOf,
  SESSIONS,
  type DogState,
  type SessionKind,
} from './dog-state';
import { eventLabel } from './entry-rows';
import { MAX_CLOCK_LEAD } from './limits';
import type { Entry, EntryFacts, EntryType, Outcome } from './records';
import { MINUTE } from './time';

interface ButtonRule {
  writes: readonly EntryType[];
  outcome?: Outcome;
}

const BUTTON_RULES = {
  pee_outside: { writes: ['pee'], outcome: 'outside' },
  poop_outside: { writes: ['poop'], outcome: 'outside' },
  both_outside: { writes: ['pee', 'poop'], outcome: 'outside' },
  pee_accident: { writes: ['pee'], outcome: 'accident' },
  poop_accident: { writes: ['poop'], outcome: 'accident' },
  no_luck: { writes: ['no_luck'] },
  meal: { writes: ['meal'] },
  water: { writes: ['water'] },
  walk: { writes: ['walk'] },
  nap_start: { writes: ['nap_start'] },
  nap_end: { writes: ['nap_end'] },
  crate_in: { writes: ['crate_in'] },
  crate_out: { writes: ['crate_out'] },
  wake: { writes: ['wake'] },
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
  /** For a nap or crate time that is already over. */
  until?: number;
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

function eventsOf(action: TapAction): Pick<EntryFacts, 'type' | 'outcome'>[] {
  const { writes, outcome = 'none' } = ruleFor(action);
  return writes.map((type) => ({ type, outcome }));
}

export function tapLabel(action: TapAction): string {
  return eventLabel(eventsOf(action));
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

/** Whether the Nap or Crate button could mean either: some of the dogs are in that session, and some are not. */
export function facesBothWays(action: TapAction, dogs: readonly TapDog[]): boolean {
  return sessionOf(action) !== undefined && dogsForTap(action, dogs).length < dogs.length;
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

/** A tap made now takes effect: it is stamped after any turn of a session that a faster clock has put ahead of it. */
export function instantOfTap(action: TapAction, dogs: readonly TapDog[], now: number): number {
  const times = dogs.flatMap(({ state }) =>
    SESSION_KINDS.map((kind) => {
      if (action === SESSIONS[kind].start) return lastTurn(state, kind)?.occurredAt ?? now;
      const start = eventsOf(action).some((event) => provesOver(event, kind)) && openSession(state, kind);
      const follows = start && (action === SESSIONS[kind].end || start.occurredAt <= now + MAX_CLOCK_LEAD);
      return follows ? start.occurredAt + 1 : now;
    }),
  );
  return Math.max(now, ...times);
}

/** The ends to write beside one dog's `events`. Its `state` is that at `occurredAt`, without them. */
export function impliedEnds(
  events: readonly Pick<EntryFacts, 'type' | 'outcome'>[],
  { id: dogId, state }: TapDog,
  occurredAt: number,
): EntryFacts[] {
  return SESSION_KINDS.flatMap((kind) => {
    const type = SESSIONS[kind].end;
    const wasOpen = (openSession(state, kind)?.occurredAt ?? Infinity) < occurredAt;
    const implied = events.some((event) => provesOver(event, kind)) && !events.some((event) => event.type === type);
    return wasOpen && implied ? [{ dogId, type, outcome: 'none', spotId: null, note: null, occurredAt }] : [];
  });
}

/** The dog's `state` is that at the time of the tap. */
export function planTap({ action, at, until, spotId }: Tap, dog: TapDog): PlannedEntry[] {
  const events = eventsOf(action);
  const shared = { dogId: dog.id, note: null, occurredAt: at, spotId: (isAccident(action) && spotId) || null };
  const kind = sessionOf(action);
  return [
    ...impliedEnds(events, dog, at).map((end) => ({ ...end, implied: true })),
    ...events.map((event) => ({ ...shared, ...event, implied: false })),
    ...(kind && until !== undefined ? planTap({ action: SESSIONS[kind].end, at: until }, { ...dog, state: {} }) : []),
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
