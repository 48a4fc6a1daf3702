import { sheet } from './support/home';
import { button, expect, test } from './support/world';

test('a keyboard opens a sheet, stays inside it, closes it and is back where it was', async ({ world }) => {
  const [sam] = (await world.family()).phones;
  // The second opening comes before another frame is ready.
  for (let opening = 0; opening < 2; opening++) {
    await button(sam, 'Pee accident').press('Enter');
    await expect(sheet(sam).locator(':focus')).toContainText('Where did it happen?');
    await expect(button(sheet(sam), 'Kitchen')).toBeInViewport();
    await expect(sam.locator('[inert]').getByTestId('log-grid')).toBeAttached();
    await sam.keyboard.press('Tab');
    await expect(button(sheet(sam), 'Close')).toBeFocused();
    await sam.keyboard.press('Escape');
    await expect(sheet(sam)).toBeHidden();
    await expect(button(sam, 'Pee accident')).toBeFocused();
  }
});
