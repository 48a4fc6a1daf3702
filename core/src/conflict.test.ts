import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { compareDogVersions, compareEntryVersions, compareSpotVersions, nextUpdatedAt } from './conflict';

// Few values each, so that ties are common.
const updatedAt = fc.constantFrom(1, 2);
const deletedAt = fc.constantFrom(null, 3);
const name = fc.constantFrom('a', 'B');
const entries = fc.record({
  dogId: name,
  type: fc.constantFrom('pee', 'poop'),
  outcome: fc.constant('outside'),
  spotId: fc.constant(null),
  note: fc.option(name),
  occurredAt: fc.constantFrom(9, 10),
  deleted: fc.boolean(),
  updatedAt,
});
const dogs = fc.record({ name, birthDate: fc.option(fc.constant('2026-01-01')), color: name, updatedAt, deletedAt });
const spots = fc.record({ name, sortOrder: fc.constantFrom(9, 10), updatedAt, deletedAt });

function ordersEveryVersion<V extends object>(versions: fc.Arbitrary<V>, compare: (a: V, b: V) => number) {
  const content = (version: V) =>
    JSON.stringify('deleted' in version && version.deleted ? { ...version, note: null } : version);
  const winner = (list: V[]) => list.reduce((held, next) => (compare(next, held) > 0 ? next : held));
  fc.assert(
    fc.property(fc.array(versions, { minLength: 2, maxLength: 5 }), (list) => {
      expect(content(winner(list.toReversed()))).toBe(content(winner(list)));
      expect(compare(list[0]!, list[1]!) === 0).toBe(content(list[0]!) === content(list[1]!));
    }),
    { seed: 1, numRuns: 1000 },
  );
}

describe('the same version wins in any order of arrival', () => {
  it('for entries', () => ordersEveryVersion(entries, compareEntryVersions));
  it('for dogs', () => ordersEveryVersion(dogs, compareDogVersions));
  it('for spots', () => ordersEveryVersion(spots, compareSpotVersions));
});

it("lets an entry's newer version win, and its delete win a tie", () => {
  fc.assert(
    fc.property(entries, entries, (a, b) => {
      expect(compareEntryVersions({ ...a, updatedAt: 3 }, b)).toBeGreaterThan(0);
      const tied = { ...b, updatedAt: a.updatedAt, deleted: false };
      expect(compareEntryVersions({ ...a, deleted: true }, tied)).toBeGreaterThan(0);
    }),
    { seed: 1 },
  );
});

it('lets a deleted dog or spot beat a later edit', () => {
  const edited = { name: 'a', birthDate: null, color: '#000000', sortOrder: 0, updatedAt: 9, deletedAt: null };
  const deleted = { ...edited, updatedAt: 1, deletedAt: 1 };
  expect(compareDogVersions(deleted, edited)).toBeGreaterThan(0);
  expect(compareSpotVersions(deleted, edited)).toBeGreaterThan(0);
});

it('dates an edit after the version it edits, even on a slow clock', () => {
  expect(nextUpdatedAt({ updatedAt: 100 }, 500)).toBe(500);
  expect(nextUpdatedAt({ updatedAt: 100 }, 50)).toBe(101);
});
