import { type CSSProperties, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useTypeface } from '@/lib/fonts';
import { space, textStyles, useColors, useScheme } from '@/theme';
import { useInputStyles } from './field';
import { describeValue, type PickerProps } from './picker-value';
import { Text } from './text';
import { TouchShield } from './touch-guard';

/** A year being typed passes through 0002, 0020 and 0202. */
const COMPLETE = /^([1-9]\d{3}-\d\d-\d\d|\d\d:\d\d)$/;

/** The browser's own input. At rest it shows the app's wording, so that it matches every other time on screen. */
export function Picker({ mode, label, value, onChange, max, invalid }: PickerProps): ReactNode {
  const input = useInputStyles();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const [unfinished, setUnfinished] = useState<string | null>(null);
  const themed: CSSProperties = {
    colorScheme: useScheme(),
    fontFamily: useTypeface()[400].fontFamily,
    color: focused ? colors.text : 'transparent',
    opacity: focused ? 1 : 0,
  };
  return (
    <View style={[input.box, focused && input.focused, invalid && input.invalid]}>
      <Text aria-hidden color={value ? 'text' : 'quiet'} numberOfLines={1} style={focused && { opacity: 0 }}>
        {describeValue(mode, value)}
      </Text>
      <input
        type={mode}
        aria-label={label}
        aria-invalid={invalid}
        value={unfinished ?? value}
        max={max}
        onChange={({ target }) => {
          const complete = COMPLETE.test(target.value);
          setUnfinished(complete ? null : target.value);
          if (complete) onChange(target.value);
        }}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          setUnfinished(null);
        }}
        style={{ ...COVER, ...themed }}
      />
      <TouchShield />
    </View>
  );
}

const COVER: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  padding: `0 ${space.sm}px 0 ${space.lg}px`,
  border: 0,
  outline: 0,
  background: 'none',
  fontSize: textStyles.body.fontSize,
};
