import { entryLabel } from '@potty/core/labels';
import { expect, test } from 'vitest';
import { takeBackup } from '../../../../server/test/backups';
import { facesLaterServer } from '../../../test/later-server';
import { syncAll } from '../../../test/test-phones';
import { startFamily, typesOn } from '../../../test/test-world';

test('an entry of an unknown type is kept, shown and counted, and all else syncs', async () => {
  const { world, phones, sam, lee } = await startFamily();
  facesLaterServer(lee);
  await sam.tap('walk');
  world.advance(1);
  await sam.tap('meal');
  await syncAll(phones);
  await lee.restart();
  expect(lee.state.recent.map(entryLabel)).toEqual(['Meal', 'Zoomies']);
  expect([await typesOn(lee), (await lee.log.count()).entries]).toEqual([['zoomies', 'meal'], 2]);
});

test('an edit keeps an unknown type and unknown fields, and contests none of them', async () => {
  const { world, phones, sam, lee } = await startFamily();
  facesLaterServer(lee);
  await sam.tap('walk');
  await sam.edits.editDog(sam.dogId(), { houseTrained: true });
  await syncAll(phones);
  const [{ id, tapId }] = sam.state.recent;
  expect(lee.state.recent).toMatchObject([{ outing: expect.any(String) }]);

  await sam.edits.editDog(sam.dogId(), { houseTrained: false });
  world.advance(1);
  await lee.edits.editEntry(id, { note: 'Wild' });
  await lee.edits.editDog(lee.dogId(), { name: 'Bix' });
  await lee.restart();
  await syncAll(phones);
  expect(sam.state).toMatchObject({
    recent: [{ type: 'walk', tapId, note: 'Wild' }],
    dogs: [{ name: 'Bix', houseTrained: false }],
  });
});

test('unknown types, fields and kinds are put back whole', async () => {
  const { world, phones, sam, lee } = await startFamily();
  const toys = facesLaterServer(lee);
  const backup = await takeBackup(world.database);
  const familyId = sam.state.membership.family.id;
  const toy = { id: world.newId(), familyId, squeaks: true, updatedAt: '2026-06-10T09:00:00.000Z', deletedAt: null };
  toys.set(toy.id, toy);
  await sam.tap('walk');
  await sam.edits.editDog(sam.dogId(), { houseTrained: true });
  await syncAll(phones);
  await lee.restart();

  await world.restore(backup);
  toys.clear();
  await lee.sync.now();
  const { body } = await world.deliver({ method: 'GET', path: '/sync', token: lee.token });
  expect(body).toMatchObject({
    entries: [{ type: 'walk', tapId: sam.state.recent[0].tapId }],
    dogs: [{ houseTrained: true }],
  });
  expect([...toys.values()]).toEqual([toy]);
});

test.each([
  [
    'an answer that it cannot read',
    (response) => ({ ...response, body: { ...response.body, results: 7, entries: 7 } }),
  ],
  ['being told so', () => ({ status: 426, body: { code: 'update_needed', message: 'Too old' } })],
])('after %s the app asks for an update, and keeps its entries pending', async (_name, spoil) => {
  const { sam } = await startFamily();
  await sam.tap('meal');
  sam.intercept = async (_request, deliver) => spoil(await deliver());
  for (let i = 0; i < 4; i++) await expect(sam.sync.now()).rejects.toThrow('Update the app');
  expect([sam.connection, sam.state.waiting]).toEqual(['update-needed', 1]);
});
