/** The server's calls, typed and checked by the schemas in core. */
import * as access from '@potty/core/access-api';
import * as schemas from '@potty/core/api';
import { replySchema } from '@potty/core/record-schemas';
import type { Family, Member } from '@potty/core/records';
import { iso, toWire } from '@potty/core/wire';
import * as z from 'zod';
import type { RosterVersion } from '../log/change';
import { UpdateNeededError } from '../update-needed';
import { ApiError, NoAddressError, UnreachableError } from './errors';
import { syncPage, type SyncPage } from './sync-page';
import type { ApiRequest, Transport } from './transport';

/** No proxy or hotel Wi-Fi answers so. */
const fromOwnServer = z.object({ serverId: z.string() });

export class ApiClient {
  constructor(
    private readonly transport: Transport,
    readonly token: string,
  ) {}

  createFamily(displayName: string): Promise<schemas.MembershipReply> {
    return this.call(schemas.membershipReply, 'POST', '/families', { displayName });
  }

  joinFamily(code: string, displayName: string): Promise<schemas.MembershipReply> {
    return this.call(schemas.membershipReply, 'POST', '/families/join', { code, displayName });
  }

  regenerateCode(familyId: string): Promise<{ code: string }> {
    return this.call(schemas.codeReply, 'POST', `/families/${familyId}/code`, {});
  }

  renameMember(id: string, displayName: string): Promise<Member> {
    return this.call(schemas.memberReply, 'PATCH', `/members/${id}`, { displayName });
  }

  async removeMember(id: string): Promise<void> {
    await this.call(z.literal(''), 'DELETE', `/members/${id}`);
  }

  /** The last member's leaving erases the family. With `unlessLast` it is refused instead, as `last_member`. */
  async leave(memberId: string, unlessLast: boolean): Promise<void> {
    await this.call(z.literal(''), 'DELETE', `/members/${memberId}?unlessLast=${unlessLast}`);
  }

  makeCreator(familyId: string, memberId: string): Promise<Family> {
    return this.call(schemas.familyReply, 'PUT', `/families/${familyId}/creator`, { memberId });
  }

  phones(familyId: string): Promise<access.PhonesReply> {
    return this.call(access.phonesReply, 'GET', `/families/${familyId}/phones`);
  }

  async newRecoverySecret(): Promise<string> {
    return (await this.call(access.recoveryLinkReply, 'POST', '/recovery-link', {})).secret;
  }

  recover(secret: string): Promise<schemas.MembershipReply> {
    return this.call(schemas.membershipReply, 'POST', '/families/recover', { secret });
  }

  async newHubTicket(): Promise<string> {
    return (await this.call(access.ticketReply, 'POST', '/hub/ticket', {})).ticket;
  }

  /** A record that was added and deleted offline must still reach the server: entries may refer to it. */
  async saveRecord(familyId: string, { kind, record }: RosterVersion): Promise<RosterVersion> {
    const [reply, path] = [replySchema(kind), `/families/${familyId}/${kind}s/${record.id}`];
    const saved = await this.call(reply, 'PUT', path, toWire(kind, record));
    return {
      kind,
      record: record.deletedAt === null ? saved : await this.call(reply, 'DELETE', path),
    } as RosterVersion;
  }

  /** With `sentAt`, the server saves nothing unless that is its time too. */
  saveEntries(uploads: readonly schemas.EntryUpload[], sentAt?: number): Promise<schemas.BatchReply> {
    const entries = uploads.map((entry) => toWire('entry', entry));
    return this.call(schemas.batchReply, 'POST', '/entries/batch', { entries, sentAt: sentAt && iso(sentAt) });
  }

  changesSince(cursor: number | null, deviceTime: number | null = null): Promise<SyncPage> {
    const times = Object.entries({ since: cursor, deviceTime });
    const query = times.flatMap(([name, time]) => (time === null ? [] : [`${name}=${iso(time)}`]));
    return this.call(syncPage, 'GET', `/sync?${query.join('&')}`);
  }

  private async call<Reply>(
    reply: z.ZodType<Reply>,
    method: ApiRequest['method'],
    path: string,
    body?: unknown,
  ): Promise<Reply> {
    const response = await this.transport({ method, path, token: this.token, body }).catch((error: unknown) => {
      throw error instanceof NoAddressError ? error : new UnreachableError(error);
    });
    if (response.status < 300) {
      const parsed = reply.safeParse(response.body);
      if (parsed.success) return parsed.data;
      if (!fromOwnServer.safeParse(response.body).success) throw new UnreachableError(parsed.error);
      throw new UpdateNeededError("This version can't read the server's answers.", parsed.error);
    }
    const { data: error } = schemas.errorReply.safeParse(response.body);
    if (!error || (response.status === 401 && !error.serverId)) throw new UnreachableError();
    if (error.code === 'update_needed') throw new UpdateNeededError('The server no longer works with this version.');
    throw new ApiError(response.status, error, Number(response.retryAfter) || 0);
  }
}
