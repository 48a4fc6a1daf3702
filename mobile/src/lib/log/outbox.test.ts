import { BEFORE_ANY_EDIT } from '@potty/core/merge';
import { expect, test } from 'vitest';
import { expectInStep, expectShortCutsRight } from '../../../test/agreement';
import { DOG } from '../../../test/test-phones';
import { holdReply, startFamily, typesOn } from '../../../test/test-world';

/** Each entry reports being read, as a copy or a search would read it. */
async function importMeals(phone, count, onRead = () => {}) {
  const facts = { dogId: phone.dogId(), type: 'meal', outcome: 'none', spotId: null, note: null, deleted: false };
  const origin = { imported: { author: null }, loggedBy: phone.state.membership.memberId, updatedAt: BEFORE_ANY_EDIT };
  await phone.log.change(({ outbox }) => {
    for (let i = 0; i < count; i++) {
      const entry = { id: phone.world.newId(), ...facts, ...origin, occurredAt: 1000 + i, serial: null };
      outbox.add({ kind: 'entry', record: new Proxy(entry, { get: (target, name) => (onRead(i), target[name]) }) });
    }
  });
}

test('what is waiting is counted as a person would', async () => {
  const { sam } = await startFamily({ dogs: ['Biscuit', 'Max'] });
  await sam.taps.undo(await sam.tap('meal'));
  expect(sam.state).toMatchObject({ waiting: 0, hasPending: true });
  await sam.taps.tap({ action: 'both_outside', dogIds: sam.state.dogs.map(({ id }) => id) });
  expect(sam.state.waiting).toBe(1);
  const [{ id }] = (await sam.tap('pee_accident', { spotName: 'Stairs' })).entries;
  await sam.edits.editEntry(id, { note: 'Again' });
  await sam.edits.addDog({ ...DOG, name: 'Juno' });
  await sam.restart();
  expect(sam.state.waiting).toBe(3);
  await sam.sync.now();
  expect(sam.state).toMatchObject({ waiting: 0, hasPending: false });
  await sam.edits.deleteEntry(id);
  expect(sam.state.waiting).toBe(1);
});

test('a refused tap is one failure, whatever it wrote', async () => {
  const { sam } = await startFamily();
  await sam.tap('both_outside');
  sam.network = 'refuse';
  for (let i = 0; i < 3; i++) await sam.sync.now();
  expect(sam.state).toMatchObject({ waiting: 0, failures: ['Refused by the stand-in'] });
});

test('a dog, a spot and an entry may share an id', async () => {
  const { world, sam } = await startFamily({ dogs: [] });
  const id = world.newId();
  world.newId = () => id;
  await sam.edits.addDog(DOG);
  await sam.tap('pee_accident', { spotName: 'Stairs' });
  await sam.sync.now();
  expect(await sam.log.read()).toMatchObject([{ id, dogId: id, spotId: id }]);
  await expectInStep(sam);
});

test('a tap goes up ahead of a long import, and neither it nor its upload looks through the rest', async () => {
  const { sam, lee } = await startFamily();
  const read = new Set();
  await importMeals(sam, 1200, (position) => read.add(position));
  await expectShortCutsRight(sam);
  read.clear();
  await sam.tap('water');
  const held = holdReply(sam, ({ method }) => method === 'GET');
  const run = sam.sync.now();
  const release = await held;
  await lee.sync.now();
  expect(await typesOn(lee, { limit: 1 })).toEqual(['water']);
  expect(read.size).toBeLessThanOrEqual(512);
  release();
  await run;
  await expectInStep(sam);
});

test('a read can ask for one outcome, or for deleted entries too', async () => {
  const { world, sam } = await startFamily();
  await world.addHistory(sam, 600);
  await sam.tap('pee_accident', { spotName: 'Kitchen' });
  await sam.taps.undo(await sam.tap('water'));
  await sam.sync.now();
  await sam.restart();
  sam.storage.reads = [];
  expect(await typesOn(sam, { outcome: 'accident' })).toEqual(['pee']);
  expect(await typesOn(sam, { from: world.time, withDeleted: true })).toEqual(['water', 'pee']);
  expect(await sam.log.count()).toMatchObject({ entries: 601, outside: 120 });
  expect(sam.storage.reads).toEqual([]);
});
