import type { OffDuty } from '@potty/core/off-duty';
import type { ReminderSettings } from '@potty/core/reminder-settings';
import { useState } from 'react';
import { useLog } from '@/lib/hooks/use-log';
import { changeOffDuty, changeSettings, offDutyOf, settingsOf } from '@/lib/reminders/preferences';
import { phone } from '@/lib/this-phone';

/** Resolves whether it was saved. */
type Change<Value> = (changes: Partial<Value>) => Promise<boolean>;

export interface SettingsEditor {
  settings: ReminderSettings;
  change: Change<ReminderSettings>;
  offDuty: OffDuty;
  changeOffDuty: Change<OffDuty>;
  /** For the screen's other writes, so that their failure shows in the same place. */
  attempt: (write: Promise<unknown>) => Promise<boolean>;
  error: Error | null;
}

/** A change shows at once, so that a switch or a field never jumps while it is saved, and goes back if saving fails. */
function useShownAtOnce<Value>(saved: Value, save: Change<Value>): [Value, Change<Value>] {
  const [saving, setSaving] = useState<Partial<Value>[]>([]);
  async function change(changes: Partial<Value>): Promise<boolean> {
    setSaving((all) => [...all, changes]);
    const isSaved = await save(changes);
    setSaving((all) => all.filter((other) => other !== changes));
    return isSaved;
  }
  return [saving.reduce<Value>((value, changes) => ({ ...value, ...changes }), saved), change];
}

export function useSettingsEditor(dogId: string): SettingsEditor {
  const dogs = useLog((snapshot) => snapshot.dogs);
  const preferences = useLog((snapshot) => snapshot.preferences);
  const [error, setError] = useState<Error | null>(null);

  async function attempt(write: Promise<unknown>): Promise<boolean> {
    const failure = await write.then(
      () => null,
      (cause: Error) => cause,
    );
    setError(failure);
    return failure === null;
  }

  const [settings, change] = useShownAtOnce(settingsOf({ dogs, preferences }, dogId), (changes) =>
    attempt(changeSettings(phone.log, dogId, changes)),
  );
  const [offDuty, changeDuty] = useShownAtOnce(offDutyOf(preferences), (changes) =>
    attempt(changeOffDuty(phone.log, changes)),
  );
  return { settings, change, offDuty, changeOffDuty: changeDuty, attempt, error };
}
