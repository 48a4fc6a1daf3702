import { compareText } from './order';
import type { Spot } from './records';

/** Spots with the same key are one spot: two offline phones may each have added it under its own id. */
export function spotKey(name: string): string {
  return name.normalize('NFKC').replace(/\s/g, '').toLowerCase();
}

/** A new spot goes to the end of the picker. */
export function sortOrderAfter(last: Spot | undefined): number {
  return (last?.sortOrder ?? -1) + 1;
}

/** The spots to choose from, in order, each name once. */
export function distinctSpots(spots: Iterable<Spot>): Spot[] {
  const inOrder = [...spots]
    .filter((spot) => spot.deletedAt === null)
    .sort((a, b) => a.sortOrder - b.sortOrder || compareText(a.id, b.id));
  const byKey = new Map<string, Spot>();
  for (const spot of inOrder) if (!byKey.has(spotKey(spot.name))) byKey.set(spotKey(spot.name), spot);
  return [...byKey.values()];
}
