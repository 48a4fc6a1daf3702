import { namesOf } from '@potty/core/names';
import { expect, test } from 'vitest';
import { takeBackup } from '../../../../server/test/backups';
import { expectInStep } from '../../../test/agreement';
import { DOG, syncAll, TestPhone } from '../../../test/test-phones';
import { startFamily } from '../../../test/test-world';

async function story(phone) {
  const names = namesOf(phone.state);
  const entries = await phone.log.read();
  return entries.map(({ type, dogId, loggedBy }) => `${names.dog(dogId)} ${type} by ${names.member(loggedBy)}`);
}

/** The backup has Sam, Lee and a meal. Since then the meal was undone, and Ana, Max and two entries came. */
async function restoredFamily() {
  const { world, phones, sam, lee, code } = await startFamily();
  const meal = await sam.tap('meal');
  await sam.sync.now();
  const backup = await takeBackup(world.database);
  await sam.taps.undo(meal);
  await lee.edits.addDog({ ...DOG, name: 'Max' });
  await lee.tap('pee_accident', { dog: 'Max', spotName: 'Stairs' });
  world.advance(1);
  const ana = new TestPhone(world);
  await ana.account.join(code, 'Ana');
  await ana.tap('walk');
  await syncAll([...phones, ana]);
  await world.restore(backup);
  return { world, sam, lee, ana, code };
}
const STORY = ['Biscuit walk by Ana', 'Max pee by Lee'];

test('one phone puts back all that was logged since the backup, with its authors', async () => {
  const { world, sam, code } = await restoredFamily();
  world.advance(60);
  await sam.edits.editEntry(sam.state.recent[0].id, { note: 'Edited before hearing of the restore' });
  await sam.sync.now();
  const kim = new TestPhone(world);
  await kim.account.join(code, 'Kim');
  expect(await story(kim)).toEqual(STORY);
  await expectInStep(sam);
});

test.each(['online', 'lose-reply'])('a forgotten member keeps the log and rejoins by code (%s)', async (network) => {
  const { world, sam, ana, code } = await restoredFamily();
  world.advance(1);
  await ana.tap('water');
  await ana.sync.now();
  expect([ana.connection, (await story(ana)).slice(1)]).toEqual(['needs-code', STORY]);
  ana.network = network;
  await ana.account.join(code, 'Ana').catch(() => {});
  ana.network = 'online';
  await syncAll([ana, sam]);
  expect(await story(sam)).toEqual(['Biscuit water by Ana', ...STORY]);
  await expectInStep(ana);
  await ana.account.rename('Anna');
});

test('a family that the backup lacks altogether moves into a new one', async () => {
  const { world } = await startFamily();
  const backup = await takeBackup(world.database);
  const [ana] = await world.family({ members: ['Ana'] });
  await ana.tap('pee_accident', { spotName: 'Kitchen' });
  await ana.sync.now();
  await world.restore(backup);
  await ana.sync.now();
  await ana.account.create('Ana');
  await ana.sync.now();
  expect(await story(ana)).toEqual(['Biscuit pee by Ana']);
  await expectInStep(ana);
});

test('the app can die at any write of putting back', async () => {
  for (let writes = 0, died = true; died; writes++) {
    const { sam } = await restoredFamily();
    sam.dieAfter(writes);
    await sam.sync.now().catch(() => {});
    died = sam.isDead;
    await sam.restart();
    expect(await story(sam), `offline, after ${writes} writes`).toEqual(STORY);
    await sam.sync.now();
    expect(await story(sam)).toEqual(STORY);
    await expectInStep(sam);
  }
});
