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
])('the cells hold %j and the text becomes %j: %j', (current, text, code) => {
  expect(typedCode(current, text)).toBe(code);
});

test('a scan takes an invite link or a bare code, and nothing else', () => {
  expect(scannedCode('puppypottylog://join?code=K7Q2XM')).toBe('K7Q2XM');
  expect(scannedCode('k7q2xm')).toBe('K7Q2XM');
  expect(scannedCode('https://example.com/treats')).toBeNull();
});
