/** When one dog's single reminder rings on this phone, and why. docs/reminders.md has the rules with examples. */
import { lastPotty, latestOf, openSession, type DogState, type SessionKind } from './dog-state';
import { afterNight, nightsBetween } from './night-window';
import type { Entry } from './records';
import { SNOOZE_MINUTES, type ReminderSettings, type Snooze } from './reminder-settings';
import { MINUTE } from './time';

export interface ReminderInput {
  state: DogState;
  settings: ReminderSettings;
  snooze?: Snooze | null;
  /** The estimate's `reminderMinutes`, for a premium member. It counts only with "Use estimate" on. */
  estimateMinutes?: number | null;
  now: number;
}

export type ReminderReason = 'hourly' | 'estimate' | 'meal' | 'snooze' | 'overnight';

/** `night` is a ring that this member asked to be woken by. A check-in makes no sound. */
export type RingKind = 'ordinary' | 'night' | 'checkIn';

export interface ReminderPlan {
  kind: RingKind;
  fireAt: number;
  reason: ReminderReason;
  /** The potty, meal or snooze that it counts from, and for how many minutes. */
  from: number;
  minutes: number;
  /** What makes it ring later than that. */
  movedBy: 'night' | 'offDuty' | null;
}

export interface OpenSession {
  kind: SessionKind;
  start: Entry;
  /** Whether this phone pauses reminders for it. */
  pauses: boolean;
}

/** The crate comes first, since a nap in the crate ends before the crate does. */
export function openSessions({ state, settings }: ReminderInput): OpenSession[] {
  return (['crate', 'nap'] as const).flatMap((kind) => {
    const start = openSession(state, kind);
    return start ? [{ kind, start, pauses: kind === 'nap' ? settings.pauseNap : settings.pauseCrate }] : [];
  });
}

export function startSnooze(state: DogState, now: number): Snooze {
  return { at: now, until: now + SNOOZE_MINUTES * MINUTE, lastPottyAt: lastPotty(state)?.occurredAt ?? 0 };
}

function countFrom(from: number, minutes: number, reason: ReminderReason): ReminderPlan {
  return {
    kind: reason === 'overnight' ? 'night' : 'ordinary',
    fireAt: from + minutes * MINUTE,
    reason,
    from,
    minutes,
    movedBy: null,
  };
}

function pastNight(plan: ReminderPlan, settings: ReminderSettings): ReminderPlan {
  const fireAt = afterNight(plan.fireAt, settings);
  return fireAt === plan.fireAt ? plan : { ...plan, fireAt, movedBy: 'night' };
}

function pastOffDuty(plan: ReminderPlan, settings: ReminderSettings): ReminderPlan {
  const until = settings.offDutyUntil;
  if (until === null || plan.fireAt >= until) return plan;
  return pastNight({ ...plan, fireAt: until, movedBy: 'offDuty' }, settings);
}

/** The later of the potty and meal rules; with "meal first", the meal's time too when it is the earlier one. */
function ruleTimes({ state, settings, estimateMinutes }: ReminderInput): ReminderPlan[] {
  const potty = lastPotty(state);
  const estimate = settings.useEstimate ? estimateMinutes : null;
  const candidates: ReminderPlan[] = [];
  if (settings.hourlyOn && potty) {
    candidates.push(countFrom(potty.occurredAt, estimate ?? settings.hourlyMinutes, estimate ? 'estimate' : 'hourly'));
  }
  if (settings.mealOn && state.meal) candidates.push(countFrom(state.meal.occurredAt, settings.mealMinutes, 'meal'));

  const mealGoesFirst = settings.mealFirst && latestOf(potty, state.meal) === state.meal;
  return candidates
    .map((candidate) => pastNight(candidate, settings))
    .sort((a, b) => b.fireAt - a.fireAt)
    .filter(({ reason }, index) => index === 0 || (mealGoesFirst && reason === 'meal'));
}

function snoozeTime({ state, snooze }: ReminderInput, pauses: OpenSession[]): ReminderPlan | null {
  if (!snooze) return null;
  const wentSince = (lastPotty(state)?.occurredAt ?? -Infinity) > (snooze.lastPottyAt ?? snooze.at);
  if (wentSince || pauses.some(({ start }) => start.occurredAt > snooze.at)) return null;
  return countFrom(snooze.at, (snooze.until - snooze.at) / MINUTE, 'snooze');
}

/** Once the night is over the rules take over, unless a pause from that night silences them. */
function overnightTime({ state, settings }: ReminderInput, pauses: OpenSession[]): ReminderPlan | null {
  const potty = lastPotty(state);
  if (!potty || settings.overnightMinutes === null) return null;
  const plan = countFrom(potty.occurredAt, settings.overnightMinutes, 'overnight');
  const earliest = Math.min(plan.fireAt, ...pauses.map(({ start }) => start.occurredAt));
  return nightsBetween(plan.from, plan.fireAt, settings).some(({ end }) => earliest < end) ? plan : null;
}

/**
 * Every time at which the log as it stands rings, past ones included, earliest first.
 * Times move before any is dropped as past: otherwise opening the app at 23:00 would lose the 06:30 reminder.
 */
export function reminderTimes(input: ReminderInput): ReminderPlan[] {
  const pauses = openSessions(input).filter((session) => session.pauses);
  const snooze = snoozeTime(input, pauses);
  // A snooze takes the place of whatever the rules would ring until then.
  const byRules = pauses.length > 0 ? [] : ruleTimes(input).filter(({ fireAt }) => !snooze || fireAt > snooze.fireAt);
  return [snooze, ...byRules, overnightTime(input, pauses)]
    .filter((plan) => plan !== null)
    .filter(({ fireAt }) => fireAt > (lastPotty(input.state)?.occurredAt ?? 0))
    .map((plan) => pastOffDuty(plan, input.settings))
    .sort((a, b) => a.fireAt - b.fireAt);
}

export function planReminder(input: ReminderInput): ReminderPlan | null {
  return reminderTimes(input).find(({ fireAt }) => fireAt > input.now) ?? null;
}
