import { expect, test, vi } from 'vitest';
import { at } from '../../core/test/reminder-scene';
import { changeOffDuty } from '../src/lib/reminders/preferences';
import { startRemindingFamily } from './reminding-family';

vi.mock('../src/lib/after-paint', () => ({ afterPaint: setImmediate }));

test('a whole day and night for two members rings exactly these reminders', async () => {
  const { sam: samRings, lee: leeRings, until } = await startRemindingFamily('06:30');
  const [sam, lee] = [samRings.phone, leeRings.phone];
  const press = (phone, action) => phone.scheduler.respond(sam.dogId(), action);
  await leeRings.set({ mealFirst: true, overnightMinutes: 180 });

  const day = [
    ['06:35', () => sam.tap('both_outside')],
    ['06:40', () => sam.tap('meal')],
    ['07:40', () => lee.tap('pee_outside')],
    ['08:00', () => changeOffDuty(lee.log, { until: at('17:00') })],
    ['08:05', () => sam.tap('nap_start')],
    ['10:00', () => sam.tap('pee_outside')], // Ends the nap too.
    ['11:02', () => press(samRings, 'no_luck')],
    ['11:20', () => press(samRings, 'pee_outside')],
    ['12:10', () => sam.tap('meal')],
    ['12:45', () => sam.tap('poop_accident', { spotName: 'Kitchen' })],
    ['13:00', () => sam.tap('crate_in')],
    ['13:30', () => sam.tap('crate_out')],
    ['13:50', () => sam.tap('pee_outside')],
    ['14:00', () => sam.tap('nap_start')],
    ['15:30', () => sam.tap('nap_end')], // Overdue: Home says so, and only Lee, back on duty, gets a ring.
    ['17:05', () => lee.tap('pee_outside')],
    ['17:30', () => (sam.network = 'offline')],
    ['17:50', () => lee.tap('poop_outside')], // Sam's phone doesn't hear, and rings from 17:05.
    ['18:10', () => (sam.network = 'online')],
    ['18:55', () => sam.tap('pee_outside')],
    ['21:45', () => lee.tap('pee_outside')],
    ['21:50', () => lee.tap('crate_in')],
    ['00:50+1', () => press(leeRings, 'pee_outside')], // Ends the crate time too.
    ['00:55+1', () => lee.tap('crate_in')],
    ['03:55+1', () => lee.tap('pee_outside')], // Left out of the crate, so the morning reminder rings.
    ['08:00+1', () => undefined],
  ];
  for (const [time, happen] of day) {
    await until(time);
    await happen();
    for (const phone of [samRings, leeRings]) await phone.settle();
  }

  const heard = ({ rung }) => rung.map((text) => text.replace('Biscuit may need to go out. ', ''));
  expect(heard(samRings)).toEqual([
    '07:35 Last potty 06:35, by Sam.',
    '11:00 Last potty 10:00, by Sam.',
    '11:17 Last potty 10:00, by Sam. No luck 11:02, by Sam.',
    '12:40 Last potty 11:20, by Sam. Last meal 12:10.',
    '13:45 Last potty 12:45, by Sam.',
    '18:05 Last potty 17:05, by Lee.',
    '18:50 Last potty 17:50, by Lee.',
    '19:55 Last potty 18:55, by Sam.',
    '06:30 Last potty 03:55, by Lee.',
  ]);
  expect(heard(leeRings)).toEqual([
    '07:10 Last potty 06:35, by Sam. Last meal 06:40.',
    '07:35 Last potty 06:35, by Sam.',
    '17:00 Last potty 13:50, by Sam.',
    '18:50 Last potty 17:50, by Lee.',
    '19:55 Last potty 18:55, by Sam.',
    '00:45 Last potty 21:45 yesterday, by Lee.',
    '03:50 Last potty 00:50, by Lee.',
    '06:30 Last potty 03:55, by Lee.',
  ]);
});
