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

/** Restores a backup in memory. The server built on it starts a new epoch, at its own `now`. */
export function openBackup(backup: Buffer): Promise<Database> {
  const connection = new BetterSqlite3(backup);
  markAsBackup(connection);
  return migrate(sqliteDatabase(connection));
}
