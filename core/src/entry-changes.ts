/** The rules of Entry Edit. */
import type { EntryRow } from './entry-rows';
import { fitToType } from './entry-rules';
import type { EntryFacts, EntryType } from './records';
import { rowNote, type RowChanges } from './row-changes';

/** A row as its form shows it. */
export interface RowFacts extends Pick<EntryFacts, 'outcome' | 'spotId' | 'occurredAt'> {
  dogIds: string[];
  /** Null for a pee and a poop together. */
  type: EntryType | null;
  note: string;
}

export function rowFacts(row: EntryRow): RowFacts {
  const { type, outcome, spotId, occurredAt } = row.lead;
  const isOneType = row.parts.every((part) => part.type === type);
  return { dogIds: row.dogIds, type: isOneType ? type : null, outcome, spotId, occurredAt, note: rowNote(row) ?? '' };
}

/** Without an outcome or spot that the form hides. */
export function shownEvent({
  type,
  outcome,
  spotId,
}: Pick<RowFacts, 'type' | 'outcome' | 'spotId'>): Pick<EntryFacts, 'type' | 'outcome' | 'spotId'> {
  return fitToType({ type: type ?? 'pee', outcome, spotId });
}

/** Only what differs, so that another member's edit of another field survives. Type, outcome and spot are one field. */
export function rowChanges(before: RowFacts, edited: RowFacts): RowChanges {
  const { type, dogIds, occurredAt, note } = edited;
  const old = shownEvent(before);
  const { outcome, spotId } = shownEvent(edited);
  const isSameEvent = type === before.type && outcome === old.outcome && spotId === old.spotId;
  const hasSameDogs = dogIds.length === before.dogIds.length && dogIds.every((id) => before.dogIds.includes(id));
  return {
    ...(!isSameEvent && { ...(type && { type }), outcome, spotId }),
    ...(!hasSameDogs && { dogIds }),
    ...(occurredAt !== before.occurredAt && { occurredAt }),
    ...(note !== before.note && { note: note || null }),
  };
}

const FACTS = ['dogId', 'type', 'outcome', 'spotId', 'note', 'occurredAt'] as const;

export function changedFacts(before: EntryFacts, after: EntryFacts): Partial<EntryFacts> {
  return Object.fromEntries(FACTS.filter((key) => after[key] !== before[key]).map((key) => [key, after[key]]));
}
