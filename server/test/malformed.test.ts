import { randomUUID } from 'node:crypto';
import { errorReply } from '@potty/core/api';
import { MINUTE } from '@potty/core/time';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { household, type Method, type Reply } from './api-client';
import { onBothDatabases } from './engines';
import { startServer } from './test-server';

const awkwardValue = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'binary' }),
  fc.constantFrom('\u0000', 'a\u0000b', '\ud800', 'x'.repeat(100_000), 'a' + '\u0301\u0323'.repeat(100_000)),
  fc.constantFrom(2 ** 31, -(2 ** 31), 2 ** 53, 1e308, 0.5, { toString: 1 }, { length: 1e9 }),
  fc.constantFrom('0000-01-01', '9999-12-31', '0000-01-01T00:00:00+23:59', '9999-12-31T23:59:59.999999999-23:59'),
);
const awkwardBody = fc.oneof(
  fc.json(),
  fc.string({ unit: 'binary' }),
  fc.constantFrom(
    '['.repeat(400_000) + ']'.repeat(400_000),
    `{"entries":[${'{"id":'.repeat(100_000)}1${'}'.repeat(100_000)}]}`,
    `{"entries":[${'0,'.repeat(400_000)}0]}`,
    '{"__proto__":{"displayName":"Sam"},"constructor":{"prototype":{"entries":[]}}}',
    `"${'x'.repeat(2_000_000)}"`,
  ),
);

function expectClearAnswer({ status, body }: Reply) {
  expect(status, JSON.stringify(body)).toBeLessThan(500);
  if (status >= 400) expect(errorReply.parse(body).message).toMatch(/^.{5,200}$/);
}

onBothDatabases((newStorage) => {
  async function setUp() {
    const server = await startServer(await newStorage());
    const { sam, dogId } = await household(server);
    const writes = (): [Method, string, Record<string, unknown>][] => [
      ['POST', '/families', { displayName: 'Sam' }],
      ['POST', '/families/join', { code: sam.code, displayName: 'Sam' }],
      ['PATCH', `/members/${sam.memberId}`, { displayName: 'Sam' }],
      ['PUT', sam.path(`dogs/${randomUUID()}`), sam.dog({ createdAt: undefined })],
      ['PUT', sam.path(`spots/${randomUUID()}`), sam.spot()],
      ['POST', '/entries/batch', sam.entry(dogId, { firstLoggedBy: undefined })],
    ];
    return { server, sam, writes, anyWrite: fc.nat(writes().length - 1) };
  }

  it('answers a valid body with one field spoiled, and stores nothing that the app cannot read', async () => {
    const { server, sam, writes, anyWrite } = await setUp();
    const property = fc.asyncProperty(anyWrite, fc.nat(), awkwardValue, async (index, field, value) => {
      server.clock.time += MINUTE;
      const [method, url, valid] = writes()[index]!;
      const fields = Object.keys(valid);
      const body = { ...valid, [fields[field % fields.length]!]: value };
      expectClearAnswer(await sam.call(method, url, url === '/entries/batch' ? { entries: [body] } : body));
    });
    await fc.assert(property, { seed: 1, numRuns: 1000 });
    expect((await sam.sync()).entries.length).toBeGreaterThan(0);
  });

  it('refuses malformed, oversized and deeply nested bodies, and changes nothing', async () => {
    const { server, sam, writes, anyWrite } = await setUp();
    const before = await server.dump();
    const type = fc.constantFrom('application/json', 'text/plain', 'application/json; charset=utf-16', ';;', '');
    const property = fc.asyncProperty(anyWrite, awkwardBody, type, async (index, body, contentType) => {
      const [method, url] = writes()[index]!;
      const headers = { authorization: `Bearer ${sam.token}`, 'content-type': contentType };
      expectClearAnswer(await server.send({ method, url, headers, body }));
    });
    await fc.assert(property, { seed: 1, numRuns: 200 });
    expect(await server.dump()).toBe(before);
  });

  it('says that a body is missing', async () => {
    const { sam, writes } = await setUp();
    for (const [method, url] of writes()) {
      expect((await sam.call(method, url)).body).toEqual({
        code: 'invalid',
        message: 'The body must be a JSON object',
      });
    }
  });

  it('answers odd addresses', async () => {
    const { sam } = await setUp();
    const base = fc.constantFrom('/', '/members/', '/families/', sam.path('dogs/'), sam.path('spots/'), '/sync?since=');
    const rest = fc.oneof(
      fc.webSegment(),
      fc.constantFrom('%00', '%', '%ff', '..%2f..', 'x'.repeat(5000), '1&since=2', '%00/dogs', '__proto__'),
    );
    const method = fc.constantFrom<Method>('GET', 'POST', 'PUT', 'PATCH', 'DELETE');
    const property = fc.asyncProperty(method, base, rest, async (verb, start, end) => {
      const reply = await sam.call(verb, start + end);
      expect(reply.status).toBeGreaterThanOrEqual(400);
      expectClearAnswer(reply);
    });
    await fc.assert(property, { seed: 1, numRuns: 400 });
  });
});
