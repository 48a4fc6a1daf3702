import type { Dog } from '@potty/core/records';
import { copySettings } from '@potty/core/reminder-settings';
import { useState, type ReactNode } from 'react';
import { Chip } from '@/components/controls/chip';
import { ChipRow } from '@/components/controls/choice-chips';
import { Notice } from '@/components/controls/notice';
import { SectionLabel } from '@/components/controls/section-label';
import { useLog } from '@/lib/hooks/use-log';
import { useNames } from '@/lib/hooks/use-names';
import { settingsOf } from '@/lib/reminders/preferences';
import type { SettingsEditor } from './use-settings-editor';

export function CopySettings({
  editor: { settings, change },
  others,
}: {
  editor: SettingsEditor;
  others: Dog[];
}): ReactNode {
  const preferences = useLog((snapshot) => snapshot.preferences);
  const names = useNames();
  const [copied, setCopied] = useState<{ fromId: string; before: SettingsEditor['settings'] } | null>(null);

  async function copy(fromId: string): Promise<void> {
    if (await change(copySettings(settingsOf(preferences, fromId), settings))) setCopied({ fromId, before: settings });
  }

  async function undo(before: SettingsEditor['settings']): Promise<void> {
    if (await change(copySettings(before, settings))) setCopied(null);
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
