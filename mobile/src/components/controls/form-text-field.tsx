import type { ReactNode } from 'react';
import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';
import { TextField, type TextFieldProps } from './text-field';

interface FormTextFieldProps<Values extends FieldValues, Parsed> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'
> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPathByValue<Values, string>;
}

/** A text field whose value and error belong to a react-hook-form form. */
export function FormTextField<Values extends FieldValues, Parsed>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values, Parsed>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  // The compiler would take `field` for a ref, and skip this component.
  const { ref, value, onChange, onBlur } = field;
  const error = fieldState.error?.message;
  return <TextField {...props} ref={ref} value={value} onChangeText={onChange} onBlur={onBlur} error={error} />;
}
