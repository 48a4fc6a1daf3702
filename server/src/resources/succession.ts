/** When each phone was last heard from, and how the creator's role passes on without the creator leaving. */
import { creatorBody, type phonesReply } from '@potty/core/access-api';
import { roleOpensAt, SILENT_DAYS } from '@potty/core/succession';
import type { FastifyInstance } from 'fastify';
import type * as z from 'zod';
import type { Context } from '../context';
import type { MemberRow } from '../database/tables';
import { familyOf } from '../http/auth';
import { forbidden, notFound, parse } from '../http/errors';
import { iso, showFamily } from '../http/replies';
import { changeFamily } from './family-change';
import { makeCreator } from './member-rows';
import { findRow, type FamilyView } from './rows';

const MAX_PHONES_LISTED = 1000;

function longestStanding({ trx, family }: FamilyView, count: number): Promise<MemberRow[]> {
  const present = trx.selectFrom('members').selectAll().where('familyId', '=', family.id).where('removed', '=', 0);
  return present.orderBy('seniority').limit(count).execute();
}

/** A server that went back in time, or noted no calls before an upgrade, knows of no silence before then. */
async function creatorSilentSince(view: FamilyView): Promise<number> {
  const creator = await findRow(view, 'members', view.family.createdBy);
  const { listeningSince } = await view.trx.selectFrom('server').select('listeningSince').executeTakeFirstOrThrow();
  const times = [creator?.joinedAt, creator?.lastHeardAt, view.family.restoredAt, listeningSince];
  return Math.max(...times.map((time) => time ?? 0));
}

async function canTakeRole(view: FamilyView, memberId: string, now: number): Promise<boolean> {
  const heir = (await longestStanding(view, 2)).find(({ id }) => id !== view.family.createdBy);
  return heir?.id === memberId && now >= roleOpensAt(await creatorSilentSince(view));
}

export function successionRoutes(app: FastifyInstance, context: Context): void {
  app.get('/families/:familyId/phones', ({ caller }) =>
    context.database.read(async (trx): Promise<z.input<typeof phonesReply>> => {
      const view = { trx, family: await familyOf(trx, caller) };
      const members = await longestStanding(view, MAX_PHONES_LISTED);
      return {
        phones: members.map(({ id, lastHeardAt }) => ({
          memberId: id,
          lastHeardAt: lastHeardAt ? iso(lastHeardAt) : null,
        })),
        hasRecoveryLink: Boolean((await findRow(view, 'members', caller.memberId))?.recoveryHash),
        canTakeRole: await canTakeRole(view, caller.memberId, context.now()),
        serverTime: iso(context.now()),
      };
    }),
  );

  app.put('/families/:familyId/creator', async ({ caller, body }) => {
    const { memberId } = parse(creatorBody, body);
    return changeFamily(context, caller, async (change) => {
      const isAllowed =
        [caller.memberId, memberId].includes(change.family.createdBy) ||
        (memberId === caller.memberId && (await canTakeRole(change, memberId, change.now)));
      if (!isAllowed) {
        throw forbidden(
          `Only the creator can hand the role over. The longest-standing member can take it once the creator's phone has been silent for ${SILENT_DAYS} days`,
        );
      }
      if ((await findRow(change, 'members', memberId))?.removed !== 0) throw notFound('Your family has no such member');
      makeCreator(change, memberId);
      return showFamily(change.family);
    });
  });
}
