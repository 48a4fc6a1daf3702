import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, type TextProps } from '@/components/controls/text';
import type { ColorName } from '@/theme';

interface DogLineProps extends Pick<TextProps, 'variant' | 'color' | 'maxFontSizeMultiplier'> {
  dog: string;
  words: string;
  wordsColor?: ColorName;
}

/** "Biscuit · Meal" on one line. A long name gives way, so that the words after it stay. */
export const DogLine = memo(function DogLine({ dog, words, wordsColor, ...text }: DogLineProps): ReactNode {
  return (
    <View style={styles.line}>
      <Text {...text} numberOfLines={1} style={styles.dog}>
        {dog}
      </Text>
      <Text {...text} color={wordsColor ?? text.color} style={styles.words}>
        {` · ${words}`}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  line: { flexDirection: 'row' },
  dog: { flexShrink: 1 },
  words: { flexShrink: 0, maxWidth: '75%' },
});
