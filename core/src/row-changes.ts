/** What an edit of a whole row does to each of its entries. */
import type { DogState } from './dog-state';
import type { EntryRow } from './entry-rows';
import { fitToType } from './entry-rules';
import type { Entry, EntryFacts } from './records';
import { impliedEnds } from './taps';

export interface RowChanges extends Partial<Omit<EntryFacts, 'dogId'>> {
  dogIds?: readonly string[];
}

export interface Revision<Logged extends Entry> {
  /** Left out for a new entry. */
  before?: Logged;
  after: EntryFacts;
  implied: boolean;
}

/** The note that stands for the row. Another, written on one part alone, stays with that part. */
export function rowNote({ parts }: EntryRow): string | null {
  return parts.find(({ note }) => note)?.note ?? null;
}

/**
 * The row as it is to be; its entries that no revision names are to be deleted. A dog that joins takes over the entries
 * of one that leaves, notes and all. `states` are those at the row's new time, without the row.
 */
export function reviseRow<Logged extends Entry>(
  row: EntryRow<Logged>,
  { dogIds = row.dogIds, note, ...changes }: RowChanges,
  states: Record<string, DogState>,
): Revision<Logged>[] {
  const leaving = row.dogIds.filter((id) => !dogIds.includes(id));
  const shownNote = rowNote(row);
  const { occurredAt = row.lead.occurredAt } = changes;
  const sameEvent = [changes.occurredAt, changes.type, changes.outcome].every((change) => change === undefined);

  return dogIds.flatMap((dogId) => {
    const source = row.dogIds.includes(dogId) ? dogId : leaving.shift();
    const parts = row.parts
      .filter((part) => part.dogId === (source ?? row.lead.dogId))
      .map((part, place): Revision<Logged> => {
        const takesNote = note !== undefined && (shownNote ? part.note === shownNote : place === 0);
        const after = { ...fitToType({ ...part, ...changes }), dogId, occurredAt, note: takesNote ? note : part.note };
        return { before: source ? part : undefined, after, implied: false };
      });

    const oldEnds = row.implied.filter((end) => end.dogId === source);
    if (sameEvent && source === dogId) {
      return [...oldEnds.map((end) => ({ before: end, after: end, implied: true })), ...parts];
    }
    // Nothing could tie an end to an entry that no tap wrote. The entry is proof enough.
    const events = row.lead.tapId ? parts.map(({ after }) => after) : [];
    const ends = impliedEnds(events, { id: dogId, state: states[dogId] ?? {} }, occurredAt).map((after) => {
      const before = oldEnds.find(({ type }) => type === after.type);
      return { before, after: { ...after, note: before?.note ?? null }, implied: true };
    });
    return [...ends, ...parts];
  });
}
