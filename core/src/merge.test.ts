import fc from 'fast-check';
import { expect, it } from 'vitest';
import { BEFORE_ANY_EDIT, covers, isBehind, merge, revise } from './merge';

const ENTRY = {
  id: 'e',
  dogId: 'a',
  type: 'pee',
  outcome: 'outside',
  spotId: null,
  note: null,
  occurredAt: 9,
  deleted: false,
  updatedAt: 10,
};
const DOG = { id: 'd', name: 'a', birthDate: null, color: 'a', createdAt: 1, deletedAt: null, updatedAt: 10 };
const SPOT = { id: 's', name: 'a', sortOrder: 9, deletedAt: null, updatedAt: 10 };

// Few values each, so that ties are common.
const text = fc.constantFrom('a', 'B');
const some = (fields) => fc.record(fields, { requiredKeys: [] });
const event = fc.constantFrom({}, { type: 'meal', outcome: 'none' }, { outcome: 'accident', spotId: 's' });
const entryChanges = fc
  .tuple(
    event,
    some({ dogId: text, note: fc.option(text), occurredAt: fc.nat(1), tapId: text, deleted: fc.constant(true) }),
  )
  .map(([type, rest]) => ({ ...type, ...rest }));

it.each([
  ['entry', ENTRY, entryChanges],
  ['dog', DOG, some({ name: text, color: text, archived: fc.boolean(), routine: fc.option(some({ nightEnd: text })) })],
  ['spot', SPOT, some({ name: text, sortOrder: fc.nat(1) })],
])(
  'merges edits and whole uploads of a(n) %s alike in any order, however often they arrive',
  (kind, original, changes) => {
    const version = fc.tuple(changes, fc.integer({ min: 11, max: 13 }), fc.boolean()).map(([change, time, isWhole]) =>
      // A whole upload that is not a deletion would revive the entry, with whichever note the server still had.
      isWhole && (kind !== 'entry' || time === 11)
        ? { ...original, ...change, updatedAt: time }
        : revise(kind, original, change, time),
    );
    const mergeAll = (versions) => versions.reduce((held, next) => merge(kind, held, next), original);
    const content = ({ fieldTimes, ...fields }) => fields;
    fc.assert(
      fc.property(fc.array(version, { minLength: 2, maxLength: 5 }), (versions) => {
        const [merged, reversed] = [mergeAll(versions), mergeAll(versions.toReversed())];
        expect(content(reversed)).toEqual(content(merged));
        expect([...versions, reversed].filter((other) => !covers(kind, merged, other))).toEqual([]);
      }),
      { seed: 1, numRuns: 1000 },
    );
  },
);

it('keeps edits of different fields, and the later edit of one field', () => {
  const sams = revise('entry', ENTRY, { note: 'Sam', dogId: 'b' }, 20);
  const lees = revise('entry', ENTRY, { note: 'Lee', occurredAt: 5, dogId: ENTRY.dogId }, 30);
  expect(merge('entry', sams, lees)).toMatchObject({ note: 'Lee', dogId: 'b', occurredAt: 5, updatedAt: 30 });
});

it('treats type, outcome and spot as one field', () => {
  const accident = revise('entry', ENTRY, { outcome: 'accident', spotId: 's' }, 20);
  const poop = revise('entry', ENTRY, { type: 'poop' }, 30);
  expect(merge('entry', accident, poop)).toMatchObject({ type: 'poop', outcome: 'outside', spotId: null });
});

it('keeps an entry deleted, and without a note, through a later edit', () => {
  const deleted = revise('entry', ENTRY, { deleted: true }, 20);
  const noted = revise('entry', ENTRY, { note: 'private' }, 30);
  expect(merge('entry', deleted, noted)).toMatchObject({ deleted: true, note: null });
});

it('lets a deleted dog beat a later edit', () => {
  const [deleted, edited] = [{ ...DOG, deletedAt: 11 }, revise('dog', DOG, { name: 'b' }, 30)];
  expect([merge('dog', deleted, edited), merge('dog', edited, deleted)]).toEqual([deleted, deleted]);
  expect([isBehind('dog', edited, deleted), isBehind('dog', deleted, edited)]).toEqual([true, false]);
});

it('keeps what a whole upload does not mention, open to an edit from before that upload', () => {
  const archived = revise('dog', DOG, { archived: true }, 20);
  const renamed = merge('dog', archived, { ...DOG, name: 'b', updatedAt: 40 });
  expect(renamed).toMatchObject({ name: 'b', archived: true });
  expect(merge('dog', renamed, revise('dog', archived, { archived: false }, 30))).toMatchObject({
    name: 'b',
    archived: false,
  });
});

it('lets a second import change nothing', () => {
  const imported = { ...ENTRY, imported: { author: 'Ana' }, updatedAt: BEFORE_ANY_EDIT };
  for (const held of [
    ENTRY,
    revise('entry', imported, { deleted: true }, 20),
    revise('entry', imported, { occurredAt: 1 }, 20),
  ]) {
    expect(merge('entry', held, imported)).toBe(held);
  }
});

it('merges a field that it does not know by its time', () => {
  const held = { ...ENTRY, weight: 1 };
  const weighed = { ...held, weight: 2, updatedAt: 20, fieldTimes: { others: 10, weight: 20 } };
  const noted = revise('entry', held, { note: 'a' }, 30);
  expect(merge('entry', weighed, noted)).toEqual(merge('entry', noted, weighed));
  expect(merge('entry', noted, weighed)).toMatchObject({ weight: 2, note: 'a' });
});

it('dates an edit after the version it edits, even on a slow clock', () => {
  expect(merge('entry', ENTRY, revise('entry', ENTRY, { occurredAt: 1 }, 5))).toMatchObject({
    occurredAt: 1,
    updatedAt: 11,
  });
});
