/** When a dog should be taken out, and why. `reminder-plan.ts` decides which of these trips ring on this phone. */
import { lastPotty, latestOf, openSession, type DogState } from './dog-state';
import { afterNight, nextNight, nightAtBedtime } from './night-window';
import type { OffDuty } from './off-duty';
import { pausedSince, type OpenSession } from './open-sessions';
import type { Entry } from './records';
import { rulesAreOff, type ReminderSettings } from './reminder-settings';
import { MINUTE } from './time';

export interface ReminderInput {
  state: DogState;
  houseTrained: boolean;
  settings: ReminderSettings;
  offDuty: OffDuty;
  /** Whose phone this is. */
  memberId: string | null;
  /** The No luck whose retry this phone has skipped. */
  skippedId: string | null;
  /** The estimate's `reminderMinutes`, for a premium member. It counts only with "Use estimate" on. */
  estimateMinutes?: number | null;
  now: number;
}

export type TripReason = 'hourly' | 'estimate' | 'meal' | 'retry' | 'overnight' | 'morning';

export interface Trip {
  at: number;
  reason: TripReason;
  /** The interval that it was counted by. */
  minutes: number;
  movedByNight: boolean;
  /** This member asked to hear of it through the night and the crate. */
  askedFor: boolean;
}

/** The last time that the dog went, or was given the chance. */
export function lastOuting(state: DogState): Entry | undefined {
  return latestOf(lastPotty(state), state.no_luck);
}

/** The No luck that is still to be followed up. */
function openNoLuck({ state, skippedId }: ReminderInput): Entry | undefined {
  const outing = lastOuting(state);
  return outing?.type === 'no_luck' && outing.id !== skippedId ? outing : undefined;
}

export function isLeftAlone({ houseTrained, settings }: ReminderInput): boolean {
  return houseTrained && !settings.evenIfHouseTrained;
}

function countFrom(entry: Entry, minutes: number, reason: TripReason, askedFor = false): Trip {
  return { at: entry.occurredAt + minutes * MINUTE, reason, minutes, movedByNight: false, askedFor };
}

/** The later of the potty and meal rules; with Meal first, the meal's time too when it is the earlier one. */
function ruleTrips({ state, settings, estimateMinutes }: ReminderInput): Trip[] {
  const potty = lastPotty(state);
  const estimate = settings.useEstimate ? estimateMinutes : null;
  const trips: Trip[] = [];
  if (settings.hourlyOn && potty) {
    trips.push(countFrom(potty, estimate ?? settings.hourlyMinutes, estimate ? 'estimate' : 'hourly'));
  }
  if (settings.mealOn && state.meal) trips.push(countFrom(state.meal, settings.mealMinutes, 'meal'));

  const mealGoesFirst = settings.mealFirst && latestOf(potty, state.meal) === state.meal;
  return trips
    .filter(({ at }) => !potty || at > potty.occurredAt)
    .sort((a, b) => b.at - a.at)
    .filter(({ reason }, index) => index === 0 || (mealGoesFirst && reason === 'meal'));
}

function retryTrip(input: ReminderInput): Trip | null {
  const noLuck = openNoLuck(input);
  const isOwn = noLuck?.loggedBy === input.memberId;
  if (!noLuck || (!isOwn && rulesAreOff(input.settings))) return null;
  return countFrom(noLuck, input.settings.retryMinutes, 'retry', isOwn);
}

/** Whether a nap began while a retry was still to come. */
export function isRetryHeld(input: ReminderInput): boolean {
  const nap = input.settings.pauseNap && !isLeftAlone(input) ? openSession(input.state, 'nap') : undefined;
  return nap !== undefined && nap.occurredAt < (retryTrip(input)?.at ?? -Infinity);
}

function pastNight(trip: Trip, settings: ReminderSettings): Trip {
  const at = trip.askedFor ? trip.at : afterNight(trip.at, settings);
  return { ...trip, at, movedByNight: at !== trip.at };
}

/** One night's breaks, so that a family that stops logging is not woken night after night. */
function overnightTrips({ state, settings }: ReminderInput, pauses: OpenSession[]): Trip[] {
  const minutes = settings.overnightMinutes;
  if (minutes === null) return [];
  const outing = lastOuting(state);
  // Putting the dog to bed starts a night too, for a day on which nobody logged a potty.
  const putToBed = latestOf(
    ...[state.crate_in, state.nap_start].filter((start) => start && nightAtBedtime(start.occurredAt, settings)),
  );
  const latest = latestOf(outing, putToBed);
  const night = latest && nextNight(latest.occurredAt, settings);
  if (!night) return [];

  const first = countFrom(outing ?? latest, minutes, 'overnight', true);
  const trips: Trip[] = [];
  let at = Math.max(first.at, night.start);
  for (; at < night.end; at += minutes * MINUTE) trips.push({ ...first, at });
  // After the night the rules take over, unless a pause from that night silences them.
  return pausedSince(pauses) < night.end ? [...trips, { ...first, at }] : trips;
}

/** The end of the night, for a dog that is still paused then with a trip owed. */
function morningTrips({ state, settings }: ReminderInput, pauses: OpenSession[], owed: Trip[]): Trip[] {
  if (pauses.length === 0) return [];
  const night = nextNight(Math.max(pausedSince(pauses), lastOuting(state)?.occurredAt ?? 0), settings);
  const trip = night && owed.find(({ at }) => at <= night.end);
  return trip
    ? [{ ...trip, at: night.end, reason: 'morning', movedByNight: true, askedFor: settings.morningCall }]
    : [];
}

/** Every trip that the log as it stands calls for, past ones included. It does not depend on `now`. */
export function dogTrips(input: ReminderInput, pauses: OpenSession[]): Trip[] {
  if (isLeftAlone(input)) return [];
  const retry = retryTrip(input);
  const byRules = ruleTrips(input).map((trip) => pastNight(trip, input.settings));
  // A retry takes the place of whatever would come before it.
  const byDay = retry ? [...byRules.filter(({ at }) => at > retry.at), pastNight(retry, input.settings)] : byRules;
  return [...morningTrips(input, pauses, byDay), ...byDay, ...overnightTrips(input, pauses)];
}
