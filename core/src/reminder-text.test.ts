import { expect, test } from 'vitest';
import { scene } from '../test/reminder-scene';
import { planReminder } from './reminder-plan';
import { reminderWords } from './reminder-text';

function textFor(log: string, now: string, { hour12 = false, members = [{ id: 'lee', displayName: 'Lee' }] } = {}) {
  const input = scene({ log, now });
  return reminderWords([{ dogId: 'biscuit', dogName: 'Biscuit', state: input.state, ring: planReminder(input)! }], {
    members,
    hour12,
  }).text;
}

test.each([
  ['pee 10:00', '10:00', 'Last potty 10:00, by Lee.'],
  ['pee 10:00, meal 10:50', '10:50', 'Last potty 10:00, by Lee. Last meal 10:50.'],
  ['pee 21:30', '21:30', 'Last potty 21:30 yesterday, by Lee.'],
  ['pee 10:00, meal 10:00+3', '10:00+3', 'Last potty over a day ago, by Lee. Last meal 10:00.'],
  ['meal 07:00', '07:00', 'Last meal 07:00.'],
])('after %s', (log, now, rest) => {
  expect(textFor(log, now)).toBe(`Biscuit may need to go out. ${rest}`);
});

test('follows a 12-hour clock, and leaves out an author it does not know', () => {
  expect(textFor('pee 13:00', '13:00', { hour12: true, members: [] })).toBe(
    'Biscuit may need to go out. Last potty 1:00 PM.',
  );
});
