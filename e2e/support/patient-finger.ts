/**
 * The app cancels a touch on a control that nobody could have seen yet, and Playwright is quicker than any eye. So a
 * locator's press that was cancelled is made again, as a person would. `page.touchscreen` and `page.mouse` stay raw.
 */
import { setTimeout as sleep } from 'node:timers/promises';

const PRESSES = ['click', 'tap', 'check', 'uncheck'];
const PAUSE = 150;
const MOST_TRIES = 8;

const taught = new WeakSet();

async function wasCancelled(page) {
  const take = () => window.clicks.splice(0).at(-1)?.defaultPrevented;
  // A press that left the page was not cancelled.
  return page.evaluate(take).catch(() => false);
}

async function letTimePass(page) {
  const clock = () => page.evaluate(() => performance.now());
  const before = await clock();
  await sleep(PAUSE);
  if ((await clock()) === before) await page.clock.runFor(PAUSE);
}

function patiently(press) {
  return async function (options) {
    for (let tries = 0; tries < MOST_TRIES; tries++) {
      // `check` throws when its click changes nothing.
      const failure = await press.call(this, options).catch((error) => error);
      if (!(await wasCancelled(this.page()))) {
        if (failure) throw failure;
        return;
      }
      await letTimePass(this.page());
    }
    throw new Error(`The app ignored ${MOST_TRIES} presses on ${this}`);
  };
}

/** Call before the page loads. */
export async function givePatientFinger(page) {
  await page.addInitScript(() => {
    window.clicks = [];
    addEventListener('pointerdown', () => (window.clicks = []), true);
    addEventListener('click', (click) => click.isTrusted && window.clicks.push(click), true);
  });
  const locators = Object.getPrototypeOf(page.locator('body'));
  if (taught.has(locators)) return;
  taught.add(locators);
  for (const name of PRESSES) locators[name] = patiently(locators[name]);
}
