import { openSession } from '@potty/core/dog-state';
import { tickedAnswers } from '@potty/core/potty-round';
import { formatClock } from '@potty/core/time';
import { expect, test } from 'vitest';
import { syncAll } from '../../../test/test-phones';
import { fillStorage, startFamily } from '../../../test/test-world';

const LITTER = { time: new Date('2026-06-10T11:00').getTime(), dogs: ['Ash', 'Bo', 'Cleo', 'Dot'] };

const answer = (phone, dog, what) => phone.rounds.answer(phone.dogId(dog), what);
const stateOf = (phone, dog) => phone.state.states[phone.dogId(dog)];
const ticked = (phone, dog) => tickedAnswers(stateOf(phone, dog), phone.state.membership.memberId, phone.log.now());

async function logOf(phone, dog) {
  const entries = await phone.log.read({ dogId: phone.dogId(dog) });
  return entries.map(({ type, occurredAt }) => `${formatClock(occurredAt, false)} ${type}`).sort();
}

test.each([
  ['pee_outside', 'pee'],
  ['pee_outside pee_outside', ''],
  ['pee_outside poop_outside', 'pee poop'],
  ['pee_outside both_outside', 'pee poop'],
  ['both_outside pee_outside', 'poop'],
  ['pee_outside poop_outside both_outside', ''],
  ['both_outside no_luck', 'no_luck'],
  ['no_luck poop_outside', 'poop'],
])('%s leaves "%s" on both phones', async (taps, types) => {
  const { sam, lee, phones } = await startFamily(LITTER);
  await Promise.all(taps.split(' ').map((what) => answer(sam, 'Ash', what)));
  await syncAll(phones);
  for (const phone of [sam, lee]) expect((await logOf(phone, 'Ash')).join(' ').replaceAll('11:00 ', '')).toBe(types);
});

test('the dogs of one trip share its time, unless that is before something the dog did', async () => {
  const { world, sam } = await startFamily(LITTER);
  await answer(sam, 'Ash', 'pee_outside');
  world.advance(2);
  await sam.tap('wake', { dog: 'Cleo' });
  world.advance(2);
  for (const dog of ['Bo', 'Cleo']) await answer(sam, dog, 'pee_outside');
  await answer(sam, 'Dot', 'no_luck');
  world.advance(2);
  await answer(sam, 'Dot', 'pee_outside');
  world.advance(5);
  await answer(sam, 'Ash', 'pee_outside');
  expect(await Promise.all(LITTER.dogs.map((dog) => logOf(sam, dog)))).toEqual([
    ['11:00 pee', '11:11 pee'],
    ['11:00 pee'],
    ['11:02 wake', '11:04 pee'],
    ['11:04 no_luck', '11:06 pee'],
  ]);
});

test('taking one dog out of a tap for all puts it back in its crate, and leaves the others', async () => {
  const { world, sam } = await startFamily(LITTER);
  const dogIds = sam.state.dogs.map(({ id }) => id);
  await sam.tap('crate_in', { dogIds });
  world.advance(30);
  await sam.tap('both_outside', { dogIds });
  await sam.restart();
  await answer(sam, 'Bo', 'both_outside');
  expect(await logOf(sam, 'Bo')).toEqual(['11:00 crate_in']);
  expect(LITTER.dogs.filter((dog) => openSession(stateOf(sam, dog), 'crate'))).toEqual(['Bo']);
  expect(ticked(sam, 'Ash')).toEqual(['pee_outside', 'poop_outside', 'both_outside']);
});

test("a tap never takes back another member's entry, nor an accident", async () => {
  const { sam, lee, phones } = await startFamily(LITTER);
  await answer(lee, 'Ash', 'pee_outside');
  await sam.tap('pee_accident', { dog: 'Bo', spotName: 'Kitchen' });
  await syncAll(phones);
  for (const dog of ['Ash', 'Bo']) {
    expect(ticked(sam, dog)).toEqual([]);
    await answer(sam, dog, 'no_luck');
    expect(await logOf(sam, dog)).toEqual(['11:00 no_luck', '11:00 pee']);
  }
});

test('a correction that cannot be stored leaves the first answer', async () => {
  const { sam } = await startFamily(LITTER);
  await answer(sam, 'Ash', 'pee_outside');
  const makeRoom = fillStorage(sam);
  await expect(answer(sam, 'Ash', 'no_luck')).rejects.toThrow();
  makeRoom();
  expect(await logOf(sam, 'Ash')).toEqual(['11:00 pee']);
});
