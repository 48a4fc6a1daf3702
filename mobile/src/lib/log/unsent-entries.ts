import { CHUNK_SIZE, type Chunk } from './chunk';
import { sortNewestFirst, summarize, type ChunkSummary } from './chunk-summary';
import type { LoggedEntry } from './snapshot';

/** The outbox's entries, in chunks like the synced ones, so that a read skips most of an import or a whole log put back. */
export class UnsentEntries {
  /** Rises with every change. */
  revision = 0;
  private readonly chunks = new Map<number, Chunk>();
  private readonly numbers = new Map<string, number>();
  private readonly summaries = new Map<number, ChunkSummary>();
  private sorted: ChunkSummary[] | null = null;
  private added = 0;

  has(id: string): boolean {
    return this.numbers.has(id);
  }

  get(id: string): LoggedEntry | undefined {
    return this.chunks.get(this.numbers.get(id) ?? -1)?.get(id);
  }

  /** Without an entry, removes it. */
  set(id: string, entry?: LoggedEntry): void {
    const number = this.numbers.get(id) ?? Math.floor(this.added++ / CHUNK_SIZE);
    const chunk: Chunk = this.chunks.get(number) ?? new Map();
    if (entry) {
      chunk.set(id, entry);
      this.numbers.set(id, number);
    } else {
      chunk.delete(id);
      this.numbers.delete(id);
    }
    if (chunk.size > 0) this.chunks.set(number, chunk);
    else this.chunks.delete(number);
    this.summaries.delete(number);
    this.sorted = null;
    this.revision++;
  }

  newestFirst(): readonly ChunkSummary[] {
    if (this.sorted) return this.sorted;
    for (const [number, chunk] of this.chunks) {
      if (!this.summaries.has(number)) this.summaries.set(number, summarize(number, chunk));
    }
    return (this.sorted = sortNewestFirst(this.summaries.values()));
  }

  entriesIn({ number }: ChunkSummary): LoggedEntry[] {
    return [...(this.chunks.get(number)?.values() ?? [])];
  }
}
