import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Switch, View } from 'react-native';
import { useColors, WHITE } from '@/theme';
import { rowStyles, RowWords } from './row-parts';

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
    <View style={rowStyles.row}>
      {/* The whole row toggles, while screen readers and the keyboard meet only the switch. */}
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={() => !disabled && onChange(!value)}
        style={StyleSheet.absoluteFill}
      />
      <RowWords title={label} detail={detail} dim={disabled} />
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
