import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { at, entry, moveToZone } from '../test/reminder-scene';
import { exportFile, exportRows, instantsOf } from './export-file';
import { HOUR } from './time';

const names = { dog: () => '@Biscuit', spot: () => 'Kitchen', member: () => 'Zoë' };
const range = { firstDay: '2026-11-01', lastDay: '2026-11-01' };
const textOf = (format, log) =>
  Buffer.concat(exportFile(format, range, [exportRows(format, log, names)]).parts).toString();
const csvRows = (log) => Papa.parse(textOf('csv', log), { header: true }).data;

test('a range with no entries still has the header, after a byte order mark', () => {
  expect(
    Buffer.concat(exportFile('csv', range, []).parts)
      .toString()
      .trimEnd(),
  ).toBe('\uFEFFdate,time,dog,type,outcome,spot,note,logged_by,occurred_at,id,tap_id');
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1+1\nmore'])(
  'the note %j is text in CSV and untouched in JSON',
  (note) => {
    const log = [entry('meal', 0, { note })];
    expect(csvRows(log)).toMatchObject([{ note: `'${note}`, dog: "'@Biscuit" }]);
    expect(JSON.parse(textOf('json', log))).toMatchObject([{ note, outcome: null, spot: null }]);
  },
);

test.each([';', '\t'])('a note stays text where %j separates cells', (delimiter) => {
  const note = ['a', '=1+1', 'b'].join(delimiter);
  const [, cells] = Papa.parse(textOf('csv', [entry('meal', 0, { note })]), { delimiter }).data;
  expect(cells[1]).toBe("'=1+1");
});

test("an imported entry has its file's author or none, and never the member who imported it", () => {
  const log = ['Gran', null].map((author, time) => entry('meal', time, { imported: { author } }));
  expect(csvRows(log).map((row) => row.logged_by)).toEqual(['Gran', '']);
});

test('the day clocks go back has 25 hours, and the offset tells its two 01:06s apart', () => {
  moveToZone('America/Chicago');
  const { from, to } = instantsOf(range);
  expect([from, to - from]).toEqual([at('2026-11-01T00:00'), 25 * HOUR]);
  const log = [entry('pee', at('2026-11-01T07:06Z')), entry('pee', at('2026-11-01T06:06Z'))];
  expect(csvRows(log).map((row) => row.occurred_at)).toEqual([
    '2026-11-01T01:06:00-05:00',
    '2026-11-01T01:06:00-06:00',
  ]);
});
