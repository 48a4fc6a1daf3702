import { randomUUID } from 'node:crypto';
import { id, spotBody } from '@potty/core/api';
import { SEEDED_SPOT_NAMES } from '@potty/core/records';
import { distinctSpots } from '@potty/core/spots';
import { toWire } from '@potty/core/wire';
import type { FastifyInstance } from 'fastify';
import * as z from 'zod';
import type { Context } from '../context';
import { fromRow } from '../database/record-rows';
import { parse } from '../http/errors';
import { changeFamily, type FamilyChange } from './family-change';
import { rosterRows } from './rows';
import { VersionedRecords } from './versioned-records';

const spots = new VersionedRecords('spot');
const spotParams = z.object({ spotId: id });

export async function seedSpots(change: FamilyChange): Promise<void> {
  for (const [sortOrder, name] of SEEDED_SPOT_NAMES.entries()) {
    await spots.save(change, randomUUID(), { name, sortOrder, updatedAt: change.now });
  }
}

export function spotRoutes(app: FastifyInstance, context: Context): void {
  app.get('/families/:familyId/spots', async ({ caller }) => {
    const rows = await rosterRows(context.database.queries, 'spots', caller.familyId);
    return distinctSpots(rows.map((row) => fromRow('spot', row))).map((spot) => toWire('spot', spot));
  });

  app.put('/families/:familyId/spots/:spotId', async (request) => {
    const { spotId } = parse(spotParams, request.params);
    const body = parse(spotBody, request.body);
    return spots.show(await changeFamily(context, request.caller, (change) => spots.save(change, spotId, body)));
  });

  app.delete('/families/:familyId/spots/:spotId', async (request) => {
    const { spotId } = parse(spotParams, request.params);
    return spots.show(await changeFamily(context, request.caller, (change) => spots.delete(change, spotId)));
  });
}
