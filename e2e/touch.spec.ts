import { at, finishSheet, sheet, SMALL_PHONE, toast } from './support/home';
import { middleOf, stopPhone, TIME_TO_SEE } from './support/stopped-phone';
import { button, expect, feedRows, test } from './support/world';

/** Returns `touch(type, ...offsets)`, with each finger that far below the middle of the button. */
async function fingerOn(page, name) {
  const devtools = await page.context().newCDPSession(page);
  const { x, y, width, height } = await button(page, name).boundingBox();
  const pointAt = (offset) => ({ x: x + width / 2, y: y + height / 2 + offset });
  return (type, ...offsets) => devtools.send('Input.dispatchTouchEvent', { type, touchPoints: offsets.map(pointAt) });
}

test.beforeEach(({ world }) => world.setTime(at('10:00')));

test('a finger that scrolls from a button logs nothing', async ({ world }) => {
  const [sam] = (await world.family()).phones;
  const touch = await fingerOn(sam, 'Meal');
  await touch('touchStart', 0);
  await touch('touchMove', -80);
  await touch('touchEnd');
  await button(sam, 'Water').tap();
  await expect(feedRows(sam)).toHaveText([/Water/]);
});

test('a finger lifted after a hold does not press the time that slid under it', async ({ world }) => {
  const [sam] = (await world.family({ viewport: SMALL_PHONE })).phones;
  const touch = await fingerOn(sam, 'Wake-up');
  await touch('touchStart', 0);
  // This waits for the sheet to stop moving.
  await button(sam, '10 min ago').scrollIntoViewIfNeeded();
  await expect(button(sam, 'Now')).toBeInViewport({ ratio: 1 });
  await touch('touchEnd');
  await finishSheet(sam, '30 min ago');
  await expect(feedRows(sam)).toHaveText([/09:30.*Wake-up/]);
});

test('a finger on Undo, a feed row or a tab acts once, and presses nothing that takes its place', async ({ world }) => {
  const [sam] = (await world.family({ entries: [{ type: 'meal', at: at('09:00') }] })).phones;
  await button(sam, 'Water').tap();
  await button(sam, 'Undo').tap();
  await expect(toast(sam)).toContainText('Undone');
  await expect(feedRows(sam)).toHaveText([/Meal/]);
  await feedRows(sam).tap();
  await expect(sam.getByRole('radio', { name: 'Meal' })).toBeChecked();
  await button(sam, 'Back').tap();
  await sam.getByRole('tab', { name: 'History' }).tap();
  await expect(sam.getByTestId('history-row')).toHaveText([/Meal/]);
});

/** Sam's clock stands still; Lee's runs. */
async function stoppedFamily(world, options) {
  const { phones, ...family } = await world.family({ serviceWorkers: 'block', ...options });
  const stopped = await stopPhone(phones[0], world.server.now() + 20_000);
  const waitFor = (locator) =>
    expect(async () => {
      await stopped.wait(TIME_TO_SEE);
      await expect(locator).toBeInViewport({ ratio: 1, timeout: 200 });
    }).toPass();
  const touch = async (name, gaps) => {
    await waitFor(button(phones[0], name));
    await stopped.wait(TIME_TO_SEE);
    await stopped.touch(await middleOf(button(phones[0], name)), gaps);
  };
  return { ...family, sam: phones[0], lee: phones[1], stopped, waitFor, touch };
}

test('double taps through the sheets choose each thing once', async ({ world }) => {
  const { sam, touch, waitFor, serverEntries, dogIds } = await stoppedFamily(world, { dogs: ['Biscuit', 'Juno'] });
  const spots = sheet(sam).getByRole('button', { name: /^Remove/ });
  for (const name of ['Pee accident', 'Edit spots', 'Remove Bedroom']) await touch(name, [200]);
  await expect(spots).toHaveText(['Living room', 'Entryway', 'Kitchen']);
  await touch('Undo', [200]);
  await expect(spots).toHaveText(['Living room', 'Bedroom', 'Entryway', 'Kitchen']);
  for (const name of ['Done', 'Bedroom', 'Earlier', '10 min ago', 'Earlier', 'Juno']) await touch(name, [200]);
  await waitFor(toast(sam).getByText('Juno'));
  await expect
    .poll(serverEntries)
    .toMatchObject([{ dogId: dogIds[1], outcome: 'accident', occurredAt: expect.stringMatching(/T09:5[01]/) }]);
});

test('a button that another phone has just turned ignores a finger, but not a key', async ({ world }) => {
  const { sam, lee, stopped } = await stoppedFamily(world, { members: ['Sam', 'Lee'] });
  await button(lee, 'Nap start').tap();
  await stopped.touch(await middleOf(button(sam, 'Nap end')));
  await stopped.wait(10);
  await stopped.touch(await middleOf(button(sam, 'Water')));
  await expect(feedRows(sam).filter({ hasText: 'Water' })).toHaveCount(1);
  await expect(feedRows(sam).filter({ hasText: 'Nap' })).toHaveText([/Nap start/]);
  await button(sam, 'Nap end').press('Enter');
  await expect(button(sam, 'Nap start')).toBeVisible();
});

test('two buttons that stay in place count at any speed', async ({ world }) => {
  const { sam, stopped } = await stoppedFamily(world);
  for (const name of ['Pee outside', 'Poop outside']) await stopped.touch(await middleOf(button(sam, name)));
  await expect(feedRows(sam)).toHaveText([/Poop outside/, /Pee outside/]);
});
