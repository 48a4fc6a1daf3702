import type { ReactNode } from 'react';
import { type GestureResponderEvent, Platform, Pressable, Switch } from 'react-native';
import { useColors, WHITE } from '@/theme';
import { rowStyles, RowWords } from './row-parts';
import { useTouchGuard } from './touch-guard';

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
  const { watch, admits } = useTouchGuard();
  const toggle = (event?: GestureResponderEvent): void => {
    if (!disabled && admits(event)) onChange(!value);
  };
  return (
    // The whole row toggles, while screen readers and the keyboard meet only the switch.
    <Pressable {...watch} accessible={false} tabIndex={-1} onPress={toggle} style={rowStyles.row}>
      <RowWords title={label} detail={detail} dim={disabled} />
      <Switch
        aria-label={label}
        value={value}
        // In a browser the switch's click, also one made by a key, rises to the row.
        onValueChange={Platform.OS === 'web' ? undefined : () => toggle()}
        disabled={disabled}
        trackColor={{ false: colors.outline, true: colors.accentFill }}
        thumbColor={WHITE}
        {...WEB_THUMB}
      />
    </Pressable>
  );
}
