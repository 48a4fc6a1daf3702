import type { ReactNode } from 'react';
import { PixelRatio, View } from 'react-native';
import type { Icon } from '@/components/controls/icon';
import { QuickTappable } from '@/components/controls/quick-tappable';
import type { TappableProps } from '@/components/controls/tappable';
import { Text } from '@/components/controls/text';
import { radius, size, space, themedStyles, useColors } from '@/theme';

/** Half a narrow phone holds this many letters on a line. */
const LONGEST_SHORT_LABEL = 14;

/** Large choices, two to a row, or one with large text or a long label. */
export function Tiles({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().tiles}>{children}</View>;
}

interface TileProps extends Pick<TappableProps, 'onPress' | 'disabled' | 'aria-label'> {
  label: string;
  /** Makes it a red tile that removes something. */
  dangerIcon?: Icon;
}

export function Tile({ label, dangerIcon: Glyph, ...props }: TileProps): ReactNode {
  const styles = useStyles();
  const { danger } = useColors();
  const isLong = label.length > LONGEST_SHORT_LABEL;
  return (
    <QuickTappable
      {...props}
      style={[styles.tile, isLong && styles.wide, Glyph && styles.danger, props.disabled && styles.disabled]}
    >
      {Glyph && <Glyph aria-hidden size={size.icon} color={danger} />}
      <Text variant="strong" color={Glyph ? 'danger' : 'text'} centered style={styles.label}>
        {label}
      </Text>
    </QuickTappable>
  );
}

const useStyles = themedStyles((colors) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    minWidth: 110 * Math.min(PixelRatio.getFontScale(), 2),
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  wide: { flexBasis: '100%' },
  danger: { paddingLeft: space.md, borderColor: colors.dangerEdge, backgroundColor: colors.dangerTint },
  disabled: { opacity: 0.45 },
  label: { flex: 1, minWidth: 0 },
}));
