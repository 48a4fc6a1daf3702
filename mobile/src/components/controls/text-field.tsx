import { type ComponentType, createContext, type ReactNode, type Ref, use, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useTypeface } from '@/lib/fonts';
import { space, textStyles, useColors } from '@/theme';
import { Field, type FieldProps, useInputStyles } from './field';
import { TouchShield } from './touch-guard';

export type TextInputComponent = ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;

/** A sheet puts its own input here, so that the same field works inside it. */
export const TextInputContext = createContext<TextInputComponent>(TextInput);

export interface TextFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
}

export function TextField({ label, error, hint, style, onFocus, onBlur, ...props }: TextFieldProps): ReactNode {
  const Input = use(TextInputContext);
  const colors = useColors();
  const input = useInputStyles();
  const font = useTypeface()[400];
  const [focused, setFocused] = useState(false);
  return (
    <Field label={label} error={error} hint={hint}>
      <Input
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={colors.quiet}
        maxFontSizeMultiplier={2}
        {...props}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          input.box,
          styles.text,
          font,
          { color: colors.text },
          props.multiline && styles.multiline,
          focused && input.focused,
          Boolean(error) && input.invalid,
          style,
        ]}
      />
      <TouchShield />
    </Field>
  );
}

const styles = StyleSheet.create({
  text: { fontSize: textStyles.body.fontSize },
  multiline: { minHeight: 96, paddingVertical: space.md, textAlignVertical: 'top' },
});
