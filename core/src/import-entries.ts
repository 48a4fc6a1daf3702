/** Makes entries of a file's rows, with ids that are the same each time the file is read. */
import { findEntryProblem } from './entry-rules';
import { derivedId, type ImportingFamily, ImportNames, type NamedDog } from './import-names';
import { readRow, type RowFacts } from './import-row';
import { type Cells, RowError } from './import-sheet';
import type { DateOrder } from './import-time';
import { BEFORE_ANY_EDIT } from './merge';
import { oldestFirst } from './order';
import type { Entry, EntryType } from './records';
import { spotKey } from './spots';
import { SECOND } from './time';

export class EntryMaker {
  readonly names: ImportNames;
  /** Entries without an id that say the same as one above. Each is kept, as a dog can drink twice in a minute. */
  repeats = 0;
  private readonly familySpots: Set<string>;
  private readonly timesSeen = new Map<string, number>();
  private readonly eventsByFileId = new Map<string, string>();
  private lastExported: Entry | undefined;

  constructor(
    private readonly family: ImportingFamily,
    private readonly dateOrder: DateOrder,
    /** Whose the rows that name no dog are. */
    private readonly dogId: string | undefined,
  ) {
    this.names = new ImportNames(family);
    this.familySpots = new Set(family.spots.map(({ name }) => spotKey(name)));
  }

  /** Takes the rows in the file's order. */
  entriesOf(cells: Cells): Entry[] {
    const { now, memberId } = this.family;
    const isSpot = (name: string): boolean => this.familySpots.has(spotKey(name));
    const row = readRow(cells, { dateOrder: this.dateOrder, now, isSpot });
    const dog = this.dogOf(row);
    const entries: Entry[] = [];
    for (const type of row.types) {
      const id = this.idOf(row, dog, type);
      if (!id) continue;
      const entry: Entry = {
        id,
        dogId: dog.id,
        type,
        outcome: row.outcome,
        spotId: row.spot && this.names.spotId(row.spot),
        note: entries.length === 0 ? row.note : null,
        occurredAt: row.instant,
        loggedBy: memberId,
        tapId: row.tapId ?? (row.types.length > 1 ? (entries[0]?.id ?? id) : null),
        imported: { author: row.author },
        updatedAt: BEFORE_ANY_EDIT,
        deleted: false,
      };
      const problem = findEntryProblem(entry);
      if (problem) throw new RowError(problem.message);
      if (cells.occurred_at) this.keepOrder(entry);
      entries.push(entry);
    }
    return entries;
  }

  private dogOf(row: RowFacts): NamedDog {
    if (row.dog) return this.names.dog(row.dog);
    if (!this.dogId) throw new RowError('The dog is missing');
    return { id: this.dogId, key: this.dogId };
  }

  /** Null for an exported row that is in the file twice. The spot and note are left out, so mending one adds nothing. */
  private idOf({ id, types, outcome, written }: RowFacts, dog: NamedDog, type: EntryType): string | null {
    const event = `${written} ${type} ${outcome} ${dog.key}`;
    const earlier = id && this.eventsByFileId.get(id);
    if (earlier === event) return null;
    // A row that was copied and then changed is a new entry, although it has the id of the first.
    if (id && !earlier && types.length === 1) {
      this.eventsByFileId.set(id, event);
      return id;
    }
    const times = this.timesSeen.get(event) ?? 0;
    this.timesSeen.set(event, times + 1);
    if (times > 0) this.repeats++;
    return derivedId('entry', event, times);
  }

  /** An export is in order, but to the second. Within a second, milliseconds keep a nap's start before its end. */
  private keepOrder(entry: Entry): void {
    const last = this.lastExported;
    if (last && Math.floor(last.occurredAt / SECOND) * SECOND === entry.occurredAt) {
      entry.occurredAt = last.occurredAt;
      if (oldestFirst(last, entry) > 0) entry.occurredAt++;
    }
    this.lastExported = entry;
  }
}
