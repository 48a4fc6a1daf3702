import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { uses12HourClock } from '@/lib/clock-style';
import { PickerButton } from './picker-button';
import { type PickerProps, systemPickerProps } from './picker-value';

export function Picker(props: PickerProps): ReactNode {
  const open = (): void => DateTimePickerAndroid.open({ ...systemPickerProps(props), is24Hour: !uses12HourClock() });
  return <PickerButton {...props} onPress={open} />;
}
