/** Everything Home says about one dog, as data. `dog-status-text.ts` has the words. */
import { lastPotty, latestOf } from './dog-state';
import { MAX_CLOCK_LEAD } from './limits';
import { daytimeBetween } from './night-window';
import type { Entry } from './records';
import {
  openSessions,
  planReminder,
  reminderTimes,
  startSnooze,
  type OpenSession,
  type ReminderInput,
  type ReminderPlan,
} from './reminder-plan';
import { activeOffDuty, type ReminderSettings } from './reminder-settings';
import { DAY, HOUR, MINUTE } from './time';

const JUST_WOKE_FOR = 30 * MINUTE;
const LONG_NAP = 3 * HOUR;
const LONG_CRATE_BY_DAY = 4 * HOUR;

export type DogStatusKind =
  | 'empty' // No potty logged yet, and nothing planned.
  | 'counting'
  | 'due'
  | 'justWoke'
  | 'snoozed'
  | 'napping'
  | 'crated'
  | 'night' // Quiet until morning, or until the overnight break.
  | 'offDuty'
  | 'off'
  | 'awaitingMeal'; // Only the meal rule is on, and the last meal has been dealt with.

export interface DogStatus {
  kind: DogStatusKind;
  now: number;
  settings: ReminderSettings;
  plan: ReminderPlan | null;
  /** "Time to go out". A later reminder may still be planned. */
  due: boolean;
  /** Whether to offer "No luck": the dog is due, and the snooze would ring when it says. */
  canSnooze: boolean;
  /** From 0 at the last potty to 1 at the reminder. Null with none planned. */
  progress: number | null;
  lastPotty: Entry | null;
  sessions: OpenSession[];
  /** A session open for so long that its end was probably forgotten. */
  longSession: OpenSession | null;
  /** Null once it has passed. */
  offDutyUntil: number | null;
}

function settledSince(instant: number, sessions: OpenSession[]): boolean {
  return sessions.some(({ start }) => start.occurredAt >= instant);
}

/** When the dog woke or left the crate, if that was a moment ago and it has neither gone nor settled since. */
function justWokeAt({ state, now }: ReminderInput, sessions: OpenSession[]): number | null {
  const waking = latestOf(state.nap_end, state.crate_out, state.wake);
  if (!waking || now - waking.occurredAt >= JUST_WOKE_FOR || settledSince(waking.occurredAt, sessions)) return null;
  const potty = lastPotty(state);
  // The end that a potty tap implies is stamped after the potty when the start came from a faster clock.
  const slack = potty?.updatedAt === waking.updatedAt ? MAX_CLOCK_LEAD : 0;
  return potty && potty.occurredAt + slack >= waking.occurredAt ? null : waking.occurredAt;
}

/** Going off duty silences this phone but changes nothing for the dog, so it is left out here. */
function isOverdue(input: ReminderInput, sessions: OpenSession[]): boolean {
  const wentAt = lastPotty(input.state)?.occurredAt ?? -Infinity;
  const pauses = sessions.filter((session) => session.pauses);
  return reminderTimes({ ...input, settings: { ...input.settings, offDutyUntil: null } }).some(
    ({ fireAt }) => fireAt <= input.now && fireAt > wentAt && !settledSince(fireAt, pauses),
  );
}

/** A meal puts the reminder later, but a dog that was already due has still not gone. */
function wasDueAtMeal(input: ReminderInput, sessions: OpenSession[]): boolean {
  const { meal, ...state } = input.state;
  if (!meal || latestOf(meal, lastPotty(state)) !== meal) return false;
  return isOverdue({ ...input, state, now: Math.min(meal.occurredAt, input.now) }, sessions);
}

function isLong({ kind, start }: OpenSession, { settings, now }: ReminderInput): boolean {
  const open = now - start.occurredAt;
  if (kind === 'nap') return open > LONG_NAP;
  // A night in the crate is normal, whether or not reminders pause for it.
  return open > DAY || daytimeBetween(start.occurredAt, now, { ...settings, nightOn: true }) > LONG_CRATE_BY_DAY;
}

function kindOf(input: ReminderInput, plan: ReminderPlan | null, sessions: OpenSession[]): DogStatusKind {
  const { state, settings, now } = input;
  const wokeAt = justWokeAt(input, sessions);
  const snoozedAt = plan?.reason === 'snooze' && !plan.movedBy ? plan.from : null;

  if (snoozedAt !== null && snoozedAt >= (wokeAt ?? -Infinity)) return 'snoozed';
  if (wokeAt !== null) return 'justWoke';
  if (isOverdue(input, sessions) || wasDueAtMeal(input, sessions)) return 'due';
  if (sessions.length > 0) return sessions.some(({ kind }) => kind === 'nap') ? 'napping' : 'crated';
  if (!plan && !settings.hourlyOn && !settings.mealOn) return 'off';
  if (activeOffDuty(settings, now) !== null && (!plan || plan.movedBy)) return 'offDuty';
  if (plan) return plan.movedBy === 'night' || plan.reason === 'overnight' ? 'night' : 'counting';
  return lastPotty(state) ? 'awaitingMeal' : 'empty';
}

function progressTo(plan: ReminderPlan, potty: Entry | null, now: number): number {
  const from = Math.min(potty?.occurredAt ?? plan.from, now);
  return (now - from) / (plan.fireAt - from);
}

export function dogStatus(input: ReminderInput): DogStatus {
  const { state, settings, now } = input;
  const plan = planReminder(input);
  const sessions = openSessions(input);
  const kind = kindOf(input, plan, sessions);
  const due = kind === 'due' || kind === 'justWoke';
  const potty = lastPotty(state) ?? null;
  const offDutyUntil = activeOffDuty(settings, now);
  return {
    kind,
    now,
    settings,
    plan,
    due,
    canSnooze: due && (offDutyUntil ?? now) <= startSnooze(state, now).until,
    progress: plan && progressTo(plan, potty, now),
    lastPotty: potty,
    sessions,
    longSession: sessions.find((session) => isLong(session, input)) ?? null,
    offDutyUntil,
  };
}

/** Due dogs first, then the soonest reminder; among equals, the longest since a potty. */
export function mostUrgentFirst(a: DogStatus, b: DogStatus): number {
  const never = Number.MAX_SAFE_INTEGER;
  const needsAt = ({ due, plan }: DogStatus): number => (due ? 0 : (plan?.fireAt ?? never));
  const wentAt = (status: DogStatus): number => status.lastPotty?.occurredAt ?? never;
  return needsAt(a) - needsAt(b) || wentAt(a) - wentAt(b);
}
