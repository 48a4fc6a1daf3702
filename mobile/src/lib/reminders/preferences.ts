/** This phone's settings and snooze for each dog, which the log keeps among its preferences. */
import type { Estimate } from '@potty/core/estimate';
import { startSnooze, type ReminderInput } from '@potty/core/reminder-plan';
import { DEFAULT_REMINDER_SETTINGS, type ReminderSettings } from '@potty/core/reminder-settings';
import type { Log } from '../log/log';
import type { LogSnapshot, Preferences } from '../log/snapshot';

export function settingsOf({ reminders }: Pick<Preferences, 'reminders'>, dogId: string): ReminderSettings {
  return { ...DEFAULT_REMINDER_SETTINGS, ...reminders[dogId] };
}

/** Home and the scheduler both plan from this, so they cannot disagree. */
export function reminderInput(
  { states, preferences }: Pick<LogSnapshot, 'states' | 'preferences'>,
  estimates: Record<string, Estimate>,
  dogId: string,
  now: number,
): ReminderInput {
  return {
    state: states[dogId] ?? {},
    settings: settingsOf(preferences, dogId),
    snooze: preferences.snoozes[dogId],
    estimateMinutes: estimates[dogId]?.reminderMinutes,
    now,
  };
}

export function changeSettings(log: Log, dogId: string, changes: Partial<ReminderSettings>): Promise<void> {
  return log.updatePreferences(({ reminders }) => ({
    reminders: { ...reminders, [dogId]: { ...reminders[dogId], ...changes } },
  }));
}

export function saveSnooze(log: Log, dogId: string, onceId?: string): Promise<void> {
  return log.updatePreferences(({ snoozes }) => {
    if (onceId && snoozes[dogId]?.onceId === onceId) return {};
    const snooze = startSnooze(log.store.getState().states[dogId] ?? {}, log.now());
    return { snoozes: { ...snoozes, [dogId]: { ...snooze, onceId } } };
  });
}

export function removeSnooze(log: Log, dogId: string): Promise<void> {
  return log.updatePreferences(({ snoozes: { [dogId]: _removed, ...snoozes } }) => ({ snoozes }));
}
