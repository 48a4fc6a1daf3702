/** Limits by address. They are counted in the database, so they hold across processes and restarts. */
import { DAY, MINUTE } from '@potty/core/time';
import ipaddr from 'ipaddr.js';
import type { Context } from '../context';
import type { Announce } from '../database/database';
import type { Queries } from '../database/tables';
import { rateLimited } from './errors';

export interface Limit {
  what: string;
  /** The longest span comes last. */
  allowed: { times: number; within: number }[];
  /** Whose attempts count together. Unless given, those of one network. */
  keyOf?: (caller: string) => string;
}

export const WRONG_CODES: Limit = {
  what: 'wrong codes',
  allowed: [
    { times: 10, within: MINUTE },
    { times: 100, within: DAY },
  ],
};
export const WRONG_CODES_OF_DEVICE: Limit = { ...WRONG_CODES, keyOf: (tokenHash) => tokenHash };
export const NEW_FAMILIES: Limit = { what: 'new families', allowed: [{ times: 60, within: MINUTE }] };
export const RECEIPTS: Limit = { what: 'receipts', allowed: [{ times: 120, within: MINUTE }] };

/** One IPv6 customer can hold a whole /48, so that counts as one address. Some proxies append a port. */
export function networkOf(forwarded: string): string {
  const text = forwarded.replace(/^\[(.*)\](?::\d+)?$|^([\d.]+):\d+$/, '$1$2');
  if (!ipaddr.isValid(text)) return 'unknown';
  const address = ipaddr.process(text);
  return address.kind() === 'ipv4' ? String(address) : `${ipaddr.IPv6.networkAddressFromCIDR(`${address}/48`)}/48`;
}

export async function forgetOldAttempts({ database, now }: Context): Promise<void> {
  await database.queries.deleteFrom('attempts').where('expiresAt', '<=', now()).execute();
}

/**
 * Runs `work` in a transaction unless the caller has used up the limit. `work` calls `count` to use one attempt.
 * A caller's attempts run one at a time, so sending many at once gains nothing.
 */
export async function writeWithinLimit<T>(
  context: Context,
  limit: Limit,
  caller: string,
  work: (trx: Queries, announce: Announce, count: () => Promise<void>) => Promise<T>,
): Promise<T> {
  const time = context.now();
  const bucket = `${limit.what} ${(limit.keyOf ?? networkOf)(caller)}`;
  const longestSpan = limit.allowed.at(-1)!.within;
  const expiresAt = time + longestSpan;
  await forgetOldAttempts(context);

  return context.database.write(async (trx, announce) => {
    const locked = await trx
      .insertInto('attempts')
      .values({ bucket, times: '[]', expiresAt: time })
      .onConflict((conflict) => conflict.column('bucket').doUpdateSet({ bucket }))
      .returning('times')
      .executeTakeFirstOrThrow();
    const recentWithin = (span: number): number[] =>
      (JSON.parse(locked.times) as number[]).filter((attempt) => Math.abs(time - attempt) < span);
    const waits = limit.allowed.map(({ times, within }) => {
      const recent = recentWithin(within);
      return recent.length < times ? 0 : Math.min(...recent) + within - time;
    });
    if (waits.some(Boolean)) throw rateLimited(`Too many ${limit.what}`, Math.max(...waits));
    return work(trx, announce, async () => {
      const times = JSON.stringify([...recentWithin(longestSpan), time]);
      await trx.updateTable('attempts').set({ times, expiresAt }).where('bucket', '=', bucket).execute();
    });
  });
}
