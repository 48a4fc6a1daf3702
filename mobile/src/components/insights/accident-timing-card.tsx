import { type AccidentTiming, CUES } from '@potty/core/accident-timing';
import { countOf } from '@potty/core/labels';
import { formatClock, formatDuration } from '@potty/core/time';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/controls/card';
import { Text } from '@/components/controls/text';
import { onPlainDay } from '@/components/controls/wall-clock';
import { uses12HourClock } from '@/lib/clock-style';
import { space } from '@/theme';
import { BarChart } from './bar-chart';

const LABELLED_HOURS = [0, 6, 12, 18];

export function AccidentTimingCard({ timing: { byHour, after } }: { timing: AccidentTiming }): ReactNode {
  const hour12 = uses12HourClock();
  const clock = (hour: number): string => formatClock(onPlainDay(hour * 60).getTime(), hour12);
  const total = byHour.reduce((sum, count) => sum + count);
  const top = Math.max(...byHour);
  if (total === 0) {
    return (
      <Card testID="accident-timing">
        <Text variant="caption" color="quiet">
          No accidents on these days. When you log one, its hour and what came before it are counted here.
        </Text>
      </Card>
    );
  }
  return (
    <Card testID="accident-timing">
      <BarChart
        title={`By hour of the day, from ${countOf(total, 'accident')}`}
        spoken={byHour
          .flatMap((count, hour) => (count > 0 ? `${count} in the hour from ${clock(hour)}` : []))
          .join(', ')}
        values={byHour}
        top={top}
        color="attention"
        above={{ place: 'ends', texts: [String(top)] }}
        below={{ place: 'start', texts: LABELLED_HOURS.map(clock) }}
      />
      {CUES.map((cue) => (
        <View key={cue} accessible testID="accident-wait" style={styles.row}>
          <View style={styles.words}>
            <Text variant="smallStrong">After the last {cue}</Text>
            <Text variant="caption" color="quiet">
              {after[cue]
                ? `Typical wait, from ${countOf(after[cue].count, 'accident')}`
                : 'None was logged before an accident'}
            </Text>
          </View>
          <Text variant="strong">{after[cue] ? formatDuration(after[cue].median) : '—'}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
