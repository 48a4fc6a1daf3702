import type { ColumnDefinitionBuilder, CreateTableBuilder, Kysely } from 'kysely';

const required = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.notNull();

/** Rows are keyed by family and id, so one family's ids mean nothing in another. */
function familyTable(db: Kysely<unknown>, name: string): CreateTableBuilder<string, 'familyId' | 'id'> {
  return db.schema
    .createTable(name)
    .addColumn('familyId', 'text', (column) => column.notNull().references('families.id').onDelete('cascade'))
    .addColumn('id', 'text', required)
    .addPrimaryKeyConstraint(`${name}Key`, ['familyId', 'id']);
}

export async function up(db: Kysely<unknown>): Promise<void> {
  const steps = [
    db.schema
      .createTable('server')
      // Always 1, so that processes starting together cannot add two rows.
      .addColumn('onlyRow', 'integer', (column) => column.notNull().defaultTo(1).unique())
      .addColumn('id', 'text', required)
      .addColumn('epoch', 'text', required)
      .addColumn('restoredAt', 'bigint')
      .addColumn('placement', 'text', required),

    db.schema
      .createTable('families')
      .addColumn('id', 'text', (column) => column.notNull().primaryKey())
      .addColumn('code', 'text', (column) => column.notNull().unique())
      .addColumn('createdAt', 'bigint', required)
      .addColumn('createdBy', 'text', required)
      .addColumn('lastChangeAt', 'bigint', required)
      .addColumn('rosterChangedAt', 'bigint', required)
      .addColumn('nextSerial', 'bigint', required),

    familyTable(db, 'members')
      .addColumn('tokenHash', 'text', (column) => column.unique())
      .addColumn('displayName', 'text', required)
      .addColumn('joinedAt', 'bigint', required)
      .addColumn('joinedWithCode', 'text')
      .addColumn('seniority', 'bigint', required)
      .addColumn('removed', 'integer', required)
      .addColumn('changedAt', 'bigint', required),

    familyTable(db, 'dogs')
      .addColumn('name', 'text', required)
      .addColumn('birthDate', 'text')
      .addColumn('color', 'text', required)
      .addColumn('createdAt', 'bigint', required)
      .addColumn('updatedAt', 'bigint', required)
      .addColumn('deletedAt', 'bigint')
      .addColumn('changedAt', 'bigint', required),

    familyTable(db, 'spots')
      .addColumn('name', 'text', required)
      .addColumn('sortOrder', 'integer', required)
      .addColumn('updatedAt', 'bigint', required)
      .addColumn('deletedAt', 'bigint')
      .addColumn('changedAt', 'bigint', required),

    familyTable(db, 'entries')
      .addColumn('serial', 'bigint', required)
      .addColumn('dogId', 'text', required)
      .addColumn('type', 'text', required)
      .addColumn('outcome', 'text', required)
      .addColumn('spotId', 'text')
      .addColumn('note', 'text')
      .addColumn('occurredAt', 'bigint', required)
      .addColumn('loggedBy', 'text', required)
      .addColumn('updatedAt', 'bigint', required)
      .addColumn('deleted', 'integer', required)
      .addColumn('moved', 'integer', required)
      .addColumn('changedAt', 'bigint', required),
    db.schema.createIndex('entriesByChange').on('entries').columns(['familyId', 'changedAt']).unique(),
    db.schema.createIndex('entriesByDog').on('entries').columns(['familyId', 'dogId', 'deleted', 'type', 'occurredAt']),

    familyTable(db, 'droppedEntries')
      .addColumn('serial', 'bigint', required)
      .addColumn('loggedBy', 'text', required)
      .addColumn('updatedAt', 'bigint', required),

    db.schema
      .createTable('attempts')
      .addColumn('bucket', 'text', (column) => column.notNull().primaryKey())
      .addColumn('times', 'text', required)
      .addColumn('expiresAt', 'bigint', required),
    db.schema.createIndex('attemptsByExpiry').on('attempts').column('expiresAt'),
  ];
  for (const step of steps) await step.execute();
}
