import type { OffDuty } from './off-duty';
import type { ReminderSettings } from './reminder-settings';

/** What a phone stores about its reminders. */
export interface ReminderPreferences {
  /** By dog id: only what the member has changed. */
  reminders: Record<string, Partial<ReminderSettings>>;
  offDuty?: OffDuty;
  /** By dog id: the No luck whose retry was skipped. */
  skippedRetries?: Record<string, string>;
  /** By dog id: the `routineKey` of the last routine that the member was told of. */
  routinesSeen?: Record<string, string>;
  /** By an offer's name and dog id: the occasion on which Home made it. */
  offered?: Record<string, number>;
}
