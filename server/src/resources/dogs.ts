import { dogBody, id } from '@potty/core/api';
import { compareDogVersions, nextUpdatedAt } from '@potty/core/conflict';
import { MAX_CLOCK_LEAD } from '@potty/core/limits';
import type { Dog } from '@potty/core/records';
import { HOUR } from '@potty/core/time';
import type { FastifyInstance } from 'fastify';
import * as z from 'zod';
import type { Context } from '../context';
import type { Queries } from '../database/tables';
import { invalid, notFound, parse } from '../http/errors';
import { showDog } from '../http/replies';
import { dropEntriesOf } from './dropped-entries';
import { changeFamily, type FamilyChange } from './family-change';
import { withBelievableTime } from './versions';

const dogParams = z.object({ dogId: id });

/** A day begins this much before UTC's in the earliest time zone. */
const EARLIEST_ZONE_LEAD = 14 * HOUR;

export function dogsChangedAfter(queries: Queries, familyId: string, since = -1): Promise<Dog[]> {
  return queries
    .selectFrom('dogs')
    .selectAll()
    .where('familyId', '=', familyId)
    .where('changedAt', '>', since)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
}

function findDog({ trx, family }: FamilyChange, dogId: string): Promise<Dog | undefined> {
  return trx
    .selectFrom('dogs')
    .selectAll()
    .where('familyId', '=', family.id)
    .where('id', '=', dogId)
    .executeTakeFirst();
}

async function storeDog(change: FamilyChange, dog: Dog): Promise<Dog> {
  const row = { ...dog, changedAt: change.stampRoster() };
  await change.trx
    .insertInto('dogs')
    .values(row)
    .onConflict((conflict) => conflict.columns(['familyId', 'id']).doUpdateSet(row))
    .execute();
  return dog;
}

async function saveDog(change: FamilyChange, dogId: string, body: z.output<typeof dogBody>): Promise<Dog> {
  const { now, family } = change;
  if (body.birthDate && Date.parse(body.birthDate) > now + EARLIEST_ZONE_LEAD + MAX_CLOCK_LEAD) {
    throw invalid('A birth date cannot be in the future');
  }
  const stored = await findDog(change, dogId);
  const claimed = body.createdAt ?? now;
  const createdAt = stored?.createdAt ?? (claimed <= now + MAX_CLOCK_LEAD ? claimed : now);
  const sent: Dog = { ...body, id: dogId, familyId: family.id, createdAt, deletedAt: null };
  const version = withBelievableTime(sent, stored, now, compareDogVersions);
  return stored && compareDogVersions(version, stored) <= 0 ? stored : storeDog(change, version);
}

async function deleteDog(change: FamilyChange, dogId: string): Promise<Dog> {
  const stored = await findDog(change, dogId);
  if (!stored) throw notFound('Your family has no such dog');
  if (stored.deletedAt !== null) return stored;
  await dropEntriesOf(change, dogId);
  return storeDog(change, { ...stored, deletedAt: change.now, updatedAt: nextUpdatedAt(stored, change.now) });
}

export function dogRoutes(app: FastifyInstance, context: Context): void {
  app.get('/families/:familyId/dogs', async ({ caller }) => {
    const dogs = await dogsChangedAfter(context.database.queries, caller.familyId);
    return dogs.filter((dog) => dog.deletedAt === null).map(showDog);
  });

  app.put('/families/:familyId/dogs/:dogId', async (request) => {
    const { dogId } = parse(dogParams, request.params);
    const body = parse(dogBody, request.body);
    return showDog(await changeFamily(context, request.caller, (change) => saveDog(change, dogId, body)));
  });

  app.delete('/families/:familyId/dogs/:dogId', async (request) => {
    const { dogId } = parse(dogParams, request.params);
    return showDog(await changeFamily(context, request.caller, (change) => deleteDog(change, dogId)));
  });
}
