import type { EntryReply } from '@potty/core/api';
import { compareEntryVersions } from '@potty/core/conflict';
import type { Storage, StorageWrite } from '../storage/storage';
import { decodePiece, encodePiece, pieceNumber, summarize, type Piece, type PieceSummary } from './piece';
import { numbersUnder, parseStored } from './stored-value';

const PIECE_KEY = 'entries/';
export const INDEX_KEY = 'index/';
const SUMMARIES_PER_PAGE = 32;

function pageOf(piece: number): number {
  return Math.floor(piece / SUMMARIES_PER_PAGE);
}

/** The server's version of every entry, in pieces that are read only when their summary says they matter. */
export class Archive {
  private readonly summaries = new Map<number, PieceSummary>();
  private readonly loaded = new Map<number, Piece>();
  private readonly changed = new Set<number>();
  private sorted: PieceSummary[] | null = null;

  constructor(
    private readonly storage: Storage,
    /** Called when entries are missing, which a sync from the start repairs. */
    private readonly onGap: (cause: 'damage' | 'interruption') => void,
  ) {}

  async open(keys: readonly string[], indexPages: readonly string[]): Promise<void> {
    const isPage = (page: PieceSummary[]): boolean => page.every((summary) => Object.keys(summary.dogs));
    for (const text of indexPages) {
      for (const summary of parseStored(text, isPage) ?? []) this.summaries.set(summary.piece, summary);
    }
    const stored = new Set(numbersUnder(PIECE_KEY, keys));
    const unindexed = [...stored].filter((number) => !this.summaries.has(number));
    await this.load(unindexed);
    for (const number of unindexed) this.touch(number);
    for (const number of this.summaries.keys()) if (!stored.has(number)) this.lose(number, 'interruption');
  }

  /** The same list until any entry changes. */
  newestFirst(): readonly PieceSummary[] {
    return (this.sorted ??= [...this.summaries.values()].sort((a, b) => b.newest - a.newest));
  }

  async load(numbers: readonly number[]): Promise<Piece[]> {
    const missing = numbers.filter((number) => !this.loaded.has(number));
    const texts = missing.length > 0 ? await this.storage.read(missing.map((number) => PIECE_KEY + number)) : [];
    missing.forEach((number, position) => {
      const text = texts[position];
      const piece = typeof text === 'string' ? decodePiece(text) : new Map();
      if (piece) this.loaded.set(number, piece);
      else this.lose(number, 'damage');
    });
    return numbers.map((number) => this.piece(number));
  }

  /** Returns whether anything changed. An older version, from a reply that another tab overtook, is ignored. */
  async save(entries: readonly EntryReply[]): Promise<boolean> {
    await this.load([...new Set(entries.map((entry) => pieceNumber(entry.serial)))]);
    const touched = new Set<number>();
    for (const { familyId, ...entry } of entries) {
      const number = pieceNumber(entry.serial);
      const known = this.piece(number).get(entry.id);
      if (known && compareEntryVersions(known, entry) >= 0) continue;
      this.piece(number).set(entry.id, { ...entry, syncState: 'synced', syncError: null });
      touched.add(number);
    }
    for (const number of touched) this.touch(number);
    return touched.size > 0;
  }

  async removeDog(dogId: string): Promise<void> {
    const numbers = this.newestFirst().flatMap((summary) => (summary.dogs[dogId] ? [summary.piece] : []));
    for (const piece of await this.load(numbers)) {
      for (const entry of piece.values()) if (entry.dogId === dogId) piece.delete(entry.id);
    }
    for (const number of numbers) this.touch(number);
  }

  clear(): void {
    for (const number of this.summaries.keys()) {
      this.loaded.set(number, new Map());
      this.touch(number);
    }
  }

  /** The index goes first: a summary ahead of its piece costs a needless read, one behind it would hide entries. */
  takeWrites(): StorageWrite[] {
    const numbers = [...this.changed];
    this.changed.clear();
    const pages = [...new Set(numbers.map(pageOf))].map((page): StorageWrite => {
      const summaries = [...this.summaries.values()].filter((summary) => pageOf(summary.piece) === page);
      return [INDEX_KEY + page, summaries.length > 0 ? JSON.stringify(summaries) : null];
    });
    const pieces = numbers.map((number): StorageWrite => {
      const piece = this.piece(number);
      return [PIECE_KEY + number, piece.size > 0 ? encodePiece(piece) : null];
    });
    return [...pages, ...pieces];
  }

  private piece(number: number): Piece {
    const piece = this.loaded.get(number);
    if (!piece) throw new Error(`Piece ${number} of the log was used before it was read`);
    return piece;
  }

  private touch(number: number): void {
    const piece = this.piece(number);
    if (piece.size > 0) this.summaries.set(number, summarize(number, piece));
    else this.summaries.delete(number);
    this.changed.add(number);
    this.sorted = null;
  }

  private lose(number: number, cause: 'damage' | 'interruption'): void {
    this.loaded.set(number, new Map());
    this.touch(number);
    this.onGap(cause);
  }
}
