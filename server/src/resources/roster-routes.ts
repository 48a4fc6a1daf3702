/** Listing, saving and deleting dogs, spots and every other kind that `KINDS` describes besides entries. */
import { id, type Body } from '@potty/core/api';
import { ROSTER_KINDS, type Records, type RosterKind } from '@potty/core/kinds';
import { uploadSchema } from '@potty/core/record-schemas';
import { POSITION_HEADER } from '@potty/core/rollback';
import { toWire } from '@potty/core/wire';
import type { FastifyInstance, FastifyReply } from 'fastify';
import * as z from 'zod';
import type { Context } from '../context';
import type { Housekeeper } from '../housekeeper';
import { parse } from '../http/errors';
import { showPosition } from '../rollback/positions';
import { dogRules } from './dogs';
import { changeFamily, type FamilyChange } from './family-change';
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

  async function write(reply: FastifyReply, work: (change: FamilyChange) => Promise<Records[K]>): Promise<object> {
    const { record, family } = await changeFamily(context, reply.request.caller, async (change) => ({
      record: await work(change),
      family: change.family,
    }));
    reply.header(POSITION_HEADER, showPosition(context.identity, family));
    return toWire(kind, record);
  }

  app.get(path, async ({ caller }) => {
    const live = await liveRecords(context.database.queries, kind, caller.familyId);
    return (listed?.(live) ?? live).map((record) => toWire(kind, record));
  });

  app.put(`${path}/:id`, async (request, reply) => {
    const { id } = parse(recordParams, request.params);
    const sent = parse(body, request.body) as Body<Records[K]>;
    return write(reply, (change) => saveRecord(change, kind, id, beforeSave?.(sent, change.now) ?? sent));
  });

  app.delete(`${path}/:id`, async (request, reply) => {
    const { id } = parse(recordParams, request.params);
    const deleted = await write(reply, async (change) => {
      const record = await deleteRecord(change, kind, id);
      await afterDelete?.(change);
      return record;
    });
    if (afterDelete) housekeeper.wake();
    return deleted;
  });
}

export function rosterRoutes(app: FastifyInstance, context: Context, housekeeper: Housekeeper): void {
  for (const kind of ROSTER_KINDS) routesOf(kind, app, context, housekeeper);
}
