import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/controls/text';
import type { ColorName } from '@/theme';
import { DogName, type NameStyle } from './dog-name';

interface DogLineProps extends NameStyle {
  dog: string;
  words: string;
  wordsColor?: ColorName;
}

/** "Biscuit · Meal" on one line. A long name gives way, so that the words after it stay. */
export function DogLine({ dog, words, wordsColor, ...text }: DogLineProps): ReactNode {
  return (
    <View style={styles.line}>
      <DogName name={dog} {...text} />
      <Text {...text} color={wordsColor ?? text.color} style={styles.words}>
        {` · ${words}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row' },
  words: { flexShrink: 0, maxWidth: '75%' },
});
