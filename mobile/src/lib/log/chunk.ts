/** A chunk holds the synced entries of one run of serial numbers. An edit never moves an entry to another chunk. */
import { ENTRY_TYPES, OUTCOMES, type EntryType, type Outcome } from '@potty/core/records';
import type { LoggedEntry } from './snapshot';
import { parseStored } from './stored-value';

/** Full of the longest notes, a chunk still fits Android's 2 MB for one value. */
const CHUNK_SIZE = 256;

export type Chunk = Map<string, LoggedEntry>;

/** A dog's live entries in a chunk: how many of each of `ENTRY_TYPES`, and how many accidents at each spot. */
export interface DogTally {
  types: number[];
  spots: Record<string, number>;
}

/** Enough about a chunk to skip it, or to count it, without reading it. */
export interface ChunkSummary {
  piece: number;
  oldest: number;
  newest: number;
  dogs: Record<string, DogTally>;
}

type Row = [
  id: string,
  serial: number | null,
  dogId: string,
  type: EntryType,
  outcome: Outcome,
  spotId: string | null,
  note: string | null,
  occurredAt: number,
  loggedBy: string,
  updatedAt: number,
  deleted: 0 | 1,
];

export function chunkNumber(serial: number): number {
  return Math.floor(serial / CHUNK_SIZE);
}

export function encodeChunk(chunk: Chunk): string {
  const rows = [...chunk.values()].map(
    ({ id, serial, dogId, type, outcome, spotId, note, occurredAt, loggedBy, updatedAt, deleted }): Row => {
      return [id, serial, dogId, type, outcome, spotId, note, occurredAt, loggedBy, updatedAt, deleted ? 1 : 0];
    },
  );
  return JSON.stringify(rows);
}

function isRow(row: Row): boolean {
  return row.length === 11 && ENTRY_TYPES.includes(row[3]) && OUTCOMES.includes(row[4]) && Number.isFinite(row[7]);
}

export function decodeChunk(text: string): Chunk | undefined {
  const rows = parseStored<Row[]>(text, (parsed) => parsed.every(isRow));
  if (!rows) return undefined;
  const chunk: Chunk = new Map();
  for (const [id, serial, dogId, type, outcome, spotId, note, occurredAt, loggedBy, updatedAt, deleted] of rows) {
    chunk.set(id, {
      id,
      serial,
      dogId,
      type,
      outcome,
      spotId,
      note,
      occurredAt,
      loggedBy,
      updatedAt,
      deleted: deleted === 1,
      syncState: 'synced',
      syncError: null,
    });
  }
  return chunk;
}

export function tallyEntry(dogs: Record<string, DogTally>, entry: LoggedEntry): void {
  const { types, spots } = (dogs[entry.dogId] ??= { types: ENTRY_TYPES.map(() => 0), spots: {} });
  const position = ENTRY_TYPES.indexOf(entry.type);
  types[position] = (types[position] ?? 0) + 1;
  if (entry.spotId) spots[entry.spotId] = (spots[entry.spotId] ?? 0) + 1;
}

export function summarize(number: number, chunk: Chunk): ChunkSummary {
  const summary: ChunkSummary = {
    piece: number,
    oldest: Number.MAX_SAFE_INTEGER,
    newest: Number.MIN_SAFE_INTEGER,
    dogs: {},
  };
  for (const entry of chunk.values()) {
    summary.oldest = Math.min(summary.oldest, entry.occurredAt);
    summary.newest = Math.max(summary.newest, entry.occurredAt);
    if (!entry.deleted) tallyEntry(summary.dogs, entry);
  }
  return summary;
}
