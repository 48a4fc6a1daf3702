import { SECOND } from '@potty/core/time';
import { sql } from 'kysely';
import pg from 'pg';
import type { Listener, Notice } from './database';
import type { Queries } from './tables';

const CHANNEL = 'puppy_potty_log';
const RETRY_DELAY = SECOND / 2;
const PROBE_INTERVAL = 10 * SECOND;

/** PostgreSQL holds a notice back until the commit, then sends it to every process, this one included. */
export async function sendNotice(trx: Queries, { familyId, removedMemberId }: Notice): Promise<void> {
  await sql`select pg_notify(${CHANNEL}, ${removedMemberId ? `${familyId} ${removedMemberId}` : familyId})`.execute(
    trx,
  );
}

/** Keeps one connection listening for notices, replacing it whenever it breaks. Returns a way to stop. */
export async function followNotices(config: pg.ClientConfig, listeners: Set<Listener>): Promise<() => Promise<void>> {
  let current: pg.Client | undefined;
  let retry: NodeJS.Timeout | undefined;

  async function connect(): Promise<void> {
    const client = new pg.Client({ ...config, query_timeout: PROBE_INTERVAL });
    current = client;
    client.on('error', () => replace(client));
    client.on('notification', ({ payload = '' }) => {
      const [familyId = '', removedMemberId] = payload.split(' ');
      for (const listener of listeners) listener.onNotice({ familyId, removedMemberId });
    });
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
      for (const listener of listeners) await listener.onGap();
    } catch (error) {
      replace(client);
      throw error;
    }
  }

  function replace(broken: pg.Client): void {
    if (broken !== current) return;
    current = undefined;
    void broken.end();
    // A failed attempt schedules the next one itself.
    retry = setTimeout(() => connect().catch(() => {}), RETRY_DELAY);
  }

  // A connection that only listens would never notice that the network dropped it.
  const probe = setInterval(() => {
    const client = current;
    client?.query('select 1').catch(() => replace(client));
  }, PROBE_INTERVAL);

  async function stop(): Promise<void> {
    clearInterval(probe);
    clearTimeout(retry);
    const client = current;
    current = undefined;
    await client?.end();
  }

  try {
    await connect();
  } catch (error) {
    await stop();
    throw error;
  }
  return stop;
}
