import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space, useColors } from '@/theme';
import type { Icon } from './icon';
import { IconCircle } from './icon-circle';
import { Tappable } from './tappable';
import { Text } from './text';

interface ListRowProps {
  title: string;
  detail?: string;
  icon?: Icon;
  /** In place of the icon, such as an avatar. */
  leading?: ReactNode;
  /** In place of the chevron that a row with `onPress` has. */
  trailing?: ReactNode;
  onPress?: () => void;
  testID?: string;
}

export function ListRow({ title, detail, icon, leading, trailing, onPress, testID }: ListRowProps): ReactNode {
  const colors = useColors();
  const Row = onPress ? Tappable : View;
  return (
    <Row style={styles.row} testID={testID} {...(onPress && { onPress })}>
      {icon ? <IconCircle icon={icon} /> : leading}
      <View style={styles.words}>
        <Text variant="strong">{title}</Text>
        {detail ? (
          <Text variant="caption" color="quiet">
            {detail}
          </Text>
        ) : null}
      </View>
      {trailing === undefined && onPress ? (
        <ChevronRight aria-hidden size={size.icon} color={colors.quiet} />
      ) : (
        trailing
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  words: { flex: 1, gap: 2 },
});
