import { dogsLabel } from '@potty/core/entry-rows';
import { NOT_SURE_WHO } from '@potty/core/records';
import { isAccident, tapLabel } from '@potty/core/taps';
import { useState, type ReactNode } from 'react';
import { ErrorNotice } from '@/components/controls/error-notice';
import { Sheet } from '@/components/controls/sheet';
import { useLog } from '@/lib/hooks/use-log';
import { useNames } from '@/lib/hooks/use-names';
import type { TapReceipt } from '@/lib/log/taps';
import { correct } from '../home-actions';
import { showSheet } from '../home-state';
import { DeletedDogsNotice } from './deleted-dogs';
import { DogChips } from './dog-chips';
import { FollowUp, followUpTitle, useFollowUp } from './follow-up';
import { TimeChoices } from './time-choices';

/** Opens from the toast: moves the last tap to an earlier time or to another dog. */
export function CorrectSheet({ receipt }: { receipt: TapReceipt }): ReactNode {
  const { action, spotName, dogIds } = receipt;
  const [who] = useState(dogsLabel(dogIds, useNames()));
  const dogs = useLog((snapshot) => snapshot.dogs).map(({ id }) => id);
  const offered = dogs.length > 1 && isAccident(action) ? [...dogs, NOT_SURE_WHO] : dogs;
  const otherDogIds = offered.filter((id) => dogIds.length > 1 || id !== dogIds[0]);
  const tap = { action, spotName, dogIds, at: receipt.at };
  const { question, refusal, submit } = useFollowUp((request) => correct(receipt, request));
  const title = otherDogIds.length > 0 ? 'Change the time or the dog' : 'When did it happen?';

  return (
    <Sheet
      title={question ? followUpTitle(action) : title}
      subtitle={`${who} · ${tapLabel(action)}`}
      onClosed={() => showSheet(null)}
    >
      {(close) => (
        <>
          <DeletedDogsNotice dogIds={dogIds} />
          <ErrorNotice error={refusal} />
          {question ? (
            <FollowUp {...question} onAnswer={(request) => submit(request, close)} />
          ) : (
            <TimeChoices start={receipt.at} onChoose={(at) => submit({ ...tap, at }, close)} />
          )}
          {!question && otherDogIds.length > 0 && (
            <DogChips
              label={dogIds.length > 1 ? 'Only one dog? Log it for' : 'Wrong dog? Move it to'}
              role="button"
              dogIds={otherDogIds}
              chosen={[]}
              onPress={(id) => submit({ ...tap, dogIds: [id] }, close)}
            />
          )}
        </>
      )}
    </Sheet>
  );
}
