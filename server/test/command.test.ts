import { once } from 'node:events';
import { existsSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { LOCK_FILE } from '../src/database/folder-lock';
import { DATABASE_FILE } from '../src/database/sqlite';
import { household, idsOf } from './api-client';
import { onBothDatabases, tempFolder } from './engines';
import { openSocket } from './hub-client';
import { runCommand, settingsFor } from './server-process';
import { eventually, startProcess } from './test-server';
import { keepWriting } from './writer';

const missingFrom = (held: string[], wanted: string[]) => wanted.filter((id) => !held.includes(id));
const failure = (message: RegExp) => ({ exitCode: 1, stdout: '', stderr: expect.stringMatching(message) });

onBothDatabases((newStorage) => {
  it('loses no acknowledged entry, and keeps no half batch, when killed during writes', async () => {
    const storage = await newStorage();
    let server = await startProcess(storage);
    const { sam, dogId } = await household(server);
    const { epoch } = await sam.sync();
    for (const count of [30, 90, 150]) {
      const writer = keepWriting(sam, dogId);
      await eventually(() => expect(writer.acknowledged().length).toBeGreaterThan(count));
      await server.stop('SIGKILL');
      await writer.stop();

      sam.server = server = await startProcess(storage);
      const { entries, pages } = await sam.syncAll();
      const held = idsOf(entries);
      expect(missingFrom(held, writer.acknowledged())).toEqual([]);
      for (const { ids } of writer.batches) expect([0, ids.length]).toContain(missingFrom(held, ids).length);
      expect(entries.map((entry) => entry.serial)).toEqual([...entries.keys()]);
      expect(pages[0]!.epoch).toBe(epoch);
    }
  });

  it('shuts down cleanly, finishing a request under way', async () => {
    const storage = await newStorage();
    const server = await startProcess(storage);
    const { sam, dogId } = await household(server);
    const hub = await (await openSocket(server.url, sam.token)).greet();
    const body = JSON.stringify({ entries: [sam.entry(dogId)] });
    const [slow, stalled] = [1, 2].map(() => connect(Number(new URL(server.url).port), '127.0.0.1'));
    for (const socket of [slow!, stalled!]) {
      const headers = [`authorization: Bearer ${sam.token}`, `content-length: ${body.length}`, 'expect: 100-continue'];
      socket
        .on('error', () => {})
        .write(['POST /entries/batch HTTP/1.1', 'host: test', ...headers, '', ''].join('\r\n'));
      await once(socket, 'data');
    }

    const ended = server.stop('SIGTERM');
    await hub.closed;
    slow!.write(body);
    expect(String(await once(slow!, 'data'))).toContain('200 OK');
    expect(await ended).toMatchObject({ exitCode: 0, stderr: '' });
    expect(hub.messages.at(-1)).toEqual({ type: 7, allowReconnect: true });
    if ('dataDir' in storage) expect(readdirSync(storage.dataDir)).toEqual([DATABASE_FILE, LOCK_FILE]);
  });

  it('says that the port is in use', async () => {
    const { port } = new URL((await startProcess(await newStorage())).url);
    const second = await runCommand([], { ...settingsFor(await newStorage()), PORT: port });
    expect(second).toEqual(failure(new RegExp(`^Port ${port} is already in use[^\n]*\n$`)));
  });
});

it('refuses a second server on one SQLite folder, with the reason', async () => {
  const dataDir = tempFolder();
  const first = await startProcess({ dataDir });
  expect(await runCommand([], { DATA_DIR: dataDir })).toEqual(failure(/another server is using it.*use PostgreSQL/));
  await household(first);
});

it('backs up while entries arrive, and restores once the server has stopped', async () => {
  const [dataDir, file] = [tempFolder(), join(tempFolder(), 'monday.sqlite')];
  const command = (name: string) => runCommand([name, file], { DATA_DIR: dataDir });
  const server = await startProcess({ dataDir });
  const { sam, dogId } = await household(server);
  const writer = keepWriting(sam, dogId);
  await eventually(() => expect(writer.acknowledged().length).toBeGreaterThan(30));
  const beforeBackup = writer.acknowledged();
  expect(await command('backup')).toMatchObject({ exitCode: 0 });
  expect(await writer.stop()).toEqual([]);
  expect(statSync(file).mode & 0o777).toBe(0o600);
  const afterBackup = sam.entry(dogId);
  await sam.upload(afterBackup);
  const { epoch } = await sam.sync();

  expect(await command('backup')).toEqual(failure(/already exists/));
  expect(await command('restore')).toEqual(failure(/a server is using the database/));
  await server.stop('SIGKILL');
  const { stdout } = await command('restore');
  expect(existsSync(/kept as (.*)/.exec(stdout)![1]!)).toBe(true);

  sam.server = await startProcess({ dataDir });
  const { entries, pages } = await sam.syncAll();
  expect(missingFrom(idsOf(entries), [...beforeBackup, afterBackup.id])).toEqual([afterBackup.id]);
  expect(pages[0]!.epoch).not.toBe(epoch);
});

it('explains itself with --help, without touching the data folder', async () => {
  const dataDir = join(tempFolder(), 'data');
  const { exitCode, stdout } = await runCommand(['--help'], { DATA_DIR: dataDir });
  expect([exitCode, existsSync(dataDir)]).toEqual([0, false]);
  expect(stdout).toMatch(/backup FILE[^]*restore FILE[^]*PORT[^]*HOST[^]*DATA_DIR[^]*DATABASE_URL[^]*TRUST_PROXY/);
});

it('names what is wrong with a command or setting, in one line', { timeout: 180_000 }, async () => {
  const folder = tempFolder();
  writeFileSync(join(folder, 'file'), '');
  const noPostgres = `postgres://sam:hunter2@${encodeURIComponent(folder)}/log`;
  const cases: [string[], Record<string, string>, RegExp][] = [
    [['serve'], {}, /Unknown command "serve"/],
    [['backup'], {}, /Name one file/],
    [['backup', join(folder, 'copy')], {}, /no database in/],
    [['backup', join(folder, 'copy')], { DATABASE_URL: noPostgres }, /use pg_dump/],
    [[], { PORT: 'http' }, /PORT must be/],
    [[], { DATA_DIR: join(folder, 'file') }, /Cannot open the database in .*DATA_DIR/],
    [[], { DATABASE_URL: noPostgres }, /Cannot open the database at DATABASE_URL/],
  ];
  for (const [args, settings, message] of cases) {
    const result = await runCommand(args, { DATA_DIR: folder, ...settings });
    expect(result).toEqual(failure(message));
    expect(result.stderr.trim()).not.toMatch(/\n|hunter2/);
  }
});
