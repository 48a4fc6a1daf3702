import { relative, resolve } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';

/** The web build puts a hash of the content in the name of each bundle, font and picture. */
const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

export function serveWebApp(app: FastifyInstance, webRoot: string): void {
  const root = resolve(webRoot);
  app.register(fastifyStatic, {
    root,
    wildcard: false,
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, path) {
      const neverChanges = HASHED_NAME.test(relative(root, path));
      response.setHeader('cache-control', neverChanges ? 'public, max-age=31536000, immutable' : 'no-cache');
      response.setHeader('content-security-policy', "frame-ancestors 'self'");
      // An invite link carries the family's code.
      response.setHeader('referrer-policy', 'no-referrer');
    },
  });
}

/** A browser opening one of the app's own routes, as opposed to a script or a client asking for something missing. */
export function isPageVisit(request: FastifyRequest): boolean {
  return ['GET', 'HEAD'].includes(request.method) && (request.headers.accept ?? '').includes('text/html');
}
