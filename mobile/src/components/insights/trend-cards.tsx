import { successRate, type Trend } from '@potty/core/trends';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AfterPaint } from '@/components/controls/after-paint';
import { Card } from '@/components/controls/card';
import { Text } from '@/components/controls/text';
import { DayChart, valueText } from './day-chart';

function Figure({ value, meaning, testID }: { value: string; meaning: string; testID: string }): ReactNode {
  return (
    <View accessible testID={testID}>
      <Text variant="title">{value}</Text>
      <Text variant="caption" color="quiet">
        {meaning}
      </Text>
    </View>
  );
}

export function TrendCards({ trend: { days, total }, dayCount }: { trend: Trend; dayCount: number | null }): ReactNode {
  const potties = total.outside + total.accidents;
  const rates = days.map((counts) => ({ day: counts.day, value: successRate(counts) }));
  const accidents = days.map(({ day, outside, accidents }) => ({
    day,
    value: outside + accidents > 0 ? accidents : null,
  }));
  return (
    <>
      <Card>
        <Figure
          testID="success-rate"
          value={valueText(successRate(total), '%')}
          meaning={`Success rate: ${potties > 0 ? `${total.outside} of ${potties} outside` : 'no potties logged'}`}
        />
        <DayChart title="Success rate per day" points={rates} top={100} unit="%" color="accentFill" />
      </Card>
      <AfterPaint>
        <Card>
          <Figure
            testID="accident-total"
            value={String(total.accidents)}
            meaning={`${total.accidents === 1 ? 'Accident' : 'Accidents'} in ${dayCount === null ? 'all' : `${dayCount} days`}`}
          />
          <DayChart
            title="Accidents per day"
            points={accidents}
            top={Math.max(1, ...days.map((counts) => counts.accidents))}
            color="attention"
          />
        </Card>
      </AfterPaint>
    </>
  );
}
