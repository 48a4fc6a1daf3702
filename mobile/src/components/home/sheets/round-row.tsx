import { latestOf } from '@potty/core/dog-state';
import { dogStatusText } from '@potty/core/dog-status-text';
import { ROUND_ANSWERS, roundEntries, tickedAnswers, type RoundAnswer } from '@potty/core/potty-round';
import { formatClock } from '@potty/core/time';
import type { ReactNode } from 'react';
import { PixelRatio, View } from 'react-native';
import { Avatar } from '@/components/controls/avatar';
import { QuickTappable } from '@/components/controls/quick-tappable';
import { Text } from '@/components/controls/text';
import { TouchZone } from '@/components/controls/touch-guard';
import { uses12HourClock } from '@/lib/clock-style';
import { space, themedStyles } from '@/theme';
import { DogName } from '../dog-name';
import type { HomeDog } from '../use-home-dogs';

const LABELS: Record<RoundAnswer, string> = {
  pee_outside: 'Pee',
  poop_outside: 'Poop',
  both_outside: 'Both',
  no_luck: 'No luck',
};
const TEXT_SCALE = 1.6;

interface AnswerProps {
  dogId: string;
  name: string;
  answer: RoundAnswer;
  ticked: boolean;
  onAnswer: (dogId: string, answer: RoundAnswer) => void;
}

function Answer({ dogId, name, answer, ticked, onAnswer }: AnswerProps): ReactNode {
  const styles = useStyles();
  return (
    <TouchZone meaning={ticked}>
      <QuickTappable
        role="checkbox"
        aria-label={`${LABELS[answer]}, ${name}`}
        aria-checked={ticked}
        onPress={() => onAnswer(dogId, answer)}
        style={[styles.answer, ticked && styles.ticked]}
      >
        <Text variant="captionStrong" color={ticked ? 'card' : 'text'} maxFontSizeMultiplier={TEXT_SCALE}>
          {LABELS[answer]}
        </Text>
      </QuickTappable>
    </TouchZone>
  );
}

interface RoundRowProps extends HomeDog, Pick<AnswerProps, 'onAnswer'> {
  memberName: (id: string) => string;
}

export function RoundRow({ id, name, color, status, memberName, onAnswer }: RoundRowProps): ReactNode {
  const styles = useStyles();
  const hour12 = uses12HourClock();
  const { state, memberId, now, due } = status;
  const ticked = tickedAnswers(state, memberId, now);
  const done = due ? undefined : latestOf(...roundEntries(state, now));
  const went = done && done.type !== 'no_luck';
  const byOther = done && done.loggedBy !== memberId && `${went ? 'Went' : 'No luck'} · ${memberName(done.loggedBy)}`;
  const words = went ? `Went ${formatClock(done.occurredAt, hour12)}` : dogStatusText(status, hour12).short;
  return (
    <View testID="round-row" style={styles.row}>
      <View style={styles.dog}>
        <Avatar name={name} color={color} size={28} />
        <View accessible style={styles.words}>
          <DogName name={name} variant="smallStrong" maxFontSizeMultiplier={TEXT_SCALE} />
          <Text
            variant={due || went ? 'tinyStrong' : 'tiny'}
            color={due ? 'attention' : went ? 'good' : 'quiet'}
            numberOfLines={1}
            maxFontSizeMultiplier={TEXT_SCALE}
          >
            {byOther || words}
          </Text>
        </View>
      </View>
      <View style={styles.answers}>
        {ROUND_ANSWERS.map((answer) => (
          <Answer
            key={answer}
            dogId={id}
            name={name}
            answer={answer}
            ticked={ticked.includes(answer)}
            onAnswer={onAnswer}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  // With large text, or on a narrow phone, the buttons go below the name.
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  dog: {
    flexGrow: 3,
    flexBasis: 120 * Math.min(PixelRatio.getFontScale(), TEXT_SCALE),
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  words: { flex: 1 },
  answers: { flexGrow: 1, flexDirection: 'row', gap: space.xs },
  answer: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: space.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
  ticked: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
