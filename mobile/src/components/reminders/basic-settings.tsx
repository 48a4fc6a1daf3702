import { hasNight } from '@potty/core/night-window';
import type { Dog } from '@potty/core/records';
import type { ReactNode } from 'react';
import { RowGroup } from '@/components/controls/card';
import { Notice } from '@/components/controls/notice';
import { SectionLabel } from '@/components/controls/section-label';
import { AgeSuggestion } from './age-suggestion';
import { IntervalField } from './interval-field';
import { NamedSetting } from './setting';
import { TimeRange } from './time-range';
import type { SettingsEditor } from './use-settings-editor';

/** The two rules and the three pauses. */
export function BasicSettings({ editor, dog }: { editor: SettingsEditor; dog: Dog }): ReactNode {
  const { settings, change } = editor;
  return (
    <>
      <SectionLabel>Remind me</SectionLabel>
      <RowGroup>
        <NamedSetting editor={editor} name="hourlyOn" label="After a potty break">
          <IntervalField
            label="Minutes after the last potty"
            minutes={settings.hourlyMinutes}
            onChange={(hourlyMinutes) => void change({ hourlyMinutes })}
          />
        </NamedSetting>
        <AgeSuggestion editor={editor} dog={dog} />
        <NamedSetting editor={editor} name="mealOn" label="After a meal" detail="With both on, the later time rings">
          <IntervalField
            label="Minutes after the last meal"
            minutes={settings.mealMinutes}
            onChange={(mealMinutes) => void change({ mealMinutes })}
          />
        </NamedSetting>
      </RowGroup>

      <SectionLabel>Pauses</SectionLabel>
      <RowGroup>
        <NamedSetting
          editor={editor}
          name="nightOn"
          label="Pause at night"
          detail="A reminder waits until the night ends"
        >
          <TimeRange
            from={{
              label: 'Night starts',
              value: settings.nightStart,
              onChange: (nightStart) => void change({ nightStart }),
            }}
            to={{ label: 'Night ends', value: settings.nightEnd, onChange: (nightEnd) => void change({ nightEnd }) }}
          />
          {!hasNight(settings) && <Notice tone="attention">With equal times there is no night pause.</Notice>}
        </NamedSetting>
        <NamedSetting editor={editor} name="pauseNap" label="Pause during naps" />
        <NamedSetting editor={editor} name="pauseCrate" label="Pause during crate time" />
      </RowGroup>
    </>
  );
}
