import { beforeEach, expect, test } from 'vitest';
import { at, entries, entry, moveToZone } from '../test/reminder-scene';
import { dayLabel, dayTotals, historyItems, sessionLengths } from './history';
import { newestFirst } from './order';
import { formatDuration } from './time';

beforeEach(() => moveToZone());

const lengths = (log) => [...sessionLengths(log.sort(newestFirst))].map(([id, ms]) => [id, formatDuration(ms)]);

test('each local day has one heading, and knows its first and last row', () => {
  const items = historyItems(entries('pee 07:00+2, meal 00:00+2, walk 23:59'));
  expect(items).toMatchObject([
    { day: at('00:00+2') },
    { row: { lead: { type: 'pee' } }, firstOfDay: true, lastOfDay: false },
    { row: { lead: { type: 'meal' } }, firstOfDay: false, lastOfDay: true },
    { day: at('00:00') },
    { row: { lead: { type: 'walk' } }, firstOfDay: true, lastOfDay: true },
  ]);
});

test('one tap is one row, with the length of the nap that it ended, and its parts count in the totals', () => {
  const tap = ['poop', 'pee', 'nap_end'].map((type) => entry(type, at('10:00'), { tapId: 'tap' }));
  expect(historyItems([...tap, entry('nap_start', at('09:10'))])).toMatchObject([
    { totals: '2 outside' },
    { row: { parts: [{ type: 'pee' }, { type: 'poop' }] }, length: undefined, impliedLength: '50 min' },
    { row: { lead: { type: 'nap_start' } } },
  ]);
});

test('a day totals its potties and meals, and No luck is neither', () => {
  const accident = entry('poop', at('09:00'), { outcome: 'accident' });
  expect(dayTotals([accident, ...entries('pee 07:00, no_luck 08:00, meal 08:10, meal 18:00')])).toBe(
    '1 outside · 1 accident · 2 meals',
  );
  expect(dayTotals(entries('no_luck 08:00, water 08:10'))).toBe('2 entries');
});

test('a Crate out long after a walk showed the dog was out has no length', () => {
  expect(lengths(entries('crate_in 09:00, walk 09:40, crate_out 15:00'))).toEqual([]);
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
