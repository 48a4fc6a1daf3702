import { expect, test } from 'vitest';
import { scene, type Scene } from '../test/reminder-scene';
import { dogStatus } from './dog-status';
import { offersFor } from './reminder-offers';

const NINE_WEEKS = '2026-04-08';
const BEDTIME = { log: 'pee 21:40, crate_in 21:45', now: '21:46' };
const MEAL = { log: 'pee 06:35, meal 06:40', now: '06:41' };
const offered = (given: Scene, birthDate: string | null = NINE_WEEKS) =>
  offersFor(dogStatus(scene(given)), birthDate)
    .map(({ name }) => name)
    .join();

test('what is offered depends on age, and an unknown age counts as young', () => {
  const births = [NINE_WEEKS, null, '2025-11-01', '2019-01-01'];
  expect(births.map((birthDate) => offered(BEDTIME, birthDate))).toEqual(['overnight', 'overnight', 'morningCall', '']);
  expect(births.map((birthDate) => offered(MEAL, birthDate))).toEqual(['mealFirst', 'mealFirst', 'mealFirst', '']);
});

// prettier-ignore
test.each<[string, Scene, string]>([
  ['an early bedtime', { log: 'pee 20:10, crate_in 20:15', now: '20:15' }, 'overnight'],
  ['bedtime with the break on', { ...BEDTIME, settings: { overnightMinutes: 120 } }, 'morningCall'],
  ['bedtime with both on', { ...BEDTIME, settings: { overnightMinutes: 120, morningCall: true } }, ''],
  ['bedtime with no night', { ...BEDTIME, settings: { nightOn: false } }, ''],
  ['bedtime off duty', { ...BEDTIME, offDutyUntil: '07:00+1' }, ''],
  ['bedtime for a house-trained dog', { ...BEDTIME, houseTrained: true }, ''],
  ['the crate by day', { log: 'crate_in 14:00', now: '14:01' }, ''],
  ['a ring a moment ago', { log: 'pee 10:00', now: '11:02' }, ''],
  ['a missed ring', { log: 'pee 10:00', now: '11:05' }, 'ringAgain'],
  ['a time that passed in a nap', { log: 'pee 10:00, nap_start 10:10, nap_end 12:00', now: '12:01' }, ''],
  ['a meal whose own time rings', { log: 'pee 10:00, meal 10:50', now: '10:51' }, ''],
  ['a meal whose time has passed', { ...MEAL, now: '07:15' }, ''],
])('%s', (_, given, expected) => {
  expect(offered(given)).toBe(expected);
});
