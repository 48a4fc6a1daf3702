import { MINUTE, SECOND } from '@potty/core/time';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { phone } from '../this-phone';

const TICK = 5 * SECOND;

function subscribe(onTick: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const wait = (): void => {
    timer = setTimeout(tick, TICK - (phone.log.now() % TICK));
  };
  const tick = (): void => {
    wait();
    onTick();
  };
  wait();
  const appState = AppState.addEventListener('change', onTick);
  return () => {
    clearTimeout(timer);
    appState.remove();
  };
}

/** Renders again every few seconds and on foreground, and returns the log's time at that render. */
export function useNow(): number {
  useSyncExternalStore(subscribe, () => Math.floor(phone.log.now() / TICK));
  return phone.log.now();
}

/** The start of the current minute, for screens that only need to notice midnight or a change of zone. */
export function useMinute(): number {
  return useSyncExternalStore(subscribe, () => Math.floor(phone.log.now() / MINUTE) * MINUTE);
}
