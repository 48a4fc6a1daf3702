import { expect, test, vi } from 'vitest';
import { expectInStep } from './agreement';
import { TestPhone } from './test-phones';
import { holdReply, startFamily } from './test-world';

const DOGS = ['Biscuit', 'Max', 'Juno'];

/** What `work` asks of the phone's storage. */
async function traffic({ storage }, work) {
  const [read, write] = [vi.spyOn(storage, 'read'), vi.spyOn(storage, 'write')];
  await work();
  const texts = read.mock.settledResults.flatMap(({ value }) => value);
  const written = write.mock.calls.flatMap(([writes]) => writes.map(([, text]) => text));
  vi.restoreAllMocks();
  return {
    keysRead: texts.length,
    read: texts.join('').length,
    keysWritten: written.length,
    written: written.join('').length,
  };
}

async function costs(phone) {
  return { launch: await traffic(phone, () => phone.restart()), tap: await traffic(phone, () => phone.tap('water')) };
}

test('a phone that was offline for a month sends its 1,000 entries and gets the 1,000 that it missed', async () => {
  const { world, sam, lee } = await startFamily();
  for (let i = 0; i < 1000; i++) {
    world.advance(43);
    await lee.tap(i % 2 ? 'pee_outside' : 'meal');
  }
  await world.addHistory(sam, 1000);
  await lee.restart();
  expect(lee.state.waiting).toBe(1000);
  const deliver = vi.spyOn(world, 'deliver');
  await lee.sync.now();
  expect(deliver.mock.calls.length).toBeLessThanOrEqual(5);
  expect([...lee.storage.values.keys()].filter((key) => key.startsWith('outbox/'))).toEqual([]);
  expect((await lee.log.count()).entries).toBe(2000);
  await expectInStep(lee);
});

test(
  'a new member gets 50,000 entries with Home right from the first page, and they slow nothing',
  { timeout: 300_000 },
  async () => {
    const { world, sam, code } = await startFamily({ dogs: DOGS });
    const history = await world.addHistory(sam, 50_000);
    const ana = new TestPhone(world);
    const progress = [];
    ana.sync.store.subscribe((status) => progress.push(status.progress));
    const secondPage = holdReply(ana, ({ path }) => path.includes('since'));
    await ana.account.join(code, 'Ana');
    const release = await secondPage;

    const atFirst = ana.state;
    expect(progress).toEqual([{ done: expect.any(Number), total: 50_000 }]);
    expect(atFirst.recent[0].id).toBe(history.at(-1).id);
    await ana.taps.undo(await ana.tap('meal'));
    const { entries } = await ana.tap('pee_outside', { at: world.time - 400 * 86_400_000 });
    release();
    await ana.sync.now();

    expect([ana.state.states, ana.state.recent]).toEqual([atFirst.states, atFirst.recent]);
    expect(progress.pop()).toBeNull();
    const done = progress.map((step) => step.done);
    expect(done.length).toBeGreaterThanOrEqual(49);
    expect(done).toEqual(done.toSorted((a, b) => a - b));
    expect(await ana.log.find(entries[0].id)).toMatchObject({ syncState: 'synced' });
    expect((await ana.log.count()).entries).toBe(50_001);
    await expectInStep(ana);

    const small = await startFamily({ dogs: DOGS });
    await small.world.addHistory(small.sam, 50);
    await small.sam.sync.now();
    const [few, many] = [await costs(small.sam), await costs(ana)];
    expect(many.tap).toEqual(few.tap);
    expect(many.tap).toMatchObject({ keysRead: 0, keysWritten: 1 });
    expect(many.tap.written).toBeLessThan(400);
    expect(many.launch.keysWritten).toBe(0);
    // The index takes a key for every 8,192 entries.
    expect(many.launch.keysRead).toBeLessThanOrEqual(few.launch.keysRead + 7);
    expect(many.launch.read).toBeLessThan(128 * 1024);
  },
);

const chunksRead = (phone) => phone.storage.reads.splice(0).filter((key) => key.startsWith('entries/')).length;

test('an old entry that is on screen is edited without reading the time since', async () => {
  const { world, sam } = await startFamily();
  const [oldest] = await world.addHistory(sam, 3000);
  await sam.sync.now();
  await sam.restart();
  await sam.log.read({ to: oldest.occurredAt + 1 });
  chunksRead(sam);
  await sam.rows.edit({ ids: [oldest.id] }, { note: 'The first day' });
  expect(chunksRead(sam)).toBe(0);
  expect(await sam.log.find(oldest.id)).toMatchObject({ note: 'The first day' });
});

test('a log of years is not kept in memory whole, and what left memory can still be changed', async () => {
  const { world, sam } = await startFamily({ members: ['Sam'], dogs: ['Biscuit', 'Juno'] });
  const history = await world.addHistory(sam, 18_000);
  await sam.sync.now();
  await sam.log.read();
  chunksRead(sam);
  await sam.log.read({ limit: 1000 });
  expect(chunksRead(sam)).toBeGreaterThan(0);

  await sam.edits.editEntry(history[0].id, { note: 'The first day' });
  await sam.edits.deleteDog(sam.dogId('Juno'));
  await sam.sync.now();
  await sam.restart();
  const entries = await sam.log.read();
  expect([entries.length, entries.at(-1).note, sam.state.waiting]).toEqual([9000, 'The first day', 0]);
});
