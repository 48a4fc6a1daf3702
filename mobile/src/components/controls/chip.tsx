import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { radius, space, themedStyles, useColors } from '@/theme';
import { Tappable } from './tappable';
import { Text } from './text';

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  /** A toggle by default; `radio` is one of a `ChoiceChips`; `button` just acts. */
  role?: 'checkbox' | 'radio' | 'button';
  leading?: ReactNode;
  disabled?: boolean;
}

export function Chip({ label, onPress, selected = false, role = 'checkbox', leading, disabled }: ChipProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Tappable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={onPress}
      disabled={disabled}
      style={[styles.chip, selected && styles.selected, disabled && styles.disabled]}
    >
      {leading}
      <Text variant="captionStrong" color={selected ? 'accent' : 'text'} style={styles.label}>
        {label}
      </Text>
      {selected && role === 'checkbox' && <Check aria-hidden size={16} color={colors.accent} />}
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  // The heavier edge marks the choice for those who cannot see the tint.
  selected: { borderWidth: 2, paddingHorizontal: 13, borderColor: colors.accent, backgroundColor: colors.accentTint },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
}));
