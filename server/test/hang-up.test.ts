import { expect, test, vi } from 'vitest';
import { household } from './api-client';
import { eventually, startServer } from './test-server';

test('a phone that hangs up before a long reply is not logged as a fault of the server', async () => {
  const write = vi.fn();
  const server = await startServer({ memory: true }, { logger: { level: 'warn', stream: { write } } });
  const { sam, dogId } = await household(server);
  const body = JSON.stringify({ entries: Array.from({ length: 500 }, () => sam.entry(dogId)) });
  const headers = { authorization: `Bearer ${sam.token}`, 'content-type': 'application/json' };
  const url = await server.listen();
  server.app.server.once('request', ({ socket }, response) => response.once('pipe', () => socket.destroy()));

  await expect(fetch(`${url}/entries/batch`, { method: 'POST', headers, body })).rejects.toThrow();
  // The compression library notes the hang-up itself.
  await eventually(() => expect(write.mock.calls.join()).toContain('"msg":"premature close"'));
  expect((await sam.sync()).entries).toHaveLength(500);
  expect(write.mock.calls.join()).not.toContain('Something went wrong');
});
