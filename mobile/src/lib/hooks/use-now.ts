import { MINUTE, SECOND } from '@potty/core/time';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { uses12HourClock } from '../clock-style';
import { phone } from '../this-phone';

const TICK = 5 * SECOND;
const WINTER_AND_SUMMER = [0, 6].map((month) => Date.UTC(new Date().getUTCFullYear(), month));

function startTicking(onTick: () => void): () => void {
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

const listeners = new Set<() => void>();
let stopTicking: () => void;

/** All who tell the time share one timer, so that a tick is drawn once. */
function subscribe(listener: () => void): () => void {
  if (listeners.size === 0) stopTicking = startTicking(() => listeners.forEach((tell) => tell()));
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) stopTicking();
  };
}

/** A number that changes every few seconds, and at once on foreground. */
export function useTick(): number {
  return useSyncExternalStore(subscribe, () => Math.floor(phone.log.now() / TICK));
}

/** The start of the current minute, for screens that only need to notice midnight. */
export function useMinute(): number {
  return useSyncExternalStore(subscribe, () => Math.floor(phone.log.now() / MINUTE) * MINUTE);
}

/** Changes with the phone's time zone and its 12 or 24-hour setting, but not when the clocks go forward or back. */
export function useClockSettings(): string {
  return useSyncExternalStore(subscribe, () =>
    [uses12HourClock(), ...WINTER_AND_SUMMER.map((instant) => new Date(instant).getTimezoneOffset())].join(),
  );
}
