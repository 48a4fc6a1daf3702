import { REPEAT_MINUTES, RETRY_MINUTES } from '@potty/core/reminder-settings';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RowGroup } from '@/components/controls/card';
import { ChoiceChips } from '@/components/controls/choice-chips';
import { ListRow } from '@/components/controls/list-row';
import { SectionLabel } from '@/components/controls/section-label';
import { EstimateSetting } from './estimate-setting';
import { NamedSetting, SettingDetails } from './setting';
import type { SettingsEditor } from './use-settings-editor';

const RETRY_CHOICES = RETRY_MINUTES.map((value) => ({ value, label: String(value) }));

export function ExtraSettings({ editor, dogId }: { editor: SettingsEditor; dogId: string }): ReactNode {
  const { settings, change } = editor;
  return (
    <>
      <SectionLabel>More choices</SectionLabel>
      <RowGroup>
        <NamedSetting
          editor={editor}
          name="ringAgain"
          label="Ring again"
          detail={`Repeat an unanswered reminder twice, ${REPEAT_MINUTES[0]} minutes apart`}
        />
        <NamedSetting
          editor={editor}
          name="mealFirst"
          label="Meal first"
          detail={settings.mealOn ? 'Ring after a meal even when that is the earlier time' : 'Needs “After a meal”'}
          disabled={!settings.mealOn}
        />
        <NamedSetting
          editor={editor}
          name="checkIn"
          label="Check-in"
          detail="Ask, without a sound, when a nap or crate time runs long"
        />
        <View>
          <ListRow title="Retry" detail="Minutes from No luck to the next try" />
          <SettingDetails>
            <ChoiceChips<number>
              label="Minutes until the retry"
              options={RETRY_CHOICES}
              value={settings.retryMinutes}
              onChange={(retryMinutes) => void change({ retryMinutes })}
            />
          </SettingDetails>
        </View>
        <EstimateSetting editor={editor} dogId={dogId} />
      </RowGroup>
    </>
  );
}
