import { createServer } from 'node:net';
import { expect, onTestFinished, test, vi } from 'vitest';
import { buildServer } from '../../../../server/src/app';
import { eventually } from '../../../../server/test/test-server';
import { startFamily } from '../../../test/test-world';
import { backOff } from './back-off';
import { connectHub } from './hub';

vi.mock('./back-off', () => ({ backOff: vi.fn() }));

/**
 * Lee's hub. Its address is a relay that this test holds throughout, so that no other program can take the port
 * while the server behind it is down.
 */
async function setUp(wait = 20) {
  vi.mocked(backOff).mockReset().mockReturnValue(wait);
  const { world, sam, lee } = await startFamily();
  let server = null;
  const relay = createServer((socket) => (server ? server.server.emit('connection', socket) : socket.destroy()));
  await new Promise((listening) => relay.listen(0, '127.0.0.1', listening));
  const news = vi.fn();
  const hub = connectHub(
    `http://127.0.0.1:${relay.address().port}`,
    async () => (await lee.openApi()).newHubTicket(),
    news,
  );

  async function start() {
    const app = await buildServer({ database: world.database, now: () => world.time });
    await app.listen({ port: 0, host: '127.0.0.1' });
    server = app;
  }
  async function stop() {
    const app = server;
    server = null;
    await app?.close();
  }
  onTestFinished(async () => {
    hub.close();
    await stop();
    relay.close();
  });
  const heard = (times) => eventually(() => expect(news).toHaveBeenCalledTimes(times));
  const failed = (times) => eventually(() => expect(backOff).toHaveBeenCalledWith(times - 1));
  return { sam, lee, hub, news, start, stop, heard, failed };
}

test('it outlasts failed first tries and a restart, with news on each connect, loss and change', async () => {
  const { sam, hub, news, start, stop, heard, failed } = await setUp();
  await failed(6);
  expect(news).not.toHaveBeenCalled();
  await start();
  await heard(1);
  expect(hub.isConnected()).toBe(true);
  await stop();
  await heard(2);
  expect(hub.isConnected()).toBe(false);
  await start();
  await heard(3);
  await sam.tap('meal');
  await sam.sync.now();
  await heard(4);
});

test('it can be told to skip the wait', async () => {
  const { hub, start, heard, failed } = await setUp(3_600_000);
  await failed(1);
  await start();
  hub.connectNow();
  await heard(1);
});

test('a removed member hears of it at once, and is not let back in', async () => {
  const { sam, lee, news, start, heard, failed } = await setUp();
  await start();
  await heard(1);
  vi.mocked(backOff).mockClear();
  await sam.account.removeMember(lee.state.membership.memberId);
  await failed(3);
  expect(news).toHaveBeenCalledTimes(2);
});
