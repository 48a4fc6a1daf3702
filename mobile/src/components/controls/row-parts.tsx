import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '@/theme';
import { Text } from './text';

/** Touches pass through the words, to whatever makes the row pressable. */
export function RowWords({ title, detail, dim }: { title: string; detail?: string; dim?: boolean }): ReactNode {
  return (
    <View style={rowStyles.words}>
      <Text variant="strong" color={dim ? 'quiet' : 'text'}>
        {title}
      </Text>
      {detail ? (
        <Text variant="caption" color="quiet">
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

export const rowStyles = StyleSheet.create({
  row: {
    minHeight: size.control + space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  words: { flex: 1, gap: 2, pointerEvents: 'none' },
});
