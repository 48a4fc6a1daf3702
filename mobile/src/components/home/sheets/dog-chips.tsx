import { NOT_SURE_WHO } from '@potty/core/records';
import type { ReactNode } from 'react';
import { Avatar } from '@/components/controls/avatar';
import { Chip } from '@/components/controls/chip';
import { ChipRow } from '@/components/controls/choice-chips';
import { Field } from '@/components/controls/field';
import { useLog } from '@/lib/hooks/use-log';
import { useNames } from '@/lib/hooks/use-names';

/** A litter, its mother and Not sure who. More would push the spots and times out of sight. */
const MOST_WRAPPED = 10;
const UNKNOWN_DOG = { id: NOT_SURE_WHO, name: '?', color: undefined };

interface DogChipsProps {
  label: string;
  role: 'checkbox' | 'radio' | 'button';
  /** May include `NOT_SURE_WHO`, which comes first so that it never scrolls out of sight. */
  dogIds: readonly string[];
  chosen: readonly string[];
  onPress: (dogId: string) => void;
  error?: string;
  /** For a sheet with no room for more. */
  oneLine?: boolean;
}

export function DogChips({ label, role, dogIds, chosen, onPress, error, oneLine }: DogChipsProps): ReactNode {
  const onHome = useLog((snapshot) => snapshot.dogs);
  const archived = useLog((snapshot) => snapshot.archivedDogs);
  const dogs = [UNKNOWN_DOG, ...onHome, ...archived].filter((dog) => dogIds.includes(dog.id));
  const names = useNames();
  return (
    <Field label={label} error={error}>
      <ChipRow
        scroll={oneLine || dogs.length > MOST_WRAPPED}
        label={label}
        role={role === 'radio' ? 'radiogroup' : 'group'}
      >
        {dogs.map(({ id, name, color }) => (
          <Chip
            key={id}
            role={role}
            label={names.dog(id)}
            leading={<Avatar name={name} color={color} size={22} />}
            selected={chosen.includes(id)}
            onPress={() => onPress(id)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
