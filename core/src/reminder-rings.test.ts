import { describe, expect, test } from 'vitest';
import { at, scene, type Scene } from '../test/reminder-scene';
import { dogStatus } from './dog-status';
import { WORKING_HOURS } from './off-duty';
import { comingRings, type Ring } from './reminder-plan';
import { DAY, formatClock, startOfDay } from './time';

type Case = [name: string, scene: Scene, rings: string];

/** As `at` reads it, with "!" on a ring that is meant to wake. */
function written({ fireAt, kind }: Ring): string {
  const days = Math.round((startOfDay(fireAt) - at('00:00')) / DAY);
  return formatClock(fireAt, false) + (days ? `+${days}` : '') + (kind === 'night' ? '!' : '');
}

const BREAKS = { overnightMinutes: 180 };
const NIGHT_OUT = 'pee 21:45, no_luck 00:52+1, crate_in 00:53+1';

// prettier-ignore
const CASES: Record<string, Case[]> = {
  'No luck': [
    ['takes the place of an earlier ring, on every phone', { log: 'pee 10:00, no_luck 10:50', phone: 'sam', now: '10:50' }, '11:05'],
    ['leaves a later ring', { log: 'pee 10:00, no_luck 10:20', now: '10:20' }, '10:35 11:00'],
    ['follows its setting', { log: 'no_luck 10:20', settings: { retryMinutes: 5 }, now: '10:20' }, '10:25'],
    ['wakes the member who logged it', { log: NIGHT_OUT, now: '00:53+1' }, '01:07+1!'],
    ['lets a partner sleep', { log: NIGHT_OUT, phone: 'sam', now: '00:53+1' }, ''],
    ['reaches a partner once, in the morning', { log: 'pee 21:45, no_luck 00:52+1', phone: 'sam', now: '00:53+1' }, '06:30+1'],
    ['leaves alone a partner whose reminders are off', { log: 'no_luck 10:00', phone: 'sam', settings: { hourlyOn: false, mealOn: false }, now: '10:00' }, ''],
    ['waits for a nap', { log: 'no_luck 11:02, nap_start 11:05', now: '11:05' }, ''],
    ['comes back after a short nap', { log: 'no_luck 11:02, nap_start 11:05, nap_end 11:10', now: '11:10' }, '11:17'],
    ['is ended by a later potty', { log: 'no_luck 11:02, pee 11:05', now: '11:05' }, '12:05'],
    ['is not ended by an earlier one', { log: 'pee 10:59, no_luck 11:02', now: '11:05' }, '11:17 11:59'],
    ['skipped, brings back no repeat', { log: 'pee 10:00, no_luck 11:02', skipped: true, settings: { ringAgain: true }, now: '11:03' }, ''],
    ['skipped, leaves the breaks', { log: NIGHT_OUT, skipped: true, settings: BREAKS, now: '00:54+1' }, '03:52+1! 06:52+1!'],
  ],
  'the overnight break': [
    ['gives way to the morning reminder for a dog that is loose', { log: 'pee 21:45', settings: BREAKS, now: '21:45' }, '00:45+1! 03:45+1! 06:30+1'],
    ['covers one night', { log: 'pee 21:45, crate_in 21:46', settings: BREAKS, now: '07:00+1' }, ''],
    ['starts from bedtime when no potty was ever logged', { log: 'crate_in 21:30', settings: BREAKS, now: '21:30' }, '00:30+1! 03:30+1! 06:30+1!'],
    ['covers a bedtime after a day with no potty logged', { log: 'pee 05:00, crate_in 21:30', settings: BREAKS, now: '21:30' }, '22:00! 01:00+1! 04:00+1! 07:00+1!'],
    ['needs a night', { log: 'pee 21:45', settings: { ...BREAKS, nightOn: false }, now: '21:45' }, '22:45'],
  ],
  'Morning call': [
    ['rings through the crate', { log: 'pee 21:45, crate_in 21:46', settings: { morningCall: true }, now: '21:46' }, '06:30+1!'],
    ['rings after an early bedtime too', { log: 'pee 20:15, nap_start 20:20', settings: { morningCall: true }, now: '20:20' }, '06:30+1!'],
    ['makes the morning reminder one that wakes', { log: 'pee 21:45', settings: { morningCall: true }, now: '21:46' }, '06:30+1!'],
    ['has nothing to ring for just after a potty', { log: 'pee 06:00, crate_in 06:05', settings: { morningCall: true }, now: '06:05' }, ''],
  ],
  'Ring again': [
    ['stops at the next ring', { log: 'pee 06:30, meal 06:45', settings: { ringAgain: true, mealFirst: true }, now: '06:45' }, '07:15 07:25 07:30 07:40 07:50'],
    ['stays out of the night', { log: 'pee 20:45', settings: { ringAgain: true }, now: '20:45' }, '21:45 21:55 06:30+1'],
    ['repeats a ring that wakes', { log: NIGHT_OUT, settings: { ringAgain: true }, now: '00:53+1' }, '01:07+1! 01:17+1! 01:27+1!'],
    ['counts from the end of off duty', { log: 'pee 10:00', settings: { ringAgain: true }, offDutyUntil: '14:00', now: '10:00' }, '14:00 14:10 14:20'],
  ],
  'weekly off duty': [
    ['moves a ring on a Wednesday', { log: 'pee 10:00', weekly: WORKING_HOURS, now: '10:00' }, '17:00'],
    ['leaves Saturday alone', { log: 'pee 10:00+3', weekly: WORKING_HOURS, now: '10:00+3' }, '11:00+3'],
    ['belongs to the day on which it starts', { log: 'pee 06:00+1', weekly: { days: [3], from: '20:00', to: '08:00' }, now: '06:00+1' }, '08:00+1'],
    ['follows the night', { log: 'pee 21:30', weekly: { days: [4], from: '06:00', to: '14:00' }, now: '21:30' }, '14:00+1'],
    ['follows a single time off', { log: 'pee 07:00', offDutyUntil: '10:00', weekly: WORKING_HOURS, now: '07:00' }, '17:00'],
    ['gathers the breaks that it holds into one', { log: 'pee 21:45, crate_in 21:46', settings: BREAKS, weekly: { days: [3], from: '22:00', to: '04:00' }, now: '21:46' }, '04:00+1! 06:45+1!'],
    ['rings never when it and the night fill every day', { log: 'pee 10:00', weekly: { days: [0, 1, 2, 3, 4, 5, 6], from: '06:00', to: '23:00' }, now: '10:00' }, ''],
  ],
  'a house-trained dog': [
    ['has no rings', { log: 'pee 10:00, meal 10:10, no_luck 10:20', houseTrained: true, settings: BREAKS, now: '10:20' }, ''],
    ['has them for a member who turns them on', { log: 'pee 10:00', houseTrained: true, settings: { evenIfHouseTrained: true }, now: '10:00' }, '11:00'],
  ],
};

describe.each(Object.entries(CASES))('%s', (_, cases) => {
  test.each(cases)('%s', (_name, given, expected) => {
    expect(comingRings(scene(given)).map(written).join(' ')).toBe(expected);
  });
});

// prettier-ignore
test.each<Case>([
  ['after 3 hours of nap', { log: 'nap_start 10:00', now: '10:00' }, '13:00'],
  ['after 4 hours of crate', { log: 'crate_in 10:00', now: '10:00' }, '14:00'],
  ['90 minutes after the night', { log: 'nap_start 21:45', now: '21:45' }, '08:00+1'],
  ['sooner after a long evening', { log: 'crate_in 18:30', now: '18:30' }, '07:00+1'],
  ['after off duty', { log: 'nap_start 10:00', weekly: WORKING_HOURS, now: '10:00' }, '17:00'],
  ["by day, although tonight's breaks are planned", { log: 'pee 09:55, nap_start 10:00', settings: BREAKS, now: '10:00' }, '13:00'],
  ['not while a ring is planned', { log: 'no_luck 09:58, crate_in 10:00', now: '10:00' }, ''],
  ['not for a nap that pauses nothing', { log: 'nap_start 10:00', settings: { pauseNap: false }, now: '10:00' }, ''],
  ['not with reminders off', { log: 'nap_start 10:00', settings: { hourlyOn: false, mealOn: false }, now: '10:00' }, ''],
  ['not when turned off', { log: 'nap_start 10:00', settings: { checkIn: false }, now: '10:00' }, ''],
  ['not for a house-trained dog', { log: 'nap_start 10:00', houseTrained: true, now: '10:00' }, ''],
])('the check-in comes %s', (_, given, expected) => {
  const ring = dogStatus(scene(given)).checkIn;
  expect(ring ? written(ring) : '').toBe(expected);
});
