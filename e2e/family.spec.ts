import { answer, memberRows, open } from './support/family';
import { button, expect, feedRows, test } from './support/world';

const shownCode = (page) => page.getByTestId('family-code');

async function createFamily(world) {
  const page = await world.phone();
  await page.getByLabel('Your name').fill('Sam');
  await button(page, 'Create family').click();
  await page.getByLabel("Dog's name").fill('Biscuit');
  await button(page, 'Save').click();
  await expect(page.getByTestId('dog-switcher')).toContainText('Biscuit');
  return page;
}

test('Acceptance check 1: create a family', async ({ world }) => {
  const sam = await createFamily(world);
  await expect(sam.getByTestId('feed')).toBeVisible();
  await expect(feedRows(sam)).toHaveCount(0);
  await open(sam, 'Family & Code');
  await expect(shownCode(sam)).toHaveText(/^[A-HJ-NP-Z2-9]{6}$/);
  await expect(sam.getByRole('img', { name: 'QR code' })).toBeVisible();
});

test('Acceptance check 2: join from a second device', async ({ world }) => {
  const sam = await createFamily(world);
  await open(sam, 'Family & Code');

  const lee = await world.phone();
  await lee.getByLabel('Your name').fill('Lee');
  await expect(lee.getByRole('textbox')).toHaveCount(1);
  await button(lee, 'Join family').click();
  await lee.getByLabel('Family code').pressSequentially(await shownCode(sam).innerText());
  await expect(lee.getByTestId('dog-switcher')).toContainText('Biscuit');

  await open(lee, 'Family & Code');
  for (const page of [sam, lee]) await expect(memberRows(page)).toHaveText([/Sam/, /Lee/]);
});

test('Onboarding names what is wrong, and keeps the name while the server is away', async ({ world }) => {
  const page = await world.phone();
  await button(page, 'Create family').click();
  await expect(page.getByRole('alert')).toHaveText('Enter your name');
  await page.getByLabel('Your name').fill('x'.repeat(31));
  await expect(page.getByRole('alert')).toHaveText('A name can have at most 30 characters');

  await page.getByLabel('Your name').fill('Sam');
  await page.route('**/families', (route) => route.abort(), { times: 1 });
  await button(page, 'Create family').click();
  await expect(page.getByRole('alert')).toContainText("Can't reach the server");
  await button(page, 'Create family').click();
  await expect(page.getByLabel("Dog's name")).toBeVisible();
});

test('any member can copy and regenerate the code, and only the creator can remove', async ({ world }) => {
  const { phones, code } = await world.family({
    members: ['Sam', 'Lee'],
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  const [sam, lee] = phones;
  for (const page of phones) await open(page, 'Family & Code');
  await expect(sam.getByRole('button', { name: 'Remove' })).toHaveCount(1);
  await expect(lee.getByRole('button', { name: 'Remove' })).toHaveCount(0);

  await button(lee, 'Copy code').click();
  await expect(button(lee, 'Copied')).toBeVisible();
  expect(await lee.evaluate(() => navigator.clipboard.readText())).toBe(code);

  await button(lee, 'Regenerate code').click();
  await answer(lee, 'Regenerate');
  await expect(shownCode(lee)).not.toHaveText(code);
  await expect(shownCode(sam)).toHaveText(await shownCode(lee).innerText());
  await expect(button(lee, 'Copy code')).toBeVisible();
});

test('a removed member returns to Onboarding, the code changes, and their entries keep their name', async ({
  world,
}) => {
  const entries = [{ type: 'pee', at: Date.now() - 60_000, by: 1 }];
  const { phones, code } = await world.family({ members: ['Sam', 'Lee'], entries });
  const [sam, lee] = phones;
  await open(lee, 'Settings');
  await lee.getByLabel('Your name').fill('Half typed');

  await open(sam, 'Family & Code');
  await button(sam, 'Remove Lee').click();
  await expect(sam.getByRole('dialog')).toContainText('The family code changes too');
  await answer(sam, 'Remove');
  await expect(memberRows(sam)).toHaveText([/Sam/]);
  await expect(shownCode(sam)).not.toHaveText(code);

  await expect(lee.getByText('You were removed from the family')).toBeVisible();
  await expect(lee.getByRole('dialog')).toHaveCount(0);
  await lee.reload();
  await expect(button(lee, 'Create family')).toBeVisible();

  await sam.goto('/');
  await expect(feedRows(sam)).toContainText(['by Lee']);
});

test('a new display name reaches the other phone', async ({ world }) => {
  const [sam, lee] = (await world.family({ members: ['Sam', 'Lee'] })).phones;
  await open(sam, 'Family & Code');
  await open(lee, 'Settings');
  await lee.getByLabel('Your name').fill('  Léa  🐶 ');
  await button(lee, 'Save').click();
  await expect(lee.getByText('Name saved')).toBeVisible();
  await expect(memberRows(sam)).toHaveText([/Sam/, /Léa 🐶/]);
});

test('when the creator leaves, the next member takes over', async ({ world }) => {
  const [sam, lee] = (await world.family({ members: ['Sam', 'Lee'] })).phones;
  await open(sam, 'Settings');
  await button(sam, 'Leave family').click();
  await expect(sam.getByRole('dialog')).toContainText('Lee takes over as creator');
  await answer(sam, 'Leave');
  await expect(button(sam, 'Create family')).toBeVisible();
  await expect(sam.getByText('You were removed')).toHaveCount(0);
  await open(lee, 'Family & Code');
  await expect(memberRows(lee)).toHaveText([/Lee.*You · Creator/]);
});

test('leaving says how many entries would be lost, and uploads them first when it can', async ({ world }) => {
  const { phones, serverEntries } = await world.family({ members: ['Sam', 'Lee'] });
  const lee = phones[1];
  world.server.intercept = ({ url }) => url === '/entries/batch' && { status: 503, body: {} };
  await button(lee, 'Both outside').click();
  await button(lee, 'Meal').click();
  await expect(feedRows(lee)).toHaveCount(2);
  await open(lee, 'Settings');
  await button(lee, 'Leave family').click();
  await expect(lee.getByRole('dialog')).toContainText('2 entries could not be uploaded and would be lost');
  await answer(lee, 'Cancel');

  world.server.intercept = null;
  await button(lee, 'Leave family').click();
  await expect(lee.getByRole('dialog')).not.toContainText('would be lost');
  await answer(lee, 'Leave');
  await expect(button(lee, 'Create family')).toBeVisible();
  expect(await serverEntries()).toHaveLength(3);
});

test('the last member is told that leaving deletes the family', async ({ world }) => {
  const { phones, code } = await world.family();
  const [sam] = phones;
  await open(sam, 'Settings');
  await button(sam, 'Leave family').click();
  await expect(sam.getByRole('dialog')).toContainText('deleted for good');
  await answer(sam, 'Leave and erase');
  await expect(button(sam, 'Join family')).toBeVisible();
  await sam.getByLabel('Your name').fill('Sam');
  await button(sam, 'Join family').click();
  await sam.getByLabel('Family code').fill(code);
  await expect(sam.getByText('Code not found')).toBeVisible();
});

test('when the last two leave at once, the second is asked again before anything is erased', async ({ world }) => {
  const { phones, tokens } = await world.family({ members: ['Sam', 'Lee'] });
  const [sam, lee] = phones;
  for (const page of phones) {
    await open(page, 'Settings');
    await button(page, 'Leave family').click();
    await expect(page.getByRole('dialog')).toContainText('the family keeps it');
  }
  await answer(sam, 'Leave');
  await expect(button(sam, 'Create family')).toBeVisible();
  await answer(lee, 'Leave');
  await expect(lee.getByRole('dialog')).toContainText('deleted for good');
  await answer(lee, 'Cancel');
  expect((await world.server.call(tokens[1], 'GET', '/sync')).dogs).toHaveLength(1);
});

test('a link that leads nowhere offers the way home', async ({ world }) => {
  const [sam] = (await world.family()).phones;
  await sam.goto('/no/such/page');
  await button(sam, 'Go to Home').click();
  await expect(sam.getByTestId('log-grid')).toBeVisible();
});

test('Home leads a new family to its code, and says once who has joined', async ({ world }) => {
  const { phones, code } = await world.family();
  const [sam] = phones;
  await button(sam, 'Invite').click();
  await expect(sam.getByTestId('family-code')).toHaveText(code);
  await button(sam, 'Back').click();
  await expect(button(sam, 'Invite')).toBeVisible();
  await world.server.call(crypto.randomUUID(), 'POST', '/families/join', { code, displayName: 'Lee' });
  await expect(button(sam, 'Invite')).toHaveCount(0);
  await expect(sam.getByTestId('join-notice')).toContainText('Lee joined the family.');
  await sam.reload();
  await button(sam, 'Members').click();
  await expect(memberRows(sam)).toHaveText([/Sam/, /Lee.*Heard from just now/]);
  await button(sam, 'Back').click();
  await expect(sam.getByTestId('feed')).toBeVisible();
  await expect(sam.getByTestId('join-notice')).toHaveCount(0);
});
