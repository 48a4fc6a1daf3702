import { at, chooseDog, dogChoice, finishSheet, hero, namedDogs, sheet, SMALL_PHONE } from './support/home';
import { clickLastNotification, recordNotifications, remindersStarted, rung } from './support/notifications';
import { button, expect, feedRows, openTab, test } from './support/world';

const PUPPIES = ['Ash', 'Bo', 'Cleo', 'Dot', 'Echo', 'Fig', 'Gus', 'Hazel'];

const tick = (page, name) => sheet(page).getByRole('checkbox', { name });
const roundRows = (page) => page.getByTestId('round-row');
const gridPlace = (page) => page.getByTestId('log-grid').boundingBox();
const everyonePeed = (dogs, time) => dogs.map((_, dog) => ({ type: 'pee', at: at(time), dog }));

async function editDog(page, name, edit) {
  await openTab(page, 'Family');
  await page.getByRole('button', { name: /^Dogs/ }).click();
  await page.getByTestId('dog-row').filter({ hasText: name }).click();
  await edit();
  await expect(page.getByLabel("Dog's name")).toBeHidden();
  await button(page, 'Back').click();
  await openTab(page, 'Home');
}

test("a litter's day, on two phones", async ({ world }) => {
  test.slow();
  await world.setTime(at('09:00'));
  const dogs = [...PUPPIES, 'Mum'];
  const { phones, serverEntries } = await world.family({
    members: ['Sam', 'Lee'],
    dogs,
    entries: everyonePeed(dogs, '08:30'),
    viewport: SMALL_PHONE,
    prepare: recordNotifications(),
  });
  const [sam, lee] = phones;
  const place = await gridPlace(sam);

  await test.step('the mother is house-trained, and Sam keeps the litter without her', async () => {
    await editDog(lee, 'Mum', async () => {
      await lee.getByRole('switch', { name: 'House-trained' }).click();
      await button(lee, 'Save').click();
    });
    await chooseDog(lee, 'All dogs');
    await expect(dogChoice(sam, 'Mum')).toContainText('House-trained');
    await button(sam, 'List of dogs').click();
    await button(sam, 'Some of the dogs').click();
    await expect(tick(sam, 'Mum')).not.toBeChecked();
    await finishSheet(sam, 'Show 8 dogs');
    await sam.reload();
    await expect(dogChoice(sam, '8 dogs')).toBeChecked();
  });

  await test.step('one ring names the eight, and a round takes ten taps', async () => {
    await remindersStarted(sam);
    await world.setTime(at('09:31'));
    await expect.poll(() => rung(lee)).toEqual([expect.stringMatching(PUPPIES.join('.*'))]);
    await expect(namedDogs(lee)).toHaveText(PUPPIES);
    expect(await gridPlace(lee)).toEqual(place);

    await button(sam, 'Potty round').tap();
    for (const [i, answer] of ['Pee', 'Both', 'Poop', 'Pee', 'Pee', 'Pee', 'No luck', 'No luck'].entries()) {
      if (i === 3) await world.setTime(at('09:34'));
      await tick(sam, `${answer}, ${PUPPIES[i]}`).tap();
      await expect(tick(sam, `${answer}, ${PUPPIES[i]}`)).toBeChecked();
    }
    await expect(namedDogs(lee)).toHaveText(['Gus', 'Hazel']);
    for (const end of [roundRows(sam).first(), button(sam, 'Done')]) await expect(end).toBeInViewport({ ratio: 1 });
    await finishSheet(sam, 'Done');
  });

  await test.step('the retry opens on the two that did not go', async () => {
    await world.setTime(at('09:50'));
    await expect.poll(async () => (await rung(sam)).at(-1)).toMatch(/\d Gus and Hazel/);
    await clickLastNotification(sam);
    await expect(hero(sam)).toContainText('2 of 9 dogs');
    await button(sam, 'Pee outside').click();
    await expect(feedRows(lee).first()).toContainText('Gus, Hazel · Pee outside');
    await chooseDog(sam, '8 dogs');
  });

  await test.step('a puddle that nobody saw made moves no reminder, and the round rings once', async () => {
    await button(lee, 'Pee accident').click();
    await sheet(lee).getByRole('radio', { name: 'Not sure who' }).click();
    await finishSheet(lee, 'Kitchen');
    await expect(feedRows(sam).first()).toContainText('Not sure who · Pee accident · Kitchen');
    await expect(sam.getByTestId('next-reminder')).toContainText('10:31');
    await world.setTime(at('10:32'));
    await expect.poll(async () => (await rung(lee)).at(-1)).toContain('Ash, Bo, Cleo, Dot, Echo and Fig');
  });

  await test.step('lunch is one row, and the litter settles a few at a time', async () => {
    await button(sam, 'Meal').click();
    await expect(feedRows(lee).filter({ hasText: 'Meal' })).toHaveText([/8 dogs · Meal/]);
    await button(sam, 'Pee outside').click();
    await chooseDog(lee, 'Ash');
    await button(lee, 'Nap start').click();
    await button(sam, 'Nap start/end').click();
    await tick(sam, 'Hazel').click();
    await finishSheet(sam, 'Nap start for 6 dogs');
    await expect(dogChoice(lee, /Napping/)).toHaveCount(7);
    await expect(hero(sam)).toContainText(/Hazel.*7 napping/);
  });

  await test.step('Hazel goes to her new home, and what Sam logged for her offline is kept', async () => {
    await sam.context().setOffline(true);
    await editDog(lee, 'Hazel', () => button(lee, 'Archive').click());
    await button(sam, 'Water').click();
    await sam.context().setOffline(false);
    await expect(dogChoice(sam, '7 dogs')).toBeChecked();
    await expect(sam.getByTestId('next-reminder')).toBeHidden();
    await openTab(lee, 'History');
    await expect(lee.getByTestId('history-row').first()).toContainText(/Hazel.*Water|Water.*Hazel/);
  });

  expect(await gridPlace(sam)).toEqual(place);
  expect((await serverEntries()).filter(({ outcome }) => outcome === 'accident')).toHaveLength(1);
});

test('a round keeps its rows in place, takes a tap back, and starts afresh when left open', async ({ world }) => {
  await world.setTime(at('10:00'));
  const entries = ['09:40', '08:50', '08:30'].map((time, dog) => ({ type: 'pee', at: at(time), dog }));
  const family = await world.family({ members: ['Sam', 'Lee'], dogs: PUPPIES.slice(0, 3), entries });
  const [sam, lee] = family.phones;
  for (const page of [sam, lee]) {
    await chooseDog(page, 'All dogs');
    await button(page, 'Potty round').click();
  }
  await tick(sam, 'Pee, Cleo').click();
  await tick(sam, 'Poop, Bo').click();
  await expect(roundRows(lee)).toHaveText([/CleoWent · Sam/, /BoWent · Sam/, /Ashin \d+ min/]);
  await tick(sam, 'Poop, Bo').click();
  await expect(roundRows(sam)).toHaveText([/CleoWent 10:0/, /BoDue now/, /Ash/]);

  await world.setTime(at('11:05'));
  await expect(roundRows(sam)).toHaveText([/Bo/, /Ash/, /CleoDue now/]);
  await expect(tick(sam, 'Pee, Cleo')).not.toBeChecked();

  await world.server.call(family.tokens[1], 'DELETE', `/families/${family.id}/dogs/${family.dogIds[1]}`);
  await expect(sheet(sam)).toContainText('Bo was deleted');
  await tick(sam, 'Both, Ash').click();
  await expect(roundRows(lee)).toHaveText([/AshWent · Sam/, /CleoDue now/]);
});

test('eight long names are all in sight on a narrow phone, and namesakes keep their numbers', async ({ world }) => {
  await world.setTime(at('10:00'));
  const dogs = PUPPIES.map(() => 'Sir Wigglesworth Barkington IV');
  const viewport = { width: 320, height: 640 };
  const [sam] = (await world.family({ dogs, entries: everyonePeed(dogs, '08:30'), viewport })).phones;
  await chooseDog(sam, 'IV (2)');
  await expect(dogChoice(sam, 'IV (2)').getByText('(2)', { exact: true })).toBeInViewport({ ratio: 0.95 });
  await chooseDog(sam, 'All dogs');
  await expect(namedDogs(sam)).toHaveCount(8);
  for (const name of await namedDogs(sam).all()) await expect(name).toBeInViewport({ ratio: 1 });
  await expect(hero(sam).getByText('(8)', { exact: true })).toBeInViewport({ ratio: 1 });
});
