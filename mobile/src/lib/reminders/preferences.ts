/** This phone's reminder choices, which the log keeps among its preferences. */
import { dogStatus, type DogStatus } from '@potty/core/dog-status';
import type { Estimate } from '@potty/core/estimate';
import type { OffDuty } from '@potty/core/off-duty';
import type { Routine } from '@potty/core/records';
import type { ReminderPreferences } from '@potty/core/reminder-preferences';
import { DEFAULT_REMINDER_SETTINGS, type ReminderSettings } from '@potty/core/reminder-settings';
import type { ReminderInput } from '@potty/core/reminder-trips';
import { routineKey, routineOf } from '@potty/core/routine';
import type { Log } from '../log/log';
import type { LogSnapshot } from '../log/snapshot';

type Choices = Pick<LogSnapshot, 'dogs'> & { preferences: ReminderPreferences };
type Basis = Choices & Pick<LogSnapshot, 'states' | 'membership'>;

const ROUTINE_NAMES = Object.keys(routineOf(DEFAULT_REMINDER_SETTINGS));

function touchesRoutine(settings: Partial<ReminderSettings>): boolean {
  return ROUTINE_NAMES.some((name) => name in settings);
}

/** True until this member changes one of the routine's settings for the dog. */
export function followsRoutine({ reminders }: ReminderPreferences, dogId: string): boolean {
  return !touchesRoutine(reminders[dogId] ?? {});
}

export function settingsOf({ dogs, preferences }: Choices, dogId: string): ReminderSettings {
  const routine = followsRoutine(preferences, dogId) ? dogs.find(({ id }) => id === dogId)?.routine : null;
  return { ...DEFAULT_REMINDER_SETTINGS, ...(routine && routineOf(routine)), ...preferences.reminders[dogId] };
}

export function offDutyOf({ offDuty, reminders }: ReminderPreferences): OffDuty {
  if (offDuty) return offDuty;
  // Version 1 kept it with each dog.
  const ends = Object.values(reminders).map((own) => ('offDutyUntil' in own ? Number(own.offDutyUntil) : 0));
  return { until: Math.max(0, ...ends) || null, weekly: null };
}

/** Home and the scheduler both plan from this, so they cannot disagree. */
export function reminderInput(
  snapshot: Basis,
  estimates: Record<string, Estimate>,
  dogId: string,
  now: number,
): ReminderInput {
  const { dogs, states, preferences, membership } = snapshot;
  return {
    state: states[dogId] ?? {},
    houseTrained: dogs.some(({ id, houseTrained }) => id === dogId && houseTrained),
    settings: settingsOf(snapshot, dogId),
    offDuty: offDutyOf(preferences),
    memberId: membership?.memberId ?? null,
    skippedId: preferences.skippedRetries?.[dogId] ?? null,
    estimateMinutes: estimates[dogId]?.reminderMinutes,
    now,
  };
}

/** By dog id, for every dog on Home, as it will be at `now` if nothing more is logged. */
export function statusesOf(
  snapshot: Basis,
  estimates: Record<string, Estimate>,
  now: number,
): Record<string, DogStatus> {
  return Object.fromEntries(
    snapshot.dogs.map(({ id }) => [id, dogStatus(reminderInput(snapshot, estimates, id, now))]),
  );
}

export function hasSeenRoutine({ routinesSeen }: ReminderPreferences, dogId: string, routine: Routine): boolean {
  return routinesSeen?.[dogId] === routineKey(routine);
}

function withRoutineSeen({ dogs, preferences }: Choices, dogId: string): Partial<ReminderPreferences> {
  const routine = dogs.find(({ id }) => id === dogId)?.routine;
  return routine ? { routinesSeen: { ...preferences.routinesSeen, [dogId]: routineKey(routine) } } : {};
}

/** Home says no more about the dog's routine until someone shares another. */
export function markRoutineSeen(log: Log, dogId: string): Promise<void> {
  return log.updatePreferences((preferences) => withRoutineSeen({ ...log.store.getState(), preferences }, dogId));
}

export function changeSettings(log: Log, dogId: string, changes: Partial<ReminderSettings>): Promise<void> {
  return log.updatePreferences((preferences) => {
    const choices = { ...log.store.getState(), preferences };
    const before = settingsOf(choices, dogId);
    const changesRoutine = touchesRoutine(changes);
    // Changing one setting of the family's routine makes it this phone's own, and keeps the rest of it.
    const own = { ...preferences.reminders[dogId], ...(changesRoutine && routineOf(before)), ...changes };
    return {
      reminders: { ...preferences.reminders, [dogId]: own },
      ...(changesRoutine && withRoutineSeen(choices, dogId)),
    };
  });
}

/** Puts back exactly what `preferences.reminders` held. */
export function replaceChoices(log: Log, dogId: string, own: Partial<ReminderSettings> = {}): Promise<void> {
  return log.updatePreferences(({ reminders }) => ({ reminders: { ...reminders, [dogId]: own } }));
}

export function changeOffDuty(log: Log, changes: Partial<OffDuty>): Promise<void> {
  return log.updatePreferences((preferences) => ({ offDuty: { ...offDutyOf(preferences), ...changes } }));
}

export function skipRetry(log: Log, dogId: string, noLuckId: string): Promise<void> {
  return log.updatePreferences(({ skippedRetries }) => ({ skippedRetries: { ...skippedRetries, [dogId]: noLuckId } }));
}
