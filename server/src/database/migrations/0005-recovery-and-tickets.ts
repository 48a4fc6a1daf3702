import type { Kysely } from 'kysely';

export async function up(db: Kysely<{ server: { listeningSince: number } }>): Promise<void> {
  const steps = [
    db.schema.createIndex('membersBySeniority').on('members').columns(['familyId', 'removed', 'seniority']),

    db.schema.alterTable('members').addColumn('lastHeardAt', 'bigint'),
    db.schema.alterTable('server').addColumn('listeningSince', 'bigint'),
    // No calls were noted before now, so no phone counts as silent for that time.
    db.updateTable('server').set({ listeningSince: Date.now() }),

    db.schema
      .createTable('hubTickets')
      .addColumn('hash', 'text', (column) => column.notNull().primaryKey())
      .addColumn('tokenHash', 'text', (column) => column.notNull())
      .addColumn('expiresAt', 'bigint', (column) => column.notNull()),
    db.schema.createTable('writeProbes').addColumn('filler', 'text'),

    ...['members', 'dogs', 'spots'].map((table) =>
      db.schema.createIndex(`${table}ByChange`).on(table).columns(['familyId', 'changedAt']),
    ),
  ];
  for (const step of steps) await step.execute();
}
