import { SECOND } from '@potty/core/time';
import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import type { Database, Listener, Notice } from './database';
import { CHANNEL, followNotices } from './postgres-notices';
import type { Tables } from './tables';

/** Every bigint here is a time or a count, well within a JavaScript number. */
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);

export async function postgresDatabase(connectionString: string): Promise<Database> {
  const config: pg.ClientConfig = { connectionString, types, keepAlive: true, connectionTimeoutMillis: 10 * SECOND };
  const listeners = new Set<Listener>();
  const stopFollowing = await followNotices(config, listeners);

  const pool = new pg.Pool(config);
  // A broken connection fails its query and is replaced. Unheard, its error event would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  const queries = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });

  return {
    engine: 'postgres',
    queries,
    read: (work) => queries.transaction().setIsolationLevel('repeatable read').setAccessMode('read only').execute(work),
    write: (work) =>
      queries
        .transaction()
        .setIsolationLevel('read committed')
        .execute(async (trx) => {
          const notices: Notice[] = [];
          const result = await work(trx, (notice) => notices.push(notice));
          // PostgreSQL holds these back until the commit, then sends them to every process, this one included.
          for (const notice of notices) await sql`select pg_notify(${CHANNEL}, ${JSON.stringify(notice)})`.execute(trx);
          return result;
        }),
    listen(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async placement() {
      // Loading a dump creates the table anew, which changes its number or the cluster's.
      const { rows } = await sql<{ placement: string }>`
        select concat_ws(':', 'postgres', system_identifier, 'server'::regclass::oid) as placement
        from pg_control_system()`.execute(queries);
      return rows[0]!.placement;
    },
    async close() {
      await Promise.all([stopFollowing(), queries.destroy()]);
    },
  };
}
