import { randomUUID } from 'node:crypto';
import { id, spotBody } from '@potty/core/api';
import { compareSpotVersions } from '@potty/core/conflict';
import { SEEDED_SPOT_NAMES, type Spot } from '@potty/core/records';
import { distinctSpots } from '@potty/core/spots';
import type { FastifyInstance } from 'fastify';
import * as z from 'zod';
import type { Context } from '../context';
import { parse } from '../http/errors';
import { showSpot } from '../http/replies';
import { changeFamily, type FamilyChange } from './family-change';
import { rosterRows } from './rows';
import { VersionedRecords } from './versioned-records';

const spots = new VersionedRecords('spot', compareSpotVersions);
const spotParams = z.object({ spotId: id });

function saveSpot(change: FamilyChange, spotId: string, body: z.output<typeof spotBody>): Promise<Spot> {
  return spots.save(change, spotId, () => ({ ...body, id: spotId, familyId: change.family.id, deletedAt: null }));
}

export async function seedSpots(change: FamilyChange): Promise<void> {
  for (const [sortOrder, name] of SEEDED_SPOT_NAMES.entries()) {
    await saveSpot(change, randomUUID(), { name, sortOrder, updatedAt: change.now });
  }
}

export function spotRoutes(app: FastifyInstance, context: Context): void {
  app.get('/families/:familyId/spots', async ({ caller }) =>
    distinctSpots(await rosterRows(context.database.queries, 'spots', caller.familyId)).map(showSpot),
  );

  app.put('/families/:familyId/spots/:spotId', async (request) => {
    const { spotId } = parse(spotParams, request.params);
    const body = parse(spotBody, request.body);
    return showSpot(await changeFamily(context, request.caller, (change) => saveSpot(change, spotId, body)));
  });

  app.delete('/families/:familyId/spots/:spotId', async (request) => {
    const { spotId } = parse(spotParams, request.params);
    return showSpot(await changeFamily(context, request.caller, (change) => spots.delete(change, spotId)));
  });
}
