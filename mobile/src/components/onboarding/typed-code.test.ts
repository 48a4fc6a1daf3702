import { expect, test } from 'vitest';
import { scannedCode, typedCode } from './typed-code';

test.each([
  ['', 'k', 'K'],
  ['K7Q', 'K7Q-', 'K7Q'],
  ['K7Q2X', 'K7Q2Xm', 'K7Q2XM'],
  ['K7Q2XM', 'K7Q2XMa', 'K7Q2XM'],
  ['K7Q2XM', 'K7Q2X', 'K7Q2X'],
  ['', ' k7q-2xm\n', 'K7Q2XM'],
  ['', 'puppypottylog://join?code=K7Q2XM', 'K7Q2XM'],
  ['', 'Thanks! Our code is k7q2xm.', 'K7Q2XM'],
  ['AB', 'ABk7q 2xm', 'K7Q2XM'],
  ['ZZZZZZ', 'ZZZZZZK7Q2XM', 'K7Q2XM'],
  ['', 'The code is YXEZSY, thanks!', 'YXEZSY'],
  ['', 'the code is yxezsy, thanks', 'YXEZSY'],
  ['', 'THE CODE IS YXEZSY THANKS', 'YXEZSY'],
  ['', 'Cheers, use K7Q 2XM', 'K7Q2XM'],
  ['', 'Join at https://pepper.example/join?code=YXEZSY. Thanks!', 'YXEZSY'],
  ['', 'yxezsy, thanks', { candidates: ['YXEZSY', 'THANKS'] }],
  ['', 'Not K7Q2XM but YXEZSY', { candidates: ['K7Q2XM', 'YXEZSY'] }],
  ['', 'See you on Monday', { candidates: [] }],
])('the cells hold %j and the text becomes %j: %j', (current, text, code) => {
  expect(typedCode(current, text)).toEqual(code);
});

test.each([
  ['ZZZ222k', 'K'],
  ['ZZkZ222', 'K'],
  ['ZZZ22', 'ZZZ22'],
  ['ZZZ222 ', 'ZZZ222'],
])('after ZZZ222 was not found, the text %j leaves %j', (text, code) => {
  expect(typedCode('ZZZ222', text, true)).toBe(code);
});

test('a scan takes an invite link or a bare code, and nothing else', () => {
  expect(scannedCode('puppypottylog://join?code=K7Q2XM')).toBe('K7Q2XM');
  expect(scannedCode('k7q2xm')).toBe('K7Q2XM');
  expect(scannedCode('https://example.com/treats')).toBeNull();
});
