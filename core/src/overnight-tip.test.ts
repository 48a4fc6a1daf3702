import { expect, test } from 'vitest';
import { scene, type Scene } from '../test/reminder-scene';
import { dogStatus } from './dog-status';
import { lacksOvernightBreak } from './overnight-tip';

const NINE_WEEKS = '2026-04-08';
const BEDTIME = { log: 'pee 21:40, crate_in 21:45', now: '21:46' };
const offers = (given: Partial<Scene>, birthDate: string | null = NINE_WEEKS) =>
  lacksOvernightBreak(dogStatus(scene({ ...BEDTIME, ...given })), birthDate);

test('an overnight break is offered at bedtime for a young puppy alone', () => {
  expect([NINE_WEEKS, '2019-01-01', null].map((birthDate) => offers({}, birthDate))).toEqual([true, false, false]);
});

test.each([
  ['by day', { log: 'crate_in 14:00', now: '14:01' }],
  ['once the moment has passed', { now: '21:55' }],
  ['for a nap', { log: 'nap_start 21:45' }],
  ['when it is on', { settings: { overnightMinutes: 120 } }],
  ['with no night', { settings: { nightOn: false } }],
  ['off duty', { offDutyUntil: '07:00+1' }],
])('it is not offered %s', (_, given) => {
  expect(offers(given)).toBe(false);
});
