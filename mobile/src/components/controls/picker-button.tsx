import type { ReactNode } from 'react';
import { useInputStyles } from './field';
import { describeValue, type PickerProps } from './picker-value';
import { Tappable } from './tappable';
import { Text } from './text';

export function PickerButton({
  mode,
  label,
  value,
  invalid,
  onPress,
}: PickerProps & { onPress: () => void }): ReactNode {
  const input = useInputStyles();
  const text = describeValue(mode, value);
  return (
    <Tappable aria-label={label} aria-valuetext={text} onPress={onPress} style={[input.box, invalid && input.invalid]}>
      <Text color={value ? 'text' : 'quiet'}>{text}</Text>
    </Tappable>
  );
}
