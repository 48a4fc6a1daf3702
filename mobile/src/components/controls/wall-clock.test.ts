import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { correctedTime, dayOf, latestOccurrence, timeOf, withDay, withTime } from './wall-clock';

beforeAll(() => void vi.stubEnv('TZ', 'America/Chicago'));
afterAll(() => void vi.unstubAllEnvs());

const SECOND_0106 = Date.parse('2026-11-01T01:06:42.123-06:00');

test('picking the day and minute that are already set keeps the exact instant', () => {
  expect([dayOf(SECOND_0106), timeOf(SECOND_0106)]).toEqual(['2026-11-01', '01:06']);
  expect(withTime(withDay(SECOND_0106, '2026-11-01'), '01:06')).toBe(SECOND_0106);
});

test('a new minute stays in the same pass of the hour that repeats', () => {
  expect(withTime(SECOND_0106, '01:01')).toBe(Date.parse('2026-11-01T01:01-06:00'));
  expect(withTime(Date.parse('2026-11-01T01:06-05:00'), '01:30')).toBe(Date.parse('2026-11-01T01:30-05:00'));
});

test('a time or day across a clock change keeps the wall clock that was picked', () => {
  expect(withTime(SECOND_0106, '00:30')).toBe(Date.parse('2026-11-01T00:30-05:00'));
  expect(withDay(SECOND_0106, '2026-10-30')).toBe(Date.parse('2026-10-30T01:06:42.123-05:00'));
});

const june = (dayAndTime) => new Date(`2026-06-${dayAndTime}`).getTime();

test.each([
  ['23:50', '10T00:10:30', '09T23:50'],
  ['00:05', '10T00:10:30', '10T00:05'],
  ['00:10', '10T00:10:30', '10T00:10:30'],
  ['00:11', '10T00:10:30', '09T00:11'],
  ['23:59', '10T00:00', '09T23:59'],
])('%s typed on June %s is June %s', (time, now, meant) => {
  expect(latestOccurrence(time, june(now))).toBe(june(meant));
});

test('the latest occurrence counts the hour that repeats, and not the one that is skipped', () => {
  expect(latestOccurrence('01:30', SECOND_0106)).toBe(Date.parse('2026-11-01T01:30-05:00'));
  expect(latestOccurrence('23:00', SECOND_0106)).toBe(Date.parse('2026-10-31T23:00-05:00'));
  expect(latestOccurrence('02:30', Date.parse('2026-03-08T09:00-05:00'))).toBe(Date.parse('2026-03-07T02:30-06:00'));
});

test.each([
  ['10T00:05', '23:50', '10T00:10', '09T23:50'],
  ['09T23:55', '00:05', '10T00:10', '10T00:05'],
  ['03T08:00', '21:00', '10T12:00', '03T21:00'],
  ['09T09:00', '09:30', '10T12:00', '09T09:30'],
  ['10T10:00', '10:30', '10T10:00', '10T10:30'],
])('an entry of June %s, corrected to %s on June %s, is at June %s', (saved, time, now, meant) => {
  expect(correctedTime(june(saved), time, june(now))).toBe(june(meant));
});
