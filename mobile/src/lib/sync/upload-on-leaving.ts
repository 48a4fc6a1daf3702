import { AppState } from 'react-native';
import type { Phone } from '../phone';

/**
 * A phone pocketed after a tap has seconds left, and Android stops its timers at once. So out of sight, what is waiting
 * goes up with no timer in between. Returns the way to stop.
 */
export function uploadOnLeaving({ log, sync }: Phone): () => void {
  function upload(): void {
    if (AppState.currentState !== 'background' || !log.store.getState().hasPending) return;
    // After a failure, the background task or the next launch tries again.
    sync.now().catch(() => undefined);
  }
  const appState = AppState.addEventListener('change', upload);
  // The tap may reach storage only after the app has left.
  const stopWatching = log.onChange(upload);
  upload();
  return () => {
    appState.remove();
    stopWatching();
  };
}
