import { setImmediate } from 'node:timers/promises';
import { sql } from 'kysely';
import type { Queries } from './tables';

type Work<T> = (trx: Queries) => Promise<T>;

interface Group {
  works: Work<unknown>[];
  committed: Promise<PromiseSettledResult<unknown>[]>;
}

/** A failure undoes this work alone, unless SQLite has already given up the whole transaction. */
async function inSavepoint(trx: Queries, work: Work<unknown>): Promise<PromiseSettledResult<unknown>> {
  await sql`savepoint one_write`.execute(trx);
  const [outcome] = await Promise.allSettled([work(trx)]);
  if (outcome.status === 'rejected') {
    await sql`rollback to one_write`.execute(trx).catch(() => Promise.reject(outcome.reason));
  }
  await sql`release one_write`.execute(trx);
  return outcome;
}

/**
 * SQLite holds up the whole process while it waits for the disk. So the writes that arrive in one turn of the event
 * loop share a commit: a slower disk then makes larger groups, not an endless queue. None resolves before its commit.
 */
export function groupCommits(queries: Queries): <T>(work: Work<T>) => Promise<T> {
  let gathering: Group | undefined;

  async function commitSoon(works: Work<unknown>[]): Group['committed'] {
    await setImmediate();
    gathering = undefined;
    return queries.transaction().execute(async (trx) => {
      const outcomes = [];
      for (const work of works) outcomes.push(await inSavepoint(trx, work));
      return outcomes;
    });
  }

  return async <T>(work: Work<T>) => {
    const works = gathering?.works ?? [];
    gathering ??= { works, committed: commitSoon(works) };
    const position = works.push(work) - 1;
    const outcome = (await gathering.committed)[position]!;
    if (outcome.status === 'rejected') throw outcome.reason;
    return outcome.value as T;
  };
}
