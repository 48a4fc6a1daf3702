import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, useColors, useScheme } from '@/theme';
import { useInputStyles } from './field';
import { PickerButton } from './picker-button';
import { type PickerProps, systemPickerProps } from './picker-value';
import { TouchShield } from './touch-guard';
import { dayOf } from './wall-clock';

/** iOS: the system's compact picker, which follows the 12 or 24-hour setting by itself. */
export function Picker(props: PickerProps): ReactNode {
  const { label, value, onChange, invalid } = props;
  const input = useInputStyles();
  const colors = useColors();
  const scheme = useScheme();
  // The system picker cannot be empty, so the first press sets today.
  if (!value) return <PickerButton {...props} onPress={() => onChange(dayOf(Date.now()))} />;
  return (
    <View style={[input.box, styles.box, invalid && input.invalid]}>
      <DateTimePicker
        {...systemPickerProps(props)}
        accessibilityLabel={label}
        display="compact"
        themeVariant={scheme}
        accentColor={colors.accent}
      />
      <TouchShield />
    </View>
  );
}

const styles = StyleSheet.create({ box: { alignItems: 'flex-start', paddingHorizontal: space.sm } });
