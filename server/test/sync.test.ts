import { setImmediate } from 'node:timers/promises';
import { HOUR, MINUTE } from '@potty/core/time';
import { expect, it } from 'vitest';
import { household, idsOf, iso } from './api-client';
import { onBothDatabases } from './engines';
import { START, startServer } from './test-server';

onBothDatabases((newStorage) => {
  async function setUp() {
    const server = await startServer(await newStorage());
    return { server, ...(await household(server)) };
  }

  it('sends only what changed, with the family and the caller', async () => {
    const { sam, lee, dogId } = await setUp();
    const { cursor } = await lee.sync();
    const nothing = { members: [], dogs: [], spots: [], hasMore: false, memberId: lee.memberId };
    expect(await lee.sync(cursor)).toMatchObject({ ...nothing, cursor, total: 0, entries: [] });
    const [result] = await sam.upload(sam.entry(dogId));
    expect(await lee.sync(cursor)).toMatchObject({
      ...nothing,
      total: 1,
      entries: [result!.entry],
      family: { id: sam.familyId },
    });
  });

  it("follows the server's order of change, not a phone's times or a clock that goes back", async () => {
    const { server, sam, lee, dogId } = await setUp();
    const loggedOffline = sam.entry(dogId);
    server.clock.time += HOUR;
    await lee.upload(lee.entry(dogId));
    const { cursor } = await lee.sync();
    server.clock.time -= 30 * MINUTE;
    await sam.upload(loggedOffline);
    expect(idsOf((await lee.sync(cursor)).entries)).toEqual([loggedOffline.id]);
  });

  it('pages through a long log and picks up what changes meanwhile', async () => {
    const { sam, lee, dogId } = await setUp();
    const entries = Array.from({ length: 2000 }, (_, index) => sam.entry(dogId, { occurredAt: iso(START - index) }));
    await sam.uploadAll(entries);
    const first = await lee.sync();
    expect(first).toMatchObject({ hasMore: true, total: 2000 });
    expect(await lee.sync(first.cursor)).toMatchObject({ hasMore: false, total: 1000 });

    const maple = await sam.addDog('Maple');
    const moved = { ...entries[0]!, dogId: maple, updatedAt: iso(START + 1) };
    await sam.upload(moved);
    const rest = await lee.syncAll(first.cursor);
    expect(rest.pages.map((page) => page.total)).toEqual([1001, 1]);
    expect(idsOf(rest.pages[0]!.dogs)).toEqual([maple]);
    expect(idsOf([...first.entries, ...rest.entries])).toEqual(idsOf([...entries, moved]));
  });

  it('puts all that Home needs on the first page, once', async () => {
    const { sam, lee, dogId } = await setUp();
    const maple = await sam.addDog('Maple');
    const ago = (minutes: number, fields = {}, dog = dogId) =>
      sam.entry(dog, { occurredAt: iso(START - minutes * MINUTE), ...fields });
    const plain = (type: string) => ({ type, outcome: 'none' });
    const lastWalk = ago(9000, plain('walk'));
    const history = [lastWalk, ...Array.from({ length: 1100 }, (_, index) => ago(5000 - index))];
    const needed = [ago(800, plain('nap_start')), ago(7000, {}, maple), ...[1, 2, 3, 4, 5].map((n) => ago(n))];
    const notNeeded = [ago(900, plain('nap_start')), ago(6), ago(0, { deleted: true })];
    await sam.uploadAll([...history, ...needed, ...notNeeded]);

    const { entries } = await lee.sync();
    expect(idsOf(entries.slice(0, 1000))).toEqual(idsOf(history.slice(0, 1000)));
    expect(idsOf(entries.slice(1000)).sort()).toEqual(idsOf(needed).sort());
  });

  it('skips nothing when phones write and sync at once', async () => {
    const { sam, lee, dogId } = await setUp();
    const entries = Array.from({ length: 100 }, () => sam.entry(dogId));
    let writing = true;
    const writes = Promise.all(entries.map((entry) => sam.upload(entry))).finally(() => (writing = false));
    const serials: number[] = [];
    let cursor: string | undefined;
    for (let last = false; !last;) {
      last = !writing;
      const page = await lee.sync(cursor);
      serials.push(...page.entries.map((entry) => entry.serial));
      cursor = page.cursor;
      // An injected GET never leaves the current turn of the event loop, which the writes need.
      await setImmediate();
    }
    await writes;
    expect(serials).toEqual([...entries.keys()]);
  });

  it('refuses a cursor that is not a time', async () => {
    const { sam } = await setUp();
    const reply = await sam.call('GET', '/sync?since=yesterday');
    expect(reply).toMatchObject({ status: 400, body: { message: expect.stringMatching(/ISO 8601.*since/) } });
  });
});
