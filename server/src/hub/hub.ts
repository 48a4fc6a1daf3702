import { randomUUID } from 'node:crypto';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { WebSocket } from 'ws';
import type { Context } from '../context';
import type { Notice } from '../database/database';
import { familyOf, tokenHashOf, type Caller } from '../http/auth';
import { ApiError, invalid } from '../http/errors';
import { Connection, type HubTimings } from './connection';
import { issueTicket, tokenHashAtHub } from './tickets';

/** Ample for one person's tabs, and a bound on what one token can hold open. */
export const MAX_SOCKETS_PER_MEMBER = 20;
const REMOVED = 'This device is no longer a member of the family';

/** This process's sockets, by family. */
export class Hub {
  private readonly families = new Map<string, Set<Connection>>();

  constructor(
    private readonly context: Context,
    private readonly timings: HubTimings,
  ) {}

  async accept(socket: WebSocket, caller: Caller): Promise<void> {
    const { familyId, memberId } = caller;
    const connections = this.families.get(familyId) ?? new Set();
    const connection = new Connection(socket, caller, this.timings);
    this.families.set(familyId, connections.add(connection));
    socket.on('close', () => {
      connections.delete(connection);
      if (connections.size === 0) this.families.delete(familyId);
    });
    const own = [...connections].filter((other) => other.caller.memberId === memberId);
    for (const oldest of own.slice(0, -MAX_SOCKETS_PER_MEMBER)) oldest.refuse('This device has too many connections');
    // A removal between the token check and now found no socket to close.
    await this.closeIfRemoved(connection);
  }

  deliver({ familyId, removedMemberId }: Notice): void {
    for (const connection of this.families.get(familyId) ?? []) {
      if (connection.caller.memberId === removedMemberId) connection.refuse(REMOVED);
      else connection.sendChanged();
    }
  }

  /** Makes up for lost notices: any family may have changed, and anyone may have been removed. */
  async catchUp(): Promise<void> {
    for (const [familyId, connections] of [...this.families]) {
      for (const connection of [...connections]) await this.closeIfRemoved(connection);
      this.deliver({ familyId });
    }
  }

  closeAll(): void {
    for (const connections of this.families.values()) for (const connection of connections) connection.closeForNow();
  }

  private async closeIfRemoved(connection: Connection): Promise<void> {
    try {
      await familyOf(this.context.database.queries, connection.caller);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      connection.refuse(REMOVED);
    }
  }
}

export function hubRoutes(app: FastifyInstance, context: Context, hub: Hub): void {
  const config = { findTokenHash: (request: FastifyRequest) => tokenHashAtHub(context, request) };

  app.post('/hub/ticket', async (request) => ({ ticket: await issueTicket(context, tokenHashOf(request)) }));

  // The ids are never looked up again, so the socket may land on any process.
  app.post('/hub/negotiate', { config }, async () => ({
    negotiateVersion: 1,
    connectionId: randomUUID(),
    connectionToken: randomUUID(),
    availableTransports: [{ transport: 'WebSockets', transferFormats: ['Text'] }],
  }));

  app.route({
    method: 'GET',
    url: '/hub',
    config,
    wsHandler: (socket, request) => hub.accept(socket, request.caller),
    handler: async () => {
      throw invalid('The hub takes WebSocket connections only');
    },
  });
}
