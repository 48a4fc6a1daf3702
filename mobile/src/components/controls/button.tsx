import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { type ColorName, radius, size, space, themedStyles, useColors } from '@/theme';
import type { Icon } from './icon';
import { QuickTappable } from './quick-tappable';
import { Tappable, type TappableProps } from './tappable';
import { Text } from './text';

const INKS = { main: 'onMain', plain: 'text', link: 'accent', danger: 'danger' } satisfies Record<string, ColorName>;

export interface ButtonProps extends Omit<TappableProps, 'children'> {
  label: string;
  kind?: keyof typeof INKS;
  icon?: Icon;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  /** Acts as the finger lifts, and leaves the focus where it is. */
  quick?: boolean;
  maxFontSizeMultiplier?: number;
}

export function Button({
  label,
  kind = 'main',
  icon: Glyph,
  busy,
  quick,
  disabled,
  maxFontSizeMultiplier,
  style,
  ...props
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const ink = useColors()[INKS[kind]];
  const Frame = quick ? QuickTappable : Tappable;
  return (
    <Frame
      aria-busy={busy}
      disabled={disabled || busy}
      {...props}
      style={[styles.button, styles[kind], disabled && styles.disabled, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={ink} />
      ) : (
        Glyph && <Glyph aria-hidden size={size.icon} color={ink} />
      )}
      <Text
        variant={kind === 'link' ? 'smallStrong' : 'strong'}
        color={INKS[kind]}
        centered
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {label}
      </Text>
    </Frame>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  main: { backgroundColor: colors.main },
  plain: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  link: { minHeight: size.target, paddingHorizontal: space.sm },
  danger: { backgroundColor: colors.dangerTint, borderWidth: 1, borderColor: colors.dangerEdge },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
}));
