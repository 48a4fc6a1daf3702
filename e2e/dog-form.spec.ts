import { dogChoice } from './support/home';
import { button, expect, openTab, test } from './support/world';

const nameField = (page) => page.getByLabel("Dog's name");
const dogRows = (page) => page.getByTestId('dog-row');
const answer = (page, name) => button(page.getByRole('dialog'), name).click();

async function openDogs(page) {
  await openTab(page, 'Family');
  await page.getByRole('button', { name: /^Dogs/ }).click();
}

test('a dog gets an unused colour and shows its age; a missing name and an impossible date are refused', async ({
  world,
}) => {
  await world.setTime('2026-06-10T10:00Z');
  const [sam] = (await world.family({ dogs: ['Biscuit', 'Juno'] })).phones;
  await openDogs(sam);
  await button(sam, 'Add dog').click();
  await expect(sam.getByRole('radio', { name: 'Orange' })).toBeChecked();
  await sam.getByLabel('Birth date').fill('2026-06-11');
  await button(sam, 'Save').click();
  await expect(sam.getByRole('alert')).toHaveText(["Enter your dog's name", "A birth date can't be in the future"]);

  await nameField(sam).fill(' juno ');
  await sam.getByLabel('Birth date').fill('1026-03-25');
  await button(sam, 'Save').click();
  await expect(sam.getByRole('alert')).toHaveText([/Check the year/]);
  await sam.getByLabel('Birth date').fill('2026-03-25');
  // Save has just moved up, and counts only once it could be seen.
  await sam.waitForTimeout(500);
  await button(sam, 'Save').dblclick();
  await expect(dogRows(sam)).toHaveText([/Biscuit/, /Juno/, /juno \(2\)11 weeks old/]);
});

test('a dog edited offline reaches the other phone later', async ({ world }) => {
  const { phones } = await world.family({ members: ['Sam', 'Lee'] });
  const [sam, lee] = phones;
  for (const page of phones) await openDogs(page);
  await dogRows(sam).click();
  await nameField(sam).fill('Waffles');
  await sam.context().setOffline(true);
  await button(sam, 'Save').click();
  await expect(dogRows(sam)).toHaveText([/Waffles/]);
  await expect(dogRows(lee)).toHaveText([/Biscuit/]);
  await sam.context().setOffline(false);
  await expect(dogRows(lee)).toHaveText([/Waffles/]);
});

test("saving one field keeps another member's edit of another", async ({ world }) => {
  const { phones } = await world.family({ members: ['Sam', 'Lee'] });
  const [sam, lee] = phones;
  for (const page of phones) {
    await openDogs(page);
    await dogRows(page).click();
  }
  await sam.getByRole('radio', { name: 'Pink' }).click();
  await nameField(lee).fill('Waffles');
  await button(lee, 'Save').click();
  await expect(sam.getByText('Deleting Waffles')).toBeVisible();
  await button(sam, 'Save').click();
  await dogRows(sam).click();
  await expect(nameField(sam)).toHaveValue('Waffles');
  await expect(sam.getByRole('radio', { name: 'Pink' })).toBeChecked();
});

test('going back asks before it drops typed text', async ({ world }) => {
  const [sam] = (await world.family()).phones;
  await openDogs(sam);
  await button(sam, 'Add dog').click();
  await nameField(sam).fill('Ju');
  await button(sam, 'Back').click();
  await answer(sam, 'Keep editing');
  await expect(nameField(sam)).toHaveValue('Ju');
  await sam.evaluate(() => history.back());
  await answer(sam, 'Keep editing');
  await expect(sam).toHaveURL('/dogs/new');
  await expect(nameField(sam)).toHaveValue('Ju');
  await sam.evaluate(() => history.back());
  await answer(sam, 'Discard');
  await expect(sam).toHaveURL('/dogs');
  await expect(button(sam, 'Add dog')).toBeVisible();
  await expect(dogRows(sam)).toHaveCount(1);
});

test('Delete names the dog and counts its entries, and a form open on another phone says so', async ({ world }) => {
  const at = Date.now() - 60_000;
  const entries = [
    { type: 'pee', at },
    { type: 'meal', at },
    { type: 'pee', at, dog: 1 },
  ];
  const { phones } = await world.family({ members: ['Sam', 'Lee'], dogs: ['Biscuit', 'Juno'], entries });
  const [sam, lee] = phones;
  for (const page of phones) {
    await openDogs(page);
    await dogRows(page).first().click();
    await nameField(page).fill('Half typed');
  }
  await button(sam, 'Delete dog').click();
  await expect(sam.getByRole('dialog', { name: 'Delete Biscuit?' })).toContainText('2 entries');
  await answer(sam, 'Delete');
  await expect(button(sam, 'Add dog')).toBeVisible();
  await expect(dogRows(sam)).toHaveText([/Juno/]);
  await expect(lee.getByText('This dog has been deleted')).toBeVisible();
});

test('deleting the last dog leads to Add Dog, from where the code and Settings are in reach', async ({ world }) => {
  const { phones, code } = await world.family();
  const [sam] = phones;
  await openDogs(sam);
  await dogRows(sam).click();
  await button(sam, 'Delete dog').click();
  await answer(sam, 'Delete');
  await expect(sam.getByRole('heading', { name: 'Add dog' })).toBeVisible();

  await button(sam, 'Family & Code').click();
  await expect(sam.getByTestId('family-code')).toHaveText(code);
  await button(sam, 'Back').click();
  await button(sam, 'Settings').click();
  await expect(button(sam, 'Leave family')).toBeVisible();
  await button(sam, 'Back').click();

  await nameField(sam).fill('Juno');
  await button(sam, 'Save').click();
  await expect(sam.getByTestId('dog-switcher')).toContainText('Juno');
  await expect(sam.getByTestId('log-grid')).toBeVisible();
});

test('a litter takes a name and one tap a puppy, and Home stays on its dog', async ({ world }) => {
  await world.setTime('2026-06-10T10:00Z');
  const { phones, id, tokens } = await world.family({ dogs: ['Mum'] });
  const [sam] = phones;
  await openDogs(sam);
  await button(sam, 'Add dog').click();
  await sam.getByLabel('Birth date').fill('2026-04-15');
  for (const name of ['Ash', 'Bo']) {
    await nameField(sam).fill(name);
    await button(sam, 'Add another').click();
    await expect(sam.getByText(`Added ${name}`)).toBeVisible();
  }
  await expect(nameField(sam)).toBeFocused();
  await sam.keyboard.type('Cleo\n');
  await button(sam, 'Done').click();
  await expect(dogRows(sam)).toHaveText([/Mum$/, /Ash8 weeks old/, /Bo8 weeks old/, /Cleo8 weeks old/]);
  const colors = async () =>
    (await world.server.call(tokens[0], 'GET', `/families/${id}/dogs`)).map((dog) => dog.color);
  await expect.poll(async () => new Set(await colors()).size).toBe(4);

  await button(sam, 'Back').click();
  await openTab(sam, 'Home');
  await expect(dogChoice(sam, 'Mum')).toBeChecked();
});

test("the family's first dog takes the others to Home, but drops nothing that they typed", async ({ world }) => {
  const { tokens } = await world.seedFamily({ members: ['Sam', 'Lee', 'Ana'], dogs: [] });
  const [sam, lee, ana] = await Promise.all(tokens.map((token) => world.phone({ token })));
  await nameField(lee).focus();
  await nameField(ana).fill('Bisc');
  await nameField(sam).fill('Biscuit');
  await button(sam, 'Save').click();
  for (const page of [sam, lee]) await expect(dogChoice(page, 'Biscuit')).toBeChecked();
  await expect(ana.getByText('Someone in your family has added Biscuit.')).toBeVisible();
  await expect(nameField(ana)).toHaveValue('Bisc');
});

test('Delete offers Archive; with every dog archived the tabs stay, and a dog can be brought back', async ({
  world,
}) => {
  const entries = [{ type: 'meal', at: Date.now() - 60_000 }];
  const [sam, lee] = (await world.family({ members: ['Sam', 'Lee'], entries })).phones;
  await openDogs(sam);
  await dogRows(sam).click();
  await button(sam, 'Delete dog').click();
  await answer(sam, 'Archive');
  await expect(sam.getByTestId('archived-dog-row')).toHaveText([/Biscuit/]);

  await expect(lee.getByText('Every dog is archived')).toBeVisible();
  await openTab(lee, 'History');
  await expect(lee.getByTestId('history-row')).toHaveText([/Meal/]);
  await openTab(lee, 'Home');
  await button(lee, 'Archived dogs').click();
  await lee.getByTestId('archived-dog-row').click();
  await button(lee, 'Bring back').click();
  for (const page of [lee, sam]) await expect(dogRows(page)).toHaveText([/Biscuit/]);
});
