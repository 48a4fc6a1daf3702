import { MINUTE } from '@potty/core/time';
import { expect, it, vi } from 'vitest';
import { ROWS_PER_STEP } from '../src/resources/erasing';
import { household, idsOf, iso, Phone } from './api-client';
import { onBothDatabases } from './engines';
import { eventually, START, startServer, type TestServer } from './test-server';

/** The call commits and the step after it fails, which leaves what a crash between two steps would. */
async function interrupt({ database }: TestServer, call: () => Promise<unknown>) {
  const { write } = database;
  const writes = vi
    .spyOn(database, 'write')
    .mockImplementationOnce(write)
    .mockRejectedValueOnce(new Error('Interrupted'));
  await call();
  await eventually(() => expect(writes).toHaveBeenCalledTimes(2));
}

onBothDatabases((newStorage) => {
  /** Maple's log takes several steps to erase. Its last entry, which no first step reaches, was once Biscuit's. */
  async function setUp() {
    const storage = await newStorage();
    const server = await startServer(storage);
    await household(server);
    const withoutThem = await server.dump();
    const sam = await new Phone(server).create();
    const [biscuit, maple] = [await sam.addDog(), await sam.addDog('Maple')];
    const kept = sam.entry(biscuit);
    const log = Array.from({ length: 5 * ROWS_PER_STEP }, (_, index) =>
      sam.entry(maple, { note: 'private', occurredAt: iso(START - 9000 + index) }),
    );
    const under = (dogId: string, entry: object, after: number) => ({ ...entry, dogId, updatedAt: iso(START + after) });
    await sam.uploadAll([kept, ...log, under(biscuit, log.at(-1)!, 1), under(maple, log.at(-1)!, 2)]);
    const deleteMaple = () => sam.call('DELETE', sam.path(`dogs/${maple}`));
    const leave = () => sam.call('DELETE', `/members/${sam.memberId}`);
    return { storage, server, withoutThem, sam, biscuit, maple, kept, log, under, deleteMaple, leave };
  }

  it("erases a dog's long log, and then the family's", async () => {
    const { server, withoutThem, sam, kept, log, deleteMaple, leave } = await setUp();
    expect((await deleteMaple()).status).toBe(200);
    await eventually(async () => expect(await server.dump()).not.toContain('private'));
    expect((await sam.sync()).entries).toMatchObject([{ id: kept.id }, { id: log.at(-1)!.id, deleted: true }]);
    expect((await leave()).status).toBe(204);
    await eventually(async () => expect(await server.dump()).toBe(withoutThem));
  });

  it('syncs none of what is still to be erased, and judges uploads as if it were gone', async () => {
    const { server, sam, biscuit, maple, kept, log, under, deleteMaple } = await setUp();
    await interrupt(server, deleteMaple);
    expect(await server.dump()).toContain('private');
    expect(await sam.sync()).toMatchObject({ total: 1, hasMore: false, entries: [{ id: kept.id }] });

    const [edited, older, newer, moved] = log.slice(-4) as [object, object, object, object];
    const uploads = [
      under(maple, edited, 1),
      under(biscuit, older, -1),
      under(biscuit, newer, 1),
      under(biscuit, moved, 1),
    ];
    const results = await sam.upload(...uploads);
    expect(results.map(({ status, entry }) => [status, entry?.deleted])).toEqual([
      ['superseded', undefined],
      ['superseded', true],
      ['saved', false],
      ['superseded', true],
    ]);

    expect((await deleteMaple()).status).toBe(200);
    await eventually(async () => expect((await server.dump()).match(/private/g)).toHaveLength(1));
    expect(idsOf((await sam.sync()).entries)).toEqual(idsOf([kept, log.at(-1)!, log.at(-2)!]));
  });

  it("finishes a dog's interrupted erasing at the next start", async () => {
    const { storage, server, sam, log, deleteMaple } = await setUp();
    await interrupt(server, deleteMaple);
    const { cursor } = await sam.sync();
    await server.close();
    const restarted = (sam.server = await startServer(storage));
    await eventually(async () => expect(await restarted.dump()).not.toContain('private'));
    expect((await sam.sync(cursor)).entries).toMatchObject([{ id: log.at(-1)!.id, deleted: true }]);
  });

  it('lets nobody into a half-erased family, and finishes it at the next start', async () => {
    const { storage, server, withoutThem, sam, leave } = await setUp();
    await interrupt(server, leave);
    expect(await server.dump()).toContain('private');
    expect((await sam.call('GET', '/sync')).body.code).toBe('removed');
    for (const code of [sam.code, sam.familyId, `?code=${sam.familyId}`]) {
      await expect(new Phone(server).join(code)).rejects.toThrow('code_not_found');
    }
    await server.close();
    const restarted = await startServer(storage);
    await eventually(async () => expect(await restarted.dump()).toBe(withoutThem));
  });

  it('forgets the addresses that the limits counted, though nobody else joins', async () => {
    const storage = await newStorage();
    await household(await startServer(storage));
    const { database } = await startServer(storage, { now: () => START + MINUTE });
    await eventually(async () =>
      expect(await database.queries.selectFrom('attempts').selectAll().execute()).toEqual([]),
    );
  });
});
