/** Enough about a chunk of entries to skip it, or to count it, without reading it. */
import type { Chunk } from './chunk';
import type { LoggedEntry } from './snapshot';
import { parseStored } from './stored-value';

type ByAspect<Value> = Record<'types' | 'outcomes' | 'spots', Value>;

/** How many live entries a dog has of each type, with each outcome, and at each spot. */
export type DogTally = ByAspect<Record<string, number>>;

export interface ChunkSummary<Tally = DogTally> {
  number: number;
  oldest: number;
  newest: number;
  dogs: Record<string, Tally>;
}

/** Launch reads every page, so a page has each name once, and its counts in that order. */
interface StoredPage {
  names: ByAspect<string[]>;
  summaries: ChunkSummary<number[][]>[];
}

const ASPECTS = ['types', 'outcomes', 'spots'] as const;

function byAspect<Value>(make: (aspect: keyof DogTally, position: number) => Value): ByAspect<Value> {
  return Object.fromEntries(ASPECTS.map((aspect, position) => [aspect, make(aspect, position)])) as ByAspect<Value>;
}

function mapTallies<From, To>(summary: ChunkSummary<From>, convert: (tally: From) => To): ChunkSummary<To> {
  const dogs = Object.entries(summary.dogs).map(([id, tally]) => [id, convert(tally)]);
  return { ...summary, dogs: Object.fromEntries(dogs) };
}

export function tallyEntry(dogs: Record<string, DogTally>, { dogId, type, outcome, spotId }: LoggedEntry): void {
  const { types, outcomes, spots } = (dogs[dogId] ??= { types: {}, outcomes: {}, spots: {} });
  types[type] = (types[type] ?? 0) + 1;
  outcomes[outcome] = (outcomes[outcome] ?? 0) + 1;
  if (spotId) spots[spotId] = (spots[spotId] ?? 0) + 1;
}

export function summarize(number: number, chunk: Chunk): ChunkSummary {
  const summary: ChunkSummary = { number, oldest: Number.MAX_SAFE_INTEGER, newest: Number.MIN_SAFE_INTEGER, dogs: {} };
  for (const entry of chunk.values()) {
    summary.oldest = Math.min(summary.oldest, entry.occurredAt);
    summary.newest = Math.max(summary.newest, entry.occurredAt);
    if (!entry.deleted) tallyEntry(summary.dogs, entry);
  }
  return summary;
}

export function sortNewestFirst(summaries: Iterable<ChunkSummary>): ChunkSummary[] {
  return [...summaries].sort((a, b) => b.newest - a.newest);
}

export function encodeSummaries(summaries: readonly ChunkSummary[]): string {
  const tallies = summaries.flatMap(({ dogs }) => Object.values(dogs));
  const names = byAspect((aspect) => [...new Set(tallies.flatMap((tally) => Object.keys(tally[aspect])))]);
  const toCounts = (tally: DogTally): number[][] =>
    ASPECTS.map((aspect) => names[aspect].map((name) => tally[aspect][name] ?? 0));
  const page: StoredPage = { names, summaries: summaries.map((summary) => mapTallies(summary, toCounts)) };
  return JSON.stringify(page);
}

/** None for a page that is damaged or of an earlier format. Its chunks are then summarised again. */
export function decodeSummaries(text: string): ChunkSummary[] {
  const decoded = parseStored(text, ({ names, summaries }: StoredPage) => {
    const toTally = (counts: number[][]): DogTally =>
      byAspect((aspect, row) => {
        const tally: Record<string, number> = {};
        names[aspect].forEach((name, column) => {
          const count = counts[row]?.[column];
          if (count) tally[name] = count;
        });
        return tally;
      });
    return summaries.map((summary) => mapTallies(summary, toTally));
  });
  return decoded ?? [];
}
