import { useState } from 'react';
import { useRemainingDogs } from './deleted-dogs';

interface TickedDogs {
  dogIds: string[];
  /** With those that have been deleted since. */
  ticked: readonly string[];
  chosen: string[];
  onPress: (dogId: string) => void;
}

export function toggled(ids: readonly string[], id: string): string[] {
  return ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id];
}

/** The state of a `DogChips` of checkboxes. A dog that is deleted meanwhile drops out. */
export function useTickedDogs(offered: readonly string[], atFirst: () => readonly string[]): TickedDogs {
  const dogIds = useRemainingDogs(offered);
  const [ticked, setTicked] = useState(atFirst);
  return {
    dogIds,
    ticked,
    chosen: dogIds.filter((id) => ticked.includes(id)),
    onPress: (id) => setTicked((ids) => toggled(ids, id)),
  };
}
