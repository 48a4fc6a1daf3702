import type { Entry } from '@potty/core/records';
import { replaceEqualDeep } from '@tanstack/react-query';
import type { Storage, StorageWrite } from '../storage/storage';
import { isOvertaken } from './change';
import { chunkNumber, decodeChunk, encodeChunk, type Chunk } from './chunk';
import { decodeSummaries, encodeSummaries, sortNewestFirst, summarize, type ChunkSummary } from './chunk-summary';
import type { LoggedEntry } from './snapshot';
import { numbersUnder } from './stored-value';

const CHUNK_KEY = 'entries/';
export const INDEX_KEY = 'index/';
const SUMMARIES_PER_PAGE = 32;
/** Enough for Insights' longest period. Without a limit, a first sync or an export would leave years in memory. */
const MOST_IN_MEMORY = 64;

function pageOf(chunk: number): number {
  return Math.floor(chunk / SUMMARIES_PER_PAGE);
}

/** The server's version of every entry, in chunks that are read only when their summary says they matter. */
export class SyncedEntries {
  /** Rises with every change. */
  revision = 0;
  private readonly summaries = new Map<number, ChunkSummary>();
  /** The last used comes last. */
  private readonly loaded = new Map<number, Chunk>();
  private readonly changed = new Set<number>();
  private sorted: ChunkSummary[] | null = null;

  constructor(
    private readonly storage: Storage,
    /** Called when entries are missing, which a sync from the start repairs. */
    private readonly onGap: (cause: 'damage' | 'interruption') => void,
  ) {}

  async open(keys: readonly string[], indexPages: readonly string[]): Promise<void> {
    for (const summary of indexPages.flatMap(decodeSummaries)) this.summaries.set(summary.number, summary);
    const stored = new Set(numbersUnder(CHUNK_KEY, keys));
    const unindexed = [...stored].filter((number) => !this.summaries.has(number));
    await this.load(unindexed);
    for (const number of unindexed) this.touch(number);
    for (const number of this.summaries.keys()) if (!stored.has(number)) this.lose(number, 'interruption');
  }

  /** The same list until any entry changes. */
  newestFirst(): readonly ChunkSummary[] {
    return (this.sorted ??= sortNewestFirst(this.summaries.values()));
  }

  findInMemory(id: string): LoggedEntry | undefined {
    return [...this.loaded.values()].find((chunk) => chunk.has(id))?.get(id);
  }

  /** The chunks stay in memory at least until the next call. */
  async load(numbers: readonly number[]): Promise<Chunk[]> {
    const missing = numbers.filter((number) => !this.loaded.has(number));
    const texts = missing.length > 0 ? await this.storage.read(missing.map((number) => CHUNK_KEY + number)) : [];
    missing.forEach((number, position) => {
      const text = texts[position];
      const chunk = typeof text === 'string' ? decodeChunk(text) : new Map();
      if (chunk) this.loaded.set(number, chunk);
      else this.lose(number, 'damage');
    });
    this.makeRoomFor(numbers);
    return numbers.map((number) => this.chunk(number));
  }

  async save(entries: readonly (Entry & { serial: number })[]): Promise<void> {
    await this.load([...new Set(entries.map((entry) => chunkNumber(entry.serial)))]);
    const touched = new Set<number>();
    for (const entry of entries) {
      const number = chunkNumber(entry.serial);
      const known = this.chunk(number).get(entry.id);
      const synced = replaceEqualDeep<LoggedEntry>(known, { syncState: 'synced', syncError: null, ...entry });
      if (known && (synced === known || isOvertaken('entry', synced, known))) continue;
      this.chunk(number).set(entry.id, synced);
      touched.add(number);
    }
    for (const number of touched) this.touch(number);
  }

  async removeDog(dogId: string): Promise<void> {
    const numbers = this.newestFirst().flatMap((summary) => (summary.dogs[dogId] ? [summary.number] : []));
    for (const chunk of await this.load(numbers)) {
      for (const entry of chunk.values()) if (entry.dogId === dogId) chunk.delete(entry.id);
    }
    for (const number of numbers) this.touch(number);
  }

  clear(): void {
    for (const number of this.summaries.keys()) {
      this.loaded.set(number, new Map());
      this.touch(number);
    }
  }

  /** The index goes first: a summary ahead of its chunk costs a needless read, one behind it would hide entries. */
  takeWrites(): StorageWrite[] {
    const numbers = [...this.changed];
    this.changed.clear();
    const pages = [...new Set(numbers.map(pageOf))].map((page): StorageWrite => {
      const summaries = [...this.summaries.values()].filter((summary) => pageOf(summary.number) === page);
      return [INDEX_KEY + page, summaries.length > 0 ? encodeSummaries(summaries) : null];
    });
    const chunks = numbers.map((number): StorageWrite => {
      const chunk = this.chunk(number);
      return [CHUNK_KEY + number, chunk.size > 0 ? encodeChunk(chunk) : null];
    });
    return [...pages, ...chunks];
  }

  private chunk(number: number): Chunk {
    const chunk = this.loaded.get(number);
    if (!chunk) throw new Error(`Chunk ${number} of the log was used before it was read`);
    return chunk;
  }

  private makeRoomFor(numbers: readonly number[]): void {
    for (const number of numbers) {
      const chunk = this.chunk(number);
      this.loaded.delete(number);
      this.loaded.set(number, chunk);
    }
    const stale = [...this.loaded.keys()].slice(0, -Math.max(MOST_IN_MEMORY, numbers.length));
    for (const number of stale) if (!this.changed.has(number)) this.loaded.delete(number);
  }

  private touch(number: number): void {
    const chunk = this.chunk(number);
    if (chunk.size > 0) this.summaries.set(number, summarize(number, chunk));
    else this.summaries.delete(number);
    this.changed.add(number);
    this.sorted = null;
    this.revision++;
  }

  private lose(number: number, cause: 'damage' | 'interruption'): void {
    this.loaded.set(number, new Map());
    this.touch(number);
    this.onGap(cause);
  }
}
