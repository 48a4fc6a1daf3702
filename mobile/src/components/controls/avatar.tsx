import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { inkOn, radius, useColors } from '@/theme';
import { Text } from './text';

interface AvatarProps {
  name: string;
  /** A dog's `#RRGGBB`. Members have none and get the pale blue. */
  color?: string;
  size?: number;
}

/** A flag, or one character with its accents, skin tone and joined emoji. */
const FIRST_CHARACTER = /[\u{1F1E6}-\u{1F1FF}]{2}|\S(?:\p{M}|[\u{1F3FB}-\u{1F3FF}]|\u200D.)*/u;

/** Decorative: the name is always written beside it. */
export function Avatar({ name, color, size = 36 }: AvatarProps): ReactNode {
  const colors = useColors();
  const initial = { color: color ? inkOn(color) : colors.accent, fontSize: size * 0.44, lineHeight: size * 0.6 };
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: color ?? colors.accentTint }]}
    >
      <Text variant="strong" allowFontScaling={false} style={initial}>
        {FIRST_CHARACTER.exec(name)?.[0].toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
