import { randomUUID } from 'node:crypto';
import { id, spotBody } from '@potty/core/api';
import { compareSpotVersions, nextUpdatedAt } from '@potty/core/conflict';
import { SEEDED_SPOT_NAMES, type Spot } from '@potty/core/records';
import { distinctSpots } from '@potty/core/spots';
import type { FastifyInstance } from 'fastify';
import * as z from 'zod';
import type { Context } from '../context';
import type { Queries } from '../database/tables';
import { notFound, parse } from '../http/errors';
import { showSpot } from '../http/replies';
import { changeFamily, type FamilyChange } from './family-change';
import { withBelievableTime } from './versions';

const spotParams = z.object({ spotId: id });

export function spotsChangedAfter(queries: Queries, familyId: string, since = -1): Promise<Spot[]> {
  return queries
    .selectFrom('spots')
    .selectAll()
    .where('familyId', '=', familyId)
    .where('changedAt', '>', since)
    .orderBy('sortOrder')
    .orderBy('id')
    .execute();
}

function findSpot({ trx, family }: FamilyChange, spotId: string): Promise<Spot | undefined> {
  return trx
    .selectFrom('spots')
    .selectAll()
    .where('familyId', '=', family.id)
    .where('id', '=', spotId)
    .executeTakeFirst();
}

async function storeSpot(change: FamilyChange, spot: Spot): Promise<Spot> {
  const row = { ...spot, changedAt: change.stampRoster() };
  await change.trx
    .insertInto('spots')
    .values(row)
    .onConflict((conflict) => conflict.columns(['familyId', 'id']).doUpdateSet(row))
    .execute();
  return spot;
}

async function saveSpot(change: FamilyChange, spotId: string, body: z.output<typeof spotBody>): Promise<Spot> {
  const stored = await findSpot(change, spotId);
  const sent: Spot = { ...body, id: spotId, familyId: change.family.id, deletedAt: null };
  const version = withBelievableTime(sent, stored, change.now, compareSpotVersions);
  return stored && compareSpotVersions(version, stored) <= 0 ? stored : storeSpot(change, version);
}

async function deleteSpot(change: FamilyChange, spotId: string): Promise<Spot> {
  const stored = await findSpot(change, spotId);
  if (!stored) throw notFound('Your family has no such spot');
  if (stored.deletedAt !== null) return stored;
  return storeSpot(change, { ...stored, deletedAt: change.now, updatedAt: nextUpdatedAt(stored, change.now) });
}

export async function seedSpots(change: FamilyChange): Promise<void> {
  for (const [sortOrder, name] of SEEDED_SPOT_NAMES.entries()) {
    await saveSpot(change, randomUUID(), { name, sortOrder, updatedAt: change.now });
  }
}

export function spotRoutes(app: FastifyInstance, context: Context): void {
  app.get('/families/:familyId/spots', async ({ caller }) =>
    distinctSpots(await spotsChangedAfter(context.database.queries, caller.familyId)).map(showSpot),
  );

  app.put('/families/:familyId/spots/:spotId', async (request) => {
    const { spotId } = parse(spotParams, request.params);
    const body = parse(spotBody, request.body);
    return showSpot(await changeFamily(context, request.caller, (change) => saveSpot(change, spotId, body)));
  });

  app.delete('/families/:familyId/spots/:spotId', async (request) => {
    const { spotId } = parse(spotParams, request.params);
    return showSpot(await changeFamily(context, request.caller, (change) => deleteSpot(change, spotId)));
  });
}
