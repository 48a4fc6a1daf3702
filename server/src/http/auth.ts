import { createHash, randomBytes } from 'node:crypto';
import { id } from '@potty/core/api';
import { LAST_HEARD_STEP } from '@potty/core/succession';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../context';
import type { FamilyRow, Flag, MemberRow, Queries } from '../database/tables';
import { isRetired } from '../resources/retired-secrets';
import { positionOf, requireInHistory, requireNothingLost, type Position } from '../rollback/positions';
import { ApiError, forbidden } from './errors';

export interface Caller {
  familyId: string;
  memberId: string;
  /** The token that the request came with. A recovery can put it out while the request is under way. */
  tokenHash?: string;
  position?: Position;
}

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the routes that only members can call. */
    caller: Caller;
  }
  interface FastifyContextConfig {
    /** For a route that takes something in the token's place. */
    findTokenHash?: (request: FastifyRequest) => Promise<string>;
  }
}

export const newSecret = (): string => randomBytes(16).toString('hex');
export const hashOf = (secret: string): string => createHash('sha256').update(secret).digest('hex');

const removed = (): ApiError => new ApiError(401, 'removed', 'This device is no longer a member of the family');

export function bearerOf(request: FastifyRequest): string | undefined {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
}

export function tokenHashOf(request: FastifyRequest): string {
  const token = id.safeParse(bearerOf(request));
  if (!token.success) {
    throw new ApiError(401, 'unknown_member', 'Send the secret uuid of this device as "Authorization: Bearer <uuid>"');
  }
  return hashOf(token.data);
}

function requireActive<Member extends { removed: Flag }>(member: Member | undefined): Member {
  if (!member) throw new ApiError(401, 'unknown_member', 'This device is not a member of a family on this server');
  if (member.removed) throw removed();
  return member;
}

/** The member who holds a token. Throws if it has been put out. */
export async function holderOf(queries: Queries, tokenHash: string): Promise<MemberRow | undefined> {
  const member = await queries.selectFrom('members').selectAll().where('tokenHash', '=', tokenHash).executeTakeFirst();
  if (member ? member.removed : await isRetired(queries, tokenHash)) throw removed();
  return member;
}

/** Reads the caller's family, checking in the same transaction that neither they nor what they saw are gone. */
export async function familyOf(trx: Queries, caller: Caller): Promise<FamilyRow> {
  const row = await trx
    .selectFrom('members')
    .innerJoin('families', 'families.id', 'members.familyId')
    .selectAll('families')
    .select(['members.removed', 'members.tokenHash'])
    .where('members.familyId', '=', caller.familyId)
    .where('members.id', '=', caller.memberId)
    .executeTakeFirst();
  if (row) await requireInHistory(trx, row, caller.position);
  const { removed: _, tokenHash, ...family } = requireActive(row);
  if (caller.tokenHash && caller.tokenHash !== tokenHash) throw removed();
  return family;
}

async function noteCall({ database, now }: Context, { familyId, id, lastHeardAt }: MemberRow): Promise<void> {
  if (lastHeardAt && Math.abs(now() - lastHeardAt) < LAST_HEARD_STEP) return;
  await database.write((trx) =>
    trx
      .updateTable('members')
      .set({ lastHeardAt: now() })
      .where('familyId', '=', familyId)
      .where('id', '=', id)
      .execute(),
  );
}

async function findCaller(queries: Queries, tokenHash: string, position?: Position): Promise<MemberRow> {
  try {
    return requireActive(await holderOf(queries, tokenHash));
  } catch (error) {
    if (error instanceof ApiError) await requireNothingLost(queries, position);
    throw error;
  }
}

/** Runs before the body is read, so that strangers cost next to nothing. */
export function authenticate(context: Context) {
  return async (request: FastifyRequest): Promise<void> => {
    const tokenHash = await (request.routeOptions.config.findTokenHash ?? tokenHashOf)(request);
    const position = positionOf(context.identity, request);
    const member = await findCaller(context.database.queries, tokenHash, position);
    const { familyId, id: memberId } = member;
    const named = (request.params as { familyId?: string }).familyId;
    if (named !== undefined && named.toLowerCase() !== familyId) throw forbidden('That is not your family');
    request.caller = { familyId, memberId, tokenHash, position };
    // A full disk must not stop a family from reading its log.
    await noteCall(context, member).catch(() => undefined);
  };
}
