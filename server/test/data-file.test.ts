import { chmodSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { writeBackup } from '../src/database/backup';
import { DATABASE_FILE } from '../src/database/sqlite';
import { household, iso } from './api-client';
import { tempFolder } from './engines';
import { START, startServer } from './test-server';

it('lets only its owner read a new database, even in a folder open to all', async () => {
  const dataDir = tempFolder();
  chmodSync(dataDir, 0o755);
  await household(await startServer({ dataDir }));
  expect(readdirSync(dataDir).map((name) => statSync(join(dataDir, name)).mode & 0o777)).toEqual([0o600, 0o600, 0o600]);
});

it("leaves a deleted note out of the file's free space", async () => {
  const dataDir = tempFolder();
  const server = await startServer({ dataDir });
  const { sam, dogId } = await household(server);
  const maple = await sam.addDog('Maple');
  const mistake = sam.entry(dogId, { note: 'private '.repeat(20) });
  const maples = Array.from({ length: 200 }, () => sam.entry(maple, { note: 'private' }));
  await sam.upload(mistake, sam.entry(dogId, { note: 'still wanted' }), ...maples);
  await sam.upload({ ...mistake, deleted: true, updatedAt: iso(START + 1) });
  await sam.ok('DELETE', sam.path(`dogs/${maple}`));
  await server.close();
  const bytes = readFileSync(join(dataDir, DATABASE_FILE));
  expect([bytes.includes('still wanted'), bytes.includes('private')]).toEqual([true, false]);
});

it("says that a backup's folder is missing", async () => {
  const dataDir = tempFolder();
  await startServer({ dataDir });
  const folder = join(dataDir, 'backups');
  expect(() => writeBackup(dataDir, join(folder, 'monday'))).toThrow(`the folder ${folder} does not exist`);
});
