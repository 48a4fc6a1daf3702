/**
 * Each commit gives its family a new random mark, and a phone's position names the last mark that it saw. A database
 * that went back in time lacks that mark for good, however much is written to it afterwards.
 */
import { POSITION_HEADER } from '@potty/core/rollback';
import type { FastifyRequest } from 'fastify';
import type { Identity } from '../database/identity';
import type { FamilyRow, Queries } from '../database/tables';
import { ApiError } from '../http/errors';

export interface Position {
  familyId: string;
  epoch: string;
  mark: string;
  /** False for a forgery, and when the database is from before it had its secret. */
  isSigned: boolean;
}

export function epochOf({ epoch }: Identity, family: FamilyRow): string {
  return family.epoch ? `${epoch}_${family.epoch}` : epoch;
}

export function showPosition(identity: Identity, family: FamilyRow): string {
  const position = [family.id, epochOf(identity, family), family.mark].join('.');
  return `${position}.${identity.signer.sign(`position ${position}`)}`;
}

export function positionOf({ signer }: Identity, request: FastifyRequest): Position | undefined {
  const header = request.headers[POSITION_HEADER];
  if (!header) return undefined;
  const [familyId = '', epoch = '', mark = '', signature] = String(header).split('.');
  return { familyId, epoch, mark, isSigned: signer.hasSigned(`position ${familyId}.${epoch}.${mark}`, signature) };
}

export async function isInHistory(trx: Queries, family: FamilyRow, { mark }: { mark: string }): Promise<boolean> {
  if (mark === family.mark) return true;
  const earlier = trx.selectFrom('marks').select('id').where('familyId', '=', family.id).where('id', '=', mark);
  return (await earlier.executeTakeFirst()) !== undefined;
}

export async function requireInHistory(trx: Queries, family: FamilyRow, position?: Position): Promise<void> {
  if (position?.familyId !== family.id || (await isInHistory(trx, family, position))) return;
  throw new ApiError(409, 'rolled_back', 'The server has lost changes that this device saw. Sync, then try again');
}

/** Before a caller is turned away: the changes that would let them in may be the ones that were lost. */
export async function requireNothingLost(queries: Queries, position?: Position): Promise<void> {
  if (!position?.isSigned) return;
  const named = queries.selectFrom('families').selectAll().where('id', '=', position.familyId);
  const family = await named.whereRef('code', '!=', 'id').executeTakeFirst();
  if (family) await requireInHistory(queries, family, position);
}
