import type { StorageWrite } from '../storage/storage';
import { compareVersions, failureOf, type Change, type Version } from './change';
import type { LoggedEntry } from './snapshot';
import { parseStored } from './stored-value';

export const OUTBOX_KEY = 'outbox/';
/** Far more than one tap writes, so a tap is always one value: saved whole or not at all. */
const CHANGES_PER_VALUE = 256;

/** The changes made on this phone that the server has not acknowledged. Each action adds one small value. */
export class Outbox {
  private readonly values = new Map<number, Change[]>();
  /** By record id, the numbers of the values that hold a version of it. */
  private readonly places = new Map<string, number[]>();
  private readonly winners = new Map<string, Change>();
  private readonly changed = new Set<number>();
  private filling: Change[] | null = null;
  private lastNumber = 0;
  private entryCache: Map<string, LoggedEntry> | null = null;

  /** Returns false for a damaged value. Values must be opened in ascending order. */
  open(number: number, text: string): boolean {
    this.lastNumber = number;
    const changes = parseStored<Change[]>(text, (parsed) =>
      parsed.every(({ kind, record }) => ['entry', 'dog', 'spot'].includes(kind) && record.id && record.updatedAt),
    );
    if (!changes) return false;
    this.values.set(number, changes);
    for (const change of changes) this.index(number, change);
    return true;
  }

  /** The winning version of each record, in the order in which the records were first changed. */
  latest(): Change[] {
    return [...this.winners.values()];
  }

  /** Every waiting version of one record. */
  versions(id: string): Change[] {
    const changes = [...new Set(this.places.get(id))].flatMap((number) => this.values.get(number) ?? []);
    return changes.filter(({ record }) => record.id === id);
  }

  entries(): ReadonlyMap<string, LoggedEntry> {
    this.entryCache ??= new Map(
      this.latest().flatMap((change) => {
        if (change.kind !== 'entry') return [];
        const syncError = failureOf(change);
        return [[change.record.id, { ...change.record, syncState: syncError ? 'failed' : 'pending', syncError }]];
      }),
    );
    return this.entryCache;
  }

  add(change: Change): void {
    if (!this.filling || this.filling.length >= CHANGES_PER_VALUE) {
      this.filling = [];
      this.values.set(++this.lastNumber, this.filling);
      this.changed.add(this.lastNumber);
    }
    this.filling.push(change);
    this.index(this.lastNumber, change);
  }

  /** Drops `version` and what it beats. A later version, made while this one was uploading, stays. */
  settle(version: Version): void {
    this.rewrite(version.record.id, (change) => (compareVersions(change, version) <= 0 ? null : change));
  }

  /** Replaces each waiting version of a record, or drops it when `revise` returns null. */
  rewrite(id: string, revise: (change: Change) => Change | null): void {
    const numbers = new Set(this.places.get(id));
    if (numbers.size === 0) return;
    const kept: [number, Change][] = [];
    for (const number of numbers) {
      const changes = this.values.get(number) ?? [];
      for (const change of changes.filter(({ record }) => record.id === id)) {
        const revised = revise(change);
        if (revised) kept.push([number, revised]);
        if (revised === change) continue;
        changes.splice(changes.indexOf(change), 1, ...(revised ? [revised] : []));
        this.changed.add(number);
      }
    }
    this.places.delete(id);
    this.entryCache = null;
    if (kept.length === 0) this.winners.delete(id);
    for (const [number, change] of kept) this.index(number, change);
  }

  /** Oldest first, so that an interruption never leaves an old version without the one that replaced it. */
  takeWrites(): StorageWrite[] {
    const numbers = [...this.changed].sort((a, b) => a - b);
    this.changed.clear();
    this.filling = null;
    return numbers.map((number) => {
      const changes = this.values.get(number) ?? [];
      if (changes.length === 0) this.values.delete(number);
      return [OUTBOX_KEY + number, changes.length > 0 ? JSON.stringify(changes) : null];
    });
  }

  private index(number: number, change: Change): void {
    const { id } = change.record;
    const places = this.places.get(id);
    const rival = places && this.winners.get(id);
    if (!rival || compareVersions(change, rival) > 0) this.winners.set(id, change);
    this.places.set(id, [...(places ?? []), number]);
    this.entryCache = null;
  }
}
