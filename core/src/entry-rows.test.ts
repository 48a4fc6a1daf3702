import { expect, test } from 'vitest';
import { entryRows, rowText } from './entry-rows';

const names = { dog: (id) => id, spot: (id) => id, member: (id) => id };
let count = 0;
const entry = (dogId, type, rest = {}) => ({
  id: `e${count++}`,
  dogId,
  type,
  outcome: ['pee', 'poop'].includes(type) ? 'outside' : 'none',
  spotId: null,
  note: null,
  occurredAt: 1000,
  loggedBy: 'Sam',
  tapId: 'tap',
  ...rest,
});
const worded = (...entries) =>
  entryRows(entries).map((row) => Object.values(rowText(row, names)).filter(Boolean).join(' · '));

test('Both outside and the ends that it implied are one row', () => {
  const types = ['poop', 'crate_out', 'pee', 'nap_end'];
  expect(worded(...types.map((type) => entry('Rex', type)))).toEqual([
    'Rex · Both outside · Also ended nap and crate time · by Sam',
  ]);
  expect(worded(entry('Rex', 'nap_end'), entry('Rex', 'crate_out'))).toEqual([
    'Rex · Crate out · Also ended nap · by Sam',
  ]);
});

test('one Meal for six is one row, with its note once', () => {
  const meals = [...'ABCDEF'].map((dog) => entry(dog, 'meal', { note: 'Soaked' }));
  expect(worded(...meals)).toEqual(['6 dogs · Meal · by Sam · Soaked']);
});

test('a part that was edited alone to another time or type has its own row', () => {
  const parts = [entry('B', 'meal'), entry('A', 'meal'), entry('C', 'pee'), entry('D', 'meal', { occurredAt: 5 })];
  expect(worded(...parts)).toEqual(['C · Pee outside · by Sam', 'A, B · Meal · by Sam', 'D · Meal · by Sam']);
});

test('entries that no tap ties together stay apart, and an imported one says so', () => {
  const imported = entry('Rex', 'poop', { tapId: null, imported: { author: 'Kim' } });
  expect(worded(entry('Rex', 'pee', { tapId: null }), imported)).toEqual([
    'Rex · Poop outside · imported by Sam, from Kim',
    'Rex · Pee outside · by Sam',
  ]);
});
