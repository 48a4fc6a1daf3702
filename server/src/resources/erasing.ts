/**
 * Erasing years of entries at once would hold up every other family on SQLite. So the transaction that deletes a dog or
 * a family takes only the first step, and sets the family's `erasing` flag if more remain. The housekeeper takes those,
 * and no client sees what is left meanwhile.
 */
import { sql, type ExpressionBuilder, type ExpressionWrapper, type SqlBool } from 'kysely';
import type { Context } from '../context';
import { flag, type Tables } from '../database/tables';
import { storeEntries } from './entry-rows';
import { FamilyChange, lockFamily } from './family-change';
import { retireAllTokens } from './retired-secrets';

export const ROWS_PER_STEP = 250;

/** Matches the entries that a deleted dog took with it, but that no step has reached yet. */
export function isLeftover(familyId: string) {
  return (entry: ExpressionBuilder<Tables, 'entries'>): ExpressionWrapper<Tables, 'entries', SqlBool> => {
    const deletedDogs = entry
      .selectFrom('dogs')
      .select('dogs.id')
      .where('dogs.familyId', '=', familyId)
      .where('dogs.deletedAt', 'is not', null);
    return entry.and([entry('dogId', 'in', deletedDogs), entry('moved', '=', 0).or('deleted', '=', 0)]);
  };
}

/**
 * Drops the leftovers among `ids`, or one step's worth of any, and counts them. Phones drop a dog's entries on seeing
 * its `deletedAt`, which misses those that they hold under another dog. So an entry that was ever moved stays, as a
 * delete marker.
 */
export async function dropLeftovers(change: FamilyChange, ids?: string[]): Promise<number> {
  const { trx, family } = change;
  const all = trx.selectFrom('entries').selectAll().where('familyId', '=', family.id).where(isLeftover(family.id));
  const leftovers = await (ids ? all.where('id', 'in', ids) : all.limit(ROWS_PER_STEP)).execute();

  const moved = leftovers.filter((entry) => entry.moved);
  await storeEntries(
    trx,
    moved.map((entry) => ({ ...entry, deleted: 1, note: null, changedAt: change.stamp() })),
  );

  const dropped = leftovers.filter((entry) => !entry.moved).map((entry) => entry.id);
  if (dropped.length > 0) {
    const kept = ['familyId', 'id', 'serial', 'loggedBy', 'updatedAt'] as const;
    const rows = trx.selectFrom('entries').select(kept).where('familyId', '=', family.id).where('id', 'in', dropped);
    await trx.insertInto('droppedEntries').columns(kept).expression(rows).execute();
    await trx.deleteFrom('entries').where('familyId', '=', family.id).where('id', 'in', dropped).execute();
  }
  return leftovers.length;
}

/** Deletes one step's worth of a family's rows, and counts them. */
async function deleteSome({ trx, family }: FamilyChange): Promise<number> {
  let count = 0;
  // Entries lie on disk in about the order of their stamps, so a step in that order rewrites the fewest pages.
  for (const [table, order] of [
    ['entries', 'changedAt'],
    ['droppedEntries', 'id'],
    ['marks', 'id'],
  ] as const) {
    const some = trx
      .selectFrom(table)
      .select('id')
      .where('familyId', '=', family.id)
      .orderBy(order)
      .limit(ROWS_PER_STEP - count);
    const result = await trx
      .deleteFrom(table)
      .where('familyId', '=', family.id)
      .where('id', 'in', some)
      .executeTakeFirst();
    count += Number(result.numDeletedRows);
  }
  if (count < ROWS_PER_STEP) await trx.deleteFrom('families').where('id', '=', family.id).execute();
  return count;
}

/** Erases some entries of the family's deleted dogs, or some of everything if the family has ended. */
export async function takeErasingStep(change: FamilyChange): Promise<void> {
  const { trx, family } = change;
  const hasEnded = family.code === family.id;
  const count = await (hasEnded ? deleteSome(change) : dropLeftovers(change));
  const erasing = flag(count === ROWS_PER_STEP);
  if (erasing !== family.erasing)
    await trx.updateTable('families').set({ erasing }).where('id', '=', family.id).execute();
}

/** From this commit on, no token or code leads to the family. */
export async function endFamily(change: FamilyChange): Promise<void> {
  const { trx, family } = change;
  // Codes must be unique, and nothing that can be typed as one equals an id.
  family.code = family.id;
  await trx.updateTable('families').set({ code: family.code }).where('id', '=', family.id).execute();
  await retireAllTokens(change);
  await trx.deleteFrom('members').where('familyId', '=', family.id).execute();
  await takeErasingStep(change);
}

/** Takes the next step for any family that needs one. Resolves to false if none does. */
export async function resumeErasing({ database, now }: Context): Promise<boolean> {
  const unfinished = await database.queries
    .selectFrom('families')
    .select('id')
    .where('erasing', '=', sql.lit(1))
    .limit(1)
    .executeTakeFirst();
  if (!unfinished) return false;
  await database.write(async (trx, announce) => {
    const family = await lockFamily(trx, 'id', unfinished.id);
    // Another process may have finished it meanwhile.
    if (!family) return;
    const change = new FamilyChange(trx, family, now());
    await takeErasingStep(change);
    await change.finish(announce);
  });
  return true;
}
