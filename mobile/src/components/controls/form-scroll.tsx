import { type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { RefusedForm } from './field';

/** Of a field that is taller, the end is shown, where its error is. */
const MOST_SHOWN = 200;

/** A long form's fields. Each time that `refusals` grows, a field with an error is brought into view. */
export function FormScroll({ refusals, children }: { refusals: number; children: ReactNode }): ReactNode {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const reveal = (field: View): void => {
    if (!content.current) return;
    field.measureLayout(content.current, (_x, top, _width, height) =>
      scroll.current?.scrollTo({ y: top + Math.max(-space.sm, height - MOST_SHOWN) }),
    );
  };
  return (
    <ScrollView ref={scroll} keyboardShouldPersistTaps="handled">
      <View ref={content} collapsable={false} style={styles.fields}>
        <RefusedForm value={refusals > 0 ? { refusals, reveal } : null}>{children}</RefusedForm>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ fields: { gap: space.lg, padding: space.lg, paddingTop: space.sm } });
