import { correctionOf } from '@potty/core/clocks';
import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Identity } from '../identity/identity';
import { StaleStorageError, type Storage } from '../storage/storage';
import { CorrectedClock, type Clock } from './corrected-clock';
import { countEntries, findEntry, readEntries, type EntryCounts, type EntryQuery, type EntryRange } from './reads';
import { readRecent } from './recent';
import { UNREAD_SNAPSHOT, type LoggedEntry, type LogSnapshot, type Preferences } from './snapshot';
import { StoredLog } from './stored-log';
import { SyncableLog } from './syncable-log';

export { SaveError } from '../storage/storage';
export type { Clock };

/** The phone's copy of the family's log. Screens, reminders and sync all go through it, one at a time. */
export class Log {
  readonly store: StoreApi<LogSnapshot> = createStore(() => UNREAD_SNAPSHOT);
  private storedLog: StoredLog | null = null;
  private queue: Promise<unknown> = Promise.resolve();
  private readonly changeListeners = new Set<() => void>();
  private readonly clock: CorrectedClock;
  private readonly publishedRevisions = new WeakMap<StoredLog, string>();

  constructor(
    private readonly storage: Storage,
    private readonly identity: Identity,
    clock: Clock,
  ) {
    this.clock = new CorrectedClock(clock, () => this.forgetCorrection());
    storage.onOutsideWrite?.(() => this.reload());
  }

  /** Resolves once `store` holds what is in storage. */
  async open(): Promise<void> {
    await this.inspect(() => undefined);
  }

  /** The device's time, corrected by the server's while it is known to be wrong. */
  now(): number {
    return this.clock.now();
  }

  /** Live entries of live dogs, newest first. */
  read(query: EntryQuery = {}): Promise<LoggedEntry[]> {
    return this.inspect((storedLog) => readEntries(storedLog, query));
  }

  count(range: EntryRange = {}): Promise<EntryCounts> {
    return this.inspect((storedLog) => countEntries(storedLog, range));
  }

  /** Null when the entry or its dog has been deleted. */
  find(id: string): Promise<LoggedEntry | null> {
    return this.inspect(async (storedLog) => {
      const entry = await findEntry(storedLog, id);
      return entry && !entry.deleted && storedLog.liveDogIds().has(entry.dogId) ? entry : null;
    });
  }

  /** Whether the phone has a token but none of its family's log, as after storage came up empty. */
  isMissing(): Promise<boolean> {
    return this.inspect(async ({ household }) => !household?.hasSynced && (await this.identity.read()) !== null);
  }

  updatePreferences(update: (current: Preferences) => Partial<Preferences>): Promise<void> {
    return this.transact((storedLog) => {
      storedLog.preferences = { ...storedLog.preferences, ...update(storedLog.preferences) };
    });
  }

  dismissDamage(): void {
    this.store.setState({ damage: 'none' });
  }

  /** Forgets the token and the log. */
  erase(): Promise<void> {
    return this.reopenAfter(() => StoredLog.open(this.storage, this.identity, { erase: true }));
  }

  /** A change made by the member, which sync should upload. */
  async change<Result>(work: (storedLog: StoredLog) => Result | Promise<Result>): Promise<Result> {
    const result = await this.transact(async (storedLog) => {
      const outcome = await work(storedLog);
      storedLog.household = this.clock.checked(storedLog.household);
      return outcome;
    });
    for (const listener of this.changeListeners) listener();
    return result;
  }

  /** A transaction for sync. */
  forSync<Result>(work: (log: SyncableLog) => Result | Promise<Result>): Promise<Result> {
    return this.transact((storedLog) => work(new SyncableLog(storedLog, this.clock)));
  }

  onChange(listener: () => void): () => void {
    this.changeListeners.add(listener);
    return () => this.changeListeners.delete(listener);
  }

  /** Runs `work` alone, saves what it changed, and only then shows it. `work` runs again if another tab got in first. */
  transact<Result>(work: (storedLog: StoredLog) => Result | Promise<Result>): Promise<Result> {
    return this.enqueue(() =>
      this.attempt(async (storedLog) => {
        const result = await work(storedLog);
        if (await storedLog.save()) await this.publishSaved(storedLog);
        return result;
      }),
    );
  }

  /** Reads without writing, so it works on a full store. Repairs that it finds necessary wait for the next save. */
  inspect<Result>(question: (storedLog: StoredLog) => Result | Promise<Result>): Promise<Result> {
    return this.enqueue(() =>
      this.attempt(async (storedLog) => {
        const answer = await question(storedLog);
        if (storedLog.damage !== 'none') await this.publish(storedLog);
        return answer;
      }),
    );
  }

  private reopenAfter(work: () => Promise<unknown>): Promise<void> {
    return this.enqueue(async () => {
      this.storedLog = null;
      await work();
      await this.attempt(() => undefined);
    });
  }

  private enqueue<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = this.queue.then(work);
    this.queue = result.catch(() => undefined);
    return result;
  }

  private async attempt<Result>(work: (storedLog: StoredLog) => Result | Promise<Result>): Promise<Result> {
    try {
      if (!this.storedLog) await this.publish((this.storedLog = await StoredLog.open(this.storage, this.identity)));
      return await work(this.storedLog);
    } catch (error) {
      // Memory may now differ from storage, and storage is the truth.
      this.storedLog = null;
      if (error instanceof StaleStorageError) return this.attempt(work);
      throw error;
    }
  }

  /** The work is saved, so a read that fails now must neither run it again nor report it as lost. */
  private async publishSaved(storedLog: StoredLog): Promise<void> {
    await this.publish(storedLog).catch(() => this.reload());
  }

  /** A reload that fails is repeated by the next use, which reports it. */
  private reload(): void {
    this.reopenAfter(async () => undefined).catch(() => undefined);
  }

  /** If this cannot be saved, the next sync does it. */
  private forgetCorrection(): void {
    this.forSync((log) => log.updateHousehold({ clocks: null })).catch(() => undefined);
  }

  private async publish(storedLog: StoredLog): Promise<void> {
    const previous = this.store.getState();
    const entriesChanged = this.publishedRevisions.get(storedLog) !== storedLog.entriesRevision();
    const { states, recent } = entriesChanged ? await readRecent(storedLog) : previous;
    const { household, cursor, preferences, damage, outbox } = storedLog;
    const clocks = household?.clocks ?? null;
    const next: LogSnapshot = {
      ready: true,
      membership: household && {
        serverId: household.serverId,
        epoch: household.epoch,
        memberId: household.memberId,
        family: household.family,
      },
      hasSynced: household?.hasSynced ?? false,
      firstSyncDone: cursor?.hasMore === false,
      caughtUpAt: cursor?.caughtUpAt ?? null,
      members: [...(household?.members ?? [])].sort((a, b) => a.joinedAt - b.joinedAt),
      dogs: storedLog.dogsOnHome(),
      archivedDogs: storedLog.liveDogs().filter((dog) => dog.archived),
      spots: storedLog.spots(),
      states,
      recent,
      preferences,
      waiting: outbox.unsent.countWaiting(),
      hasPending: outbox.unsent.hasPending(),
      failures: outbox.unsent.failures(),
      entriesVersion: previous.entriesVersion + Number(entriesChanged),
      clockOffset: correctionOf(clocks),
      clocks: clocks && { serverLead: clocks.serverLead, wrong: clocks.wrong },
      damage: damage === 'none' ? previous.damage : damage,
    };
    this.publishedRevisions.set(storedLog, storedLog.entriesRevision());
    this.clock.follow(clocks);
    storedLog.damage = 'none';
    this.store.setState(replaceEqualDeep(previous, next), true);
  }
}
