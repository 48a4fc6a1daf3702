import { randomUUID } from 'node:crypto';
import type { Database } from './database';

export interface Identity {
  serverId: string;
  epoch: string;
  restoredAt: number | null;
}

/** Reads who this server is, first starting a new epoch if its data came from a backup. */
export async function loadIdentity(database: Database, now: number): Promise<Identity> {
  const placement = await database.placement();
  await database.queries
    .updateTable('server')
    .set({ epoch: randomUUID(), restoredAt: now, placement })
    .where('placement', '!=', placement)
    .execute();
  return database.queries
    .selectFrom('server')
    .select(['id as serverId', 'epoch', 'restoredAt'])
    .executeTakeFirstOrThrow();
}
