import { randomUUID } from 'node:crypto';
import { DAY, HOUR } from '@potty/core/time';
import { describe, expect, it } from 'vitest';
import { household, idsOf, iso } from './api-client';
import { onBothDatabases } from './engines';
import { START, startServer } from './test-server';

onBothDatabases((newStorage) => {
  describe.each(['dog', 'spot'] as const)('a %s', (kind) => {
    async function setUp() {
      const server = await startServer(await newStorage());
      const { sam, lee } = await household(server);
      const path = sam.path(`${kind}s/${randomUUID()}`);
      const put = (name: string, updatedAt: number) =>
        sam.ok('PUT', path, sam[kind]({ name, updatedAt: iso(updatedAt) }));
      return { server, sam, lee, path, put };
    }

    it('takes the newer version, and answers an older or repeated one with what is stored', async () => {
      const { server, sam, lee, put } = await setUp();
      await put('First', START);
      const { cursor } = await lee.sync();
      const stored = await put('Second', START + 2);
      expect((await lee.sync(cursor))[`${kind}s`]).toEqual([stored]);
      const before = await server.dump();
      expect(await put('Late', START + 1)).toEqual(stored);
      expect(await put('Second', START + 2)).toEqual(stored);
      expect(await server.dump()).toBe(before);
      expect(await sam.ok('GET', sam.path(`${kind}s`))).toContainEqual(stored);
    });

    it('stays editable after a far-future version', async () => {
      const { put } = await setUp();
      expect(await put('Future', START + DAY)).toMatchObject({ updatedAt: iso(START) });
      expect(await put('Edited', START + 1)).toMatchObject({ name: 'Edited' });
    });

    it('is deleted for good, keeping its name for sync', async () => {
      const { server, sam, lee, path, put } = await setUp();
      expect((await sam.call('DELETE', path)).status).toBe(404);
      await put('Gone', START);
      const deleted = await lee.ok('DELETE', path);
      expect(deleted).toMatchObject({ name: 'Gone', deletedAt: iso(START) });
      server.clock.time += HOUR;
      expect(await sam.ok('DELETE', path)).toEqual(deleted);
      expect(await put('Back', START + HOUR)).toEqual(deleted);
      expect(idsOf(await sam.ok('GET', sam.path(`${kind}s`)))).not.toContain(deleted.id);
      expect((await sam.sync())[`${kind}s`]).toContainEqual(deleted);
    });
  });

  it('takes a birth date that is today somewhere on Earth, and none later', async () => {
    const { sam, dogId } = await household(await startServer(await newStorage()));
    const put = (birthDate: string) => sam.call('PUT', sam.path(`dogs/${dogId}`), sam.dog({ birthDate }));
    expect((await put('2026-06-11')).status).toBe(200);
    expect(await put('2026-06-12')).toMatchObject({ status: 400, body: { message: expect.stringMatching(/future/) } });
  });

  it('keeps a dog added offline in its place, and never moves it', async () => {
    const { sam, dogId } = await household(await startServer(await newStorage()));
    const path = sam.path(`dogs/${randomUUID()}`);
    const { id } = await sam.ok('PUT', path, sam.dog({ createdAt: iso(START - HOUR) }));
    await sam.ok('PUT', path, sam.dog({ createdAt: iso(START + 1), updatedAt: iso(START + 1) }));
    expect(idsOf(await sam.ok('GET', sam.path('dogs')))).toEqual([id, dogId]);
  });

  it('stores twin spots but lists one', async () => {
    const { sam } = await household(await startServer(await newStorage()));
    await sam.ok('PUT', sam.path(`spots/${randomUUID()}`), sam.spot({ name: 'living  ROOM' }));
    expect(await sam.ok('GET', sam.path('spots'))).toHaveLength(4);
    expect((await sam.sync()).spots).toHaveLength(5);
  });
});
