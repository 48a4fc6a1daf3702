/** Reads the values that storage format 1 wrote differently. Each is rewritten when it next changes. */
import type { StoredChunk } from './chunk';

const ROW = ['id', 'serial', 'dogId', 'type', 'outcome', 'spotId', 'note', 'occurredAt', 'loggedBy', 'updatedAt'];

/** A row was these fields, and then 1 for a deleted entry. */
export function chunkOfFormat1(rows: unknown[][]): StoredChunk {
  return { shapes: [[...ROW, 'deleted']], rows: rows.map((row) => [0, ...row.slice(0, -1), row.at(-1) === 1]) };
}
