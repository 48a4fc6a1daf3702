import { authorLabel } from '@potty/core/entry-rows';
import { namesOf } from '@potty/core/names';
import { describe, expect, test } from 'vitest';
import { openDatabase } from '../../../../server/src/database/open';
import { rollBack, takeBackup, takeSnapshot } from '../../../../server/test/backups';
import { expectInStep, serverLog } from '../../../test/agreement';
import { DOG, syncAll, TestPhone } from '../../../test/test-phones';
import { startFamily, typesOn } from '../../../test/test-world';

async function story(phone) {
  const names = namesOf(phone.state);
  const entries = await phone.log.read();
  return entries.map((entry) => `${names.dog(entry.dogId)} ${entry.type} ${authorLabel(entry, names)}`);
}

const codeOf = (phone) => phone.state.membership.family.code;
const idOf = (phone) => phone.state.membership.memberId;
const presentNames = ({ state }) => state.members.flatMap((one) => (one.removed ? [] : one.displayName)).sort();

async function joined(world, code, name) {
  const phone = new TestPhone(world);
  await phone.account.join(code, name);
  return phone;
}

/** Each returns the way back to this moment. */
const WAYS_BACK = {
  async 'a restore'(world) {
    const backup = await takeBackup(world.database);
    return () => world.restore(backup);
  },
  async 'a silent rollback'(world) {
    const snapshot = await takeSnapshot(world.database);
    return () => rollBack(world.database, snapshot);
  },
};

describe.each(Object.entries(WAYS_BACK))('after %s', (_name, backUp) => {
  /** The backup has Sam, Lee and a meal. Since then the meal was undone, and Ana, Max and two entries came. */
  async function restoredFamily() {
    const { world, phones, sam, lee, code } = await startFamily();
    const meal = await sam.tap('meal');
    await sam.sync.now();
    const goBack = await backUp(world);
    await sam.taps.undo(meal);
    await lee.edits.addDog({ ...DOG, name: 'Max' });
    await lee.tap('pee_accident', { dog: 'Max', spotName: 'Stairs' });
    world.advance(1);
    const ana = await joined(world, code, 'Ana');
    await ana.tap('walk');
    await syncAll([...phones, ana]);
    await goBack();
    return { world, sam, lee, ana, code };
  }
  const STORY = ['Biscuit walk by Ana', 'Max pee by Lee'];

  test('one phone puts back all that was logged since the backup, with its authors', async () => {
    const { world, sam, code } = await restoredFamily();
    world.advance(60);
    await sam.restart();
    await sam.tap('water', { dog: 'Max' });
    await sam.sync.now();
    expect(await story(await joined(world, code, 'Kim'))).toEqual(['Max water by Sam', ...STORY]);
    await expectInStep(sam);
  });

  test.each(['online', 'lose-reply'])('a forgotten member keeps the log and rejoins by code (%s)', async (network) => {
    const { world, sam, code } = await startFamily({ members: ['Sam'] });
    const goBack = await backUp(world);
    const lee = await joined(world, code, 'Lee');
    await world.addHistory(lee, 201);
    await lee.sync.now();
    const before = await story(lee);
    await goBack();

    await lee.sync.now();
    expect([lee.connection, before.length, await story(lee)]).toEqual(['needs-code', 201, before]);
    lee.network = network;
    await lee.account.join(code, 'Lee').catch(() => {});
    lee.network = 'online';
    await syncAll([lee, sam]);
    expect([await story(sam), presentNames(sam)]).toEqual([before, ['Lee', 'Sam']]);
    await expectInStep(lee);
  });

  test.each(['Sam', 'Lee'])("Sam's later entries return when %s writes first", async (first) => {
    const { world, sam, lee } = await startFamily();
    const goBack = await backUp(world);
    await world.addHistory(sam, 201);
    await sam.sync.now();
    await goBack();
    world.advance(60);
    if (first === 'Lee') await world.addHistory(lee, 300);
    for (const phone of [sam, lee]) await phone.tap('water');
    await syncAll(first === 'Lee' ? [lee, sam] : [sam, lee]);
    expect((await serverLog(sam)).entries).toHaveLength(first === 'Lee' ? 503 : 203);
    for (const phone of [sam, lee]) await expectInStep(phone);
  });

  test('Kim is out, the old code is dead and a name is back once any phone that knew connects', async () => {
    const { world, phones, sam, lee, code } = await startFamily({ members: ['Sam', 'Lee', 'Kim'] });
    const kim = phones[2];
    const goBack = await backUp(world);
    await sam.account.removeMember(idOf(kim));
    await sam.account.rename('Samantha');
    await lee.sync.now();
    await goBack();

    await lee.restart();
    await syncAll([kim, lee]);
    expect([kim.connection, kim.storage.values.size]).toEqual(['removed', 0]);
    expect([presentNames(lee), codeOf(lee)]).toEqual([['Lee', 'Samantha'], codeOf(sam)]);
    await expect(kim.account.join(code, 'Kim')).rejects.toMatchObject({ status: 404 });
  });

  test('a dog returns although the phone heard no more than that it was saved', async () => {
    const { world, phones, sam, lee } = await startFamily();
    const goBack = await backUp(world);
    await sam.edits.addDog({ ...DOG, name: 'Max' });
    sam.intercept = ({ method }, deliver) => (method === 'PUT' ? deliver() : Promise.reject(new Error('No network')));
    await sam.sync.now().catch(() => {});
    expect((await serverLog(sam)).dogs).toHaveLength(2);
    await goBack();
    sam.intercept = null;
    await syncAll(phones);
    expect(lee.state.dogs).toHaveLength(2);
  });

  test('a change to the family works as the first call', async () => {
    const { sam, lee } = await restoredFamily();
    await sam.account.removeMember(idOf(lee));
    await lee.sync.now();
    expect([lee.connection, await story(sam)]).toEqual(['removed', STORY]);
    await expectInStep(sam);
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

  test('a family that the backup lacks altogether moves into a new one', async () => {
    const { world } = await startFamily();
    const goBack = await backUp(world);
    const [ana] = await world.family({ members: ['Ana'] });
    await ana.tap('pee_accident', { spotName: 'Kitchen' });
    await ana.sync.now();
    await goBack();
    await ana.sync.now();
    expect(ana.connection).toBe('needs-code');
    await ana.account.create('Ana');
    await ana.sync.now();
    expect(await story(ana)).toEqual(['Biscuit pee by Ana']);
    await expectInStep(ana);
  });
});

test('putting back goes on where a 429 stopped it, and hears the others meanwhile', async () => {
  const { world, sam, lee } = await startFamily();
  const goBack = await WAYS_BACK['a silent rollback'](world);
  await world.addHistory(sam, 1200);
  await sam.sync.now();
  await goBack();
  let [allowed, sent] = [0, 0];
  sam.intercept = ({ path, body }, deliver) => {
    if (path !== '/entries/batch') return deliver();
    if (allowed-- <= 0) return { status: 429, body: { code: 'rate_limited', message: 'Wait' }, retryAfter: '2' };
    sent += body.entries.length;
    return deliver();
  };
  for (const action of ['water', 'walk', 'meal', 'wake']) {
    world.advance(1);
    await lee.tap(action);
    await lee.sync.now();
    allowed = Number(action === 'walk');
    await expect(sam.sync.now()).rejects.toMatchObject({ retryAfterSeconds: 2 });
    expect([sam.connection, sam.state.failures, (await typesOn(sam)).at(-1)]).toEqual(['online', [], action]);
  }
  allowed = Infinity;
  await sam.sync.now();
  expect(sent).toBe(1200);
  await expectInStep(sam);
});

test('a database that no longer has its secret still gets the log, with authors only as claims', async () => {
  const { world, phones, sam, lee } = await startFamily();
  const goBack = await WAYS_BACK['a silent rollback'](world);
  await lee.tap('meal');
  await syncAll(phones);
  await goBack();
  await world.database.queries.updateTable('server').set({ secret: 'made by a second upgrade' }).execute();
  await world.restore(await takeBackup(world.database));
  await sam.sync.now();
  expect(await story(sam)).toEqual(['Biscuit meal imported by Sam, from Lee']);
  await expectInStep(sam);
});

describe("when the server's data is gone for good", () => {
  async function strandedFamily() {
    const { world, phones, sam, lee } = await startFamily({ members: ['Sam', 'Lee', 'Kim'] });
    await phones[2].tap('walk');
    world.advance(1);
    await sam.tap('meal');
    world.advance(1);
    await syncAll(phones);
    await sam.account.removeMember(idOf(phones[2]));
    await lee.sync.now();
    await world.serve(await openDatabase({ memory: true }));
    await sam.tap('water');
    await syncAll([sam, lee]);
    expect([sam.connection, lee.connection]).toEqual(['other-server', 'other-server']);
    await lee.account.create('Lee');
    await lee.sync.now();
    return { sam, lee };
  }

  test('one member puts the log on the new server, and the others rejoin with theirs', async () => {
    const { sam, lee } = await strandedFamily();
    const before = { id: idOf(sam), spots: sam.state.spots.length };
    await sam.account.join(codeOf(lee), 'Sam');
    await syncAll([sam, lee]);
    expect(await story(lee)).toEqual(['Biscuit water by Sam', 'Biscuit meal by Sam', 'Biscuit walk by Kim']);
    expect([presentNames(lee), { id: idOf(sam), spots: sam.state.spots.length }]).toEqual([['Lee', 'Sam'], before]);
    for (const phone of [sam, lee]) await expectInStep(phone);
  });

  test("another server's `removed` does not clear the log", async () => {
    const { sam, lee } = await strandedFamily();
    sam.network = 'lose-reply';
    await sam.account.join(codeOf(lee), 'Sam').catch(() => {});
    sam.network = 'online';
    await lee.account.removeMember(idOf(sam));
    await sam.sync.now();
    await expect(sam.account.join('ZZZZZZ', 'Sam')).rejects.toMatchObject({ status: 404 });
    expect(await typesOn(sam)).toEqual(['walk', 'meal', 'water']);
  });
});
