/** Backups of the SQLite database. PostgreSQL has pg_dump. */
import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import BetterSqlite3 from 'better-sqlite3';
import { DATABASE_FILE } from './sqlite';

function using<T>(file: string, work: (connection: BetterSqlite3.Database) => T): T {
  const connection = new BetterSqlite3(file, { fileMustExist: true });
  try {
    return work(connection);
  } finally {
    connection.close();
  }
}

/** Marks a copy, so that any server started on it takes a new epoch and phones put back what it lacks. */
export function markAsBackup(copy: BetterSqlite3.Database): void {
  copy.prepare(`update server set placement = 'backup'`).run();
}

/** Copies one consistent moment of a database that may be in use. `finish` gets the complete, marked copy. */
function withMarkedCopy(source: string, beside: string, finish: (copy: string) => void): void {
  const copy = `${beside}.${randomUUID()}.partial`;
  try {
    writeFileSync(copy, '', { mode: 0o600 });
    using(source, (connection) => connection.prepare('vacuum into ?').run(copy));
    using(copy, markAsBackup);
    finish(copy);
  } finally {
    rmSync(copy, { force: true });
  }
}

export function writeBackup(dataDir: string, file: string): void {
  const source = join(dataDir, DATABASE_FILE);
  if (!existsSync(source)) throw new Error(`there is no database in ${dataDir}. Set DATA_DIR to the server's folder`);
  if (existsSync(file)) throw new Error(`${file} already exists. Choose another name`);
  if (!existsSync(dirname(file))) throw new Error(`the folder ${dirname(file)} does not exist`);
  withMarkedCopy(source, file, (copy) => renameSync(copy, file));
}

function hasCode(error: unknown, pattern: RegExp): boolean {
  return error instanceof BetterSqlite3.SqliteError && pattern.test(error.code);
}

function requireUnused(file: string): void {
  try {
    // Leaving WAL mode is possible only for a database's sole user.
    using(file, (connection) => connection.pragma('journal_mode = DELETE'));
  } catch (error) {
    if (hasCode(error, /^SQLITE_BUSY/)) throw new Error('a server is using the database. Stop it first');
    // A damaged database is the usual reason to restore.
    if (!hasCode(error, /^SQLITE_(NOTADB|CORRUPT)/)) throw error;
  }
}

/** Puts a backup in place. Returns where the database that it replaced was moved, if there was one. */
export function restoreBackup(dataDir: string, file: string): string | undefined {
  if (!existsSync(file)) throw new Error(`${file} does not exist`);
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const target = join(dataDir, DATABASE_FILE);
  const replaced = existsSync(target) ? `${target}.replaced-${Date.now()}` : undefined;
  try {
    withMarkedCopy(file, target, (copy) => {
      if (replaced) requireUnused(target);
      for (const suffix of ['', '-wal', '-shm']) {
        if (replaced && existsSync(target + suffix)) renameSync(target + suffix, replaced + suffix);
        rmSync(target + suffix, { force: true });
      }
      renameSync(copy, target);
    });
  } catch (error) {
    if (!hasCode(error, /^SQLITE_(NOTADB|CORRUPT|ERROR)/)) throw error;
    throw new Error(`${file} is damaged, or is not a Puppy Potty Log backup`, { cause: error });
  }
  return replaced;
}
