/** Reads that are the same for every table of a family's rows. */
import type { RosterKind } from '@potty/core/kinds';
import type { FamilyRow, Queries, Tables } from '../database/tables';

/** A family as one transaction sees it. */
export interface FamilyView {
  trx: Queries;
  family: FamilyRow;
}

export type RosterTable = 'members' | `${RosterKind}s`;
type FamilyTable = RosterTable | 'entries' | 'droppedEntries';

/** Earlier than any stamp. */
export const BEFORE_EVERYTHING = -1;

const LISTED_BY: { [Table in RosterTable]?: (row: Tables[Table]) => number } = {
  members: (member) => member.seniority,
  dogs: (dog) => dog.createdAt,
  spots: (spot) => spot.sortOrder,
};

export async function findRows<Table extends FamilyTable>(
  { trx, family }: FamilyView,
  table: Table,
  ids: string[],
): Promise<Map<string, Tables[Table]>> {
  if (ids.length === 0) return new Map();
  const rows = await trx
    // Kysely cannot follow a table given as a type parameter.
    .selectFrom(table as FamilyTable)
    .selectAll()
    .where('familyId', '=', family.id)
    .where('id', 'in', [...new Set(ids)])
    .execute();
  return new Map(rows.map((row) => [row.id, row as Tables[Table]]));
}

export async function findRow<Table extends FamilyTable>(
  view: FamilyView,
  table: Table,
  id: string,
): Promise<Tables[Table] | undefined> {
  return (await findRows(view, table, [id])).get(id);
}

/** In the order that the app lists them. */
export function inListedOrder<Table extends RosterTable>(table: Table, rows: Tables[Table][]): Tables[Table][] {
  const rank = (row: Tables[Table]): number => LISTED_BY[table]?.(row) ?? 0;
  return rows.toSorted((a, b) => rank(a) - rank(b) || (a.id < b.id ? -1 : 1));
}

/** In listed order, removed and deleted ones included. */
export async function rosterRows<Table extends RosterTable>(
  queries: Queries,
  table: Table,
  familyId: string,
): Promise<Tables[Table][]> {
  const rows = await queries
    .selectFrom(table as RosterTable)
    .selectAll()
    .where('familyId', '=', familyId)
    .execute();
  return inListedOrder(table, rows as Tables[Table][]);
}
