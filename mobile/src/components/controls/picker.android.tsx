import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { uses12HourClock } from '@/lib/clock-style';
import { PickerButton } from './picker-button';
import { fromPickerDate, lastPickerDate, type PickerProps, toPickerDate } from './picker-value';

export function Picker(props: PickerProps): ReactNode {
  const { mode, value, onChange, max } = props;
  const open = (): void =>
    DateTimePickerAndroid.open({
      mode,
      value: toPickerDate(mode, value),
      maximumDate: lastPickerDate(max),
      is24Hour: !uses12HourClock(),
      onValueChange: (_event, date) => onChange(fromPickerDate(mode, date)),
    });
  return <PickerButton {...props} onPress={open} />;
}
