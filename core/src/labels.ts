import type { EntryFacts, EntryType } from './records';

export const TYPE_LABELS: Record<EntryType, string> = {
  pee: 'Pee',
  poop: 'Poop',
  meal: 'Meal',
  water: 'Water',
  nap_start: 'Nap start',
  nap_end: 'Nap end',
  crate_in: 'Crate in',
  crate_out: 'Crate out',
  walk: 'Walk',
  wake: 'Wake-up',
  no_luck: 'No luck',
};

/** A type from a later version is shown by its own name: `vet_visit` as "Vet visit". */
export function typeLabel(type: EntryType): string {
  return TYPE_LABELS[type] ?? type.charAt(0).toUpperCase() + type.slice(1).replaceAll('_', ' ');
}

/** "Pee outside", "Poop accident" or "Meal". */
export function entryLabel({ type, outcome }: Pick<EntryFacts, 'type' | 'outcome'>): string {
  return outcome === 'none' ? typeLabel(type) : `${typeLabel(type)} ${outcome}`;
}

/** "1 row" or "1,200 rows". A first `toLocaleString` is slow, and a small number needs none. */
export function countOf(count: number, one: string, many = `${one}s`): string {
  return `${count < 1000 ? count : count.toLocaleString('en-US')} ${count === 1 ? one : many}`;
}

export function countEntries(count: number): string {
  return countOf(count, 'entry', 'entries');
}
