import type { Chunk } from './chunk';
import type { ChunkSummary } from './chunk-summary';
import type { LoggedEntry } from './snapshot';
import type { SyncedEntries } from './synced-entries';
import type { UnsentEntries } from './unsent-entries';

type Matters = (summary: ChunkSummary) => boolean;
type Take = (entry: LoggedEntry) => void;

export function scanUnsent(unsent: UnsentEntries, matters: Matters, take: Take): void {
  for (const summary of unsent.newestFirst()) if (matters(summary)) unsent.entriesIn(summary).reverse().forEach(take);
}

/** Leaves out the entries that have a version in `hiddenBy`. */
export async function scanSynced(
  synced: SyncedEntries,
  hiddenBy: UnsentEntries | null,
  matters: Matters,
  take: Take,
  chunksPerRead = 1,
): Promise<void> {
  const takeAll = (chunk: Chunk): void => {
    for (const entry of [...chunk.values()].reverse()) if (!hiddenBy?.has(entry.id)) take(entry);
  };
  const numbers: number[] = [];
  for (const summary of synced.newestFirst()) {
    if (matters(summary)) numbers.push(summary.number);
    if (numbers.length === chunksPerRead) (await synced.load(numbers.splice(0))).forEach(takeAll);
  }
  (await synced.load(numbers)).forEach(takeAll);
}

/**
 * Hands over the entries of each chunk that `matters` at its turn: the unsent ones, then the synced, each roughly
 * newest first.
 */
export function scanEntries(
  synced: SyncedEntries,
  unsent: UnsentEntries,
  matters: Matters,
  take: Take,
  chunksPerRead?: number,
): Promise<void> {
  scanUnsent(unsent, matters, take);
  return scanSynced(synced, unsent, matters, take, chunksPerRead);
}
