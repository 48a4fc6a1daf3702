import { copyFileSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { restoreBackup, writeBackup } from '../src/database/backup';
import { DATABASE_FILE } from '../src/database/sqlite';
import { household, idsOf, Phone } from './api-client';
import { onPostgres, tempFolder, type NewStorage, type Storage } from './engines';
import { startServer } from './test-server';

/** `backUp` returns a way to restore that backup into a new place. */
function restoring(newStorage: NewStorage, backUp: (storage: Storage) => Promise<() => Promise<Storage>>) {
  /** Sam and Lee are in the backup. Kim joins after it. */
  async function setUp() {
    const storage = await newStorage();
    const original = await startServer(storage);
    const { sam, dogId } = await household(original);
    const kept = sam.entry(dogId);
    await sam.upload(kept);
    const restore = await backUp(storage);
    await sam.upload(sam.entry(dogId));
    const kim = await new Phone(original).join(sam.code, 'Kim');
    const before = await sam.sync();
    sam.server = kim.server = await startServer(await restore());
    return { sam, kim, kept, before, restore };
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
