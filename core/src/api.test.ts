import { describe, expect, it } from 'vitest';
import { batchBody, entryUpload, instant } from './api';

const ID = '0b0e7d0c-5a54-4a0e-9d0b-3f5c1e2a7b11';
const TIME = '2026-06-10T14:00:00.000Z';
const entry = { id: ID, dogId: ID, type: 'pee', outcome: 'outside', occurredAt: TIME, updatedAt: TIME };

describe('times', () => {
  it('are read with any offset and written in UTC with milliseconds', () => {
    expect(instant.encode(instant.parse('2026-06-10T16:00:00+02:00'))).toBe(TIME);
  });

  it.each(['2026-06-10', '2026-06-10T14:00:00', '2026-02-30T14:00:00Z', '0000-01-01T00:00:00+01:00', 1781100000000])(
    'refuse %j',
    (text) => expect(instant.safeParse(text).success).toBe(false),
  );
});

describe('an uploaded entry', () => {
  it('gets defaults and lower-case ids, and cannot name its author or family', () => {
    expect(entryUpload.parse({ ...entry, id: ID.toUpperCase(), loggedBy: ID, familyId: ID })).toEqual({
      ...entry,
      occurredAt: Date.parse(TIME),
      updatedAt: Date.parse(TIME),
      spotId: null,
      note: null,
      deleted: false,
    });
  });

  it.each([
    [{ outcome: 'none' }, 'outcome'],
    [{ type: 'meal' }, 'outcome'],
    [{ outcome: 'accident' }, 'spotId'],
    [{ spotId: ID }, 'spotId'],
    [{ type: 'bath' }, 'type'],
    [{ dogId: 'biscuit' }, 'dogId'],
  ])('is refused with %j, naming the field', (change, field) => {
    expect(entryUpload.safeParse({ ...entry, ...change }).error?.issues[0]?.path).toEqual([field]);
  });
});

it('takes a batch of 500 whatever its entries are, and no more', () => {
  expect(batchBody.safeParse({ entries: Array(500).fill(null) }).success).toBe(true);
  expect(batchBody.safeParse({ entries: Array(501).fill(entry) }).success).toBe(false);
});
