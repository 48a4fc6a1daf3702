import { KINDS } from '@potty/core/kinds';
import type { EntryRow, Queries } from '../database/tables';

/** Keeps a statement's parameters within what both databases take. */
const ROWS_PER_STATEMENT = 500;

const KEY = ['familyId', 'id'] as const;
const CHANGEABLE = [...Object.keys(KINDS.entry.fields), 'moved', 'changedAt'].filter(
  (name) => !KEY.some((part) => part === name),
) as (keyof EntryRow)[];

/** Adds or replaces entries. Each id may appear once. */
export async function storeEntries(trx: Queries, rows: EntryRow[]): Promise<void> {
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    await trx
      .insertInto('entries')
      .values(rows.slice(start, start + ROWS_PER_STATEMENT))
      .onConflict((conflict) =>
        conflict
          .columns(KEY)
          .doUpdateSet(({ ref }) => Object.fromEntries(CHANGEABLE.map((name) => [name, ref(`excluded.${name}`)]))),
      )
      .execute();
  }
}
