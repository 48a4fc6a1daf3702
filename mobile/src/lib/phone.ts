import type { Transport } from './api/transport';
import type { Identity } from './identity/identity';
import { Edits } from './log/edits';
import { Log, type Clock } from './log/log';
import { Rounds } from './log/rounds';
import { Rows } from './log/rows';
import { Taps } from './log/taps';
import type { Storage } from './storage/storage';
import { Account } from './sync/account';
import { Sync, type OpenApi } from './sync/sync';

/** What a phone needs from the world. Tests pass their own, to run several phones in one process. */
export interface PhoneParts {
  storage: Storage;
  identity: Identity;
  transport: Transport;
  clock: Clock;
  newId: () => string;
}

export interface Phone {
  log: Log;
  taps: Taps;
  rounds: Rounds;
  rows: Rows;
  edits: Edits;
  sync: Sync;
  account: Account;
  identity: Identity;
  openApi: OpenApi;
}

export function createPhone({ storage, identity, transport, clock, newId }: PhoneParts): Phone {
  const openApi: OpenApi = async () => {
    // Loaded on first use: Home never waits for the network's code.
    const [{ ApiClient }, token] = await Promise.all([import('./api/api-client'), identity.read()]);
    return token === null ? null : new ApiClient(transport, token, lastPosition);
  };
  const lastPosition = (): Promise<string | undefined> => log.inspect(({ household }) => household?.position);
  const log = new Log(storage, identity, clock);
  const sync = new Sync(log, clock, openApi);
  const account = new Account({ log, sync, identity, openApi, newId });
  return {
    log,
    taps: new Taps(log, newId),
    rounds: new Rounds(log, newId),
    rows: new Rows(log, newId),
    edits: new Edits(log, newId),
    sync,
    account,
    identity,
    openApi,
  };
}
