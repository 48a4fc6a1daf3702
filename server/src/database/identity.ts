import { randomUUID } from 'node:crypto';
import { Signer } from '../rollback/signer';
import type { Database } from './database';

export interface Identity {
  serverId: string;
  epoch: string;
  signer: Signer;
}

/** Reads who this server is, first starting a new epoch if its data came from a backup. */
export async function loadIdentity(database: Database, now: number): Promise<Identity> {
  const placement = await database.placement();
  await database.queries
    .updateTable('server')
    .set({ epoch: randomUUID(), placement, listeningSince: now })
    .where('placement', '!=', placement)
    .execute();
  const { id, epoch, secret } = await database.queries.selectFrom('server').selectAll().executeTakeFirstOrThrow();
  return { serverId: id, epoch, signer: new Signer(secret) };
}
