import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { expect, it } from 'vitest';
import { household } from './api-client';
import { tempFolder } from './engines';
import { startServer } from './test-server';

const PAGE = '<!doctype html><title>Puppy Potty Log</title>';
const BUNDLE = '/_expo/static/js/web/entry-0123456789abcdef0123456789abcdef.js';
const SCRIPT = 'console.log("woof");\n'.repeat(1000);
const browser = { accept: 'text/html,application/xhtml+xml,*/*;q=0.8' };

async function setUp() {
  const folder = tempFolder();
  const webRoot = join(folder, 'web');
  mkdirSync(join(webRoot, '_expo/static/js/web'), { recursive: true });
  writeFileSync(join(folder, 'outside.txt'), 'not public');
  writeFileSync(join(webRoot, 'index.html'), PAGE);
  writeFileSync(join(webRoot, 'favicon.ico'), 'icon');
  writeFileSync(join(webRoot, BUNDLE), SCRIPT);
  return startServer({ memory: true }, { webRoot });
}

it.each(['/', '/join?code=K7M2QX', '/history', '/family', '/dogs/new', '/entry/12'])(
  'gives a browser the app at %s, to be checked on each visit',
  async (url) => {
    const reply = await (await setUp()).app.inject({ url, headers: browser });
    expect(reply).toMatchObject({ statusCode: 200, body: PAGE, headers: { 'cache-control': 'no-cache' } });
  },
);

it('compresses files, and lets only those with hashed names be kept', async () => {
  const { app } = await setUp();
  const reply = await app.inject({ url: BUNDLE, headers: { 'accept-encoding': 'gzip' } });
  expect(gunzipSync(reply.rawPayload).toString()).toBe(SCRIPT);
  expect(reply.headers['cache-control']).toBe('public, max-age=31536000, immutable');
  expect((await app.inject('/favicon.ico')).headers['cache-control']).toBe('no-cache');
});

it('answers anything else with a JSON 404', async () => {
  const { app } = await setUp();
  for (const request of [
    { url: '/_expo/static/js/web/gone.js' },
    { url: '/history', headers: { accept: 'application/json' } },
    { url: '/history', method: 'POST' as const, headers: browser },
    { url: '/..%2foutside.txt' },
  ]) {
    const reply = await app.inject(request);
    expect([reply.statusCode, reply.json().code]).toEqual([404, 'not_found']);
  }
});

it('lets a page on another origin call the API and read its errors', async () => {
  const { app } = await setUp();
  const origin = 'http://localhost:8081';
  const asks = { 'access-control-request-method': 'PUT', 'access-control-request-headers': 'authorization' };
  const preflight = await app.inject({ method: 'OPTIONS', url: '/sync', headers: { origin, ...asks } });
  expect(preflight.headers).toMatchObject({
    'access-control-allow-origin': '*',
    'access-control-allow-methods': expect.stringContaining('PUT'),
    'access-control-allow-headers': 'authorization',
  });
  expect(await app.inject({ url: '/sync', headers: { origin } })).toMatchObject({
    statusCode: 401,
    headers: { 'access-control-allow-origin': '*', 'access-control-expose-headers': 'retry-after, potty-position' },
  });
});

it('compresses a large sync reply, and lets no cache keep it', async () => {
  const server = await setUp();
  const { sam, dogId } = await household(server);
  await sam.uploadAll(Array.from({ length: 50 }, () => sam.entry(dogId)));
  const headers = { authorization: `Bearer ${sam.token}`, 'accept-encoding': 'gzip' };
  const reply = await server.app.inject({ url: '/sync', headers });
  expect(JSON.parse(gunzipSync(reply.rawPayload).toString())).toEqual(await sam.sync());
  expect(reply.headers['cache-control']).toBe('no-store');
});
