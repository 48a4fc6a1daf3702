import { hasNight } from '@potty/core/night-window';
import { DEFAULT_OVERNIGHT_MINUTES, OVERNIGHT_MINUTES } from '@potty/core/reminder-settings';
import { formatDuration, MINUTE } from '@potty/core/time';
import type { ReactNode } from 'react';
import { RowGroup } from '@/components/controls/card';
import { ChoiceChips } from '@/components/controls/choice-chips';
import { SectionLabel } from '@/components/controls/section-label';
import { NightRingAdvice } from './night-ring-advice';
import { Setting } from './setting';
import type { SettingsEditor } from './use-settings-editor';

const OVERNIGHT_CHOICES = OVERNIGHT_MINUTES.map((value) => ({ value, label: formatDuration(value * MINUTE) }));

/** The rings that come through the night and the crate, for a member who asks for them. */
export function WakeSettings({ editor: { settings, change } }: { editor: SettingsEditor }): ReactNode {
  const lacking = hasNight(settings) ? null : 'Needs the night pause';
  const hasBreaks = !lacking && settings.overnightMinutes !== null;
  const hasCall = !lacking && settings.morningCall;
  return (
    <>
      <SectionLabel>Wake me</SectionLabel>
      <RowGroup>
        <Setting
          label="Overnight break"
          detail={lacking ?? 'Ring through the night, even in a nap or the crate'}
          disabled={Boolean(lacking)}
          value={hasBreaks}
          onChange={(on) => void change({ overnightMinutes: on ? DEFAULT_OVERNIGHT_MINUTES : null })}
        >
          <ChoiceChips<number | null>
            label="Time between breaks"
            options={OVERNIGHT_CHOICES}
            value={settings.overnightMinutes}
            onChange={(overnightMinutes) => void change({ overnightMinutes })}
          />
        </Setting>
        <Setting
          label="Morning call"
          detail={lacking ?? 'Ring when the night ends, even in a nap or the crate'}
          disabled={Boolean(lacking)}
          value={hasCall}
          onChange={(morningCall) => void change({ morningCall })}
        />
      </RowGroup>
      {(hasBreaks || hasCall) && <NightRingAdvice />}
    </>
  );
}
