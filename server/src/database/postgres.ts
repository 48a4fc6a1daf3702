import { SECOND } from '@potty/core/time';
import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import type { Database, Listener, Notice } from './database';
import { followNotices, sendNotice } from './postgres-notices';
import type { Tables } from './tables';

/** A process that hangs or drops off the network must not keep a family locked. */
const STUCK_TRANSACTION_TIMEOUT = 30 * SECOND;

/** Every bigint here is a time or a count, well within a JavaScript number. */
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);

export async function postgresDatabase(connectionString: string): Promise<Database> {
  const config: pg.ClientConfig = { connectionString, types, keepAlive: true, connectionTimeoutMillis: 10 * SECOND };
  const listeners = new Set<Listener>();
  const stopFollowing = await followNotices(config, listeners);

  const pool = new pg.Pool({ ...config, idle_in_transaction_session_timeout: STUCK_TRANSACTION_TIMEOUT });
  // A broken connection fails its query and is replaced. Unheard, its error event would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  const queries = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });

  return {
    queries,
    read: (work) => queries.transaction().setIsolationLevel('repeatable read').setAccessMode('read only').execute(work),
    write: (work) =>
      queries
        .transaction()
        .setIsolationLevel('read committed')
        .execute(async (trx) => {
          const notices: Notice[] = [];
          const result = await work(trx, (notice) => notices.push(notice));
          for (const notice of notices) await sendNotice(trx, notice);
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
