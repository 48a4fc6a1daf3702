import type BetterSqlite3 from 'better-sqlite3';
import { Kysely, SqliteAdapter, SqliteDialect, type DialectAdapter, type SqliteDatabase } from 'kysely';
import type { Database, Listener, Notice } from './database';
import { groupCommits } from './group-commit';
import type { Tables } from './tables';

export const DATABASE_FILE = 'puppy-potty-log.sqlite';

/** Statements longer than this list many rows, and are seldom run twice. */
const MAX_CACHED_SQL_LENGTH = 1000;

/** Kysely prepares each statement anew, which takes longer than running most of ours. */
function withStatementCache(connection: BetterSqlite3.Database): SqliteDatabase {
  const statements = new Map<string, BetterSqlite3.Statement>();
  return {
    close: () => connection.close(),
    get inTransaction() {
      return connection.inTransaction;
    },
    prepare(text) {
      const statement = statements.get(text) ?? connection.prepare(text);
      if (text.length <= MAX_CACHED_SQL_LENGTH) statements.set(text, statement);
      return statement;
    },
  };
}

/** SQLite can roll back schema changes, though Kysely assumes not. So a crash cannot leave half a migration. */
class AtomicMigrationsAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

class AtomicMigrationsDialect extends SqliteDialect {
  override createAdapter(): DialectAdapter {
    return new AtomicMigrationsAdapter();
  }
}

export function sqliteDatabase(connection: BetterSqlite3.Database): Database {
  connection.pragma('journal_mode = WAL');
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');
  // Otherwise a deleted note stays readable in the file's free space.
  connection.pragma('secure_delete = ON');
  const queries = new Kysely<Tables>({
    dialect: new AtomicMigrationsDialect({ database: withStatementCache(connection) }),
  });
  const commit = groupCommits(queries);
  const listeners = new Set<Listener>();

  return {
    queries,
    read: (work) => queries.transaction().execute(work),
    async write(work) {
      const notices: Notice[] = [];
      const result = await commit((trx) => work(trx, (notice) => notices.push(notice)));
      for (const notice of notices) for (const listener of listeners) listener.onNotice(notice);
      return result;
    },
    listen(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    placement: async () => 'sqlite',
    close: () => queries.destroy(),
  };
}
