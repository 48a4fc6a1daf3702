import { BEFORE_ANY_EDIT } from '@potty/core/merge';
import { NOT_SURE_WHO } from '@potty/core/records';
import { MINUTE } from '@potty/core/time';
import { describe, expect, test } from 'vitest';
import { takeBackup } from '../../../../server/test/backups';
import { expectInStep } from '../../../test/agreement';
import { syncAll } from '../../../test/test-phones';
import { startFamily } from '../../../test/test-world';

describe.each(['Sam', 'Lee'])('when %s reconnects first', (first) => {
  async function familyWith(action = 'pee_outside', request = {}) {
    const family = await startFamily();
    const [entry] = (await family.sam.tap(action, request)).entries;
    await syncAll(family.phones);
    family.world.advance(1);
    return { ...family, entry, meet: () => syncAll(first === 'Sam' ? family.phones : family.phones.toReversed()) };
  }

  test("a note survives another member's later correction of the time", async () => {
    const { world, phones, sam, lee, entry, meet } = await familyWith();
    await sam.edits.editEntry(entry.id, { note: 'a little blood' });
    world.advance(1);
    const occurredAt = entry.occurredAt - 15 * MINUTE;
    await lee.edits.editEntry(entry.id, { occurredAt });
    await meet();
    for (const phone of phones) {
      expect(await phone.log.read()).toMatchObject([{ note: 'a little blood', occurredAt }]);
      await expectInStep(phone);
    }
  });

  test("a dog's new name and birth date survive a later change of its colour", async () => {
    const { world, phones, sam, lee, meet } = await familyWith();
    await sam.edits.editDog(sam.dogId(), { name: 'Bix', birthDate: '2026-03-01' });
    world.advance(1);
    await lee.edits.editDog(lee.dogId(), { name: 'Biscuit', birthDate: null, color: '#AA0000' });
    await meet();
    for (const { state } of phones)
      expect(state.dogs).toMatchObject([{ name: 'Bix', birthDate: '2026-03-01', color: '#AA0000' }]);
  });

  test('a later note does not bring a deleted entry back', async () => {
    const { world, sam, lee, entry, meet } = await familyWith();
    await sam.edits.deleteEntry(entry.id);
    world.advance(1);
    await lee.edits.editEntry(entry.id, { note: 'private' });
    await meet();
    expect([await sam.log.read(), await lee.log.read()]).toEqual([[], []]);
    expect([...lee.storage.values.values()].join()).not.toContain('private');
  });

  test('two edits that no one member could have made together leave an entry that can still be edited', async () => {
    const { sam, lee, entry, meet } = await familyWith('pee_accident', { spotName: 'Kitchen' });
    await sam.edits.editEntry(entry.id, { dogId: NOT_SURE_WHO });
    await lee.edits.editEntry(entry.id, { outcome: 'outside' });
    await meet();
    await sam.edits.editEntry(entry.id, { note: 'Whose?' });
    await meet();
    expect(await lee.log.read()).toMatchObject([{ dogId: NOT_SURE_WHO, outcome: 'outside', note: 'Whose?' }]);
    await lee.edits.deleteEntry(entry.id);
    await meet();
    expect(await sam.log.read()).toEqual([]);
  });

  test('a second import of the same ids adds nothing, revives nothing and undoes no edit', async () => {
    const { world, phones, sam, lee, meet } = await familyWith();
    const ids = [world.newId(), world.newId(), world.newId()];
    for (const phone of phones) {
      const facts = {
        dogId: phone.dogId(),
        type: 'meal',
        outcome: 'none',
        spotId: null,
        note: 'From paper',
        deleted: false,
      };
      const origin = {
        imported: { author: 'Gran' },
        loggedBy: phone.state.membership.memberId,
        updatedAt: BEFORE_ANY_EDIT,
      };
      const records = ids.map((id, i) => ({ id, ...facts, ...origin, occurredAt: 1000 - i, serial: null }));
      await phone.log.change(({ outbox }) => records.forEach((record) => outbox.add({ kind: 'entry', record })));
    }
    await sam.edits.editEntry(ids[0], { note: null });
    await sam.edits.deleteEntry(ids[1]);
    await meet();
    expect(await lee.log.read({ types: ['meal'] })).toMatchObject([
      { id: ids[0], note: null },
      { id: ids[2], imported: { author: 'Gran' } },
    ]);
    for (const phone of phones) await expectInStep(phone);
  });

  test('edits that are put back keep their own times', async () => {
    const { world, sam, lee, entry, meet } = await familyWith();
    const backup = await takeBackup(world.database);
    await lee.edits.editEntry(entry.id, { note: 'Made first, sent last' });
    world.advance(1);
    await sam.edits.editEntry(entry.id, { type: 'poop' });
    await sam.sync.now();
    await world.restore(backup);
    await meet();
    expect(await sam.log.read()).toMatchObject([{ type: 'poop', note: 'Made first, sent last' }]);
  });
});

test("an edit that cannot go up yet shows the other member's edit beside it", async () => {
  const { phones, sam, lee } = await startFamily();
  const [{ id }] = (await sam.tap('pee_outside')).entries;
  await syncAll(phones);
  await sam.edits.editEntry(id, { note: 'From Sam' });
  await lee.edits.editEntry(id, { type: 'poop' });
  lee.network = 'refuse';
  await syncAll(phones);
  expect(lee.state.recent).toMatchObject([{ type: 'poop', note: 'From Sam', syncState: 'pending' }]);
});
