import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, useColors, useScheme } from '@/theme';
import { useInputStyles } from './field';
import { PickerButton } from './picker-button';
import { fromPickerDate, lastPickerDate, type PickerProps, toPickerDate } from './picker-value';

/** iOS: the system's compact picker, which follows the 12 or 24-hour setting by itself. */
export function Picker(props: PickerProps): ReactNode {
  const { mode, label, value, onChange, max, invalid } = props;
  const input = useInputStyles();
  const colors = useColors();
  const scheme = useScheme();
  // The system picker cannot be empty, so the first press sets today.
  if (!value) return <PickerButton {...props} onPress={() => onChange(fromPickerDate(mode, new Date()))} />;
  return (
    <View style={[input.box, styles.box, invalid && input.invalid]}>
      <DateTimePicker
        accessibilityLabel={label}
        mode={mode}
        display="compact"
        value={toPickerDate(mode, value)}
        maximumDate={lastPickerDate(max)}
        onValueChange={(_event, date) => onChange(fromPickerDate(mode, date))}
        themeVariant={scheme}
        accentColor={colors.accent}
      />
    </View>
  );
}

const styles = StyleSheet.create({ box: { alignItems: 'flex-start', paddingHorizontal: space.sm } });
