import { storeEntries } from './entry-rows';
import type { FamilyChange } from './family-change';

/**
 * Removes a deleted dog's entries. Phones drop theirs on seeing the dog's `deletedAt`, which misses those that they
 * still hold under another dog. So an entry that was ever moved stays, as a delete marker.
 */
export async function dropEntriesOf(change: FamilyChange, dogId: string): Promise<void> {
  const { trx, family } = change;
  const ofDog = trx.selectFrom('entries').where('familyId', '=', family.id).where('dogId', '=', dogId);

  const moved = await ofDog.selectAll().where('moved', '=', 1).where('deleted', '=', 0).execute();
  await storeEntries(
    trx,
    moved.map((entry) => ({ ...entry, deleted: 1, note: null, changedAt: change.stamp() })),
  );

  const kept = ['familyId', 'id', 'serial', 'loggedBy', 'updatedAt'] as const;
  await trx
    .insertInto('droppedEntries')
    .columns(kept)
    .expression(ofDog.select(kept).where('moved', '=', 0))
    .execute();
  await trx
    .deleteFrom('entries')
    .where('familyId', '=', family.id)
    .where('dogId', '=', dogId)
    .where('moved', '=', 0)
    .execute();
}
