import { expect, test } from 'vitest';
import { intervalForAge, parseInterval } from './reminder-settings';

test('an interval is read as people type it', () => {
  expect(['5', '720', ' 90 ', '090', '90 min', '90 Minutes', '９０'].map(parseInterval)).toEqual([
    5, 720, 90, 90, 90, 90, 90,
  ]);
});

test.each(['', '4', '721', '-30', '7.5', '1e2', '0x20', '1 h', 'soon'])('"%s" is not an interval', (text) => {
  expect(parseInterval(text)).toBeNull();
});

test('the suggestion is an hour for each month, from one to four', () => {
  expect([0, 1, 2, 3, 4, 30].map(intervalForAge)).toEqual([60, 60, 120, 180, 240, 240]);
});
