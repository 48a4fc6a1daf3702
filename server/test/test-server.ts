import { onTestFinished, vi } from 'vitest';
import { buildServer, type ServerOptions } from '../src/app';
import { openDatabase, type DatabaseOptions } from '../src/database/open';
import type { Request } from './api-client';
import type { Storage } from './engines';
import { settingsFor, spawnServer } from './server-process';

export const START = Date.parse('2026-06-10T14:00:00.000Z');
const TABLES = ['server', 'families', 'members', 'dogs', 'spots', 'entries', 'droppedEntries'] as const;

/** The real server in this process, on a clock that stands still until moved. It closes with the test. */
export async function startServer(storage: DatabaseOptions, options: Partial<ServerOptions> = {}) {
  const clock = { time: START };
  const now = () => clock.time;
  const database = await openDatabase(storage);
  const app = await buildServer({ database, now, ...options });
  let closed: Promise<void> | undefined;
  const close = () => (closed ??= app.close().then(() => database.close()));
  onTestFinished(close);

  return {
    app,
    database,
    clock,
    now,
    close,
    listen: () => app.listen({ port: 0, host: '127.0.0.1' }),
    async send(request: Request & { remoteAddress?: string }) {
      const { statusCode, headers, body } = await app.inject(request);
      return { status: statusCode, headers, body: body && JSON.parse(body) };
    },
    /** All that is stored about families but when their phones last called, in a stable order. */
    async dump() {
      const tables = TABLES.map((table) => database.queries.selectFrom(table).selectAll().orderBy('id').execute());
      return JSON.stringify(await Promise.all(tables), (key, value) => (key === 'lastHeardAt' ? undefined : value));
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startServer>>;

/** The real server in a process of its own, which ends with the test. */
export async function startProcess(storage: Storage) {
  const server = await spawnServer(settingsFor(storage));
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  return server;
}

/** Waits for an assertion to hold, patiently enough for a loaded machine. */
export function eventually<T>(assertion: () => T | Promise<T>) {
  return vi.waitFor(assertion, { timeout: 20_000, interval: 10 });
}
