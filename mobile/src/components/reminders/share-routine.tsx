import type { Dog } from '@potty/core/records';
import { describeRoutineChange, routineOf } from '@potty/core/routine';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RowGroup } from '@/components/controls/card';
import { Chip } from '@/components/controls/chip';
import { ChipRow } from '@/components/controls/choice-chips';
import { ListRow } from '@/components/controls/list-row';
import { SectionLabel } from '@/components/controls/section-label';
import { uses12HourClock } from '@/lib/clock-style';
import { changeSettings, markRoutineSeen } from '@/lib/reminders/preferences';
import { phone } from '@/lib/this-phone';
import { SettingDetails } from './setting';
import type { SettingsEditor } from './use-settings-editor';

const WHAT_IS_SHARED =
  'The routine is the intervals, the night, the pauses and Meal first. What wakes you stays yours.';

export function ShareRoutine({ editor, dog }: { editor: SettingsEditor; dog: Dog }): ReactNode {
  const { settings, attempt } = editor;
  const { id, routine } = dog;
  const difference = routine && describeRoutineChange(settings, routine, uses12HourClock());
  const isShared = routine && !difference;

  async function share(): Promise<void> {
    await phone.edits.editDog(id, { routine: routineOf(settings) });
    await markRoutineSeen(phone.log, id);
  }

  return (
    <>
      <SectionLabel>The family's routine</SectionLabel>
      <RowGroup>
        <View aria-live="polite">
          <ListRow
            title={isShared ? 'Shared with the family' : routine ? 'Yours is different' : 'Not shared yet'}
            detail={difference ? `The family's has: ${difference}.` : WHAT_IS_SHARED}
          />
          {!isShared && (
            <SettingDetails>
              <ChipRow label="Routine">
                <Chip role="button" label="Share with family" onPress={() => void attempt(share())} />
                {routine && (
                  <Chip
                    role="button"
                    label="Use the family's"
                    onPress={() => void attempt(changeSettings(phone.log, id, routineOf(routine)))}
                  />
                )}
              </ChipRow>
            </SettingDetails>
          )}
        </View>
      </RowGroup>
    </>
  );
}
