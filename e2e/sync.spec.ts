import { finishSheet, hero, pressQuickly } from './support/home';
import { button, expect, feedRows, test } from './support/world';

const both = { members: ['Sam', 'Lee'] };
/** A meal after the pee would bring up an offer, which comes before the offline notice. */
const THREE = ['Pee outside', 'Walk', 'Water'];
const storedForOffline = (page) => page.evaluate(() => navigator.serviceWorker.ready.then(() => true));

async function logThree(page) {
  for (const [i, label] of THREE.entries()) {
    await button(page, label).click();
    await expect(feedRows(page)).toHaveCount(i + 1);
  }
}

async function expectThreeSynced(pages) {
  for (const page of pages) {
    await expect(feedRows(page)).toHaveText([/Water.*by Sam$/, /Walk.*by Sam$/, /Pee outside.*by Sam$/], {
      timeout: 20_000,
    });
    await expect(page.getByTestId('offline-notice')).toBeHidden();
  }
}

test('Acceptance check 9: offline logging', async ({ world }) => {
  const [sam, lee] = (await world.family(both)).phones;
  await sam.context().setOffline(true);
  await logThree(sam);
  await expect(feedRows(sam)).toHaveText([/Pending/, /Pending/, /Pending/]);
  await expect(sam.getByTestId('offline-notice')).toHaveText('Offline · 3 waiting to sync');
  await expect(feedRows(lee)).toHaveCount(0);
  await sam.context().setOffline(false);
  await expectThreeSynced([sam, lee]);
});

test('with the server down, Home opens and logs, and entries outlive a reload with their times', async ({ world }) => {
  const { phones, serverEntries } = await world.family(both);
  const [sam, lee] = phones;
  await storedForOffline(sam);
  await world.server.stop();
  await sam.reload();
  await logThree(sam);
  const loggedBy = new Date().toISOString();
  await sam.reload();
  await expect(feedRows(sam)).toHaveText([/Pending/, /Pending/, /Pending/]);
  await button(sam, 'Pee accident').click();
  await finishSheet(sam, 'Close');

  await world.server.start();
  await expectThreeSynced([sam, lee]);
  expect((await serverEntries()).map((entry) => entry.occurredAt < loggedBy)).toEqual([true, true, true]);
  // Lee's phone was left alone throughout, and is live again.
  await button(sam, 'Meal').click();
  await expect(feedRows(lee).first()).toContainText('Meal');
});

test('an entry that the server keeps refusing is marked failed, with the reason and Retry', async ({ world }) => {
  const [sam, lee] = (await world.family(both)).phones;
  const refusal = { status: 400, body: { code: 'invalid', message: 'Not today' } };
  world.server.intercept = ({ method }) => method === 'POST' && refusal;
  await button(sam, 'Meal').click();
  await expect(feedRows(sam)).toHaveText([/Meal.*Failed/], { timeout: 20_000 });
  await expect(sam.getByText('1 not synced: Not today')).toBeVisible();
  world.server.intercept = null;
  await button(sam, 'Retry').click();
  for (const page of [sam, lee]) await expect(feedRows(page)).toHaveText([/Meal.*by Sam$/]);
});

test("a proxy's 401 counts as offline and clears nothing", async ({ world }) => {
  const [sam] = (await world.family()).phones;
  world.server.intercept = ({ url }) => /sync|batch/.test(url) && { status: 401, body: { message: 'Log in' } };
  await logThree(sam);
  await expect(sam.getByTestId('offline-notice')).toContainText('3 waiting');
  world.server.intercept = null;
  await expectThreeSynced([sam]);
});

test("two tabs don't overwrite each other's entries", async ({ world }) => {
  const { phones, serverEntries } = await world.family();
  const [first] = phones;
  const second = await first.context().newPage();
  await second.goto('/');
  await expect(button(second, 'Meal')).toBeVisible();
  await first.context().setOffline(true);
  await Promise.all([pressQuickly(first, ['Meal', 'Water'], 0), pressQuickly(second, ['Walk', 'Both outside'], 0)]);
  for (const tab of [first, second]) await expect(feedRows(tab)).toHaveCount(4);

  await first.context().setOffline(false);
  for (const tab of [first, second]) await expect(feedRows(tab)).toHaveText(Array(4).fill(/by Sam$/));
  expect((await serverEntries()).map((entry) => entry.type).sort()).toEqual(['meal', 'pee', 'poop', 'walk', 'water']);
});

test('a damaged piece of storage is reported, and fetched again', async ({ world }) => {
  const [sam] = (await world.family()).phones;
  await logThree(sam);
  await expectThreeSynced([sam]);
  await sam.goto('/health');
  await sam.evaluate(async () => {
    const opening = indexedDB.open('puppy-potty-log');
    await new Promise((resolve) => (opening.onsuccess = resolve));
    const writing = opening.result.transaction('log', 'readwrite');
    writing.objectStore('log').put('[["cut sho', 'entries/0');
    await new Promise((resolve) => (writing.oncomplete = resolve));
  });
  await sam.goto('/');
  await expect(sam.getByText(/storage was damaged/)).toBeVisible();
  await expectThreeSynced([sam]);
});

test('a new member gets 50,000 entries with progress shown, and can log meanwhile', async ({ world }) => {
  test.slow();
  const { tokens, addEntries } = await world.seedFamily(both);
  const now = Date.now();
  await addEntries(Array.from({ length: 50_000 }, (_, i) => ({ type: 'pee', at: now - (50_000 - i) * 1_200_000 })));
  let release;
  const held = new Promise((resolve) => (release = resolve));
  let pages = 0;
  const prepare = (context) =>
    context.route(/\/sync\?since/, async (route) => {
      if (++pages > 1) await held;
      await route.continue();
    });
  const lee = await world.phone({ token: tokens[1], prepare, serviceWorkers: 'block' });

  await expect(lee.getByTestId('sync-progress')).toContainText(/[\d,]+ of 50,0\d\d entries/);
  await expect(hero(lee).getByRole('heading')).toHaveText(/^2\d min ago/);
  await button(lee, 'Meal').click();
  await expect(feedRows(lee).first()).toContainText('Meal');
  release();
  await expect(lee.getByTestId('sync-progress')).toBeHidden({ timeout: 120_000 });
  await expect(feedRows(lee).first()).toHaveText(/Meal.*by Lee$/);
});
