import type { Routine } from './records';

/** One phone's reminder choices for one dog. Times of day are on the phone's wall clock. */
export interface ReminderSettings extends Routine {
  hourlyOn: boolean;
  mealOn: boolean;
  useEstimate: boolean;
  overnightMinutes: number | null;
  morningCall: boolean;
  ringAgain: boolean;
  checkIn: boolean;
  evenIfHouseTrained: boolean;
}

export const DEFAULT_REMINDER_SETTINGS: ReminderSettings = {
  hourlyOn: true,
  hourlyMinutes: 60,
  mealOn: true,
  mealMinutes: 30,
  nightOn: true,
  nightStart: '22:00',
  nightEnd: '06:30',
  pauseNap: true,
  pauseCrate: true,
  useEstimate: false,
  mealFirst: false,
  overnightMinutes: null,
  retryMinutes: 15,
  morningCall: false,
  ringAgain: false,
  checkIn: true,
  evenIfHouseTrained: false,
};

export const RETRY_MINUTES = [5, 10, 15, 20, 30] as const;
/** With Ring again, how long after an unanswered ring it is repeated. */
export const REPEAT_MINUTES = [10, 20] as const;
export const OVERNIGHT_MINUTES = [120, 180, 240] as const;
export const DEFAULT_OVERNIGHT_MINUTES = 180;

const MIN_INTERVAL_MINUTES = 5;
const MAX_INTERVAL_MINUTES = 720;
export const INTERVAL_MESSAGE = `Enter a whole number of minutes from ${MIN_INTERVAL_MINUTES} to ${MAX_INTERVAL_MINUTES}`;

/** Reads "90", " 90 min" or full-width digits. Null for anything else, or outside the limits. */
export function parseInterval(text: string): number | null {
  const minutes = Number(/^(\d+)\s*(?:m|mins?|minutes?)?$/i.exec(text.normalize('NFKC').trim())?.[1]);
  return minutes >= MIN_INTERVAL_MINUTES && minutes <= MAX_INTERVAL_MINUTES ? minutes : null;
}

/** General guidance: an hour for each month of age, from one hour to four. */
export function intervalForAge(months: number): number {
  return Math.min(4, Math.max(1, months)) * 60;
}

export function rulesAreOff({ hourlyOn, mealOn }: ReminderSettings): boolean {
  return !hourlyOn && !mealOn;
}
