import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { Field, type FieldProps } from './field';
import { IconButton } from './icon-button';
import { Picker } from './picker';

interface DateFieldProps extends FieldProps {
  /** `YYYY-MM-DD` */
  value: string | null;
  onChange: (day: string) => void;
  /** Makes the date optional. */
  onClear?: () => void;
  /** The last day on offer. A browser lets a later one be typed, so the form checks it too. */
  max?: string;
}

export function DateField({ value, onChange, onClear, max, ...field }: DateFieldProps): ReactNode {
  return (
    <Field {...field}>
      <View style={styles.row}>
        <View style={styles.picker}>
          <Picker
            mode="date"
            label={field.label}
            value={value ?? ''}
            onChange={onChange}
            max={max}
            invalid={Boolean(field.error)}
          />
        </View>
        {onClear && value ? <IconButton icon={X} label="Clear date" color="quiet" onPress={onClear} /> : null}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  picker: { flex: 1 },
});
