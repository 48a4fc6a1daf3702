import { randomUUID } from 'node:crypto';
import { test as base, expect } from '@playwright/test';
import { givePatientFinger } from './patient-finger';
import { TestServer } from './test-server';

/** Longer than the app waits for a paint. */
const AFTER_PAINT = 100;
const DOG_COLORS = ['#147AA3', '#8659C4', '#BC5514', '#35804F', '#C4407F'];

/** A 24-hour phone in UTC, so that `world.setTime('2026-06-10T10:00Z')` shows as 10:00. */
const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true, locale: 'en-GB', timezoneId: 'UTC' };

/** A server and the phones that use it. */
class World {
  server = new TestServer();
  contexts = [];
  /** Uncaught errors and requests to other hosts. Any of them fails the test. */
  faults = [];
  timeIsSet = false;

  constructor(browser) {
    this.browser = browser;
  }

  /** A fresh install. `options` are Playwright's context options, plus `token`, `path` and `prepare(context)`. */
  async phone({ token, path = '/', prepare, ...options } = {}) {
    const localStorage = token ? [{ name: 'puppy-potty-log/token', value: token }] : [];
    const storageState = { cookies: [], origins: [{ origin: this.server.url, localStorage }] };
    const context = await this.browser.newContext({ ...PHONE, baseURL: this.server.url, storageState, ...options });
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
  async seedFamily({ members = ['Sam'], dogs = ['Biscuit'] } = {}) {
    const { server } = this;
    const tokens = members.map(() => randomUUID());
    const { family } = await server.call(tokens[0], 'POST', '/families', { displayName: members[0] });
    for (const [i, displayName] of members.entries()) {
      if (i > 0) await server.call(tokens[i], 'POST', '/families/join', { code: family.code, displayName });
    }
    const dogIds = dogs.map(() => randomUUID());
    for (const [i, name] of dogs.entries()) {
      const time = new Date(server.now() - 1000 + i).toISOString();
      const dog = { name, color: DOG_COLORS[i % DOG_COLORS.length], createdAt: time, updatedAt: time };
      await server.call(tokens[0], 'PUT', `/families/${family.id}/dogs/${dogIds[i]}`, dog);
    }
    const { spots } = await server.call(tokens[0], 'GET', '/sync');

    /** Uploads `{ type, at, dog = 0, by = 0, spot, note }` entries; naming a spot makes one an accident. */
    const addEntries = async (entries) => {
      for (const [member, token] of tokens.entries()) {
        const uploads = entries
          .filter(({ by = 0 }) => by === member)
          .map(({ type, at, dog = 0, spot, note }) => ({
            id: randomUUID(),
            dogId: dogIds[dog],
            type,
            outcome: spot ? 'accident' : ['pee', 'poop'].includes(type) ? 'outside' : 'none',
            spotId: spots.find(({ name }) => name === spot)?.id,
            note,
            occurredAt: new Date(at).toISOString(),
            updatedAt: new Date(at).toISOString(),
          }));
        while (uploads.length > 0) {
          const { results } = await server.call(token, 'POST', '/entries/batch', { entries: uploads.splice(0, 500) });
          expect(results.filter(({ status }) => status !== 'saved')).toEqual([]);
        }
      }
    };
    /** The live entries among the server's first 1,000, oldest first. */
    const serverEntries = async () => {
      const { entries } = await server.call(tokens[0], 'GET', '/sync');
      return entries.filter((entry) => !entry.deleted).sort((a, b) => a.occurredAt.localeCompare(b.occurredAt));
    };
    return { ...family, tokens, dogIds, addEntries, serverEntries };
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
