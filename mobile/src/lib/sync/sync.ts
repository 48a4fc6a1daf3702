import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ApiClient } from '../api/api-client';
import { hasStatus, type ApiError } from '../api/errors';
import type { Household } from '../log/household';
import type { Clock, Log } from '../log/log';
import { SaveError } from '../storage/storage';
import { UpdateNeededError } from '../update-needed';
import { OtherServerError, RunOvertakenError, SyncRun, type Progress } from './sync-run';

export type Connection =
  | 'online'
  | 'offline'
  /** What the server sent could not be written to this phone's storage. */
  | 'storage-full'
  /** The server or another tab is of a version that this one cannot work with. */
  | 'update-needed'
  /** The server has another database than the one this phone joined. The log is kept. */
  | 'other-server'
  /** The server doesn't know this member, and may have gone back in time. The log is kept. */
  | 'needs-code'
  /** The member was removed, and the log has been erased. */
  | 'removed';

export interface SyncStatus {
  connection: Connection;
  /** Set while a long history is arriving. */
  progress: Progress | null;
}

/** Gives the API as this phone's member, or null when the phone has no token. */
export type OpenApi = () => Promise<ApiClient | null>;

/** Runs one sync at a time, and decides what its outcome means for the phone. */
export class Sync {
  readonly store: StoreApi<SyncStatus> = createStore<SyncStatus>(() => ({ connection: 'online', progress: null }));
  /** The member who asked to leave. The end of that membership is no removal, whichever call hears of it first. */
  leavingMemberId: string | null = null;
  private readonly lastHeard = { serverTime: 0 };
  private running: Promise<unknown> = Promise.resolve();
  private next: Promise<void> | null = null;

  constructor(
    private readonly log: Log,
    private readonly clock: Clock,
    private readonly openApi: OpenApi,
  ) {}

  /**
   * Resolves after a run that began after this call; calls made during a run share the next one.
   * Rejects when trying again later could help.
   */
  now(): Promise<void> {
    this.next ??= this.running.then(() => {
      this.next = null;
      return this.runOnce().catch((error: unknown) => this.fail(error));
    });
    this.running = this.next.catch(() => undefined);
    return this.next;
  }

  private async runOnce(): Promise<void> {
    const household = await this.log.inspect((storedLog) => storedLog.household);
    if (!household) return;
    try {
      const api = await this.openApi();
      // The token is stored apart from the log, and can be lost without it.
      if (!api) return this.report('needs-code');
      await new SyncRun(this.log, this.clock, api, household, this.lastHeard, (progress) =>
        this.report('online', progress),
      ).run();
      this.report('online');
    } catch (error) {
      const { memberId, epoch } = this.log.store.getState().membership ?? {};
      const isOutdated = memberId !== household.memberId || epoch !== household.epoch;
      if (error instanceof RunOvertakenError || isOutdated) return this.runOnce();
      if (error instanceof OtherServerError) return this.report('other-server');
      if (hasStatus(error, 401)) return this.turnedAway(household, error);
      throw error;
    }
  }

  private fail(error: unknown): never {
    if (error instanceof UpdateNeededError) this.report('update-needed');
    else if (error instanceof SaveError) this.report('storage-full');
    // Being asked to slow down, as a large import is, is not being offline.
    else if (hasStatus(error, 429)) this.report('online', this.store.getState().progress);
    else this.report('offline');
    throw error;
  }

  /** Only the family's own server saying `removed` clears a phone, which may hold the only copy. */
  private async turnedAway(household: Household, { reply }: ApiError): Promise<void> {
    if (reply.serverId !== household.serverId) return this.report('other-server');
    if (reply.code !== 'removed') return this.report('needs-code');
    await this.log.erase();
    this.report(household.memberId === this.leavingMemberId ? 'online' : 'removed');
  }

  report(connection: Connection, progress: Progress | null = null): void {
    const current = this.store.getState();
    if (current.connection !== connection || current.progress !== progress)
      this.store.setState({ connection, progress });
  }
}
