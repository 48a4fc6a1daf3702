/** Entering, running and leaving a family. These need the server, and throw `ApiError` or `UnreachableError`. */
import type { PhonesReply } from '@potty/core/access-api';
import type { MembershipReply } from '@potty/core/api';
import { MAX_MOVED_MEMBERS } from '@potty/core/rollback';
import type { ApiClient } from '../api/api-client';
import { ApiError, hasStatus, isRollback, UnconfirmedError, UnreachableError } from '../api/errors';
import type { Identity } from '../identity/identity';
import type { Log } from '../log/log';
import type { Membership } from '../log/snapshot';
import type { OpenApi, Sync } from './sync';

interface Parts {
  log: Log;
  sync: Sync;
  identity: Identity;
  openApi: OpenApi;
  newId: () => string;
}

type MembershipCall = (api: ApiClient) => Promise<MembershipReply>;

function isRemoval(error: unknown): error is ApiError {
  return error instanceof ApiError && error.reply.code === 'removed';
}

export class Account {
  constructor(private readonly parts: Parts) {}

  /** A phone that the server has lost brings its log along, here and in `join`. */
  create(displayName: string): Promise<void> {
    return this.enterAnew((api) => {
      const { membership, members } = this.parts.log.store.getState();
      const presentFirst = [...members].sort((a, b) => Number(a.removed) - Number(b.removed));
      return api.createFamily(displayName, membership ? presentFirst.slice(0, MAX_MOVED_MEMBERS) : undefined);
    });
  }

  /** An unknown code is an `ApiError` with the status 404. */
  join(code: string, displayName: string): Promise<void> {
    return this.enterAnew((api) => api.joinFamily(code, displayName));
  }

  /** Makes this phone the member whose recovery link holds `secret`. */
  recover(secret: string): Promise<void> {
    return this.enterAnew((api) => api.recover(secret));
  }

  /** Picks up the membership of a token that outlived the log, as on iOS after a reinstall. */
  async resume(): Promise<void> {
    const { log, identity } = this.parts;
    await log.open();
    if (log.store.getState().membership || !(await identity.read())) return;
    try {
      await this.enter(async (api) => {
        const page = await api.changesSince(null);
        const member = page.members.find(({ id }) => id === page.memberId);
        if (!member) throw new UnreachableError();
        return { ...page, member };
      });
    } catch (error) {
      if (!hasStatus(error, 401)) throw error;
    }
  }

  rename(displayName: string): Promise<unknown> {
    return this.changeFamily((api) => api.renameMember(this.membership().memberId, displayName));
  }

  regenerateCode(): Promise<unknown> {
    return this.changeFamily((api) => api.regenerateCode(this.membership().family.id));
  }

  /** For the creator. It also changes the code. */
  removeMember(id: string): Promise<void> {
    return this.changeFamily((api) => api.removeMember(id));
  }

  makeCreator(memberId: string): Promise<unknown> {
    return this.changeFamily((api) => api.makeCreator(this.membership().family.id, memberId));
  }

  phones(): Promise<PhonesReply> {
    return this.pastRollback((api) => api.phones(this.membership().family.id));
  }

  async newRecoverySecret(): Promise<string> {
    const secret = await this.pastRollback((api) => api.newRecoverySecret());
    // The old link is dead by now, so the member gets the new one even if its receipt must wait for a later sync.
    await this.catchUp().catch(() => undefined);
    return secret;
  }

  /** Uploads what it can, and returns how many changes would still be lost by leaving. */
  async prepareToLeave(): Promise<number> {
    await this.parts.sync.now().catch(() => undefined);
    const { waiting, failures } = this.parts.log.store.getState();
    return waiting + failures.length;
  }

  /** With `unlessLast`, a leaving that would erase the family is refused as `last_member`. */
  async leave({ unlessLast = false } = {}): Promise<void> {
    const { memberId } = this.membership();
    this.parts.sync.leavingMemberId = memberId;
    try {
      await this.pastRollback((api) => api.leave(memberId, unlessLast));
    } catch (error) {
      if (!hasStatus(error, 401)) throw error;
    }
    await this.startOver();
  }

  /** Erases this phone's log and token without telling the server. */
  async startOver(): Promise<void> {
    await this.parts.log.erase();
    this.parts.sync.report('online');
  }

  /** A token that outlived a reinstall may be a removed member's. The second try has a new one. */
  private enterAnew(call: MembershipCall): Promise<void> {
    return this.enter(call).catch((error: unknown) => (isRemoval(error) ? this.enter(call) : Promise.reject(error)));
  }

  private async enter(call: MembershipCall): Promise<void> {
    const { log, sync } = this.parts;
    await log.open();
    const { family, member, serverId, epoch, position } = await this.withToken(call);
    await log.forSync((syncable) =>
      syncable.enter({ serverId, epoch, position, family, memberId: member.id, members: [member] }),
    );
    sync.report('online');
    // The first page is enough for Home. The rest of a long history, or a retry, follows in the background.
    await new Promise<void>((resolve) => {
      const stopWatching = log.store.subscribe(({ hasSynced }) => hasSynced && resolve());
      void sync
        .now()
        .then(resolve, () => resolve())
        .finally(stopWatching);
    });
  }

  private async withToken(call: MembershipCall): Promise<MembershipReply> {
    const { log, identity, newId } = this.parts;
    let token = await identity.read();
    // Stored before it is used, so that a lost reply cannot strand a membership.
    if (!token) await identity.write((token = newId()));
    return this.pastRollback(call).catch(async (error: unknown) => {
      if (isRemoval(error) && (await identity.read()) === token) {
        // The token's membership has ended. So has the log's, unless that is from another server.
        const serverId = log.store.getState().membership?.serverId ?? error.reply.serverId;
        await (serverId === error.reply.serverId ? log.erase() : identity.forget());
      }
      throw error;
    });
  }

  /** Done only once this phone holds a receipt for the change, so that no rollback can undo what the member was told. */
  private async changeFamily<Reply>(call: (api: ApiClient) => Promise<Reply>): Promise<Reply> {
    const reply = await this.pastRollback(call);
    await this.catchUp().catch((error: unknown) => {
      throw error instanceof UnreachableError ? new UnconfirmedError(error) : error;
    });
    return reply;
  }

  /** A server that has gone back in time takes no call from this phone until a sync has told it so. */
  private async pastRollback<Reply>(call: (api: ApiClient) => Promise<Reply>): Promise<Reply> {
    const api = await this.api();
    return call(api).catch(async (error: unknown) => {
      if (!isRollback(error)) throw error;
      await this.catchUp();
      return call(api);
    });
  }

  /** An upload that is told to slow down has still fetched its page. */
  private async catchUp(): Promise<void> {
    await this.parts.sync.now().catch((error: unknown) => {
      if (!hasStatus(error, 429)) throw error;
    });
  }

  private async api(): Promise<ApiClient> {
    const api = await this.parts.openApi();
    if (!api) throw new Error('This phone is no longer in the family. Enter the family code to join again.');
    return api;
  }

  private membership(): Membership {
    const { membership } = this.parts.log.store.getState();
    if (!membership) throw new Error('This phone is no longer in a family.');
    return membership;
  }
}
