import { KINDS, type Kind, type Records } from '@potty/core/kinds';
import { merge, nextUpdatedAt, withTimes } from '@potty/core/merge';
import type { OnWire } from '@potty/core/wire';
import { fromRow, toRow, type RowOf } from '../database/record-rows';
import { notFound } from '../http/errors';
import { showRecord } from '../http/replies';
import type { FamilyChange } from './family-change';
import { findRow } from './rows';
import { withBelievableTimes } from './versions';

type RosterKind = Exclude<Kind, 'entry'>;

/** Dogs or spots: a save is merged into the stored version, and a delete is final. */
export class VersionedRecords<K extends RosterKind> {
  private readonly table: (typeof KINDS)[RosterKind]['plural'];

  constructor(private readonly kind: K) {
    this.table = KINDS[kind].plural;
  }

  readonly show = (row: RowOf<K>): OnWire<Records[K]> => showRecord(this.kind, row);

  async save(
    change: FamilyChange,
    id: string,
    body: Omit<Records[K], 'id' | 'familyId' | 'deletedAt'>,
  ): Promise<RowOf<K>> {
    const stored = await this.find(change, id);
    const record = { ...body, id, familyId: change.family.id, deletedAt: null } as Records[K];
    const sent = withBelievableTimes(this.kind, record, stored, change.now);
    const merged = stored ? merge(this.kind, stored, sent) : sent;
    return merged === stored ? toRow(this.kind, stored) : this.store(change, merged);
  }

  async delete(change: FamilyChange, id: string): Promise<RowOf<K>> {
    const stored = await this.find(change, id);
    if (!stored) throw notFound(`Your family has no such ${this.kind}`);
    if (stored.deletedAt !== null) return toRow(this.kind, stored);
    const deleted = { ...stored, deletedAt: change.now };
    return this.store(change, withTimes(deleted, { others: nextUpdatedAt(stored, change.now) }));
  }

  private async find(change: FamilyChange, id: string): Promise<Records[K] | undefined> {
    const row = await findRow(change, this.table, id);
    return row && fromRow(this.kind, row as unknown as RowOf<K>);
  }

  private async store(change: FamilyChange, record: Records[K]): Promise<RowOf<K>> {
    const row = toRow(this.kind, record);
    const stamped = { ...(row as unknown as RowOf<RosterKind>), changedAt: change.stampRoster() };
    await change.trx
      .insertInto(this.table)
      .values(stamped)
      .onConflict((conflict) => conflict.columns(['familyId', 'id']).doUpdateSet(stamped))
      .execute();
    return row;
  }
}
