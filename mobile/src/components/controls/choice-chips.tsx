import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { Chip } from './chip';

export interface Choice<T> {
  value: T;
  label: string;
  leading?: ReactNode;
}

interface ChipRowProps {
  /** Names the group for screen readers. */
  label: string;
  role?: 'group' | 'radiogroup';
  /** One line that scrolls sideways to the screen's edges, rather than lines that wrap. */
  scroll?: boolean;
  children: ReactNode;
}

export function ChipRow({ label, role = 'group', scroll, children }: ChipRowProps): ReactNode {
  const row = (
    <View role={role} aria-label={label} style={[styles.row, scroll ? styles.inset : styles.wrap]}>
      {children}
    </View>
  );
  if (!scroll) return row;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bleed}
    >
      {row}
    </ScrollView>
  );
}

interface ChoiceChipsProps<T> extends Pick<ChipRowProps, 'label' | 'scroll'> {
  options: readonly Choice<T>[];
  value: T;
  onChange: (value: T) => void;
}

export function ChoiceChips<T>({ options, value, onChange, ...row }: ChoiceChipsProps<T>): ReactNode {
  return (
    <ChipRow role="radiogroup" {...row}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          leading={option.leading}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  wrap: { flexWrap: 'wrap' },
  inset: { paddingHorizontal: space.lg },
  bleed: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
});
