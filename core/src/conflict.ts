import { compareText } from './order';
import type { Dog, Entry, Spot } from './records';

/** Each comparison is positive when `a` wins, negative when `b` wins, and 0 for the same version. */

type EntryVersion = Omit<Entry, 'id' | 'loggedBy'>;
type DogVersion = Pick<Dog, 'name' | 'birthDate' | 'color' | 'updatedAt' | 'deletedAt'>;
type SpotVersion = Pick<Spot, 'name' | 'sortOrder' | 'updatedAt' | 'deletedAt'>;

function compareContent(a: unknown[], b: unknown[]): number {
  return compareText(JSON.stringify(a), JSON.stringify(b));
}

function entryContent(entry: EntryVersion): unknown[] {
  // A delete marker has no note, so the note cannot tell two deletes apart.
  const note = entry.deleted ? null : entry.note;
  return [entry.deleted, entry.dogId, entry.type, entry.outcome, entry.spotId, entry.occurredAt, note];
}

/** Deleting a dog or a spot is final, so it beats any edit. */
function compareDeletion(a: { deletedAt: number | null }, b: { deletedAt: number | null }): number {
  return Number(a.deletedAt !== null) - Number(b.deletedAt !== null);
}

export function compareEntryVersions(a: EntryVersion, b: EntryVersion): number {
  return a.updatedAt - b.updatedAt || compareContent(entryContent(a), entryContent(b));
}

export function compareDogVersions(a: DogVersion, b: DogVersion): number {
  return (
    compareDeletion(a, b) ||
    a.updatedAt - b.updatedAt ||
    compareContent([a.name, a.birthDate, a.color], [b.name, b.birthDate, b.color])
  );
}

export function compareSpotVersions(a: SpotVersion, b: SpotVersion): number {
  return (
    compareDeletion(a, b) || a.updatedAt - b.updatedAt || compareContent([a.name, a.sortOrder], [b.name, b.sortOrder])
  );
}

export { nextUpdatedAt } from './merge';
