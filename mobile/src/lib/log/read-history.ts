import { sessionOf } from '@potty/core/dog-state';
import { type HistoryItem, historyItems } from '@potty/core/history';
import { startOfDay } from '@potty/core/time';
import type { Log } from './log';
import type { EntryQuery } from './reads';
import type { LoggedEntry } from './snapshot';

export type HistoryQuery = Pick<EntryQuery, 'dogId' | 'types' | 'outcome' | 'to'>;

export interface HistoryPage {
  items: HistoryItem<LoggedEntry>[];
  /** Of entries. Fewer than were asked for means that there are no more. */
  count: number;
}

/** The newest `limit` entries and the rest of their last day, so that no day's totals and no tap are cut short. */
export async function readHistory(log: Log, query: HistoryQuery, limit: number): Promise<HistoryPage> {
  const oldest = (await log.read({ ...query, limit })).at(-1);
  if (!oldest) return { items: [], count: 0 };
  const from = startOfDay(oldest.occurredAt);
  const entries = await log.read({ ...query, from });
  const unfiltered = query.types?.some(sessionOf) ? await log.read({ ...query, types: undefined, from }) : entries;
  return { items: historyItems(entries, unfiltered), count: entries.length };
}
