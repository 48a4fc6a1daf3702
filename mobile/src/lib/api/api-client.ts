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
import type { ApiRequest, ApiResponse, Transport } from './transport';

/** No proxy or hotel Wi-Fi answers so. */
const fromOwnServer = z.object({ serverId: z.string() });

interface SavedRecord {
  stored: RosterVersion;
  position?: string;
}

function read<Reply>(reply: z.ZodType<Reply>, { body }: ApiResponse): Reply {
  const parsed = reply.safeParse(body);
  if (parsed.success) return parsed.data;
  if (!fromOwnServer.safeParse(body).success) throw new UnreachableError(parsed.error);
  throw new UpdateNeededError("This version can't read the server's answers.", parsed.error);
}

export class ApiClient {
  constructor(
    private readonly transport: Transport,
    private readonly token: string,
    private readonly lastPosition?: () => Promise<string | undefined>,
  ) {}

  /** `members` are those of a log that moves here. */
  createFamily(displayName: string, members?: readonly Member[]): Promise<schemas.MembershipReply> {
    const movedMembers = members?.map((member) => ({ ...member, joinedAt: iso(member.joinedAt) }));
    return this.call(schemas.membershipReply, 'POST', '/families', { displayName, movedMembers });
  }

  handBack(receipt?: string): Promise<z.output<typeof schemas.receiptReply>> {
    return this.call(schemas.receiptReply, 'POST', '/families/receipt', { receipt });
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
  async saveRecord(familyId: string, { kind, record }: RosterVersion): Promise<SavedRecord> {
    const path = `/families/${familyId}/${kind}s/${record.id}`;
    const saved = await this.send('PUT', path, toWire(kind, record));
    const last = record.deletedAt === null ? saved : await this.send('DELETE', path);
    return { stored: { kind, record: read(replySchema(kind), last) } as RosterVersion, position: last.position };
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
    return read(reply, await this.send(method, path, body));
  }

  private async send(method: ApiRequest['method'], path: string, body?: unknown): Promise<ApiResponse> {
    const request = { method, path, token: this.token, position: await this.lastPosition?.(), body };
    const response = await this.transport(request).catch((error: unknown) => {
      throw error instanceof NoAddressError ? error : new UnreachableError(error);
    });
    if (response.status < 300) return response;
    const { data: error } = schemas.errorReply.safeParse(response.body);
    if (!error || (response.status === 401 && !error.serverId)) throw new UnreachableError();
    if (error.code === 'update_needed') throw new UpdateNeededError('The server no longer works with this version.');
    throw new ApiError(response.status, error, Number(response.retryAfter) || 0);
  }
}
