import { describe, expect, test } from 'vitest';
import { at, scene, type Scene } from '../test/reminder-scene';
import { comingRings } from './reminder-plan';
import type { ReminderInput } from './reminder-trips';

const nextRing = (input: ReminderInput) => comingRings(input)[0] ?? null;

type Case = [name: string, scene: Scene, fireAt: string | null];

// prettier-ignore
const RULES: Case[] = [
  ['no entries', { log: '', now: '10:00' }, null],
  ['an hour after a pee', { log: 'pee 10:00', now: '10:00' }, '11:00'],
  ['a late meal moves it', { log: 'pee 10:00, meal 10:50', now: '10:50' }, '11:20'],
  ['an early meal does not', { log: 'pee 10:00, meal 10:10', now: '10:10' }, '11:00'],
  ['a meal alone', { log: 'meal 07:00', now: '07:05' }, '07:30'],
  ['only the meal time is still ahead', { log: 'pee 08:00, meal 10:50', now: '10:55' }, '11:20'],
  ['both times have passed', { log: 'pee 08:00, meal 08:10', now: '09:30' }, null],
  ['a time equal to now is not after now', { log: 'pee 10:00', now: '11:00' }, null],
  ['water and walks change nothing', { log: 'poop 10:00, water 10:20, walk 10:30', now: '10:35' }, '11:00'],
  ['potty rule off', { log: 'pee 10:00, meal 10:10', settings: { hourlyOn: false }, now: '10:15' }, '10:40'],
  ['meal rule off', { log: 'pee 10:00, meal 10:50', settings: { mealOn: false }, now: '10:55' }, '11:00'],
  ['into the night', { log: 'pee 21:30', now: '21:30' }, '06:30+1'],
  ['recalculated late in the evening', { log: 'pee 21:30', now: '23:00' }, '06:30+1'],
  ['recalculated after midnight', { log: 'pee 21:30', now: '03:00+1' }, '06:30+1'],
  ['the night includes its start', { log: 'pee 21:00', now: '21:00' }, '06:30+1'],
  ['a minute before the night', { log: 'pee 20:59', now: '21:00' }, '21:59'],
  ['a pee in the small hours', { log: 'pee 02:00+1', now: '02:00+1' }, '06:30+1'],
  ['early riser', { log: 'pee 05:45+1', now: '05:45+1' }, '06:45+1'],
  ['a night that does not cross midnight', { log: 'pee 08:30', settings: { nightStart: '09:00', nightEnd: '15:00' }, now: '08:30' }, '15:00'],
  ['equal start and end is no night', { log: 'pee 21:30', settings: { nightStart: '22:00', nightEnd: '22:00' }, now: '21:30' }, '22:30'],
  ['clocks go forward overnight', { log: 'pee 2026-03-07T21:30', now: '2026-03-07T21:30' }, '2026-03-08T06:30'],
  ['clocks go back overnight', { log: 'pee 2026-10-24T21:30', zone: 'Europe/Berlin', now: '2026-10-24T23:30' }, '2026-10-25T06:30'],
  ['open nap', { log: 'pee 10:00, nap_start 10:10', now: '10:15' }, null],
  ['open nap, pause off', { log: 'pee 10:00, nap_start 10:10', settings: { pauseNap: false }, now: '10:15' }, '11:00'],
  ['short nap ended', { log: 'pee 10:00, nap_start 10:10, nap_end 10:40', now: '10:40' }, '11:00'],
  ['long nap ended: due now, nothing to schedule', { log: 'pee 10:00, nap_start 10:10, nap_end 12:00', now: '12:00' }, null],
  ['a nap ended twice', { log: 'pee 10:00, nap_start 10:10, nap_end 10:30, nap_end 10:31', now: '10:35' }, '11:00'],
  ['open crate', { log: 'pee 10:00, crate_in 10:05', now: '10:15' }, null],
  ['open crate, pause off', { log: 'pee 10:00, crate_in 10:05', settings: { pauseCrate: false }, now: '10:15' }, '11:00'],
  ['awake but still crated', { log: 'pee 10:00, crate_in 10:05, nap_start 10:06, nap_end 10:30', now: '10:35' }, null],
  ['meal first', { log: 'pee 06:35, meal 06:40', settings: { mealFirst: true }, now: '06:40' }, '07:10'],
  ['meal first, already went', { log: 'meal 06:40, poop 06:55', settings: { mealFirst: true }, now: '06:55' }, '07:55'],
  ['overnight break rings through the crate', { log: 'pee 21:45, crate_in 21:50', settings: { overnightMinutes: 180 }, now: '21:50' }, '00:45+1'],
  ['overnight break leaves an earlier reminder', { log: 'pee 20:30', settings: { overnightMinutes: 180 }, now: '20:30' }, '21:30'],
  ['overnight break that would fall after the night', { log: 'pee 04:00+1', settings: { overnightMinutes: 180 }, now: '04:00+1' }, '06:30+1'],
];

// prettier-ignore
const CHOICES: Case[] = [
  ['the night switch off', { log: 'pee 21:30', settings: { nightOn: false }, now: '21:30' }, '22:30'],
  ['the night excludes its end', { log: 'pee 05:30', now: '05:30' }, '06:30'],
  ['a night that ends in the skipped hour', { log: 'pee 2026-03-07T21:30', settings: { nightEnd: '02:30' }, now: '2026-03-07T22:00' }, '2026-03-08T03:30'],
  ['meal first leaves the potty rule to ring next', { log: 'pee 06:35, meal 06:40', settings: { mealFirst: true }, now: '07:10' }, '07:35'],
  ['the morning reminder follows the last overnight break', { log: 'pee 21:45', settings: { overnightMinutes: 180 }, now: '03:45+1' }, '06:30+1'],
  ['the last overnight break rings after the night while the crate is shut', { log: 'pee 03:13, crate_in 03:16', settings: { overnightMinutes: 240 }, now: '03:16' }, '07:13'],
  ['but not through a nap that began by day', { log: 'pee 06:20, nap_start 07:00', settings: { overnightMinutes: 180 }, now: '07:00' }, null],
  ['a morning potty outside shows that the crate time is over', { log: 'crate_in 03:16, pee 06:45', settings: { overnightMinutes: 180 }, now: '07:00' }, '07:45'],
  ['off duty', { log: 'pee 10:00', offDutyUntil: '14:00', now: '10:00' }, '14:00'],
  ['off duty, planned again after the usual time', { log: 'pee 10:00', offDutyUntil: '14:00', now: '12:00' }, '14:00'],
  ['off duty leaves a later reminder', { log: 'pee 13:30', offDutyUntil: '14:00', now: '13:30' }, '14:30'],
  ['off duty into the night', { log: 'pee 19:00', offDutyUntil: '23:00', now: '23:30' }, '06:30+1'],
  ['off duty moves the overnight break', { log: 'pee 21:45', settings: { overnightMinutes: 180 }, offDutyUntil: '07:00+1', now: '21:45' }, '07:00+1'],
  ['the estimate replaces the interval', { log: 'pee 10:00', settings: { useEstimate: true }, estimateMinutes: 95, now: '10:00' }, '11:35'],
  ['the estimate is ignored until asked for', { log: 'pee 10:00', estimateMinutes: 95, now: '10:00' }, '11:00'],
  ['with no estimate the fixed interval holds', { log: 'pee 10:00', settings: { useEstimate: true }, estimateMinutes: null, now: '10:00' }, '11:00'],
];

describe.each([
  ['the rules', RULES],
  ['choices on top', CHOICES],
])('%s', (_, cases) => {
  test.each(cases)('%s', (_name, given, expected) => {
    const plan = nextRing(scene(given));
    expect(plan && new Date(plan.fireAt)).toEqual(expected && new Date(at(expected)));
  });
});

test('after a flight from New York to Chicago, the night follows Chicago', () => {
  const input = scene({ log: 'pee 21:30', now: '21:30' });
  expect(nextRing(input)).toMatchObject({ fireAt: at('06:30+1'), movedBy: 'night' });
  process.env.TZ = 'America/Chicago';
  expect(nextRing(input)).toMatchObject({ fireAt: at('21:30'), movedBy: null });
});
