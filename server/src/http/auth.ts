import { createHash } from 'node:crypto';
import { id } from '@potty/core/api';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../context';
import type { FamilyRow, Flag, Queries } from '../database/tables';
import { ApiError, forbidden } from './errors';

export interface Caller {
  familyId: string;
  memberId: string;
}

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the routes that only members can call. */
    caller: Caller;
  }
  interface FastifyContextConfig {
    /** Browsers cannot give a WebSocket headers. */
    allowTokenInQuery?: boolean;
  }
}

export function tokenHashOf(request: FastifyRequest): string {
  const inHeader = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const inQuery = (request.query as { access_token?: unknown }).access_token;
  const token = id.safeParse(inHeader ?? (request.routeOptions.config.allowTokenInQuery ? inQuery : undefined));
  if (!token.success) {
    throw new ApiError(401, 'unknown_member', 'Send the secret uuid of this device as "Authorization: Bearer <uuid>"');
  }
  return createHash('sha256').update(token.data).digest('hex');
}

export function requireActive<Member extends { removed: Flag }>(member: Member | undefined): Member {
  if (!member) throw new ApiError(401, 'unknown_member', 'This device is not a member of a family on this server');
  if (member.removed) throw new ApiError(401, 'removed', 'This device is no longer a member of the family');
  return member;
}

/** Reads the caller's family, checking in the same statement that they have not been removed meanwhile. */
export async function familyOf(trx: Queries, caller: Caller): Promise<FamilyRow> {
  const row = await trx
    .selectFrom('members')
    .innerJoin('families', 'families.id', 'members.familyId')
    .selectAll('families')
    .select('members.removed')
    .where('members.familyId', '=', caller.familyId)
    .where('members.id', '=', caller.memberId)
    .executeTakeFirst();
  const { removed, ...family } = requireActive(row);
  return family;
}

/** Runs before the body is read, so that strangers cost next to nothing. */
export function authenticate({ database }: Context) {
  return async (request: FastifyRequest): Promise<void> => {
    const member = await database.queries
      .selectFrom('members')
      .select(['familyId', 'id', 'removed'])
      .where('tokenHash', '=', tokenHashOf(request))
      .executeTakeFirst();
    const { familyId, id: memberId } = requireActive(member);
    const named = (request.params as { familyId?: string }).familyId;
    if (named !== undefined && named.toLowerCase() !== familyId) throw forbidden('That is not your family');
    request.caller = { familyId, memberId };
  };
}
