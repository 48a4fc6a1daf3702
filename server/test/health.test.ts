import { HOUR } from '@potty/core/time';
import { sql } from 'kysely';
import { expect, it, vi } from 'vitest';
import { household, type Phone } from './api-client';
import { onBothDatabases, onPostgres, tempFolder } from './engines';
import { eventually, startServer } from './test-server';

const healthBecomes = (phone: Phone, status: number) =>
  eventually(async () => expect((await phone.call('GET', '/health')).status).toBe(status));

it('fails while a full SQLite disk refuses uploads, though a small write would fit, and still serves the log', async () => {
  const server = await startServer({ dataDir: tempFolder() });
  const { sam, dogId } = await household(server);
  const { queries } = server.database;
  const leaveRoomFor = async (pages: number) => {
    const { rows } = await sql<{ page_count: number }>`pragma page_count`.execute(queries);
    await sql`pragma max_page_count = ${sql.lit(rows[0]!.page_count + pages)}`.execute(queries);
  };
  const entries = Array.from({ length: 500 }, () => sam.entry(dogId));
  await leaveRoomFor(20);
  await healthBecomes(sam, 200);

  expect((await sam.call('POST', '/entries/batch', { entries })).status).toBe(503);
  await healthBecomes(sam, 503);
  expect((await sam.sync()).dogs).toHaveLength(1);
  await leaveRoomFor(10_000);
  await healthBecomes(sam, 200);
  await sam.upload(...entries);
});

onPostgres((cluster) => {
  it('fails while the database is read-only, as hosts make a full one, and still serves the log', async () => {
    const databaseUrl = await cluster.newDatabase();
    const name = databaseUrl.split('/').at(-1);
    const server = await startServer({ databaseUrl });
    const { sam, dogId } = await household(server);
    const setReadOnly = async (on: boolean) => {
      await cluster.query(`alter database ${name} set default_transaction_read_only = ${on}`);
      await cluster.query(`select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${name}'`);
      server.clock.time += HOUR;
      await eventually(() => sam.sync());
    };
    await setReadOnly(true);
    await healthBecomes(sam, 503);
    expect((await sam.call('POST', '/entries/batch', { entries: [sam.entry(dogId)] })).status).toBe(503);
    await setReadOnly(false);
    await healthBecomes(sam, 200);
  });
});

onBothDatabases((newStorage) => {
  it('writes once for many checks at once, and keeps nothing', async () => {
    const server = await startServer(await newStorage());
    const writes = vi.spyOn(server.database, 'write');
    const check = async () => (await server.send({ method: 'GET', url: '/health', headers: {} })).status;
    expect(await Promise.all(Array.from({ length: 30 }, check))).toEqual(Array(30).fill(200));
    expect(writes).toHaveBeenCalledTimes(1);
    expect(await server.database.queries.selectFrom('writeProbes').selectAll().execute()).toEqual([]);
  });
});
