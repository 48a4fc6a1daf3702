import type { Records, RosterKind } from '@potty/core/kinds';
import { firstAddedFirst } from '@potty/core/order';
import { NOT_SURE_WHO, type Dog, type Spot } from '@potty/core/records';
import type { Identity } from '../identity/identity';
import { SaveError, StaleStorageError, type Storage, type StorageWrite } from '../storage/storage';
import { UpdateNeededError } from '../update-needed';
import { readCursor, readHousehold, replaceById, type Cursor, type Household } from './household';
import { Outbox, OUTBOX_KEY } from './outbox';
import { NO_PREFERENCES, type LogSnapshot, type Preferences } from './snapshot';
import { numbersUnder, parseStored } from './stored-value';
import { INDEX_KEY, SyncedEntries } from './synced-entries';

const FORMAT_VERSION = 2;

/** The stored log, read into memory. Changes stay in memory until `save`. */
export class StoredLog {
  household: Household | null = null;
  cursor: Cursor | null = null;
  preferences: Preferences = NO_PREFERENCES;
  damage: LogSnapshot['damage'] = 'none';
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

  /** With `erase`, it first forgets the token and the log. */
  static async open(storage: Storage, identity: Identity, { erase = false } = {}): Promise<StoredLog> {
    const keys = await storage.open();
    const indexKeys = keys.filter((key) => key.startsWith(INDEX_KEY));
    const outboxNumbers = numbersUnder(OUTBOX_KEY, keys);
    const wanted = ['format', 'household', 'cursor', 'preferences', ...indexKeys];
    wanted.push(...outboxNumbers.map((number) => OUTBOX_KEY + number));
    const texts = new Map((await storage.read(wanted)).map((text, position) => [wanted[position], text]));

    if (Number(texts.get('format')) > FORMAT_VERSION) {
      throw new UpdateNeededError('This log was saved by a newer version.');
    }
    if (erase || keys.includes('erasing')) {
      // The marker makes the next launch finish the job if this one cannot.
      if (erase) await storage.write([['erasing', '1']]);
      await identity.forget();
      const others = keys.filter((key) => key !== 'erasing');
      await storage.write([...others, 'erasing'].map((key) => [key, null]));
      return StoredLog.open(storage, identity);
    }
    const storedLog = new StoredLog(storage);
    const value = <Stored, Value>(key: string, read: (stored: Stored) => Value | false): Value | null =>
      storedLog.parse(key, texts.get(key), read);
    value('format', (format: number) => Number.isInteger(format) && format);
    storedLog.household = value('household', readHousehold);
    storedLog.cursor = value('cursor', readCursor);
    storedLog.preferences =
      value('preferences', (all: Preferences) => Boolean(all.reminders && all.dismissed) && all) ?? NO_PREFERENCES;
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
    return this.roster('dog');
  }

  /** Oldest record first. */
  liveDogs(): Dog[] {
    return this.dogs()
      .filter((dog) => dog.deletedAt === null)
      .sort(firstAddedFirst);
  }

  dogsOnHome(): Dog[] {
    return this.liveDogs().filter((dog) => !dog.archived);
  }

  /** Whose entries can be read. */
  liveDogIds(): Set<string> {
    return new Set([...this.liveDogs().map((dog) => dog.id), NOT_SURE_WHO]);
  }

  spots(): Spot[] {
    return this.roster('spot');
  }

  /** Differs whenever a read of entries might give another answer. */
  entriesRevision(): string {
    const dogs = this.liveDogs().map(({ id, archived }) => [id, Boolean(archived)]);
    return [this.synced.revision, this.outbox.unsent.entries.revision, dogs].join();
  }

  /**
   * Writes what changed, and returns whether anything had. Dogs and authors are written before their entries, and
   * those before the cursor and the outbox give up on them, so dying half-way only means that some are fetched or
   * sent again. With the outbox last, an action that is reported as not saved really isn't.
   */
  async save(): Promise<boolean> {
    const writes = [
      ...this.ifChanged('format', this.household && FORMAT_VERSION),
      ...this.repairs.splice(0),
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

  private roster<K extends RosterKind>(kind: K): Records[K][] {
    const unsent = this.outbox.unsent.rosterChanges().filter((change) => change.kind === kind);
    return replaceById<Records[K]>(
      this.household?.roster[kind] ?? [],
      unsent.map(({ record }) => record as Records[K]),
    );
  }

  private ifChanged(key: string, value: unknown): StorageWrite[] {
    if (this.written.get(key) === value) return [];
    this.written.set(key, value);
    return [[key, value === null ? null : JSON.stringify(value)]];
  }

  private parse<Stored, Value>(
    key: string,
    text: string | null | undefined,
    read: (stored: Stored) => Value | false,
  ): Value | null {
    const value = typeof text === 'string' ? parseStored(text, read) : null;
    if (value === undefined) this.report('recoverable');
    this.written.set(key, value);
    return value ?? null;
  }

  private report(damage: 'recoverable' | 'unsent'): void {
    if (this.damage !== 'unsent') this.damage = damage;
  }
}
