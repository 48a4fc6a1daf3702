import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { openDatabase } from '../src/database/open';
import { Phone } from './api-client';
import { onBothDatabases } from './engines';
import { loadFixture, runScript } from './released-database';
import { startServer } from './test-server';

const DIE_IN_MIGRATION = fileURLToPath(new URL('die-in-migration.ts', import.meta.url));

onBothDatabases((newStorage) => {
  it('opens a database of the first schema, and carries on from it', async () => {
    const storage = await newStorage();
    await loadFixture(storage, 'first-schema');
    const server = await startServer(storage);
    const sam = new Phone(server, '11111111-1111-4111-8111-111111111111');
    const page = await sam.sync();
    expect(page).toMatchObject({
      members: [
        { displayName: 'Sam', removed: false },
        { displayName: 'Lee', removed: true },
      ],
      dogs: [
        { name: 'Biscuit', deletedAt: null },
        { name: 'Maple', deletedAt: expect.any(String) },
      ],
      entries: [
        { serial: 0, type: 'pee' },
        { serial: 2, deleted: true },
        { serial: 3, note: "Behind Lee's chair 🐶", spotId: page.spots[1]!.id, loggedBy: page.members[1]!.id },
      ],
    });
    const lee = new Phone(server, '22222222-2222-4222-8222-222222222222');
    expect((await lee.call('GET', '/sync')).body.code).toBe('removed');
    await sam.upload(sam.entry(page.dogs[0]!.id));
    expect((await sam.sync(page.cursor)).entries).toMatchObject([{ serial: 4 }]);

    const fresh = await startServer(await newStorage());
    const [upgraded, created] = await Promise.all(
      [server, fresh].map((s) => s.database.queries.introspection.getTables()),
    );
    expect(upgraded).toEqual(created);
  });

  it('keeps its identity and epoch over a restart', async () => {
    const storage = await newStorage();
    const first = await startServer(storage);
    const sam = await new Phone(first).create();
    const before = await sam.sync();
    await first.close();
    sam.server = await startServer(storage);
    expect(await sam.sync()).toEqual(before);
  });

  it('leaves nothing of a migration that fails halfway', async () => {
    const storage = await newStorage();
    await runScript(storage, 'create table attempts (obstacle text)');
    await expect(openDatabase(storage)).rejects.toThrow(/attempts.* already exists/);
    await runScript(storage, 'drop table attempts');
    expect((await new Phone(await startServer(storage)).call('GET', '/health')).status).toBe(200);
  });

  it.each(['add column "tapId"', 'create table "hubTickets"'])(
    "upgrades the released version's data after being killed at %s",
    async (statement) => {
      const storages = [await newStorage(), await newStorage()];
      for (const storage of storages) await loadFixture(storage);
      const args = ['--import', 'tsx', DIE_IN_MIGRATION, JSON.stringify(storages[0]), statement];
      expect(await once(spawn(process.execPath, args, { stdio: 'inherit' }), 'exit')).toEqual([null, 'SIGKILL']);

      const [killed, undisturbed] = await Promise.all(
        storages.map(async (storage) => {
          const { queries } = (await startServer(storage)).database;
          const entries = await queries.selectFrom('entries').selectAll().orderBy('serial').execute();
          return { entries, tables: await queries.introspection.getTables() };
        }),
      );
      expect(killed).toEqual(undisturbed);
      expect(killed?.entries.map(({ type }) => type)).toEqual(['meal', 'wake', 'pee', 'poop']);
    },
  );

  it('refuses a database that a newer version wrote', async () => {
    const storage = await newStorage();
    const server = await startServer(storage);
    await sql`insert into kysely_migration values ('9999-later', '2999-01-01')`.execute(server.database.queries);
    await server.close();
    await expect(openDatabase(storage)).rejects.toThrow('newer version');
  });
});
