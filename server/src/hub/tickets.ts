/** A browser cannot give a WebSocket headers, and proxies log addresses. So an address holds a ticket, never a token. */
import { id } from '@potty/core/api';
import { MINUTE } from '@potty/core/time';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { bearerOf, hashOf, newSecret, tokenHashOf } from '../http/auth';
import { ApiError } from '../http/errors';

const LIFETIME = MINUTE;

export async function issueTicket({ database, now }: Context, tokenHash: string): Promise<string> {
  const ticket = newSecret();
  const row = { hash: hashOf(ticket), tokenHash, expiresAt: now() + LIFETIME };
  await database.write((trx) => trx.insertInto('hubTickets').values(row).execute());
  return ticket;
}

export async function forgetOldTickets({ database, now }: Context): Promise<void> {
  await database.queries.deleteFrom('hubTickets').where('expiresAt', '<=', now()).execute();
}

/** Opening a socket uses a ticket up. Negotiating does not, since SignalR's client sends the same one to both. */
export async function tokenHashAtHub({ database, now }: Context, request: FastifyRequest): Promise<string> {
  const bearer = bearerOf(request);
  if (id.safeParse(bearer).success) return tokenHashOf(request);

  const hash = hashOf(bearer ?? String((request.query as { access_token?: unknown }).access_token));
  let ticket = await database.queries.selectFrom('hubTickets').selectAll().where('hash', '=', hash).executeTakeFirst();
  if (ticket && request.method === 'GET') {
    ticket = await database.write((trx) =>
      trx.deleteFrom('hubTickets').where('hash', '=', hash).returningAll().executeTakeFirst(),
    );
  }
  if (ticket && ticket.expiresAt > now()) return ticket.tokenHash;
  throw new ApiError(
    401,
    'unknown_member',
    'The hub takes a token in the header, or a new ticket from POST /hub/ticket',
  );
}
