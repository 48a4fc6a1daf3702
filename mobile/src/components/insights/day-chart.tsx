import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Path, Svg } from '@/components/controls/svg';
import { Text } from '@/components/controls/text';
import { type ColorName, space, themedStyles, useColors } from '@/theme';

/** A day without potties has no value. */
interface Point {
  day: number;
  value: number | null;
}

interface DayChartProps {
  title: string;
  points: readonly Point[];
  /** The value of a bar of full height. */
  top: number;
  unit?: string;
  color: ColorName;
}

const HEIGHT = 88;
/** A zero keeps a sliver, so that it differs from a day with no value. */
const LEAST_BAR = 2;
const MOST_LABELLED_DAYS = 7;

export function valueText(value: number | null, unit = ''): string {
  return value === null ? '—' : `${value}${unit}`;
}

const dateOf = ({ day }: Point): string => dayjs(day).format('MMM D');

/** Each day is 10 units wide. One path draws every bar, which is far quicker than a shape for each. */
function block(index: number, bottom: number, height: number): string {
  return `M${index * 10 + 2} ${HEIGHT - bottom}h6v${-height}h-6z`;
}

function Labels({ texts, spread }: { texts: string[]; spread?: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.labels}>
      {texts.map((text, index) => (
        <Text
          key={index}
          variant="tiny"
          color="quiet"
          centered
          maxFontSizeMultiplier={1.1}
          style={!spread && styles.cell}
        >
          {text}
        </Text>
      ))}
    </View>
  );
}

/** A week labels every bar; a month has a scale, and draws its dashes. Screen readers hear every day. */
export function DayChart({ title, points, top, unit = '', color }: DayChartProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const labelled = points.length <= MOST_LABELLED_DAYS;
  const bars = points.map(({ value }, index) =>
    value === null ? '' : block(index, 0, Math.max(LEAST_BAR, (HEIGHT * value) / top)),
  );
  const dashes = points.map(({ value }, index) => (value === null ? block(index, space.sm, 1.5) : ''));
  const spoken = points.map((point) => `${dateOf(point)}: ${point.value === null ? 'no potties' : point.value + unit}`);
  return (
    <View accessible role="img" aria-label={`${title}. ${spoken.join(', ')}`} style={styles.chart}>
      <Text variant="captionStrong">{title}</Text>
      <Labels spread={!labelled} texts={labelled ? points.map(({ value }) => valueText(value, unit)) : [top + unit]} />
      <View style={[styles.plot, !labelled && styles.scaled]}>
        <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${points.length * 10} ${HEIGHT}`} preserveAspectRatio="none">
          <Path d={bars.join('')} fill={colors[color]} />
          {!labelled && <Path d={dashes.join('')} fill={colors.quiet} />}
        </Svg>
      </View>
      <Labels
        spread={!labelled}
        texts={
          labelled ? points.map(({ day }) => dayjs(day).format('ddd')) : [...points.slice(0, 1).map(dateOf), 'Today']
        }
      />
      {points.some(({ value }) => value === null) && (
        <Text variant="tiny" color="quiet">
          A dash is a day with no potties logged.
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
