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

/** A number that changes every few seconds, and at once on foreground. */
export function useTick(): number {
  return useSyncExternalStore(subscribe, () => Math.floor(phone.log.now() / TICK));
}

/** The start of the current minute, for screens that only need to notice midnight or a change of zone. */
export function useMinute(): number {
  return useSyncExternalStore(subscribe, () => Math.floor(phone.log.now() / MINUTE) * MINUTE);
}
