import type { Records, RosterKind } from '@potty/core/kinds';
import { isBehind, merge } from '@potty/core/merge';
import type { Entry, Versioned } from '@potty/core/records';

export type UnsentEntry = Entry & { serial: number | null };

/** At run time, also of any kind from a later version. */
export type RosterVersion = { [K in RosterKind]: { kind: K; record: Records[K] } }[RosterKind];

/** One version of a record. */
export type Version = { kind: 'entry'; record: UnsentEntry } | RosterVersion;
export type ServerVersion = { kind: 'entry'; record: Records['entry'] } | RosterVersion;

/** A version that the server has not acknowledged. */
export type Change = Version & {
  /** The reason for each refusal so far. */
  refusals?: string[];
  /** The server had this before it went back in time, and may still have it. */
  putBack?: true;
};
export type EntryChange = Change & { kind: 'entry' };
export type RosterChange = Change & RosterVersion;

const REFUSALS_UNTIL_FAILED = 3;

export function keyOf({ kind, record }: { kind: string; record: { id: string } }): string {
  return `${kind}/${record.id}`;
}

/** Why the phone gave up on a change; null while it keeps trying. */
export function failureOf(change: Change): string | null {
  return change.refusals?.[REFUSALS_UNTIL_FAILED - 1] ?? null;
}

export function withRecord(change: Change, record: Version['record']): Change {
  return record === change.record ? change : ({ ...change, record } as Change);
}

/**
 * Whether a version from the server is older than the one held, as in a reply that another tab overtook. One that format
 * 1 stored has lost its `fieldTimes`, and only looks newer.
 */
export function isOvertaken(kind: string, arrived: Versioned, held: Versioned): boolean {
  return (arrived.updatedAt < held.updatedAt || Boolean(held.fieldTimes)) && isBehind(kind, arrived, held);
}

/** Two changes to one record as one. An edit gives what the server refused a fresh start. */
export function mergeChanges(earlier: Change, later: Change): Change {
  const record = merge(later.kind, earlier.record, later.record);
  return { ...withRecord(later, record), putBack: earlier.putBack && later.putBack };
}
