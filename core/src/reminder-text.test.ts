import { expect, test } from 'vitest';
import { scene } from '../test/reminder-scene';
import { comingRings } from './reminder-plan';
import { reminderWords } from './reminder-text';

const names = { dog: (id: string) => id, member: () => 'Lee' };

function ringOf(dogId: string, log: string, now: string) {
  const input = scene({ log, now });
  return { dogId, state: input.state, ring: comingRings(input)[0]! };
}

function textFor(log: string, now: string, hour12 = false) {
  return reminderWords([ringOf('Biscuit', log, now)], { names, hour12 }).text;
}

test.each([
  ['pee 10:00', '10:00', 'Last potty 10:00, by Lee.'],
  ['pee 10:00, meal 10:50', '10:50', 'Last potty 10:00, by Lee. Last meal 10:50.'],
  ['pee 21:30', '21:30', 'Last potty 21:30 yesterday, by Lee.'],
  ['pee 10:00, meal 10:00+3', '10:00+3', 'Last potty over a day ago, by Lee. Last meal 10:00.'],
  ['pee 10:00, no_luck 11:02', '11:02', 'Last potty 10:00, by Lee. No luck 11:02, by Lee.'],
  ['meal 07:00', '07:00', 'Last meal 07:00.'],
])('after %s', (log, now, rest) => {
  expect(textFor(log, now)).toBe(`Biscuit may need to go out. ${rest}`);
});

test('follows a 12-hour clock', () => {
  expect(textFor('pee 13:00', '13:00', true)).toBe('Biscuit may need to go out. Last potty 1:00 PM, by Lee.');
});

test('a shared reminder says only what is true of every dog', () => {
  const dogs = [ringOf('Ash', 'pee 10:00', '10:30'), ringOf('Bo', 'pee 09:40, meal 10:30', '10:30')];
  expect(reminderWords(dogs, { names, hour12: false }).text).toBe('Ash and Bo may need to go out.');
});
