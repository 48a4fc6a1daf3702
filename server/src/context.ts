import type { Database } from './database/database';
import type { Identity } from './database/identity';

/** What every part of a running server shares. */
export interface Context {
  readonly database: Database;
  readonly now: () => number;
  identity: Identity;
}
