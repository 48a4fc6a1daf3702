import { button, expect, openTab } from './world';

export const memberRows = (page) => page.getByTestId('member-row');
export const answer = (page, name) => button(page.getByRole('dialog'), name).click();

/** Opens a screen from the Family tab. */
export async function open(page, screen) {
  await openTab(page, 'Family');
  await page.getByRole('button', { name: new RegExp(`^${screen}`) }).click();
  await expect(page.getByRole('heading', { name: screen })).toBeVisible();
}
