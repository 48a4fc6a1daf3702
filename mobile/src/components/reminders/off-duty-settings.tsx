import { nextTimeOfDay } from '@potty/core/night-window';
import { WORKING_HOURS, type WeeklyOffDuty } from '@potty/core/off-duty';
import { formatClock, HOUR, startOfDay } from '@potty/core/time';
import type { ReactNode } from 'react';
import { RowGroup } from '@/components/controls/card';
import { Chip } from '@/components/controls/chip';
import { ChipRow } from '@/components/controls/choice-chips';
import { Notice } from '@/components/controls/notice';
import { SectionLabel } from '@/components/controls/section-label';
import { TimeField } from '@/components/controls/time-field';
import { Setting } from './setting';
import { TimeRange } from './time-range';
import type { SettingsEditor } from './use-settings-editor';

/** A first guess, on the hour, for the member to change. */
const FIRST_OFFER = 4 * HOUR;
const WEEK = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'].map((label, index) => ({ label, day: (index + 1) % 7 }));

function WeeklyHours({
  weekly,
  onChange,
}: {
  weekly: WeeklyOffDuty;
  onChange: (weekly: WeeklyOffDuty) => void;
}): ReactNode {
  const { days, from, to } = weekly;
  const toggle = (day: number): void =>
    onChange({ ...weekly, days: days.includes(day) ? days.filter((other) => other !== day) : [...days, day] });
  return (
    <>
      <ChipRow label="Days off duty">
        {WEEK.map(({ label, day }) => (
          <Chip key={day} label={label} selected={days.includes(day)} onPress={() => toggle(day)} />
        ))}
      </ChipRow>
      <TimeRange
        from={{ label: 'From', value: from, onChange: (time) => onChange({ ...weekly, from: time }) }}
        to={{
          label: 'To',
          value: to,
          hint: to < from ? 'The next day' : undefined,
          onChange: (time) => onChange({ ...weekly, to: time }),
        }}
      />
      {(days.length === 0 || from === to) && (
        <Notice tone="attention">Choose at least one day, and two different times.</Notice>
      )}
    </>
  );
}

export function OffDutySettings({ editor, now }: { editor: SettingsEditor; now: number }): ReactNode {
  const { offDuty, changeOffDuty } = editor;
  const until = offDuty.until !== null && offDuty.until > now ? offDuty.until : null;
  return (
    <>
      <SectionLabel>Someone else is in charge</SectionLabel>
      <RowGroup>
        <Setting
          label="Off duty"
          detail="Hold every dog's reminders on this phone"
          value={until !== null}
          onChange={(on) => void changeOffDuty({ until: on ? new Date(now + FIRST_OFFER).setMinutes(0, 0, 0) : null })}
        >
          {until !== null && (
            <TimeField
              label="Off duty until"
              hint={until < startOfDay(now, 1) ? 'Today' : 'Tomorrow'}
              value={formatClock(until, false)}
              onChange={(time) => void changeOffDuty({ until: nextTimeOfDay(now, time) })}
            />
          )}
        </Setting>
        <Setting
          label="Every week"
          detail="Go off duty at set hours, such as work"
          value={offDuty.weekly !== null}
          onChange={(on) => void changeOffDuty({ weekly: on ? WORKING_HOURS : null })}
        >
          {offDuty.weekly && (
            <WeeklyHours weekly={offDuty.weekly} onChange={(weekly) => void changeOffDuty({ weekly })} />
          )}
        </Setting>
      </RowGroup>
    </>
  );
}
