import { namesOf, type Names } from '@potty/core/names';
import { useLog } from './use-log';

export function useNames(): Names {
  const dogs = useLog((snapshot) => snapshot.dogs);
  const archivedDogs = useLog((snapshot) => snapshot.archivedDogs);
  const spots = useLog((snapshot) => snapshot.spots);
  const members = useLog((snapshot) => snapshot.members);
  return namesOf({ dogs, archivedDogs, spots, members });
}
