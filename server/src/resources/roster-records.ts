/** Dogs, spots and their like: a save is merged into the stored version, and a delete is final. */
import type { Body } from '@potty/core/api';
import type { Records, RosterKind } from '@potty/core/kinds';
import { merge, nextUpdatedAt, withTimes } from '@potty/core/merge';
import type { Versioned } from '@potty/core/records';
import type * as z from 'zod';
import { fromRow, toRow, type RowOf } from '../database/record-rows';
import { tableOf, type Queries } from '../database/tables';
import { notFound } from '../http/errors';
import type { FamilyChange } from './family-change';
import { findRow, rosterRows } from './rows';
import { withBelievableTimes } from './versions';

/** What a kind needs beyond its description. */
export interface KindRules<K extends RosterKind> {
  body?: z.ZodType<Versioned>;
  beforeSave?(sent: Body<Records[K]>, now: number): Body<Records[K]>;
  /** The first step of what the housekeeper finishes. */
  afterDelete?(change: FamilyChange): Promise<void>;
  listed?(live: Records[K][]): Records[K][];
}

async function find<K extends RosterKind>(change: FamilyChange, kind: K, id: string): Promise<Records[K] | undefined> {
  const row: unknown = await findRow(change, tableOf(kind), id);
  return row ? fromRow(kind, row as RowOf<K>) : undefined;
}

async function store<K extends RosterKind>(change: FamilyChange, kind: K, record: Records[K]): Promise<Records[K]> {
  const row = { ...toRow<RosterKind>(kind, record), changedAt: change.stampRoster() };
  await change.trx
    .insertInto(tableOf(kind))
    .values(row)
    .onConflict((conflict) => conflict.columns(['familyId', 'id']).doUpdateSet(row))
    .execute();
  return record;
}

export async function liveRecords<K extends RosterKind>(
  queries: Queries,
  kind: K,
  familyId: string,
): Promise<Records[K][]> {
  const rows: unknown[] = await rosterRows(queries, tableOf(kind), familyId);
  return rows.map((row) => fromRow(kind, row as RowOf<K>)).filter(({ deletedAt }) => deletedAt === null);
}

export async function saveRecord<K extends RosterKind>(
  change: FamilyChange,
  kind: K,
  id: string,
  body: Body<Records[K]>,
): Promise<Records[K]> {
  const stored = await find(change, kind, id);
  const record = { ...body, id, familyId: change.family.id, deletedAt: null } as Records[K];
  const sent = withBelievableTimes(kind, record, stored, change.now);
  const merged = stored ? merge(kind, stored, sent) : sent;
  return merged === stored ? stored : store(change, kind, merged);
}

export async function deleteRecord<K extends RosterKind>(
  change: FamilyChange,
  kind: K,
  id: string,
): Promise<Records[K]> {
  const stored = await find(change, kind, id);
  if (!stored) throw notFound(`Your family has no such ${kind}`);
  if (stored.deletedAt !== null) return stored;
  const deleted = { ...stored, deletedAt: change.now };
  return store(change, kind, withTimes(deleted, { others: nextUpdatedAt(stored, change.now) }));
}
