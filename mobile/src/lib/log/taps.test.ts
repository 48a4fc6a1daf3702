import { randomUUID } from 'node:crypto';
import { openSession } from '@potty/core/dog-state';
import { MINUTE, SECOND } from '@potty/core/time';
import { expect, test } from 'vitest';
import { syncAll } from '../../../test/test-phones';
import { startFamily, typesOn } from '../../../test/test-world';

const isOpen = (phone, kind, dog = 'Biscuit') => Boolean(openSession(phone.state.states[phone.dogId(dog)], kind));

test('a tap is in storage when it resolves, and Undo takes back all that it wrote', async () => {
  const { world, sam } = await startFamily();
  await sam.tap('nap_start');
  world.advance(30);
  const receipt = await sam.tap('both_outside');
  await sam.restart();
  expect(await typesOn(sam)).toEqual(['nap_start', 'nap_end', expect.any(String), expect.any(String)]);
  expect(receipt.entries.map(({ type, implied, occurredAt }) => [type, implied, occurredAt])).toEqual([
    ['nap_end', true, world.time],
    ['pee', false, world.time],
    ['poop', false, world.time],
  ]);
  await sam.taps.undo(receipt);
  expect(await typesOn(sam)).toEqual(['nap_start']);
  expect(isOpen(sam, 'nap')).toBe(true);
});

test('an accident has the time of its button, and a new spot name becomes a spot', async () => {
  const { world, sam } = await startFamily();
  const at = world.time;
  world.time += 20 * SECOND;
  await sam.tap('pee_accident', { at, spotName: 'Stairs' });
  const stairs = sam.state.spots.find(({ name }) => name === 'Stairs');
  expect(await sam.log.read()).toMatchObject([{ outcome: 'accident', occurredAt: at, spotId: stairs.id }]);
});

test('an accident without a spot, or a time in the future, is refused and saves nothing', async () => {
  const { world, sam } = await startFamily();
  await expect(sam.tap('pee_accident')).rejects.toThrow('Choose where');
  await expect(sam.tap('meal', { at: world.time + 1 })).rejects.toThrow('future');
  expect(sam.state).toMatchObject({ recent: [], waiting: 0 });
});

test('the same button for the same dog within 500 ms counts once; any other tap counts', async () => {
  const { world, sam } = await startFamily({ dogs: ['Biscuit', 'Max'] });
  await Promise.all([sam.tap('pee_outside'), sam.tap('pee_outside'), sam.tap('nap_start', { dog: 'Max' })]);
  world.time += 300;
  expect(await sam.tap('pee_outside')).toBeNull();
  expect(await sam.tap('nap_end', { dog: 'Max' })).toBeNull();
  await sam.tap('poop_outside');
  await sam.tap('meal');
  await sam.tap('meal', { dog: 'Max' });
  world.time += 201;
  await sam.tap('pee_outside');
  expect(await typesOn(sam, { dogId: sam.dogId('Biscuit') })).toEqual(['pee', 'meal', 'poop', 'pee']);
  expect(await typesOn(sam, { dogId: sam.dogId('Max') })).toEqual(['nap_start', 'meal']);
});

test.each([
  ['pee_outside', false, false],
  ['poop_outside', false, false],
  ['both_outside', false, false],
  ['walk', false, false],
  ['crate_out', false, false],
  ['wake', false, true],
  ['nap_end', false, true],
  ['pee_accident', true, true],
  ['poop_accident', true, true],
  ['meal', true, true],
  ['water', true, true],
])('after %s, a nap is open: %s, and the crate: %s', async (action, nap, crate) => {
  const { world, sam } = await startFamily();
  await sam.tap('crate_in');
  await sam.tap('nap_start');
  world.advance(30);
  await sam.tap(action, { spotName: action.endsWith('accident') ? 'Kitchen' : undefined });
  expect([isOpen(sam, 'nap'), isOpen(sam, 'crate')]).toEqual([nap, crate]);
});

test('moving a tap to before the nap, or to another dog, leaves no automatic end behind', async () => {
  const { world, sam } = await startFamily({ dogs: ['Biscuit', 'Max'] });
  await sam.tap('nap_start');
  world.advance(10);
  const earlier = await sam.taps.replay(await sam.tap('pee_outside'), { at: world.time - 15 * MINUTE });
  expect(await typesOn(sam)).toEqual(['pee', 'nap_start']);
  await sam.taps.undo(earlier);
  await sam.taps.replay(await sam.tap('walk'), { dogIds: [sam.dogId('Max')] });
  expect(await sam.log.read()).toMatchObject([{ type: 'walk', dogId: sam.dogId('Max') }, { type: 'nap_start' }]);
});

test("another member's same entry is pointed out for 2 minutes, and the tap still saves", async () => {
  const { world, phones, sam, lee } = await startFamily();
  await lee.tap('pee_outside');
  await lee.tap('meal');
  await syncAll(phones);
  world.advance(2);
  expect((await sam.tap('pee_outside')).echo).toMatchObject({ loggedBy: lee.state.membership.memberId });
  world.time += SECOND;
  expect((await sam.tap('meal')).echo).toBeUndefined();
  expect((await sam.tap('pee_outside')).echo).toBeUndefined();
  expect(await sam.log.read()).toHaveLength(5);
});

test('an end comes after the start that it closes, although that came from a faster clock', async () => {
  const { phones, sam, lee } = await startFamily();
  lee.skew = 45 * SECOND;
  await lee.tap('nap_start');
  await lee.tap('crate_in');
  await syncAll(phones);
  await sam.tap('nap_end');
  expect(isOpen(sam, 'nap')).toBe(false);
  await sam.tap('walk');
  expect(isOpen(sam, 'crate')).toBe(false);
});

test('two phones that end one nap leave it ended', async () => {
  const { world, phones, sam, lee } = await startFamily();
  await sam.tap('nap_start');
  await syncAll(phones);
  for (const phone of phones) {
    world.advance(30 * 60);
    await phone.tap('nap_end');
  }
  await syncAll(phones);
  expect(await typesOn(lee)).toEqual(['nap_start', 'nap_end', 'nap_end']);
  expect([isOpen(sam, 'nap'), isOpen(lee, 'nap')]).toEqual([false, false]);
});

test('All dogs skips the resting ones, unless all are', async () => {
  const { world, sam } = await startFamily({ dogs: ['Biscuit', 'Max'] });
  const [biscuit, max] = sam.state.dogs.map(({ id }) => id);
  const forAll = (action) => {
    world.advance(1);
    return sam.taps.tap({ action, dogIds: [biscuit, max], skipOthers: true });
  };
  await sam.tap('nap_start');
  expect(await forAll('meal')).toMatchObject({ dogIds: [max], skippedDogIds: [biscuit] });
  expect(await forAll('nap_end')).toMatchObject({ dogIds: [biscuit] });
  expect(await forAll('crate_in')).toMatchObject({ dogIds: [biscuit, max] });
  expect(await forAll('water')).toMatchObject({ dogIds: [biscuit, max], skippedDogIds: [] });
});

test("a notification's button counts once, even after a sync and a restart", async () => {
  const { world, sam } = await startFamily();
  const onceId = randomUUID();
  await sam.tap('pee_outside', { onceId });
  await sam.sync.now();
  await sam.restart();
  world.advance(5);
  expect(await sam.tap('pee_outside', { onceId })).toBeNull();
  expect(await sam.log.read()).toMatchObject([{ id: onceId }]);
});

test('editing only the note keeps the instant, in the hour that the clocks repeat too', async () => {
  const { world, phones, sam, lee } = await startFamily({ time: '2026-11-01T01:06:00-06:00' });
  const { entries, at } = await sam.tap('pee_outside');
  world.advance(5);
  await sam.edits.editEntry(entries[0].id, { note: 'Half asleep' });
  await expect(sam.edits.editEntry(entries[0].id, { occurredAt: world.time + 1 })).rejects.toThrow('future');
  await syncAll(phones);
  expect(await lee.log.read()).toMatchObject([{ note: 'Half asleep', occurredAt: at }]);
});
