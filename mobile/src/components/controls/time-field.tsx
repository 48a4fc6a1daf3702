import type { ReactNode } from 'react';
import { Field, type FieldProps } from './field';
import { Picker } from './picker';

interface TimeFieldProps extends FieldProps {
  /** `HH:mm` */
  value: string;
  onChange: (time: string) => void;
}

export function TimeField({ value, onChange, ...field }: TimeFieldProps): ReactNode {
  return (
    <Field {...field}>
      <Picker mode="time" label={field.label} value={value} onChange={onChange} invalid={Boolean(field.error)} />
    </Field>
  );
}
