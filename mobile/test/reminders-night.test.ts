import { offersFor } from '@potty/core/reminder-offers';
import { describe, expect, test, vi } from 'vitest';
import { at } from '../../core/test/reminder-scene';
import { acceptOffer } from '../src/lib/reminders/offers';
import { changeOffDuty, skipRetry } from '../src/lib/reminders/preferences';
import { heard, startRemindingFamily } from './reminding-family';

vi.mock('../src/lib/after-paint', () => ({ afterPaint: setImmediate }));

async function acceptWhatIsOffered(member) {
  const [{ name }] = offersFor(member.home(), null);
  await acceptOffer(member.phone.log, [member.phone.dogId()], name);
  return name;
}

describe('the overnight break', () => {
  // prettier-ignore
  test.each([
    ['goes on after No luck and its retry', { overnightMinutes: 180 }, 'pee_outside 21:45, crate_in 21:45, crate_out 00:46+1, no_luck 00:52+1, crate_in 00:53+1', '00:45 01:07 03:52 06:52'],
    ['starts with the night after an early bedtime', { overnightMinutes: 120 }, 'pee_outside 19:50, crate_in 20:15', '22:00 00:00 02:00 04:00 06:00 08:00'],
    ['starts with the night when the interval ends inside it', { hourlyMinutes: 240, overnightMinutes: 180 }, 'pee_outside 18:50', '22:00 01:00 04:00 06:30'],
    ['goes on when slept through, for one night only', { overnightMinutes: 180 }, 'pee_outside 21:45', '00:45 03:45 06:30'],
  ])('%s', async (_, settings, script, rings) => {
    const { sam, play, until } = await startRemindingFamily('18:00');
    await sam.set(settings);
    await play(script);
    await until('12:00+3');
    expect(heard(sam)).toBe(rings);
  });

  test('is planned by "Wake me", long after the last potty', async () => {
    const { sam, play, until } = await startRemindingFamily('18:00');
    await play('pee_outside 18:50, crate_in 21:15');
    expect(sam.home().text.tonight).toBe('Nothing will ring tonight.');
    expect(await acceptWhatIsOffered(sam)).toBe('overnight');
    await until('06:45+1');
    expect(heard(sam)).toBe('19:50 22:00 01:00 04:00 06:30');
  });

  test('that is due just before off duty ends rings at that end', async () => {
    const { sam, play, until } = await startRemindingFamily('22:00');
    await sam.set({ overnightMinutes: 180 });
    await changeOffDuty(sam.phone.log, { until: at('02:00+1') });
    await play('pee_outside 22:55');
    await until('06:00+1');
    expect(heard(sam)).toBe('02:00 04:55');
  });

  test("rings in a night's nap, which Home does not take for a forgotten one", async () => {
    const { sam, play, until } = await startRemindingFamily('21:00');
    await sam.set({ overnightMinutes: 240 });
    await play('pee_outside 21:45, nap_start 21:50');
    await until('01:46+1');
    expect(heard(sam)).toBe('01:45');
    expect(sam.home()).toMatchObject({ due: true, text: { question: null } });
  });

  test('rings at once when a phone learns that it is overdue', async () => {
    const { sam, lee, play, until } = await startRemindingFamily('21:00');
    await lee.set({ overnightMinutes: 180 });
    lee.phone.network = 'offline';
    await play('pee_outside 21:45', { by: sam });
    await until('01:30+1');
    lee.phone.network = 'online';
    await until('01:30+1');
    expect(lee.rung).toEqual(['00:45 Biscuit may need to go out. Last potty 21:45 yesterday, by Sam.']);
    await until('06:00+1');
    expect(heard(lee)).toBe('00:45 03:45');
  });

  test('does not ring a second time when its answer is undone', async () => {
    const { sam, play, until } = await startRemindingFamily('21:00');
    await sam.set({ overnightMinutes: 180 });
    const answer = await play('pee_outside 21:45, pee_outside 00:50+1');
    await until('00:50+1');
    await sam.relaunch();
    await sam.phone.taps.undo(answer);
    await until('06:00+1');
    expect(heard(sam)).toBe('00:45 03:45');
  });
});

describe('No luck', () => {
  test('rings through the crate for the member who logged it, and clears both screens', async () => {
    const { sam, lee, play, until } = await startRemindingFamily('10:00');
    await play('pee_outside 10:00, no_luck 11:02, crate_in 11:03');
    expect([await sam.onScreen(), await lee.onScreen()]).toEqual([[], []]);
    await until('14:00');
    expect([heard(sam), heard(lee)]).toEqual(['11:00 11:17', '11:00']);
  });

  test('twice in 200 ms is one', async () => {
    const { sam, play, until } = await startRemindingFamily('10:00');
    await play('pee_outside 10:00, no_luck 11:02, no_luck 11:02:00.200');
    await until('14:00');
    expect(await sam.phone.log.read({ types: ['no_luck'] })).toHaveLength(1);
    expect(heard(sam)).toBe('11:00 11:17');
  });

  test('keeps its retry when someone corrects the last potty', async () => {
    const { sam, lee, play, until } = await startRemindingFamily('10:00');
    const { entries } = await play('pee_outside 10:00');
    await play('no_luck 11:02', { by: lee });
    await sam.phone.edits.editEntry(entries[0].id, { occurredAt: at('10:05') });
    await until('14:00');
    expect(heard(lee)).toBe('11:00 11:17');
  });

  test('follows an edit of its time, and goes with Undo', async () => {
    const { sam, lee, play, until } = await startRemindingFamily('10:00');
    const noLuck = await play('pee_outside 10:00, no_luck 11:10');
    await sam.phone.edits.editEntry(noLuck.entries[0].id, { occurredAt: at('11:05') });
    await until('11:11');
    expect(await lee.times()).toEqual(['Biscuit 11:20']);
    await sam.phone.taps.undo(noLuck);
    await until('14:00');
    expect(heard(lee)).toBe('11:00');
  });

  test('is skipped on one phone only', async () => {
    const { sam, lee, play, until } = await startRemindingFamily('10:00');
    const { entries } = await play('pee_outside 10:00, no_luck 11:02');
    await skipRetry(sam.phone.log, sam.phone.dogId(), entries[0].id);
    await until('14:00');
    expect([heard(sam), heard(lee)]).toEqual(['11:00', '11:00 11:17']);
  });
});

test('after a missed ring, Home offers Ring again, which rings twice more', async () => {
  const { sam, lee, play, until } = await startRemindingFamily('10:00');
  await play('pee_outside 10:00');
  await until('11:06');
  expect(await acceptWhatIsOffered(sam)).toBe('ringAgain');
  await until('14:00');
  expect([heard(sam), heard(lee)]).toEqual(['11:00 11:10 11:20', '11:00']);
});

test('a dog left in the crate is due from the morning, and one soundless check-in asks about it', async () => {
  const { sam, lee, play, until } = await startRemindingFamily('21:00');
  await lee.set({ morningCall: true });
  await play('pee_outside 21:45, crate_in 21:45');
  for (const [time, line] of [
    ['07:00+1', 'Last potty 9 h 15 min ago'],
    ['10:00+1', 'Last potty 12 h 15 min ago'],
  ]) {
    await until(time);
    await sam.relaunch();
    expect(sam.home().text).toMatchObject({ eyebrow: 'Due, in the crate', headline: 'Time to go out', line });
  }
  expect(await sam.onScreen()).toEqual(['08:00 Is Biscuit still in the crate?']);
  expect([heard(sam), heard(lee)]).toEqual(['(08:00)', '06:30 (08:00)']);

  await play('crate_out 10:01+1');
  expect(sam.home().text.eyebrow).toBe('Out of the crate');
  expect(await sam.onScreen()).toEqual([]);
});

test('with both rules and the night off, an overnight break that was on neither rings nor is promised', async () => {
  const { sam, play, until } = await startRemindingFamily('21:00');
  await sam.set({ overnightMinutes: 180 });
  await play('pee_outside 21:45');
  await sam.set({ hourlyOn: false, mealOn: false, nightOn: false });
  expect(sam.home().text.line).toBe('Reminders off');
  await until('12:00+1');
  expect(heard(sam)).toBe('');
});

test('off duty until tomorrow shows the day, and rings then', async () => {
  const { sam, play, until } = await startRemindingFamily('10:00');
  await changeOffDuty(sam.phone.log, { until: at('09:00+1') });
  expect(sam.home().text.line).toBe('Off duty until 09:00 tomorrow');
  await play('pee_outside 10:00');
  expect(sam.home().text.line).toBe('Next reminder 09:00 tomorrow · after off duty');
  await until('12:00+1');
  expect(heard(sam)).toBe('09:00');
});

test("off duty does not bring back a meal's reminder that a potty has answered", async () => {
  const { sam, play, until } = await startRemindingFamily('10:00');
  await sam.set({ hourlyOn: false });
  await play('meal 10:00, pee_outside 10:35');
  await changeOffDuty(sam.phone.log, { until: at('14:00') });
  await until('18:00');
  expect(heard(sam)).toBe('10:30');
});

test('a reminder stays on screen when its dog is renamed', async () => {
  const { sam, lee, play, until } = await startRemindingFamily('10:00');
  await play('pee_outside 10:00');
  await until('11:01');
  await lee.phone.edits.editDog(lee.phone.dogId(), { name: 'Crumb' });
  await until('12:00');
  expect(await sam.onScreen()).toHaveLength(1);
  expect(heard(sam)).toBe('11:00');
});
