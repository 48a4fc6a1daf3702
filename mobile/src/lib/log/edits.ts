/** Changes to entries, dogs and spots. All work offline. Text arrives already checked by `@potty/core/fields`. */
import { FUTURE_TIME_MESSAGE } from '@potty/core/entry-time';
import { findEntryProblem, fitToType, needsSpot } from '@potty/core/entry-rules';
import { revise } from '@potty/core/merge';
import { createdAfter } from '@potty/core/order';
import { NOT_SURE_WHO, type Dog, type EntryFacts, type Spot } from '@potty/core/records';
import { distinctSpots, sortOrderAfter, spotKey } from '@potty/core/spots';
import type { Household } from './household';
import type { Log } from './log';
import { findEntry } from './reads';
import type { LoggedEntry } from './snapshot';
import type { StoredLog } from './stored-log';

export type DogDetails = Pick<Dog, 'name' | 'birthDate' | 'color' | 'houseTrained' | 'archived' | 'routine'>;

export function householdOf(storedLog: StoredLog): Household {
  if (!storedLog.household) throw new Error('This phone is no longer in a family.');
  return storedLog.household;
}

export function reviseEntry(
  storedLog: StoredLog,
  { syncState, syncError, ...entry }: LoggedEntry,
  changes: Partial<EntryFacts & { deleted: boolean }>,
  now: number,
): void {
  const edited = { ...entry, ...changes };
  // Another member may have changed the fields that these changes leave alone.
  const record = revise('entry', entry, { ...changes, ...fitToType(edited) }, now);
  if (needsSpot(record) && !record.spotId) throw new Error('Choose where the accident happened.');
  const problem = findEntryProblem(record);
  // Two members' edits, each in order, may have added up to one already.
  if (problem && !findEntryProblem(entry)) throw new Error(`${problem.message}.`);
  storedLog.outbox.add({ kind: 'entry', record });
}

export async function deleteEntries(storedLog: StoredLog, ids: readonly string[], now: number): Promise<void> {
  for (const id of ids) {
    const entry = await findEntry(storedLog, id);
    if (entry && !entry.deleted) reviseEntry(storedLog, entry, { deleted: true }, now);
  }
}

/** The family's spot of that name, which is added if there is none. */
export function spotNamed(storedLog: StoredLog, name: string, newId: () => string, now: number): Spot {
  const spots = distinctSpots(storedLog.spots());
  const existing = spots.find((spot) => spotKey(spot.name) === spotKey(name));
  if (existing) return existing;
  const sortOrder = sortOrderAfter(spots.at(-1));
  const familyId = householdOf(storedLog).family.id;
  const record = { id: newId(), familyId, name, sortOrder, updatedAt: now, deletedAt: null };
  storedLog.outbox.add({ kind: 'spot', record });
  return record;
}

export function deleteSpotsNamed(storedLog: StoredLog, name: string, now: number): void {
  for (const spot of storedLog.spots()) {
    if (spot.deletedAt !== null || spotKey(spot.name) !== spotKey(name)) continue;
    storedLog.outbox.add({ kind: 'spot', record: { ...spot, deletedAt: now } });
  }
}

export function liveDog(storedLog: StoredLog, id: string): Dog {
  const dog = storedLog.dogs().find((candidate) => candidate.id === id);
  if (dog?.deletedAt !== null) throw new Error(`${dog?.name ?? 'This dog'} has been deleted.`);
  return dog;
}

export class Edits {
  constructor(
    private readonly log: Log,
    private readonly newId: () => string,
  ) {}

  /** Applies `changes`, and nothing else, to the latest version of the entry. */
  editEntry(id: string, changes: Partial<EntryFacts>): Promise<void> {
    return this.log.change(async (storedLog) => {
      const now = this.log.now();
      if ((changes.occurredAt ?? now) > now) throw new Error(FUTURE_TIME_MESSAGE);
      if (changes.dogId && changes.dogId !== NOT_SURE_WHO) liveDog(storedLog, changes.dogId);
      const entry = await findEntry(storedLog, id);
      if (!entry || entry.deleted) throw new Error('This entry has been deleted.');
      reviseEntry(storedLog, entry, changes, now);
    });
  }

  deleteEntry(id: string): Promise<void> {
    return this.log.change((storedLog) => deleteEntries(storedLog, [id], this.log.now()));
  }

  /** The new dog gets the reminder settings of `litterMate`: this phone's, and the family's routine. */
  addDog(details: DogDetails, litterMate?: Dog): Promise<Dog> {
    return this.log.change((storedLog) => {
      const now = this.log.now();
      const createdAt = createdAfter(storedLog.dogs(), now);
      const familyId = householdOf(storedLog).family.id;
      const record: Dog = { ...details, id: this.newId(), familyId, createdAt, updatedAt: now, deletedAt: null };
      if (litterMate?.routine) record.routine = litterMate.routine;
      const { preferences } = storedLog;
      const settings = litterMate && preferences.reminders[litterMate.id];
      if (settings) {
        storedLog.preferences = { ...preferences, reminders: { ...preferences.reminders, [record.id]: settings } };
      }
      storedLog.outbox.add({ kind: 'dog', record });
      return record;
    });
  }

  editDog(id: string, changes: Partial<DogDetails>): Promise<void> {
    return this.reviseDog(id, changes);
  }

  /** Final: the dog's entries go with it, on every phone. */
  deleteDog(id: string): Promise<void> {
    return this.reviseDog(id, { deletedAt: this.log.now() });
  }

  addSpot(name: string): Promise<Spot> {
    return this.log.change((storedLog) => spotNamed(storedLog, name, this.newId, this.log.now()));
  }

  /** Removes every spot of that name from the picker. Old entries keep the name. */
  deleteSpot(name: string): Promise<void> {
    return this.log.change((storedLog) => deleteSpotsNamed(storedLog, name, this.log.now()));
  }

  /** Puts a removed spot back in its old place. A deletion is final, so it gets a new id. */
  restoreSpot(spot: Spot): Promise<void> {
    return this.log.change(({ outbox }) => {
      const { familyId, name, sortOrder } = spot;
      const record = { id: this.newId(), familyId, name, sortOrder, updatedAt: this.log.now(), deletedAt: null };
      outbox.add({ kind: 'spot', record });
    });
  }

  /** Makes everything that the server refused pending again. An entry may have failed only because its dog did. */
  retryFailed(): Promise<void> {
    return this.log.change(({ outbox }) =>
      outbox.rewriteAll((change) => (change.refusals ? { ...change, refusals: undefined } : change)),
    );
  }

  private reviseDog(id: string, changes: Partial<Dog>): Promise<void> {
    return this.log.change((storedLog) => {
      const record = revise('dog', liveDog(storedLog, id), changes, this.log.now());
      storedLog.outbox.add({ kind: 'dog', record });
    });
  }
}
