import fc from 'fast-check';
import { expect, it } from 'vitest';
import { household, iso, Phone, type SyncPage } from './api-client';
import { onBothDatabases } from './engines';
import { START, startServer } from './test-server';

onBothDatabases((newStorage) => {
  async function setUp() {
    const server = await startServer(await newStorage());
    const { sam, lee, dogId: biscuit } = await household(server);
    const maple = await sam.addDog('Maple');
    const entry = sam.entry(maple, { note: 'private' });
    const under = (dogId: string, after: number) => ({ ...entry, dogId, updatedAt: iso(START + after) });
    const deleteMaple = () => sam.ok('DELETE', sam.path(`dogs/${maple}`));
    return { server, sam, lee, biscuit, maple, under, deleteMaple };
  }

  it("removes the dog's entries, drops later ones and never reuses a serial", async () => {
    const { server, sam, biscuit, maple, under, deleteMaple } = await setUp();
    await sam.upload(sam.entry(biscuit), under(maple, 0));
    await deleteMaple();
    const late = [under(maple, 1), sam.entry(maple)];
    expect(await sam.upload(...late)).toEqual(late.map(({ id }) => ({ id, status: 'superseded' })));
    await sam.upload(sam.entry(biscuit));
    expect((await sam.sync()).entries.map((entry) => entry.serial)).toEqual([0, 2]);
    expect(await server.dump()).not.toContain('private');
  });

  it('tells a phone that holds an entry under a live dog that it went with the deleted one', async () => {
    const { sam, lee, biscuit, maple, under, deleteMaple } = await setUp();
    await sam.upload(under(biscuit, 0));
    const { cursor } = await lee.sync();
    await sam.upload(under(maple, 1));
    await deleteMaple();
    expect((await lee.sync(cursor)).entries).toMatchObject([{ deleted: true, note: null, serial: 0 }]);
  });

  it('deletes an entry that is moved to the deleted dog, if the move wins', async () => {
    const { sam, lee, biscuit, maple, under, deleteMaple } = await setUp();
    await sam.upload(under(biscuit, 1));
    await deleteMaple();
    const { cursor } = await sam.sync();
    expect(await lee.upload(under(maple, 0), under(maple, 2))).toMatchObject([
      { status: 'superseded', entry: { dogId: biscuit, deleted: false } },
      { status: 'superseded', entry: { deleted: true } },
    ]);
    expect((await sam.sync(cursor)).entries).toMatchObject([{ deleted: true, note: null }]);
  });

  it('revives a removed entry only for a newer move to a live dog, with its author and serial', async () => {
    const { sam, lee, biscuit, maple, under, deleteMaple } = await setUp();
    await sam.upload(under(maple, 1));
    await deleteMaple();
    expect(await lee.upload(under(biscuit, 0))).toMatchObject([{ status: 'superseded', entry: { deleted: true } }]);
    expect((await sam.sync()).entries).toEqual([]);
    await lee.upload(under(biscuit, 2));
    expect((await sam.sync()).entries).toMatchObject([{ deleted: false, serial: 0, loggedBy: sam.memberId }]);
  });

  it('leaves a phone that syncs now and then with the same log as a new one', async () => {
    const server = await startServer(await newStorage());
    const small = fc.nat(2);
    const step = fc.oneof(
      { weight: 6, arbitrary: fc.record({ entry: small, dog: small, after: fc.nat(5), deleted: fc.boolean() }) },
      { weight: 2, arbitrary: fc.constant('sync' as const) },
      { weight: 1, arbitrary: fc.record({ deleteDog: small }) },
    );
    function absorb(log: Map<string, SyncPage['entries'][number]>, page: SyncPage) {
      for (const entry of page.entries) log.set(entry.id, entry);
      const gone = page.dogs.filter((dog) => dog.deletedAt).map((dog) => dog.id);
      for (const entry of log.values()) if (entry.deleted || gone.includes(entry.dogId)) log.delete(entry.id);
      return log;
    }

    const property = fc.asyncProperty(fc.array(step, { minLength: 8, maxLength: 20 }), async (steps) => {
      server.clock.time += 60_000;
      const sam = await new Phone(server).create();
      const dogs = [await sam.addDog(), await sam.addDog(), await sam.addDog()];
      const entries = dogs.map((dogId) => sam.entry(dogId));
      const log = new Map();
      let cursor: string | undefined;
      for (const next of [...steps, 'sync' as const]) {
        if (next === 'sync') {
          const page = await sam.sync(cursor);
          cursor = page.cursor;
          absorb(log, page);
        } else if ('deleteDog' in next) await sam.ok('DELETE', sam.path(`dogs/${dogs[next.deleteDog]}`));
        else {
          const changes = { dogId: dogs[next.dog], updatedAt: iso(START + next.after), deleted: next.deleted };
          await sam.upload({ ...entries[next.entry], ...changes });
        }
      }
      expect(log).toEqual(absorb(new Map(), await sam.sync()));
    });
    await fc.assert(property, { seed: 1, numRuns: 60 });
  });
});
