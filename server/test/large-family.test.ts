import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { COUNTED_ENTRIES, ROSTER_PAGE_SIZE } from '../src/resources/sync-page';
import { household, idsOf } from './api-client';
import { onBothDatabases } from './engines';
import { startServer, type TestServer } from './test-server';

/** Adds copies of a family's first row of a table, far quicker than calls would. */
async function multiply(
  { database: { queries } }: TestServer,
  familyId: string,
  table: 'dogs' | 'members' | 'entries',
  count: number,
) {
  const family = await queries.selectFrom('families').selectAll().where('id', '=', familyId).executeTakeFirstOrThrow();
  const model = await queries.selectFrom(table).selectAll().where('familyId', '=', familyId).executeTakeFirstOrThrow();
  let { lastChangeAt, nextSerial } = family;
  const rows = Array.from({ length: count }, () => ({
    ...model,
    ...(table === 'members' && { tokenHash: randomUUID() }),
    ...(table === 'entries' && { serial: nextSerial++ }),
    id: randomUUID() as string,
    changedAt: ++lastChangeAt,
  }));
  for (let start = 0; start < count; start += 500)
    await queries
      .insertInto(table)
      .values(rows.slice(start, start + 500))
      .execute();
  const counters = { lastChangeAt, rosterChangedAt: lastChangeAt, nextSerial };
  await queries.updateTable('families').set(counters).where('id', '=', familyId).execute();
  return idsOf(rows);
}

onBothDatabases((newStorage) => {
  it('serves another family amid 50 first syncs of one with 300 dogs', async () => {
    const server = await startServer(await newStorage());
    const [{ sam, dogId }, other] = [await household(server), await household(server)];
    await sam.upload(sam.entry(dogId));
    await multiply(server, sam.familyId, 'dogs', 299);
    await multiply(server, sam.familyId, 'entries', 1100);

    let answered = 0;
    const syncs = Array.from({ length: 50 }, () => sam.ok('GET', '/sync').finally(() => answered++));
    await other.sam.upload(other.sam.entry(other.dogId));
    expect(answered).toBeLessThan(10);
    for (const page of await Promise.all(syncs)) expect(page.dogs).toHaveLength(300);
  });

  it('sends many dogs and members in pages, no entry before its dog or author, and the caller on the first', async () => {
    const server = await startServer(await newStorage());
    const { sam, lee, dogId } = await household(server);
    await lee.upload(lee.entry(dogId));
    const dogIds = await multiply(server, sam.familyId, 'dogs', 2.5 * ROSTER_PAGE_SIZE);
    const memberIds = await multiply(server, sam.familyId, 'members', 2.5 * ROSTER_PAGE_SIZE);
    await sam.ok('PUT', sam.path(`dogs/${dogId}`), sam.dog({ name: 'Maple' }));
    for (const phone of [sam, lee]) await phone.ok('PATCH', `/members/${phone.memberId}`, { displayName: 'Jo' });
    await sam.upload(sam.entry(dogIds.at(-1)!));

    const { pages, entries } = await sam.syncAll();
    const known = new Set<string>();
    for (const page of pages) {
      expect(Math.max(page.dogs.length, page.members.length)).toBeLessThanOrEqual(ROSTER_PAGE_SIZE + 2);
      for (const id of idsOf([...page.dogs, ...page.members])) known.add(id);
      for (const entry of page.entries)
        expect([known.has(entry.dogId), known.has(entry.loggedBy)]).toEqual([true, true]);
    }
    expect(idsOf(pages[0]!.members)).toContain(sam.memberId);
    expect([known.size, entries.length]).toEqual([dogIds.length + memberIds.length + 3, 2]);
  });

  it('gives the total of a log too long to count', async () => {
    const server = await startServer(await newStorage());
    const { sam, dogId } = await household(server);
    await sam.upload(sam.entry(dogId));
    await multiply(server, sam.familyId, 'entries', COUNTED_ENTRIES + 499);
    const first = await sam.sync();
    expect([first.total, (await sam.sync(first.cursor)).total]).toEqual([COUNTED_ENTRIES + 500, COUNTED_ENTRIES - 500]);
  });
});
