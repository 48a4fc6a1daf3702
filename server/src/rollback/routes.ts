import { receiptBody, type receiptReply } from '@potty/core/api';
import { MAX_BODY_BYTES } from '@potty/core/limits';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type * as z from 'zod';
import type { Context } from '../context';
import { forbidden, notFound, parse } from '../http/errors';
import { RECEIPTS, writeWithinLimit } from '../http/rate-limits';
import { FamilyChange, lockFamily } from '../resources/family-change';
import { epochOf, isInHistory, positionOf, showPosition, type Position } from './positions';
import { ReceiptMerge } from './receipt-merge';
import { openReceipt } from './receipts';

/** Needs no member: the server believes only its own signatures, and may have forgotten the phone that brings them. */
export function rollbackRoutes(app: FastifyInstance, context: Context): void {
  async function signedPosition(request: FastifyRequest): Promise<Position> {
    const position = positionOf(context.identity, request);
    if (!position?.isSigned) throw forbidden('Send a position that this server gave out as "Potty-Position"');
    return position;
  }

  const options = { bodyLimit: MAX_BODY_BYTES, onRequest: signedPosition };
  app.post('/families/receipt', options, async (request): Promise<z.input<typeof receiptReply>> => {
    const { identity } = context;
    const position = await signedPosition(request);
    const receipt = openReceipt(identity.signer, position.familyId, parse(receiptBody, request.body).receipt);

    return writeWithinLimit(context, RECEIPTS, request.ip, async (trx, announce, count) => {
      await count();
      const family = await lockFamily(trx, 'id', position.familyId);
      if (!family || family.code === family.id) throw notFound('This server does not have that family');
      const change = new FamilyChange(trx, family, context.now());
      // A position from an earlier epoch tells of a rollback that is known already.
      if (position.epoch === epochOf(identity, family) && !(await isInHistory(trx, family, position))) {
        change.startEpoch();
      }
      // What the database remembers saying, it may since have taken back.
      if (receipt && !(await isInHistory(trx, family, receipt))) await new ReceiptMerge(change, receipt).run();
      await change.finish(announce);
      return { epoch: epochOf(identity, change.family), position: showPosition(identity, change.family) };
    });
  });
}
