import { beforeEach, expect, test } from 'vitest';
import { at, entries, entry, moveToZone } from '../test/reminder-scene';
import { estimatePotty } from './estimate';
import { DEFAULT_REMINDER_SETTINGS as NIGHT } from './reminder-settings';
import { DAY, MINUTE } from './time';

beforeEach(() => moveToZone());

const every = (minutes: number, count: number, from: string) =>
  Array.from({ length: count }, (_, index) => entry('pee', at(from) + index * minutes * MINUTE));

test('ten gaps give an estimate, and nine do not', () => {
  expect(estimatePotty(every(45, 10, '10:00'), NIGHT, at('18:00'))).toEqual({
    gapCount: 9,
    meanMinutes: null,
    reminderMinutes: null,
    nextPottyAt: null,
  });
  expect(estimatePotty(every(45, 11, '10:00').reverse(), NIGHT, at('18:00'))).toEqual({
    gapCount: 10,
    meanMinutes: 45,
    reminderMinutes: 45,
    nextPottyAt: at('18:15'),
  });
});

test('a pee and a poop on one trip are one break', () => {
  const trips = every(45, 11, '10:00').flatMap((pee) => [pee, entry('poop', pee.occurredAt + 5 * MINUTE)]);
  expect(estimatePotty(trips, NIGHT, at('18:00'))).toMatchObject({ gapCount: 10, meanMinutes: 45 });
});

test.each([
  ['exactly 3 hours from the night', 'pee 09:30, pee 19:00', 1],
  ['too soon after the night', 'pee 09:29, pee 12:00', 0],
  ['too close to the night', 'pee 12:00, pee 19:01', 0],
  ['across a night', 'pee 18:00, pee 10:00+1', 0],
  ['with other entries between', 'pee 10:00, meal 10:30, poop 11:00', 1],
])('a gap %s', (_, log, gapCount) => {
  expect(estimatePotty(entries(log), NIGHT, at('12:00+1')).gapCount).toBe(gapCount);
});

test('deleted entries and those older than 14 days do not count', () => {
  const log = every(45, 11, '10:00');
  expect(estimatePotty(log, NIGHT, at('10:01') + 14 * DAY).gapCount).toBe(9);
  expect(estimatePotty([...log, entry('pee', at('10:20'), { deleted: true })], NIGHT, at('18:00')).gapCount).toBe(10);
});

test('reminders keep the mean between 20 and 240 minutes', () => {
  const noNight = { ...NIGHT, nightOn: false };
  expect(estimatePotty(every(10, 11, '10:00'), NIGHT, at('18:00'))).toMatchObject({
    meanMinutes: 10,
    reminderMinutes: 20,
  });
  expect(estimatePotty(every(300, 11, '10:00'), noNight, at('18:00+2'))).toMatchObject({
    meanMinutes: 300,
    reminderMinutes: 240,
  });
});
