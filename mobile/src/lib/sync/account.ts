/** Entering, running and leaving a family. These need the server, and throw `ApiError` or `UnreachableError`. */
import type { PhonesReply } from '@potty/core/access-api';
import type { MembershipReply } from '@potty/core/api';
import type { ApiClient } from '../api/api-client';
import { ApiError, UnreachableError } from '../api/errors';
import type { Identity } from '../identity/identity';
import { replaceById } from '../log/household';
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

function isRemoval(error: unknown): boolean {
  return error instanceof ApiError && error.reply.code === 'removed';
}

export class Account {
  constructor(private readonly parts: Parts) {}

  /** A phone that was asked for the code (`needs-code`) brings its log along, here and in `join`. */
  create(displayName: string): Promise<void> {
    return this.enterAnew((api) => api.createFamily(displayName));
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
      if (!(error instanceof ApiError && error.status === 401)) throw error;
    }
  }

  async rename(displayName: string): Promise<void> {
    const member = await (await this.api()).renameMember(this.membership().memberId, displayName);
    await this.parts.log.forSync((log) =>
      log.updateHousehold({ members: replaceById(log.household?.members ?? [], [member]) }),
    );
  }

  async regenerateCode(): Promise<void> {
    const { code } = await (await this.api()).regenerateCode(this.membership().family.id);
    await this.parts.log.forSync((log) => log.updateHousehold({ family: { ...this.membership().family, code } }));
  }

  /** For the creator. It also changes the code. */
  async removeMember(id: string): Promise<void> {
    await (await this.api()).removeMember(id);
    await this.parts.sync.now();
  }

  async makeCreator(memberId: string): Promise<void> {
    const family = await (await this.api()).makeCreator(this.membership().family.id, memberId);
    await this.parts.log.forSync((log) => log.updateHousehold({ family }));
  }

  async phones(): Promise<PhonesReply> {
    return (await this.api()).phones(this.membership().family.id);
  }

  async newRecoverySecret(): Promise<string> {
    return (await this.api()).newRecoverySecret();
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
      await (await this.api()).leave(memberId, unlessLast);
    } catch (error) {
      if (!(error instanceof ApiError && error.status === 401)) throw error;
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
    const { family, member, serverId, epoch } = await this.withToken(call);
    await log.forSync(async (syncable) => {
      if (syncable.household?.memberId === member.id) return;
      await syncable.enter({ serverId, epoch, family, memberId: member.id, members: [member] });
    });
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
    if (!(await identity.read())) {
      // No epoch knows the new token, so a 401 for it asks for the code and cannot erase a log that is here.
      await log.forSync((syncable) => void (syncable.household && syncable.updateHousehold({ epoch: '' })));
      // Stored before it is used, so that a lost reply cannot strand a membership.
      await identity.write(newId());
    }
    const api = await this.api();
    return call(api).catch(async (error: unknown) => {
      // The token, and whatever is left of the log, belong to a membership that has ended.
      if (isRemoval(error) && (await identity.read()) === api.token) await log.erase();
      throw error;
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
