/** Everything Home says about one dog, as data. `dog-status-text.ts` has the words. */
import { lastPotty, latestOf } from './dog-state';
import { MAX_CLOCK_LEAD } from './limits';
import { afterOffDuty, ON_DUTY } from './off-duty';
import { fellAsleepSince, openSessions, type OpenSession } from './open-sessions';
import type { Entry } from './records';
import { allRings, checkIn, comingRings, type Ring } from './reminder-plan';
import { rulesAreOff } from './reminder-settings';
import { dogTrips, isLeftAlone, lastOuting, type ReminderInput, type Trip } from './reminder-trips';
import { MINUTE } from './time';

const JUST_UP_FOR = 30 * MINUTE;

export type DogStatusKind =
  | 'empty' // No potty logged yet, and nothing planned.
  | 'counting'
  | 'due'
  | 'justWoke'
  | 'justOut' // Of the crate.
  | 'retrying'
  | 'napping'
  | 'dueOnWaking'
  | 'crated'
  | 'night' // Quiet until morning, or until the overnight break.
  | 'offDuty'
  | 'off'
  | 'houseTrained'
  | 'waiting'; // For the potty or meal that starts the next reminder.

export interface DogStatus extends ReminderInput {
  kind: DogStatusKind;
  /** What will ring unless something is logged, and the first of those. */
  rings: Ring[];
  plan: Ring | null;
  /** Those whose time has passed, and that no potty or No luck has answered. */
  pastRings: Ring[];
  /** Past or to come. */
  checkIn: Ring | null;
  /** "Time to go out". A later reminder may still be planned. */
  due: boolean;
  /** From 0 at the last outing to 1 at the reminder. Null with none planned. */
  progress: number | null;
  lastPotty: Entry | null;
  sessions: OpenSession[];
  /** A session open for so long that its end was probably forgotten. */
  longSession: OpenSession | null;
  /** Null while on duty. */
  offDutyUntil: number | null;
}

/** The waking or leaving the crate, if that was a moment ago and the dog has neither been out nor settled since. */
function justUp({ state, now }: ReminderInput, sessions: OpenSession[]): Entry | null {
  const up = latestOf(state.nap_end, state.crate_out, state.wake);
  if (!up || now - up.occurredAt >= JUST_UP_FOR) return null;
  if (sessions.some(({ start }) => start.occurredAt >= up.occurredAt)) return null;
  const outing = lastOuting(state);
  // The end that a potty tap implies is stamped after the potty when the start came from a faster clock.
  const slack = outing?.updatedAt === up.updatedAt ? MAX_CLOCK_LEAD : 0;
  if (outing && outing.occurredAt + slack >= up.occurredAt) return null;
  // Crate out also ends a nap, at the same instant.
  return state.crate_out?.occurredAt === up.occurredAt ? state.crate_out : up;
}

/** A pause holds back the rules' trips that come up in it, and those that the dog was taken out for before it. */
function isHeldBack({ at, reason }: Trip, { start, kind }: OpenSession, outingAt: number): boolean {
  if (reason === 'overnight' || reason === 'morning') return false;
  return reason === 'retry' ? kind === 'nap' : at > start.occurredAt || at <= outingAt;
}

/** When each trip that is still owed came up. Off duty silences this phone, but changes nothing for the dog. */
function owedTimes(input: ReminderInput, pauses: OpenSession[]): number[] {
  const { meal, ...withoutMeal } = input.state;
  const outing = lastOuting(withoutMeal);
  const times = dogTrips(input, pauses)
    .filter((trip) => trip.at <= input.now && !pauses.some((pause) => isHeldBack(trip, pause, outing?.occurredAt ?? 0)))
    .map(({ at }) => at);
  if (!meal || latestOf(meal, outing) !== meal) return times;
  // A meal puts the reminder later, but a dog that was already due has still not gone.
  return [...times, ...owedTimes({ ...input, state: withoutMeal, now: Math.min(meal.occurredAt, input.now) }, pauses)];
}

type Facts = Omit<DogStatus, 'kind' | 'due'>;

function needOf(facts: Facts): DogStatusKind | null {
  const up = justUp(facts, facts.sessions);
  if (up) return up.type === 'crate_out' ? 'justOut' : 'justWoke';
  const pauses = facts.sessions.filter((session) => session.pauses);
  const owedAt = Math.max(...owedTimes(facts, pauses), facts.pastRings.at(-1)?.fireAt ?? -Infinity);
  if (owedAt === -Infinity) return null;
  return fellAsleepSince(owedAt, pauses) ? 'dueOnWaking' : 'due';
}

function kindOf(facts: Facts): DogStatusKind {
  const { plan, sessions, settings, houseTrained, offDutyUntil } = facts;
  if (isLeftAlone(facts)) return 'houseTrained';
  const need = houseTrained ? null : needOf(facts);
  if (need) return need;
  if (plan?.reason === 'retry' && !plan.movedBy) return 'retrying';
  if (sessions.length > 0) return sessions.some(({ kind }) => kind === 'nap') ? 'napping' : 'crated';
  if (!plan && rulesAreOff(settings)) return 'off';
  if (plan ? plan.movedBy && offDutyUntil : offDutyUntil) return 'offDuty';
  if (plan) return plan.movedBy === 'night' || plan.reason === 'overnight' ? 'night' : 'counting';
  return facts.lastPotty ? 'waiting' : 'empty';
}

function progressTo({ fireAt, minutes }: Ring, { state, now }: ReminderInput): number {
  const from = Math.min((lastOuting(state) ?? state.meal)?.occurredAt ?? fireAt - minutes * MINUTE, now);
  return (now - from) / (fireAt - from);
}

export function dogStatus(input: ReminderInput): DogStatus {
  const { state, settings, offDuty, now } = input;
  const all = allRings(input);
  const rings = all.filter(({ fireAt }) => fireAt > now);
  const [plan = null] = rings;
  const sessions = openSessions(state, settings);
  const onDutyAt = afterOffDuty(now, offDuty);
  const facts: Facts = {
    ...input,
    rings,
    plan,
    pastRings: all.slice(0, all.length - rings.length),
    checkIn: checkIn(
      input,
      sessions.filter(({ pauses }) => pauses),
      rings,
    ),
    progress: plan && progressTo(plan, input),
    lastPotty: lastPotty(state) ?? null,
    sessions,
    longSession: sessions.find(({ longAt }) => longAt <= now && !isLeftAlone(input)) ?? null,
    offDutyUntil: onDutyAt > now ? onDutyAt : null,
  };
  const kind = kindOf(facts);
  return { ...facts, kind, due: kind === 'due' || kind === 'justWoke' || kind === 'justOut' };
}

/** When the dog next goes out, for whoever is in charge: this phone's off duty and repeats are left out. */
export function nextBreakAt(input: ReminderInput): number | null {
  const settings = { ...input.settings, ringAgain: false };
  return comingRings({ ...input, settings, offDuty: ON_DUTY })[0]?.fireAt ?? null;
}

/** Due dogs first, then the soonest reminder; among equals, the longest since a potty. House-trained dogs come last. */
export function mostUrgentFirst(a: DogStatus, b: DogStatus): number {
  const never = Number.MAX_SAFE_INTEGER;
  const needsAt = ({ due, plan }: DogStatus): number => (due ? 0 : (plan?.fireAt ?? never));
  const wentAt = (status: DogStatus): number => status.lastPotty?.occurredAt ?? never;
  return needsAt(a) - needsAt(b) || Number(a.houseTrained) - Number(b.houseTrained) || wentAt(a) - wentAt(b);
}
