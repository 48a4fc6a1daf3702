import { expect, test } from 'vitest';
import { ageOn, birthDateProblem, describeAge } from './dog-age';

test.each([
  ['2026-06-10', 'Born today'],
  ['2026-06-09', '1 day old'],
  ['2026-05-28', '13 days old'],
  ['2026-05-27', '2 weeks old'],
  ['2026-02-11', '17 weeks old'],
  ['2026-02-10', '4 months old'],
  ['2024-06-11', '23 months old'],
  ['2024-06-10', '2 years old'],
])('a dog born on %s is "%s" all through 10 June 2026', (birthDate, age) => {
  expect(describeAge(birthDate, new Date(2026, 5, 10, 0, 0).getTime())).toBe(age);
  expect(describeAge(birthDate, new Date(2026, 5, 10, 23, 59).getTime())).toBe(age);
});

test('a birth date of tomorrow has a negative age', () => {
  expect(ageOn('2026-06-11', new Date(2026, 5, 10, 23, 59).getTime()).days).toBe(-1);
});

test('a birth date must be one that a living dog can have', () => {
  const now = new Date(2026, 5, 10, 12).getTime();
  expect(birthDateProblem('1026-03-25', now)).toMatch('Check the year');
  expect(birthDateProblem('2026-06-11', now)).toMatch('future');
  expect(['2004-03-25', '2026-06-10'].map((date) => birthDateProblem(date, now))).toEqual([null, null]);
});
