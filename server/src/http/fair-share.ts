/** Keeps one caller from using up the time, memory or disk that all families share. Each process counts for itself. */
import { SECOND } from '@potty/core/time';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { Allowance, type Rate } from './allowance';
import { rateLimited } from './errors';
import { parseBody } from './json-body';
import { networkOf } from './rate-limits';
import { Turns } from './turns';

const MB = 2 ** 20;
/** In bytes of request bodies. 50,000 entries fit in what a family may send at once. */
export const FAMILY_UPLOADS: Rate = { atOnce: 40 * MB, perMinute: 10 * MB };
export const ADDRESS_UPLOADS: Rate = { atOnce: 80 * MB, perMinute: 20 * MB };
/** However short its body, a write costs a row. */
const BYTES_PER_WRITE = 512;
export const MAX_CALLS_IN_LINE = 200;

/** The most that a request can send. A body of unknown length may run up to its route's limit. */
function announcedBytes({ headers, routeOptions }: FastifyRequest): number {
  const declared = headers['transfer-encoding'] ? Infinity : Number(headers['content-length']) || 0;
  return Math.min(declared, routeOptions.bodyLimit);
}

const isWrite = ({ method }: FastifyRequest): boolean => method !== 'GET' && method !== 'HEAD';

export class FairShare {
  private readonly byCaller = new Allowance(FAMILY_UPLOADS);
  private readonly byAddress = new Allowance(ADDRESS_UPLOADS);
  private readonly turns = new Turns();

  /** Applies to the routes added to `app` from now on. `callerOf` names whose share a request comes out of. */
  guard(app: FastifyInstance, callerOf: (request: FastifyRequest) => string): void {
    // Counted before the body is read, which also bounds the memory that unfinished bodies hold.
    app.addHook('onRequest', async (request) => {
      if (!isWrite(request)) return;
      const [caller, address] = [callerOf(request), networkOf(request.ip)];
      const bytes = BYTES_PER_WRITE + announcedBytes(request);
      const wait = Math.max(this.byCaller.waitFor(caller, bytes), this.byAddress.waitFor(address, bytes));
      if (wait > 0) throw rateLimited('Too much was sent in a short time', wait);
      this.count(caller, address, bytes);
    });
    app.addContentTypeParser('*', { parseAs: 'buffer' }, async (request: FastifyRequest, body: Buffer) => {
      const unsent = announcedBytes(request) - body.length;
      if (unsent > 0) this.count(callerOf(request), networkOf(request.ip), -unsent);
      return body;
    });
    app.addHook('onRoute', (route) => {
      const { handler } = route;
      route.handler = async (request, reply) => {
        const caller = callerOf(request);
        if (this.turns.inLine(caller) >= MAX_CALLS_IN_LINE) throw rateLimited('Too many calls at once', SECOND);
        return this.turns.take(caller, () => {
          // Parsing is part of the work, so it too waits for its turn.
          request.body = parseBody(request.body as Buffer | undefined);
          return handler.call(app, request, reply);
        });
      };
    });
  }

  private count(caller: string, address: string, bytes: number): void {
    this.byCaller.use(caller, bytes);
    this.byAddress.use(address, bytes);
  }
}
