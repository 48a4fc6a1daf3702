import { beforeEach, expect, test, vi } from 'vitest';
import { familyWith, fileOf, preview, unpaced } from '../test/import-scene';
import { moveToZone } from '../test/reminder-scene';
import { readSheet } from './import-file';
import { planImport } from './import-plan';

const CLEAN = `date,time,type,dog,outcome,spot,note
2026-06-10,07:05,pee,Biscuit,outside,,
2026-06-13,19:05,poop,Zoë,accident,Kitchen,By the door
`;
const LINES = [
  '2026-06-10 07:05 | Biscuit | Pee outside',
  '2026-06-13 19:05 | Zoë | Poop accident | Kitchen | By the door',
];
const withDates = (first, second) => CLEAN.replace('2026-06-10', first).replace('2026-06-13', second);
const withTimes = (first, second) => CLEAN.replace('07:05', first).replace('19:05', second);

beforeEach(() => moveToZone('Europe/Berlin'));

test.each([
  ['nothing odd', CLEAN],
  ['a byte order mark and CRLF', `\uFEFF${CLEAN.replaceAll('\n', '\r\n')}`],
  ['CR alone', CLEAN.replaceAll('\n', '\r')],
  ['semicolons', CLEAN.replaceAll(',', ';')],
  ['tabs', CLEAN.replaceAll(',', '\t')],
  ['a title, with commas, above semicolons', `"Biscuit's log, June, 2026\n\n${CLEAN.replaceAll(',', ';')}`],
  ['empty rows', CLEAN.replaceAll('\n', '\n,,,\n  \n')],
  ['an empty first column', CLEAN.replace(/^(?=.)/gm, ',')],
  ['the header again', CLEAN.replace('2026-06-13', `${CLEAN.split('\n')[0]}\n2026-06-13`)],
  ['other letter case', CLEAN.replace(/date|type|pee|Biscuit|accident|Kitchen/g, (word) => word.toUpperCase())],
  ['stray spaces', CLEAN.replaceAll(',', ' ,\u00A0')],
  ['every cell quoted', CLEAN.replace(/[^,\n]+/g, '"$&"')],
  ['a space before each quoted cell', CLEAN.replace(/[^,\n]+/g, ' "$&"')],
  ['decomposed accents', CLEAN.normalize('NFD')],
  [
    "the buttons' words",
    CLEAN.replace('pee,Biscuit,outside', 'Pee outside,Biscuit,').replace('poop,Zoë,accident', 'Poop accident,Zoë,'),
  ],
  ['12-hour times', withTimes('7:05', '7:05 PM')],
  ['other spellings of a time', withTimes('7.05 a.m.', '7:05:00\u202Fpm')],
  ['times with offsets', withTimes('05:05Z', '13:05:00-04:00')],
  ['day first', withDates('10/06/2026', '13.6.26')],
  ['month first', withDates('6/10/2026', '6/13/26')],
  ['named months', withDates('"Wed, Jun 10, 2026"', '13-June-26')],
  ['a midnight in each date', withDates('2026-06-10 00:00:00', '2026/6/13 12:00 AM')],
])('a sheet with %s reads like a clean one', async (_, text) => {
  expect(await preview(text)).toMatchObject({ lines: LINES, problems: [], spots: [], dogs: [{ name: 'Zoë' }] });
});

test('dates that fit both orders are asked about, unless the order changes nothing', async () => {
  const text = withDates('03/04/2026', '05/04/2026');
  expect(await preview(text)).toEqual({ asks: '03/04/2026' });
  expect((await preview(text, { dateOrder: 'dayFirst' })).lines[0]).toMatch(/^2026-04-03/);
  expect((await preview(text, { dateOrder: 'monthFirst' })).lines[0]).toMatch(/^2026-03-04/);
  expect((await preview(withDates('6/6/26', '7/7/26'))).lines).toHaveLength(2);
  expect(await preview(`${text}13/04/2026,7:05,meal\n04/13/2026,7:05,meal`)).toEqual({ asks: '03/04/2026' });
});

test.each([
  ['2026-02-30,7:05,pee', '“2026-02-30” is not a date'],
  ['46183,7:05,pee', '“46183” is not a date'],
  [',7:05,pee', 'The date is missing'],
  ['2026-06-10,,pee', 'The time is missing'],
  ['2026-06-10,25:00,pee', '“25:00” is not a time'],
  ['2026-06-10,0.25,pee', '“0.25” is not a time'],
  ['2026-06-10,9:00-10:00,nap start', '“9:00-10:00” is not a time'],
  ['2026-03-29,2:30,pee', 'The clocks went forward'],
  ['2027-06-10,7:05,pee', 'in the future'],
  ['2026-06-10,7:05,zoomies', '“zoomies” is not a type'],
  ['2026-06-10,7:05,constructor', '“constructor” is not a type'],
  ['2026-06-10,7:05,pee,,pad', '“pad” is neither outside nor accident'],
  ['2026-06-10,7:05,pee outside,,accident', 'The type says outside, and the outcome says accident'],
  ['2026-06-10,7:05,meal,,accident', 'Only a pee or a poop'],
  ['2026-06-10,7:05,pee,,,Garden', 'Is “Garden” indoors?'],
  ['2026-06-10,7:05,meal,Not sure who', 'only an accident'],
  [`2026-06-10,7:05,meal,${'B'.repeat(31)}`, 'at most 30 characters'],
  [`2026-06-10,7:05,meal,,,,${'x'.repeat(201)}`, 'at most 200 characters'],
  ['2026-06-10,7:05,meal,,,,ate half, then slept', 'more cells than headings'],
  ['2026-06-10,7:05,meal,,,,"ate half', 'A quote mark has no partner'],
])('the row %s is named with its line and cause, and the others are read', async (row, cause) => {
  const text = `Title\n${CLEAN.replace('2026-06-13', `\n${row}\n2026-06-13`).replace('By the door', '"By the door"')}`;
  expect(await preview(text)).toMatchObject({
    lines: LINES,
    problems: [{ line: 5, cause: expect.stringContaining(cause) }],
  });
});

test('what a sheet leaves out or adds is filled in or kept', async () => {
  const plan = await preview(`Date,Time,Type,Spot,Weather,Notes
2026-06-10,7:00,Both outside,Garden,Rain,"Quick,
good"
2026-06-10,8:00,pee,kitchen
2026-06-10,9:00,Poop accident
2026-06-10,10:00,pee,-`);
  expect(plan.lines.map((line) => line.slice(29))).toEqual([
    'Pee outside | Garden: Quick,\ngood',
    'Poop outside',
    'Pee accident | Kitchen',
    'Poop accident | Not recorded',
    'Pee outside',
  ]);
  expect(plan).toMatchObject({ spots: [{ name: 'Not recorded' }], ignoredColumns: ['“Weather”'] });
  const pee = plan.entries.at(-1);
  expect(plan.entries.map(({ tapId }) => tapId)).toEqual([null, null, null, pee.id, pee.id]);
});

test.each([
  ['nothing', '', 'no column named date or time or type'],
  ['no time column', 'date;type\n2026-06-10;pee', 'no column named time.'],
  ['a column twice', 'date,time,type,Type', 'two columns for the type'],
  ['Windows-1252', Buffer.from(CLEAN, 'latin1'), 'not UTF-8'],
  ['UTF-16', Buffer.from(`\uFEFF${CLEAN}`, 'utf16le'), 'not UTF-8'],
  ['JSON that is cut short', '[\n{"type":"pee"},\n{"type":', 'From line 2, this JSON'],
  ['other JSON', '{"entries":[]}', 'not a list of entries'],
])('a file with %s is refused with the reason', async (_, content, reason) => {
  await expect(preview(content)).rejects.toThrow(reason);
});

test.each(['dog', 'spot'])('a wrong %s column is refused at its 101st name, not at the last row', async (column) => {
  const rows = [...Array(1000).keys()].map((i) => `2026-06-10,7:05,pee accident,Name ${i}`);
  const sheet = await readSheet(fileOf([`date,time,type,${column}`, ...rows].join('\n')), unpaced);
  Object.defineProperty(sheet.rows[101], 'cells', { get: () => expect.unreachable('It read on') });
  const planning = planImport(sheet, { dateOrder: 'dayFirst', dogId: 'biscuit' }, familyWith([]), unpaced);
  await expect(planning).rejects.toThrow(`more than 100 new ${column}s`);
});

test("a JSON entry that can't be read is named by its line", async () => {
  const rows = ['pee', 'zoomies'].map((type) => ({
    date: '2026-06-10',
    time: '07:05',
    type,
    note: 'a "}" b',
    spot: null,
  }));
  expect(await preview(JSON.stringify(rows, null, 2))).toMatchObject({
    lines: ['2026-06-10 07:05 | Biscuit | Pee outside | a "}" b'],
    problems: [{ line: 9 }],
  });
});

test('a long JSON file keeps every entry and its line, and one that is cut short is refused', async () => {
  const notes = Array.from({ length: 3000 }, (_, index) => `${index} ${'🐾'.repeat(index % 90)}`.trim());
  const text = `[\n${notes.map((note) => JSON.stringify({ type: 'pee', note })).join(',\n')}\n]\n`;
  const { rows } = await readSheet(fileOf(text), unpaced);
  expect(rows).toEqual(notes.map((note, index) => ({ line: index + 2, cells: { type: 'pee', note } })));
  await expect(readSheet(fileOf(text.slice(0, -4)), unpaced)).rejects.toThrow('From line 3000');
});

test('a file past the limit is refused without being read, and so is one with too many rows', async () => {
  const bytes = vi.fn();
  await expect(readSheet({ name: 'big.csv', size: 60_000_001, bytes }, unpaced)).rejects.toThrow('up to 60 MB');
  expect(bytes).not.toHaveBeenCalled();
  await expect(readSheet(fileOf(`[{}${',{}'.repeat(200_000)}]`), unpaced)).rejects.toThrow('200,000 rows');
});
