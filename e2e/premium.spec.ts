import { button, expect, openTab, test } from './support/world';

const ads = (page) => page.getByTestId('ad-slot').filter({ visible: true });
const paywall = (page) => page.getByRole('heading', { name: 'Premium', level: 1 });

/** Tells the local store how to behave. */
function command(page, change) {
  return page.evaluate((change) => {
    const account = JSON.parse(localStorage.getItem('billing.local') ?? '{}');
    localStorage.setItem('billing.local', JSON.stringify({ ...account, ...change }));
  }, change);
}

test('subscribing from an ad charges nothing, returns to Home and ends the ads', async ({ world }) => {
  const [sam] = (await world.family()).phones;
  await openTab(sam, 'History');
  await expect(ads(sam)).toHaveCount(1);
  await openTab(sam, 'Home');
  await ads(sam).click();
  await expect(sam.getByText('nothing is charged')).toBeVisible();
  await button(sam, 'Subscribe').click();
  await expect(sam.getByTestId('log-grid')).toBeVisible();
  await expect(sam.getByTestId('ad-slot')).toHaveCount(0);
});

test('a cancelled or failed purchase says so, and Restore finds only a real subscription', async ({ world }) => {
  const [sam] = (await world.family()).phones;
  await sam.goto('/export');
  await expect(paywall(sam)).toBeVisible();
  await button(sam, 'Restore').click();
  await expect(sam.getByText('No active subscription was found')).toBeVisible();

  await command(sam, { mode: 'cancel' });
  await button(sam, 'Subscribe').click();
  await expect(sam.getByText('Purchase cancelled')).toBeVisible();
  await command(sam, { mode: 'fail' });
  await button(sam, 'Subscribe').click();
  await expect(sam.getByRole('alert')).toHaveText('The store is not available');

  await command(sam, { mode: 'approve', paidUntil: Date.now() + 86_400_000 });
  await button(sam, 'Restore').click();
  await expect(sam.getByRole('heading', { name: 'Export' })).toBeVisible();
});

test('Premium holds while the store is out of reach, and ends when it expires', async ({ world }) => {
  await world.setTime('2026-06-10T10:00Z');
  const [sam] = (await world.family()).phones;
  await ads(sam).click();
  await button(sam, 'Subscribe').click();
  await expect(sam.getByTestId('log-grid')).toBeVisible();
  await command(sam, { mode: 'fail' });
  await sam.goto('/export');
  await expect(sam.getByRole('heading', { name: 'Export' })).toBeVisible();

  for (const days of [15, 16]) await world.advance(days * 24 * 60);
  await expect(paywall(sam)).toBeVisible();
  await expect(sam.getByText('Ended on Jul 10, 2026')).toBeVisible();
});

test('after buying, a `next` that is not a screen of the app is ignored', async ({ world }) => {
  const [sam] = (await world.family()).phones;
  await sam.goto(`/paywall?next=${encodeURIComponent(`${world.server.url}/health`)}`);
  await button(sam, 'Subscribe').click();
  await expect(sam.getByTestId('log-grid')).toBeVisible();
});
