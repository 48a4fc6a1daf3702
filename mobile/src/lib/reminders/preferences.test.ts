import { offersFor } from '@potty/core/reminder-offers';
import { routineOf } from '@potty/core/routine';
import { describe, expect, test, vi } from 'vitest';
import { at } from '../../../../core/test/reminder-scene';
import { heard, startRemindingFamily } from '../../../test/reminding-family';
import { declineOffer, isStillOpen, noteOffered } from './offers';

vi.mock('../after-paint', () => ({ afterPaint: setImmediate }));

describe("the family's routine", () => {
  async function sharedBySam() {
    const family = await startRemindingFamily('10:00');
    const { sam } = family;
    await sam.set({ hourlyMinutes: 120, mealMinutes: 20, ringAgain: true, overnightMinutes: 120 });
    await sam.phone.edits.editDog(sam.phone.dogId(), { routine: routineOf(sam.home().settings) });
    return family;
  }

  test('is followed by a phone that never changed it, without what wakes a person', async () => {
    const { lee, play, until } = await sharedBySam();
    await lee.set({ checkIn: false });
    await play('pee_outside 10:00');
    await until('05:00+1');
    expect(heard(lee)).toBe('12:00');
  });

  test('leaves alone a phone that has its own', async () => {
    const { lee, play, until } = await sharedBySam();
    await lee.set({ pauseNap: false });
    await play('pee_outside 10:00');
    await until('13:00');
    expect(heard(lee)).toBe('11:00');
  });

  test.each([20, 45])('keeps its other settings when a follower sets one to %i', async (mealMinutes) => {
    const { lee, until } = await sharedBySam();
    await until('10:01');
    await lee.set({ mealMinutes });
    expect(lee.home().settings).toMatchObject({ hourlyMinutes: 120, mealMinutes });
  });
});

test('an offer stays for its occasion, and is not made on another or once declined', async () => {
  const { sam, lee, play, until } = await startRemindingFamily('21:00');
  const dogId = sam.phone.dogId();
  const offered = (member) =>
    offersFor(member.home(), null).filter((offer) => isStillOpen(member.phone.state.preferences, dogId, offer));
  await play('pee_outside 21:40, crate_in 21:45');
  await noteOffered(sam.phone.log, [dogId], offered(sam)[0]);
  await declineOffer(lee.phone.log, [dogId], 'overnight');
  await until('01:00+1');
  await sam.relaunch();
  expect([offered(sam), offered(lee)]).toMatchObject([[{ name: 'overnight' }], []]);
  await play('pee_outside 21:40+1, crate_in 21:45+1');
  expect(offered(sam)).toEqual([]);
});

test("version 1's settings carry over, and its pending reminder is replaced", async () => {
  const { sam, play, until } = await startRemindingFamily('19:00');
  const dogId = sam.phone.dogId();
  await play('pee_outside 19:00');
  await sam.settle();
  const own = { hourlyMinutes: 90, nightStart: '23:00', overnightMinutes: 240, offDutyUntil: at('21:00') };
  const stored = { selected: dogId, reminders: { [dogId]: own }, snoozes: {}, dismissed: [] };
  sam.phone.storage.values.set('preferences', JSON.stringify(stored));
  await sam.scheduler.schedule({ id: dogId, kind: 'ordinary', dogIds: [dogId], fireAt: at('21:00') });
  await sam.relaunch();
  await until('07:00+1');
  expect(sam.home().settings.hourlyMinutes).toBe(90);
  expect(heard(sam)).toBe('21:00 23:00 03:00');
});
