/** Limits by address. They are counted in the database, so they hold across processes and restarts. */
import { MINUTE, SECOND } from '@potty/core/time';
import ipaddr from 'ipaddr.js';
import type { Context } from '../context';
import type { Announce } from '../database/database';
import type { Queries } from '../database/tables';
import { ApiError } from './errors';

interface Limit {
  what: string;
  perMinute: number;
}

export const WRONG_CODES: Limit = { what: 'wrong codes', perMinute: 10 };
export const NEW_FAMILIES: Limit = { what: 'new families', perMinute: 60 };

/** One IPv6 customer holds a whole /64, so that counts as one address. Some proxies append a port. */
export function networkOf(forwarded: string): string {
  const text = forwarded.replace(/^\[(.*)\](?::\d+)?$|^([\d.]+):\d+$/, '$1$2');
  if (!ipaddr.isValid(text)) return 'unknown';
  const address = ipaddr.process(text);
  return address.kind() === 'ipv4' ? String(address) : `${ipaddr.IPv6.networkAddressFromCIDR(`${address}/64`)}/64`;
}

export async function forgetOldAttempts({ database, now }: Context): Promise<void> {
  await database.queries.deleteFrom('attempts').where('expiresAt', '<=', now()).execute();
}

/**
 * Runs `work` in a transaction unless the address has used up the limit. `work` calls `count` to use one attempt.
 * An address's attempts run one at a time, so sending many at once gains nothing.
 */
export async function writeWithinLimit<T>(
  context: Context,
  limit: Limit,
  address: string,
  work: (trx: Queries, announce: Announce, count: () => Promise<void>) => Promise<T>,
): Promise<T> {
  const time = context.now();
  const bucket = `${limit.what} ${networkOf(address)}`;
  const expiresAt = time + MINUTE;
  await forgetOldAttempts(context);

  return context.database.write(async (trx, announce) => {
    const locked = await trx
      .insertInto('attempts')
      .values({ bucket, times: '[]', expiresAt })
      .onConflict((conflict) => conflict.column('bucket').doUpdateSet({ expiresAt }))
      .returning('times')
      .executeTakeFirstOrThrow();
    const recent = (JSON.parse(locked.times) as number[]).filter((attempt) => Math.abs(time - attempt) < MINUTE);
    if (recent.length >= limit.perMinute) {
      const seconds = Math.ceil((Math.min(...recent) + MINUTE - time) / SECOND);
      throw new ApiError(429, 'rate_limited', `Too many ${limit.what}. Try again in ${seconds} s`, seconds);
    }
    return work(trx, announce, async () => {
      const times = JSON.stringify([...recent, time]);
      await trx.updateTable('attempts').set({ times }).where('bucket', '=', bucket).execute();
    });
  });
}
