import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/controls/button';
import { RowGroup } from '@/components/controls/card';
import { Text } from '@/components/controls/text';
import { TouchZone } from '@/components/controls/touch-guard';
import { useAnnouncement } from '@/components/controls/use-announcement';
import { uses12HourClock } from '@/lib/clock-style';
import { useNames } from '@/lib/hooks/use-names';
import type { TapReceipt } from '@/lib/log/taps';
import { space } from '@/theme';
import { receiptText } from '../receipt-text';

interface LineProps {
  namesDogs: boolean;
  onUndo: (receipt: TapReceipt) => void;
}

function AddedLine({ receipt, namesDogs, onUndo }: LineProps & { receipt: TapReceipt }): ReactNode {
  const { dogs, event, note } = receiptText(receipt, useNames(), uses12HourClock());
  const title = namesDogs ? `${dogs} · ${event}` : event;
  const details = note || 'Just now';
  useAnnouncement(`${title}. ${details}`);
  return (
    <View testID="added-line" style={styles.line}>
      <View style={styles.words}>
        <Text variant="smallStrong">{title}</Text>
        <Text variant="caption" color="quiet">
          {details}
        </Text>
      </View>
      <Button kind="link" label="Undo" aria-label={`Undo ${title}, ${details}`} onPress={() => onUndo(receipt)} />
    </View>
  );
}

/** What Add missed has saved so far, the last on top. */
export function AddedLines({ receipts, ...line }: LineProps & { receipts: readonly TapReceipt[] }): ReactNode {
  return (
    <TouchZone meaning={receipts.length}>
      <RowGroup role="status" aria-live="polite" aria-label="Added">
        {receipts.map((receipt) => (
          <AddedLine key={receipt.entries[0]?.id} receipt={receipt} {...line} />
        ))}
      </RowGroup>
    </TouchZone>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.lg, paddingRight: space.sm },
  words: { flex: 1, paddingVertical: space.xs },
});
