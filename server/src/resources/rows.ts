/** Reads that are the same for every table of a family's rows. */
import type { Queries, Tables } from '../database/tables';
import type { FamilyChange } from './family-change';

type RosterTable = 'members' | 'dogs' | 'spots';
type FamilyTable = RosterTable | 'entries' | 'droppedEntries';

/** Earlier than any stamp. */
export const BEFORE_EVERYTHING = -1;

const LISTED_BY = { members: 'seniority', dogs: 'createdAt', spots: 'sortOrder' } as const;

export async function findRows<Table extends FamilyTable>(
  { trx, family }: FamilyChange,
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
  change: FamilyChange,
  table: Table,
  id: string,
): Promise<Tables[Table] | undefined> {
  return (await findRows(change, table, [id])).get(id);
}

/** In the order that the app lists them, removed and deleted ones included. */
export async function rosterRows<Table extends RosterTable>(
  queries: Queries,
  table: Table,
  familyId: string,
  changedAfter = BEFORE_EVERYTHING,
): Promise<Tables[Table][]> {
  const rows = await queries
    .selectFrom(table as RosterTable)
    .selectAll()
    .where('familyId', '=', familyId)
    .where('changedAt', '>', changedAfter)
    .orderBy(LISTED_BY[table as RosterTable])
    .orderBy('id')
    .execute();
  return rows as Tables[Table][];
}
