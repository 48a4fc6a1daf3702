import { leaveQuery } from '@potty/core/access-api';
import { id, renameMemberBody } from '@potty/core/api';
import type { FastifyInstance } from 'fastify';
import * as z from 'zod';
import type { Context } from '../context';
import type { MemberRow } from '../database/tables';
import type { Housekeeper } from '../housekeeper';
import { ApiError, forbidden, notFound, parse } from '../http/errors';
import { showMember } from '../http/replies';
import { regenerateCode } from './codes';
import { endFamily } from './erasing';
import { changeFamily, type FamilyChange } from './family-change';
import { deviceHashOf, findHeir, makeCreator, updateMember } from './member-rows';
import { findRow } from './rows';

const memberParams = z.object({ memberId: id });

export async function requireMember(change: FamilyChange, memberId: string): Promise<MemberRow> {
  const member = await findRow(change, 'members', memberId);
  if (!member) throw notFound('Your family has no such member');
  return member;
}

async function endMembership(change: FamilyChange, member: MemberRow, removedBy: string): Promise<void> {
  await updateMember(change, member, { removed: 1, removedBy, awaitedDevice: null });
}

async function leave(change: FamilyChange, memberId: string, unlessLast: boolean): Promise<void> {
  await endMembership(change, await requireMember(change, memberId), memberId);
  const heir = await findHeir(change);
  if (!heir || heir.removed) {
    if (unlessLast)
      throw new ApiError(409, 'last_member', "You are the last member, so leaving erases the family's log");
    await endFamily(change);
  } else if (change.family.createdBy === memberId) makeCreator(change, heir.id);
}

/** A phone that a rollback lost may have joined afresh before anyone brought back its first membership. */
async function sameDevice({ trx, family }: FamilyChange, { awaitedDevice }: MemberRow): Promise<MemberRow[]> {
  if (!awaitedDevice) return [];
  const present = trx.selectFrom('members').selectAll().where('familyId', '=', family.id).where('removed', '=', 0);
  return (await present.execute()).filter((one) => one.id !== family.createdBy && deviceHashOf(one) === awaitedDevice);
}

async function remove(change: FamilyChange, memberId: string): Promise<void> {
  const member = await requireMember(change, memberId);
  if (member.removedBy) return;
  for (const one of [member, ...(await sameDevice(change, member))]) {
    await endMembership(change, one, change.family.createdBy);
  }
  // Otherwise they could join again at once.
  await regenerateCode(change);
}

export function memberRoutes(app: FastifyInstance, context: Context, housekeeper: Housekeeper): void {
  app.patch('/members/:memberId', async (request) => {
    const { memberId } = parse(memberParams, request.params);
    if (memberId !== request.caller.memberId) throw forbidden('You can change only your own name');
    const { displayName } = parse(renameMemberBody, request.body);
    return changeFamily(context, request.caller, async (change) =>
      showMember(await updateMember(change, await requireMember(change, memberId), { displayName })),
    );
  });

  app.delete('/members/:memberId', async (request, reply) => {
    const { memberId } = parse(memberParams, request.params);
    const { unlessLast } = parse(leaveQuery, request.query);
    const { caller } = request;
    await changeFamily(context, caller, async (change) => {
      if (memberId === caller.memberId) return leave(change, memberId, unlessLast);
      if (change.family.createdBy !== caller.memberId) throw forbidden("Only the family's creator can remove a member");
      return remove(change, memberId);
    });
    housekeeper.wake();
    return reply.code(204).send();
  });
}
