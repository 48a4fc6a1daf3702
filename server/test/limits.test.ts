import { randomUUID } from 'node:crypto';
import { MAX_BODY_BYTES } from '@potty/core/limits';
import { DAY, MINUTE, SECOND } from '@potty/core/time';
import { expect, it } from 'vitest';
import { networkOf } from '../src/http/rate-limits';
import { household, Phone } from './api-client';
import { tally } from './crowds';
import { onBothDatabases } from './engines';
import { startServer, type TestServer } from './test-server';

// Addresses reserved for documentation. Requests are injected, so nothing is sent to them.
const HOME = '203.0.113.7';
const ELSEWHERE = '198.51.100.9';
const PROXY = '192.0.2.1';

function newcomer(server: TestServer, remoteAddress: string, forwardedFor?: string) {
  const headers = { authorization: `Bearer ${randomUUID()}`, ...(forwardedFor && { 'x-forwarded-for': forwardedFor }) };
  const post = (url: string, body: object) =>
    server.send({ method: 'POST', url, remoteAddress, headers, body: JSON.stringify({ displayName: 'Kim', ...body }) });
  return { create: () => post('/families', {}), join: (code = 'OOOOOO') => post('/families/join', { code }) };
}

onBothDatabases((newStorage) => {
  it('allows 10 wrong codes a minute from one address, and then not even the right one', async () => {
    const server = await startServer(await newStorage());
    const { sam } = await household(server);
    expect(await tally(12, () => newcomer(server, HOME).join(sam.code))).toEqual({ 200: 12 });
    expect(await tally(25, () => newcomer(server, HOME).join())).toEqual({ 404: 10, 429: 15 });

    server.clock.time += 45 * SECOND;
    expect(await newcomer(server, HOME).join(sam.code)).toMatchObject({
      status: 429,
      headers: { 'retry-after': '15' },
      body: { code: 'rate_limited', message: 'Too many wrong codes. Try again in 15 s' },
    });
    expect((await newcomer(server, ELSEWHERE).join(sam.code)).status).toBe(200);
    server.clock.time += 15 * SECOND;
    expect((await newcomer(server, HOME).join(sam.code)).status).toBe(200);
  });

  it('allows the 256 networks of an IPv6 /56 100 wrong codes a day between them, and locks no member out', async () => {
    const server = await startServer(await newStorage());
    const { sam } = await household(server);
    const network = (n: number) => `2001:db8:5:${(n % 256).toString(16)}::1`;
    let guesses = 0;
    const guess = () => newcomer(server, network(guesses++)).join();
    for (let minute = 0; minute < 10; minute++) {
      expect(await tally(26, guess)).toEqual({ 404: 10, 429: 16 });
      server.clock.time += MINUTE;
    }
    expect(await guess()).toMatchObject({
      headers: { 'retry-after': String((DAY - 10 * MINUTE) / SECOND) },
      body: { message: 'Too many wrong codes. Try again in 23 h 50 min' },
    });

    sam.server = { ...server, send: (request) => server.send({ ...request, remoteAddress: network(0) }) };
    const { memberId } = sam;
    expect((await sam.join(sam.code)).memberId).toBe(memberId);
    expect((await sam.sync()).memberId).toBe(memberId);
    server.clock.time += DAY - 10 * MINUTE;
    expect((await guess()).status).toBe(404);
  });

  it('lets a member whose place is kept past the limit of their address, into their own family only', async () => {
    const { lee } = await household(await startServer({ memory: true }));
    const movedMembers = (await lee.sync()).members;
    const server = (lee.server = await startServer(await newStorage()));
    const { family } = await new Phone(server).ok('POST', '/families', { displayName: 'Kim', movedMembers });
    const strangers = await new Phone(server).create();
    const join = (phone: Phone, code: string) => phone.call('POST', '/families/join', { code, displayName: 'Lee' });
    const useUpAddress = () => tally(11, () => join(new Phone(server), 'OOOOOO'));

    expect(await useUpAddress()).toEqual({ 404: 10, 429: 1 });
    expect(await tally(11, () => join(lee, strangers.code))).toEqual({ 404: 10, 429: 1 });
    server.clock.time += MINUTE;
    expect(await useUpAddress()).toEqual({ 404: 10, 429: 1 });
    expect((await join(lee, family.code)).body.member.id).toBe(lee.memberId);
  });

  it('allows 60 new families a minute from one address, not counting repeats', async () => {
    const server = await startServer(await newStorage());
    const first = newcomer(server, HOME);
    await first.create();
    expect(await tally(65, () => newcomer(server, HOME).create())).toEqual({ 200: 59, 429: 6 });
    expect((await first.create()).status).toBe(200);
  });

  it('counts across servers on one database, and forgets an address afterwards', async () => {
    const storage = await newStorage();
    const servers = [await startServer(storage), await startServer(storage)];
    const statuses = [];
    for (let n = 0; n < 11; n++) statuses.push((await newcomer(servers[n % 2]!, HOME).join()).status);
    expect(statuses).toEqual([...Array(10).fill(404), 429]);
    servers[0]!.clock.time += DAY;
    await newcomer(servers[0]!, ELSEWHERE).join();
    const kept = await servers[0]!.database.queries.selectFrom('attempts').selectAll().execute();
    expect(JSON.stringify(kept)).not.toContain(HOME);
  });

  it.each([[undefined], [[PROXY]]])('ignores a forwarding header from a stranger, trusting %j', async (trusted) => {
    const server = await startServer(await newStorage(), { trustedProxies: trusted });
    expect(await tally(12, (n) => newcomer(server, HOME, `198.51.100.${n}`).join())).toEqual({ 404: 10, 429: 2 });
  });

  it('counts the address that the proxy saw, whatever the client put before it', async () => {
    const server = await startServer(await newStorage(), { trustedProxies: [PROXY] });
    const forged = (n: number) => newcomer(server, PROXY, `198.51.100.${n}, ${PROXY}, ${HOME}`).join();
    expect(await tally(12, forged)).toEqual({ 404: 10, 429: 2 });
    expect((await newcomer(server, PROXY, ELSEWHERE).join()).status).toBe(404);
  });

  it('takes 500 entries and 1 MB, and saves nothing of more', async () => {
    const server = await startServer(await newStorage());
    const { sam, dogId } = await household(server);
    const entries = Array.from({ length: 501 }, () => sam.entry(dogId));
    const padded = (bytes: number) => {
      const body = { entries: entries.slice(1), padding: '' };
      return { ...body, padding: 'x'.repeat(bytes - JSON.stringify(body).length) };
    };
    expect(await sam.call('POST', '/entries/batch', { entries })).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining('at most 500') },
    });
    expect(await sam.call('POST', '/entries/batch', padded(MAX_BODY_BYTES + 1))).toMatchObject({
      status: 413,
      body: { code: 'too_large', message: 'The body of this call can be at most 1 MB' },
    });
    expect((await sam.sync()).total).toBe(0);
    await sam.ok('POST', '/entries/batch', padded(MAX_BODY_BYTES));
    expect((await sam.sync()).total).toBe(500);
  });
});

it.each([
  [HOME, HOME],
  [`::ffff:${HOME}`, HOME],
  [`${HOME}:51000`, HOME],
  ['2001:db8:1:2:3:4:5:6', '2001:db8:1::/48'],
  ['[2001:0DB8:1:2::9]:51000', '2001:db8:1::/48'],
  ['2001:db8::1', '2001:db8::/48'],
  ['fe80::1%eth0', 'fe80::/48'],
  ['nonsense', 'unknown'],
])('counts %s as %s', (address, network) => {
  expect(networkOf(address)).toBe(network);
});
