import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, themedStyles, useColors } from '@/theme';
import type { Icon } from './icon';

export function IconCircle({ icon: Glyph, size = 36 }: { icon: Icon; size?: number }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={[styles.circle, { width: size, height: size }]}>
      <Glyph aria-hidden size={Math.round(size * 0.52)} color={colors.accent} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accentTint,
  },
}));
