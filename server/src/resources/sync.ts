import { syncQuery, type syncReply } from '@potty/core/api';
import type { FastifyInstance } from 'fastify';
import type * as z from 'zod';
import type { Context } from '../context';
import type { Queries } from '../database/tables';
import { familyOf, type Caller } from '../http/auth';
import { parse } from '../http/errors';
import { iso, serverStamp, showEntry, showFamily, showMember, showRecord } from '../http/replies';
import { issueReceipt } from '../rollback/receipts';
import { BEFORE_EVERYTHING } from './rows';
import { readPageRows } from './sync-page';

type Page = z.input<typeof syncReply>;

async function readPage(context: Context, trx: Queries, caller: Caller, since: number): Promise<Page> {
  const { signer } = context.identity;
  const family = await familyOf(trx, caller);
  const { cursor, hasMore, total, members, roster, entries } = await readPageRows(
    { trx, family },
    caller.memberId,
    since,
  );
  return {
    cursor: iso(cursor),
    hasMore,
    total,
    memberId: caller.memberId,
    family: showFamily(family),
    receipt: family.rosterChangedAt > since ? await issueReceipt(trx, signer, family) : undefined,
    members: members.map(showMember),
    ...Object.fromEntries(roster.map(({ kind, rows }) => [`${kind}s`, rows.map((row) => showRecord(kind, row))])),
    entries: entries.map((row) => showEntry(signer, row)),
    ...serverStamp(context, family),
  };
}

export function syncRoutes(app: FastifyInstance, context: Context): void {
  app.get('/sync', async ({ query, caller }): Promise<Page> => {
    const { since = BEFORE_EVERYTHING, deviceTime } = parse(syncQuery, query);
    const wrongClock = deviceTime === undefined ? undefined : context.phoneClocks.compare(caller, deviceTime);
    return { ...(await context.database.read((trx) => readPage(context, trx, caller, since))), wrongClock };
  });
}
