import { syncQuery, type syncReply } from '@potty/core/api';
import type { FastifyInstance } from 'fastify';
import type * as z from 'zod';
import type { Context } from '../context';
import { familyOf, type Caller } from '../http/auth';
import { parse } from '../http/errors';
import { mapInSteps } from '../http/in-steps';
import { iso, serverStamp, showEntry, showFamily, showMember, showRecord } from '../http/replies';
import { issueReceipt } from '../rollback/receipts';
import { BEFORE_EVERYTHING } from './rows';
import { readPageRows } from './sync-page';

type Page = z.input<typeof syncReply>;

async function readPage(context: Context, caller: Caller, since: number): Promise<Page> {
  const { signer } = context.identity;
  const { family, receipt, cursor, hasMore, total, members, roster, entries } = await context.database.read(
    async (trx) => {
      const family = await familyOf(trx, caller);
      const receipt = family.rosterChangedAt > since ? await issueReceipt(trx, signer, family) : undefined;
      return { family, receipt, ...(await readPageRows({ trx, family }, caller.memberId, since)) };
    },
  );
  const lists: Record<string, unknown[]> = {};
  for (const { kind, rows } of roster) lists[`${kind}s`] = await mapInSteps(rows, (row) => showRecord(kind, row));
  return {
    cursor: iso(cursor),
    hasMore,
    total,
    memberId: caller.memberId,
    family: showFamily(family),
    receipt,
    members: await mapInSteps(members, showMember),
    ...lists,
    entries: await mapInSteps(entries, (row) => showEntry(signer, row)),
    ...serverStamp(context, family),
  };
}

export function syncRoutes(app: FastifyInstance, context: Context): void {
  app.get('/sync', async ({ query, caller }): Promise<Page> => {
    const { since = BEFORE_EVERYTHING, deviceTime } = parse(syncQuery, query);
    const wrongClock = deviceTime === undefined ? undefined : context.phoneClocks.compare(caller, deviceTime);
    return { ...(await readPage(context, caller, since)), wrongClock };
  });
}
