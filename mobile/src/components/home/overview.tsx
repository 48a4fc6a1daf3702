import type { ReactNode } from 'react';
import { useLog } from '@/lib/hooks/use-log';
import { ALL_DOGS, selectedDogId } from '@/lib/log/snapshot';
import { DogHero } from './dog-hero';
import { DogSwitcher } from './dog-switcher';
import { PackHero } from './pack-hero';
import { useHomeDogs } from './use-home-dogs';

/** The switcher and the hero: the part of Home that ticks. */
export function Overview(): ReactNode {
  const dogs = useHomeDogs();
  const selected = useLog(selectedDogId) ?? ALL_DOGS;
  const dog = dogs.find(({ id }) => id === selected);
  return (
    <>
      <DogSwitcher dogs={dogs} selected={selected} />
      {dog ? <DogHero dogId={dog.id} name={dog.name} status={dog.status} /> : <PackHero dogs={dogs} />}
    </>
  );
}
