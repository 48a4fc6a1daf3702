import { rowText } from '@potty/core/entry-rows';
import type { HistoryLine } from '@potty/core/history';
import type { Names } from '@potty/core/names';
import { NOT_SURE_WHO } from '@potty/core/records';
import { router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { EntryIcon } from '@/components/controls/entry-icon';
import { Tappable } from '@/components/controls/tappable';
import { Text } from '@/components/controls/text';
import { rowSyncState } from '@/lib/log/row-sync-state';
import type { LoggedEntry } from '@/lib/log/snapshot';
import { radius, size, space, themedStyles, useColors } from '@/theme';

const UNSENT = {
  pending: { label: 'Pending', color: 'attention' },
  failed: { label: 'Failed to sync', color: 'danger' },
} as const;

interface HistoryRowProps extends HistoryLine<LoggedEntry> {
  time: string;
  names: Names;
  showDog: boolean;
}

export function HistoryRow({
  row,
  time,
  names,
  showDog,
  length,
  impliedLength,
  firstOfDay,
  lastOfDay,
}: HistoryRowProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { lead } = row;
  const { dogs, event, spot, ended, author, note } = rowText(row, names);
  const syncState = rowSyncState(row);
  const unsent = syncState !== 'synced' && UNSENT[syncState];
  const isAccident = lead.outcome === 'accident';
  const details = [spot, length, impliedLength ? `${ended} (${impliedLength})` : ended, author];
  return (
    <Tappable
      testID="history-row"
      onPress={() => router.push(`/entry/${lead.id}`)}
      style={[styles.row, firstOfDay && styles.first, lastOfDay && styles.last, isAccident && styles.accident]}
    >
      <EntryIcon type={lead.type} outcome={lead.outcome} />
      <View style={styles.words}>
        <Text variant="smallStrong" maxFontSizeMultiplier={1.6}>
          {showDog || lead.dogId === NOT_SURE_WHO ? `${dogs} · ${event}` : event}
        </Text>
        <Text variant="caption" color="quiet">
          {details.filter(Boolean).join(' · ')}
          {unsent && <Text variant="captionStrong" color={unsent.color}>{` · ${unsent.label}`}</Text>}
        </Text>
        {note && (
          <Text variant="caption" numberOfLines={3}>
            {note}
          </Text>
        )}
      </View>
      {isAccident && <TriangleAlert aria-hidden size={size.icon} color={colors.attention} />}
      <Text
        variant={isAccident ? 'captionStrong' : 'caption'}
        color={isAccident ? 'text' : 'quiet'}
        maxFontSizeMultiplier={1.2}
        style={styles.time}
      >
        {time}
      </Text>
    </Tappable>
  );
}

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
  accident: { backgroundColor: colors.attentionTint },
  words: { flex: 1 },
  time: { fontVariant: ['tabular-nums'] },
}));
