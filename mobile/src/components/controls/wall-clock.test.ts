import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { dayOf, timeOf, withDay, withTime } from './wall-clock';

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
