import type { RosterKind } from '@potty/core/kinds';
import type { Family, Member } from '@potty/core/records';
import type { Kysely } from 'kysely';
import type { RowOf } from './record-rows';

/** SQLite has no booleans, so both databases store 0 or 1. */
export type Flag = 0 | 1;

export function flag(value: boolean): Flag {
  return value ? 1 : 0;
}

interface Stamped {
  familyId: string;
  /** The server's stamp for the row's last change. Unique within a family, and increasing in commit order. */
  changedAt: number;
}

export interface ServerRow {
  id: string;
  epoch: string;
  /** Signs what phones may later be asked to put back. */
  secret: string;
  /** Where the data lived when the epoch was chosen. Finding it anywhere else means that it was restored. */
  placement: string;
  /** When the database was upgraded or restored. Calls before then may be missing from `lastHeardAt`. */
  listeningSince: number | null;
}

export interface FamilyRow extends Family {
  lastChangeAt: number;
  /** The stamp of the last change to a member, dog or spot, so that most syncs need not look at them. */
  rosterChangedAt: number;
  nextSerial: number;
  /** Whether rows of a deleted dog, or of the whole family, are still to be erased. */
  erasing: Flag;
  /** Names the last commit. Those before it are in `marks`. */
  mark: string;
  /** Joins the server's epoch once a phone has shown that the family went back in time, which was at `restoredAt`. */
  epoch: string;
  restoredAt: number | null;
  /** The stamp at which `createdBy` got the role. */
  creatorSince: number;
  /** The member who brought the family's log from another server. */
  movedBy: string | null;
}

export interface MemberRow extends Omit<Member, 'removed' | 'deviceHash'>, Stamped {
  removed: Flag;
  removedBy: string | null;
  /** Null for a member known only from what phones put back. */
  tokenHash: string | null;
  /** The `deviceHash` of the phone that becomes this member again by entering the code. */
  awaitedDevice: string | null;
  /** The stamp at which `displayName` was chosen. */
  namedAt: number;
  /** The code, or the hash of the recovery link, that the phone came in with. It lets that call be repeated. */
  joinedWithCode: string | null;
  /** The stamp of the join, which orders members even when the clock does not. */
  seniority: number;
  /** The hash of the secret in the member's recovery link, while they have one. */
  recoveryHash: string | null;
  /** Changes without a stamp, so sync does not carry it. */
  lastHeardAt?: number | null;
}

type RosterTables = { [K in RosterKind as `${K}s`]: RowOf<K> & Stamped };

export function tableOf(kind: RosterKind): keyof RosterTables {
  return `${kind}s`;
}

export interface EntryRow extends RowOf<'entry'>, Stamped {
  /** Whether it ever belonged to another dog, under which a phone may still hold it. */
  moved: Flag;
}

/** All that is left of an entry that went with its dog: enough to judge a late upload of it. Never synced. */
export type DroppedEntryRow = Pick<EntryRow, 'familyId' | 'id' | 'serial' | 'loggedBy' | 'updatedAt'>;

export interface AttemptsRow {
  bucket: string;
  /** A JSON array of the times that still count. */
  times: string;
  expiresAt: number;
}

export interface Tables extends RosterTables {
  server: ServerRow;
  families: FamilyRow;
  members: MemberRow;
  entries: EntryRow;
  droppedEntries: DroppedEntryRow;
  attempts: AttemptsRow;
  marks: { familyId: string; id: string };
  retiredSecrets: { familyId: string; id: string; retiredAt: number };
  hubTickets: { hash: string; tokenHash: string; expiresAt: number };
  /** Empty outside the transaction of a health check. */
  writeProbes: { filler: string };
}

export type Queries = Kysely<Tables>;
