import { HubConnectionState } from '@microsoft/signalr';
import { expect, it } from 'vitest';
import { household, idsOf, Phone } from './api-client';
import { onPostgres } from './engines';
import { connectSignalR } from './hub-client';
import { eventually, startProcess } from './test-server';
import { keepWriting } from './writer';

onPostgres((cluster) => {
  /** Sam's phone talks to one process and Lee's to the other. They start together, on an empty database. */
  async function setUp() {
    const storage = { databaseUrl: await cluster.newDatabase() };
    const [one, two] = await Promise.all([startProcess(storage), startProcess(storage)]);
    const family = await household(one);
    family.lee.server = two;
    return { storage, one, two, ...family };
  }

  it('passes "changed" and removals from one process to another', async () => {
    const { two, sam, lee, dogId } = await setUp();
    expect((await lee.sync()).serverId).toBe((await sam.sync()).serverId);
    const { connection } = await connectSignalR(two.url, lee.token);
    const seen: string[] = [];
    connection.on('changed', () => void lee.sync().then((page) => seen.push(...idsOf(page.entries)), String));
    const entry = sam.entry(dogId);
    await sam.upload(entry);
    await eventually(() => expect(seen).toContain(entry.id));
    await sam.ok('DELETE', `/members/${lee.memberId}`);
    await eventually(() => expect(connection.state).toBe(HubConnectionState.Disconnected));
  });

  it('lets no cursor skip a change while two phones write through two processes', async () => {
    const { sam, lee, dogId } = await setUp();
    const writers = [keepWriting(sam, dogId), keepWriting(lee, dogId)];
    const readers = [sam, lee].map((phone) => ({
      phone,
      cursor: undefined as string | undefined,
      ids: [] as string[],
    }));
    const read = () =>
      Promise.all(
        readers.map(async (reader) => {
          const { entries, cursor } = await reader.phone.syncAll(reader.cursor);
          expect(entries.map((entry) => entry.serial)).toEqual(entries.map((_, index) => reader.ids.length + index));
          reader.ids.push(...idsOf(entries));
          reader.cursor = cursor;
        }),
      );

    while (writers.some((writer) => writer.acknowledged().length < 450)) await read();
    expect(await Promise.all(writers.map((writer) => writer.stop()))).toEqual([[], []]);
    await read();
    const written = writers.flatMap((writer) => writer.acknowledged()).sort();
    for (const { ids } of readers) expect(ids.sort()).toEqual(written);
  });

  it('counts wrong codes sent to both at once as one', async () => {
    const { one, two } = await setUp();
    const guess = (n: number) =>
      new Phone(n % 2 ? one : two).call('POST', '/families/join', { code: 'OOOOOO', displayName: 'Kim' });
    const replies = await Promise.all(Array.from({ length: 30 }, (_, n) => guess(n)));
    expect(replies.map((reply) => reply.status).sort()).toEqual([...Array(10).fill(404), ...Array(20).fill(429)]);
  });

  it('survives a database restart during writes', async () => {
    const { one, two, sam, lee, dogId } = await setUp();
    const { epoch } = await lee.sync();
    const hub = await connectSignalR(two.url, lee.token);
    const writer = keepWriting(sam, dogId);
    await eventually(() => expect(hub.changes).toBeGreaterThan(10));
    await cluster.stop();
    try {
      for (const error of await writer.stop()) expect(String(error)).toContain('503');
      expect(await lee.call('GET', '/health')).toMatchObject({ status: 503, body: { code: 'unavailable' } });
      expect((await sam.call('GET', '/sync')).status).toBe(503);
      hub.changes = 0;
    } finally {
      await cluster.start();
    }

    await eventually(() => expect(hub.changes).toBeGreaterThan(0));
    const { entries, pages } = await lee.syncAll();
    expect(idsOf(entries)).toEqual(expect.arrayContaining(writer.acknowledged()));
    expect(pages[0]!.epoch).toBe(epoch);
    hub.changes = 0;
    await sam.upload(sam.entry(dogId));
    await eventually(() => expect(hub.changes).toBeGreaterThan(0));
    for (const server of [one, two]) expect((await server.stop()).exitCode).toBe(0);
  });

  it('catches up on a removal and a change whose notices it missed', async () => {
    const { storage, two, sam, lee } = await setUp();
    const [sams, lees] = [await connectSignalR(two.url, sam.token), await connectSignalR(two.url, lee.token)];
    // A write with no notice is what a process sees of one made while it was not listening.
    await cluster.query(`update members set removed = 1 where id = '${lee.memberId}'`, storage.databaseUrl);
    sams.changes = 0;
    await cluster.query(`select pg_terminate_backend(pid) from pg_stat_activity where usename like 'log_%'`);
    await eventually(() => expect(lees.connection.state).toBe(HubConnectionState.Disconnected));
    await eventually(() => expect(sams.changes).toBeGreaterThan(0));
  });
});
