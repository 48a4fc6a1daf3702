import { expect, it } from 'vitest';
import { CODE_ALPHABET, inviteLink, normalizeCode } from './code';

it('has 32 distinct symbols, none of them O, 0, I or 1', () => {
  expect(new Set(CODE_ALPHABET).size).toBe(32);
  expect(CODE_ALPHABET).toMatch(/^[A-HJ-NP-Z2-9]+$/);
});

it.each([
  'K7M2QX',
  'k7m2qx',
  ' K7M 2QX\n',
  'k7m-2qx',
  'K7M–2QX',
  'Ｋ７Ｍ２ＱＸ',
  inviteLink('https://puppys.example', 'K7M2QX'),
  'puppypottylog://join?code=K7M2QX',
  'https://potty.example/join?from=qr&code=k7m-2qx#top',
  `Join our log: ${inviteLink('https://puppys.example', 'K7M2QX')}. See you there`,
])('finds the code in %j', (input) => {
  expect(normalizeCode(input)).toBe('K7M2QX');
});

it('does not turn a wrong letter into a right code', () => {
  expect(normalizeCode('K7M2QXé')).toBe('K7M2QXÉ');
});
