import { setTimeout as sleep } from 'node:timers/promises';
import { randomUUID } from 'node:crypto';
import { MAX_BODY_BYTES } from '@potty/core/limits';
import { SECOND } from '@potty/core/time';
import { expect, it, onTestFinished, vi } from 'vitest';
import { ADDRESS_UPLOADS, FAMILY_UPLOADS, MAX_CALLS_IN_LINE } from '../src/http/fair-share';
import { household, Phone } from './api-client';
import { sendUnfinished, tally } from './crowds';
import { onBothDatabases } from './engines';
import { eventually, startServer } from './test-server';

const accents = (count: number) => 'a' + '\u0301\u0323'.repeat(count / 2);

/** Stops the time by which allowances refill. */
function stopRefilling() {
  const elapsed = { time: performance.now() };
  const spy = vi.spyOn(performance, 'now').mockImplementation(() => elapsed.time);
  onTestFinished(() => spy.mockRestore());
  return elapsed;
}

/** Uploads batches of almost 1 MB until one is refused. */
async function flood(phone: Phone, dogId: string) {
  const padding = 'x'.repeat(MAX_BODY_BYTES - 2000);
  for (let saved = 0; saved < 200; saved++) {
    const reply = await phone.call('POST', '/entries/batch', { entries: [phone.entry(dogId)], padding });
    if (reply.status !== 200) return { saved, reply };
  }
  throw new Error('No upload was refused');
}

onBothDatabases((newStorage) => {
  it('refuses a name of piled accents, by its size where it can, and never cuts it', async () => {
    const server = await startServer(await newStorage());
    const before = await server.dump();
    const create = (count: number) => new Phone(server).call('POST', '/families', { displayName: accents(count) });
    for (const count of [500_000, 100_000]) {
      expect(await create(count)).toMatchObject({ status: 413, body: { message: expect.stringContaining('KB') } });
    }
    expect((await create(5000)).body.message).toContain('at most 30 characters');
    expect((await create(40)).body.message).toContain('at most 30 accents');
    expect(await server.dump()).toBe(before);

    const { sam, dogId } = await household(server);
    expect(await sam.upload(sam.entry(dogId, { note: accents(100_000) }))).toMatchObject([{ status: 'refused' }]);
  });

  it('answers 1,000 requests with no token without waiting for their bodies', async () => {
    const url = await (await startServer(await newStorage())).listen();
    const paths = ['/families', '/families/join', '/entries/batch', '/nowhere'];
    async function send(index: number) {
      const request = sendUnfinished(url, { path: paths[index % 4]!, length: index % 8 < 4 ? 1000 : MAX_BODY_BYTES });
      return { status: await request.status.finally(() => request.socket.destroy()) };
    }
    // In rounds, to stay within the open files that any system allows.
    for (let round = 0; round < 10; round++) expect(await tally(100, send)).toEqual({ 401: 75, 404: 25 });
  });

  it('times out a slow request, whoever sends it', async () => {
    const server = await startServer(await newStorage(), { requestTimeout: 200 });
    const { sam } = await household(server);
    const url = await server.listen();
    const requests = [
      sendUnfinished(url, { path: '/entries/batch', token: sam.token, length: 1000 }),
      sendUnfinished(url, { path: '/families', token: randomUUID(), length: 1000 }),
      sendUnfinished(url, { path: '/families', length: 1000 }),
    ];
    await Promise.all(requests.map(({ closed }) => closed));
    expect(await Promise.all(requests.map(({ status }) => status))).toEqual([408, 408, 401]);
  });

  it('holds a family to its rate until Retry-After, while it can read and others can write', async () => {
    const server = await startServer(await newStorage());
    const [{ sam, lee, dogId }, other] = [await household(server), await household(server)];
    const elapsed = stopRefilling();
    const { saved, reply } = await flood(sam, dogId);
    expect(saved).toBe(FAMILY_UPLOADS.atOnce / MAX_BODY_BYTES);
    expect(reply).toMatchObject({ status: 429, headers: { 'retry-after': '6' }, body: { code: 'rate_limited' } });
    expect((await flood(lee, dogId)).saved).toBe(0);
    expect((await lee.sync()).total).toBe(saved);
    await other.sam.upload(other.sam.entry(other.dogId));
    elapsed.time += 6 * SECOND;
    expect((await flood(sam, dogId)).saved).toBe(1);
  });
});

it('gives one address no more by starting more families', async () => {
  const server = await startServer({ memory: true });
  const families = [await household(server), await household(server), await household(server)];
  stopRefilling();
  let saved = 0;
  for (const { sam, dogId } of families) saved += (await flood(sam, dogId)).saved;
  expect(saved).toBe(ADDRESS_UPLOADS.atOnce / MAX_BODY_BYTES);
});

it('refuses half a million nested brackets unparsed, and does not count those in text', async () => {
  const { sam, dogId } = await household(await startServer({ memory: true }));
  const entries = Array.from({ length: 500 }, () => sam.entry(dogId, { note: '"[{\\'.repeat(50) }));
  expect((await sam.upload(...entries)).map(({ status }) => status)).toEqual(Array(500).fill('saved'));
  const body = '['.repeat(500_000) + ']'.repeat(500_000);
  const headers = { authorization: `Bearer ${sam.token}` };
  const reply = await sam.server.send({ method: 'POST', url: '/entries/batch', headers, body });
  expect([reply.status, reply.body.message]).toEqual([400, 'A body can have at most 10000 arrays and objects']);
});

it('counts a body of unknown length by what it turns out to be', async () => {
  const server = await startServer({ memory: true });
  const { sam } = await household(server);
  const url = await server.listen();
  const request = { method: 'POST', headers: { authorization: `Bearer ${sam.token}` }, duplex: 'half' } as const;
  for (let sent = 0; sent < 60; sent++) {
    const reply = await fetch(`${url}/entries/batch`, { ...request, body: new Blob(['{"entries":[]}']).stream() });
    expect(await reply.json()).toMatchObject({ results: [] });
  }
});

it("refuses a family's calls past the length of its line", async () => {
  const server = await startServer({ memory: true });
  const { sam } = await household(server);
  const { read } = server.database;
  let release = () => {};
  const held = new Promise<void>((resolve) => (release = resolve));
  // The last call of the set-up keeps its place in the line until it has rested.
  await sleep(200);
  vi.spyOn(server.database, 'read').mockImplementationOnce((work) => held.then(() => read(work)));
  let refused = 0;
  const statuses = tally(MAX_CALLS_IN_LINE + 5, () => sam.call('GET', '/sync').finally(() => refused++));
  await eventually(() => expect(refused).toBe(5));
  release();
  expect(await statuses).toEqual({ 200: MAX_CALLS_IN_LINE, 429: 5 });
});
