import { randomUUID } from 'node:crypto';
import { MAX_CLOCK_LEAD } from '@potty/core/limits';
import { DAY } from '@potty/core/time';
import { expect, it } from 'vitest';
import { household, iso } from './api-client';
import { onBothDatabases } from './engines';
import { START, startServer } from './test-server';

onBothDatabases((newStorage) => {
  async function setUp() {
    const server = await startServer(await newStorage());
    const family = await household(server);
    const entry = family.sam.entry(family.dogId, { note: 'first' });
    const version = (after: number, fields: object) => ({ ...entry, updatedAt: iso(START + after), ...fields });
    return { server, ...family, entry, version };
  }

  it('sets the family, author and serial on the first save, for good', async () => {
    const { sam, lee, dogId, entry, version } = await setUp();
    const claims = { loggedBy: lee.memberId, familyId: randomUUID(), serial: 7 };
    const fixed = { loggedBy: sam.memberId, familyId: sam.familyId, serial: 0 };
    const firstLoggedBy = { id: lee.memberId, displayName: 'Lee' };
    expect(await sam.upload({ ...entry, ...claims, firstLoggedBy })).toEqual([
      {
        id: entry.id,
        status: 'saved',
        entry: { ...entry, ...fixed, imported: { author: 'Lee' }, authorProof: expect.any(String) },
      },
    ]);
    expect(await lee.upload(lee.entry(dogId), version(1, { ...claims, note: 'second' }))).toMatchObject([
      { entry: { loggedBy: lee.memberId, serial: 1 } },
      { entry: { ...fixed, note: 'second' } },
    ]);
  });

  it('changes nothing for a repeat or an older version', async () => {
    const { server, sam, entry, version } = await setUp();
    const [saved] = await sam.upload(entry);
    const before = await server.dump();
    expect(await sam.upload(entry, version(-1, { note: 'older' }))).toEqual([
      saved,
      { ...saved, status: 'superseded' },
    ]);
    expect(await server.dump()).toBe(before);
  });

  it('breaks a tie the same way in either order, also within one batch', async () => {
    const { sam, dogId } = await setUp();
    const [one, two] = [sam.entry(dogId), sam.entry(dogId)];
    const noted = (entry: object, note: string) => ({ ...entry, note });
    const results = await sam.upload(noted(one, 'a'), noted(one, 'b'), noted(two, 'b'), noted(two, 'a'));
    expect(results.map((result) => result.status)).toEqual(['saved', 'saved', 'saved', 'superseded']);
    expect((await sam.sync()).entries).toMatchObject([
      { note: 'b', serial: 0 },
      { note: 'b', serial: 1 },
    ]);
  });

  it('keeps a marker without the note, which only a newer version revives', async () => {
    const { server, sam, entry, version } = await setUp();
    await sam.upload(entry);
    const marker = version(2, { deleted: true, occurredAt: iso(START + DAY) });
    expect(await sam.upload(marker, marker, version(1, {}))).toMatchObject([
      { status: 'saved', entry: { deleted: true, note: null } },
      { status: 'saved' },
      { status: 'superseded', entry: { deleted: true } },
    ]);
    expect(await server.dump()).not.toContain('first');
    expect(await sam.upload(version(3, {}))).toMatchObject([{ entry: { deleted: false, note: 'first', serial: 0 } }]);
  });

  it('counts a far-future version as an edit made now', async () => {
    const { server, sam, version } = await setUp();
    expect(await sam.upload(version(DAY, {}))).toMatchObject([{ status: 'saved', entry: { updatedAt: iso(START) } }]);
    const future = version(DAY, { note: 'again' });
    expect(await sam.upload(future)).toMatchObject([{ entry: { note: 'again', updatedAt: iso(START + 1) } }]);

    server.clock.time += 1000;
    const before = await server.dump();
    expect(await sam.upload(future)).toMatchObject([{ status: 'saved', entry: { updatedAt: iso(START + 1) } }]);
    expect(await server.dump()).toBe(before);
    expect(await sam.upload(version(2, { note: 'honest' }))).toMatchObject([{ entry: { note: 'honest' } }]);
  });

  it('keeps edits in order when they step past the allowed lead', async () => {
    const { sam, version } = await setUp();
    const step = (count: number) => version(MAX_CLOCK_LEAD + count, { note: `edit ${count}` });
    const results = await sam.upload(step(0), step(1), step(2), step(1));
    expect(results.map((result) => result.entry?.note)).toEqual(['edit 0', 'edit 1', 'edit 2', 'edit 2']);
  });

  it('refuses each bad entry alone, naming the cause', async () => {
    const { sam, dogId } = await setUp();
    const bad: [unknown, RegExp][] = [
      [sam.entry(randomUUID()), /dog is not in this family/],
      [sam.entry(dogId, { outcome: 'accident', spotId: randomUUID() }), /spot is not in this family/],
      [sam.entry(dogId, { outcome: 'accident' }), /needs a spot/],
      [sam.entry(dogId, { occurredAt: iso(START + MAX_CLOCK_LEAD + 1) }), /future/],
      [sam.entry(dogId, { note: 'x'.repeat(201) }), /at most 200 characters/],
      [sam.entry(dogId, { deleted: true, occurredAt: '9999-12-31T23:59:59-05:00' }), /after the year 9999/],
      [null, /expected object/],
    ];
    const good = sam.entry(dogId, { occurredAt: iso(START + MAX_CLOCK_LEAD) });
    expect(await sam.upload(...bad.map(([entry]) => entry), good)).toMatchObject([
      ...bad.map(([entry, cause]) => ({
        id: (entry as { id: string } | null)?.id ?? null,
        status: 'refused',
        error: { message: expect.stringMatching(cause) },
      })),
      { id: good.id, status: 'saved', entry: { serial: 0 } },
    ]);
    expect((await sam.sync()).entries).toHaveLength(1);
  });

  it('takes an accident at a deleted spot', async () => {
    const { sam, dogId } = await setUp();
    const spotId = (await sam.sync()).spots[0]!.id;
    await sam.ok('DELETE', sam.path(`spots/${spotId}`));
    expect(await sam.upload(sam.entry(dogId, { outcome: 'accident', spotId }))).toMatchObject([{ status: 'saved' }]);
  });

  it('keeps a note as text', async () => {
    const { sam, dogId } = await setUp();
    const note = `'); drop table entries; -- <b>"$1" ? \\ 🐶\nשלום`;
    await sam.upload(sam.entry(dogId, { note: `${note}\u0000` }));
    expect((await sam.sync()).entries).toMatchObject([{ note }]);
  });
});
