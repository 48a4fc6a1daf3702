import { execFile, spawn, spawnSync, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';
import pg from 'pg';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

function findBinaries() {
  const configured = spawnSync('pg_config', ['--bindir'], { encoding: 'utf8' }).stdout?.trim();
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : [];
  return [configured, ...versions.map((version) => join(DEBIAN_VERSIONS, version, 'bin'))].find(
    (folder) => folder && existsSync(join(folder, 'initdb')),
  );
}

const binaries = findBinaries();

/** In CI a missing PostgreSQL is a failure, so that its tests cannot go unnoticed. */
export const skipPostgres = !binaries && process.env.CI !== 'true';

/** PostgreSQL refuses to run as root. */
function owner() {
  if (process.getuid?.() !== 0) return undefined;
  const idOf = (flag: string) => Number(spawnSync('id', [flag, 'postgres'], { encoding: 'utf8' }).stdout);
  return { uid: idOf('-u'), gid: idOf('-g') };
}

/** A throw-away PostgreSQL, reachable only through a socket in its own temporary folder. */
export class PostgresCluster {
  private readonly user = owner();
  private folder = '';
  private server?: ChildProcess;
  private databases = 0;

  async create() {
    if (!binaries) throw new Error('PostgreSQL is not installed, and CI=true requires its tests to run');
    this.folder = mkdtempSync(join(tmpdir(), 'potty-pg-'));
    if (this.user) chownSync(this.folder, this.user.uid, this.user.gid);
    await this.run('initdb', '-D', 'data', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
    await this.start();
  }

  /** Runs one of PostgreSQL's programs in the cluster's folder. */
  run(program: string, ...args: string[]) {
    return promisify(execFile)(join(binaries!, program), args, { cwd: this.folder, ...this.user });
  }

  async start() {
    const args = ['-D', 'data', '-k', this.folder, '-p', '5432', '-c', 'listen_addresses=', '-c', 'fsync=off'];
    this.server = spawn(join(binaries!, 'postgres'), args, { cwd: this.folder, stdio: 'ignore', ...this.user });
    for (;;) {
      try {
        await this.query('select 1');
        return;
      } catch (error) {
        if (this.server.exitCode !== null) throw error;
        await sleep(25);
      }
    }
  }

  /** Cuts off every client, as a restart does. */
  async stop() {
    if (this.server?.kill('SIGINT')) await once(this.server, 'exit');
  }

  async destroy() {
    await this.stop();
    if (this.folder) rmSync(this.folder, { recursive: true, force: true });
  }

  url(database = 'postgres', user = 'postgres') {
    return `postgres://${user}@${encodeURIComponent(this.folder)}:5432/${database}`;
  }

  async query(text: string, url = this.url()) {
    const client = new pg.Client(url);
    await client.connect();
    try {
      return await client.query(text);
    } finally {
      await client.end();
    }
  }

  /** The address of an empty database, for an owner with no other rights, as a hosting service would give. */
  async newDatabase() {
    const name = `log_${this.databases++}`;
    await this.query(`create role ${name} login`);
    await this.query(`create database ${name} owner ${name}`);
    return this.url(name, name);
  }
}
