import type { Pace } from '@potty/core/pace';
import type { Log } from './log';
import type { EntryQuery } from './reads';
import type { LoggedEntry } from './snapshot';

const PAGE_LENGTH = 250;

/** Hands over a long range in pages, newest first, so that taps and drawing go on in between. No page is empty. */
export async function visitEntries(
  log: Log,
  query: Omit<EntryQuery, 'limit'>,
  take: (page: LoggedEntry[]) => void,
  pace: Pace,
): Promise<void> {
  const { entries: total } = await log.count(query);
  let taken = 0;
  for (let { to } = query; ;) {
    const newest = await log.read({ ...query, to, limit: PAGE_LENGTH });
    const from = newest.at(-1)?.occurredAt;
    if (from === undefined) return;
    // The limit may have parted entries of one instant.
    const page = newest
      .filter(({ occurredAt }) => occurredAt > from)
      .concat(await log.read({ ...query, from, to: from + 1 }));
    take(page);
    to = from;
    taken += page.length;
    await pace(Math.min(1, taken / total));
  }
}
