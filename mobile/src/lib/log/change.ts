import { compareDogVersions, compareEntryVersions, compareSpotVersions } from '@potty/core/conflict';
import type { Dog, Entry, Spot } from '@potty/core/records';

export type UnsentEntry = Entry & { serial: number | null };

/** One version of a record. */
export type Version =
  { kind: 'entry'; record: UnsentEntry } | { kind: 'dog'; record: Dog } | { kind: 'spot'; record: Spot };

/** A version that the server has not acknowledged. */
export type Change = Version & {
  /** The reason for each refusal so far. */
  refusals?: string[];
  /** The server had this before it was restored from a backup, and may still have it. */
  putBack?: true;
};

const REFUSALS_UNTIL_FAILED = 3;

/** Why the phone gave up on a change; null while it keeps trying. */
export function failureOf(change: Change): string | null {
  return change.refusals?.[REFUSALS_UNTIL_FAILED - 1] ?? null;
}

/** For two versions of one record: positive when `a` wins, 0 when they are the same. */
export function compareVersions(a: Version, b: Version): number {
  if (a.kind === 'entry' && b.kind === 'entry') return compareEntryVersions(a.record, b.record);
  if (a.kind === 'dog' && b.kind === 'dog') return compareDogVersions(a.record, b.record);
  if (a.kind === 'spot' && b.kind === 'spot') return compareSpotVersions(a.record, b.record);
  throw new Error(`The id ${a.record.id} names both a ${a.kind} and a ${b.kind}`);
}
