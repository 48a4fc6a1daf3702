import type { EntryRow, Queries } from '../database/tables';

/** Keeps a statement's parameters within what both databases take. */
const ROWS_PER_STATEMENT = 500;

/** Adds or replaces entries. Each id may appear once. */
export async function storeEntries(trx: Queries, rows: EntryRow[]): Promise<void> {
  const { familyId, id, ...others } = rows[0] ?? {};
  const changeable = Object.keys(others) as (keyof EntryRow)[];
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    await trx
      .insertInto('entries')
      .values(rows.slice(start, start + ROWS_PER_STATEMENT))
      .onConflict((conflict) =>
        conflict
          .columns(['familyId', 'id'])
          .doUpdateSet(({ ref }) => Object.fromEntries(changeable.map((name) => [name, ref(`excluded.${name}`)]))),
      )
      .execute();
  }
}
