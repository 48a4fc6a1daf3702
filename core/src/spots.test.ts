import { expect, it } from 'vitest';
import { distinctSpots, spotKey } from './spots';

const spot = (id: string, name: string, sortOrder: number, deletedAt: number | null = null) => ({
  id,
  familyId: 'family',
  name,
  sortOrder,
  updatedAt: 0,
  deletedAt,
});
const ids = (spots: { id: string }[]) => spots.map(({ id }) => id);

it('gives one key to names that differ only in case or spacing', () => {
  expect(new Set(['Living room', 'living  ROOM', 'Livingroom', 'Ｌiving\u00a0room'].map(spotKey)).size).toBe(1);
  expect(spotKey('Bedroom 2')).not.toBe(spotKey('Bedroom'));
});

it('lists each name once and in order, whichever twin arrived first', () => {
  const spots = [spot('c', 'hall', 1), spot('a', 'Rug', 2), spot('b', 'Hall', 1), spot('d', 'Sofa', 0)];
  expect(ids(distinctSpots(spots))).toEqual(['d', 'b', 'a']);
  expect(ids(distinctSpots(spots.toReversed()))).toEqual(['d', 'b', 'a']);
});

it('does not let a deleted spot hide a new one of its name', () => {
  expect(ids(distinctSpots([spot('a', 'Hall', 0, 5), spot('b', 'Hall', 1)]))).toEqual(['b']);
});
