/** What must never count again: codes, the hashes of tokens and recovery links, and annulled removals. */
import { sql } from 'kysely';
import type { Queries } from '../database/tables';
import type { FamilyChange } from './family-change';

const HASH_LENGTH = 64;

type Secrets = (string | null)[];

export async function retiredAmong({ trx, family }: FamilyChange, secrets: Secrets): Promise<Set<string>> {
  const ids = secrets.filter((secret) => secret !== null);
  if (ids.length === 0) return new Set();
  const found = trx.selectFrom('retiredSecrets').select('id').where('familyId', '=', family.id).where('id', 'in', ids);
  return new Set((await found.execute()).map((row) => row.id));
}

export async function retireSecrets(change: FamilyChange, secrets: Secrets): Promise<void> {
  const known = await retiredAmong(change, secrets);
  const ids = secrets.filter((secret) => secret !== null).filter((secret) => !known.has(secret));
  if (ids.length === 0) return;
  const retiredAt = change.stampRoster();
  const rows = ids.map((id) => ({ id, familyId: change.family.id, retiredAt }));
  await change.trx.insertInto('retiredSecrets').values(rows).execute();
}

/** Outlasts an erased family, tied to nothing, so that a phone which was away can still be told that it is out. */
export async function retireAllTokens(change: FamilyChange): Promise<void> {
  const { trx, family } = change;
  const tokens = trx.selectFrom('members').where('familyId', '=', family.id).where('tokenHash', 'is not', null);
  const retired = trx.selectFrom('retiredSecrets').where('familyId', '=', family.id);
  for (const ids of [tokens.select('tokenHash'), retired.select('id').where(sql`length(id)`, '=', HASH_LENGTH)]) {
    await trx
      .insertInto('retiredSecrets')
      .columns(['id', 'familyId', 'retiredAt'])
      .expression(sql`select *, '', 0 from ${ids} as hashes where true`)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  await trx.deleteFrom('retiredSecrets').where('familyId', '=', family.id).execute();
}

export async function isRetired(queries: Queries, tokenHash: string): Promise<boolean> {
  const found = queries.selectFrom('retiredSecrets').select('id').where('id', '=', tokenHash);
  return (await found.executeTakeFirst()) !== undefined;
}
