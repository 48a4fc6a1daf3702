import { expect, test } from 'vitest';
import { oldTimeWarning } from './entry-time';
import { DAY } from './time';

test('the warning starts after 30 days', () => {
  expect(oldTimeWarning(0, 30 * DAY)).toBeNull();
  expect(oldTimeWarning(0, 30 * DAY + 1)).toContain('more than 30 days ago');
});
