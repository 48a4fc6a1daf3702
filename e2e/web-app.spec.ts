import { cpSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { button, expect, openTab, test } from './support/world';

/** Serves a copy of the build in which, as after a release, the page is new and no script keeps its address. */
async function releaseNextBuild({ server }, folder) {
  cpSync(server.webRoot, folder, { recursive: true });
  renameSync(join(folder, '_expo/static'), join(folder, '_expo/next'));
  for (const name of readdirSync(folder, { recursive: true })) {
    const file = join(folder, name);
    if (name.endsWith('.gz')) rmSync(file);
    if (!/\.(js|html)$/.test(name)) continue;
    const text = readFileSync(file, 'utf8').replaceAll('/_expo/static/', '/_expo/next/');
    writeFileSync(file, text.replace('<title>', '<title>Next ').replace('= {"id":"', '= {"id":"next-'));
  }
  await server.stop();
  server.webRoot = folder;
  await server.start();
}

async function workerIsSettled(page) {
  const state = await page.evaluate(async () => {
    const { installing, waiting, active } = await (await navigator.serviceWorker.ready).update();
    return (installing ?? waiting ?? active).state;
  });
  if (state === 'installed') {
    // Chromium may hand over only once the old worker is stopped as idle, which a test cannot wait for.
    const browser = await page.context().newCDPSession(page);
    await browser.send('ServiceWorker.enable');
    await browser.send('ServiceWorker.stopAllWorkers');
  }
  return state === 'activated';
}

test('a reload moves one tab to the new build, while an old tab still opens its later screens', async ({ world }) => {
  const [oldTab] = (await world.family()).phones;
  await expect.poll(() => workerIsSettled(oldTab)).toBe(true);
  const context = oldTab.context();
  const tab = await context.newPage();
  await tab.goto('/');
  await releaseNextBuild(world, test.info().outputPath('next-build'));

  await tab.reload();
  await expect(tab).toHaveTitle(/^Next /);
  await expect(tab.getByTestId('log-grid')).toBeVisible();
  await expect.poll(() => workerIsSettled(tab)).toBe(true);

  await world.server.stop();
  await tab.reload();
  await expect(tab).toHaveTitle(/^Next /);
  await openTab(oldTab, 'Family');
  await oldTab.getByText('Family & Code').click();
  await expect(button(oldTab, 'Copy code')).toBeVisible();

  await Promise.all([oldTab.close(), tab.close()]);
  const onlyTab = await context.newPage();
  await onlyTab.goto('/');
  await expect.poll(() => onlyTab.evaluate(() => caches.keys())).toEqual([expect.stringMatching(/^next-/)]);
});

test('the page installs to a home screen, with icons of the sizes that it states', async ({ world }) => {
  const page = await world.phone();
  const browser = await page.context().newCDPSession(page);
  const { errors, data } = await browser.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  const { display, icons } = JSON.parse(data);
  expect(display).toBe('standalone');
  expect(icons.map(({ sizes }) => sizes)).toEqual(expect.arrayContaining(['192x192', '512x512']));
  for (const { src, sizes } of icons) {
    const actual = await page.evaluate(async (path) => {
      const { width, height } = await createImageBitmap(await (await fetch(path)).blob());
      return `${width}x${height}`;
    }, src);
    expect(actual).toBe(sizes);
  }
});

test('the page does not load the script that only later screens share', async ({ world }) => {
  const html = await (await fetch(world.server.url)).text();
  expect(html).toMatch(/<link rel="shared-script" href="[^"]*__common/);
  expect(html).not.toMatch(/<script[^>]*__common/);
});

test('a sitter with no app opens the invite link in a browser, and finds the code filled in', async ({ world }) => {
  const { code, phones } = await world.family({ permissions: ['clipboard-read', 'clipboard-write'] });
  const [sam] = phones;
  await sam.goto('/family-code');
  await button(sam, 'Share invite link').click();
  await expect(button(sam, 'Link copied')).toBeVisible();
  const link = await sam.evaluate(() => navigator.clipboard.readText());
  expect(link).toBe(`${world.server.url}/join?code=${code}`);

  const sitter = await world.phone({ path: link });
  await expect(sitter.getByLabel('Family code')).toHaveValue(code);
});

test("a phone's browser, whose pages may not show notifications, rings through the worker", async ({ world }) => {
  const prepare = async (context) => {
    await context.addInitScript(() => {
      window.Notification = new Proxy(Notification, {
        construct() {
          throw new TypeError('Illegal constructor. Use ServiceWorkerRegistration.showNotification() instead.');
        },
      });
    });
  };
  await world.setTime('2026-06-10T10:30Z');
  const entries = [{ type: 'pee', dog: 1, at: '2026-06-10T10:00Z' }];
  const [sam] = (await world.family({ dogs: ['Biscuit', 'Juno'], entries, prepare, permissions: ['notifications'] }))
    .phones;
  await expect.poll(() => workerIsSettled(sam)).toBe(true);
  const [worker] = sam.context().serviceWorkers();
  const shown = () => worker.evaluate(async () => (await self.registration.getNotifications()).map(({ body }) => body));

  await world.setTime('2026-06-10T11:00:30Z');
  await expect.poll(shown).toEqual([expect.stringContaining('Juno may need to go out')]);
  await worker.evaluate(async () => {
    const [notification] = await self.registration.getNotifications();
    self.dispatchEvent(
      Object.assign(new Event('notificationclick'), { notification, waitUntil: (work) => work.catch(() => {}) }),
    );
  });
  await expect(sam.getByTestId('hero')).toContainText('Time to go out');
  await expect.poll(shown).toEqual([]);
});
