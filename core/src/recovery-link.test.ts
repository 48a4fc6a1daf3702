import { expect, it } from 'vitest';
import { recoveryLinkField } from './access-api';
import { recoveryLink } from './recovery-link';

const SECRET = '0123456789abcdef0123456789abcdef';
const LINK = recoveryLink('https://potty.example.com', SECRET);

it('keeps the secret out of what a browser sends', () => {
  const { origin, pathname, search } = new URL(LINK);
  expect(origin + pathname + search).toBe('https://potty.example.com/recover');
});

it.each([
  LINK,
  ` ${SECRET}\n`,
  LINK.toUpperCase(),
  `Dog app #1: <${LINK}>, added in June`,
  `${LINK} added in June`,
  `${LINK.slice(0, -9)}\r\n${LINK.slice(-9)}`,
  `[${LINK}](${LINK})`,
  encodeURIComponent(LINK),
])('finds the secret in %j', (pasted) => {
  expect(recoveryLinkField.parse(pasted)).toBe(SECRET);
});

it.each([
  [' ', /^Paste/],
  [LINK.slice(0, -1), /not a whole/],
  [`${LINK}0`, /not a whole/],
  [`${LINK} ${LINK.replace('#0', '#1')}`, /only one/],
  ['YXEZSY', /not a whole/],
  ['#'.repeat(2001), /too long/],
])('says what is wrong with text %#', (pasted, message) => {
  expect(recoveryLinkField.safeParse(pasted).error?.issues[0]?.message).toMatch(message);
});
