import { expect, test } from 'vitest';
import { entries, scene } from '../test/reminder-scene';
import { nextPottyText } from './next-potty-text';

const HALF_HOURLY = [10, 11, 12, 13, 14, 15, 16, 17, 18, 19, 20, 21]
  .map((hour) => `pee ${hour}:10, pee ${hour}:40`)
  .join(', ');

function textAt(now, { log = HALF_HOURLY, settings = {} } = {}) {
  const dog = scene({ log, now, settings });
  return nextPottyText({ name: 'Biscuit', potties: entries(log), dog, hour12: false });
}

test.each([
  ['21:45', 'Around 06:30', 'When the night ends.'],
  ['03:00+1', 'Around 06:30', 'When the night ends.'],
  ['07:00+1', 'Due now', 'By day, Biscuit goes about every 30 min'],
  ['15:00+1', 'The log is out of date', "Biscuit's last potty was logged 17 h 20 min ago."],
  ['03:00+4', 'The log is out of date', "Biscuit's last potty was logged 3 days ago."],
  ['12:00+20', 'Not enough data yet', "Biscuit's last potty was logged 19 days ago."],
])('after a last potty at 21:40, Insights at %s says "%s"', (time, headline, basis) => {
  expect(textAt(time)).toMatchObject({ headline, basis: expect.stringMatching(`^${basis}`) });
});

test.each([
  ['23:00', '', 'Around 00:40'],
  ['00:45+1', '', 'Due now'],
  ['00:55+1', ', no_luck 00:50+1', 'Around 01:05'],
  ['04:05+1', ', pee 04:00+1', 'Around 06:30'],
])('with an overnight break, Insights at %s%s says "%s"', (now, since, headline) => {
  expect(textAt(now, { log: HALF_HOURLY + since, settings: { overnightMinutes: 180 } }).headline).toBe(headline);
});

test('No luck counts in no estimate', () => {
  const { basis } = textAt('21:45', { log: `no_luck 12:25, no_luck 13:25, ${HALF_HOURLY}` });
  expect(basis).toContain('every 30 min, from 17 gaps');
});
