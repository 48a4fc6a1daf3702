import { at, chooseDog, finishSheet, hold, sheet, SMALL_PHONE } from './support/home';
import { button, expect, feedRows, openTab, test } from './support/world';

const rows = (page) => page.getByTestId('history-row');
const chip = (page, name) => page.getByRole('radio', { name, exact: true });
const field = (page, name) => page.getByLabel(name, { exact: true });

const PEE = { type: 'pee', at: '2026-06-10T09:41:27.123Z' };

/** Sam's phone, on Entry Edit for the family's one entry. */
async function openEntry(world, { now = '2026-06-10T12:00Z', entry = PEE, dogs, ...options } = {}) {
  await world.setTime(now);
  const family = await world.seedFamily({ members: ['Sam', 'Lee'], dogs });
  await family.addEntries([entry]);
  const open = async (token) => {
    const page = await world.phone({ token, ...options });
    await openTab(page, 'History');
    await rows(page).click();
    await expect(field(page, 'Note')).toBeVisible();
    return page;
  };
  const saved = async () => (await family.serverEntries())[0];
  return { family, saved, sam: await open(family.tokens[0]), openLee: () => open(family.tokens[1]) };
}

test('Acceptance check 5: fix the time', async ({ world }) => {
  await world.setTime('2026-06-10T10:00Z');
  const entries = [
    { type: 'meal', at: '2026-06-10T09:50Z' },
    { type: 'poop', at: '2026-06-10T10:00Z', spot: 'Bedroom' },
  ];
  const [sam] = (await world.family({ entries })).phones;
  await openTab(sam, 'History');
  await expect(rows(sam)).toHaveText([/Poop accident.*10:00/, /Meal/]);
  await rows(sam).first().click();
  await field(sam, 'Time').fill('10:30');
  await button(sam, 'Save').click();
  await expect(sam.getByRole('alert')).toHaveText("The time can't be in the future");
  await field(sam, 'Time').fill('09:45');
  await button(sam, 'Save').click();
  await expect(rows(sam)).toHaveText([/Meal/, /Poop accident.*Bedroom.*09:45/]);
});

test('a note on an entry at the second 01:06 of the night leaves its instant alone', async ({ world }) => {
  const at = '2026-11-01T07:06:27.123Z';
  const night = { now: '2026-11-01T15:00Z', timezoneId: 'America/Chicago' };
  const { sam, saved } = await openEntry(world, { ...night, entry: { type: 'pee', at } });
  await expect(field(sam, 'Time')).toHaveValue('01:06');
  await field(sam, 'Note').fill('  Whined first ');
  await button(sam, 'Save').click();
  await expect.poll(saved).toMatchObject({ note: 'Whined first', occurredAt: at });
});

test("another phone's edit of another field survives a save", async ({ world }) => {
  const { sam, openLee, saved } = await openEntry(world);
  await field(sam, 'Note').fill('By the gate');
  const lee = await openLee();
  await chip(lee, 'Poop').click();
  await field(lee, 'Time').fill('09:00');
  await button(lee, 'Save').click();
  await expect.poll(saved).toMatchObject({ type: 'poop' });
  await expect(sam.getByText('Poop outside · logged by Sam')).toBeVisible();
  await button(sam, 'Save').click();
  await expect.poll(saved).toMatchObject({ type: 'poop', occurredAt: '2026-06-10T09:00:00.000Z', note: 'By the gate' });
});

test('an accident needs a spot, which can be new; another type has neither outcome nor spot', async ({ world }) => {
  const { sam, saved } = await openEntry(world);
  await chip(sam, 'Accident').click();
  await button(sam, 'Save').click();
  await expect(sam.getByRole('alert')).toHaveText('Choose where the accident happened');
  await chip(sam, 'Another spot').click();
  await button(sam, 'Save').click();
  await expect(sam.getByRole('alert')).toHaveText('Enter a name for the spot');
  await field(sam, 'Spot name').fill(' Hall  rug ');
  await button(sam, 'Save').click();
  await expect(rows(sam)).toContainText('Pee accidentHall rug');

  await rows(sam).click();
  await expect(chip(sam, 'Hall rug')).toBeChecked();
  await chip(sam, 'Meal').click();
  await expect(chip(sam, 'Accident')).toHaveCount(0);
  await button(sam, 'Save').click();
  await expect.poll(saved).toMatchObject({ type: 'meal', outcome: 'none', spotId: null });
});

test('an entry moves to another dog, an old time warns but saves, and a note has a limit', async ({ world }) => {
  const { sam, saved, family } = await openEntry(world, { dogs: ['Biscuit', 'Juno'] });
  await chip(sam, 'Juno').click();
  await expect(sam.getByText('more than 30 days ago')).toHaveCount(0);
  await field(sam, 'Date').fill('2026-05-01');
  await expect(sam.getByText('more than 30 days ago')).toBeVisible();
  await field(sam, 'Note').fill('🐶'.repeat(201));
  await expect(sam.getByRole('alert')).toHaveText('A note can have at most 200 characters');
  await field(sam, 'Note').fill('🐶'.repeat(200));
  await button(sam, 'Save').click();
  await expect
    .poll(saved)
    .toMatchObject({ dogId: family.dogIds[1], occurredAt: '2026-05-01T09:41:27.123Z', note: '🐶'.repeat(200) });
});

test('leaving and deleting both ask first, and a phone that has the entry open is told', async ({ world }) => {
  const { sam, openLee } = await openEntry(world);
  const lee = await openLee();
  await field(sam, 'Note').fill('Unsaved');
  await button(sam, 'Back').click();
  await button(sam, 'Keep editing').click();
  await button(sam, 'Delete entry').click();
  await button(sam, 'Cancel').click();
  await expect(field(sam, 'Note')).toHaveValue('Unsaved');
  await button(sam, 'Delete entry').click();
  await button(sam, 'Delete').click();
  await expect(sam.getByText('Nothing logged yet', { exact: true })).toBeVisible();
  await expect(lee.getByText('This entry has been deleted')).toBeVisible();
});

test('a refused entry is pending, then failed with its reason, and Retry sends it', async ({ world }) => {
  const { sam, saved, family } = await openEntry(world);
  const { id } = await saved();
  const { serverId, epoch, position } = await world.server.call(family.tokens[0], 'GET', '/sync');
  const answerUploads = (reply) => {
    world.server.intercept = ({ url }) => url.endsWith('/entries/batch') && reply();
  };
  answerUploads(() => ({ status: 503, body: {} }));
  await field(sam, 'Note').fill('Late');
  await button(sam, 'Save').click();
  await expect(rows(sam)).toContainText('Pending');

  const results = [{ id, status: 'refused', error: { code: 'invalid', message: 'No room' } }];
  answerUploads(() => ({
    status: 200,
    body: { serverId, epoch, position, serverTime: new Date(world.server.now()), results },
  }));
  await expect(async () => {
    await world.advance(2);
    await expect(rows(sam)).toContainText('Failed to sync', { timeout: 500 });
  }).toPass();
  await rows(sam).click();
  await expect(sam.getByRole('alert')).toContainText('No room');
  world.server.intercept = null;
  await button(sam, 'Retry').click();
  await expect.poll(saved).toMatchObject({ note: 'Late' });
  await button(sam, 'Back').click();
  await expect(rows(sam)).toHaveText('Pee outsideby SamLate09:41');
});

async function twoDogs(world, entries) {
  await world.setTime(at('10:00'));
  const { phones, ...family } = await world.family({ dogs: ['Biscuit', 'Juno'], entries, viewport: SMALL_PHONE });
  const saved = async () =>
    (await family.serverEntries()).map(({ dogId, type }) => `${family.dogIds.indexOf(dogId)} ${type}`).sort();
  return { ...family, sam: phones[0], saved };
}

test('all that a tap wrote moves to the other dog, and one part can be deleted alone', async ({ world }) => {
  const naps = [0, 1].map((dog) => ({ type: 'nap_start', at: at('09:00'), dog }));
  const { sam, saved } = await twoDogs(world, naps);
  await button(sam, 'Both outside').click();
  await feedRows(sam).filter({ hasText: 'Both outside' }).click();
  await chip(sam, 'Juno').click();
  await button(sam, 'Save').click();
  await expect.poll(saved).toEqual(['0 nap_start', '1 nap_end', '1 nap_start', '1 pee', '1 poop']);
  await expect(button(sam, 'Nap end')).toBeVisible();

  await openTab(sam, 'History');
  await rows(sam).first().click();
  await field(sam, 'Note').fill('Soft');
  await button(sam, 'Edit one part').click();
  await chip(sam, 'Poop outside').click();
  await expect(chip(sam, 'Poop')).toBeChecked();
  await expect(field(sam, 'Note')).toHaveValue('Soft');
  await button(sam, 'Delete part').click();
  await button(sam, 'Delete').click();
  await expect(rows(sam).first()).toContainText('Juno · Pee outside');
});

test('an error is brought into view, and goes when it is mended', async ({ world }) => {
  const { sam } = await twoDogs(world, [PEE]);
  await feedRows(sam).click();
  await chip(sam, 'Accident').click();
  await button(sam, 'Save').click();
  await expect(sam.getByRole('alert')).toBeInViewport({ ratio: 1 });
  await chip(sam, 'Kitchen').click();
  await expect(sam.getByRole('alert').or(sam.getByRole('status'))).toHaveCount(0);
});

test('a refused time is explained until it is changed', async ({ world }) => {
  const { sam } = await twoDogs(world, [
    { type: 'nap_start', at: at('09:00') },
    { type: 'nap_end', at: at('09:30') },
  ]);
  await feedRows(sam).first().click();
  await field(sam, 'Time').fill('08:30');
  await button(sam, 'Save').click();
  await expect(sam.getByRole('alert')).toContainText("Biscuit's nap began later");
  await field(sam, 'Time').fill('09:10');
  await expect(sam.getByRole('alert')).toHaveCount(0);
});

test('an accident that nobody saw stays an accident until it is given to a dog', async ({ world }) => {
  const { sam, saved } = await twoDogs(world);
  await button(sam, 'Pee accident').click();
  await chip(sam, 'Not sure who').click();
  await finishSheet(sam, 'Kitchen');
  await openTab(sam, 'History');
  await rows(sam).click();
  await chip(sam, 'Outside').click();
  await expect(sam.getByRole('alert')).toContainText('only an accident');
  await chip(sam, 'Accident').click();
  await expect(sam.getByRole('alert')).toHaveCount(0);
  await chip(sam, 'Juno').click();
  await button(sam, 'Save').click();
  await expect.poll(saved).toEqual(['1 pee']);
});

test('a sheet and the form say when a dog is deleted elsewhere, and carry on with the others', async ({ world }) => {
  await world.setTime(at('10:00'));
  const { phones, tokens, id, dogIds, serverEntries } = await world.family({ dogs: ['Ash', 'Biscuit', 'Juno'] });
  const [sam] = phones;
  const deleteDog = (dog) => world.server.call(tokens[0], 'DELETE', `/families/${id}/dogs/${dogIds[dog]}`);
  await chooseDog(sam, 'All dogs');
  await hold(sam, 'Meal');
  await deleteDog(0);
  await expect(sheet(sam)).toContainText('Ash was deleted on another phone');
  await finishSheet(sam, 'Now');
  await feedRows(sam).click();
  await field(sam, 'Note').fill('Half');
  await deleteDog(1);
  await expect(sam.getByText('Biscuit was deleted on another phone')).toBeVisible();
  await button(sam, 'Save').click();
  await expect.poll(serverEntries).toMatchObject([{ dogId: dogIds[2], note: 'Half' }]);
});

test('an imported No luck names who brought it in and its author, and can be edited', async ({ world }) => {
  const { sam, saved } = await openEntry(world, { entry: { ...PEE, type: 'no_luck', imported: { author: 'Kim' } } });
  await expect(sam.getByText('Biscuit · No luck · imported by Sam, from Kim')).toBeVisible();
  await expect(chip(sam, 'No luck')).toBeChecked();
  await chip(sam, 'Pee').click();
  await button(sam, 'Save').click();
  await expect.poll(saved).toMatchObject({ type: 'pee', outcome: 'outside', imported: { author: 'Kim' } });
});
