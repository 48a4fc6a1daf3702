import { type ComponentType, lazy, type ReactNode, Suspense } from 'react';
import { Screen } from '@/components/controls/screen';

/** A route whose screen, with the libraries it needs, loads on the first visit rather than at launch. */
export function lazyScreen(load: () => Promise<ComponentType>): ComponentType {
  const Loaded = lazy(async () => ({ default: await load() }));
  return function LazyScreen(): ReactNode {
    return (
      <Suspense fallback={<Screen onBack={null} />}>
        <Loaded />
      </Suspense>
    );
  };
}
