/** Brings what the server says into the log. Acknowledgements and sync pages take the same path. */
import type { EntryReply, SyncReply } from '@potty/core/api';
import { compareDogVersions, compareSpotVersions } from '@potty/core/conflict';
import type { Dog, Member, Spot } from '@potty/core/records';
import { replaceEqualDeep } from '@tanstack/react-query';
import { replaceById, type StoredLog, type Household } from '../log/stored-log';
import { householdOf } from '../log/edits';
import { shownDogIds } from '../log/shown-dogs';

export interface ServerRecords {
  dogs?: readonly Dog[];
  spots?: readonly Spot[];
  entries?: readonly EntryReply[];
}

export function updateHousehold(storedLog: StoredLog, changes: Partial<Household>): void {
  const household = householdOf(storedLog);
  storedLog.household = replaceEqualDeep(household, { ...household, ...changes });
}

function mergeVersions<Item extends { id: string }>(
  known: readonly Item[],
  arrived: readonly Item[],
  compare: (a: Item, b: Item) => number,
): Item[] {
  const isOvertaken = (item: Item): boolean => known.some((other) => other.id === item.id && compare(other, item) > 0);
  return replaceById(
    known,
    arrived.filter((item) => !isOvertaken(item)),
  );
}

export async function mergeRecords(
  storedLog: StoredLog,
  { dogs = [], spots = [], entries = [] }: ServerRecords,
): Promise<void> {
  const { synced, outbox } = storedLog;
  const before = householdOf(storedLog);
  const unsentBefore = outbox.entries();
  updateHousehold(storedLog, {
    dogs: mergeVersions(before.dogs, dogs, compareDogVersions),
    spots: mergeVersions(before.spots, spots, compareSpotVersions),
  });
  const entriesSaved = await synced.save(entries);

  for (const record of spots) outbox.settle({ kind: 'spot', record });
  for (const record of dogs) {
    outbox.settle({ kind: 'dog', record });
    if (record.deletedAt !== null) await synced.removeDog(record.id);
  }
  for (const record of entries) {
    outbox.settle({ kind: 'entry', record });
    const { serial } = record;
    outbox.rewrite(record.id, (change) =>
      change.kind === 'entry' && change.record.serial !== serial
        ? { ...change, record: { ...change.record, serial } }
        : change,
    );
  }
  if (entriesSaved || dogs.length > 0 || outbox.entries() !== unsentBefore) storedLog.entriesChanged = true;
}

/** Makes the dog that Home shows the chosen one, so that a dog arriving later cannot take its place. */
function pinShownDog(storedLog: StoredLog): void {
  const { preferences } = storedLog;
  const [selected, another] = shownDogIds({ dogs: storedLog.liveDogs().filter((dog) => !dog.archived), preferences });
  if (selected && !another && selected !== preferences.selected) storedLog.preferences = { ...preferences, selected };
}

export async function mergePage(storedLog: StoredLog, page: SyncReply): Promise<void> {
  pinShownDog(storedLog);
  const { members } = householdOf(storedLog);
  // A first page lists every member, so anyone else was lost with a backup. Their entries still need the name.
  const known = storedLog.cursor === null ? members.map((member): Member => ({ ...member, removed: true })) : members;
  updateHousehold(storedLog, { family: page.family, members: replaceById(known, page.members), hasSynced: true });
  // Set before merging: finding a damaged chunk on the way must be able to clear it.
  storedLog.cursor = page.cursor;
  await mergeRecords(storedLog, page);
  pinShownDog(storedLog);
}
