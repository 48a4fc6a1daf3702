import { randomUUID } from 'node:crypto';
import { batchReply, membershipReply, syncReply } from '@potty/core/api';
import type * as z from 'zod';

export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
export interface Request {
  method: Method;
  url: string;
  headers: Record<string, string>;
  body?: string;
}
export interface Reply {
  status: number;
  headers: Record<string, unknown>;
  // eslint-disable-next-line @typescript-eslint/no-explicit-any
  body: any;
}
/** A server, in this process or another. */
export interface Endpoint {
  send(request: Request): Promise<Reply>;
  now(): number;
}
export type SyncPage = z.input<typeof syncReply>;

export const iso = (time: number) => new Date(time).toISOString();

/** One device. Its shortcuts expect success, and check each reply against the schema that the app parses it with. */
export class Phone {
  familyId = '';
  memberId = '';
  code = '';

  constructor(
    public server: Endpoint,
    readonly token: string = randomUUID(),
  ) {}

  call(method: Method, url: string, body?: unknown) {
    const headers = { authorization: `Bearer ${this.token}`, 'content-type': 'application/json' };
    return this.server.send({ method, url, headers, body: JSON.stringify(body) });
  }

  async ok(method: Method, url: string, body?: unknown) {
    const reply = await this.call(method, url, body);
    if (reply.status >= 300) throw new Error(`${method} ${url}: ${reply.status} ${JSON.stringify(reply.body)}`);
    return reply.body;
  }

  create(displayName = 'Sam') {
    return this.enter('/families', { displayName });
  }

  join(code: string, displayName = 'Lee') {
    return this.enter('/families/join', { code, displayName });
  }

  path(rest: string) {
    return `/families/${this.familyId}/${rest}`;
  }

  dog(fields: object = {}) {
    return { name: 'Biscuit', birthDate: null, color: '#C8783C', updatedAt: iso(this.server.now()), ...fields };
  }

  spot(fields: object = {}) {
    return { name: 'Hall', sortOrder: 4, updatedAt: iso(this.server.now()), ...fields };
  }

  entry(dogId: string, fields: object = {}) {
    const time = iso(this.server.now());
    const facts = { type: 'pee', outcome: 'outside', spotId: null, note: null, occurredAt: time };
    return { id: randomUUID() as string, dogId, ...facts, updatedAt: time, deleted: false, ...fields };
  }

  async addDog(name = 'Biscuit'): Promise<string> {
    return (await this.ok('PUT', this.path(`dogs/${randomUUID()}`), this.dog({ name }))).id;
  }

  async upload(...entries: unknown[]) {
    const reply: z.input<typeof batchReply> = await this.ok('POST', '/entries/batch', { entries });
    batchReply.parse(reply);
    return reply.results;
  }

  async uploadAll(entries: unknown[]) {
    for (let start = 0; start < entries.length; start += 500) await this.upload(...entries.slice(start, start + 500));
  }

  async sync(since?: string): Promise<SyncPage> {
    const page = await this.ok('GET', since ? `/sync?since=${since}` : '/sync');
    syncReply.parse(page);
    return page;
  }

  async syncAll(since?: string) {
    const pages = [await this.sync(since)];
    while (pages.at(-1)!.hasMore) pages.push(await this.sync(pages.at(-1)!.cursor));
    return { pages, cursor: pages.at(-1)!.cursor, entries: pages.flatMap((page) => page.entries) };
  }

  private async enter(url: string, body: object) {
    const { family, member } = membershipReply.parse(await this.ok('POST', url, body));
    return Object.assign(this, { familyId: family.id, memberId: member.id, code: family.code });
  }
}

/** Sam's family, with Lee and one dog. */
export async function household(server: Endpoint) {
  const sam = await new Phone(server).create('Sam');
  const lee = await new Phone(server).join(sam.code, 'Lee');
  return { sam, lee, dogId: await sam.addDog() };
}

export const idsOf = (records: { id: string }[]) => records.map((record) => record.id);
