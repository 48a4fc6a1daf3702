import fastifyCompress from '@fastify/compress';
import fastifyCors from '@fastify/cors';
import fastifyWebsocket from '@fastify/websocket';
import { MAX_SMALL_BODY_BYTES } from '@potty/core/limits';
import { POSITION_HEADER } from '@potty/core/rollback';
import { DAY, MINUTE, SECOND } from '@potty/core/time';
import Fastify, { LogController, type FastifyInstance, type FastifyServerOptions } from 'fastify';
import type { Context } from './context';
import type { Database } from './database/database';
import { loadIdentity } from './database/identity';
import { Housekeeper } from './housekeeper';
import { authenticate, tokenHashOf } from './http/auth';
import { errorHandler, notFound } from './http/errors';
import { FairShare } from './http/fair-share';
import { healthRoute } from './http/health';
import { networkOf } from './http/rate-limits';
import { isPageVisit, serveWebApp } from './http/web-app';
import { DEFAULT_TIMINGS, type HubTimings } from './hub/connection';
import { Hub, hubRoutes } from './hub/hub';
import { MAX_MESSAGE_LENGTH } from './hub/protocol';
import { entryRoutes } from './resources/entries';
import { familyRoutes, newcomerRoutes } from './resources/families';
import { memberRoutes } from './resources/members';
import { PhoneClocks } from './resources/phone-clocks';
import { recoveryLinkRoutes } from './resources/recovery';
import { rosterRoutes } from './resources/roster-routes';
import { successionRoutes } from './resources/succession';
import { syncRoutes } from './resources/sync';
import { rollbackRoutes } from './rollback/routes';

export interface ServerOptions {
  /** Stays open when the server closes. */
  database: Database;
  now?: () => number;
  /** The folder of the web build. Without it, only the API is served. */
  webRoot?: string;
  /** The addresses or ranges of the proxies whose `X-Forwarded-For` is believed. */
  trustedProxies?: string[];
  logger?: FastifyServerOptions['logger'];
  hubTimings?: Partial<HubTimings>;
  /** How long a request may take to arrive whole. */
  requestTimeout?: number;
}

/** Smaller replies fit a few packets anyway. */
const COMPRESS_FROM_BYTES = 4096;
/** How long requests under way may take to finish once the server is closing. */
const CLOSING_GRACE = 3 * SECOND;

const MEMBER_ROUTES = [
  familyRoutes,
  memberRoutes,
  recoveryLinkRoutes,
  successionRoutes,
  rosterRoutes,
  entryRoutes,
  syncRoutes,
];

function apiRoutes(api: FastifyInstance, context: Context, hub: Hub, housekeeper: Housekeeper): void {
  const fairShare = new FairShare();
  api.addHook('onRequest', async (_request, reply) => void reply.header('cache-control', 'no-store'));
  healthRoute(api, context);

  api.register(async (newcomers) => {
    newcomers.addHook('onRequest', async (request) => void tokenHashOf(request));
    fairShare.guard(newcomers, (request) => networkOf(request.ip));
    newcomerRoutes(newcomers, context);
    rollbackRoutes(newcomers, context);
  });

  api.register(async (members) => {
    members.decorateRequest('caller');
    members.addHook('onRequest', authenticate(context));
    fairShare.guard(members, (request) => request.caller.familyId);
    for (const routes of MEMBER_ROUTES) routes(members, context, housekeeper);
    hubRoutes(members, context, hub);
  });
}

export async function buildServer(options: ServerOptions): Promise<FastifyInstance> {
  const { database, now = () => Date.now(), webRoot, requestTimeout = 30 * SECOND } = options;
  const context: Context = {
    database,
    now,
    phoneClocks: new PhoneClocks(now),
    identity: await loadIdentity(database, now()),
  };
  const hub = new Hub(context, { ...DEFAULT_TIMINGS, ...options.hubTimings });
  const onError = errorHandler(context);

  const app = Fastify({
    logger: options.logger ?? false,
    // A request's address can hold a family's code.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: options.trustedProxies ?? false,
    bodyLimit: MAX_SMALL_BODY_BYTES,
    connectionTimeout: MINUTE,
    requestTimeout,
    // Node would look for late requests only every 30 seconds, and let a longer limit on headers win.
    http: { connectionsCheckingInterval: SECOND, headersTimeout: requestTimeout },
    frameworkErrors: onError,
  });
  app.setErrorHandler(onError);
  app.removeAllContentTypeParsers();

  app.register(fastifyWebsocket, {
    options: { maxPayload: MAX_MESSAGE_LENGTH },
    errorHandler: (_error, socket) => socket.terminate(),
    preClose: async () => hub.closeAll(),
  });
  // Any origin may call: access comes from a token that a page must hold itself, never from a cookie.
  app.register(fastifyCors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['retry-after', POSITION_HEADER],
    maxAge: DAY / SECOND,
    strictPreflight: false,
  });
  app.register(fastifyCompress, {
    encodings: ['br', 'gzip'],
    threshold: COMPRESS_FROM_BYTES,
    globalDecompression: false,
  });
  const housekeeper = new Housekeeper(context, app.log);
  app.register(async (api) => apiRoutes(api, context, hub, housekeeper));
  if (webRoot) serveWebApp(app, webRoot);
  app.setNotFoundHandler(async (request, reply) => {
    if (webRoot && isPageVisit(request)) return reply.sendFile('index.html');
    throw notFound('There is nothing at this address');
  });

  const stopListening = database.listen({
    onNotice: (notice) => hub.deliver(notice),
    async onGap() {
      context.identity = await loadIdentity(database, now());
      await hub.catchUp();
    },
  });
  let cutOff: NodeJS.Timeout | undefined;
  app.addHook('preClose', async () => {
    stopListening();
    cutOff = setTimeout(() => app.server.closeAllConnections(), CLOSING_GRACE);
  });
  app.addHook('onClose', async () => {
    clearTimeout(cutOff);
    await housekeeper.stop();
  });

  await app.ready();
  return app;
}
