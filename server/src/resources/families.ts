import { randomUUID } from 'node:crypto';
import { createFamilyBody, joinFamilyBody, type membershipReply } from '@potty/core/api';
import type { FastifyInstance } from 'fastify';
import type * as z from 'zod';
import type { Context } from '../context';
import type { FamilyRow, MemberRow, Queries } from '../database/tables';
import { familyOf, requireActive, tokenHashOf } from '../http/auth';
import { ApiError, parse } from '../http/errors';
import { NEW_FAMILIES, writeWithinLimit, WRONG_CODES } from '../http/rate-limits';
import { serverStamp, showFamily, showMember } from '../http/replies';
import { regenerateCode, unusedCode } from './codes';
import { changeFamily, FamilyChange, lockFamily } from './family-change';
import { addMember } from './members';
import { seedSpots } from './spots';

interface Membership {
  family: FamilyRow;
  member: MemberRow;
}

interface Newcomer {
  tokenHash: string;
  displayName: string;
  address: string;
}

async function findMembership(queries: Queries, tokenHash: string): Promise<Membership | undefined> {
  const member = await queries.selectFrom('members').selectAll().where('tokenHash', '=', tokenHash).executeTakeFirst();
  if (!member) return undefined;
  return { member, family: await familyOf(queries, { familyId: requireActive(member).familyId, memberId: member.id }) };
}

/** A request can race its own repeat. The loser breaks a unique key, and then finds what the winner made. */
async function againIfRaced<T>(attempt: () => Promise<T>): Promise<T> {
  try {
    return await attempt();
  } catch (error) {
    const { code } = error as { code?: string };
    if (code !== '23505' && code !== 'SQLITE_CONSTRAINT_UNIQUE') throw error;
    return attempt();
  }
}

async function createFamily(context: Context, { tokenHash, displayName, address }: Newcomer): Promise<Membership> {
  const existing = await findMembership(context.database.queries, tokenHash);
  if (existing) return existing;

  return writeWithinLimit(context, NEW_FAMILIES, address, async (trx, announce, count) => {
    await count();
    const family: FamilyRow = {
      id: randomUUID(),
      code: await unusedCode(trx),
      createdAt: context.now(),
      createdBy: randomUUID(),
      lastChangeAt: 0,
      rosterChangedAt: 0,
      nextSerial: 0,
      erasing: 0,
    };
    await trx.insertInto('families').values(family).execute();
    const change = new FamilyChange(trx, family, family.createdAt);
    const member = await addMember(change, { id: family.createdBy, displayName, tokenHash, joinedWithCode: null });
    await seedSpots(change);
    await change.finish(announce);
    return { family, member };
  });
}

async function joinFamily(context: Context, newcomer: Newcomer, code: string): Promise<Membership> {
  const { tokenHash, displayName, address } = newcomer;
  const existing = await findMembership(context.database.queries, tokenHash);
  if (existing && [existing.family.code, existing.member.joinedWithCode].includes(code)) return existing;

  const joined = await writeWithinLimit(context, WRONG_CODES, address, async (trx, announce, count) => {
    const family = await lockFamily(trx, 'code', code);
    if (!family) {
      // Throwing here would roll the count back.
      await count();
      return undefined;
    }
    if (existing) throw new ApiError(409, 'already_member', 'Leave your family before joining another');
    const change = new FamilyChange(trx, family, context.now());
    const member = await addMember(change, { id: randomUUID(), displayName, tokenHash, joinedWithCode: code });
    await change.finish(announce);
    return { family, member };
  });
  if (!joined) throw new ApiError(404, 'code_not_found', 'Code not found');
  return joined;
}

/** The two calls open to a token that belongs to no family yet. */
export function newcomerRoutes(app: FastifyInstance, context: Context): void {
  function show({ family, member }: Membership): z.input<typeof membershipReply> {
    return { family: showFamily(family), member: showMember(member), ...serverStamp(context) };
  }

  app.post('/families', async (request) => {
    const newcomer = { tokenHash: tokenHashOf(request), address: request.ip, ...parse(createFamilyBody, request.body) };
    return show(await againIfRaced(() => createFamily(context, newcomer)));
  });

  app.post('/families/join', async (request) => {
    const newcomer = { tokenHash: tokenHashOf(request), address: request.ip, ...parse(joinFamilyBody, request.body) };
    return show(await againIfRaced(() => joinFamily(context, newcomer, newcomer.code)));
  });
}

export function familyRoutes(app: FastifyInstance, context: Context): void {
  app.post('/families/:familyId/code', async (request) => ({
    code: await changeFamily(context, request.caller, regenerateCode),
  }));
}
