import { covers, merge } from '@potty/core/merge';
import { replaceEqualDeep } from '@tanstack/react-query';
import type { StorageWrite } from '../storage/storage';
import { keyOf, mergeChanges, withRecord, type Change, type Version } from './change';
import { parseStored } from './stored-value';
import { UnsentRecords } from './unsent-records';

export const OUTBOX_KEY = 'outbox/';
/** Far more than one tap writes, so a tap is always one value: saved whole or not at all. */
const CHANGES_PER_VALUE = 256;

/** A change, and the number of the value that stores it. */
interface Slot {
  readonly number: number;
  change: Change;
}

/** The changes made on this phone that the server has not acknowledged. Each action adds one small value. */
export class Outbox {
  readonly unsent = new UnsentRecords();
  private readonly values = new Map<number, Set<Slot>>();
  /** By kind and id, oldest first. */
  private readonly slots = new Map<string, Slot[]>();
  private readonly changed = new Set<number>();
  private filling: Set<Slot> | null = null;
  private lastNumber = 0;

  /** Returns false for a damaged value. Values must be opened in ascending order. */
  open(number: number, text: string): boolean {
    this.lastNumber = number;
    const changes = parseStored(
      text,
      (stored: Change[]) => stored.every(({ kind, record }) => kind && record.id && record.updatedAt >= 0) && stored,
    );
    if (changes) this.values.set(number, new Set(changes.map((change) => this.newSlot(change))));
    return Boolean(changes);
  }

  add(change: Change): void {
    if (!this.filling || this.filling.size >= CHANGES_PER_VALUE) {
      this.filling = new Set();
      this.values.set(++this.lastNumber, this.filling);
      this.changed.add(this.lastNumber);
    }
    this.filling.add(this.newSlot(change));
  }

  /** Every waiting version of a record. */
  versionsOf(version: Version): Change[] {
    return this.slots.get(keyOf(version))?.map(({ change }) => change) ?? [];
  }

  /** Drops what the server has judged. An edit made while `sent` was uploading stays. */
  settle(sent: Version): void {
    this.rewrite(sent, (change) => (covers(sent.kind, sent.record, change.record) ? null : change));
  }

  /** Keeps only what the server's version lacks, on top of that version. */
  rebase(server: Version): void {
    this.rewrite(server, (change) => {
      const merged = merge(server.kind, server.record, change.record);
      return merged === server.record ? null : withRecord(change, replaceEqualDeep(change.record, merged));
    });
  }

  /** Replaces each waiting version of a record, or drops it when `revise` returns null. */
  rewrite(version: Version, revise: (change: Change) => Change | null): void {
    this.rewriteSlots(keyOf(version), revise);
  }

  rewriteAll(revise: (change: Change) => Change): void {
    for (const key of this.slots.keys()) this.rewriteSlots(key, revise);
  }

  /** Oldest first, so that an interruption never leaves an old version without the one that replaced it. */
  takeWrites(): StorageWrite[] {
    const numbers = [...this.changed].sort((a, b) => a - b);
    this.changed.clear();
    this.filling = null;
    return numbers.map((number) => {
      const changes = [...(this.values.get(number) ?? [])].map(({ change }) => change);
      if (changes.length === 0) this.values.delete(number);
      return [OUTBOX_KEY + number, changes.length > 0 ? JSON.stringify(changes) : null];
    });
  }

  private newSlot(change: Change): Slot {
    const [key, slot] = [keyOf(change), { number: this.lastNumber, change }];
    this.keep(key, [...(this.slots.get(key) ?? []), slot]);
    return slot;
  }

  private rewriteSlots(key: string, revise: (change: Change) => Change | null): void {
    const kept: Slot[] = [];
    let isRevised = false;
    for (const slot of this.slots.get(key) ?? []) {
      const revised = revise(slot.change);
      if (revised) kept.push(slot);
      if (revised === slot.change) continue;
      if (revised) slot.change = revised;
      else this.values.get(slot.number)?.delete(slot);
      this.changed.add(slot.number);
      isRevised = true;
    }
    if (isRevised) this.keep(key, kept);
  }

  private keep(key: string, slots: Slot[]): void {
    if (slots.length > 0) this.slots.set(key, slots);
    else this.slots.delete(key);
    this.unsent.set(key, slots.length > 0 ? slots.map(({ change }) => change).reduce(mergeChanges) : undefined);
  }
}
