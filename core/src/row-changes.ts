/** What an edit of a whole row does to each of its entries. */
import type { DogState } from './dog-state';
import type { EntryRow } from './entry-rows';
import { fitToType } from './entry-rules';
import type { Entry, EntryFacts, EntryType } from './records';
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
export function rowNote({ parts }: Pick<EntryRow, 'parts'>): string | null {
  return parts.find(({ note }) => note)?.note ?? null;
}

/** Both outside that turns out to have been one thing keeps one entry. */
function soleSurvivor<Logged extends Entry>(parts: Logged[], type: EntryType): Logged {
  return parts.find((part) => part.type === type) ?? parts[0]!;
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
  const joining = dogIds.filter((id) => !row.dogIds.includes(id));
  const dropped = leaving.slice(joining.length);
  // A note typed over one that goes with its dog must still land somewhere.
  const kept = row.parts.filter((part) => !dropped.includes(part.dogId) && part.note === rowNote(row));
  const shownNote = rowNote({ parts: kept });
  const { occurredAt = row.lead.occurredAt } = changes;
  const sameEvent = [changes.occurredAt, changes.type, changes.outcome].every((change) => change === undefined);

  return dogIds.flatMap((dogId) => {
    const source = row.dogIds.includes(dogId) ? dogId : leaving[joining.indexOf(dogId)];
    const own = row.parts.filter((part) => part.dogId === (source ?? row.lead.dogId));
    const parts = (changes.type ? [soleSurvivor(own, changes.type)] : own).map((part, place): Revision<Logged> => {
      const oldNote = changes.type ? (part.note ?? rowNote({ parts: own })) : part.note;
      const takesNote = note !== undefined && (shownNote ? oldNote === shownNote : place === 0);
      const after = { ...fitToType({ ...part, ...changes }), dogId, occurredAt, note: takesNote ? note : oldNote };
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
