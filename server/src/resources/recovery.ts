/** A recovery link moves a membership to a new phone. Its secret is too long to guess, so no limit by address applies. */
import type { recoveryLinkReply } from '@potty/core/access-api';
import type { FastifyInstance } from 'fastify';
import type * as z from 'zod';
import type { Context } from '../context';
import type { FamilyRow, MemberRow, Queries } from '../database/tables';
import { familyOf, hashOf, holderOf, newSecret } from '../http/auth';
import { ApiError } from '../http/errors';
import { regenerateCode } from './codes';
import { changeFamily, FamilyChange, lockFamily } from './family-change';
import { updateMember } from './member-rows';
import { requireMember } from './members';

async function ownerOf(queries: Queries, recoveryHash: string): Promise<MemberRow> {
  const owner = await queries
    .selectFrom('members')
    .selectAll()
    .where('recoveryHash', '=', recoveryHash)
    .where('removed', '=', 0)
    .executeTakeFirst();
  if (owner) return owner;
  const message =
    'This recovery link was used or replaced, or is not for this server. Join with the family code instead';
  throw new ApiError(404, 'link_not_found', message);
}

export async function recoverMember(
  { database, now }: Context,
  tokenHash: string,
  secret: string,
): Promise<{ family: FamilyRow; member: MemberRow }> {
  const recoveryHash = hashOf(secret);
  const caller = await holderOf(database.queries, tokenHash);
  const isRepeat = caller?.joinedWithCode === recoveryHash;
  const { familyId, id: memberId } = isRepeat ? caller : await ownerOf(database.queries, recoveryHash);
  if (caller && caller.familyId !== familyId) {
    throw new ApiError(409, 'already_member', 'This link is for another family. Leave yours in Settings first');
  }
  if (caller && caller.id !== memberId) {
    throw new ApiError(409, 'other_member', 'This phone is in the family as another member. Leave as that one first');
  }
  if (caller) return { family: await familyOf(database.queries, { familyId, memberId }), member: caller };

  return database.write(async (trx, announce) => {
    const family = await lockFamily(trx, 'id', familyId);
    // Asked again under the lock, so that only one of two phones gets in.
    const owner = await ownerOf(trx, recoveryHash);
    const change = new FamilyChange(trx, family!, now());
    const moved = { tokenHash, recoveryHash: null, joinedWithCode: recoveryHash, lastHeardAt: change.now };
    const member = await updateMember(change, owner, moved);
    // Whoever has the old phone could read the code on it.
    await regenerateCode(change);
    await change.finish(announce);
    return { family: change.family, member };
  });
}

export function recoveryLinkRoutes(app: FastifyInstance, context: Context): void {
  app.post('/recovery-link', async ({ caller }): Promise<z.input<typeof recoveryLinkReply>> => {
    const secret = newSecret();
    await changeFamily(context, caller, async (change) =>
      updateMember(change, await requireMember(change, caller.memberId), { recoveryHash: hashOf(secret) }),
    );
    return { secret };
  });
}
