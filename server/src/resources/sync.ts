import { syncQuery, type syncReply } from '@potty/core/api';
import { FEED_LENGTH } from '@potty/core/limits';
import { newestFirst } from '@potty/core/order';
import { ENTRY_TYPES, NOT_SURE_WHO } from '@potty/core/records';
import type { FastifyInstance } from 'fastify';
import type * as z from 'zod';
import type { Context } from '../context';
import type { EntryRow, Queries } from '../database/tables';
import { familyOf, type Caller } from '../http/auth';
import { parse } from '../http/errors';
import { iso, serverStamp, showEntry, showFamily, showMember, showRecord } from '../http/replies';
import { issueReceipt } from '../rollback/receipts';
import { isLeftover } from './erasing';
import { BEFORE_EVERYTHING, rosterRows } from './rows';

const PAGE_SIZE = 1000;

type Page = z.input<typeof syncReply>;

/** What Home needs of a dog: its latest entry of each type, and its latest few of all. */
async function latestEntriesOf(trx: Queries, familyId: string, dogId: string): Promise<EntryRow[]> {
  const latestByType: EntryRow[][] = [];
  for (const type of ENTRY_TYPES) {
    const latest = await trx
      .selectFrom('entries')
      .selectAll()
      .where('familyId', '=', familyId)
      .where('dogId', '=', dogId)
      .where('deleted', '=', 0)
      .where('type', '=', type)
      .orderBy('occurredAt', 'desc')
      .orderBy('id', 'desc')
      .limit(FEED_LENGTH)
      .execute();
    latestByType.push(latest);
  }
  const feed = latestByType.flat().sort(newestFirst).slice(0, FEED_LENGTH);
  return [...new Set([...feed, ...latestByType.flatMap((latest) => latest.slice(0, 1))])];
}

async function readPage(context: Context, trx: Queries, caller: Caller, since: number): Promise<Page> {
  const { signer } = context.identity;
  const family = await familyOf(trx, caller);
  const changed = trx
    .selectFrom('entries')
    .where('familyId', '=', family.id)
    .where('changedAt', '>', since)
    .$if(family.erasing === 1, (query) => query.where((entry) => entry.not(isLeftover(family.id)(entry))));
  const found = await changed
    .selectAll()
    .orderBy('changedAt')
    .limit(PAGE_SIZE + 1)
    .execute();
  const hasMore = found.length > PAGE_SIZE;
  const entries = found.slice(0, PAGE_SIZE);
  const cursor = hasMore ? entries.at(-1)!.changedAt : family.lastChangeAt;
  const { total } = hasMore
    ? await changed.select(({ fn }) => fn.countAll<number>().as('total')).executeTakeFirstOrThrow()
    : { total: entries.length };

  // These run ahead of the cursor, so that no entry arrives before its dog, spot or author.
  const rosterChanged = family.rosterChangedAt > since;
  const members = rosterChanged ? await rosterRows(trx, 'members', family.id, since) : [];
  const dogs = rosterChanged ? await rosterRows(trx, 'dogs', family.id, since) : [];
  const spots = rosterChanged ? await rosterRows(trx, 'spots', family.id, since) : [];

  if (hasMore && since === BEFORE_EVERYTHING) {
    const liveDogIds = dogs.filter(({ deletedAt }) => deletedAt === null).map(({ id }) => id);
    for (const dogId of [...liveDogIds, NOT_SURE_WHO]) {
      entries.push(...(await latestEntriesOf(trx, family.id, dogId)).filter((entry) => entry.changedAt > cursor));
    }
  }

  return {
    cursor: iso(cursor),
    hasMore,
    total,
    memberId: caller.memberId,
    family: showFamily(family),
    receipt: rosterChanged ? await issueReceipt(trx, signer, family) : undefined,
    members: members.map(showMember),
    dogs: dogs.map((row) => showRecord('dog', row)),
    spots: spots.map((row) => showRecord('spot', row)),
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
