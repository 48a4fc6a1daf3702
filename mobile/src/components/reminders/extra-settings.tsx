import { hasNight } from '@potty/core/night-window';
import { DEFAULT_OVERNIGHT_MINUTES, OVERNIGHT_MINUTES } from '@potty/core/reminder-settings';
import { formatDuration, MINUTE } from '@potty/core/time';
import type { ReactNode } from 'react';
import { RowGroup } from '@/components/controls/card';
import { ChoiceChips } from '@/components/controls/choice-chips';
import { SectionLabel } from '@/components/controls/section-label';
import { EstimateSetting } from './estimate-setting';
import { OffDutySetting } from './off-duty-setting';
import { NamedSetting, Setting } from './setting';
import type { SettingsEditor } from './use-settings-editor';

const OVERNIGHT_CHOICES = OVERNIGHT_MINUTES.map((value) => ({ value, label: formatDuration(value * MINUTE) }));

interface ExtraSettingsProps {
  editor: SettingsEditor;
  dogId: string;
  now: number;
}

/** The choices that are off until a member asks for them. */
export function ExtraSettings({ editor, dogId, now }: ExtraSettingsProps): ReactNode {
  const { settings, change } = editor;
  return (
    <>
      <SectionLabel>More choices</SectionLabel>
      <RowGroup>
        <NamedSetting
          editor={editor}
          name="mealFirst"
          label="Meal first"
          detail={settings.mealOn ? 'Ring after a meal even when that is the earlier time' : 'Needs “After a meal”'}
          disabled={!settings.mealOn}
        />
        <Setting
          label="Overnight break"
          detail={
            hasNight(settings)
              ? 'Ring at night this long after the last potty, even in a nap or the crate'
              : 'Needs the night pause'
          }
          disabled={!hasNight(settings)}
          value={hasNight(settings) && settings.overnightMinutes !== null}
          onChange={(on) => void change({ overnightMinutes: on ? DEFAULT_OVERNIGHT_MINUTES : null })}
        >
          <ChoiceChips<number | null>
            label="Overnight break after"
            options={OVERNIGHT_CHOICES}
            value={settings.overnightMinutes}
            onChange={(overnightMinutes) => void change({ overnightMinutes })}
          />
        </Setting>
        <OffDutySetting editor={editor} now={now} />
        <EstimateSetting editor={editor} dogId={dogId} />
      </RowGroup>
    </>
  );
}
