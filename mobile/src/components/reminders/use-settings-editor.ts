import type { ReminderSettings } from '@potty/core/reminder-settings';
import { useState } from 'react';
import { useLog } from '@/lib/hooks/use-log';
import { changeSettings, settingsOf } from '@/lib/reminders/preferences';
import { phone } from '@/lib/this-phone';

type Changes = Partial<ReminderSettings>;

export interface SettingsEditor {
  settings: ReminderSettings;
  /** For this dog, or for the dogs given. Resolves whether it was saved. */
  change: (changes: Changes, dogIds?: string[]) => Promise<boolean>;
  error: Error | null;
}

/** A change shows at once, so that a switch or a field never jumps while it is saved, and goes back if saving fails. */
export function useSettingsEditor(dogId: string): SettingsEditor {
  const preferences = useLog((snapshot) => snapshot.preferences);
  const [saving, setSaving] = useState<{ dogIds: string[]; changes: Changes }[]>([]);
  const [error, setError] = useState<Error | null>(null);

  async function change(changes: Changes, dogIds = [dogId]): Promise<boolean> {
    const write = { dogIds, changes };
    setSaving((writes) => [...writes, write]);
    const failure = await Promise.all(dogIds.map((id) => changeSettings(phone.log, id, changes))).then(
      () => null,
      (cause: Error) => cause,
    );
    setError(failure);
    setSaving((writes) => writes.filter((other) => other !== write));
    return failure === null;
  }

  const settings = saving
    .filter(({ dogIds }) => dogIds.includes(dogId))
    .reduce((all, { changes }) => ({ ...all, ...changes }), settingsOf(preferences, dogId));
  return { settings, change, error };
}
