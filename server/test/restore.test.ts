import { copyFileSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { MAX_CLOCK_LEAD } from '@potty/core/limits';
import { HOUR } from '@potty/core/time';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { restoreBackup, writeBackup } from '../src/database/backup';
import { DATABASE_FILE } from '../src/database/sqlite';
import { household, idsOf, iso, Phone } from './api-client';
import { onPostgres, tempFolder, type NewStorage, type Storage } from './engines';
import { START, startServer } from './test-server';

const RESTORED_AT = START + HOUR;

/** `backUp` returns a way to restore that backup into a new place. */
function restoring(newStorage: NewStorage, backUp: (storage: Storage) => Promise<() => Promise<Storage>>) {
  /** Sam and Lee are in the backup. Kim joins after it, and Ana's family starts after it. */
  async function setUp() {
    const storage = await newStorage();
    const original = await startServer(storage);
    const { sam, lee, dogId } = await household(original);
    const kept = sam.entry(dogId);
    await sam.upload(kept);
    const restore = await backUp(storage);
    await sam.upload(sam.entry(dogId));
    const kim = await new Phone(original).join(sam.code, 'Kim');
    const ana = await new Phone(original).create('Ana');
    const before = await sam.sync();
    const clock = { time: RESTORED_AT };
    const server = await startServer(await restore(), { now: () => clock.time });
    for (const phone of [sam, lee, kim, ana]) phone.server = server;
    const by = (phone: Phone, displayName: string) => ({ firstLoggedBy: { id: phone.memberId, displayName } });
    return { sam, lee, kim, ana, dogId, kept, before, restore, by, clock };
  }

  it('brings back the moment of the backup, under the same server id and a new epoch each time', async () => {
    const { sam, kim, kept, before, restore } = await setUp();
    const after = await sam.sync();
    expect(idsOf(after.entries)).toEqual([kept.id]);
    expect((await kim.call('GET', '/sync')).body).toMatchObject({ code: 'unknown_member', epoch: after.epoch });

    const storage = await restore();
    sam.server = await startServer(storage);
    const again = await sam.sync();
    expect(new Set([before, after, again].map((page) => page.serverId)).size).toBe(1);
    expect(new Set([before, after, again].map((page) => page.epoch)).size).toBe(3);
    sam.server = await startServer(storage);
    expect((await sam.sync()).epoch).toBe(again.epoch);
  });

  it('keeps the authors of entries that are put back, and of no others', async () => {
    const { sam, lee, kim, dogId, kept, by, clock } = await setUp();
    clock.time = RESTORED_AT + MAX_CLOCK_LEAD;
    const later = iso(RESTORED_AT + MAX_CLOCK_LEAD + 1);
    const results = await sam.upload(
      sam.entry(dogId, by(lee, 'Not Lee')),
      sam.entry(dogId, by(kim, 'Kim')),
      sam.entry(dogId, { ...by(kim, 'Kim'), updatedAt: later }),
      sam.entry(dogId, { ...by(lee, 'Lee'), occurredAt: later, updatedAt: later }),
      { ...kept, ...by(lee, 'Lee'), updatedAt: iso(START + 1) },
    );
    expect(results.map((result) => result.entry?.loggedBy)).toEqual([lee, kim, kim, sam, sam].map((p) => p.memberId));
    expect((await sam.sync()).members).toMatchObject([
      { displayName: 'Sam' },
      { displayName: 'Lee', removed: false },
      { id: kim.memberId, displayName: 'Kim', removed: true },
    ]);
    expect((await kim.join(sam.code, 'Kim')).familyId).toBe(sam.familyId);
  });

  it('keeps the authors of a family that the backup does not know', async () => {
    const { ana, by } = await setUp();
    const formerAna = by(ana, 'Ana');
    await ana.create('Ana');
    const [result] = await ana.upload(ana.entry(await ana.addDog(), formerAna));
    expect(result!.entry!.loggedBy).toBe(formerAna.firstLoggedBy.id);
    expect((await ana.sync()).members[1]).toMatchObject({ ...formerAna.firstLoggedBy, removed: true });
  });

  it('takes a new epoch when told by hand that it was restored', async () => {
    const storage = await newStorage();
    const server = await startServer(storage);
    const sam = await new Phone(server).create();
    const { epoch } = await sam.sync();
    await sql`UPDATE server SET placement = 'backup'`.execute(server.database.queries);
    sam.server = await startServer(storage);
    expect((await sam.sync()).epoch).not.toBe(epoch);
  });
}

describe('on SQLite', () => {
  restoring(
    async () => ({ dataDir: tempFolder() }),
    async (storage) => {
      const file = join(tempFolder(), 'backup');
      writeBackup((storage as { dataDir: string }).dataDir, file);
      // Copying the file into place by hand must be as good as the restore command.
      return async () => {
        const dataDir = tempFolder();
        copyFileSync(file, join(dataDir, DATABASE_FILE));
        return { dataDir };
      };
    },
  );

  it('restores over a damaged database, but never from a damaged backup', async () => {
    const [dataDir, backups] = [tempFolder(), tempFolder()];
    const server = await startServer({ dataDir });
    const sam = await new Phone(server).create();
    writeBackup(dataDir, join(backups, 'good'));
    await server.close();
    const good = readFileSync(join(backups, 'good'));
    for (const bad of ['', 'not a database', good.subarray(0, good.length / 2)]) {
      writeFileSync(join(backups, 'bad'), bad);
      expect(() => restoreBackup(dataDir, join(backups, 'bad'))).toThrow('is damaged, or is not');
      expect(readdirSync(dataDir)).toEqual([DATABASE_FILE]);
    }

    writeFileSync(join(dataDir, DATABASE_FILE), 'damaged');
    expect(readFileSync(restoreBackup(dataDir, join(backups, 'good'))!, 'utf8')).toBe('damaged');
    sam.server = await startServer({ dataDir });
    expect((await sam.sync()).memberId).toBe(sam.memberId);
  });
});

onPostgres((cluster) => {
  restoring(
    async () => ({ databaseUrl: await cluster.newDatabase() }),
    async (storage) => {
      await cluster.run('pg_dump', '--format=custom', '--file=dump', (storage as { databaseUrl: string }).databaseUrl);
      return async () => {
        const databaseUrl = await cluster.newDatabase();
        await cluster.run(
          'pg_restore',
          '--clean',
          '--if-exists',
          '--no-owner',
          '--single-transaction',
          `--dbname=${databaseUrl}`,
          'dump',
        );
        return { databaseUrl };
      };
    },
  );
});
