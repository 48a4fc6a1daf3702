import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { MINUTE } from '@potty/core/time';
import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { household, idsOf, Phone, type Method } from './api-client';
import { onBothDatabases } from './engines';
import { connectSignalR, openSocket, openSocketWith } from './hub-client';
import { startServer } from './test-server';

onBothDatabases((newStorage) => {
  async function setUp() {
    const log: string[] = [];
    const logger = { level: 'trace', stream: { write: (line: string) => log.push(line) } };
    const server = await startServer(await newStorage(), { logger });
    const { sam, lee, dogId } = await household(server);
    const entry = sam.entry(dogId, { note: 'private' });
    await sam.upload(entry);
    await sam.ok('DELETE', `/members/${lee.memberId}`);
    const { spots, family, serverId, epoch } = await sam.sync();
    const spotId = spots[0]!.id;
    const aboutTheFamily: [Method, string, object?][] = [
      ['POST', sam.path('code')],
      ['PATCH', `/members/${sam.memberId}`, { displayName: 'Changed' }],
      ['DELETE', `/members/${sam.memberId}`],
      ['GET', sam.path('phones')],
      ['PUT', sam.path('creator'), { memberId: sam.memberId }],
      ['GET', sam.path('dogs')],
      ['PUT', sam.path(`dogs/${dogId}`), sam.dog({ name: 'Changed' })],
      ['DELETE', sam.path(`dogs/${dogId}`)],
      ['GET', sam.path('spots')],
      ['PUT', sam.path(`spots/${spotId}`), sam.spot()],
      ['DELETE', sam.path(`spots/${spotId}`)],
    ];
    const forMembers: typeof aboutTheFamily = [
      ...aboutTheFamily,
      ['POST', '/entries/batch', { entries: [{ ...entry, deleted: true }] }],
      ['GET', '/sync'],
      ['POST', '/recovery-link'],
      ['POST', '/hub/ticket'],
      ['POST', '/hub/negotiate'],
      ['GET', '/hub'],
    ];
    const forNewcomers: typeof aboutTheFamily = [
      ['POST', '/families', { displayName: 'Kim' }],
      ['POST', '/families/join', { code: family.code, displayName: 'Kim' }],
      ['POST', '/families/recover', { secret: '0'.repeat(32) }],
    ];
    const routes = { aboutTheFamily, forMembers, forNewcomers };
    return { server, log, sam, lee, dogId, spotId, entry, routes, identity: { serverId, epoch } };
  }

  it('has no route that these tests leave out, but /health and /families/receipt, which need no member', async () => {
    const { server, routes } = await setUp();
    const registered = server.app.printRoutes({ commonPrefix: false }).match(/\b(GET|POST|PUT|PATCH|DELETE)\b/g);
    expect(registered).toHaveLength(routes.forMembers.length + routes.forNewcomers.length + 2);
  });

  it.each([
    ['no token', 'unknown_member'],
    ['a token that is no uuid', 'unknown_member'],
    ['an unknown token', 'unknown_member'],
    ["the creator's public id", 'unknown_member'],
    ["a removed member's token", 'removed'],
  ] as const)('gives nothing and changes nothing for %s', async (who, code) => {
    const { server, sam, lee, routes, identity } = await setUp();
    const token = {
      'no token': '',
      'a token that is no uuid': 'sam',
      'an unknown token': randomUUID(),
      "the creator's public id": sam.memberId,
      "a removed member's token": lee.token,
    }[who];
    const isNewDevice = who === 'an unknown token' || who === "the creator's public id";
    const before = await server.dump();

    for (const [method, url, body] of [...routes.forMembers, ...(isNewDevice ? [] : routes.forNewcomers)]) {
      const headers: Record<string, string> = token ? { authorization: `Bearer ${token}` } : {};
      const reply = await server.send({ method, url, headers, body: JSON.stringify(body) });
      expect([reply.status, reply.body], url).toEqual([401, { code, message: expect.any(String), ...identity }]);
    }
    const url = await server.listen();
    await expect(openSocket(url, token)).rejects.toThrow('401');
    await expect(connectSignalR(url, token, { skipNegotiation: false })).rejects.toThrow('401');
    expect(await server.dump()).toBe(before);
  });

  it("answers another family's token as if the ids did not exist", async () => {
    const { server, routes } = await setUp();
    const kim = await new Phone(server).create('Kim');
    const before = await server.dump();
    for (const [method, url, body] of routes.aboutTheFamily) {
      const real = await kim.call(method, url, body);
      const madeUp = await kim.call(method, url.replace(/[0-9a-f-]{36}/g, randomUUID()), body);
      expect([403, 404], url).toContain(real.status);
      expect([real.status, real.body], url).toEqual([madeUp.status, madeUp.body]);
    }
    expect(await server.dump()).toBe(before);
  });

  it("keeps another family's ids apart when they are used under one's own", async () => {
    const { server, sam, dogId, spotId, entry } = await setUp();
    const kim = await new Phone(server).create('Kim');
    const before = await sam.sync();
    expect((await kim.call('DELETE', kim.path(`dogs/${dogId}`))).status).toBe(404);
    expect((await kim.call('DELETE', kim.path(`spots/${spotId}`))).status).toBe(404);
    expect(await kim.upload(entry)).toMatchObject([{ error: { code: 'unknown_dog' } }]);

    await kim.ok('PUT', kim.path(`dogs/${dogId}`), kim.dog({ name: 'Rex' }));
    expect(await kim.upload({ ...entry, outcome: 'accident', spotId }, { ...entry, note: 'mine' })).toMatchObject([
      { error: { code: 'unknown_spot' } },
      { status: 'saved', entry: { note: 'mine', loggedBy: kim.memberId } },
    ]);
    expect(idsOf((await kim.sync()).members)).toEqual([kim.memberId]);
    await kim.ok('DELETE', kim.path(`dogs/${dogId}`));
    expect(await sam.sync()).toEqual(before);
  });

  it('refuses a write whose sender is removed while its body is on the way', async () => {
    const { server, sam, dogId } = await setUp();
    const ana = await new Phone(server).join((await sam.sync()).family.code, 'Ana');
    // The body is first read once the token has been accepted.
    async function* slowBody() {
      await sam.ok('DELETE', `/members/${ana.memberId}`);
      yield JSON.stringify({ entries: [ana.entry(dogId)] });
    }
    const headers = { authorization: `Bearer ${ana.token}`, 'transfer-encoding': 'chunked' };
    const reply = await server.app.inject({
      method: 'POST',
      url: '/entries/batch',
      headers,
      body: Readable.from(slowBody()),
    });
    expect(reply.json()).toMatchObject({ code: 'removed' });
    expect((await sam.sync()).entries).toHaveLength(1);
  });

  it('takes no token in an address, and a ticket only at the hub, once, for a minute', async () => {
    const { server, sam } = await setUp();
    const url = await server.listen();
    const newTicket = async () => (await sam.ok('POST', '/hub/ticket')).ticket;
    const [ticket, late] = [await newTicket(), await newTicket()];
    const send = (method: Method, path: string, secret: string) =>
      server.send({ method, url: `${path}?access_token=${secret}`, headers: {} });
    expect((await send('POST', '/hub/negotiate', sam.token)).status).toBe(401);
    await expect(openSocketWith(url, sam.token)).rejects.toThrow('401');
    for (const secret of [sam.token, ticket]) expect((await send('GET', '/sync', secret)).status).toBe(401);
    expect((await new Phone(server, ticket).call('POST', '/hub/ticket')).status).toBe(401);

    const twice = await Promise.allSettled([openSocketWith(url, ticket), openSocketWith(url, ticket)]);
    expect(twice.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
    await connectSignalR(url, await newTicket(), { skipNegotiation: false });
    server.clock.time += MINUTE;
    await expect(openSocketWith(url, late)).rejects.toThrow('401');
  });

  it('puts no token in a reply, the log or the database', async () => {
    const { server, log, sam, lee, routes } = await setUp();
    const url = await server.listen();
    const { socket, closed, messages } = await openSocket(url, sam.token);
    socket.send('nonsense\u001e');
    await closed;
    await expect(openSocket(url, lee.token)).rejects.toThrow('401');

    const seen: unknown[] = [messages, await sam.sync(), await server.dump()];
    const misses: [Method, string][] = ['/nowhere', '/%zz', `/members/${'x'.repeat(200)}`].map((path) => [
      'DELETE',
      path,
    ]);
    const calls = [...routes.forNewcomers, ...misses, ...routes.forMembers.toReversed()];
    for (const [method, path, body] of calls)
      seen.push(await sam.call(method, `${path}?access_token=${sam.token}`, body));
    await sql`alter table members rename to broken`.execute(server.database.queries);
    seen.push(await sam.call('GET', `/hub?access_token=${sam.token}`));

    expect(log.join('')).toContain('GET /hub');
    for (const { token } of [sam, lee]) expect(JSON.stringify([seen, log])).not.toContain(token);
  });
});
