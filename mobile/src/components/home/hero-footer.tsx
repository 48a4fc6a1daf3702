import type { EntryType } from '@potty/core/records';
import { formatDuration, HOUR } from '@potty/core/time';
import { type ReactNode } from 'react';
import { View } from 'react-native';
import { EntryIcon } from '@/components/controls/entry-icon';
import { Text } from '@/components/controls/text';
import { useLog } from '@/lib/hooks/use-log';
import { radius, space, themedStyles, type TextVariant } from '@/theme';
import { hasHeroActions, HeroActions, type HeroFooterProps } from './hero-actions';
import { useHeroSize } from './hero-frame';

/** Three of these share a line, and after so many hours the minutes no longer matter. */
function roughDuration(elapsed: number): string {
  return formatDuration(elapsed < 6 * HOUR ? elapsed : elapsed - (elapsed % HOUR));
}

interface TimeSinceProps {
  type: EntryType;
  since: string | undefined;
  variant: TextVariant;
}

function TimeSince({ type, since, variant }: TimeSinceProps): ReactNode {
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
}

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

function ProgressBar({ percent }: { percent: number }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

/** The hero's last rows: a question or an action when there is one, and otherwise the running times. */
export function HeroFooter({ dogId, status, text }: HeroFooterProps): ReactNode {
  const styles = useStyles();
  const { progress, now } = status;
  const words = text.tonight ?? text.session;
  if (hasHeroActions(status)) return <HeroActions dogId={dogId} status={status} text={text} />;
  return (
    <View style={styles.running}>
      {words ? (
        <Text variant="captionStrong" color="accent" numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={1.2}>
          {words}
        </Text>
      ) : (
        progress !== null && <ProgressBar percent={Math.round(progress * 100)} />
      )}
      <TimesSince dogId={dogId} now={now} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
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
