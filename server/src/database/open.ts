import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import BetterSqlite3 from 'better-sqlite3';
import type { Database } from './database';
import { migrate } from './migrate';
import { postgresDatabase } from './postgres';
import { DATABASE_FILE, sqliteDatabase } from './sqlite';

export type { Database };
export type DatabaseOptions = { dataDir: string } | { databaseUrl: string } | { memory: true };

/** Opens the database, creating or upgrading its tables as needed. */
export async function openDatabase(options: DatabaseOptions): Promise<Database> {
  if ('databaseUrl' in options) return migrate(await postgresDatabase(options.databaseUrl));
  if ('memory' in options) return migrate(sqliteDatabase(new BetterSqlite3(':memory:')));
  mkdirSync(options.dataDir, { recursive: true, mode: 0o700 });
  const file = join(options.dataDir, DATABASE_FILE);
  // SQLite would let every user of the machine read it, and the folder may not be ours alone.
  if (!existsSync(file)) writeFileSync(file, '', { flag: 'a', mode: 0o600 });
  return migrate(sqliteDatabase(new BetterSqlite3(file)));
}
