import type { Queries } from './tables';

/** Something in a family changed. `removedMemberId` lost access by it. */
export interface Notice {
  familyId: string;
  removedMemberId?: string;
}

export interface Listener {
  onNotice(notice: Notice): void;
  /** The database is back after a break in which notices may have been lost. Tried again if it rejects. */
  onGap(): Promise<void>;
}

/** Queues a notice, which is sent only if the transaction commits. */
export type Announce = (notice: Notice) => void;

export interface Database {
  /** For single statements. Inside `read` or `write`, use the transaction instead. */
  readonly queries: Queries;
  /** Runs `work` on one consistent snapshot. */
  read<T>(work: (trx: Queries) => Promise<T>): Promise<T>;
  /** Runs `work` in a transaction, and resolves once it is safely on disk. */
  write<T>(work: (trx: Queries, announce: Announce) => Promise<T>): Promise<T>;
  /** Hears the notices of every process that uses this database. Returns a way to stop. */
  listen(listener: Listener): () => void;
  /** Names the place where the data lives now. A restored copy has recorded a different one. */
  placement(): Promise<string>;
  close(): Promise<void>;
}
