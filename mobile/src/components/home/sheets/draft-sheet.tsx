import { isAccident, tapLabel } from '@potty/core/taps';
import { useState, type ReactNode } from 'react';
import { Notice } from '@/components/controls/notice';
import { Sheet } from '@/components/controls/sheet';
import { useNames } from '@/lib/hooks/use-names';
import { save } from '../home-actions';
import { showSheet, type Draft } from '../home-state';
import { likelyDogs } from '../likely-dogs';
import { DogChips } from './dog-chips';
import { SpotChoices } from './spot-choices';
import { TimeChoices } from './time-choices';

/** Asks what a tap still lacks: its time after a long press, its spot for an accident, and its dogs with All dogs. */
export function DraftSheet({ draft, firstStep }: { draft: Draft; firstStep: 'backdate' | 'spot' }): ReactNode {
  const { action } = draft;
  const names = useNames();
  const [step, setStep] = useState(firstStep);
  const [at, setAt] = useState<number | undefined>(draft.at);
  const [dogIds, setDogIds] = useState(() => likelyDogs(draft).ids);
  const [waitingSpot, setWaitingSpot] = useState<string>();
  const accident = isAccident(action);
  const choosesDogs = draft.dogIds.length > 1 && (step === 'spot' || !accident);
  const who = draft.dogIds.length > 1 ? 'All dogs' : names.dog(draft.dogIds[0] ?? '');

  return (
    <Sheet
      title={step === 'spot' ? 'Where did it happen?' : 'When did it happen?'}
      subtitle={`${who} · ${tapLabel(action)}`}
      onClosed={() => showSheet(null)}
    >
      {(close) => {
        const saveAccident = (ids: string[], spotName: string | undefined): void => {
          setDogIds(ids);
          setWaitingSpot(spotName);
          if (ids.length === 0 || spotName === undefined) return;
          save({ action, dogIds: ids, at, spotName });
          close();
        };
        const chooseDog = (id: string): void => {
          if (accident) saveAccident([id], waitingSpot);
          else setDogIds(draft.dogIds.filter((other) => dogIds.includes(other) !== (other === id)));
        };
        const chooseTime = (time: number | undefined): void => {
          if (accident) {
            setAt(time);
            return setStep('spot');
          }
          save({ action, dogIds, at: time });
          close();
        };
        return (
          <>
            {choosesDogs && (
              <DogChips
                label={accident ? 'Which dog?' : 'Which dogs?'}
                role={accident ? 'radio' : 'checkbox'}
                dogIds={draft.dogIds}
                chosen={dogIds}
                onPress={chooseDog}
              />
            )}
            {waitingSpot && dogIds.length === 0 && (
              <Notice tone="attention">{`${waitingSpot}. Now choose the dog to save it.`}</Notice>
            )}
            {step === 'spot' ? (
              <SpotChoices onChoose={(spotName) => saveAccident(dogIds, spotName)} />
            ) : (
              <TimeChoices
                start={draft.at}
                offersNow
                disabled={!accident && dogIds.length === 0}
                onChoose={chooseTime}
              />
            )}
          </>
        );
      }}
    </Sheet>
  );
}
