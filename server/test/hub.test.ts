import { once } from 'node:events';
import { HubConnectionState } from '@microsoft/signalr';
import { expect, it } from 'vitest';
import type { ServerOptions } from '../src/app';
import { MAX_SOCKETS_PER_MEMBER } from '../src/hub/hub';
import { household } from './api-client';
import { onBothDatabases } from './engines';
import { connectSignalR, openSocket } from './hub-client';
import { eventually, startServer } from './test-server';

const CHANGED = { type: 1, target: 'changed', arguments: [] };

onBothDatabases((newStorage) => {
  async function setUp(hubTimings?: ServerOptions['hubTimings']) {
    const server = await startServer(await newStorage(), { hubTimings: { pingInterval: 600_000, ...hubTimings } });
    const family = await household(server);
    /** Notices keep their order, so once this one is through, all before it are. */
    const flush = () =>
      new Promise<void>((resolve) => {
        server.database.listen({ onNotice: (notice) => notice.familyId === 'flush' && resolve(), async onGap() {} });
        void server.database.write(async (_, announce) => announce({ familyId: 'flush' }));
      });
    await flush();
    return { server, url: await server.listen(), flush, ...family };
  }

  it.each([true, false])('serves the SignalR client with skipNegotiation %s', async (skipNegotiation) => {
    const { url, sam, lee, dogId } = await setUp();
    const { connection } = await connectSignalR(url, lee.token, { skipNegotiation });
    const synced = new Promise((resolve) => connection.on('changed', () => resolve(lee.sync())));
    const entry = sam.entry(dogId);
    await sam.upload(entry);
    expect(await synced).toMatchObject({ entries: [entry] });
  });

  it('says "changed" once for each write that changed something, to that family only', async () => {
    const { server, url, flush, sam, lee, dogId } = await setUp();
    const other = await household(server);
    const { messages, socket } = await (await openSocket(url, lee.token)).greet();
    const entry = sam.entry(dogId);
    const spotPath = sam.path(`spots/${(await sam.sync()).spots[0]!.id}`);
    const repeatable = [
      () => sam.upload(entry, sam.entry('no dog')),
      () => sam.ok('PUT', sam.path(`dogs/${dogId}`), sam.dog({ name: 'Maple' })),
      () => sam.ok('DELETE', spotPath),
      () => sam.ok('PATCH', `/members/${sam.memberId}`, { displayName: 'Samira' }),
    ];
    for (const write of [...repeatable, ...repeatable]) await write();
    await sam.ok('POST', sam.path('code'));
    await other.sam.upload(other.sam.entry(other.dogId));
    const rolledBack = server.database.write(async (_, announce) => {
      announce({ familyId: sam.familyId });
      throw new Error('Rolled back');
    });
    await expect(rolledBack).rejects.toThrow();

    await flush();
    socket.ping();
    await once(socket, 'pong');
    expect(messages).toEqual([{}, ...Array(repeatable.length + 1).fill(CHANGED)]);
  });

  it("closes a removed member's sockets for good, and tells the others", async () => {
    const { url, sam, lee } = await setUp();
    const [sams, lees] = [await connectSignalR(url, sam.token), await connectSignalR(url, lee.token)];
    const stillGreeting = await openSocket(url, lee.token);
    await sam.ok('DELETE', `/members/${lee.memberId}`);
    await eventually(() => expect(lees.connection.state).toBe(HubConnectionState.Disconnected));
    await eventually(() => expect(sams.changes).toBe(1));
    await stillGreeting.closed;
    expect(stillGreeting.messages).toEqual([{ error: expect.stringContaining('no longer a member') }]);
    expect(lees.changes).toBe(0);
  });

  it('invites clients back when it shuts down, and does not wait for one that has gone quiet', async () => {
    const { server, url, sam } = await setUp();
    const { connection } = await connectSignalR(url, sam.token);
    const polite = await (await openSocket(url, sam.token)).greet();
    (await (await openSocket(url, sam.token)).greet()).socket.pause();
    await server.close();
    await eventually(() => expect(connection.state).toBe(HubConnectionState.Reconnecting));
    await polite.closed;
    expect(polite.messages.at(-1)).toEqual({ type: 7, allowReconnect: true });
  });

  it('drops a socket that never finishes the handshake', async () => {
    const { url, sam } = await setUp({ handshakeTimeout: 50 });
    const [silent, halfway] = [await openSocket(url, sam.token), await openSocket(url, sam.token)];
    halfway.socket.send('{"protocol":');
    await Promise.all([silent.closed, halfway.closed]);
    for (const { messages } of [silent, halfway]) expect(messages).toEqual([{ error: 'The handshake took too long' }]);
  });

  it('keeps pinging a socket that answers, and drops one that does not', async () => {
    const { url, sam } = await setUp({ pingInterval: 150 });
    const alive = await (await openSocket(url, sam.token)).greet();
    const dead = await (await openSocket(url, sam.token, { autoPong: false })).greet();
    await dead.closed;
    await eventually(() => expect(alive.messages.slice(1, 5)).toEqual(Array(4).fill({ type: 6 })));
  });

  it('closes only the socket that sends nonsense', async () => {
    const { url, sam, dogId } = await setUp();
    const bystander = await connectSignalR(url, sam.token);
    for (const data of ['{\u001e', `${JSON.stringify(CHANGED)}\u001e`, Buffer.from([255, 30]), 'x'.repeat(100_000)]) {
      const { socket, closed } = await (await openSocket(url, sam.token)).greet();
      socket.on('error', () => {}).send(data);
      await closed;
    }
    await sam.upload(sam.entry(dogId));
    await eventually(() => expect(bystander.changes).toBe(1));
  });

  it("closes a member's oldest socket past the limit", async () => {
    const { url, sam } = await setUp();
    const clients = [];
    for (let n = 0; n <= MAX_SOCKETS_PER_MEMBER; n++) clients.push(await (await openSocket(url, sam.token)).greet());
    await clients[0]!.closed;
    expect(clients.filter(({ socket }) => socket.readyState === socket.OPEN)).toHaveLength(MAX_SOCKETS_PER_MEMBER);
  });
});
