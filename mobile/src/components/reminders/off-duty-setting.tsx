import { nextTimeOfDay } from '@potty/core/night-window';
import { activeOffDuty } from '@potty/core/reminder-settings';
import { formatClock, HOUR, startOfDay } from '@potty/core/time';
import type { ReactNode } from 'react';
import { Button } from '@/components/controls/button';
import { TimeField } from '@/components/controls/time-field';
import { useLog } from '@/lib/hooks/use-log';
import { settingsOf } from '@/lib/reminders/preferences';
import { Setting } from './setting';
import type { SettingsEditor } from './use-settings-editor';

/** A first guess, on the hour, for the member to change. */
const FIRST_OFFER = 4 * HOUR;

export function OffDutySetting({
  editor: { settings, change },
  now,
}: {
  editor: SettingsEditor;
  now: number;
}): ReactNode {
  const dogs = useLog((snapshot) => snapshot.dogs);
  const preferences = useLog((snapshot) => snapshot.preferences);
  const until = activeOffDuty(settings, now);
  const differing = dogs.map(({ id }) => id).filter((id) => activeOffDuty(settingsOf(preferences, id), now) !== until);

  return (
    <>
      <Setting
        label="Off duty"
        detail="Hold this dog's reminders while someone else is in charge"
        value={until !== null}
        onChange={(on) => void change({ offDutyUntil: on ? new Date(now + FIRST_OFFER).setMinutes(0, 0, 0) : null })}
      >
        {until !== null && (
          <TimeField
            label="Off duty until"
            hint={until < startOfDay(now, 1) ? 'Today' : 'Tomorrow'}
            value={formatClock(until, false)}
            onChange={(time) => void change({ offDutyUntil: nextTimeOfDay(now, time) })}
          />
        )}
      </Setting>
      {dogs.length > 1 && differing.length > 0 && (
        <Button
          kind="link"
          label={until === null ? 'End off duty for all dogs' : 'Go off duty for all dogs'}
          onPress={() => void change({ offDutyUntil: until }, differing)}
        />
      )}
    </>
  );
}
