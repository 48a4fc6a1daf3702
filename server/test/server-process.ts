import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { Endpoint } from './api-client';

const MAIN = fileURLToPath(new URL('../src/main.ts', import.meta.url));

export function settingsFor(storage: { dataDir: string } | { databaseUrl: string }): Record<string, string> {
  return 'dataDir' in storage ? { DATA_DIR: storage.dataDir } : { DATABASE_URL: storage.databaseUrl };
}

const FROM_SOURCE = ['--import', 'tsx', MAIN];
/** What users run, with the web app beside it. */
export const AS_BUILT = [fileURLToPath(new URL('../../dist/server.js', import.meta.url))];

/** Starts the `puppy-potty-log` command, with no settings but those given. */
function spawnCommand(args: string[], settings: Record<string, string>, program = FROM_SOURCE) {
  const child = spawn(process.execPath, [...program, ...args], {
    cwd: dirname(MAIN),
    env: { PATH: process.env.PATH, PORT: '0', ...settings },
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', (text) => (output.stdout += text));
  child.stderr.on('data', (text) => (output.stderr += text));
  const ended = once(child, 'close').then(([exitCode]) => ({ exitCode: exitCode as number | null, ...output }));
  return { child, output, ended };
}

export function runCommand(args: string[], settings: Record<string, string>) {
  return spawnCommand(args, settings).ended;
}

export function endpointAt(url: string): Endpoint {
  return {
    now: () => Date.now(),
    async send({ url: path, ...request }) {
      const response = await fetch(url + path, request);
      const text = await response.text();
      return { status: response.status, headers: Object.fromEntries(response.headers), body: text && JSON.parse(text) };
    },
  };
}

/** The real server in a process of its own, on a free port. The caller stops it. */
export async function spawnServer(settings: Record<string, string>, program = FROM_SOURCE) {
  const { child, output, ended } = spawnCommand([], settings, program);
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', () => {
      const address = /listening on (\S+)\s/.exec(output.stdout)?.[1];
      if (address) resolve(address);
    });
    void ended.then(({ stderr }) => reject(new Error(`The server did not start: ${stderr}`)));
  });
  return {
    url,
    pid: child.pid!,
    output,
    ...endpointAt(url),
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
  };
}

export type ServerProcess = Awaited<ReturnType<typeof spawnServer>>;
