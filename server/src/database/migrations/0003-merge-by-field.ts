import type { Kysely } from 'kysely';

const NEW_COLUMNS = {
  dogs: ['fieldTimes', 'houseTrained', 'archived', 'routine'],
  spots: ['fieldTimes'],
  entries: ['fieldTimes', 'tapId', 'imported'],
};

/** No row is rewritten: a record without `fieldTimes` dates all its fields from `updatedAt`. */
export async function up(db: Kysely<unknown>): Promise<void> {
  for (const [table, columns] of Object.entries(NEW_COLUMNS)) {
    for (const column of columns) await db.schema.alterTable(table).addColumn(column, 'text').execute();
  }
}
