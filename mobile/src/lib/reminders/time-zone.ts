import { DAY } from '@potty/core/time';

/** More than the 32 spans of time that Hermes remembers, so the next one is never among them. */
const MONTHS_AHEAD = 48;
let checks = 0;

/**
 * Hermes keeps the time zone that the app started in, and React Native never tells it of a new one. It finds out
 * only by asking the system about a date that it does not remember. This makes it ask.
 */
export function noticeTimeZone(): void {
  new Date(Date.now() + (2 + (checks++ % MONTHS_AHEAD)) * 30 * DAY).getTimezoneOffset();
}
