/** When a dog's reminder rings on this phone, and why. docs/reminders.md has the rules with examples. */
import { afterNight, nextNight } from './night-window';
import { afterOffDuty } from './off-duty';
import { fellAsleepSince, openPauses, type OpenSession } from './open-sessions';
import { REPEAT_MINUTES, rulesAreOff } from './reminder-settings';
import { dogTrips, isLeftAlone, lastOuting, type ReminderInput, type Trip, type TripReason } from './reminder-trips';
import { DAY, MINUTE } from './time';

/** Off duty and the night repeat weekly, so if they leave no gap in this long, they never will. */
const LONGEST_WAIT = 8 * DAY;

/** `night` is a ring that this member asked to be woken by. A check-in makes no sound. */
export type RingKind = 'ordinary' | 'night' | 'checkIn';

export interface Ring {
  fireAt: number;
  kind: RingKind;
  reason: TripReason | 'repeat' | 'checkIn';
  /** The interval that it was counted by. */
  minutes: number;
  /** What makes it ring later than that. */
  movedBy: 'night' | 'offDuty' | null;
}

/** The first moment from `at` that is on duty and, once moved, not in the night either. Null if there is none. */
function whenOnDuty(at: number, { settings, offDuty }: ReminderInput): number | null {
  for (let time = at; time < Math.max(at, offDuty.until ?? at) + LONGEST_WAIT;) {
    const back = afterOffDuty(time, offDuty);
    if (back === time) return time;
    time = afterNight(back, settings);
  }
  return null;
}

function ringFor({ at, reason, minutes, movedByNight, askedFor }: Trip, input: ReminderInput): Ring | null {
  const { settings, offDuty } = input;
  const fireAt = reason === 'overnight' ? afterOffDuty(at, offDuty) : whenOnDuty(at, input);
  if (fireAt === null) return null;
  const movedBy = fireAt > at ? 'offDuty' : movedByNight ? 'night' : null;
  const endsTheNight = fireAt === at && (reason === 'overnight' || (movedByNight && settings.morningCall));
  const wakes = endsTheNight || (askedFor && afterNight(fireAt, settings) > fireAt);
  return { fireAt, kind: wakes ? 'night' : 'ordinary', reason, minutes, movedBy };
}

function ringsThrough({ askedFor, reason }: Trip, pause: OpenSession): boolean {
  return askedFor && !(reason === 'retry' && pause.kind === 'nap');
}

/** A repeat obeys the same pauses as the ring that it repeats. */
function repeatsOf(trip: Trip, { fireAt }: Ring, input: ReminderInput): Ring[] {
  return REPEAT_MINUTES.flatMap((minutes) => {
    const at = fireAt + minutes * MINUTE;
    const ring = ringFor({ ...trip, at: trip.askedFor ? at : afterNight(at, input.settings) }, input);
    return ring ? [{ ...ring, reason: 'repeat' }] : [];
  });
}

/**
 * Every time at which the log as it stands rings, past ones included, earliest first and at most one a minute.
 * Times move before any is dropped as past: otherwise opening the app at 23:00 would lose the 06:30 reminder.
 */
export function allRings(input: ReminderInput): Ring[] {
  const { state, settings } = input;
  const pauses = openPauses(state, settings);
  const answeredAt = lastOuting(state)?.occurredAt ?? -Infinity;
  const ringing = dogTrips(input, pauses)
    .filter((trip) => trip.at > answeredAt && pauses.every((pause) => ringsThrough(trip, pause)))
    .flatMap((trip) => {
      const ring = ringFor(trip, input);
      return ring ? [{ trip, ring }] : [];
    })
    .sort((a, b) => a.ring.fireAt - b.ring.fireAt);

  const rings = ringing.flatMap(({ trip, ring }, index) => {
    if (!settings.ringAgain || fellAsleepSince(ring.fireAt, pauses)) return [ring];
    const nextAt = ringing[index + 1]?.ring.fireAt ?? Infinity;
    return [ring, ...repeatsOf(trip, ring, input).filter(({ fireAt }) => fireAt < nextAt)];
  });
  const minutes = rings.map(({ fireAt }) => Math.floor(fireAt / MINUTE));
  return rings.filter((_, index) => minutes[index] !== minutes[index - 1]);
}

export function comingRings(input: ReminderInput): Ring[] {
  return allRings(input).filter(({ fireAt }) => fireAt > input.now);
}

/** The soundless question about a pause that has run long, past or to come. Null while a ring will do its job. */
export function checkIn(input: ReminderInput, pauses: OpenSession[], coming: Ring[]): Ring | null {
  const { settings } = input;
  if (pauses.length === 0 || !settings.checkIn || rulesAreOff(settings) || isLeftAlone(input)) return null;
  const fireAt = whenOnDuty(afterNight(Math.min(...pauses.map(({ longAt }) => longAt)), settings), input);
  if (fireAt === null) return null;
  // Tonight's rings don't count: they would leave a nap forgotten at noon to swallow the day.
  const dayEnd = nextNight(fireAt, settings)?.start ?? Infinity;
  if (coming.some((ring) => ring.fireAt < dayEnd)) return null;
  return { fireAt, kind: 'checkIn', reason: 'checkIn', minutes: 0, movedBy: null };
}
