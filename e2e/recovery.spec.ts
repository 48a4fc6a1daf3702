import { answer, memberRows, open } from './support/family';
import { button, expect, feedRows, test } from './support/world';

test('a creator who lost their phone opens their link, and is themselves again', async ({ world }) => {
  const entries = [{ type: 'pee', at: Date.now() - 60_000 }];
  const family = await world.seedFamily({ members: ['Sam', 'Lee'] });
  await family.addEntries(entries);
  const lost = await world.phone({ token: family.tokens[0] });
  await open(lost, 'Settings');
  await lost.getByRole('button', { name: /^Recovery link/ }).click();
  await button(lost, 'Make link').click();
  const link = await lost.getByTestId('recovery-link').innerText();

  const loggable = [];
  world.server.intercept = ({ url, rawHeaders }) => void loggable.push(url, ...rawHeaders);
  const found = await world.phone({ path: link });
  await expect(button(found, 'Open in the app')).toBeVisible();
  await found.reload();
  await button(found, 'Use the link here').click();
  await expect(found.getByText('Welcome back, Sam')).toBeVisible();
  await button(found, 'Make a new link').click();
  await expect(button(found, 'Make link')).toBeVisible();
  await button(found, 'Back').click();
  await expect(feedRows(found)).toContainText(['by Sam']);
  await open(found, 'Family & Code');
  await expect(memberRows(found)).toHaveText([/Sam.*You · Creator/, /Lee/]);

  await expect(lost.getByText('recovery link was used on another phone')).toBeVisible();
  expect(loggable).toContain('/families/recover');
  expect([...loggable, found.url()].join()).not.toContain(link.split('#')[1]);
});

test('a link can be pasted, and one that is cut short or replaced says so', async ({ world }) => {
  const { tokens } = await world.seedFamily();
  const { secret } = await world.server.call(tokens[0], 'POST', '/recovery-link');
  const replaced = `${world.server.url}/recover#${secret}`;
  const sam = await world.phone({ token: tokens[0], path: replaced });
  await button(sam, 'Use the link here').click();
  await expect(sam.getByText('It is not used up')).toBeVisible();
  await sam.goto('/recovery-link');
  await button(sam, 'Replace link').click();
  await answer(sam, 'Replace');
  const link = await sam.getByTestId('recovery-link').innerText();

  const page = await world.phone();
  await button(page, 'Use a recovery link').click();
  async function paste(text) {
    await page.getByLabel('Recovery link').fill(text);
    await button(page, 'Use the link here').click();
  }
  await paste(replaced);
  await expect(page.getByRole('alert')).toContainText('was used or replaced');
  await paste(link.slice(0, -3));
  await expect(page.getByRole('alert')).toContainText('not a whole recovery link');
  await paste(`Dog app: ${link}, saved in June`);
  await button(page, 'Go to Home').click();
  await expect(page.getByTestId('dog-switcher')).toContainText('Biscuit');
});

test('a replacement whose reply is lost does not leave the old link looking good', async ({ world }) => {
  const { tokens } = await world.seedFamily();
  await world.server.call(tokens[0], 'POST', '/recovery-link');
  const sam = await world.phone({ token: tokens[0], path: '/recovery-link' });
  await expect(sam.getByText('You have a link')).toBeVisible();
  await sam.route('**/recovery-link', (route) => route.fetch().then(() => route.abort()));
  await button(sam, 'Replace link').click();
  await answer(sam, 'Replace');
  await expect(sam.getByRole('alert')).toContainText('an earlier link may have stopped working');
  await expect(sam.getByText('You have a link')).toHaveCount(0);

  await sam.unrouteAll();
  await sam.reload();
  await expect(sam.getByText('a link that you saved may not work')).toBeVisible();
  await button(sam, 'Replace link').click();
  await answer(sam, 'Replace');
  await expect(sam.getByTestId('recovery-link')).toBeVisible();
  await button(sam, 'Back').click();
  await open(sam, 'Settings');
  await sam.getByRole('button', { name: /^Recovery link/ }).click();
  await expect(sam.getByText('You have a link')).toBeVisible();
});

test("after 30 days of the creator's silence the heir takes the role, and can hand it on", async ({ world }) => {
  await world.setTime('2026-06-10T10:00Z');
  const { tokens } = await world.seedFamily({ members: ['Sam', 'Lee', 'Kim'] });
  await world.advance(31 * 24 * 60 + 1);
  const [lee, sitter] = await Promise.all(tokens.slice(1).map((token) => world.phone({ token })));
  for (const page of [lee, sitter]) await open(page, 'Family & Code');
  await expect(memberRows(sitter).first()).toContainText('Creator · Last heard from 31 days ago');
  await expect(sitter.getByText('Lee can take the role')).toBeVisible();
  await expect(button(sitter, 'Take the role')).toHaveCount(0);

  await button(lee, 'Take the role').click();
  await answer(lee, 'Take the role');
  await button(lee, 'Remove Sam').click();
  await answer(lee, 'Remove');
  await expect(memberRows(sitter)).toHaveText([/Lee.*Creator/, /Kim/]);

  await button(lee, 'Hand the role over').click();
  await button(lee, 'Kim').click();
  await answer(lee, 'Hand over');
  await expect(button(sitter, 'Remove Lee')).toBeVisible();
  await expect(button(lee, 'Remove Kim')).toHaveCount(0);
});
