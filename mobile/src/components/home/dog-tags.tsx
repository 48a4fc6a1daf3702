import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/controls/text';
import { radius, space } from '@/theme';
import { DogName } from './dog-name';

/** However long the names, a row holds at least this many. */
export const TAGS_IN_A_ROW = 3;
const TEXT_SCALE = 1.3;

interface TagProps {
  name: string;
  color: string;
  inARow: number;
}

function Tag({ name, color, inARow }: TagProps): ReactNode {
  return (
    <View testID="named-dog" style={[styles.tag, { maxWidth: `${Math.floor(100 / inARow)}%` }]}>
      <View style={[styles.dot, { backgroundColor: color }]} />
      <DogName name={name} variant="captionStrong" maxFontSizeMultiplier={TEXT_SCALE} />
    </View>
  );
}

interface DogTagsProps {
  dogs: readonly { id: string; name: string; color: string }[];
  rows: number;
}

/** Names with their colours. Long ones are shortened, so that none pushes another out of sight. */
export function DogTags({ dogs, rows }: DogTagsProps): ReactNode {
  const room = rows * TAGS_IN_A_ROW;
  const named = dogs.length > room ? dogs.slice(0, room - 1) : dogs;
  const inARow = Math.min(Math.ceil(dogs.length / rows), TAGS_IN_A_ROW);
  return (
    <View accessible style={styles.tags}>
      {named.map(({ id, name, color }) => (
        <Tag key={id} name={name} color={color} inARow={inARow} />
      ))}
      {named.length < dogs.length && (
        <Text variant="captionStrong" color="quiet" maxFontSizeMultiplier={TEXT_SCALE}>
          {`+ ${dogs.length - named.length} more`}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', marginRight: -space.md },
  tag: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingRight: space.md },
  dot: { width: 10, height: 10, borderRadius: radius.pill },
});
