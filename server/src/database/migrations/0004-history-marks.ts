import { randomBytes } from 'node:crypto';
import { sql, type ColumnDefinitionBuilder, type Kysely } from 'kysely';

interface Changed {
  server: { secret: string };
  families: { mark: string };
  members: { removedBy: string; removed: number; tokenHash: string | null };
}

const required = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.notNull();
const empty = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.notNull().defaultTo('');
const zero = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.notNull().defaultTo(0);

export async function up(db: Kysely<Changed>): Promise<void> {
  const server = db.schema.alterTable('server');
  const families = db.schema.alterTable('families');
  const members = db.schema.alterTable('members');
  const steps = [
    server.dropColumn('restoredAt'),
    server.addColumn('secret', 'text', empty),
    db.updateTable('server').set({ secret: randomBytes(32).toString('hex') }),

    families.addColumn('mark', 'text', empty),
    // Not random, so that two upgrades of one old copy agree that they hold the same history.
    db.updateTable('families').set({ mark: sql`cast(${sql.ref('lastChangeAt')} as text)` }),
    families.addColumn('epoch', 'text', empty),
    families.addColumn('restoredAt', 'bigint'),
    families.addColumn('creatorSince', 'bigint', zero),
    families.addColumn('movedBy', 'text'),

    members.addColumn('namedAt', 'bigint', zero),
    members.addColumn('awaitedDevice', 'text'),
    members.addColumn('recoveryHash', 'text'),
    members.addColumn('removedBy', 'text'),
    db
      .updateTable('members')
      .set({ removedBy: sql.ref('id') })
      .where('removed', '=', 1)
      .where('tokenHash', 'is not', null),
    db.schema.createIndex('membersByRecovery').on('members').column('recoveryHash'),
    db.schema.createIndex('membersByAwaitedDevice').on('members').column('awaitedDevice'),

    db.schema
      .createTable('marks')
      .addColumn('familyId', 'text', (column) => column.notNull().references('families.id').onDelete('cascade'))
      .addColumn('id', 'text', required)
      .addPrimaryKeyConstraint('marksKey', ['familyId', 'id']),

    db.schema
      .createTable('retiredSecrets')
      .addColumn('id', 'text', required)
      .addColumn('familyId', 'text', required)
      .addColumn('retiredAt', 'bigint', required)
      .addPrimaryKeyConstraint('retiredSecretsKey', ['id', 'familyId']),
    db.schema.createIndex('retiredSecretsByFamily').on('retiredSecrets').columns(['familyId', 'retiredAt']),
  ];
  for (const step of steps) await step.execute();
}
