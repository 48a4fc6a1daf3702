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

/** "Pee outside", "Poop accident" or "Meal". */
export function entryLabel({ type, outcome }: Pick<EntryFacts, 'type' | 'outcome'>): string {
  return outcome === 'none' ? TYPE_LABELS[type] : `${TYPE_LABELS[type]} ${outcome}`;
}

/** "1 entry" or "1,200 entries". */
export function countEntries(count: number): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? 'entry' : 'entries'}`;
}
