import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, type TextProps } from '@/components/controls/text';

export type NameStyle = Pick<TextProps, 'variant' | 'color' | 'maxFontSizeMultiplier'>;

const SHORT_LAST_WORD = /^(.{5,})( \S{1,5})$/;

/** A name on one line. A long one gives way before its last word, which is what tells "… IV" from "… IV (2)". */
export function DogName({ name, ...text }: NameStyle & { name: string }): ReactNode {
  const [, start = name, end] = SHORT_LAST_WORD.exec(name) ?? [];
  const first = (
    <Text {...text} numberOfLines={1} style={styles.start}>
      {start}
    </Text>
  );
  if (!end) return first;
  return (
    <View style={styles.name}>
      {first}
      <Text {...text} style={styles.end}>
        {end}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  name: { flexDirection: 'row', flexShrink: 1 },
  start: { flexShrink: 1 },
  end: { flexShrink: 0 },
});
