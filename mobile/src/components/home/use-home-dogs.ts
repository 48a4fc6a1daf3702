import type { DogStatus } from '@potty/core/dog-status';
import { useLog } from '@/lib/hooks/use-log';
import { useNames } from '@/lib/hooks/use-names';
import { useDogStatuses } from '@/lib/reminders/use-dog-statuses';

export interface HomeDog {
  id: string;
  name: string;
  color: string;
  birthDate: string | null;
  status: DogStatus;
}

/** Every dog with its live status, in the switcher's order. */
export function useHomeDogs(): HomeDog[] {
  const dogs = useLog((snapshot) => snapshot.dogs);
  const statuses = useDogStatuses();
  const names = useNames();
  return dogs.flatMap(({ id, color, birthDate }) => {
    const status = statuses[id];
    return status ? [{ id, name: names.dog(id), color, birthDate, status }] : [];
  });
}
