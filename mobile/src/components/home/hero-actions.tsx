import { formatDayClock } from '@potty/core/day-clock';
import { SESSIONS } from '@potty/core/dog-state';
import type { DogStatus } from '@potty/core/dog-status';
import { noLuckLabel, type DogStatusText } from '@potty/core/dog-status-text';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Tappable } from '@/components/controls/tappable';
import { Text } from '@/components/controls/text';
import { TouchZone } from '@/components/controls/touch-guard';
import { uses12HourClock } from '@/lib/clock-style';
import { useNames } from '@/lib/hooks/use-names';
import { skipRetry } from '@/lib/reminders/preferences';
import { phone } from '@/lib/this-phone';
import { radius, space, themedStyles, type ColorName } from '@/theme';
import { HERO_TEXT_SCALE } from './hero-frame';
import { reportFailure, save } from './home-actions';
import { showSheet } from './home-state';

export interface HeroFooterProps {
  dogId: string;
  status: DogStatus;
  text: DogStatusText;
}

function HeroButton({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  return (
    <Tappable onPress={onPress} style={useStyles().button}>
      <Text variant="captionStrong" maxFontSizeMultiplier={HERO_TEXT_SCALE}>
        {label}
      </Text>
    </Tappable>
  );
}

function Words({ color, children }: { color: ColorName; children: ReactNode }): ReactNode {
  return (
    <Text variant="captionStrong" color={color} numberOfLines={2} maxFontSizeMultiplier={1.2}>
      {children}
    </Text>
  );
}

export function hasHeroActions({ due, kind, longSession }: DogStatus): boolean {
  return due || kind === 'retrying' || longSession !== null;
}

/** The hero's last row when there is something to answer: a trip that is due, a retry, or a pause that has run long. */
export function HeroActions({ dogId, status, text }: HeroFooterProps): ReactNode {
  const styles = useStyles();
  const names = useNames();
  const { longSession, due, now } = status;
  const noLuck = status.kind === 'retrying' ? status.state.no_luck : undefined;
  const aside = noLuck
    ? `No luck ${formatDayClock(noLuck.occurredAt, now, uses12HourClock())}, by ${names.member(noLuck.loggedBy)}`
    : text.tonight;
  const isAlone = !longSession && !aside;
  return (
    <View style={styles.actions}>
      <TouchZone meaning={isAlone}>
        {longSession ? (
          // It probably ended a while ago, so the button asks when. The question opens the start, to fix or delete it.
          <>
            <Tappable onPress={() => router.push(`/entry/${longSession.start.id}`)} style={styles.words}>
              <Words color="attention">{text.question}</Words>
            </Tappable>
            <HeroButton
              label={longSession.kind === 'nap' ? 'End nap' : 'End it'}
              onPress={() =>
                showSheet({
                  kind: 'backdate',
                  draft: { action: SESSIONS[longSession.kind].end, dogIds: [dogId], at: now },
                })
              }
            />
          </>
        ) : (
          aside && (
            <View style={styles.words}>
              <Words color={due ? 'attention' : 'accent'}>{aside}</Words>
            </View>
          )
        )}
        {due && (
          <HeroButton
            label={isAlone ? noLuckLabel(status) : 'No luck'}
            onPress={() => save({ action: 'no_luck', dogIds: [dogId] })}
          />
        )}
        {noLuck && (
          <HeroButton
            label="Skip retry"
            onPress={() => void skipRetry(phone.log, dogId, noLuck.id).catch(reportFailure)}
          />
        )}
      </TouchZone>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  actions: { marginTop: 'auto', flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1, justifyContent: 'center' },
  button: {
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
