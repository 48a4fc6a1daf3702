import { expect, test } from 'vitest';
import { rankSpots } from './accident-ranking';
import { namesOf } from './names';

const spots = ['Kitchen', 'Bedroom', 'Hall rug', 'hallrug', 'Entryway', 'Old sofa'].map((name, sortOrder) => ({
  id: name,
  name,
  sortOrder,
  deletedAt: name === 'Old sofa' ? 1 : null,
}));

test('twins are one spot, a removed spot keeps its count, and ties go by name', () => {
  const counts = { hallrug: 2, Kitchen: 3, 'Hall rug': 2, Bedroom: 3, 'Old sofa': 1 };
  expect(rankSpots(counts, spots, namesOf({ dogs: [], members: [], spots }))).toEqual([
    { name: 'Hall rug', count: 4 },
    { name: 'Bedroom', count: 3 },
    { name: 'Kitchen', count: 3 },
    { name: 'Old sofa', count: 1 },
  ]);
});
