import { type ReactNode } from 'react';
import { Avatar } from '@/components/controls/avatar';
import { ChoiceChips } from '@/components/controls/choice-chips';
import { useLog } from '@/lib/hooks/use-log';
import { useNames } from '@/lib/hooks/use-names';

interface DogChoiceProps {
  label: string;
  /** Undefined is "All dogs". */
  value: string | undefined;
  onChange: (dogId: string | undefined) => void;
  offerAll?: boolean;
  withArchived?: boolean;
  /** One line that scrolls, unless false. */
  scroll?: boolean;
}

/** A chip for each dog. A family with one dog has nothing to choose, and sees nothing. */
export function DogChoice({ offerAll, withArchived, ...chips }: DogChoiceProps): ReactNode {
  const onHome = useLog((snapshot) => snapshot.dogs);
  const archivedDogs = useLog((snapshot) => snapshot.archivedDogs);
  const dogs = withArchived ? [...onHome, ...archivedDogs] : onHome;
  const names = useNames();
  if (dogs.length < 2) return null;
  const options = dogs.map(({ id, name, color, archived }) => ({
    value: id,
    label: archived ? `${names.dog(id)} · archived` : names.dog(id),
    leading: <Avatar name={name} color={color} size={22} />,
  }));
  return (
    <ChoiceChips
      scroll
      {...chips}
      options={offerAll ? [{ value: undefined, label: 'All dogs' }, ...options] : options}
    />
  );
}
