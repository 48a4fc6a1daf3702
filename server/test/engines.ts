import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, onTestFinished } from 'vitest';
import { PostgresCluster, skipPostgres } from './postgres-cluster';

export type Storage = { dataDir: string } | { databaseUrl: string };
/** Makes an empty place for one test's data. */
export type NewStorage = () => Promise<Storage>;

export function tempFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'potty-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

export function onPostgres(tests: (cluster: PostgresCluster) => void) {
  describe.skipIf(skipPostgres)('on PostgreSQL', () => {
    const cluster = new PostgresCluster();
    beforeAll(() => cluster.create());
    afterAll(() => cluster.destroy());
    tests(cluster);
  });
}

export function onBothDatabases(tests: (newStorage: NewStorage) => void) {
  describe('on SQLite', () => tests(async () => ({ dataDir: tempFolder() })));
  onPostgres((cluster) => tests(async () => ({ databaseUrl: await cluster.newDatabase() })));
}
