import BetterSqlite3 from 'better-sqlite3';
import type { Database } from './database';
import { privateFile } from './folder-lock';
import { migrate } from './migrate';
import { postgresDatabase } from './postgres';
import { DATABASE_FILE, sqliteDatabase } from './sqlite';

export type { Database };
export type DatabaseOptions = { dataDir: string } | { databaseUrl: string } | { memory: true };

/** Opens the database, creating or upgrading its tables as needed. */
export async function openDatabase(options: DatabaseOptions): Promise<Database> {
  if ('databaseUrl' in options) return migrate(await postgresDatabase(options.databaseUrl));
  if ('memory' in options) return migrate(sqliteDatabase(new BetterSqlite3(':memory:')));
  return migrate(sqliteDatabase(new BetterSqlite3(privateFile(options.dataDir, DATABASE_FILE))));
}
