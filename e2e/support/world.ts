import { test as base, expect } from '@playwright/test';
import { givePatientFinger } from './patient-finger';
import { seedFamily } from './seed-family';
import { TestServer } from './test-server';

/** Longer than the app waits for a paint. */
const AFTER_PAINT = 100;

/** A 24-hour phone. */
const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true, locale: 'en-GB' };

/** Where it is now between 12:00 and 13:00. These zones' names have the offset's sign reversed. */
function zoneAtMidday() {
  const hoursBehind = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehind < 0 ? '' : '+'}${hoursBehind}`;
}

/** A server and the phones that use it. */
class World {
  server = new TestServer();
  contexts = [];
  /** Uncaught errors and requests to other hosts. Any of them fails the test. */
  faults = [];
  timeIsSet = false;
  /** Home differs by day and by night, so a test that sets no time always runs at midday. */
  timezoneId = zoneAtMidday();

  constructor(browser) {
    this.browser = browser;
  }

  /** A fresh install. `options` are Playwright's context options, plus `token`, `path` and `prepare(context)`. */
  async phone({ token, path = '/', prepare, ...options } = {}) {
    const localStorage = token ? [{ name: 'puppy-potty-log/token', value: token }] : [];
    const storageState = { cookies: [], origins: [{ origin: this.server.url, localStorage }] };
    const settings = { ...PHONE, timezoneId: this.timezoneId, baseURL: this.server.url, storageState };
    const context = await this.browser.newContext({ ...settings, ...options });
    this.contexts.push(context);
    context.on('weberror', (fault) => this.faults.push(String(fault.error().stack)));
    context.on('request', (request) => {
      const url = request.url();
      if (url.startsWith('http') && !url.startsWith(this.server.url)) this.faults.push(`Request to ${url}`);
    });
    if (this.timeIsSet) await context.clock.install({ time: this.server.now() });
    await prepare?.(context);
    const page = await context.newPage();
    await givePatientFinger(page);
    await page.goto(path);
    return page;
  }

  /** A family made through the API, with no phone open yet. */
  seedFamily(people) {
    return seedFamily(this.server, people);
  }

  /** A family with each member's phone open on Home. Other options go to every phone. */
  async family({ members, dogs, entries = [], ...options } = {}) {
    const family = await this.seedFamily({ members, dogs });
    await family.addEntries(entries);
    const phones = await Promise.all(family.tokens.map((token) => this.phone({ token, ...options })));
    for (const page of phones) await expect(page.getByTestId('log-grid')).toBeVisible({ timeout: 30_000 });
    return { ...family, phones };
  }

  /** Moves the server's clock and every phone's, firing the timers that come due. Call it first before any phone opens. */
  async setTime(time) {
    const jump = new Date(time).getTime() - this.server.now();
    if (!this.timeIsSet && this.contexts.length > 0) throw new Error('Set the time before opening a phone');
    this.timeIsSet = true;
    // So that '2026-06-10T10:00Z' shows as 10:00.
    this.timezoneId = 'UTC';
    // A request answered between the two moves would make a phone correct its clock.
    let release;
    this.server.gate = new Promise((resolve) => (release = resolve));
    for (const { clock } of this.contexts) {
      // What waits for the paint, such as setting a reminder, happens before the time passes, as it would in life.
      await clock.runFor(AFTER_PAINT);
      await (jump > AFTER_PAINT ? clock.fastForward(jump - AFTER_PAINT) : clock.setSystemTime(time));
    }
    this.server.clockOffset += jump;
    release();
  }

  advance(minutes) {
    return this.setTime(this.server.now() + minutes * 60_000);
  }
}

export const test = base.extend({
  world: async ({ browser }, use) => {
    const world = new World(browser);
    await world.server.start();
    await use(world);
    await Promise.all(world.contexts.map((context) => context.close()));
    await world.server.stop();
    await world.server.database.close();
    expect(world.faults).toEqual([]);
  },
});

export { expect };

export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const openTab = (page, name) => page.getByRole('tab', { name }).click();
export const feedRows = (page) => page.getByTestId('feed-row');
