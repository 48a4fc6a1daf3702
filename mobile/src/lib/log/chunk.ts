/** A chunk holds the synced entries of one run of serial numbers. An edit never moves an entry to another chunk. */
import { ENTRY_TYPES } from '@potty/core/records';
import { chunkOfFormat1 } from './format-1';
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

/** Each row begins with the position of its list of field names, so that no name is repeated and none need be known. */
export interface StoredChunk {
  shapes: string[][];
  rows: [shape: number, ...values: unknown[]][];
}

export function chunkNumber(serial: number): number {
  return Math.floor(serial / CHUNK_SIZE);
}

export function encodeChunk(chunk: Chunk): string {
  const shapes: string[][] = [];
  const positions = new Map<string, number>();
  const rows = [...chunk.values()].map(({ syncState, syncError, ...entry }) => {
    const names = Object.keys(entry);
    const shape = names.join();
    if (!positions.has(shape)) positions.set(shape, shapes.push(names) - 1);
    return [positions.get(shape), ...Object.values(entry)];
  });
  return JSON.stringify({ shapes, rows });
}

export function decodeChunk(text: string): Chunk | undefined {
  const chunk: Chunk = new Map();
  const isWhole = parseStored<StoredChunk | unknown[][]>(text, (parsed) => {
    const { shapes, rows } = Array.isArray(parsed) ? chunkOfFormat1(parsed) : parsed;
    return rows.every((row) => {
      const values: Record<string, unknown> = { syncState: 'synced', syncError: null };
      shapes[row[0]]?.forEach((name, position) => (values[name] = row[position + 1]));
      const entry = values as unknown as LoggedEntry;
      chunk.set(entry.id, entry);
      return row.length - 1 === shapes[row[0]]?.length && entry.type && Number.isFinite(entry.occurredAt);
    });
  });
  return isWhole && chunk;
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
