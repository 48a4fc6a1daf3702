import type { ReactNode } from 'react';
import { useLog } from '@/lib/hooks/use-log';
import { selectedDogId } from '@/lib/log/snapshot';
import { DogHero } from './dog-hero';
import { AllDogsHero } from './all-dogs-hero';
import { useHomeDogs } from './use-home-dogs';

export function Hero(): ReactNode {
  const dogs = useHomeDogs();
  const selected = useLog(selectedDogId);
  const dog = dogs.find(({ id }) => id === selected);
  return dog ? <DogHero dogId={dog.id} name={dog.name} status={dog.status} /> : <AllDogsHero dogs={dogs} />;
}
