/** The fixtures are one family's phone and server, as the released version left them. */
import { readFileSync } from 'node:fs';
import { revise } from '@potty/core/merge';
import { namesOf } from '@potty/core/names';
import { expect, onTestFinished, test } from 'vitest';
import { onBothDatabases, tempFolder } from '../../server/test/engines';
import { openReleasedDatabase } from '../../server/test/released-database';
import { expectInStep, expectShortCutsRight } from './agreement';
import { TestPhone, TestWorld } from './test-phones';

const { token, values } = JSON.parse(readFileSync(new URL('fixtures/released-phone.json', import.meta.url), 'utf8'));

async function upgradedPhone(storage) {
  const world = Object.assign(new TestWorld(), { time: Date.parse('2026-06-11T10:00:00Z') });
  await world.serve(await openReleasedDatabase(storage));
  onTestFinished(() => world.stop());
  const phone = Object.assign(new TestPhone(world), { token });
  for (const [key, value] of Object.entries(values)) phone.storage.values.set(key, JSON.stringify(value));
  return phone;
}

async function expectWhole(phone) {
  const entries = await phone.log.read();
  const names = namesOf(phone.state);
  const lines = entries.map(({ dogId, type, spotId, note, loggedBy }) =>
    [names.dog(dogId), type, spotId && names.spot(spotId), names.member(loggedBy), note].filter(Boolean).join(' '),
  );
  expect(lines).toEqual([
    'Max pee Stairs Sam',
    'Biscuit walk Sam',
    'Biscuit poop Kitchen Kim',
    'Biscuit meal Sam Edited offline',
    "Biscuit pee Lee Good boy 🐾, Lee's first",
  ]);
  expect(phone.state).toMatchObject({
    damage: 'none',
    dogs: [{ name: 'Biscuit', birthDate: '2026-02-01' }, { name: 'Max' }],
    preferences: { reminders: { [phone.dogId()]: { hourlyMinutes: 90, nightStart: '21:30' } }, dismissed: ['tip'] },
  });
  await expectShortCutsRight(phone);
}

onBothDatabases((newStorage) => {
  test('an updated phone opens whole, and sends its unsent changes to the updated server', async () => {
    const sam = await upgradedPhone(await newStorage());
    await expectWhole(sam);
    expect(sam.state).toMatchObject({ waiting: 5, failures: ['Refused by the stand-in'] });
    await sam.edits.retryFailed();
    await sam.sync.now();
    await sam.restart();
    await expectWhole(sam);
    await expectInStep(sam);
    expect(sam.state.membership.epoch).toBe(values.household.epoch);
  });
});

test('an edit that the phone fetched before its update hides no earlier edit of another field', async () => {
  const sam = await upgradedPhone({ dataDir: tempFolder() });
  const [dog] = values.household.dogs;
  const api = await sam.openApi();
  const save = (changes, time) =>
    api.saveRecord(dog.familyId, { kind: 'dog', record: revise('dog', dog, changes, time) });
  const { fieldTimes, ...renamed } = (await save({ name: 'Bix' }, sam.world.time)).stored.record;
  sam.storage.values.set('household', JSON.stringify({ ...values.household, dogs: [renamed] }));
  await save({ color: '#AA0000' }, sam.world.time - 1);
  await sam.edits.retryFailed();
  await sam.sync.now();
  expect(sam.state.dogs[0]).toMatchObject({ name: 'Bix', color: '#AA0000' });
  await expectInStep(sam);
});

test('the app can die at any write of the upgrade, and the first one shuts an older app out', async () => {
  for (let writes = 1, died = true; died; writes++) {
    const sam = await upgradedPhone({ dataDir: tempFolder() });
    sam.dieAfter(writes);
    await sam.sync.now().catch(() => {});
    died = sam.isDead;
    expect(sam.storage.values.get('format')).toBe('2');
    await sam.restart();
    await expectWhole(sam);
    await sam.edits.retryFailed();
    await sam.sync.now();
    await expectInStep(sam);
  }
});
