import { dogsLabel } from '@potty/core/entry-rows';
import { startedSession } from '@potty/core/session-times';
import { isAccident, tapLabel } from '@potty/core/taps';
import { useState, type ReactNode } from 'react';
import { ErrorNotice } from '@/components/controls/error-notice';
import { Sheet } from '@/components/controls/sheet';
import { useNames } from '@/lib/hooks/use-names';
import { phone } from '@/lib/this-phone';
import { trySave } from '../home-actions';
import { showSheet, type Draft } from '../home-state';
import { likelyDogs } from '../likely-dogs';
import { DeletedDogsNotice } from './deleted-dogs';
import { DogChips } from './dog-chips';
import { FollowUp, followUpTitle, useFollowUp } from './follow-up';
import { TimeChoices } from './time-choices';
import { useTickedDogs } from './use-ticked-dogs';

interface WhenAndWhoProps {
  draft: Draft;
  /** An undefined time means now. */
  onChoose: (at: number | undefined, dogIds: readonly string[]) => void;
}

function WhenAndWho({ draft, onChoose }: WhenAndWhoProps): ReactNode {
  const dogs = useTickedDogs(draft.dogIds, () => likelyDogs(draft).ids);
  // An accident's dog is chosen with its spot.
  if (isAccident(draft.action)) {
    return <TimeChoices start={draft.at} offersNow onChoose={(at) => onChoose(at, draft.dogIds)} />;
  }
  return (
    <>
      {(draft.dogIds.length > 1 || dogs.dogIds[0] !== draft.dogIds[0]) && (
        <DogChips label="Which dogs?" role="checkbox" {...dogs} />
      )}
      <TimeChoices
        start={draft.at}
        offersNow
        disabled={dogs.chosen.length === 0}
        onChoose={(at) => onChoose(at, dogs.chosen)}
      />
    </>
  );
}

/** Asks what a tap still lacks: its time after a long press, its spot for an accident, and its dogs with All dogs. */
export function DraftSheet({ draft, firstStep }: { draft: Draft; firstStep: 'backdate' | 'spot' }): ReactNode {
  const { action } = draft;
  const [who] = useState(dogsLabel(draft.dogIds, useNames()));
  const first = firstStep === 'spot' ? { request: draft } : null;
  const { question, refusal, ask, refuse, submit } = useFollowUp(trySave, first);

  return (
    <Sheet
      title={question ? followUpTitle(action) : 'When did it happen?'}
      subtitle={`${who} · ${tapLabel(action)}`}
      onClosed={() => showSheet(null)}
    >
      {(close) => {
        const chooseTime: WhenAndWhoProps['onChoose'] = (at, dogIds) => {
          if (at === undefined || !startedSession(action)) return submit({ action, dogIds, at }, close);
          // Saved without asking, a nap that is long over would pause the reminders.
          const request = { action, dogIds, at };
          phone.taps.check(request).then(
            () => ask({ request }),
            (error: Error) => refuse(request, error),
          );
        };
        return (
          <>
            <DeletedDogsNotice dogIds={draft.dogIds} />
            <ErrorNotice error={refusal} />
            {question ? (
              <FollowUp {...question} onAnswer={(request) => submit(request, close)} />
            ) : (
              <WhenAndWho draft={draft} onChoose={chooseTime} />
            )}
          </>
        );
      }}
    </Sheet>
  );
}
