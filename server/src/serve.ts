import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { buildServer } from './app';
import { lockFolder } from './database/folder-lock';
import { openDatabase, type Database } from './database/open';
import type { Settings } from './settings';

async function open({ storage }: Settings): Promise<Database> {
  try {
    const unlock = 'dataDir' in storage ? lockFolder(storage.dataDir) : undefined;
    const database = await openDatabase(storage);
    return { ...database, close: () => database.close().finally(unlock) };
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    const place = 'dataDir' in storage ? `in ${storage.dataDir} (DATA_DIR)` : 'at DATABASE_URL';
    throw new Error(`Cannot open the database ${place}: ${message || code}`, { cause: error });
  }
}

function explainListenFailure({ code, message }: NodeJS.ErrnoException, { host, port }: Settings): string {
  if (code === 'EADDRINUSE') return `Port ${port} is already in use. Stop what is using it, or set PORT to another`;
  if (code === 'EACCES') return `This user may not listen on port ${port}. Set PORT to 1024 or above`;
  return `Cannot listen on ${host}. HOST must be an address of this machine, like 127.0.0.1 or 0.0.0.0 (${message})`;
}

/** Serves until the process is asked to stop, then lets requests finish and closes the database. */
export async function serve(settings: Settings, webRoot: string): Promise<void> {
  const hasWebApp = existsSync(join(webRoot, 'index.html'));
  const database = await open(settings);
  try {
    const app = await buildServer({
      database,
      webRoot: hasWebApp ? webRoot : undefined,
      trustedProxies: settings.trustedProxies,
      logger: { level: 'warn', stream: process.stderr },
    });
    const stopRequested = Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
    const address = await app.listen({ port: settings.port, host: settings.host }).catch(async (error) => {
      await app.close();
      throw new Error(explainListenFailure(error, settings), { cause: error });
    });
    console.log(`Puppy Potty Log is listening on ${address}${hasWebApp ? '' : ' (API only: no web build found)'}`);
    console.log(`Its data is in ${'dataDir' in settings.storage ? settings.storage.dataDir : 'PostgreSQL'}`);
    await stopRequested;
    await app.close();
  } finally {
    await database.close();
  }
}
