/** Chooses the rows of one page of a sync. Every query here is bounded, however large the family or its log. */
import { ROSTER_KINDS, type RosterKind } from '@potty/core/kinds';
import { FEED_LENGTH } from '@potty/core/limits';
import { newestFirst } from '@potty/core/order';
import { ENTRY_TYPES, NOT_SURE_WHO } from '@potty/core/records';
import { fromRow } from '../database/record-rows';
import { tableOf, type EntryRow, type MemberRow, type Tables } from '../database/tables';
import { isLeftover } from './erasing';
import { BEFORE_EVERYTHING, findRows, inListedOrder, type FamilyView, type RosterTable } from './rows';

const PAGE_SIZE = 1000;
/** Of members, and of each kind such as dogs. */
export const ROSTER_PAGE_SIZE = 500;
/** How far past the cursor a page looks. */
export const COUNTED_ENTRIES = 5000;
/** A large litter. */
const DOGS_SENT_AHEAD = 12;

interface Stretch<Row> {
  rows: Row[];
  /** The stamp up to which `rows` is all that changed; infinite if nothing follows. */
  reach: number;
}

export interface PageRows {
  cursor: number;
  hasMore: boolean;
  total: number;
  members: MemberRow[];
  roster: { kind: RosterKind; rows: Tables[`${RosterKind}s`][] }[];
  entries: EntryRow[];
}

function cut<Row extends { changedAt: number }>(found: Row[], size: number): Stretch<Row> {
  return { rows: found.slice(0, size), reach: found.length > size ? found[size - 1]!.changedAt : Infinity };
}

async function changedEntries(
  { trx, family }: FamilyView,
  since: number,
): Promise<Stretch<EntryRow> & { total: number }> {
  const changed = trx.selectFrom('entries').where('familyId', '=', family.id).where('changedAt', '>', since);
  const horizon = await changed
    .select(['changedAt', 'serial'])
    .orderBy('changedAt')
    .limit(1)
    .offset(COUNTED_ENTRIES)
    .executeTakeFirst();
  const inSight = changed
    .$if(horizon !== undefined, (query) => query.where('changedAt', '<', horizon!.changedAt))
    .$if(family.erasing === 1, (query) => query.where((entry) => entry.not(isLeftover(family.id)(entry))));
  const { rows, reach } = cut(
    await inSight
      .selectAll()
      .orderBy('changedAt')
      .limit(PAGE_SIZE + 1)
      .execute(),
    PAGE_SIZE,
  );
  const { count } =
    reach === Infinity
      ? { count: rows.length }
      : await inSight.select(({ fn }) => fn.countAll<number>().as('count')).executeTakeFirstOrThrow();
  if (!horizon) return { rows, reach, total: count };
  // Most entries never change, so about as many follow the horizon as were first saved after it.
  return { rows, reach: Math.min(reach, horizon.changedAt - 1), total: count + family.nextSerial - horizon.serial };
}

async function changedRoster<Table extends RosterTable>(
  { trx, family }: FamilyView,
  table: Table,
  since: number,
): Promise<Stretch<Tables[Table]>> {
  if (family.rosterChangedAt <= since) return { rows: [], reach: Infinity };
  const found = await trx
    .selectFrom(table as RosterTable)
    .selectAll()
    .where('familyId', '=', family.id)
    .where('changedAt', '>', since)
    .orderBy('changedAt')
    .limit(ROSTER_PAGE_SIZE + 1)
    .execute();
  return cut(found as Tables[Table][], ROSTER_PAGE_SIZE);
}

/** Adds those of `neededIds` that would otherwise come on a later page. */
async function withNeeded<Table extends RosterTable>(
  view: FamilyView,
  table: Table,
  { rows, reach }: Stretch<Tables[Table]>,
  neededIds: string[],
): Promise<Tables[Table][]> {
  const needed = await findRows(view, table, reach === Infinity ? [] : neededIds);
  return inListedOrder(table, [...rows, ...[...needed.values()].filter(({ changedAt }) => changedAt > reach)]);
}

/** What Home needs of a dog: its latest entry of each type, and its latest few of all. */
async function latestEntriesOf({ trx, family }: FamilyView, dogId: string): Promise<EntryRow[]> {
  const latest = trx
    .selectFrom('entries')
    .selectAll()
    .where('familyId', '=', family.id)
    .where('dogId', '=', dogId)
    .where('deleted', '=', 0)
    .orderBy('occurredAt', 'desc')
    .orderBy('id', 'desc')
    .limit(FEED_LENGTH);
  const latestByType: EntryRow[][] = [];
  for (const type of ENTRY_TYPES) latestByType.push(await latest.where('type', '=', type).execute());
  const feed = latestByType.flat().sort(newestFirst).slice(0, FEED_LENGTH);
  return [...new Set([...feed, ...latestByType.flatMap((ofType) => ofType.slice(0, 1))])];
}

export async function readPageRows(view: FamilyView, callerId: string, since: number): Promise<PageRows> {
  const log = await changedEntries(view, since);
  // These run ahead of the cursor, so that no entry arrives before its dog, spot or author.
  const members = await changedRoster(view, 'members', since);
  const kinds = new Map<RosterKind, Stretch<Tables[`${RosterKind}s`]>>();
  for (const kind of ROSTER_KINDS) kinds.set(kind, await changedRoster(view, tableOf(kind), since));
  const reach = Math.min(...[log, members, ...kinds.values()].map((stretch) => stretch.reach));
  const entries = log.rows.filter(({ changedAt }) => changedAt <= reach);

  const hasMore = reach !== Infinity;
  if (hasMore && since === BEFORE_EVERYTHING) {
    const dogs = kinds.get('dog') as Stretch<Tables['dogs']>;
    const onHome = inListedOrder('dogs', dogs.rows)
      .map((row) => fromRow('dog', row))
      .filter((dog) => dog.deletedAt === null && !dog.archived);
    for (const dogId of [...onHome.slice(0, DOGS_SENT_AHEAD).map(({ id }) => id), NOT_SURE_WHO]) {
      entries.push(...(await latestEntriesOf(view, dogId)).filter(({ changedAt }) => changedAt > reach));
    }
  }

  const roster: PageRows['roster'] = [];
  for (const [kind, stretch] of kinds) {
    const neededIds = entries.flatMap(
      (entry: { [K in RosterKind as `${K}Id`]?: string | null }) => entry[`${kind}Id`] ?? [],
    );
    roster.push({ kind, rows: await withNeeded(view, tableOf(kind), stretch, neededIds) });
  }

  return {
    cursor: hasMore ? reach : view.family.lastChangeAt,
    hasMore,
    total: log.total,
    members: await withNeeded(view, 'members', members, [callerId, ...entries.map((entry) => entry.loggedBy)]),
    roster,
    entries,
  };
}
