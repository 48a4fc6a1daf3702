import { distinctSpots } from '@potty/core/spots';
import { expect, test } from 'vitest';
import { expectInStep } from '../../../test/agreement';
import { DOG, syncAll } from '../../../test/test-phones';
import { holdReply, startFamily, typesOn } from '../../../test/test-world';
import { showDogs, shownDogIds } from '../log/shown-dogs';

const syncStates = async (phone) => (await phone.log.read()).map(({ syncState }) => syncState).reverse();

test('entries made offline outlive the app, and arrive once with their own times after others have synced', async () => {
  const { world, phones, sam, lee } = await startFamily();
  const times = [];
  for (const action of ['pee_outside', 'meal', 'walk']) {
    times.unshift((await sam.tap(action)).at);
    world.advance(40);
  }
  await lee.tap('water');
  await lee.sync.now();
  sam.network = 'lose-reply';
  await expect(sam.sync.now()).rejects.toThrow("Can't reach the server");
  await sam.restart();
  expect(await syncStates(sam)).toEqual(['pending', 'pending', 'pending']);
  sam.network = 'repeat';
  await syncAll(phones);
  expect((await lee.log.read()).map(({ occurredAt }) => occurredAt)).toEqual([world.time, ...times]);
  await expectInStep(sam);
});

test('three refusals fail an entry with the reason; it holds up nothing, and Retry sends it', async () => {
  const { world, phones, sam, lee } = await startFamily();
  await sam.tap('meal');
  sam.network = 'refuse';
  for (const expected of ['pending', 'pending', 'failed']) {
    await sam.sync.now();
    expect(await syncStates(sam)).toEqual([expected]);
  }
  await sam.restart();
  expect(sam.state).toMatchObject({ waiting: 0, failures: ['Refused by the stand-in'] });
  expect(sam.state.recent[0].syncError).toBe('Refused by the stand-in');

  sam.network = 'online';
  world.advance(1);
  await sam.tap('water');
  await syncAll(phones);
  expect(await typesOn(lee)).toEqual(['water']);
  await sam.edits.retryFailed();
  expect(await syncStates(sam)).toEqual(['pending', 'synced']);
  await syncAll(phones);
  expect(await typesOn(lee)).toEqual(['meal', 'water']);
});

test('a dog that the server refuses fails with its entries, while those of other dogs go up', async () => {
  const { phones, sam, lee } = await startFamily();
  const { id } = await sam.edits.addDog({ ...DOG, name: 'Max', birthDate: '2030-01-01' });
  await sam.tap('meal', { dog: 'Max' });
  await sam.tap('water');
  await syncAll([sam, ...phones]);
  expect(await typesOn(lee)).toEqual(['water']);
  expect(sam.state.failures).toEqual([expect.stringContaining('birth date'), expect.stringContaining('dog')]);
  await sam.edits.editDog(id, { birthDate: null });
  await sam.edits.retryFailed();
  await syncAll(phones);
  expect(await lee.log.read()).toHaveLength(2);
  await expectInStep(sam);
});

test.each([
  ['429', { status: 429, body: { code: 'rate_limited', message: 'Slow down' } }],
  ['500', { status: 500, body: { code: 'internal', message: 'Broken' } }],
  ["a proxy's 502", { status: 502, body: '<h1>Bad Gateway</h1>' }],
  ["a proxy's 401", { status: 401, body: 'Authorization Required' }],
  ["a proxy's 401 in JSON", { status: 401, body: { code: 'removed', message: 'No' } }],
  ["a proxy's 403", { status: 403, body: '<h1>Forbidden</h1>' }],
  ["a captive portal's 200", { status: 200, body: '<h1>Hotel Wi-Fi</h1>' }],
])('%s leaves an entry pending however often it comes', async (_name, response) => {
  const { sam } = await startFamily();
  await sam.tap('meal');
  sam.intercept = async () => response;
  for (let i = 0; i < 4; i++) await expect(sam.sync.now()).rejects.toThrow();
  expect([sam.connection, await syncStates(sam)]).toEqual([
    response.status === 429 ? 'online' : 'offline',
    ['pending'],
  ]);
  sam.intercept = null;
  await sam.sync.now();
  expect([sam.connection, await syncStates(sam)]).toEqual(['online', ['synced']]);
});

test('an Undo or an edit made during the upload still goes up', async () => {
  const { sam, lee } = await startFamily();
  const meal = await sam.tap('meal');
  const water = await sam.tap('water');
  const held = holdReply(sam);
  const run = sam.sync.now();
  const release = await held;
  await sam.taps.undo(meal);
  await sam.edits.editEntry(water.entries[0].id, { note: 'Half a bowl' });
  release();
  await run;
  await lee.sync.now();
  expect(await lee.log.read()).toMatchObject([{ type: 'water', note: 'Half a bowl' }]);
  await expectInStep(sam);
});

test.each([
  ['the later edit wins', 1, ['Lee']],
  ['a tie ends the same everywhere', 0, ['Sam']],
])('%s, whichever is uploaded first', async (_name, minutes, notes) => {
  for (const order of [(phones) => phones, (phones) => phones.toReversed()]) {
    const { world, phones, sam, lee } = await startFamily();
    const [{ id }] = (await sam.tap('meal')).entries;
    await syncAll(phones);
    await sam.edits.editEntry(id, { note: 'Sam' });
    world.advance(minutes);
    await lee.edits.editEntry(id, { note: 'Lee' });
    await syncAll(order(phones));
    for (const phone of phones) expect((await phone.log.read()).map(({ note }) => note)).toEqual(notes);
  }
});

test('spots added on two offline phones that differ in case and spacing are one spot', async () => {
  const { phones, sam, lee } = await startFamily();
  await sam.tap('pee_accident', { spotName: 'Back door' });
  await lee.tap('poop_accident', { spotName: 'backdoor' });
  await syncAll(phones);
  expect(distinctSpots(sam.state.spots)).toHaveLength(5);
  expect(distinctSpots(lee.state.spots)).toEqual(distinctSpots(sam.state.spots));
  await sam.edits.addSpot('BACK DOOR');
  expect(sam.state.waiting).toBe(0);
  await sam.edits.deleteSpot('Back door');
  await syncAll(phones);
  expect(distinctSpots(lee.state.spots)).toHaveLength(4);
  expect(await lee.log.read()).toHaveLength(2);
});

test('deleting a dog is final, though an offline phone renames it and logs for it', async () => {
  const { world, phones, sam, lee } = await startFamily({ dogs: ['Biscuit', 'Max'] });
  await sam.tap('meal');
  await sam.tap('water', { dog: 'Max' });
  await syncAll(phones);
  await sam.edits.deleteDog(sam.dogId('Biscuit'));
  expect(await typesOn(sam)).toEqual(['water']);
  await sam.sync.now();
  world.advance(5);
  await lee.tap('walk');
  await lee.edits.editDog(lee.dogId('Biscuit'), { name: 'Bix' });
  await syncAll(phones);
  for (const phone of phones) {
    expect(phone.state.dogs).toMatchObject([{ name: 'Max' }]);
    expect(await typesOn(phone)).toEqual(['water']);
    await expectInStep(phone);
  }
});

test('a sync changes the dog on Home only by deleting it', async () => {
  const { world, phones, sam, lee } = await startFamily({ dogs: [] });
  const older = await sam.edits.addDog({ ...DOG, name: 'Older' });
  world.advance(5);
  const [gone, shown] = [await lee.edits.addDog(DOG), await lee.edits.addDog({ ...DOG, name: 'Max' })];
  await showDogs(lee.log, [gone.id, shown.id]);
  await lee.edits.deleteDog(gone.id);
  expect(shownDogIds(lee.state)).toEqual([shown.id]);
  await syncAll(phones);
  expect([shownDogIds(sam.state), shownDogIds(lee.state)]).toEqual([[older.id], [shown.id]]);
  await sam.edits.deleteDog(shown.id);
  await syncAll(phones);
  expect(shownDogIds(lee.state)).toEqual([older.id]);
});
