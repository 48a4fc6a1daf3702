import { namesOf, type Names } from '@potty/core/names';
import { useMemo } from 'react';
import { useLog } from './use-log';

export function useNames(): Names {
  const dogs = useLog((snapshot) => snapshot.dogs);
  const archivedDogs = useLog((snapshot) => snapshot.archivedDogs);
  const spots = useLog((snapshot) => snapshot.spots);
  const members = useLog((snapshot) => snapshot.members);
  return useMemo(() => namesOf({ dogs, archivedDogs, spots, members }), [dogs, archivedDogs, spots, members]);
}
