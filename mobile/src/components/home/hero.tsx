import type { ReactNode } from 'react';
import { useShownDogIds } from '@/lib/hooks/use-shown-dog-ids';
import { AllDogsHero } from './all-dogs-hero';
import { DogHero } from './dog-hero';
import { useHomeDogs } from './use-home-dogs';

export function Hero(): ReactNode {
  const shown = useShownDogIds();
  const all = useHomeDogs();
  const dogs = all.filter(({ id }) => shown.includes(id));
  const dog = dogs.length === 1 && dogs[0];
  if (!dog) return <AllDogsHero dogs={dogs} total={all.length} />;
  return <DogHero dogId={dog.id} name={dog.name} status={dog.status} />;
}
