import { formatDayClock, formatWeekdayClock } from '@potty/core/day-clock';
import type { DogStatus } from '@potty/core/dog-status';
import { dogStatusText } from '@potty/core/dog-status-text';
import { listNames } from '@potty/core/names';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/controls/text';
import { uses12HourClock } from '@/lib/clock-style';
import { radius, size, space, themedStyles, useColors } from '@/theme';

/** It is pinned, and must leave room for the settings. */
const TEXT_SCALE = 1.3;

const MOST_LISTED = 9;

/** "Then 03:45 and 06:45", with the day where it changes, and the check-in if one is to come. */
function laterRings(status: DogStatus, hour12: boolean): string {
  const { rings, now } = status;
  const times = rings.map(({ fireAt }, index) => formatWeekdayClock(fireAt, rings[index - 1]?.fireAt ?? now, hour12));
  const askAt = status.checkIn?.fireAt ?? now;
  return [
    times.length > 1 && `Then ${listNames(times.slice(1), MOST_LISTED)}.`,
    askAt > now && `Soundless check-in ${formatDayClock(askAt, now, hour12)}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** Home's own line about the reminder and the rings after it, so that a change of setting shows its effect. */
export function ReminderPreview({ dogName, status }: { dogName: string; status: DogStatus }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { headline, lastPotty, line } = dogStatusText(status, uses12HourClock());
  const later = laterRings(status, uses12HourClock());
  const Glyph = status.plan || status.due ? Bell : BellOff;
  return (
    <View style={styles.preview} testID="reminder-preview">
      <Glyph aria-hidden size={size.icon} color={colors.accent} />
      <View style={styles.words}>
        <Text variant="tiny" color="quiet" numberOfLines={1} maxFontSizeMultiplier={TEXT_SCALE}>
          {dogName} · {status.due ? headline : lastPotty}
        </Text>
        <Text variant="captionStrong" aria-live="polite" maxFontSizeMultiplier={TEXT_SCALE}>
          {line}
        </Text>
        {later ? (
          <Text variant="caption" maxFontSizeMultiplier={TEXT_SCALE}>
            {later}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  preview: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.accentEdge,
    backgroundColor: colors.accentTint,
  },
  words: { flex: 1, gap: 2 },
}));
