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
}
