import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { type ColorName, radius, useColors } from '@/theme';
import type { Icon } from './icon';
import { Tappable, type TappableProps } from './tappable';

interface IconButtonProps extends Omit<TappableProps, 'children'> {
  icon: Icon;
  /** What a screen reader says. */
  label: string;
  color?: ColorName;
}

export function IconButton({ icon: Glyph, label, color = 'text', style, ...props }: IconButtonProps): ReactNode {
  const colors = useColors();
  return (
    <Tappable aria-label={label} {...props} style={[styles.button, style]}>
      <Glyph aria-hidden size={22} color={colors[color]} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
