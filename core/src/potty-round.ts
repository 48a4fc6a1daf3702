/** A potty round keeps no state of its own: what it shows, and what a tap in it does, follow from the log. */
import type { DogState } from './dog-state';
import { ONE_TRIP } from './limits';
import type { Entry } from './records';
import { MINUTE } from './time';

export const ROUND_ANSWERS = ['pee_outside', 'poop_outside', 'both_outside', 'no_luck'] as const;
export type RoundAnswer = (typeof ROUND_ANSWERS)[number];

/** An entry may be dated a whole trip before its tap, and stays in sight for another. */
export const ROUND_LENGTH = 2 * ONE_TRIP;
/** No luck this soon after a potty, or the reverse, corrects it. Later, both happened. */
const CORRECTS_WITHIN = MINUTE;

export interface RoundChange {
  takeBack: Entry[];
  write: RoundAnswer | null;
}

/** What the dog has done outside in the last few minutes, whoever logged it. */
export function roundEntries({ pee, poop, no_luck }: DogState, now: number): Entry[] {
  return [pee, poop, no_luck]
    .filter((entry) => entry !== undefined)
    .filter(({ outcome, occurredAt }) => outcome !== 'accident' && now - occurredAt < ROUND_LENGTH);
}

/** Only a member's own entries tick a button, so that two people who saw the same pee never take back each other's. */
function ownEntries(state: DogState, memberId: string | null, now: number): Entry[] {
  return roundEntries(state, now).filter(({ loggedBy }) => loggedBy === memberId);
}

function entriesBehind(answer: RoundAnswer, own: readonly Entry[]): Entry[] {
  if (answer !== 'both_outside') return own.filter(({ type }) => answer.startsWith(type));
  const potties = own.filter(({ type }) => type !== 'no_luck');
  return potties.length === 2 ? potties : [];
}

export function tickedAnswers(state: DogState, memberId: string | null, now: number): RoundAnswer[] {
  const own = ownEntries(state, memberId, now);
  return ROUND_ANSWERS.filter((answer) => entriesBehind(answer, own).length > 0);
}

/** A ticked button takes its entries back. Any other adds what is missing. */
export function roundChange(answer: RoundAnswer, state: DogState, memberId: string, now: number): RoundChange {
  const own = ownEntries(state, memberId, now);
  const ticked = entriesBehind(answer, own);
  if (ticked.length > 0) return { takeBack: ticked, write: null };

  const takeBack = own.filter(
    ({ type, updatedAt }) => (type === 'no_luck') !== (answer === 'no_luck') && now - updatedAt < CORRECTS_WITHIN,
  );
  const half = answer === 'both_outside' && own.find(({ type }) => type !== 'no_luck');
  if (!half) return { takeBack, write: answer };
  return { takeBack, write: half.type === 'pee' ? 'poop_outside' : 'pee_outside' };
}

/** When the first dog of this trip did the same. Dogs that share that time share their next ring. */
export function tripTime(answer: RoundAnswer, dogId: string, states: Record<string, DogState>, now: number): number {
  const times = Object.values(states).map(
    (state) => state[answer === 'no_luck' ? answer : 'outside']?.occurredAt ?? now,
  );
  const first = Math.min(now, ...times.filter((time) => now - time < ONE_TRIP));
  // It must follow what the dog itself has done, such as waking, or the No luck that a potty answers.
  const own = states[dogId] ?? {};
  const ties = own[answer === 'no_luck' ? 'outside' : 'no_luck']?.occurredAt === first;
  return ties || Object.values(own).some(({ occurredAt }) => occurredAt > first) ? now : first;
}
