import { NOT_SURE_WHO } from '@potty/core/records';
import { useState, type ReactNode } from 'react';
import { Notice } from '@/components/controls/notice';
import { useLog } from '@/lib/hooks/use-log';
import { useRemainingDogs } from './deleted-dogs';
import { DogChips } from './dog-chips';
import { SpotChoices } from './spot-choices';

interface AccidentChoicesProps {
  /** The dogs that it may have been. */
  dogIds: readonly string[];
  onChoose: (dogId: string, spotName: string) => void;
}

/** Takes the dog and the spot in either order. */
export function AccidentChoices({ dogIds, onChoose }: AccidentChoicesProps): ReactNode {
  const remaining = useRemainingDogs(dogIds);
  const severalDogs = useLog(({ dogs }) => dogs.length > 1);
  const offered = severalDogs ? [...remaining, NOT_SURE_WHO] : remaining;
  // Choosing among several for the member could put an accident on the wrong dog unnoticed.
  const [pickedId, setPickedId] = useState(dogIds.length === 1 ? dogIds[0] : undefined);
  const [waitingSpot, setWaitingSpot] = useState<string>();
  const dogId = offered.find((id) => id === pickedId);
  return (
    <>
      {waitingSpot && <Notice tone="attention">{`${waitingSpot}. Now choose the dog to save it.`}</Notice>}
      {(severalDogs || !dogId) && (
        <DogChips
          label="Which dog?"
          role="radio"
          dogIds={offered}
          chosen={dogId ? [dogId] : []}
          onPress={(id) => (waitingSpot ? onChoose(id, waitingSpot) : setPickedId(id))}
        />
      )}
      <SpotChoices onChoose={(spotName) => (dogId ? onChoose(dogId, spotName) : setWaitingSpot(spotName))} />
    </>
  );
}
