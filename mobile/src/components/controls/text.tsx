import { memo, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import { useTypeface } from '@/lib/fonts';
import { type ColorName, type TextVariant, textStyles, themedStyles } from '@/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  centered?: boolean;
}

export const Text = memo(function Text({
  variant = 'body',
  color = 'text',
  centered,
  maxFontSizeMultiplier = 2,
  style,
  ...props
}: TextProps): ReactNode {
  const inks = useInks();
  const font = useTypeface()[textStyles[variant].fontWeight];
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      {...props}
      style={[styles[variant], font, inks[color], centered && styles.centered, style]}
    />
  );
});

const styles = StyleSheet.create({ ...textStyles, centered: { textAlign: 'center' } });

const useInks = themedStyles((colors) => {
  const inks = Object.entries(colors).map(([name, color]) => [name, { color }]);
  return Object.fromEntries(inks) as Record<ColorName, TextStyle>;
});
