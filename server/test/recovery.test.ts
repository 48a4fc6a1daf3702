import { DAY, HOUR, MINUTE } from '@potty/core/time';
import { expect, it } from 'vitest';
import { household, idsOf, iso, Phone } from './api-client';
import { onBothDatabases } from './engines';
import { openSocket, openSocketWith } from './hub-client';
import { START, startServer } from './test-server';

const newLink = async (phone: Phone): Promise<string> => (await phone.ok('POST', '/recovery-link')).secret;
const recover = (phone: Phone, secret: string) => phone.call('POST', '/families/recover', { secret });
const pass = async (from: Phone, to: Phone) =>
  (await from.call('PUT', from.path('creator'), { memberId: to.memberId })).status;
const phonesSeenBy = (phone: Phone) => phone.ok('GET', phone.path('phones'));

onBothDatabases((newStorage) => {
  async function setUp() {
    const log: string[] = [];
    const logger = { level: 'trace', stream: { write: (line: string) => log.push(line) } };
    const server = await startServer(await newStorage(), { logger });
    const family = await household(server);
    return { server, log, ...family, sitter: await new Phone(server).join(family.sam.code, 'Kim') };
  }

  it('makes a new phone the creator whose phone was lost, and puts the old one out', async () => {
    const { server, log, sam, lee, sitter } = await setUp();
    const secret = await newLink(sam);
    const stored = await server.dump();
    const url = await server.listen();
    const hub = await (await openSocket(url, sam.token)).greet();
    const { ticket } = await sam.ok('POST', '/hub/ticket');

    const found = new Phone(server);
    const { body } = await recover(found, secret);
    expect(body).toMatchObject({
      member: { id: sam.memberId, displayName: 'Sam' },
      family: { createdBy: sam.memberId },
    });
    const page = await lee.sync();
    expect([idsOf(page.members), page.family.code]).toEqual([
      [sam.memberId, lee.memberId, sitter.memberId],
      body.family.code,
    ]);
    await found.ok('DELETE', `/members/${sitter.memberId}`);

    await hub.closed;
    await expect(openSocketWith(url, ticket)).rejects.toThrow('401');
    expect((await sam.call('GET', '/sync')).body.code).toBe('removed');
    expect(body.family.code).not.toBe(sam.code);
    expect(JSON.stringify([stored, await server.dump(), log, page])).not.toContain(secret);
  });

  it('lets one of two phones use a link, and lets that one repeat its call', async () => {
    const { server, sam } = await setUp();
    const secret = await newLink(sam);
    // From two addresses, so that they do not take turns.
    const phones = ['203.0.113.7', '198.51.100.9'].map(
      (remoteAddress) => new Phone({ ...server, send: (request) => server.send({ ...request, remoteAddress }) }),
    );
    const tryBoth = () => Promise.all(phones.map(async (phone) => (await recover(phone, secret)).status));
    const statuses = await tryBoth();
    expect(statuses.toSorted()).toEqual([200, 404]);
    expect(await tryBoth()).toEqual(statuses);
  });

  it("refuses a replaced link and a removed member's, and is not used up by a phone that is a member", async () => {
    const { server, sam, lee, sitter } = await setUp();
    const [replaced, current, sitters] = [await newLink(sam), await newLink(sam), await newLink(sitter)];
    await sam.ok('DELETE', `/members/${sitter.memberId}`);
    for (const dead of [replaced, sitters]) {
      expect((await recover(new Phone(server), dead)).body.code).toBe('link_not_found');
    }
    expect((await recover(sam, current)).status).toBe(200);
    expect((await recover(lee, current)).body.code).toBe('other_member');
    expect((await recover(await new Phone(server).create(), current)).body.code).toBe('already_member');
    expect([await phonesSeenBy(sam), await phonesSeenBy(lee)]).toMatchObject([
      { hasRecoveryLink: true },
      { hasRecoveryLink: false },
    ]);

    const guess = () => new Phone(server).call('POST', '/families/join', { code: 'OOOOOO', displayName: 'Kim' });
    for (let n = 0; n < 10; n++) await guess();
    expect((await guess()).status).toBe(429);
    expect((await recover(new Phone(server), current)).status).toBe(200);
  });

  it('lets only the creator hand the role over, to a present member', async () => {
    const { sam, lee, sitter } = await setUp();
    const { cursor } = await lee.sync();
    expect([await pass(lee, lee), await pass(lee, sitter)]).toEqual([403, 403]);
    expect([await pass(sam, sitter), await pass(sam, sitter), await pass(sam, sam)]).toEqual([200, 200, 403]);
    expect((await lee.sync(cursor)).family.createdBy).toBe(sitter.memberId);
    await sitter.ok('DELETE', `/members/${lee.memberId}`);
    expect(await pass(sitter, lee)).toBe(404);
  });

  it("lets the heir, and not a later sitter, take the role after 30 days of the creator's silence", async () => {
    const { server, sam, lee, sitter } = await setUp();
    server.clock.time += 20 * DAY;
    await sam.sync();
    server.clock.time += 30 * DAY - MINUTE;
    expect([(await phonesSeenBy(lee)).canTakeRole, await pass(lee, lee)]).toEqual([false, 403]);
    server.clock.time += MINUTE;
    expect([(await phonesSeenBy(sitter)).canTakeRole, await pass(sitter, sitter)]).toEqual([false, 403]);
    expect(await pass(lee, sitter)).toBe(403);
    expect([(await phonesSeenBy(lee)).canTakeRole, await pass(lee, lee)]).toEqual([true, 200]);
    await lee.ok('DELETE', `/members/${sam.memberId}`);
  });

  it('counts no silence from before the server started on an old backup', async () => {
    const storage = await newStorage();
    const old = await startServer(storage);
    const { lee } = await household(old);
    await old.database.queries.updateTable('server').set({ placement: 'backup' }).execute();
    await old.close();
    let time = START + 40 * DAY;
    lee.server = await startServer(storage, { now: () => time });
    expect(await pass(lee, lee)).toBe(403);
    time += 30 * DAY;
    expect(await pass(lee, lee)).toBe(200);
  });

  it('shows when each phone was last heard from, without making the family sync', async () => {
    const { server, sam, lee, sitter } = await setUp();
    const { cursor } = await sitter.sync();
    server.clock.time += HOUR;
    expect((await lee.sync()).cursor).toBe(cursor);
    server.clock.time += HOUR;
    expect((await phonesSeenBy(sam)).phones).toEqual([
      { memberId: sam.memberId, lastHeardAt: iso(START + 2 * HOUR) },
      { memberId: lee.memberId, lastHeardAt: iso(START + HOUR) },
      { memberId: sitter.memberId, lastHeardAt: iso(START) },
    ]);
  });

  it('erases nothing when the last two leave at once, each counting on the other', async () => {
    const { sam, lee, sitter, dogId } = await setUp();
    await sam.upload(sam.entry(dogId));
    const leave = (phone: Phone) => phone.call('DELETE', `/members/${phone.memberId}?unlessLast=true`);
    await leave(sitter);
    const replies = await Promise.all([sam, lee].map(leave));
    expect(replies.map(({ status, body }) => [status, body.code]).sort()).toEqual([
      [204, undefined],
      [409, 'last_member'],
    ]);
    const last = replies[0]!.status === 409 ? sam : lee;
    expect(await last.sync()).toMatchObject({ total: 1, family: { createdBy: last.memberId } });
  });
});
