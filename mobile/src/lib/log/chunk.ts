/** A chunk holds the synced entries of one run of serial numbers. An edit never moves an entry to another chunk. */
import { chunkOfFormat1 } from './format-1';
import type { LoggedEntry } from './snapshot';
import { parseStored } from './stored-value';

/** Full of the longest notes, a chunk still fits Android's 2 MB for one value. */
export const CHUNK_SIZE = 256;

export type Chunk = Map<string, LoggedEntry>;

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
  return parseStored(text, (parsed: StoredChunk | unknown[][]) => {
    const { shapes, rows } = Array.isArray(parsed) ? chunkOfFormat1(parsed) : parsed;
    const chunk: Chunk = new Map();
    for (const row of rows) {
      const names = shapes[row[0]];
      if (names?.length !== row.length - 1) return undefined;
      const values: Record<string, unknown> = { syncState: 'synced', syncError: null };
      names.forEach((name, position) => (values[name] = row[position + 1]));
      const entry = values as unknown as LoggedEntry;
      if (!entry.type || !Number.isFinite(entry.occurredAt)) return undefined;
      chunk.set(entry.id, entry);
    }
    return chunk;
  });
}
