import { expect, test } from 'vitest';
import { rowChanges } from './entry-changes';

const accident = { dogIds: ['a', 'b'], type: 'pee', outcome: 'accident', spotId: 'rug', occurredAt: 1234, note: 'Big' };

test.each([
  [{ dogIds: ['b', 'a'] }, {}],
  [{ dogIds: ['b'] }, { dogIds: ['b'] }],
  [{ note: '' }, { note: null }],
  [{ type: 'poop' }, { type: 'poop', outcome: 'accident', spotId: 'rug' }],
  [{ outcome: 'outside' }, { type: 'pee', outcome: 'outside', spotId: null }],
  [{ type: 'meal' }, { type: 'meal', outcome: 'none', spotId: null }],
])('editing an accident with %j changes %j', (edit, changes) => {
  expect(rowChanges(accident, { ...accident, ...edit })).toStrictEqual(changes);
});

test('a pee and a poop keep their types when they move outside', () => {
  const both = { ...accident, type: null };
  expect(rowChanges(both, { ...both, outcome: 'outside' })).toStrictEqual({ outcome: 'outside', spotId: null });
});

test('a type from a later version keeps its outcome and spot', () => {
  const sick = { ...accident, type: 'vomit', outcome: 'twice' };
  expect(rowChanges(sick, { ...sick, occurredAt: 5 })).toStrictEqual({ occurredAt: 5 });
});
