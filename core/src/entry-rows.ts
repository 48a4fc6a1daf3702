/** What one tap wrote is one thing to a person: one row in the feed and History, edited and deleted as a whole. */
import { provesOver, sessionOf, SESSIONS, type SessionKind } from './dog-state';
import { entryLabel } from './labels';
import type { Names } from './names';
import { compareText, newestFirst, oldestFirst } from './order';
import type { Entry, EntryFacts } from './records';

export interface EntryRow<Logged extends Entry = Entry> {
  /** Stands for the row: its id, time, author, icon and spot. */
  lead: Logged;
  /** What the button said, for each dog. */
  parts: Logged[];
  /** The naps and crate times that the tap also ended. */
  implied: Logged[];
  dogIds: string[];
}

export interface RowText {
  /** "Biscuit", "Biscuit, Juno" or "6 dogs". */
  dogs: string;
  /** "Both outside" or "Pee accident". */
  event: string;
  spot: string | null;
  /** "Also ended nap". */
  ended: string | null;
  /** "by Sam" or "imported by Sam, from Kim". */
  author: string;
  note: string | null;
}

export const SESSION_NAMES: Record<SessionKind, string> = { nap: 'nap', crate: 'crate time' };
const MOST_NAMED = 2;

function groupBy<Item>(items: readonly Item[], keyOf: (item: Item) => string): Item[][] {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    if (!groups.get(key)?.push(item)) groups.set(key, [item]);
  }
  return [...groups.values()];
}

function distinct<Item>(items: readonly Item[]): Item[] {
  return [...new Set(items)];
}

function isImplied(entry: Entry, sameDog: readonly Entry[]): boolean {
  const kind = sessionOf(entry.type);
  if (!kind || entry.type !== SESSIONS[kind].end) return false;
  return sameDog.some((other) => other.type !== entry.type && provesOver(other, kind));
}

/** A part that was edited alone into something else no longer shares the other dogs' row. */
function rowsOfTap<Logged extends Entry>(entries: Logged[]): EntryRow<Logged>[] {
  const dogs = groupBy(entries.sort(oldestFirst), ({ dogId }) => dogId).map((own) => ({
    parts: own.filter((entry) => !isImplied(entry, own)),
    implied: own.filter((entry) => isImplied(entry, own)),
  }));
  const alike = groupBy(dogs, ({ parts }) => parts.map(({ type, outcome, spotId }) => type + outcome + spotId).join());
  return alike.map((group) => {
    const parts = group.flatMap((dog) => dog.parts).sort(oldestFirst);
    const dogIds = distinct(parts.map(({ dogId }) => dogId));
    return { lead: parts[0]!, parts, implied: group.flatMap((dog) => dog.implied), dogIds };
  });
}

export function rowOfOne<Logged extends Entry>(entry: Logged): EntryRow<Logged> {
  return { lead: entry, parts: [entry], implied: [], dogIds: [entry.dogId] };
}

/** Shared by the entries that one tap wrote for one instant. */
export function tapKey({ id, tapId, occurredAt }: Entry): string {
  return tapId ? `${tapId} ${occurredAt}` : id;
}

/** The entries of each of the last `count` taps, whatever the order of `entries`. */
export function latestTaps<Logged extends Entry>(entries: readonly Logged[], count: number): Logged[][] {
  return groupBy(entries, tapKey)
    .sort(([a], [b]) => b!.occurredAt - a!.occurredAt || compareText(tapKey(a!), tapKey(b!)))
    .slice(0, count);
}

/** Newest first, whatever the order of `entries`. */
export function entryRows<Logged extends Entry>(entries: readonly Logged[]): EntryRow<Logged>[] {
  return groupBy(entries, tapKey)
    .flatMap((tap) => (tap.length === 1 ? tap.map(rowOfOne) : rowsOfTap(tap)))
    .sort((a, b) => newestFirst(a.lead, b.lead));
}

export function rowEntries<Logged extends Entry>({ implied, parts }: EntryRow<Logged>): Logged[] {
  return [...implied, ...parts];
}

export function eventLabel(parts: readonly Pick<EntryFacts, 'type' | 'outcome'>[]): string {
  const label = distinct(parts.map(entryLabel)).join(', ');
  return label === 'Pee outside, Poop outside' ? 'Both outside' : label;
}

export function dogsLabel(dogIds: readonly string[], names: Names): string {
  return dogIds.length > MOST_NAMED ? `${dogIds.length} dogs` : dogIds.map(names.dog).sort(compareText).join(', ');
}

export function endedLabel(implied: readonly Pick<EntryFacts, 'type'>[]): string | null {
  const ended = Object.entries(SESSION_NAMES).filter(([kind]) => implied.some(({ type }) => sessionOf(type) === kind));
  return ended.length > 0 ? `Also ended ${ended.map(([, name]) => name).join(' and ')}` : null;
}

/** An imported entry never passes for the importer's own. */
export function authorLabel({ loggedBy, imported }: Entry, names: Names): string {
  const by = `by ${names.member(loggedBy)}`;
  if (!imported) return by;
  return imported.author ? `imported ${by}, from ${imported.author}` : `imported ${by}`;
}

export function rowText(row: EntryRow, names: Names): RowText {
  return {
    dogs: dogsLabel(row.dogIds, names),
    event: eventLabel(row.parts),
    spot: row.lead.spotId && names.spot(row.lead.spotId),
    ended: endedLabel(row.implied),
    author: authorLabel(row.lead, names),
    note: distinct(rowEntries(row).flatMap(({ note }) => note ?? [])).join('\n') || null,
  };
}
