import { randomUUID } from 'node:crypto';
import { readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import BetterSqlite3 from 'better-sqlite3';
import { sql } from 'kysely';
import { markAsBackup } from '../src/database/backup';
import { migrate } from '../src/database/migrate';
import type { Database } from '../src/database/open';
import { sqliteDatabase } from '../src/database/sqlite';
import type { Tables } from '../src/database/tables';

/** A backup of a SQLite database, on disk or in memory. */
export async function takeBackup(database: Database): Promise<Buffer> {
  const file = join(tmpdir(), `potty-backup-${randomUUID()}`);
  try {
    await sql`vacuum into ${file}`.execute(database.queries);
    return readFileSync(file);
  } finally {
    rmSync(file, { force: true });
  }
}

/** Restores a backup in memory. The server built on it starts a new epoch. */
export function openBackup(backup: Buffer): Promise<Database> {
  const connection = new BetterSqlite3(backup);
  markAsBackup(connection);
  return migrate(sqliteDatabase(connection));
}

/** Every row about families, on either database. */
export async function takeSnapshot({ queries }: Database) {
  const tables = await queries.introspection.getTables();
  const owned = tables.filter(({ columns }) => columns.some(({ name }) => name === 'familyId'));
  const names = ['families', ...owned.map(({ name }) => name)] as (keyof Tables)[];
  return Promise.all(names.map(async (name) => ({ name, rows: await queries.selectFrom(name).selectAll().execute() })));
}

/** Goes back in time under a running server, which is told nothing: a failover to a replica that was behind. */
export function rollBack(database: Database, snapshot: Awaited<ReturnType<typeof takeSnapshot>>) {
  return database.write(async (trx) => {
    for (const { name } of snapshot) await trx.deleteFrom(name).execute();
    for (const { name, rows } of snapshot) {
      for (let start = 0; start < rows.length; start += 500) {
        const some = rows.slice(start, start + 500);
        await trx.insertInto(name).values(some).execute();
      }
    }
  });
}
