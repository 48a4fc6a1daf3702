import { beforeEach, expect, test } from 'vitest';
import { at, entries, entry, moveToZone } from '../test/reminder-scene';
import { dayLabel, historyItems, sessionLengths } from './history';
import { newestFirst } from './order';
import { formatDuration } from './time';

beforeEach(() => moveToZone());

const lengths = (log) => [...sessionLengths(log.sort(newestFirst))].map(([id, ms]) => [id, formatDuration(ms)]);

test('each local day has one heading, and knows its first and last row', () => {
  const items = historyItems(entries('pee 07:00+2, meal 00:00+2, walk 23:59'));
  expect(items).toMatchObject([
    { day: at('00:00+2') },
    { entry: { type: 'pee' }, firstOfDay: true, lastOfDay: false },
    { entry: { type: 'meal' }, firstOfDay: false, lastOfDay: true },
    { day: at('00:00') },
    { entry: { type: 'walk' }, firstOfDay: true, lastOfDay: true },
  ]);
});

test('a session runs from its last start to its first end', () => {
  const log = entries('nap_end 08:00, nap_start 09:00, nap_start 09:10, nap_end 10:00, nap_end 10:05, nap_start 11:00');
  expect(lengths(log)).toEqual([[`nap_end-${at('10:00')}`, '50 min']]);
});

test('sessions of different kinds and dogs do not close each other', () => {
  const log = entries('crate_in 09:00, nap_start 09:30, nap_end 10:00, crate_out 11:00');
  log.push(entry('nap_end', at('09:45'), { dogId: 'juno' }));
  expect(lengths(log).map(([, length]) => length)).toEqual(['30 min', '2 h']);
});

test('the night clocks go back is an hour longer, and its day is still yesterday', () => {
  moveToZone('Europe/Berlin');
  expect(lengths(entries('crate_in 2026-10-24T23:00, crate_out 2026-10-25T06:00'))[0][1]).toBe('8 h');
  expect(dayLabel(at('2026-10-25T00:00'), at('2026-10-26T00:00'))).toBe('Yesterday');
});

test('a day of another year says which', () => {
  const labels = ['2026-06-10', '2026-06-08', '2025-06-08'].map((day) => dayLabel(at(`${day}T00:00`), at('00:00')));
  expect(labels).toEqual(['Today', 'Mon, Jun 8', 'Sun, Jun 8, 2025']);
});
