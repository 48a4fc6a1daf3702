import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .alterTable('families')
    .addColumn('erasing', 'integer', (column) => column.notNull().defaultTo(0))
    .execute();
  await db.schema
    .createIndex('familiesErasing')
    .on('families')
    .column('id')
    .where(sql.ref('erasing'), '=', 1)
    .execute();
}
