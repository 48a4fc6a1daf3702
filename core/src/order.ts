import type { Dog, Entry, EntryType } from './records';

/** At one instant a dog first ends a session, then wakes, eats, pees, poops, and only then settles again. */
const RANK_AT_ONE_INSTANT: Record<EntryType, number> = {
  nap_end: 0,
  crate_out: 0,
  wake: 1,
  meal: 2,
  water: 2,
  walk: 2,
  no_luck: 2,
  pee: 3,
  poop: 4,
  nap_start: 5,
  crate_in: 5,
};

type Ordered = Pick<Entry, 'id' | 'type' | 'occurredAt'>;

/** Compares by code unit, so that every phone and the server agree whatever their language. */
export function compareText(a: string, b: string): number {
  return a < b ? -1 : Number(a > b);
}

/** A type from a later version ranks with the everyday ones. */
function rankOf({ type }: Ordered): number {
  return RANK_AT_ONE_INSTANT[type] ?? RANK_AT_ONE_INSTANT.walk;
}

export function oldestFirst(a: Ordered, b: Ordered): number {
  return a.occurredAt - b.occurredAt || rankOf(a) - rankOf(b) || compareText(a.id, b.id);
}

export function newestFirst(a: Ordered, b: Ordered): number {
  return oldestFirst(b, a);
}

export function firstAddedFirst(a: Dog, b: Dog): number {
  return a.createdAt - b.createdAt || compareText(a.id, b.id);
}

/** The `createdAt` that lists a new dog after `dogs`, even when the clock is behind the one that added them. */
export function createdAfter(dogs: readonly Pick<Dog, 'createdAt'>[], now: number): number {
  return dogs.reduce((time, dog) => Math.max(time, dog.createdAt + 1), now);
}
