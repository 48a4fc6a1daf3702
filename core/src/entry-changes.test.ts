import { expect, test } from 'vitest';
import { entry } from '../test/reminder-scene';
import { entryChanges, isLongAgo } from './entry-changes';
import { DAY } from './time';

const accident = entry('pee', 1234, { outcome: 'accident', spotId: 'rug' });

test.each([
  [{ note: '' }, {}],
  [{ note: 'Small' }, { note: 'Small' }],
  [{ type: 'poop' }, { type: 'poop' }],
  [{ outcome: 'outside' }, { outcome: 'outside', spotId: null }],
  [{ type: 'meal' }, { type: 'meal', outcome: 'none', spotId: null }],
])('editing an accident with %j changes %j', (edit, changes) => {
  expect(entryChanges(accident, { ...accident, ...edit })).toEqual(changes);
});

test('the warning starts after 30 days', () => {
  expect([isLongAgo(0, 30 * DAY), isLongAgo(0, 30 * DAY + 1)]).toEqual([false, true]);
});
