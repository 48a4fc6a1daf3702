import { SECOND } from '@potty/core/time';

/** Short enough that an entry reaches the other phones within 10 seconds of the server coming back. */
const LONGEST_WAIT = 8 * SECOND;

/** Doubles with each failure. The random part keeps phones from all returning at once. */
export function backOff(failures: number): number {
  return Math.min(LONGEST_WAIT, SECOND * 2 ** failures) * (0.5 + Math.random() / 2);
}
