/**
 * Reads the values that storage format 1 wrote differently. Each is told by its shape and rewritten when it next
 * changes, so there is no moment at which an upgrade is half done.
 */
import type { Dog, Spot } from '@potty/core/records';
import type { StoredChunk } from './chunk';
import type { Cursor, Household } from './household';

const ROW = ['id', 'serial', 'dogId', 'type', 'outcome', 'spotId', 'note', 'occurredAt', 'loggedBy', 'updatedAt'];

export type Format1Household = Omit<Household, 'roster' | 'clocks'> & {
  dogs: Dog[];
  spots: Spot[];
  clockOffset: number;
};

/** A row was these fields, and then 1 for a deleted entry. */
export function chunkOfFormat1(rows: unknown[][]): StoredChunk {
  return { shapes: [[...ROW, 'deleted']], rows: rows.map((row) => [0, ...row.slice(0, -1), row.at(-1) === 1]) };
}

export function householdOfFormat1({ dogs, spots, clockOffset, ...rest }: Format1Household): Household {
  const clocks = clockOffset ? { serverLead: clockOffset, wrong: 'device' as const, checkedAt: 0 } : null;
  return { ...rest, roster: { dog: dogs, spot: spots }, clocks };
}

/** The log is fetched once more, because format 1 dropped every field that it had no place for. */
export function cursorOfFormat1(since: number): Cursor {
  return { since: null, hasMore: false, caughtUpAt: since };
}
