import { SESSIONS } from '@potty/core/dog-state';
import type { DogStatus } from '@potty/core/dog-status';
import { SNOOZE_LABEL, type DogStatusText } from '@potty/core/dog-status-text';
import type { EntryType } from '@potty/core/records';
import { formatDuration, HOUR } from '@potty/core/time';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { EntryIcon } from '@/components/controls/entry-icon';
import { Tappable } from '@/components/controls/tappable';
import { Text } from '@/components/controls/text';
import { useLog } from '@/lib/hooks/use-log';
import { cancelSnooze, snooze } from '@/lib/reminders/snooze';
import { radius, space, themedStyles, type TextVariant } from '@/theme';
import { HERO_TEXT_SCALE, useHeroSize } from './hero-frame';
import { reportFailure } from './home-actions';
import { showSheet } from './home-state';

interface HeroFooterProps {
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

/** Three of these share a line, and after so many hours the minutes no longer matter. */
function roughDuration(elapsed: number): string {
  return formatDuration(elapsed < 6 * HOUR ? elapsed : elapsed - (elapsed % HOUR));
}

interface TimeSinceProps {
  type: EntryType;
  since: string | undefined;
  variant: TextVariant;
}

const TimeSince = memo(function TimeSince({ type, since, variant }: TimeSinceProps): ReactNode {
  const styles = useStyles();
  const label = since ? `Last ${type} ${since} ago` : `No ${type} logged yet`;
  return (
    <View accessible role="img" aria-label={label} style={styles.time}>
      <EntryIcon type={type} color="accent" size={16} />
      <Text variant={variant} numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.shrink}>
        {since ?? '—'}
      </Text>
    </View>
  );
});

function TimesSince({ dogId, now }: { dogId: string; now: number }): ReactNode {
  const styles = useStyles();
  const variant = useHeroSize().lines > 1 ? 'tiny' : 'caption';
  const state = useLog((snapshot) => snapshot.states[dogId]);
  return (
    <View style={styles.times}>
      {(['pee', 'poop', 'meal'] as const).map((type) => {
        const entry = state?.[type];
        const since = entry && roughDuration(now - entry.occurredAt);
        return <TimeSince key={type} type={type} since={since} variant={variant} />;
      })}
    </View>
  );
}

const ProgressBar = memo(function ProgressBar({ percent }: { percent: number }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
});

/** The hero's last rows: a question or an action when there is one, and otherwise the running times. */
export function HeroFooter({ dogId, status, text }: HeroFooterProps): ReactNode {
  const styles = useStyles();
  const { longSession, progress, now } = status;

  if (longSession) {
    // It probably ended a while ago, so the button asks when. The question opens the start, to fix or delete it.
    const action = SESSIONS[longSession.kind].end;
    return (
      <View style={styles.actions}>
        <Tappable onPress={() => router.push(`/entry/${longSession.start.id}`)} style={styles.question}>
          <Text variant="captionStrong" color="attention" maxFontSizeMultiplier={HERO_TEXT_SCALE}>
            {text.question}
          </Text>
        </Tappable>
        <HeroButton
          label={longSession.kind === 'nap' ? 'End nap' : 'End it'}
          onPress={() => showSheet({ kind: 'backdate', draft: { action, dogIds: [dogId], at: now } })}
        />
      </View>
    );
  }
  if (status.canSnooze || status.kind === 'snoozed') {
    const [label, change] = status.canSnooze ? [SNOOZE_LABEL, snooze] : ['Cancel snooze', cancelSnooze];
    return (
      <View style={styles.actions}>
        <HeroButton label={label} onPress={() => void change(dogId).catch(reportFailure)} />
      </View>
    );
  }
  return (
    <View style={styles.running}>
      {text.session ? (
        <Text variant="captionStrong" color="accent" numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {text.session}
        </Text>
      ) : (
        progress !== null && <ProgressBar percent={Math.round(progress * 100)} />
      )}
      <TimesSince dogId={dogId} now={now} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  actions: { marginTop: 'auto', flexDirection: 'row', alignItems: 'center', gap: space.sm },
  question: { flex: 1, justifyContent: 'center' },
  button: {
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  running: { marginTop: 'auto', gap: space.sm, paddingBottom: 2 },
  track: {
    height: 8,
    marginBottom: 2,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  fill: { height: '100%', minWidth: 6, borderRadius: radius.pill, backgroundColor: colors.accentFill },
  times: { flexDirection: 'row', gap: 10 },
  time: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  shrink: { flexShrink: 1 },
}));
