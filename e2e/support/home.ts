import { button, expect } from './world';

export const SMALL_PHONE = { width: 375, height: 667 };

/** A time on the tests' day, ten seconds into the minute so that a slow start stays inside it. */
export const at = (time) => `2026-06-10T${time}:10Z`;

export const hero = (page) => page.getByTestId('hero');
export const namedDogs = (page) => page.getByTestId('named-dog');
export const toast = (page) => page.getByTestId('toast');
export const sheet = (page) => page.getByRole('dialog');
export const dogChoice = (page, name) => page.getByTestId('dog-switcher').getByRole('radio', { name });

export async function chooseDog(page, name) {
  await dogChoice(page, name).click();
  await expect(dogChoice(page, name)).toBeChecked();
}

export async function hold(page, name) {
  await button(page, name).hover();
  await page.mouse.down();
  await expect(sheet(page)).toBeVisible();
  await page.mouse.up();
}

/** Presses a sheet's last button, and waits for it to slide away. */
export async function finishSheet(page, name) {
  await button(sheet(page), name).click();
  await expect(sheet(page)).toBeHidden();
}

/** Presses buttons `gap` ms apart, which a test's own clicks are too slow and uneven to do. */
export function pressQuickly(page, names, gap) {
  return page.getByTestId('log-grid').evaluate(
    async (grid, [labels, wait]) => {
      const buttons = labels.map((label) => [...grid.querySelectorAll('button')].find((b) => b.textContent === label));
      for (const target of buttons) {
        target.click();
        if (wait) await new Promise((resolve) => setTimeout(resolve, wait));
      }
    },
    [names, gap],
  );
}

export const typeTime = (page, time) => page.getByLabel('Time', { exact: true }).fill(time);
