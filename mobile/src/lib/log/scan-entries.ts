import type { SyncedEntries } from './synced-entries';
import type { Chunk, ChunkSummary } from './chunk';
import type { LoggedEntry } from './snapshot';

/**
 * Hands over the unsent entries, then those of each chunk that `matters` at its turn, roughly newest first.
 * An unsent version hides the synced one.
 */
export async function scanEntries(
  synced: SyncedEntries,
  unsent: ReadonlyMap<string, LoggedEntry>,
  matters: (summary: ChunkSummary) => boolean,
  take: (entry: LoggedEntry) => void,
  chunksPerRead = 1,
): Promise<void> {
  unsent.forEach(take);
  const takeSynced = (chunk: Chunk): void => {
    for (const entry of [...chunk.values()].reverse()) if (!unsent.has(entry.id)) take(entry);
  };
  const numbers: number[] = [];
  for (const summary of synced.newestFirst()) {
    if (matters(summary)) numbers.push(summary.piece);
    if (numbers.length === chunksPerRead) (await synced.load(numbers.splice(0))).forEach(takeSynced);
  }
  (await synced.load(numbers)).forEach(takeSynced);
}
