import type { DogStatus } from '@potty/core/dog-status';
import { dogStatusText } from '@potty/core/dog-status-text';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/controls/text';
import { uses12HourClock } from '@/lib/clock-style';
import { size } from '@/theme';
import { DogLine } from './dog-line';
import { HeroFooter } from './hero-footer';
import { HERO_TEXT_SCALE, HeroFrame, useHeroSize } from './hero-frame';

export function DogHero({ dogId, name, status }: { dogId: string; name: string; status: DogStatus }): ReactNode {
  const text = dogStatusText(status, uses12HourClock());
  const { lines } = useHeroSize();
  return (
    <HeroFrame due={status.due} silent={['off', 'offDuty', 'houseTrained'].includes(status.kind)} dogId={dogId}>
      <View style={styles.besideBell}>
        <DogLine
          dog={name}
          words={text.eyebrow}
          variant="overline"
          color={status.due ? 'attention' : 'accent'}
          maxFontSizeMultiplier={1.2}
        />
      </View>
      <Text role="heading" variant="title" numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={1.3}>
        {text.headline}
      </Text>
      <Text
        testID={status.plan ? 'next-reminder' : undefined}
        variant="caption"
        color="quiet"
        numberOfLines={lines}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={HERO_TEXT_SCALE}
      >
        {text.line}
      </Text>
      <HeroFooter dogId={dogId} status={status} text={text} />
    </HeroFrame>
  );
}

const styles = StyleSheet.create({ besideBell: { marginRight: size.target - 12, marginBottom: 2 } });
