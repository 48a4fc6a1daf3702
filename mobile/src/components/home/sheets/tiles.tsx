import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from '@/components/controls/button';
import { space } from '@/theme';

/** Large choices, two to a row. */
export function Tiles({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.tiles}>{children}</View>;
}

export function Tile(props: ButtonProps): ReactNode {
  return <Button kind="plain" {...props} style={styles.tile} />;
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: { flexGrow: 1, flexBasis: '40%', minHeight: 56 },
});
