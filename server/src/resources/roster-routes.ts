/** Listing, saving and deleting dogs, spots and every other kind that `KINDS` describes besides entries. */
import { id, type Body } from '@potty/core/api';
import { ROSTER_KINDS, type Records, type RosterKind } from '@potty/core/kinds';
import { uploadSchema } from '@potty/core/record-schemas';
import { toWire } from '@potty/core/wire';
import type { FastifyInstance } from 'fastify';
import * as z from 'zod';
import type { Context } from '../context';
import type { Housekeeper } from '../housekeeper';
import { parse } from '../http/errors';
import { dogRules } from './dogs';
import { changeFamily } from './family-change';
import { deleteRecord, liveRecords, saveRecord, type KindRules } from './roster-records';
import { spotRules } from './spots';

const RULES: { [K in RosterKind]?: KindRules<K> } = { dog: dogRules, spot: spotRules };
const recordParams = z.object({ id });

function routesOf<K extends RosterKind>(
  kind: K,
  app: FastifyInstance,
  context: Context,
  housekeeper: Housekeeper,
): void {
  const { body = uploadSchema(kind, { id: null }), beforeSave, afterDelete, listed }: KindRules<K> = RULES[kind] ?? {};
  const path = `/families/:familyId/${kind}s`;

  app.get(path, async ({ caller }) => {
    const live = await liveRecords(context.database.queries, kind, caller.familyId);
    return (listed?.(live) ?? live).map((record) => toWire(kind, record));
  });

  app.put(`${path}/:id`, async (request) => {
    const { id } = parse(recordParams, request.params);
    const sent = parse(body, request.body) as Body<Records[K]>;
    const saved = await changeFamily(context, request.caller, (change) =>
      saveRecord(change, kind, id, beforeSave?.(sent, change.now) ?? sent),
    );
    return toWire(kind, saved);
  });

  app.delete(`${path}/:id`, async (request) => {
    const { id } = parse(recordParams, request.params);
    const deleted = await changeFamily(context, request.caller, async (change) => {
      const record = await deleteRecord(change, kind, id);
      await afterDelete?.(change);
      return record;
    });
    if (afterDelete) housekeeper.wake();
    return toWire(kind, deleted);
  });
}

export function rosterRoutes(app: FastifyInstance, context: Context, housekeeper: Housekeeper): void {
  for (const kind of ROSTER_KINDS) routesOf(kind, app, context, housekeeper);
}
