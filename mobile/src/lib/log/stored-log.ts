import { compareText } from '@potty/core/order';
import { NOT_SURE_WHO, type Dog, type Member, type Spot } from '@potty/core/records';
import type { Identity } from '../identity/identity';
import { SaveError, StaleStorageError, type Storage, type StorageWrite } from '../storage/storage';
import { SyncedEntries, INDEX_KEY } from './synced-entries';
import { Outbox, OUTBOX_KEY } from './outbox';
import { NO_PREFERENCES, type LogSnapshot, type Membership, type Preferences } from './snapshot';
import { numbersUnder, parseStored } from './stored-value';

const FORMAT_VERSION = 1;

/** The family as the server last described it. */
export interface Household extends Membership {
  hasSynced: boolean;
  clockOffset: number;
  members: Member[];
  dogs: Dog[];
  spots: Spot[];
}

/** The stored log, read into memory. Changes stay in memory until `save`. */
export class StoredLog {
  household: Household | null = null;
  /** The `since` of the next sync. */
  cursor: number | null = null;
  preferences: Preferences = NO_PREFERENCES;
  damage: LogSnapshot['damage'] = 'none';
  /** Set by whoever changes what a read of entries would return. */
  entriesChanged = true;
  readonly outbox = new Outbox();
  readonly synced: SyncedEntries;
  private readonly written = new Map<string, unknown>();
  private readonly repairs: StorageWrite[] = [];

  private constructor(private readonly storage: Storage) {
    this.synced = new SyncedEntries(storage, (cause) => {
      // The cursor goes first, or an interruption could leave the gap without the sync that fills it.
      this.repairs.push(['cursor', null]);
      this.written.set('cursor', (this.cursor = null));
      if (cause === 'damage') this.report('recoverable');
    });
  }

  static async open(storage: Storage, identity: Identity): Promise<StoredLog> {
    const keys = await storage.open();
    if (keys.includes('erasing')) {
      await identity.forget();
      const others = keys.filter((key) => key !== 'erasing');
      await storage.write([...others, 'erasing'].map((key) => [key, null]));
      return StoredLog.open(storage, identity);
    }
    const indexKeys = keys.filter((key) => key.startsWith(INDEX_KEY));
    const outboxNumbers = numbersUnder(OUTBOX_KEY, keys);
    const wanted = ['format', 'household', 'cursor', 'preferences', ...indexKeys];
    wanted.push(...outboxNumbers.map((number) => OUTBOX_KEY + number));
    const texts = new Map((await storage.read(wanted)).map((text, position) => [wanted[position], text]));

    if (Number(texts.get('format')) > FORMAT_VERSION) {
      throw new Error('This log was saved by a newer version of the app. Update the app to open it.');
    }
    const storedLog = new StoredLog(storage);
    const value = <Value>(key: string, hasShape: (parsed: Value) => unknown): Value | null =>
      storedLog.parse(key, texts.get(key), hasShape);
    value('format', Number.isInteger);
    storedLog.household = value<Household>('household', ({ family, memberId, members, dogs, spots }) =>
      [{ id: memberId }, family, ...members, ...dogs, ...spots].every((record) => record.id),
    );
    storedLog.cursor = value<number>('cursor', Number.isFinite);
    storedLog.preferences =
      value<Preferences>('preferences', (all) => all.reminders && all.snoozes && all.dismissed) ?? NO_PREFERENCES;
    for (const number of outboxNumbers) {
      const text = texts.get(OUTBOX_KEY + number) ?? '[]';
      if (storedLog.outbox.open(number, text)) continue;
      storedLog.repairs.push([`damaged/${number}`, text], [OUTBOX_KEY + number, null]);
      storedLog.report('unsent');
    }
    await storedLog.synced.open(
      keys,
      indexKeys.map((key) => texts.get(key) ?? '[]'),
    );
    return storedLog;
  }

  /** Every dog, deleted ones too, with this phone's unsent changes applied. */
  dogs(): Dog[] {
    const unsent = this.outbox.latest().flatMap((change) => (change.kind === 'dog' ? [change.record] : []));
    return replaceById(this.household?.dogs ?? [], unsent);
  }

  /** Oldest record first. */
  liveDogs(): Dog[] {
    return this.dogs()
      .filter((dog) => dog.deletedAt === null)
      .sort((a, b) => a.createdAt - b.createdAt || compareText(a.id, b.id));
  }

  /** Whose entries can be read. */
  liveDogIds(): Set<string> {
    return new Set([...this.liveDogs().map((dog) => dog.id), NOT_SURE_WHO]);
  }

  spots(): Spot[] {
    const unsent = this.outbox.latest().flatMap((change) => (change.kind === 'spot' ? [change.record] : []));
    return replaceById(this.household?.spots ?? [], unsent);
  }

  /**
   * Writes what changed, and returns whether anything had. Dogs and authors are written before their entries, and
   * those before the cursor and the outbox give up on them, so dying half-way only means that some are fetched or
   * sent again. With the outbox last, an action that is reported as not saved really isn't.
   */
  async save(): Promise<boolean> {
    const writes = [
      ...this.repairs.splice(0),
      ...this.ifChanged('format', this.household && FORMAT_VERSION),
      ...this.ifChanged('household', this.household),
      ...this.synced.takeWrites(),
      ...this.ifChanged('cursor', this.cursor),
      ...this.ifChanged('preferences', this.preferences === NO_PREFERENCES ? null : this.preferences),
      ...this.outbox.takeWrites(),
    ];
    if (writes.length === 0) return false;
    await this.storage.write(writes).catch((error: unknown) => {
      throw error instanceof StaleStorageError ? error : new SaveError(error);
    });
    return true;
  }

  private ifChanged(key: string, value: unknown): StorageWrite[] {
    if (this.written.get(key) === value) return [];
    this.written.set(key, value);
    return [[key, value === null ? null : JSON.stringify(value)]];
  }

  private parse<Value>(
    key: string,
    text: string | null | undefined,
    hasShape: (parsed: Value) => unknown,
  ): Value | null {
    const value = typeof text === 'string' ? parseStored(text, hasShape) : null;
    if (value === undefined) this.report('recoverable');
    this.written.set(key, value);
    return value ?? null;
  }

  private report(damage: 'recoverable' | 'unsent'): void {
    if (this.damage !== 'unsent') this.damage = damage;
  }
}

export function replaceById<Item extends { id: string }>(items: readonly Item[], newer: readonly Item[]): Item[] {
  return [...new Map([...items, ...newer].map((item) => [item.id, item])).values()];
}
