import { randomUUID } from 'node:crypto';
import { recoverBody } from '@potty/core/access-api';
import { createFamilyBody, joinFamilyBody, type membershipReply, type MovedMember } from '@potty/core/api';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type * as z from 'zod';
import type { Context } from '../context';
import type { FamilyRow, MemberRow, Queries } from '../database/tables';
import { familyOf, holderOf, tokenHashOf } from '../http/auth';
import { ApiError, parse } from '../http/errors';
import { NEW_FAMILIES, writeWithinLimit, WRONG_CODES, WRONG_CODES_OF_DEVICE, type Limit } from '../http/rate-limits';
import { serverStamp, showFamily, showMember } from '../http/replies';
import { positionOf, requireNothingLost } from '../rollback/positions';
import { regenerateCode, unusedCode } from './codes';
import { changeFamily, FamilyChange, lockFamily } from './family-change';
import { addMember, admitMember, familiesAwaiting, makeCreator } from './member-rows';
import { recoverMember } from './recovery';
import { findRow } from './rows';
import { seedSpots } from './spots';

/** Room for the members of a family that moves here. */
const MAX_MOVING_BYTES = 2 ** 15;

interface Membership {
  family: FamilyRow;
  member: MemberRow;
}

interface Newcomer {
  tokenHash: string;
  displayName: string;
  address: string;
  /** The members of a family that moves here from another server, the newcomer among them. */
  movedMembers?: MovedMember[];
}

async function findMembership(queries: Queries, tokenHash: string): Promise<Membership | undefined> {
  const member = await holderOf(queries, tokenHash);
  if (!member) return undefined;
  return { member, family: await familyOf(queries, { familyId: member.familyId, memberId: member.id }) };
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

async function createFamily(context: Context, newcomer: Newcomer): Promise<Membership> {
  const { tokenHash, displayName, address, movedMembers } = newcomer;
  const existing = await findMembership(context.database.queries, tokenHash);
  if (existing) return existing;

  return writeWithinLimit(context, NEW_FAMILIES, address, async (trx, announce, count) => {
    await count();
    const family: FamilyRow = {
      id: randomUUID(),
      code: await unusedCode(trx),
      createdAt: context.now(),
      createdBy: '',
      creatorSince: 0,
      movedBy: null,
      mark: '',
      epoch: '',
      restoredAt: null,
      lastChangeAt: 0,
      rosterChangedAt: 0,
      nextSerial: 0,
      erasing: 0,
    };
    await trx.insertInto('families').values(family).execute();
    const change = new FamilyChange(trx, family, family.createdAt);
    for (const { deviceHash, ...moved } of movedMembers ?? []) {
      await addMember(change, { ...moved, joinedAt: Math.min(moved.joinedAt, change.now), awaitedDevice: deviceHash });
    }
    const member = await admitMember(change, { displayName, tokenHash, joinedWithCode: null });
    makeCreator(change, member.id);
    // A log that moves here brings its own spots.
    if (movedMembers) change.family.movedBy = member.id;
    else await seedSpots(change);
    await change.finish(announce);
    return { family: change.family, member };
  });
}

async function joinFamily(context: Context, newcomer: Newcomer, code: string): Promise<Membership> {
  const { tokenHash, displayName, address } = newcomer;
  const existing = await findMembership(context.database.queries, tokenHash);
  if (existing && [existing.family.code, existing.member.joinedWithCode].includes(code)) return existing;

  const tryCode = (limit: Limit, caller: string, among?: string[]): Promise<Membership | undefined> =>
    writeWithinLimit(context, limit, caller, async (trx, announce, count) => {
      const family = await lockFamily(trx, 'code', code);
      if (!family || (among && !among.includes(family.id))) {
        // Throwing here would roll the count back.
        await count();
        return undefined;
      }
      if (existing) throw new ApiError(409, 'already_member', 'Leave your family before joining another');
      const change = new FamilyChange(trx, family, context.now());
      const member = await admitMember(change, { displayName, tokenHash, joinedWithCode: code });
      // After a rollback, everyone whom the database knew may have left.
      if ((await findRow(change, 'members', family.createdBy))?.removedBy) makeCreator(change, member.id);
      await change.finish(announce);
      return { family: change.family, member };
    });

  const joined = await tryCode(WRONG_CODES, address).catch(async (error: unknown) => {
    if (!(error instanceof ApiError && error.status === 429)) throw error;
    // A neighbour's guesses must not keep a member whom a rollback lost out of their own family.
    const own = await familiesAwaiting(context.database.queries, tokenHash);
    if (own.length === 0) throw error;
    return tryCode(WRONG_CODES_OF_DEVICE, tokenHash, own);
  });
  if (!joined) throw new ApiError(404, 'code_not_found', 'Code not found');
  return joined;
}

/** The calls open to a token that belongs to no family yet. */
export function newcomerRoutes(app: FastifyInstance, context: Context): void {
  function show({ family, member }: Membership): z.input<typeof membershipReply> {
    return { family: showFamily(family), member: showMember(member), ...serverStamp(context, family) };
  }

  /** A phone that comes back first hands in its receipt, which keeps its place. */
  const onRequest = (request: FastifyRequest): Promise<void> =>
    requireNothingLost(context.database.queries, positionOf(context.identity, request));

  app.post('/families', { onRequest, bodyLimit: MAX_MOVING_BYTES }, async (request) => {
    const newcomer = { tokenHash: tokenHashOf(request), address: request.ip, ...parse(createFamilyBody, request.body) };
    return show(await againIfRaced(() => createFamily(context, newcomer)));
  });

  app.post('/families/join', { onRequest }, async (request) => {
    const newcomer = { tokenHash: tokenHashOf(request), address: request.ip, ...parse(joinFamilyBody, request.body) };
    return show(await againIfRaced(() => joinFamily(context, newcomer, newcomer.code)));
  });

  app.post('/families/recover', { onRequest }, async (request) => {
    const { secret } = parse(recoverBody, request.body);
    return show(await againIfRaced(() => recoverMember(context, tokenHashOf(request), secret)));
  });
}

export function familyRoutes(app: FastifyInstance, context: Context): void {
  app.post('/families/:familyId/code', async (request) => ({
    code: await changeFamily(context, request.caller, regenerateCode),
  }));
}
