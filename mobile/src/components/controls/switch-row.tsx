import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Switch, View } from 'react-native';
import { size, space, useColors, WHITE } from '@/theme';
import { Text } from './text';

interface SwitchRowProps {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** Read by react-native-web alone, whose thumb is otherwise green when on. */
const WEB_THUMB = { activeThumbColor: WHITE };

export function SwitchRow({ label, detail, value, onChange, disabled }: SwitchRowProps): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.row}>
      {/* The whole row toggles, while screen readers and the keyboard meet only the switch. */}
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={() => !disabled && onChange(!value)}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.words}>
        <Text variant="strong" color={disabled ? 'quiet' : 'text'}>
          {label}
        </Text>
        {detail ? (
          <Text variant="caption" color="quiet">
            {detail}
          </Text>
        ) : null}
      </View>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        trackColor={{ false: colors.outline, true: colors.accentFill }}
        thumbColor={WHITE}
        {...WEB_THUMB}
      />
    </View>
  );
}

const styles = StyleSheet.create({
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
