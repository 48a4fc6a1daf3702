import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Path, Svg } from '@/components/controls/svg';
import { Text } from '@/components/controls/text';
import { type ColorName, space, themedStyles, useColors } from '@/theme';

interface Labels {
  texts: string[];
  /** Each text is centred on an equal share of the width, starts its share, or the texts are spread to the ends. */
  place: 'centred' | 'start' | 'ends';
}

interface BarChartProps {
  title: string;
  /** What a screen reader says after the title. */
  spoken: string;
  values: readonly (number | null)[];
  /** The value of a bar of full height. */
  top: number;
  color: ColorName;
  /** Each bar's value if centred, or else the scale. With a scale, a missing value is drawn as a dash. */
  above: Labels;
  below: Labels;
  footnote?: string;
}

const HEIGHT = 88;
/** A zero keeps a sliver, so that it differs from no value. */
const LEAST_BAR = 2;

/** Each bar has 10 units. One path draws them all, which is far quicker than a shape for each. */
function block(index: number, bottom: number, height: number): string {
  return `M${index * 10 + 2} ${HEIGHT - bottom}h6v${-height}h-6z`;
}

function LabelRow({ texts, place }: Labels): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.labels}>
      {texts.map((text, index) => (
        <Text
          key={index}
          variant="tiny"
          color="quiet"
          centered={place === 'centred'}
          maxFontSizeMultiplier={1.1}
          style={place !== 'ends' && styles.cell}
        >
          {text}
        </Text>
      ))}
    </View>
  );
}

export function BarChart({ title, spoken, values, top, color, above, below, footnote }: BarChartProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const scaled = above.place !== 'centred';
  const bars = values.map((value, index) =>
    value === null ? '' : block(index, 0, Math.max(LEAST_BAR, (HEIGHT * value) / top)),
  );
  const dashes = values.map((value, index) => (value === null ? block(index, space.sm, 1.5) : ''));
  return (
    <View accessible role="img" aria-label={`${title}. ${spoken}`} style={styles.chart}>
      <Text variant="captionStrong">{title}</Text>
      <LabelRow {...above} />
      <View style={[styles.plot, scaled && styles.scaled]}>
        <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${values.length * 10} ${HEIGHT}`} preserveAspectRatio="none">
          <Path d={bars.join('')} fill={colors[color]} />
          {scaled && <Path d={dashes.join('')} fill={colors.quiet} />}
        </Svg>
      </View>
      <LabelRow {...below} />
      {footnote && (
        <Text variant="tiny" color="quiet">
          {footnote}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  chart: { gap: space.xs },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
  cell: { flex: 1 },
  plot: { borderBottomWidth: 1, borderColor: colors.border },
  scaled: { borderTopWidth: 1 },
}));
