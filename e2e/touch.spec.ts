import { at, finishSheet, SMALL_PHONE, toast } from './support/home';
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
