import type { ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from '@/components/controls/button';
import { space } from '@/theme';

/** Large choices, two to a row, or one with large text. */
export function Tiles({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.tiles}>{children}</View>;
}

export function Tile(props: ButtonProps): ReactNode {
  return <Button kind="plain" {...props} style={styles.tile} />;
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: { flexGrow: 1, flexBasis: '40%', minWidth: 110 * Math.min(PixelRatio.getFontScale(), 2), minHeight: 56 },
});
