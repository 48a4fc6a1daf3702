import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { restoreBackup, writeBackup } from './database/backup';
import { serve } from './serve';
import { readSettings } from './settings';

const HELP = `Usage: puppy-potty-log [command]

Commands:
  (none)        Serve the API and the web app
  backup FILE   Copy the SQLite database to FILE; the server may be running
  restore FILE  Replace the SQLite database with a backup; stop the server first
  --help, -h    Show this text

Settings, from the environment:
  PORT          The port to listen on (3000)
  HOST          The address to listen on (127.0.0.1; 0.0.0.0 lets other devices in)
  DATA_DIR      The folder of the SQLite database (./data)
  DATABASE_URL  Use PostgreSQL instead: postgres://user:password@host/database
  TRUST_PROXY   The addresses of your reverse proxies, such as "loopback" (none)`;

function backUpOrRestore(command: 'backup' | 'restore', file: string): void {
  const { storage } = readSettings(process.env);
  try {
    if (!('dataDir' in storage)) throw new Error('DATABASE_URL is set. For PostgreSQL, use pg_dump and pg_restore');
    if (command === 'backup') {
      writeBackup(storage.dataDir, file);
      console.log(`Saved a backup to ${file}`);
    } else {
      const replaced = restoreBackup(storage.dataDir, file);
      console.log(`Restored ${file}. Start the server, and phones will put back what was logged since`);
      if (replaced) console.log(`The database it replaced is kept as ${replaced}`);
    }
  } catch (error) {
    const verb = command === 'backup' ? 'back up' : 'restore';
    throw new Error(`Cannot ${verb}: ${(error as Error).message}`, { cause: error });
  }
}

async function run(args: string[]): Promise<void> {
  const [command, file, ...extra] = args;
  if (args.includes('--help') || args.includes('-h')) return console.log(HELP);
  if (command === undefined) return serve(readSettings(process.env), fileURLToPath(new URL('web', import.meta.url)));
  if (command !== 'backup' && command !== 'restore') {
    throw new Error(`Unknown command "${command}". See puppy-potty-log --help`);
  }
  if (!file || extra.length > 0) throw new Error(`Name one file: puppy-potty-log ${command} FILE`);
  backUpOrRestore(command, resolve(file));
}

try {
  await run(process.argv.slice(2));
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
