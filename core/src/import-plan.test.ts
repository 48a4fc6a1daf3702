import { beforeEach, expect, test } from 'vitest';
import { preview } from '../test/import-scene';
import { at, entry, moveToZone } from '../test/reminder-scene';

const WATER = '2026-06-10,7:05,water\n';
const sheet = (rows) => `date,time,type,note,occurred_at,id\n${rows}`;
const ID = '0b9d3c7e-6a51-4f0e-8a3e-2f6c1d7b9e40';

beforeEach(() => moveToZone('Europe/Berlin'));

test('two identical lines are two entries, said in the preview, and a third adds one', async () => {
  const first = await preview(sheet(WATER.repeat(2)));
  expect([first.entries.length, first.repeats]).toEqual([2, 1]);
  expect(await preview(sheet(WATER.repeat(2)), { log: first.entries })).toMatchObject({ entries: [], alreadyThere: 2 });
  expect((await preview(sheet(WATER.repeat(3)), { log: first.entries })).entries).toHaveLength(1);
});

test('a row keeps its id through another spelling, a new note and another zone', async () => {
  const [first] = (await preview(sheet(WATER))).entries;
  moveToZone('America/Chicago');
  const [second] = (await preview(sheet('10 June 2026,7:05 AM,WATER,a lot'))).entries;
  expect(second.id).toBe(first.id);
});

test('what a member tapped in the same minute is not added again, unless it was taken back', async () => {
  const tapped = entry('water', at('07:05') + 42_000);
  expect((await preview(sheet(WATER), { log: [tapped] })).entries).toEqual([]);
  expect((await preview(sheet(WATER.repeat(2)), { log: [tapped] })).entries).toHaveLength(1);
  expect((await preview(sheet(WATER), { log: [{ ...tapped, deleted: true }] })).entries).toHaveLength(1);
});

test('an exported row counts once if pasted twice, and as new if the copy was changed', async () => {
  const exported = `6/10/2026,7:05,water,,2026-06-10T07:05:27-04:00,${ID}\n`;
  const plan = await preview(sheet(`${exported}${exported}2026-06-10,18:00,water,,,${ID}`));
  expect(plan.lines).toEqual(['2026-06-10 13:05 | Biscuit | Water', '2026-06-10 18:00 | Biscuit | Water']);
  expect(plan.entries.map(({ id }) => id === ID)).toEqual([false, true]);
});

test('a time that was changed beside an unchanged occurred_at is not guessed at', async () => {
  const { problems } = await preview(sheet(`2026-06-10,9:00,water,,2026-06-10T07:05:27+02:00,${ID}`));
  expect(problems).toEqual([{ line: 2, cause: expect.stringContaining('differ from occurred_at') }]);
});
