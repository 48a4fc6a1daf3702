import { at, finishSheet, hold, sheet, SMALL_PHONE, toast, typeTime } from './support/home';
import { button, expect, feedRows, openTab, test } from './support/world';

const addedLines = (page) => page.getByTestId('added-line');

async function chooseExactly(page, time) {
  await button(page, 'Exact time').click();
  await typeTime(page, time);
  await button(page, 'Save').click();
}

async function afternoon(world) {
  await world.setTime(at('15:00'));
  const times = { nap_start: '13:00', nap_end: '14:00', pee: '14:30' };
  return world.family({ entries: Object.entries(times).map(([type, time]) => ({ type, at: at(time) })) });
}

test('a nap forgotten this morning is saved as from and to, and the reminder stands', async ({ world }) => {
  const [sam] = (await afternoon(world)).phones;
  await hold(sam, 'Nap start');
  await chooseExactly(sam, '10:00');
  await expect(sheet(sam)).toContainText('When did the nap end?');
  await expect(button(sam, 'Still napping')).toHaveCount(0);
  await chooseExactly(sam, '09:45');
  await expect(sheet(sam).getByRole('alert')).toHaveText('The end must come after the start.');
  await typeTime(sam, '10:45');
  await finishSheet(sam, 'Save');
  await expect(toast(sam)).toContainText('From 10:00 to 10:45');
  await expect(feedRows(sam)).toHaveText([/14:30/, /14:00/, /13:00/, /10:45Nap end/, /10:00Nap start/]);
  await expect(sam.getByTestId('next-reminder')).toContainText('15:30');
});

test('a crate time can be still going, and an end before its start is refused', async ({ world }) => {
  const [sam] = (await afternoon(world)).phones;
  await hold(sam, 'Crate in');
  await button(sam, '10 min ago').click();
  await finishSheet(sam, 'Still in the crate');
  await hold(sam, 'Crate out');
  await button(sam, '15 min ago').click();
  await expect(sheet(sam).getByRole('alert')).toContainText("Biscuit's crate time began later");
  await finishSheet(sam, '5 min ago');
  await expect(feedRows(sam)).toContainText([/14:55Crate out/, /14:50Crate in/]);
});

test('23:50 typed at 00:10 is yesterday, and the sheet, toast and feed say so', async ({ world }) => {
  await world.setTime(at('00:10'));
  const { phones, serverEntries } = await world.family();
  const [sam] = phones;
  await hold(sam, 'Pee outside');
  await button(sam, 'Exact time').click();
  await typeTime(sam, '23:50');
  await expect(sheet(sam)).toContainText('Yesterday, 20 min ago');
  await finishSheet(sam, 'Save');
  await expect(toast(sam)).toContainText('Yesterday at 23:50');
  await expect(feedRows(sam)).toHaveText([/Yesterday\s23:50/]);
  await expect.poll(serverEntries).toMatchObject([{ occurredAt: '2026-06-09T23:50:00.000Z' }]);
});

test('Add missed takes five lines in 12 actions, and moves no button', async ({ world }) => {
  await world.setTime(at('15:00'));
  const { phones, serverEntries } = await world.family({ viewport: SMALL_PHONE });
  const [sam] = phones;
  const grid = await sam.getByTestId('log-grid').boundingBox();
  const note = { '07:05': 'Pee outside', '07:20': 'Meal', '08:00': 'Nap start', '09:10': 'Nap end', '09:15': 'Walk' };
  const places = new Set();

  await expect(button(sam, 'Add missed')).toBeInViewport();
  await button(sam, 'Add missed').click();
  for (const [time, name] of Object.entries(note)) {
    await typeTime(sam, time);
    await button(sheet(sam), name).click();
    await expect(addedLines(sam).first()).toContainText(`${name}At ${time}`);
    places.add((await button(sheet(sam), 'Meal').boundingBox()).y);
  }
  await finishSheet(sam, 'Close');

  const saved = async () => (await serverEntries()).map((entry) => `${entry.occurredAt.slice(11)} ${entry.type}`);
  await expect
    .poll(saved)
    .toEqual(
      ['pee', 'meal', 'nap_start', 'nap_end', 'walk'].map((type, i) => `${Object.keys(note)[i]}:00.000Z ${type}`),
    );
  expect(places.size).toBe(1);
  expect(await sam.getByTestId('log-grid').boundingBox()).toEqual(grid);
});

test('Add missed opens from History, asks for a spot or an end, and undoes any line', async ({ world }) => {
  const [sam] = (await afternoon(world)).phones;
  await openTab(sam, 'History');
  await button(sam, 'Add missed').click();
  for (const [time, ...names] of [
    ['08:00', 'Poop accident', 'Kitchen'],
    ['09:00', 'Water'],
    ['10:00', 'Nap start', 'After 45 min'],
    ['11:00', 'Crate out'],
  ]) {
    await typeTime(sam, time);
    for (const name of names) await button(sheet(sam), name).click();
  }
  await expect(sheet(sam).getByRole('alert')).toHaveText("Biscuit wasn't in the crate at that time.");
  await button(sam, 'Undo Water, At 09:00').click();
  await expect(addedLines(sam)).toHaveText([/From 10:00 to 10:45/, /At 08:00 · Kitchen/]);
  await finishSheet(sam, 'Close');
  await expect(sam.getByTestId('history-row')).toHaveText([/14:30/, /14:00/, /13:00/, /10:45/, /10:00/, /08:00/]);
});
