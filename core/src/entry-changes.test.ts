import { expect, test } from 'vitest';
import { entry } from '../test/reminder-scene';
import { entryChanges } from './entry-changes';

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
