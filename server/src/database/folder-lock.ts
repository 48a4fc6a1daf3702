import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import BetterSqlite3 from 'better-sqlite3';

export const LOCK_FILE = 'server.lock';
/** Long enough for a killed process to let go. */
const PATIENCE = 500;

/** Creates the folder and the file as needed. SQLite would let every user of the machine read a new one. */
export function privateFile(dataDir: string, name: string): string {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const file = join(dataDir, name);
  if (!existsSync(file)) writeFileSync(file, '', { flag: 'a', mode: 0o600 });
  return file;
}

/**
 * Keeps other servers out of the folder, and returns the way to let go. The lock is SQLite's own, on an empty file,
 * so the system releases it however the process ends.
 */
export function lockFolder(dataDir: string): () => void {
  const lock = new BetterSqlite3(privateFile(dataDir, LOCK_FILE), { timeout: PATIENCE });
  try {
    lock.pragma('journal_mode = MEMORY');
    lock.exec('begin exclusive');
    return () => void lock.close();
  } catch (error) {
    lock.close();
    if ((error as { code?: string }).code !== 'SQLITE_BUSY') throw error;
    const reason = "another server is using it, and neither's phones would hear of the other's changes";
    throw new Error(`${reason}. Stop that one, or use PostgreSQL for several processes`, { cause: error });
  }
}
