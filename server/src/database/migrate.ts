import { randomBytes, randomUUID } from 'node:crypto';
import { Migrator, type Migration } from 'kysely';
import type { Database } from './database';
import * as firstSchema from './migrations/0001-first-schema';
import * as eraseInSteps from './migrations/0002-erase-in-steps';
import * as mergeByField from './migrations/0003-merge-by-field';
import * as historyMarks from './migrations/0004-history-marks';
import * as recoveryAndTickets from './migrations/0005-recovery-and-tickets';

/** Applied in the order of their names. A released migration never changes: add the next number. */
const MIGRATIONS: Record<string, Migration> = {
  '0001-first-schema': firstSchema,
  '0002-erase-in-steps': eraseInSteps,
  '0003-merge-by-field': mergeByField,
  '0004-history-marks': historyMarks,
  '0005-recovery-and-tickets': recoveryAndTickets,
};

/** Brings the schema up to date and names a new database. Closes the database if that fails. */
export async function migrate(database: Database): Promise<Database> {
  try {
    const provider = { getMigrations: async () => MIGRATIONS };
    const { error } = await new Migrator({ db: database.queries, provider }).migrateToLatest();
    if (error instanceof Error && error.message.startsWith('corrupted migrations')) {
      throw new Error('it was written by a newer version of Puppy Potty Log', { cause: error });
    }
    if (error) throw error;
    await nameIfNew(database);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}

async function nameIfNew(database: Database): Promise<void> {
  await database.queries
    .insertInto('server')
    .values({
      id: randomUUID(),
      epoch: randomUUID(),
      secret: randomBytes(32).toString('hex'),
      placement: await database.placement(),
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
