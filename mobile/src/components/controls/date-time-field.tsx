import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { Field, type FieldProps } from './field';
import { Picker } from './picker';
import { dayOf, timeOf, withDay, withTime } from './wall-clock';

interface DateTimeFieldProps extends FieldProps {
  /** An instant. It stays exact, to the millisecond, until the user picks another day or minute. */
  value: number;
  onChange: (instant: number) => void;
  /** Its day is the last on offer. No picker limits the time, so the form checks it. */
  max?: number;
  /** The instant that a time means while the date is untouched. Afterwards a time keeps the day that was picked. */
  placeTime?: (time: string) => number;
}

/** Two pickers, named "Date" and "Time": Android has none that does both. */
export function DateTimeField({ value, onChange, max, placeTime, ...field }: DateTimeFieldProps): ReactNode {
  const invalid = Boolean(field.error);
  const [hasPickedDay, setHasPickedDay] = useState(false);
  const pickDay = (day: string): void => {
    setHasPickedDay(true);
    onChange(withDay(value, day));
  };
  const pickTime = (time: string): void =>
    onChange(placeTime && !hasPickedDay && time !== timeOf(value) ? placeTime(time) : withTime(value, time));
  return (
    <Field {...field}>
      <View style={styles.row}>
        <View style={styles.part}>
          <Picker
            mode="date"
            label="Date"
            value={dayOf(value)}
            onChange={pickDay}
            max={max === undefined ? undefined : dayOf(max)}
            invalid={invalid}
          />
        </View>
        <View style={styles.part}>
          <Picker mode="time" label="Time" value={timeOf(value)} onChange={pickTime} invalid={invalid} />
        </View>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  part: { flexGrow: 1, minWidth: 140 },
});
