import { useState } from 'react';
import { useLog } from '@/lib/hooks/use-log';

/** The chosen dog's id. It is undefined at first, and again once that dog is deleted. */
export function useDogFilter(): [string | undefined, (dogId: string | undefined) => void] {
  const [chosen, choose] = useState<string>();
  return [useLog(({ dogs, archivedDogs }) => [...dogs, ...archivedDogs].find(({ id }) => id === chosen)?.id), choose];
}
