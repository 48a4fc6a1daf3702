import type { Database } from './database/database';
import type { Identity } from './database/identity';
import type { PhoneClocks } from './resources/phone-clocks';

/** What every part of a running server shares. */
export interface Context {
  readonly database: Database;
  readonly now: () => number;
  readonly phoneClocks: PhoneClocks;
  identity: Identity;
}
