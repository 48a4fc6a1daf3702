import { randomBytes } from 'node:crypto';
import { MAX_BODY_BYTES, MAX_SMALL_BODY_BYTES } from '@potty/core/limits';
import { SECOND } from '@potty/core/time';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';

/** Anyone can ask, so a probe's outcome answers everyone for this long. */
const PROBE_STANDS_FOR = SECOND;

/** `GET /health`, which writes to the disk as a member's call would. */
export function healthRoute(api: FastifyInstance, { database }: Context): void {
  let aCallFailed = false;
  let latest = Promise.resolve();
  let standsUntil = 0;

  async function probe(): Promise<void> {
    // A nearly full disk takes small writes. After a failure, only room for the largest call counts as health.
    const bytes = aCallFailed ? 2 * MAX_BODY_BYTES : MAX_SMALL_BODY_BYTES;
    // Random, since PostgreSQL compresses what it can.
    const filler = randomBytes(bytes / 2).toString('hex');
    aCallFailed = false;
    await database.write(async (trx) => {
      await trx.insertInto('writeProbes').values({ filler }).execute();
      await trx.deleteFrom('writeProbes').execute();
    });
  }

  api.addHook('onResponse', async (_request, reply) => void (aCallFailed ||= reply.statusCode === 503));
  api.get('/health', async () => {
    if (performance.now() >= standsUntil) {
      standsUntil = Infinity;
      latest = probe().finally(() => (standsUntil = performance.now() + PROBE_STANDS_FOR));
    }
    await latest;
    return { status: 'ok' };
  });
}
