import { NOT_SURE_WHO } from '@potty/core/records';
import { expect, test, vi } from 'vitest';
import { at } from '../../core/test/reminder-scene';
import { dogsMeantBy } from '../src/lib/reminders/responses';
import { MAX_PENDING } from '../src/lib/reminders/scheduler';
import { heard, startRemindingFamily } from './reminding-family';

vi.mock('../src/lib/after-paint', () => ({ afterPaint: setImmediate }));

const LITTER = ['Ada', 'Bo', 'Cy', 'Di', 'Ed', 'Flo'];

/** They went one after another, within the minute from 10:00. */
async function litterThatPeed() {
  const family = await startRemindingFamily('10:00', { dogs: LITTER });
  for (const [i, dog] of LITTER.entries()) await family.play(`pee_outside 10:00:${i}0`, { dog });
  const namesOf = (dogIds) => LITTER.filter((name) => dogIds.includes(family.sam.phone.dogId(name)));
  const named = () => family.sam.rung.map((text) => LITTER.filter((name) => text.includes(name)));
  return { ...family, namesOf, named };
}

test('six puppies that went together share one notification, which names them all', async () => {
  const { until, named } = await litterThatPeed();
  await until('11:30');
  expect(named()).toEqual([LITTER]);
});

test('a potty for one leaves the ring for the others', async () => {
  const { sam, lee, play, until, named } = await litterThatPeed();
  await play('pee_outside 10:20', { by: lee, dog: 'Ada' });
  await until('11:30');
  expect(heard(sam)).toBe('11:00 11:20');
  expect(named()).toEqual([LITTER.slice(1), ['Ada']]);
});

test('once rung, it stays for those that have not gone, and opens on and logs for only them', async () => {
  const { sam, lee, play, until, namesOf } = await litterThatPeed();
  await play('pee_outside 11:02', { by: lee, dog: 'Ada' });
  await until('11:05');
  const [reminder] = await sam.scheduler.delivered();
  expect(namesOf(dogsMeantBy(reminder, sam.phone.state))).toEqual(LITTER.slice(1));

  sam.scheduler.respond(sam.phone.dogId('Bo'), 'no_luck');
  expect(await sam.onScreen()).toEqual([]);
  const logged = await sam.phone.log.read({ types: ['no_luck'] });
  expect(namesOf(logged.map(({ dogId }) => dogId))).toEqual(LITTER.slice(1));
});

test('a house-trained dog is never due, and rings only for a member who turns that on', async () => {
  const { sam, lee, play, until } = await startRemindingFamily('10:00');
  await play('pee_outside 10:00');
  await sam.phone.edits.editDog(sam.phone.dogId(), { houseTrained: true });
  await lee.set({ evenIfHouseTrained: true });
  await play('wake 12:00');
  await until('12:01');
  expect([heard(sam), heard(lee)]).toEqual(['', '11:00']);
  expect([sam.home().due, lee.home().due]).toEqual([false, false]);
});

test('an archived dog leaves every screen and rings on no phone, until it is brought back', async () => {
  const { sam, lee, play, until } = await startRemindingFamily('21:00');
  const dogId = sam.phone.dogId();
  await lee.set({ overnightMinutes: 180 });
  await play('pee_outside 21:45');
  await until('01:00+1');
  await sam.phone.edits.editDog(dogId, { archived: true });
  await until('05:00+1');
  expect([await lee.onScreen(), await lee.pending(), await sam.pending()]).toEqual([[], [], []]);
  await sam.phone.edits.editDog(dogId, { archived: false });
  await until('07:00+1');
  expect([heard(sam), heard(lee)]).toEqual(['06:30', '00:45 06:30']);
});

test('a "Not sure who" accident moves no reminder', async () => {
  const { play, until, named } = await litterThatPeed();
  await play('pee_accident 10:30', { dogIds: [NOT_SURE_WHO], spotName: 'Kitchen' });
  await until('14:00');
  expect(named()).toEqual([LITTER]);
});

test.each([
  [8, 4],
  [30, 1],
])('%i dogs with more rings than iOS keeps each get their first %i', async (count, trips) => {
  const dogs = Array.from({ length: count }, (_, i) => `Pup ${i}`);
  const { sam, until } = await startRemindingFamily('21:50', { dogs });
  for (const [i, dog] of dogs.entries()) {
    await sam.set({ overnightMinutes: i === 0 ? 240 : 120, ringAgain: true }, dog);
    await sam.phone.tap('pee_outside', { dog, at: at(`21:${10 + i}`) });
  }
  const promised = dogs.map((dog) => sam.home(dog).rings.filter(({ reason }) => reason !== 'repeat'));
  expect(await sam.pending()).toHaveLength(MAX_PENDING);
  await until('08:00+1');
  for (const [i, dog] of dogs.entries()) {
    const rung = sam.scheduler.rung.filter(({ dogIds }) => dogIds.includes(sam.phone.dogId(dog)));
    for (const { fireAt } of promised[i].slice(0, trips)) expect(rung.map((ring) => ring.fireAt)).toContain(fireAt);
  }
});
