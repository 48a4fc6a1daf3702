import { readFileSync } from 'node:fs';
import { describe, expect, test, vi } from 'vitest';
import { takeBackup } from '../../../../server/test/backups';
import { expectInStep, expectShortCutsRight } from '../../../test/agreement';
import { DOG, TestPhone } from '../../../test/test-phones';
import { fillStorage, startFamily, typesOn } from '../../../test/test-world';
import { SaveError } from './log';

describe('a full store', () => {
  test('is reported, shows nothing as saved, and loses nothing else', async () => {
    const { sam } = await startFamily();
    await sam.tap('meal');
    const makeRoom = fillStorage(sam);
    await expect(sam.tap('pee_outside')).rejects.toThrow(SaveError);
    expect(sam.state.recent).toMatchObject([{ type: 'meal' }]);
    expect(await typesOn(sam)).toEqual(['meal']);
    await expect(sam.sync.now()).rejects.toThrow(SaveError);
    expect(sam.connection).toBe('storage-full');
    makeRoom();
    await sam.tap('pee_outside');
    await sam.sync.now();
    expect(await typesOn(sam)).toEqual(['meal', 'pee']);
    await expectInStep(sam);
  });

  test('that stopped a download half-way still opens and reads', async () => {
    const { world, sam } = await startFamily();
    await sam.tap('meal');
    await sam.sync.now();
    await world.addHistory(sam, 300);
    fillStorage(sam, (key) => key.startsWith('entries/'));
    await expect(sam.sync.now()).rejects.toThrow(SaveError);
    const makeRoom = fillStorage(sam);
    await sam.restart();
    const opened = sam.state;
    expect(await typesOn(sam)).toEqual(['meal']);
    expect(sam.state).toBe(opened);
    await expect(sam.sync.now()).rejects.toThrow(SaveError);
    expect(sam.connection).toBe('storage-full');
    makeRoom();
    await sam.sync.now();
    await expectInStep(sam);
  });

  test.each(['preferences', 'outbox/'])('that refuses only %s adds no dog', async (refused) => {
    const { sam } = await startFamily();
    await sam.log.updatePreferences(() => ({ reminders: { [sam.dogId('Biscuit')]: { hourlyMinutes: 90 } } }));
    fillStorage(sam, (key) => key.startsWith(refused));
    await expect(sam.edits.addDog({ ...DOG, name: 'Max' }, sam.state.dogs[0])).rejects.toThrow(SaveError);
    await sam.restart();
    expect(sam.state.dogs).toMatchObject([{ name: 'Biscuit' }]);
  });

  test('keeps the log when there is no room to put it back after a restore', async () => {
    const { world, sam } = await startFamily();
    const backup = await takeBackup(world.database);
    await sam.tap('meal');
    await sam.sync.now();
    await world.restore(backup);
    fillStorage(sam, (key) => key.startsWith('outbox/'));
    await expect(sam.sync.now()).rejects.toThrow(SaveError);
    expect([sam.connection, await typesOn(sam)]).toEqual(['storage-full', ['meal']]);
  });
});

test('a change that was written counts as saved, though the read after it fails', async () => {
  const { world, sam } = await startFamily();
  await world.addHistory(sam, 266);
  await sam.sync.now();
  await sam.restart();
  const [newest] = sam.state.recent;
  const read = vi.spyOn(sam.storage, 'read').mockRejectedValueOnce(new Error('Disk I/O error'));
  await sam.edits.deleteEntry(newest.id);
  expect(read.mock.calls[0]).toEqual([['entries/0']]);
  await vi.waitFor(() => expect(sam.state.waiting).toBe(1));
  await expectShortCutsRight(sam);
});

test('an entry counts once when the app died while saving its acknowledgement', async () => {
  const { sam } = await startFamily();
  await sam.tap('meal');
  sam.dieAfter(3);
  await expect(sam.sync.now()).rejects.toThrow();
  await sam.restart();
  expect([...sam.storage.values.keys()].join()).toMatch(/outbox.*entries/);
  expect((await sam.log.count()).entries).toBe(1);
});

describe.each(['{"cut', '', 'null', '[null]', '{}'])('a value damaged into %j', (garbage) => {
  async function damaged(chooseKey) {
    const { world, sam } = await startFamily();
    await world.addHistory(sam, 300);
    await sam.sync.now();
    await sam.tap('meal');
    await sam.tap('water');
    const key = chooseKey([...sam.storage.values.keys()]);
    expect(sam.storage.values.has(key)).toBe(true);
    sam.storage.values.set(key, garbage);
    await sam.restart();
    await sam.log.read();
    const { damage } = sam.state;
    await sam.account.resume();
    await sam.sync.now();
    await sam.restart();
    await expectInStep(sam);
    expect(sam.state.damage).toBe('none');
    return { sam, damage, entries: (await sam.log.count()).entries };
  }

  test.each(['format', 'household', 'cursor', 'preferences', 'entries/0', 'entries/1'])(
    'at %s is reported and loses no entry',
    async (key) => expect(await damaged(() => key)).toMatchObject({ damage: 'recoverable', entries: 302 }),
  );

  test('in the index is rebuilt from the chunks', async () => {
    expect(await damaged(() => 'index/0')).toMatchObject({ damage: 'none', entries: 302 });
  });

  test('in the outbox is reported, set aside, and loses that tap alone', async () => {
    const { sam, ...outcome } = await damaged((keys) => keys.find((key) => key.startsWith('outbox/')));
    expect(outcome).toEqual({ damage: 'unsent', entries: 301 });
    expect(sam.state.recent[0].type).toBe('water');
    expect([...sam.storage.values].filter(([key]) => key.startsWith('damaged/'))).toEqual([
      [expect.any(String), garbage],
    ]);
  });
});

describe('format 1', () => {
  function phoneWithFixture() {
    const values = JSON.parse(readFileSync(new URL('../../../test/fixtures/format-1.json', import.meta.url), 'utf8'));
    const phone = new TestPhone({ time: Date.parse('2026-06-11T10:00:00Z') });
    for (const [key, value] of Object.entries(values)) phone.storage.values.set(key, JSON.stringify(value));
    return phone;
  }

  test('opens whole', async () => {
    const phone = phoneWithFixture();
    const entries = await phone.log.read();
    const { members, dogs, spots } = phone.state;
    expect(phone.state).toMatchObject({
      damage: 'none',
      hasSynced: true,
      membership: { memberId: members[0].id },
      members: [{ displayName: 'Sam' }, { displayName: 'Lee' }],
      dogs: [{ name: 'Biscuit' }, { name: 'Max', birthDate: '2026-03-01' }],
      preferences: { selected: dogs[1].id, reminders: { [dogs[0].id]: { hourlyMinutes: 90 } }, dismissed: ['tip'] },
      clockOffset: -120_000,
      waiting: 3,
      failures: ['Refused by the stand-in'],
    });
    const stairs = spots.find(({ name }) => name === 'Stairs');
    expect(entries).toMatchObject([
      { type: 'poop', outcome: 'accident', spotId: stairs.id, dogId: dogs[1].id, syncState: 'pending' },
      { type: 'walk', syncState: 'failed' },
      { type: 'meal', note: 'Edited offline', syncState: 'pending' },
      { type: 'pee', note: 'Good boy 🐾', loggedBy: members[1].id, occurredAt: Date.parse('2026-06-10T10:00:00Z') },
    ]);
    await expectShortCutsRight(phone);
  });

  test('marked as a later format is refused and left as it is', async () => {
    const phone = phoneWithFixture();
    phone.storage.values.set('format', '3');
    const before = new Map(phone.storage.values);
    await expect(phone.log.open()).rejects.toThrow('Update the app');
    await expect(phone.edits.addDog(DOG)).rejects.toThrow('Update the app');
    await expect(phone.sync.now()).rejects.toThrow('Update the app');
    await expect(phone.account.create('Sam')).rejects.toThrow('Update the app');
    await expect(phone.account.startOver()).rejects.toThrow('Update the app');
    expect(phone.connection).toBe('update-needed');
    expect(phone.storage.values).toEqual(before);
  });
});
