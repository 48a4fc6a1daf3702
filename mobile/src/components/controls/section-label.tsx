import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/theme';
import { Text, type TextProps } from './text';

/** Small capitals above a card. */
export function SectionLabel({ style, ...props }: TextProps): ReactNode {
  return (
    <Text role="heading" aria-level={2} variant="overline" color="quiet" {...props} style={[styles.label, style]} />
  );
}

const styles = StyleSheet.create({ label: { marginTop: space.md, paddingHorizontal: space.xs } });
