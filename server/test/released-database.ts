import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import BetterSqlite3 from 'better-sqlite3';
import pg from 'pg';
import { openDatabase } from '../src/database/open';
import { DATABASE_FILE } from '../src/database/sqlite';
import type { Storage } from './engines';

export async function runScript(storage: Storage, script: string) {
  if ('dataDir' in storage) return void new BetterSqlite3(join(storage.dataDir, DATABASE_FILE)).exec(script).close();
  const client = new pg.Client(storage.databaseUrl);
  await client.connect();
  await client.query(script).finally(() => client.end());
}

export function loadFixture(storage: Storage, name = 'dataDir' in storage ? 'released-sqlite' : 'released-postgres') {
  return runScript(storage, readFileSync(new URL(`fixtures/${name}.sql`, import.meta.url), 'utf8'));
}

/** Upgrades the released version's data as if it had never moved: loading a dump would count as a restore. */
export async function openReleasedDatabase(storage: Storage) {
  await loadFixture(storage);
  const database = await openDatabase(storage);
  const placement = await database.placement();
  await database.queries.updateTable('server').set({ placement }).execute();
  return database;
}
