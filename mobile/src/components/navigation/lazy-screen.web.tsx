import { type ComponentType, type ReactNode, useEffect, useState } from 'react';
import { Screen } from '@/components/controls/screen';

/**
 * A route whose screen, with the libraries it needs, loads on the first visit rather than at launch. `React.lazy`
 * would hold the blank page for 300 ms, and would never try again after a failure.
 */
export function lazyScreen(load: () => Promise<ComponentType>): ComponentType & { prepare(): Promise<void> } {
  let Loaded: ComponentType | undefined;
  const prepare = async (): Promise<void> => void (Loaded = await load());
  function LazyScreen(): ReactNode {
    'use no memo'; // `Loaded` changes outside React.
    const [outcome, setOutcome] = useState<{ error?: unknown }>();
    useEffect(() => {
      if (Loaded) return;
      prepare().then(
        () => setOutcome({}),
        (error: unknown) => setOutcome({ error }),
      );
    }, []);
    if (outcome?.error) throw outcome.error;
    return Loaded ? <Loaded /> : <Screen onBack={null} />;
  }
  return Object.assign(LazyScreen, { prepare });
}
