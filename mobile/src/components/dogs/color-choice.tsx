import Check from 'lucide-react-native/icons/check';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Field } from '@/components/controls/field';
import { Tappable } from '@/components/controls/tappable';
import { DOG_COLORS, inkOn, radius, space } from '@/theme';

const LABEL = 'Colour tag';

/** The first colour that the fewest dogs have. */
export function leastUsedColor(dogs: readonly { color: string }[]): string {
  const uses = (color: string): number => dogs.filter((dog) => dog.color.toUpperCase() === color).length;
  return DOG_COLORS.map(({ color }) => color).reduce((best, color) => (uses(color) < uses(best) ? color : best));
}

interface ColorChoiceProps {
  value: string;
  onChange: (color: string) => void;
}

export function ColorChoice({ value, onChange }: ColorChoiceProps): ReactNode {
  return (
    <Field label={LABEL}>
      <View role="radiogroup" aria-label={LABEL} style={styles.swatches}>
        {DOG_COLORS.map(({ name, color }) => {
          const chosen = color === value.toUpperCase();
          return (
            <Tappable
              key={color}
              role="radio"
              aria-label={name}
              aria-checked={chosen}
              onPress={() => onChange(color)}
              style={styles.cell}
            >
              <View style={[styles.swatch, { backgroundColor: color }]}>
                {chosen && <Check aria-hidden size={22} color={inkOn(color)} />}
              </View>
            </Tappable>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md },
  cell: { width: '20%', maxWidth: 68, alignItems: 'center' },
  swatch: { width: 44, height: 44, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
