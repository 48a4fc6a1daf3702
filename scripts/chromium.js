import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

/** The browser for tests and benchmarks: CHROMIUM_PATH, or else one on PATH. */
export function findChromium() {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const onPath = COMMANDS.flatMap((command) => folders.map((folder) => join(folder, command)));
  const found = (process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : onPath).find(existsSync);
  if (found) return found;
  throw new Error(
    'The browser tests need Chromium or Chrome. On Debian or Ubuntu, run: sudo apt-get install chromium\n' +
      'Anywhere else, install either one and set CHROMIUM_PATH to its executable, for example on macOS:\n' +
      '  export CHROMIUM_PATH="/Applications/Google Chrome.app/Contents/MacOS/Google Chrome"',
  );
}

export const QUIET_BROWSER = ['--disable-background-networking', '--disable-component-update', '--disable-sync'];
