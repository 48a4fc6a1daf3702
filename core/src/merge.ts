/**
 * How two versions of a record become one, on the server and on every phone. Each field has the time of its last edit.
 * The later edit of a field wins and content breaks a tie, so the order in which versions arrive makes no difference.
 */
import { describeKind, type KindDescription } from './kinds';
import { MAX_CLOCK_LEAD } from './limits';
import { compareText } from './order';
import type { FieldTimes, Versioned } from './records';
import { SECOND } from './time';

/** The `updatedAt` of a record that must undo no edit or deletion if it turns out to exist already. */
export const BEFORE_ANY_EDIT = 1;

type Values = Record<string, unknown>;
/** Fields that are edited as one. The first holds their time. */
type Group = [string, ...string[]];

const valuesOf = (record: object): Values => record as Values;
const isGone = (record: Versioned): boolean => typeof valuesOf(record).deletedAt === 'number';

export function timeOf({ fieldTimes, updatedAt }: Versioned, field: string): number {
  return fieldTimes ? (fieldTimes[field] ?? fieldTimes.others) : updatedAt;
}

export function timesOf({ fieldTimes, updatedAt }: Versioned): FieldTimes {
  return fieldTimes ?? { others: updatedAt };
}

/** An edit must beat the version it edits, even when that came from a faster clock. */
export function nextUpdatedAt(edited: { updatedAt: number }, now: number): number {
  return Math.max(now, edited.updatedAt + 1);
}

/** Edits of a version at the very limit step past it, a millisecond each, and must keep their order. */
const ROOM_FOR_EDITS = SECOND;

/** The latest time of an edit that the server takes at its word. */
export function latestBelievable(serverTime: number, stored?: Versioned): number {
  return Math.max(serverTime + MAX_CLOCK_LEAD, stored ? stored.updatedAt + ROOM_FOR_EDITS : 0);
}

/** What members can edit of `record`. A field that this version doesn't know is a group of its own. */
function groupsOf({ fields }: KindDescription, record: object): Group[] {
  const names = Object.keys(record).filter((name) => valuesOf(record)[name] !== undefined && !fields[name]?.setBy);
  return names
    .filter((name) => !fields[name]?.partOf)
    .map((first) => [first, ...names.filter((name) => fields[name]?.partOf === first)]);
}

/** Null loses a tie, as it may stand for a note that deleting erased. */
function compareContent(a: object, b: object, group: Group): number {
  const asText = (value: unknown): string =>
    value === null || value === undefined ? '' : JSON.stringify(value, withSortedKeys);
  for (const name of group) {
    const [first, second] = [valuesOf(a)[name], valuesOf(b)[name]];
    const order = first === second ? 0 : compareText(asText(first), asText(second));
    if (order !== 0) return order;
  }
  return 0;
}

function withSortedKeys(_key: string, value: unknown): unknown {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
  return Object.fromEntries(Object.entries(value).sort(([a], [b]) => compareText(a, b)));
}

/** The groups in which `a` has news for `b`. */
function newsIn(description: KindDescription, a: Versioned, b: Versioned): Group[] {
  return groupsOf(description, a).filter((group) => {
    const [name] = group;
    if (valuesOf(b)[name] === undefined) return true;
    // Only the server can say what a tie means for a field that this version doesn't know.
    return (timeOf(a, name) - timeOf(b, name) || (name in description.fields ? compareContent(a, b, group) : 0)) > 0;
  });
}

/** Writes the times in their one form: `fieldTimes` lists only what differs, and is left out if nothing does. */
export function withTimes<Item extends Versioned>(record: Item, { others, ...named }: FieldTimes): Item {
  const { fieldTimes, ...rest } = record;
  const differing = Object.entries(named).filter(([, time]) => time !== others);
  const updatedAt = Math.max(others, ...differing.map(([, time]) => time));
  if (differing.length === 0) return { ...rest, updatedAt } as Item;
  differing.sort(([a], [b]) => compareText(a, b));
  return { ...rest, updatedAt, fieldTimes: { others, ...Object.fromEntries(differing) } } as Item;
}

export function mapTimes<Item extends Versioned>(record: Item, change: (time: number) => number): Item {
  const times = Object.entries(timesOf(record)).map(([name, time]) => [name, change(time)]);
  return withTimes(record, Object.fromEntries(times));
}

/** A delete marker keeps none of what a member wrote. */
export function withoutErased<Item extends Versioned>(kind: string, record: Item): Item {
  const { erasedWhenDeleted = [] } = describeKind(kind);
  if (!valuesOf(record).deleted) return record;
  return { ...record, ...Object.fromEntries(erasedWhenDeleted.map((name) => [name, null])) };
}

/** Whether merging `other` into `held` would change nothing. Deleting a dog or a spot is final. */
export function covers(kind: string, held: Versioned, other: Versioned): boolean {
  return merge(kind, held, other) === held;
}

/** Whether `version` adds nothing to `other`, and loses in a field that it has. */
export function isBehind(kind: string, version: Versioned, other: Versioned): boolean {
  if (!covers(kind, other, version)) return false;
  if (isGone(other)) return !isGone(version);
  return newsIn(describeKind(kind), other, version).some(([name]) => valuesOf(version)[name] !== undefined);
}

/** Returns `held` itself if `arrived` adds nothing. What no member can edit stays as `held` has it. */
export function merge<Item extends Versioned>(kind: string, held: Item, arrived: Versioned): Item {
  if (isGone(held)) return held;
  if (isGone(arrived)) return withTimes({ ...held, ...arrived }, timesOf(arrived));
  const description = describeKind(kind);
  const news = newsIn(description, arrived, held);
  if (news.length === 0) return held;

  const times: FieldTimes = { others: Math.max(timesOf(held).others, timesOf(arrived).others) };
  for (const [name] of groupsOf(description, held)) times[name] = timeOf(held, name);
  for (const [name] of news) times[name] = timeOf(arrived, name);
  const taken = Object.fromEntries(news.flat().map((name) => [name, valuesOf(arrived)[name]]));
  const merged = withoutErased(kind, withTimes({ ...held, ...taken }, times));
  // The only news may have been a note that the marker cannot keep.
  return newsIn(description, merged, held).length > 0 ? merged : held;
}

/** A member's edit. Only what it really changes gets a new time, so that it contests nothing else. */
export function revise<Item extends Versioned>(kind: string, record: Item, changes: Partial<Item>, now: number): Item {
  const given = Object.entries(changes).filter(([, value]) => value !== undefined);
  const revised = { ...record, ...Object.fromEntries(given) };
  const times = { ...timesOf(record) };
  for (const group of groupsOf(describeKind(kind), revised)) {
    const isNew = valuesOf(record)[group[0]] === undefined;
    if (isNew || compareContent(revised, record, group) !== 0) times[group[0]] = nextUpdatedAt(record, now);
  }
  return withoutErased(kind, withTimes(revised, times));
}
