import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { FLOATING_SHADOW, size, space, themedStyles } from '@/theme';

/** Holds a bar `bottom` points above the foot of the screen, and lets touches beside it through. */
export function Dock({ bottom, ...props }: ViewProps & { bottom: number }): ReactNode {
  return <View {...props} style={[useStyles().dock, { bottom }]} />;
}

/** The page's colour from the middle of a dock's bar down. Without it, slivers of text would show under the bar. */
export function Ground({ bottom }: { bottom: number }): ReactNode {
  return <View style={[useStyles().ground, { bottom: -bottom }]} />;
}

export function FloatingBar({ style, ...props }: ViewProps): ReactNode {
  return <View {...props} style={[useStyles().bar, style]} />;
}

const useStyles = themedStyles((colors) => ({
  dock: { position: 'absolute', left: space.lg, right: space.lg, alignItems: 'center', pointerEvents: 'box-none' },
  ground: { position: 'absolute', top: '50%', left: 0, right: 0, backgroundColor: colors.page },
  bar: {
    width: '100%',
    maxWidth: size.column - 2 * space.lg,
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: FLOATING_SHADOW,
  },
}));
