import type { ErrorReply } from '@potty/core/api';
import { formatDuration, MINUTE, SECOND } from '@potty/core/time';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type * as z from 'zod';
import type { Context } from '../context';

export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }
}

export const invalid = (message: string): ApiError => new ApiError(400, 'invalid', message);
export const forbidden = (message: string): ApiError => new ApiError(403, 'forbidden', message);
export const notFound = (message: string): ApiError => new ApiError(404, 'not_found', message);

export function rateLimited(cause: string, milliseconds: number): ApiError {
  const seconds = Math.ceil(milliseconds / SECOND);
  const wait = milliseconds <= MINUTE ? `${seconds} s` : formatDuration(Math.ceil(milliseconds / MINUTE) * MINUTE);
  return new ApiError(429, 'rate_limited', `${cause}. Try again in ${wait}`, seconds);
}

function tooLarge(limit: number): ApiError {
  const size = limit < 2 ** 20 ? `${limit / 2 ** 10} KB` : `${limit / 2 ** 20} MB`;
  return new ApiError(413, 'too_large', `The body of this call can be at most ${size}`);
}

/** The first problem, with the field it is in. */
export function describeProblem({ issues: [issue] }: z.ZodError): string {
  return issue!.path.length > 0 ? `${issue!.message} (${issue!.path.join('.')})` : issue!.message;
}

export function parse<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  // Only a body can be wrong as a whole.
  throw invalid(
    result.error.issues[0]!.path.length > 0 ? describeProblem(result.error) : 'The body must be a JSON object',
  );
}

/** Network failures; PostgreSQL refusing, read-only, out of resources or stopping; SQLite's disk busy or unwritable. */
const OUTAGE_CODE =
  /^(E(CONN|PIPE|TIMEDOUT|HOST|NET|NOTFOUND|AI_)|08|25006|28|3D|53|57|58|SQLITE_(BUSY|FULL|IOERR|READONLY))/;
/** `pg` gives these failures no telling code. */
const OUTAGE_MESSAGE = /^connect E|Connection terminated|not queryable|timeout exceeded when trying to connect/;

function toApiError(error: FastifyError | ApiError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  const { statusCode = 500, code = '', message } = error;
  if (statusCode === 413) return tooLarge(request.routeOptions.bodyLimit);
  // Fastify's own message would repeat the address, which can hold a token.
  if (code === 'FST_ERR_BAD_URL' || code === 'FST_ERR_MAX_PARAM_LENGTH') return invalid('The address is not valid');
  if (statusCode < 500) return invalid(message);
  if (OUTAGE_CODE.test(code) || OUTAGE_MESSAGE.test(message)) {
    return new ApiError(503, 'unavailable', "The server's database is not available. Try again shortly", 1);
  }
  return new ApiError(500, 'internal', 'Something went wrong on the server');
}

export function errorHandler(context: Context) {
  return (error: FastifyError | ApiError, request: FastifyRequest, reply: FastifyReply): void => {
    const { status, code, message, retryAfterSeconds } = toApiError(error, request);
    const hasHungUp = error.code === 'ERR_STREAM_PREMATURE_CLOSE';
    if (status >= 500 && !hasHungUp) {
      // Only the route and the stack: the address can hold a token, and a database error the values of a row.
      request.log.error({ route: `${request.method} ${request.routeOptions.url}`, stack: error.stack }, message);
    }
    const body: ErrorReply = { code, message };
    if (status === 401 || code === 'rolled_back') {
      body.serverId = context.identity.serverId;
      body.epoch = context.identity.epoch;
    }
    if (status === 401) reply.header('www-authenticate', 'Bearer');
    if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
    reply.code(status).send(body);
  };
}
