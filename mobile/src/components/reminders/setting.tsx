import type { ReminderSettings } from '@potty/core/reminder-settings';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SwitchRow } from '@/components/controls/switch-row';
import { space } from '@/theme';
import type { SettingsEditor } from './use-settings-editor';

type SwitchName = {
  [Name in keyof ReminderSettings]: ReminderSettings[Name] extends boolean ? Name : never;
}[keyof ReminderSettings];
type RowProps = ComponentProps<typeof SwitchRow> & { children?: ReactNode };

export function SettingDetails({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.details}>{children}</View>;
}

/** A switch, with its details below it while it is on. */
export function Setting({ children, ...row }: RowProps): ReactNode {
  return (
    <View>
      <SwitchRow {...row} />
      {row.value && children ? <SettingDetails>{children}</SettingDetails> : null}
    </View>
  );
}

interface NamedSettingProps extends Omit<RowProps, 'value' | 'onChange'> {
  editor: SettingsEditor;
  name: SwitchName;
}

export function NamedSetting({ editor, name, ...row }: NamedSettingProps): ReactNode {
  return <Setting {...row} value={editor.settings[name]} onChange={(value) => void editor.change({ [name]: value })} />;
}

const styles = StyleSheet.create({
  details: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.lg },
});
