import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';
import { openDatabase } from './open';

async function setUp() {
  const database = await openDatabase({ memory: true });
  onTestFinished(() => database.close());
  const announced: string[] = [];
  database.listen({ onNotice: ({ familyId }) => announced.push(familyId), async onGap() {} });
  const write = (bucket: string, { times = '[]', fail = false } = {}) =>
    database.write(async (trx, announce) => {
      await trx.insertInto('attempts').values({ bucket, times, expiresAt: 0 }).execute();
      announce({ familyId: bucket });
      if (fail) throw new Error('Refused');
      return bucket;
    });
  const stored = async () =>
    (await database.queries.selectFrom('attempts').select('bucket').execute()).map((row) => row.bucket);
  return { database, announced, write, stored };
}

it('undoes only the write that failed, of those that share a commit', async () => {
  const { announced, write, stored } = await setUp();
  expect(await Promise.allSettled([write('a'), write('b', { fail: true }), write('c')])).toMatchObject([
    { value: 'a' },
    { reason: { message: 'Refused' } },
    { value: 'c' },
  ]);
  expect(await stored()).toEqual(['a', 'c']);
  expect(announced).toEqual(['a', 'c']);
});

it('acknowledges exactly what was stored when the disk fills up, and carries on', async () => {
  const { database, announced, write, stored } = await setUp();
  await sql`pragma max_page_count = 100`.execute(database.queries);
  const outcomes = await Promise.allSettled([write('a'), write('b', { times: 'x'.repeat(1_000_000) }), write('c')]);
  expect(outcomes[1]).toMatchObject({ reason: { code: 'SQLITE_FULL' } });
  const acknowledged = outcomes.flatMap((outcome) => (outcome.status === 'fulfilled' ? [outcome.value] : []));
  expect(await stored()).toEqual(acknowledged);
  expect(announced).toEqual(acknowledged);
  expect(await write('d')).toBe('d');
});
