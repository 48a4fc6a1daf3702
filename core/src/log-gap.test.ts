import { expect, test } from 'vitest';
import { at } from '../test/reminder-scene';
import { logGapText } from './log-gap';

test.each([
  [true, '10:14', null],
  [true, '10:15', 'Entries may be missing: this phone has not synced since 10:00.'],
  [true, '09:00+1', 'Entries may be missing: this phone has not synced since Wed, Jun 10, 10:00.'],
  [false, '10:00', 'Entries may be missing: this phone does not have the whole log yet.'],
])('first sync done: %s; caught up at 10:00; at %s', (firstSyncDone, now, text) => {
  expect(logGapText({ firstSyncDone, caughtUpAt: at('10:00') }, at(now), false)).toBe(text);
});
