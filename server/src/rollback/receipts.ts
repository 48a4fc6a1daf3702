/** A receipt is the server's sealed account of who is in a family. Phones keep it, and hand it back after a rollback. */
import type { FamilyRow, MemberRow, Queries } from '../database/tables';
import type { Signer } from './signer';

/** A receipt holds those that changed last, so that it always fits one request. */
const MAX_MEMBERS = 500;
const MAX_RETIRED_SECRETS = 500;

const MEMBER_COLUMNS = [
  'id',
  'displayName',
  'namedAt',
  'joinedAt',
  'seniority',
  'removed',
  'removedBy',
  'tokenHash',
  'recoveryHash',
  'awaitedDevice',
  'changedAt',
] as const;

export type ListedMember = Pick<MemberRow, (typeof MEMBER_COLUMNS)[number]>;

type ListedFamily = Pick<FamilyRow, 'id' | 'mark' | 'code' | 'createdBy' | 'creatorSince' | 'lastChangeAt'>;

export interface Receipt extends ListedFamily {
  /** Last changed first. */
  members: ListedMember[];
  retired: string[];
}

export async function issueReceipt(trx: Queries, signer: Signer, family: FamilyRow): Promise<string> {
  const { id, mark, code, createdBy, creatorSince, lastChangeAt } = family;
  const members = await trx
    .selectFrom('members')
    .select(MEMBER_COLUMNS)
    .where('familyId', '=', id)
    .orderBy('changedAt', 'desc')
    .limit(MAX_MEMBERS)
    .execute();
  const secrets = await trx
    .selectFrom('retiredSecrets')
    .select('id')
    .where('familyId', '=', id)
    .orderBy('retiredAt', 'desc')
    .limit(MAX_RETIRED_SECRETS)
    .execute();
  const retired = secrets.map((secret) => secret.id);
  const receipt: Receipt = { id, mark, code, createdBy, creatorSince, lastChangeAt, members, retired };
  return signer.seal(JSON.stringify(receipt));
}

/** Undefined unless this server issued it to this family. */
export function openReceipt(signer: Signer, familyId: string, sealed: string): Receipt | undefined {
  const text = signer.unseal(sealed);
  const receipt = text === undefined ? undefined : (JSON.parse(text) as Receipt);
  return receipt?.id === familyId ? receipt : undefined;
}

/** A member who last changed before this stamp may be missing from the receipt only for lack of room. */
export function completeFrom({ members }: Receipt): number {
  return members[MAX_MEMBERS - 1]?.changedAt ?? 0;
}
