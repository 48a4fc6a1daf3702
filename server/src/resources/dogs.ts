import { dogBody, id } from '@potty/core/api';
import { MAX_CLOCK_LEAD } from '@potty/core/limits';
import { HOUR } from '@potty/core/time';
import type { FastifyInstance } from 'fastify';
import * as z from 'zod';
import type { Context } from '../context';
import type { RowOf } from '../database/record-rows';
import type { Housekeeper } from '../housekeeper';
import { invalid, parse } from '../http/errors';
import { takeErasingStep } from './erasing';
import { changeFamily, type FamilyChange } from './family-change';
import { rosterRows } from './rows';
import { VersionedRecords } from './versioned-records';

const dogs = new VersionedRecords('dog');
const dogParams = z.object({ dogId: id });

/** A day begins this much before UTC's in the earliest time zone. */
const EARLIEST_ZONE_LEAD = 14 * HOUR;

async function saveDog(change: FamilyChange, dogId: string, body: z.output<typeof dogBody>): Promise<RowOf<'dog'>> {
  const { now } = change;
  if (body.birthDate && Date.parse(body.birthDate) > now + EARLIEST_ZONE_LEAD + MAX_CLOCK_LEAD) {
    throw invalid('A birth date cannot be in the future');
  }
  const claimed = body.createdAt ?? now;
  return dogs.save(change, dogId, { ...body, createdAt: claimed <= now + MAX_CLOCK_LEAD ? claimed : now });
}

async function deleteDog(change: FamilyChange, dogId: string): Promise<RowOf<'dog'>> {
  const dog = await dogs.delete(change, dogId);
  await takeErasingStep(change);
  return dog;
}

export function dogRoutes(app: FastifyInstance, context: Context, housekeeper: Housekeeper): void {
  app.get('/families/:familyId/dogs', async ({ caller }) => {
    const rows = await rosterRows(context.database.queries, 'dogs', caller.familyId);
    return rows.filter((dog) => dog.deletedAt === null).map(dogs.show);
  });

  app.put('/families/:familyId/dogs/:dogId', async (request) => {
    const { dogId } = parse(dogParams, request.params);
    const body = parse(dogBody, request.body);
    return dogs.show(await changeFamily(context, request.caller, (change) => saveDog(change, dogId, body)));
  });

  app.delete('/families/:familyId/dogs/:dogId', async (request) => {
    const { dogId } = parse(dogParams, request.params);
    const dog = await changeFamily(context, request.caller, (change) => deleteDog(change, dogId));
    housekeeper.wake();
    return dogs.show(dog);
  });
}
