import type { Dog } from '@potty/core/records';
import type { ReminderSettings } from '@potty/core/reminder-settings';
import { useState, type ReactNode } from 'react';
import { Chip } from '@/components/controls/chip';
import { ChipRow } from '@/components/controls/choice-chips';
import { Notice } from '@/components/controls/notice';
import { SectionLabel } from '@/components/controls/section-label';
import { useNames } from '@/lib/hooks/use-names';
import { replaceChoices, settingsOf } from '@/lib/reminders/preferences';
import { phone } from '@/lib/this-phone';
import type { SettingsEditor } from './use-settings-editor';

interface CopySettingsProps {
  editor: SettingsEditor;
  dogId: string;
  others: Dog[];
}

export function CopySettings({ editor: { settings, change, attempt }, dogId, others }: CopySettingsProps): ReactNode {
  const names = useNames();
  const [copied, setCopied] = useState<{ fromId: string; before?: Partial<ReminderSettings> } | null>(null);

  async function copy(fromId: string): Promise<void> {
    const snapshot = phone.log.store.getState();
    const before = snapshot.preferences.reminders[dogId];
    const isSaved = await change({ ...settingsOf(snapshot, fromId), evenIfHouseTrained: settings.evenIfHouseTrained });
    // Undo goes back to before the first copy.
    if (isSaved) setCopied((earlier) => ({ before, ...earlier, fromId }));
  }

  async function undo(before?: Partial<ReminderSettings>): Promise<void> {
    if (await attempt(replaceChoices(phone.log, dogId, before))) setCopied(null);
  }

  return (
    <>
      <SectionLabel>Same as another dog</SectionLabel>
      {copied && (
        <Notice tone="good" action={{ label: 'Undo', onPress: () => void undo(copied.before) }}>
          Copied from {names.dog(copied.fromId)}
        </Notice>
      )}
      <ChipRow label="Copy settings" scroll>
        {others.map(({ id }) => (
          <Chip key={id} role="button" label={`Copy from ${names.dog(id)}`} onPress={() => void copy(id)} />
        ))}
      </ChipRow>
    </>
  );
}
