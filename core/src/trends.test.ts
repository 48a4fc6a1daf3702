import { expect, test } from 'vitest';
import { at, entries, entry, moveToZone } from '../test/reminder-scene';
import { pottyTrend, successRate } from './trends';

test('seven days are today and the six before, also when one has 25 hours', () => {
  moveToZone('America/Chicago');
  const log = [
    ...entries('pee 2026-10-27T23:59, pee 2026-10-28T00:00, pee 2026-11-01T23:30, meal 2026-11-02T08:00'),
    entry('poop', at('2026-11-01T23:30'), { outcome: 'accident' }),
  ];
  const { days, total } = pottyTrend(log, 7, at('2026-11-03T09:00'));
  expect(days.map(successRate)).toEqual([100, null, null, null, 50, null, null]);
  expect(total).toEqual({ outside: 2, accidents: 1 });
});

test('No luck counts in no rate', () => {
  const { days, total } = pottyTrend(entries('pee 07:00, no_luck 08:00, no_luck 08:00+1'), 2, at('12:00+1'));
  expect([...days, total].map(successRate)).toEqual([100, null, 100]);
});

test.each([
  [2, 1, 67],
  [0, 3, 0],
  [500, 1, 99],
  [1, 500, 1],
])('%i outside and %i accidents is a rate of %i', (outside, accidents, rate) => {
  expect(successRate({ outside, accidents })).toBe(rate);
});
