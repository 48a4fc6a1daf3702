import { namesOf, type Names } from '@potty/core/names';
import { useMemo } from 'react';
import { useLog } from './use-log';

export function useNames(): Names {
  const dogs = useLog((snapshot) => snapshot.dogs);
  const spots = useLog((snapshot) => snapshot.spots);
  const members = useLog((snapshot) => snapshot.members);
  return useMemo(() => namesOf({ dogs, spots, members }), [dogs, spots, members]);
}
