import {
  at,
  chooseDog,
  dogChoice,
  finishSheet,
  hero,
  hold,
  namedDogs,
  sheet,
  SMALL_PHONE,
  toast,
} from './support/home';
import { button, expect, feedRows, test } from './support/world';

const pack = { members: ['Sam', 'Lee'], dogs: ['Biscuit', 'Juno'] };
const NAPPING_JUNO = { type: 'nap_start', at: at('09:30'), dog: 1 };

async function deleteDog(page, id) {
  await page.goto(`/dogs/${id}`);
  await page.getByRole('button', { name: /^Delete/ }).click();
  await sheet(page)
    .getByRole('button', { name: /^Delete/ })
    .click();
}

test.beforeEach(({ world }) => world.setTime(at('10:00')));

test("the switcher shows each dog's live state, and one dog's nap leaves the other alone", async ({ world }) => {
  const entries = [0, 1].map((dog) => ({ type: 'pee', at: at('09:18'), dog }));
  const [sam, lee] = (await world.family({ ...pack, entries })).phones;
  await chooseDog(lee, 'Juno');
  await button(lee, 'Nap start').click();
  await expect(dogChoice(sam, 'Juno')).toContainText('Napping');
  await expect(dogChoice(sam, 'Biscuit')).toContainText('in 18 min');
  await expect(button(sam, 'Nap start')).toBeVisible();
  await world.advance(19);
  await expect(dogChoice(sam, 'Biscuit')).toContainText('Due now');
  await expect(dogChoice(sam, 'Juno')).toContainText('Napping');
});

test('the choice survives a restart and whatever syncs in, until that dog is deleted', async ({ world }) => {
  const { phones, dogIds } = await world.family(pack);
  const [sam, lee] = phones;
  await chooseDog(sam, 'Juno');
  await sam.reload();
  await button(lee, 'Meal').click();
  await button(lee, 'List of dogs').click();
  await finishSheet(lee, 'Add dog');
  await lee.getByLabel("Dog's name").fill('Alfie');
  await button(lee, 'Save').click();
  await expect(dogChoice(sam, 'Alfie')).toBeAttached();
  await expect(dogChoice(sam, 'Juno')).toBeChecked();
  await expect(feedRows(sam)).toHaveCount(0);

  await deleteDog(lee, dogIds[1]);
  await expect(dogChoice(sam, 'Biscuit')).toBeChecked();
  await expect(feedRows(sam)).toHaveText([/Meal/]);
});

test('one dog has no All dogs, Potty round or Not sure who, and the switcher offers Add dog', async ({ world }) => {
  const [sam] = (await world.family()).phones;
  await expect(dogChoice(sam, /./)).toHaveText([/Biscuit/]);
  await button(sam, 'Pee accident').click();
  await expect(button(sam, 'Kitchen')).toBeVisible();
  await expect(sam.getByText(/Potty round|Not sure who|Which dog/)).toHaveCount(0);
  await finishSheet(sam, 'Close');
  await button(sam, 'Add dog').click();
  await expect(sam.getByLabel("Dog's name")).toBeVisible();
});

test('30 dogs, long names and namesakes all stay reachable and told apart', async ({ world }) => {
  const long = 'Sir Wigglesworth Barkington IV';
  const dogs = ['Max', 'Max', ...Array.from({ length: 27 }, (_, i) => `Pup ${i + 1}`), long];
  const [sam, lee] = (await world.family({ ...pack, dogs, viewport: SMALL_PHONE })).phones;
  const place = await sam.getByTestId('log-grid').boundingBox();
  await chooseDog(lee, 'All dogs');
  await expect(hero(lee)).toContainText('25 more');
  expect(await lee.getByTestId('log-grid').boundingBox()).toEqual(place);

  await chooseDog(sam, 'Max (2)');
  await button(sam, 'Meal').click();
  await expect(feedRows(lee)).toHaveText([/Max \(2\) · Meal/]);

  await button(sam, 'List of dogs').click();
  await sheet(sam).getByRole('button', { name: long }).click();
  await expect(sheet(sam)).toBeHidden();
  await sam.reload();
  await expect(dogChoice(sam, long)).toBeInViewport({ ratio: 0.95 });
  await button(sam, 'Poop outside').click();
  await expect(toast(sam).getByText('· Poop outside')).toBeInViewport({ ratio: 1 });
  expect(await sam.getByTestId('log-grid').boundingBox()).toEqual(place);
});

test('All dogs names all three dogs that are due, the longest waiting first', async ({ world }) => {
  const entries = ['08:50', '08:30', '08:40', '09:20'].map((time, dog) => ({ type: 'pee', at: at(time), dog }));
  const [sam] = (await world.family({ dogs: ['Biscuit', 'Juno', 'Alfie', 'Maple'], entries })).phones;
  await chooseDog(sam, 'All dogs');
  await expect(namedDogs(sam)).toHaveText(['Juno', 'Alfie', 'Biscuit']);
  await expect(hero(sam)).toContainText(/Time to go out.*Next reminder 10:20/);
});

test('All dogs asks about a forgotten nap, and names a reminder that waits for the morning', async ({ world }) => {
  await world.setTime(at('21:40'));
  const [sam] = (await world.family({ ...pack, entries: [NAPPING_JUNO, { type: 'pee', at: at('21:30') }] })).phones;
  await chooseDog(sam, 'All dogs');
  await expect(sam.getByTestId('pack-row')).toHaveText([/Biscuit · Next 06:30/, /Juno.*Still napping after 12 h/]);
});

test('one tap logs for all dogs, and one Undo takes it back', async ({ world }) => {
  const [sam, lee] = (await world.family(pack)).phones;
  for (const page of [sam, lee]) await chooseDog(page, 'All dogs');
  await button(sam, 'Meal').click();
  await expect(toast(sam)).toContainText('Biscuit, Juno · Meal');
  await expect(feedRows(lee)).toHaveText([/Biscuit, Juno · Meal/]);
  await button(sam, 'Undo').click();
  await expect(feedRows(lee)).toHaveCount(0);
});

test('a tap for all dogs skips a napping one and says so; Nap can start or end', async ({ world }) => {
  const [sam, lee] = (await world.family({ ...pack, entries: [NAPPING_JUNO] })).phones;
  for (const page of [sam, lee]) await chooseDog(page, 'All dogs');
  await button(sam, 'Pee outside').click();
  await expect(toast(sam)).toContainText('Skipped Juno');
  await button(sam, 'Nap start/end').click();
  await finishSheet(sam, 'Nap start for Biscuit');
  await expect(button(sam, 'Nap end')).toBeVisible();
  await button(sam, 'Undo').click();
  await hold(sam, 'Nap start/end');
  await button(sam, 'Nap end for Juno').click();
  await finishSheet(sam, '15 min ago');
  await expect(feedRows(lee)).toHaveText([/Biscuit · Pee outside/, /09:45.*Juno · Nap end/, /Juno · Nap start/]);
});

test("the morning's potty for all dogs asks about the puppy in its crate, ticked", async ({ world }) => {
  await world.setTime('2026-06-11T07:00Z');
  const entries = ['pee', 'crate_in'].map((type) => ({ type, at: at('21:45') }));
  const [sam] = (await world.family({ ...pack, entries })).phones;
  await chooseDog(sam, 'All dogs');
  await button(sam, 'Pee outside').tap();
  await expect(sheet(sam).getByRole('checkbox', { checked: true })).toHaveText([/Biscuit/, /Juno/]);
  await finishSheet(sam, 'Pee outside for Biscuit, Juno');
  await expect(dogChoice(sam, /in 1 h/)).toHaveCount(2);
  await expect(button(sam, 'Crate in')).toBeVisible();
});

test('a long press picks which dogs', async ({ world }) => {
  const [sam, lee] = (await world.family({ ...pack, entries: [NAPPING_JUNO] })).phones;
  for (const page of [sam, lee]) await chooseDog(page, 'All dogs');
  await hold(sam, 'Water');
  await expect(sheet(sam).getByRole('checkbox', { checked: true })).toHaveText([/Biscuit/]);
  await sheet(sam).getByRole('checkbox', { name: 'Biscuit' }).click();
  await expect(button(sam, 'Now')).toBeDisabled();
  await sheet(sam).getByRole('checkbox', { name: 'Juno' }).click();
  await finishSheet(sam, 'Now');
  await expect(feedRows(lee)).toHaveText([/Juno · Water/, /Juno · Nap start/]);
});

test('an accident with All dogs asks which dog, and guesses none', async ({ world }) => {
  const [sam, lee] = (await world.family(pack)).phones;
  for (const page of [sam, lee]) await chooseDog(page, 'All dogs');
  await button(sam, 'Pee accident').click();
  await button(sam, 'Kitchen').click();
  await expect(sheet(sam)).toContainText('choose the dog');
  await sheet(sam).getByRole('radio', { name: 'Juno' }).click();
  await expect(feedRows(lee)).toHaveText([/Juno · Pee accident · Kitchen/]);
});

test("the toast's sheet moves a tap to another dog, and both reminders follow", async ({ world }) => {
  const [sam, lee] = (await world.family({ ...pack, entries: [{ type: 'pee', at: at('09:30') }] })).phones;
  await button(sam, 'Pee outside').click();
  await expect(lee.getByTestId('next-reminder')).toContainText('11:00');
  await button(sam, 'Earlier').click();
  await finishSheet(sam, 'Juno');
  await expect(toast(sam)).toContainText('Juno · Pee outside');
  await expect(lee.getByTestId('next-reminder')).toContainText('10:30');
  await chooseDog(lee, 'Juno');
  await expect(lee.getByTestId('next-reminder')).toContainText('11:00');
});

test('a deleted dog goes from a phone that was offline and still logging for it', async ({ world }) => {
  const { phones, dogIds, serverEntries } = await world.family(pack);
  const [sam, lee] = phones;
  await lee.context().setOffline(true);
  await deleteDog(sam, dogIds[0]);
  await chooseDog(lee, 'All dogs');
  await button(lee, 'Pee outside').click();
  await expect(feedRows(lee)).toHaveText([/Biscuit, Juno · Pee outside/]);
  await lee.context().setOffline(false);

  await expect(dogChoice(lee, /./)).toHaveText([/Juno/]);
  await expect(feedRows(lee)).toHaveText([/Pee outside.*by Lee$/]);
  await expect(lee.getByTestId('offline-notice')).toBeHidden();
  expect((await serverEntries()).map((entry) => entry.dogId)).toEqual([dogIds[1]]);
});
