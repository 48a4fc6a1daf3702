import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '@/theme';
import { Button } from './button';
import type { Icon } from './icon';
import { IconCircle } from './icon-circle';
import { Text } from './text';

interface EmptyStateProps {
  icon?: Icon;
  title: string;
  /** What to do next. */
  message?: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.empty}>
      {icon && <IconCircle icon={icon} size={56} />}
      <Text variant="heading" centered>
        {title}
      </Text>
      {message ? (
        <Text variant="small" color="quiet" centered>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.narrowColumn,
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xl,
  },
  action: { marginTop: space.sm, paddingHorizontal: space.xl },
});
