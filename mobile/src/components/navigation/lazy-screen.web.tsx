import { type ComponentType, type ReactNode, useEffect, useState } from 'react';
import { Screen } from '@/components/controls/screen';

/**
 * A route whose screen, with the libraries it needs, loads on the first visit rather than at launch. `React.lazy`
 * would hold the blank page for 300 ms, and would never try again after a failure.
 */
export function lazyScreen(load: () => Promise<ComponentType>): ComponentType {
  let Loaded: ComponentType | undefined;
  return function LazyScreen(): ReactNode {
    const [outcome, setOutcome] = useState<{ error?: unknown }>();
    useEffect(() => {
      if (Loaded) return;
      load().then(
        (screen) => {
          Loaded = screen;
          setOutcome({});
        },
        (error: unknown) => setOutcome({ error }),
      );
    }, []);
    if (outcome?.error) throw outcome.error;
    return Loaded ? <Loaded /> : <Screen onBack={null} />;
  };
}
