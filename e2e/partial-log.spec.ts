import { button, expect, openTab, test } from './support/world';

const gap = (page) => page.getByTestId('log-gap').filter({ visible: true });
const shareSheet = (context) =>
  context.addInitScript(() => (navigator.share = async ({ text }) => void (window.shared = text)));

async function expectEveryScreenToSay(page, words) {
  await openTab(page, 'History');
  await expect(gap(page)).toContainText(words);
  await button(page, 'Share today').click();
  await expect.poll(() => page.evaluate(() => window.shared ?? '')).toContain(words);
  await openTab(page, 'Insights');
  await expect(page.getByRole('main').filter({ hasText: 'Accident Map' }).getByTestId('log-gap')).toContainText(words);
  await page.getByRole('button', { name: /^Export/ }).click();
  await button(page, 'Subscribe').click();
  await expect(page.getByRole('main').filter({ hasText: 'Export CSV' }).getByTestId('log-gap')).toContainText(words);
}

test('after a day offline, the records say since when entries may be missing', async ({ world }) => {
  await world.setTime('2026-06-10T12:00Z');
  const [sam] = (await world.family({ prepare: shareSheet })).phones;
  await sam.evaluate(() => navigator.serviceWorker.ready);
  await sam.reload();
  await openTab(sam, 'History');
  await expect(sam.getByText('Everything your family logs')).toBeVisible();
  await expect(gap(sam)).toHaveCount(0);
  await sam.context().setOffline(true);
  await world.advance(24 * 60);
  await expectEveryScreenToSay(sam, 'Entries may be missing: this phone has not synced since Wed, Jun 10, 12:00.');
  await sam.context().setOffline(false);
  await world.advance(1);
  await expect(gap(sam)).toHaveCount(0);
});

test('during a first sync, the records say that the log is not whole yet', async ({ world }) => {
  const entries = Array.from({ length: 1100 }, (_, i) => ({ type: 'water', at: Date.now() - (i + 1) * 60_000 }));
  let sendTheRest;
  const held = new Promise((resolve) => (sendTheRest = resolve));
  const prepare = async (context) => {
    await shareSheet(context);
    await context.route(/\/sync\?.*since=/, (route) => held.then(() => route.continue()));
  };
  const [sam] = (await world.family({ entries, prepare, serviceWorkers: 'block' })).phones;
  await expectEveryScreenToSay(sam, 'this phone does not have the whole log yet');
  sendTheRest();
  await expect(sam.getByText('1,100 entries on these days')).toBeVisible();
  await expect(gap(sam)).toHaveCount(0);
});
