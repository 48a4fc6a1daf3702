import { expect, test } from 'vitest';
import { fitGlance, glanceTimeline } from './glance';
import { HOUR, MINUTE } from './time';

const dog = (name, rank, due = false) => ({ dogId: name, name, rank, due, headline: '', lastPotty: '' });

test('the most urgent dogs are shown in the family’s order, and the rest are counted or named', () => {
  const calm = [dog('Ash', 30), dog('Bo', 50), dog('Cleo', 20)];
  expect(fitGlance(calm, 3)).toEqual({ dogs: calm, others: '' });
  expect(fitGlance(calm, 2)).toEqual({ dogs: [calm[0], calm[2]], others: '1 more in the app' });
  const litter = [...'ABCDEFGH'].map((name) => dog(name, 1, true));
  expect(fitGlance(litter, 2)).toEqual({ dogs: litter.slice(0, 2), others: 'Also due: C, D, E and 3 more' });
});

test('a timeline has a moment for each change of any dog, never early and at most a minute late', () => {
  const dueFrom = (name, from) => (at) => dog(name, 0, at >= from);
  const timeline = glanceTimeline([dueFrom('Ash', 7 * HOUR), dueFrom('Bo', HOUR + 1), dueFrom('Cleo', 7 * HOUR)], 0);
  expect(timeline.map(({ at, dogs }) => [at, dogs.map(({ due }) => due)])).toEqual([
    [0, [false, false, false]],
    [HOUR + MINUTE, [false, true, false]],
    [7 * HOUR, [true, true, true]],
  ]);
  expect(glanceTimeline([], 5)).toEqual([{ at: 5, dogs: [] }]);
});
