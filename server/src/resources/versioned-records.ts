import { nextUpdatedAt } from '@potty/core/conflict';
import type { Dog, Spot } from '@potty/core/records';
import { notFound } from '../http/errors';
import type { FamilyChange } from './family-change';
import { findRow } from './rows';
import { withBelievableTime } from './versions';

interface Kinds {
  dog: Dog;
  spot: Spot;
}

/** Dogs or spots: a save competes with the stored version, and a delete is final. */
export class VersionedRecords<Kind extends keyof Kinds> {
  private readonly table: `${keyof Kinds}s`;

  constructor(
    private readonly kind: Kind,
    private readonly compare: (a: Kinds[Kind], b: Kinds[Kind]) => number,
  ) {
    this.table = `${kind}s`;
  }

  /** Resolves to the version that won. `build` makes the sent one, given what is stored. */
  async save(change: FamilyChange, id: string, build: (stored?: Kinds[Kind]) => Kinds[Kind]): Promise<Kinds[Kind]> {
    const stored = await this.find(change, id);
    const version = withBelievableTime(build(stored), stored, change.now, this.compare);
    return stored && this.compare(version, stored) <= 0 ? stored : this.store(change, version);
  }

  async delete(change: FamilyChange, id: string): Promise<Kinds[Kind]> {
    const stored = await this.find(change, id);
    if (!stored) throw notFound(`Your family has no such ${this.kind}`);
    if (stored.deletedAt !== null) return stored;
    return this.store(change, { ...stored, deletedAt: change.now, updatedAt: nextUpdatedAt(stored, change.now) });
  }

  private find(change: FamilyChange, id: string): Promise<Kinds[Kind] | undefined> {
    return findRow(change, this.table, id) as Promise<Kinds[Kind] | undefined>;
  }

  private async store(change: FamilyChange, record: Kinds[Kind]): Promise<Kinds[Kind]> {
    const row = { ...(record as Dog | Spot), changedAt: change.stampRoster() };
    await change.trx
      .insertInto(this.table)
      .values(row)
      .onConflict((conflict) => conflict.columns(['familyId', 'id']).doUpdateSet(row))
      .execute();
    return record;
  }
}
