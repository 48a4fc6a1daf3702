import type { ReactNode } from 'react';
import { useShownDogIds } from '@/lib/hooks/use-shown-dog-ids';
import { DogHero } from './dog-hero';
import { AllDogsHero } from './all-dogs-hero';
import { useHomeDogs } from './use-home-dogs';

export function Hero(): ReactNode {
  const shown = useShownDogIds();
  const dogs = useHomeDogs().filter(({ id }) => shown.includes(id));
  const dog = dogs.length === 1 && dogs[0];
  return dog ? <DogHero dogId={dog.id} name={dog.name} status={dog.status} /> : <AllDogsHero dogs={dogs} />;
}
