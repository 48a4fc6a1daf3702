import { button, expect, feedRows, test } from './support/world';

/** The spec's promise for another phone's entry. */
const LIVE = { timeout: 10_000 };
const members = ['Sam', 'Lee'];

test('a tap reaches the other phone where WebSockets are blocked', async ({ world }) => {
  const addresses = [];
  world.server.app.server.removeAllListeners('upgrade').on('upgrade', ({ url }, socket) => {
    addresses.push(url);
    socket.destroy();
  });
  const { phones, tokens } = await world.family({ members });
  await expect.poll(() => addresses.length).toBeGreaterThan(1);
  await button(phones[1], 'Pee outside').click();
  await expect(feedRows(phones[0])).toContainText(['by Lee'], LIVE);
  for (const token of tokens) expect(addresses.join()).not.toContain(token);
});

test('a tap gets past an upload and a sync that hang for good', async ({ world }) => {
  const [sam, lee] = (await world.family({ members })).phones;
  const toHang = ['/entries/batch', '/sync', '/sync'];
  world.server.intercept = ({ url }) => url.startsWith(toHang[0]) && toHang.shift() && 'hang';
  await button(lee, 'Pee outside').click();
  await expect.poll(() => toHang, LIVE).toEqual([]);
  await expect(feedRows(sam)).toContainText(['by Lee'], LIVE);
  await expect(feedRows(lee)).not.toContainText('Pending', LIVE);
});
