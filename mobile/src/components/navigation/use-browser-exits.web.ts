import { useIsFocused, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { goBack } from '@/lib/go-back';

/** The browser's Back, reload and close all get past the navigator's guard. This makes them ask too. */
export function useBrowserExits(guarded: boolean): void {
  const active = useIsFocused() && guarded;
  const path = usePathname();
  useEffect(() => {
    if (!active) return;
    const stop = new AbortController();
    const { signal } = stop;
    window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal });
    // Older browsers have no `navigation`, and go back unasked.
    window.navigation?.addEventListener(
      'navigate',
      (event) => {
        const leaving = event.navigationType === 'traverse' && new URL(event.destination.url).pathname !== path;
        if (!leaving || !event.cancelable) return;
        event.preventDefault();
        goBack();
      },
      { signal },
    );
    return () => stop.abort();
  }, [active, path]);
}
