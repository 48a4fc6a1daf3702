import { id, renameMemberBody } from '@potty/core/api';
import type { FastifyInstance } from 'fastify';
import * as z from 'zod';
import type { Context } from '../context';
import { flag, type MemberRow } from '../database/tables';
import type { Housekeeper } from '../housekeeper';
import { forbidden, notFound, parse } from '../http/errors';
import { showMember } from '../http/replies';
import { regenerateCode } from './codes';
import { endFamily } from './erasing';
import { changeFamily, type FamilyChange } from './family-change';
import { findRow } from './rows';

const memberParams = z.object({ memberId: id });

/** Without a token, the member is a former one: only a name for old entries. */
export async function addMember(
  change: FamilyChange,
  person: Pick<MemberRow, 'id' | 'displayName' | 'tokenHash' | 'joinedWithCode'>,
): Promise<MemberRow> {
  const stamp = change.stampRoster();
  const member: MemberRow = {
    ...person,
    familyId: change.family.id,
    joinedAt: change.now,
    removed: flag(person.tokenHash === null),
    seniority: stamp,
    changedAt: stamp,
  };
  await change.trx.insertInto('members').values(member).execute();
  return member;
}

async function requireMember(change: FamilyChange, memberId: string): Promise<MemberRow> {
  const member = await findRow(change, 'members', memberId);
  if (!member) throw notFound('Your family has no such member');
  return member;
}

async function updateMember(change: FamilyChange, memberId: string, values: Partial<MemberRow>): Promise<void> {
  await change.trx
    .updateTable('members')
    .set({ ...values, changedAt: change.stampRoster() })
    .where('familyId', '=', change.family.id)
    .where('id', '=', memberId)
    .execute();
}

async function endMembership(change: FamilyChange, memberId: string): Promise<void> {
  await updateMember(change, memberId, { removed: 1 });
  change.removedMemberId = memberId;
}

async function leave(change: FamilyChange, memberId: string): Promise<void> {
  const { trx, family } = change;
  await endMembership(change, memberId);
  const longestStanding = await trx
    .selectFrom('members')
    .select('id')
    .where('familyId', '=', family.id)
    .where('removed', '=', 0)
    .orderBy('seniority')
    .limit(1)
    .executeTakeFirst();
  if (!longestStanding) await endFamily(change);
  else if (family.createdBy === memberId) family.createdBy = longestStanding.id;
}

async function remove(change: FamilyChange, memberId: string): Promise<void> {
  if ((await requireMember(change, memberId)).removed) return;
  await endMembership(change, memberId);
  // Otherwise they could join again at once.
  await regenerateCode(change);
}

export function memberRoutes(app: FastifyInstance, context: Context, housekeeper: Housekeeper): void {
  app.patch('/members/:memberId', async (request) => {
    const { memberId } = parse(memberParams, request.params);
    if (memberId !== request.caller.memberId) throw forbidden('You can change only your own name');
    const { displayName } = parse(renameMemberBody, request.body);
    return changeFamily(context, request.caller, async (change) => {
      const member = await requireMember(change, memberId);
      if (member.displayName !== displayName) await updateMember(change, memberId, { displayName });
      return showMember({ ...member, displayName });
    });
  });

  app.delete('/members/:memberId', async (request, reply) => {
    const { memberId } = parse(memberParams, request.params);
    const { caller } = request;
    await changeFamily(context, caller, async (change) => {
      if (memberId === caller.memberId) return leave(change, memberId);
      if (change.family.createdBy !== caller.memberId) throw forbidden("Only the family's creator can remove a member");
      return remove(change, memberId);
    });
    housekeeper.wake();
    return reply.code(204).send();
  });
}
