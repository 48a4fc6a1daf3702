/** One phone's reminder choices for one dog. Times of day are `HH:MM` on the phone's wall clock. */
export interface ReminderSettings {
  hourlyOn: boolean;
  hourlyMinutes: number;
  mealOn: boolean;
  mealMinutes: number;
  nightOn: boolean;
  nightStart: string;
  nightEnd: string;
  pauseNap: boolean;
  pauseCrate: boolean;
  useEstimate: boolean;
  mealFirst: boolean;
  overnightMinutes: number | null;
  offDutyUntil: number | null;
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
  offDutyUntil: null,
};

/** "No luck": asked for at `at`, rings at `until`. */
export interface Snooze {
  at: number;
  until: number;
  /** The last potty known when it was asked for. Any later one ends the snooze, also a backdated one. */
  lastPottyAt?: number;
  /** Names the press on a notification that asked for it, which the system may report twice. */
  onceId?: string;
}

export const SNOOZE_MINUTES = 15;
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

/** Null once the time has passed. */
export function activeOffDuty({ offDutyUntil }: ReminderSettings, now: number): number | null {
  return offDutyUntil !== null && offDutyUntil > now ? offDutyUntil : null;
}

/** Another dog's choices. Off duty stays as it is: it is about today, not about the dog. */
export function copySettings(from: ReminderSettings, onto: ReminderSettings): ReminderSettings {
  return { ...from, offDutyUntil: onto.offDutyUntil };
}
