/** The rules of Entry Edit. */
import { isPotty, type EntryFacts } from './records';

export function needsSpot(facts: Pick<EntryFacts, 'type' | 'outcome'>): boolean {
  return isPotty(facts) && facts.outcome === 'accident';
}

/** Only what differs, so that another member's edit of another field survives. A hidden outcome or spot is dropped. */
export function entryChanges(before: EntryFacts, edited: EntryFacts): Partial<EntryFacts> {
  const after: EntryFacts = {
    dogId: edited.dogId,
    type: edited.type,
    outcome: isPotty(edited) ? edited.outcome : 'none',
    spotId: needsSpot(edited) ? edited.spotId : null,
    note: edited.note || null,
    occurredAt: edited.occurredAt,
  };
  return Object.fromEntries(Object.entries(after).filter(([key, value]) => value !== before[key as keyof EntryFacts]));
}

const FACTS = ['dogId', 'type', 'outcome', 'spotId', 'note', 'occurredAt'] as const;

/** Only what differs, so that another member's edit of another field survives. */
export function changedFacts(before: EntryFacts, after: EntryFacts): Partial<EntryFacts> {
  return Object.fromEntries(FACTS.filter((key) => after[key] !== before[key]).map((key) => [key, after[key]]));
}
