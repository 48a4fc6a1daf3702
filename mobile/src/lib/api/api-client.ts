/** The server's calls, typed and checked by the schemas in core. */
import * as access from '@potty/core/access-api';
import * as schemas from '@potty/core/api';
import type { Dog, Family, Member, Spot } from '@potty/core/records';
import { toWire } from '@potty/core/wire';
import * as z from 'zod';
import { ApiError, NoAddressError, UnreachableError } from './errors';
import type { ApiRequest, Transport } from './transport';

const toText = (time: number): string => z.encode(schemas.instant, time);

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

  saveDog(familyId: string, dog: Dog): Promise<Dog> {
    const path = `/families/${familyId}/dogs/${dog.id}`;
    return this.putThenDelete(schemas.dogReply, path, toWire('dog', dog), dog.deletedAt !== null);
  }

  saveSpot(familyId: string, spot: Spot): Promise<Spot> {
    const path = `/families/${familyId}/spots/${spot.id}`;
    return this.putThenDelete(schemas.spotReply, path, toWire('spot', spot), spot.deletedAt !== null);
  }

  saveEntries(uploads: readonly schemas.EntryUpload[]): Promise<schemas.BatchReply> {
    const entries = uploads.map((entry) => toWire('entry', entry));
    return this.call(schemas.batchReply, 'POST', '/entries/batch', { entries });
  }

  changesSince(cursor: number | null): Promise<schemas.SyncReply> {
    return this.call(schemas.syncReply, 'GET', cursor === null ? '/sync' : `/sync?since=${toText(cursor)}`);
  }

  /** A record that was added and deleted offline must still reach the server: entries may refer to it. */
  private async putThenDelete<Reply>(
    reply: z.ZodType<Reply>,
    path: string,
    body: unknown,
    deleted: boolean,
  ): Promise<Reply> {
    const saved = await this.call(reply, 'PUT', path, body);
    return deleted ? this.call(reply, 'DELETE', path) : saved;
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
      throw new UnreachableError(parsed.error);
    }
    const { data: error } = schemas.errorReply.safeParse(response.body);
    if (!error || (response.status === 401 && !error.serverId)) throw new UnreachableError();
    throw new ApiError(response.status, error, Number(response.retryAfter) || 0);
  }
}
