import { expect, it } from 'vitest';
import { KINDS } from './kinds';
import { replySchema } from './record-schemas';
import { namesTime, toWire } from './wire';

it('ends the name of every time, and of no other field, in "At"', () => {
  const fields = Object.values(KINDS).flatMap(({ fields }) => Object.entries(fields));
  expect(fields.filter(([name, { holds }]) => namesTime(name) !== (holds === 'time'))).toEqual([]);
});

it('holds a time in an unknown field as the version that knows it will, and sends it back as it came', () => {
  const time = '2026-06-10T09:00:00.000Z';
  const toy = { id: 't', familyId: 'f', updatedAt: time, deletedAt: null, boughtAt: time, lostAt: null, label: time };
  const held = replySchema('toy').parse(toy);
  expect(held).toMatchObject({ boughtAt: Date.parse(time), label: time });
  expect(toWire('toy', held)).toEqual(toy);
});
