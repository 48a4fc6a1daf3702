import type { Archive } from './archive';
import type { Piece, PieceSummary } from './piece';
import type { LoggedEntry } from './snapshot';

/**
 * Hands over the unsent entries, then those of each piece that `matters` at its turn, roughly newest first.
 * An unsent version hides the synced one.
 */
export async function visit(
  archive: Archive,
  unsent: ReadonlyMap<string, LoggedEntry>,
  matters: (summary: PieceSummary) => boolean,
  take: (entry: LoggedEntry) => void,
  piecesPerRead = 1,
): Promise<void> {
  unsent.forEach(take);
  const takeSynced = (piece: Piece): void => {
    for (const entry of [...piece.values()].reverse()) if (!unsent.has(entry.id)) take(entry);
  };
  const numbers: number[] = [];
  for (const summary of archive.newestFirst()) {
    if (matters(summary)) numbers.push(summary.piece);
    if (numbers.length === piecesPerRead) (await archive.load(numbers.splice(0))).forEach(takeSynced);
  }
  (await archive.load(numbers)).forEach(takeSynced);
}
