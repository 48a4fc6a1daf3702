import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('..', import.meta.url));

/** Expo needs no account and no network to build. */
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** The server's address in the phone bundles that the tests run. Nothing ever connects to it. */
export const BUNDLED_SERVER_URL = 'https://potty.test';

/** Runs a command line in the project, and ends this process if it fails. */
export function run(command, { cwd = root, env } = {}) {
  const { status } = spawnSync(command, { cwd, env: { ...process.env, ...env }, shell: true, stdio: 'inherit' });
  if (status === 0) return;
  console.error(`Failed: ${command}`);
  process.exit(status ?? 1);
}
