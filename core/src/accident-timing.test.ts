import { expect, test } from 'vitest';
import { at, entries, entry } from '../test/reminder-scene';
import { accidentTiming } from './accident-timing';
import { NOT_SURE_WHO } from './records';
import { MINUTE } from './time';

const accident = (time, rest, type = 'pee') => entry(type, at(time), { outcome: 'accident', ...rest });

test('each wait is the median over the accidents that had that cue', () => {
  const log = [
    ...entries('pee 07:00, meal 08:40, no_luck 08:50, nap_start 10:00, nap_end 11:00'),
    accident('07:40'),
    accident('09:00'),
    accident('11:10'),
  ];
  const { byHour, after } = accidentTiming(log, at('00:00'));
  expect(byHour.join('')).toBe('000000010101000000000000');
  expect(after).toEqual({
    potty: { count: 3, median: 80 * MINUTE },
    meal: { count: 2, median: 85 * MINUTE },
    nap: { count: 1, median: 10 * MINUTE },
  });
});

test("another dog's meal, yesterday's potty, a second mess beside the first and Not sure who give no wait", () => {
  const log = [
    ...entries('pee 07:00'),
    entry('meal', at('08:00+1'), { dogId: 'juno' }),
    accident('09:00+1'),
    accident('09:01+1', {}, 'poop'),
    accident('09:10+1', { dogId: NOT_SURE_WHO }),
    accident('09:50+1', { dogId: NOT_SURE_WHO }),
  ];
  const { byHour, after } = accidentTiming(log, at('00:00'));
  expect([byHour[9], after]).toEqual([4, { potty: null, meal: null, nap: null }]);
});

test('an accident before the period is a cue, and is not counted', () => {
  const { byHour, after } = accidentTiming([accident('23:00'), accident('01:00+1')], at('00:00+1'));
  expect([byHour[23], byHour[1], after.potty]).toEqual([0, 1, { count: 1, median: 120 * MINUTE }]);
});
