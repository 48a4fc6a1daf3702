import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';
import type * as z from 'zod';
import { birthDateField, codeField, colorField, countCharacters, displayNameField, noteField } from './fields';

const problem = (field: z.ZodType, input: unknown) => field.safeParse(input).error?.issues[0]?.message;

describe('names', () => {
  it.each([
    ['  Sam \n', 'Sam'],
    ['Sam\u00a0\t Lee', 'Sam Lee'],
    ['\ufeffS\u200bam\u0000', 'Sam'],
    ['Zoe\u0308', 'Zoë'],
    ['Sam\ud83d', 'Sam'],
    ['さくら', 'さくら'],
    ['👨‍👩‍👧‍👦', '👨‍👩‍👧‍👦'],
  ])('reads %j as %j', (typed, stored) => {
    expect(displayNameField.parse(typed)).toBe(stored);
  });

  it.each(['', '   ', '\u200b', '\u200d\u2060', '\u3164', undefined, 7])('asks for a name when given %j', (typed) => {
    expect(problem(displayNameField, typed)).toBe('Enter your name');
  });

  it('allows 30 characters, an emoji counting as one', () => {
    expect(countCharacters('👨‍👩‍👧‍👦🇳🇴é')).toBe(3);
    expect(problem(displayNameField, '👨‍👩‍👧‍👦'.repeat(30))).toBeUndefined();
    expect(problem(displayNameField, 'a'.repeat(31))).toBe('A name can have at most 30 characters');
  });

  it('refuses one endless emoji', () => {
    expect(problem(displayNameField, '👩‍'.repeat(500) + '👩')).toBe('A name can have at most 30 characters');
  });
});

describe('notes', () => {
  it('keep their lines and may be 200 characters', () => {
    expect(noteField.parse(' one\r\ntwo\rthree ')).toBe('one\ntwo\nthree');
    expect(problem(noteField, '🐶'.repeat(200))).toBeUndefined();
    expect(problem(noteField, '🐶'.repeat(201))).toBe('A note can have at most 200 characters');
  });

  it('keep 30 accents on a letter, and are refused with more, however the pile is split', () => {
    const pile = '\u0323'.repeat(30);
    expect(noteField.parse(`x${pile}`)).toBe(`x${pile}`);
    for (const more of ['\u0301', '\u200b\u0301']) {
      expect(problem(noteField, `x${pile}${more}`)).toBe('A letter can have at most 30 accents');
    }
  });
});

it.each([displayNameField, noteField])('refuses an overlong text before it works on it', (field) => {
  const costly = [vi.spyOn(String.prototype, 'normalize'), vi.spyOn(String.prototype, 'replace')];
  const message = problem(field, 'x' + '\u0301\u0323'.repeat(50_000));
  const workedOn = costly.flatMap((spy) => spy.mock.contexts.map((text) => String(text).length));
  vi.restoreAllMocks();
  expect(message).toMatch(/can have at most \d+ characters/);
  expect(workedOn.filter((length) => length > 1000)).toEqual([]);
});

it('stores the same text when the server cleans what the form already cleaned', () => {
  const typed = fc.string({ unit: fc.oneof(fc.string({ unit: 'binary', maxLength: 1 }), fc.constantFrom(' ', '\r')) });
  fc.assert(
    fc.property(typed, fc.constantFrom(displayNameField, noteField), (text, field) => {
      const { data } = field.safeParse(text);
      fc.pre(data !== undefined);
      expect(field.parse(data)).toBe(data);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

it('reads a code as typed, and refuses a whole pasted page', () => {
  expect(codeField.parse(' abc-234 ')).toBe('ABC234');
  expect(problem(codeField, 'a'.repeat(2001))).toMatch(/too long/);
});

it('takes only real dates and six-digit colours', () => {
  expect(birthDateField.parse('2024-02-29')).toBe('2024-02-29');
  for (const date of ['2025-02-29', '2025-2-1', '01/02/2025']) expect(problem(birthDateField, date)).toMatch(/YYYY/);
  expect(colorField.parse('#a1B2c3')).toBe('#a1B2c3');
  for (const color of ['#abc', 'red', '#a1b2c3\n']) expect(problem(colorField, color)).toMatch(/#RRGGBB/);
});
