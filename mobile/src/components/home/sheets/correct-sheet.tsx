import type { ReactNode } from 'react';
import { Sheet } from '@/components/controls/sheet';
import { uses12HourClock } from '@/lib/clock-style';
import { useLog } from '@/lib/hooks/use-log';
import { useNames } from '@/lib/hooks/use-names';
import type { TapReceipt } from '@/lib/log/taps';
import { correct } from '../home-actions';
import { showSheet } from '../home-state';
import { receiptText } from '../receipt-text';
import { DogChips } from './dog-chips';
import { TimeChoices } from './time-choices';

/** Opens from the toast: moves the last tap to an earlier time or to another dog. */
export function CorrectSheet({ receipt }: { receipt: TapReceipt }): ReactNode {
  const { dogs, event } = receiptText(receipt, useNames(), receipt.at, uses12HourClock());
  const otherDogIds = useLog((snapshot) => snapshot.dogs)
    .map((dog) => dog.id)
    .filter((id) => receipt.dogIds.length > 1 || id !== receipt.dogIds[0]);
  return (
    <Sheet
      title={otherDogIds.length > 0 ? 'Change the time or the dog' : 'When did it happen?'}
      subtitle={`${dogs} · ${event}`}
      onClosed={() => showSheet(null)}
    >
      {(close) => {
        const apply = (changes: Parameters<typeof correct>[1]): void => {
          correct(receipt, changes);
          close();
        };
        return (
          <>
            <TimeChoices start={receipt.at} onChoose={(at) => apply({ at })} />
            {otherDogIds.length > 0 && (
              <DogChips
                label={receipt.dogIds.length > 1 ? 'Only one dog? Log it for' : 'Wrong dog? Move it to'}
                role="button"
                dogIds={otherDogIds}
                chosen={[]}
                onPress={(id) => apply({ dogIds: [id] })}
              />
            )}
          </>
        );
      }}
    </Sheet>
  );
}
