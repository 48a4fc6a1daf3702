/** A time chosen for a nap or crate time is saved as chosen, or refused here with the reason. */
import { lastTurn, openSession, sessionOf, SESSIONS, type DogState, type SessionKind } from './dog-state';
import { SESSION_NAMES } from './entry-rows';
import { entryLabel } from './labels';
import type { Entry } from './records';
import type { Tap } from './taps';
import { formatAgo } from './time';

export const RESTING_WORDS: Record<SessionKind, string> = { nap: 'napping', crate: 'in the crate' };

/** The session cannot be still going, so it can be saved only with its end. */
export class EndNeeded extends Error {}

export interface DogOverTime {
  name: string;
  /** At the chosen time. */
  atStart: DogState;
  /** Just before the chosen end, or now if there is none. */
  atEnd: DogState;
}

export function startedSession(action: string): SessionKind | undefined {
  const kind = sessionOf(action);
  return kind && action === SESSIONS[kind].start ? kind : undefined;
}

function beganLater(name: string, kind: SessionKind, start: Entry, now: number): Error {
  return new Error(`${name}'s ${SESSION_NAMES[kind]} began later than that, ${formatAgo(now - start.occurredAt)}.`);
}

export function checkChosenTime({ action, at, until }: Tap, { name, atStart, atEnd }: DogOverTime, now: number): void {
  const kind = sessionOf(action);
  if (!kind) return;
  const open = openSession(atStart, kind);
  if (action === SESSIONS[kind].end) {
    if (open && open.occurredAt < at) return;
    const later = openSession(atEnd, kind);
    throw later ? beganLater(name, kind, later, now) : new Error(`${name} wasn't ${RESTING_WORDS[kind]} at that time.`);
  }
  if (open) throw new Error(`${name} was already ${RESTING_WORDS[kind]} at that time.`);
  if (until === undefined) {
    const turn = lastTurn(atEnd, kind);
    if (!turn || turn.occurredAt <= at) return;
    throw new EndNeeded(`${name} has a later ${entryLabel(turn)}, so it must have ended.`);
  }
  if (until <= at) throw new Error('The end must come after the start.');
  if ((atEnd[SESSIONS[kind].start]?.occurredAt ?? at) > at) {
    throw new Error(`${name} began another ${SESSION_NAMES[kind]} before that end.`);
  }
}

/** For a start or an end that is moved to `time`. The states leave that entry out. */
export function checkMovedTurn(
  entry: Entry,
  time: number,
  dog: { name: string; atOldTime: DogState; atNewTime: DogState },
  now: number,
): void {
  const kind = sessionOf(entry.type);
  if (!kind) return;
  if (entry.type === SESSIONS[kind].end) {
    const start = openSession(dog.atOldTime, kind);
    if (start && time <= start.occurredAt) throw beganLater(dog.name, kind, start, now);
    return;
  }
  const end = dog.atNewTime[SESSIONS[kind].end];
  if (end && end.occurredAt > entry.occurredAt) {
    throw new Error(`${dog.name}'s ${SESSION_NAMES[kind]} had ended by then. Move its end first.`);
  }
}
