import { entryLabel } from '@potty/core/labels';
import type { Names } from '@potty/core/names';
import { formatDuration } from '@potty/core/time';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { EntryIcon } from '@/components/controls/entry-icon';
import { Tappable } from '@/components/controls/tappable';
import { Text } from '@/components/controls/text';
import type { LoggedEntry } from '@/lib/log/snapshot';
import { radius, space, themedStyles } from '@/theme';

const UNSENT = {
  pending: { label: 'Pending', color: 'attention' },
  failed: { label: 'Failed to sync', color: 'danger' },
} as const;

interface HistoryRowProps {
  entry: LoggedEntry;
  time: string;
  names: Names;
  showDog: boolean;
  sessionLength: number | undefined;
  /** A day's rows draw one card between them. */
  firstOfDay: boolean;
  lastOfDay: boolean;
}

export const HistoryRow = memo(function HistoryRow({
  entry,
  time,
  names,
  showDog,
  sessionLength,
  firstOfDay,
  lastOfDay,
}: HistoryRowProps): ReactNode {
  const styles = useStyles();
  const unsent = entry.syncState !== 'synced' && UNSENT[entry.syncState];
  const details = [
    entry.spotId && names.spot(entry.spotId),
    sessionLength !== undefined && formatDuration(sessionLength),
    `by ${names.member(entry.loggedBy)}`,
  ];
  return (
    <Tappable
      testID="history-row"
      onPress={() => router.push(`/entry/${entry.id}`)}
      style={[styles.row, firstOfDay && styles.first, lastOfDay && styles.last]}
    >
      <EntryIcon type={entry.type} outcome={entry.outcome} />
      <View style={styles.words}>
        <Text variant="smallStrong" maxFontSizeMultiplier={1.6}>
          {showDog ? `${names.dog(entry.dogId)} · ${entryLabel(entry)}` : entryLabel(entry)}
        </Text>
        <Text variant="caption" color="quiet">
          {details.filter(Boolean).join(' · ')}
          {unsent && <Text variant="captionStrong" color={unsent.color}>{` · ${unsent.label}`}</Text>}
        </Text>
        {entry.note ? (
          <Text variant="caption" numberOfLines={3}>
            {entry.note}
          </Text>
        ) : null}
      </View>
      <Text variant="caption" color="quiet" maxFontSizeMultiplier={1.2} style={styles.time}>
        {time}
      </Text>
    </Tappable>
  );
});

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  words: { flex: 1 },
  time: { fontVariant: ['tabular-nums'] },
}));
