import AxeBuilder from '@axe-core/playwright';
import { recordNotifications, remindersStarted, rung } from './support/notifications';
import { button, expect, test } from './support/world';

const today = (time) => `2026-06-10T${time}Z`;
const preview = (page) => page.getByTestId('reminder-preview');
const toggle = (page, name) => page.getByRole('switch', { name });
const chooseDog = (page, name) => page.getByRole('radiogroup', { name: 'Dog' }).getByRole('radio', { name }).click();
const pottyMinutes = (page) => page.getByLabel('Minutes after the last potty');
const pee = (time, dog = 0) => ({ type: 'pee', at: today(time), dog });

async function openReminders(world, time, { entries = [], dogs, dog = 0 } = {}) {
  await world.setTime(today(time));
  const family = await world.seedFamily({ dogs });
  await family.addEntries(entries);
  const page = await world.phone({ token: family.tokens[0], prepare: recordNotifications() });
  await expect(page.getByTestId('log-grid')).toBeVisible({ timeout: 30_000 });
  await page.goto(`/reminders?dog=${family.dogIds[dog]}`);
  await expect(preview(page)).toBeVisible();
  await remindersStarted(page);
  return page;
}

test('the preview follows each rule and pause, and the settings survive a reload', async ({ world }) => {
  const entries = [pee('20:00'), { type: 'meal', at: today('20:10') }, { type: 'crate_in', at: today('20:12') }];
  const page = await openReminders(world, '20:15', { entries });
  await expect(preview(page)).toContainText('Reminders paused · in crate since 20:12');
  await toggle(page, 'Pause during crate time').click();
  await expect(preview(page)).toContainText('Next reminder 21:00');
  await toggle(page, 'Meal first').click();
  await expect(preview(page)).toContainText('Next reminder 20:40');
  await page.getByLabel('Minutes after the last meal').fill('45');
  await expect(preview(page)).toContainText('Next reminder 20:55');
  await toggle(page, 'After a meal').click();
  await page.getByLabel('Night starts').fill('20:45');
  await page.getByLabel('Night ends').fill('07:15');
  await expect(preview(page)).toContainText('Next reminder 07:15 tomorrow · after the night');
  await toggle(page, 'Overnight break').click();
  await page.getByRole('radio', { name: '4 h' }).click();
  await expect(preview(page)).toContainText('Next reminder 00:00 tomorrow · overnight break');
  await page.reload();
  await expect(preview(page)).toContainText('Next reminder 00:00');
  await toggle(page, 'Pause at night').click();
  await expect(preview(page)).toContainText('Next reminder 21:00');
});

test('an interval outside 5 to 720 minutes is explained and changes nothing', async ({ world }) => {
  const page = await openReminders(world, '10:10', { entries: [pee('10:00')] });
  for (const text of ['900', '4', '', '7.5']) {
    await pottyMinutes(page).clear();
    await pottyMinutes(page).pressSequentially(text);
    await pottyMinutes(page).blur();
    await expect(page.getByRole('alert')).toContainText('Enter a whole number of minutes from 5 to 720');
    await expect(preview(page)).toContainText('Next reminder 11:00');
  }
  await pottyMinutes(page).clear();
  await pottyMinutes(page).pressSequentially('120');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await expect(preview(page)).toContainText('Next reminder 12:00');
});

test('each dog has its own settings, which can be copied, and rings once', async ({ world }) => {
  const dogs = ['Biscuit', 'Juno'];
  const page = await openReminders(world, '10:10', { dogs, dog: 1, entries: [pee('10:00', 0), pee('10:05', 1)] });
  await pottyMinutes(page).fill('90');
  await expect(preview(page)).toContainText(/Juno.*11:35/);
  await chooseDog(page, 'Biscuit');
  await expect(preview(page)).toContainText(/Biscuit.*11:00/);
  await button(page, 'Copy from Juno').click();
  await expect(pottyMinutes(page)).toHaveValue('90');
  await expect(preview(page)).toContainText(/Biscuit.*11:30/);
  await button(page, 'Copy from Juno').click();
  await button(page, 'Undo').click();
  await expect(preview(page)).toContainText(/Biscuit.*11:00/);

  const heard = async () => (await rung(page)).map((text) => text.split(' may ')[0]);
  await world.setTime(today('11:00:30'));
  await expect.poll(heard).toEqual(['11:00 Biscuit']);
  await world.setTime(today('11:35:30'));
  await expect.poll(heard).toEqual(['11:00 Biscuit', '11:35 Juno']);
});

test("off duty moves every dog's reminder", async ({ world }) => {
  const page = await openReminders(world, '10:10', {
    dogs: ['Biscuit', 'Juno'],
    entries: [pee('10:00', 0), pee('10:00', 1)],
  });
  await toggle(page, 'Off duty').click();
  await page.getByLabel('Off duty until').fill('17:30');
  await expect(preview(page)).toContainText('Next reminder 17:30 · off duty until then');
  await chooseDog(page, 'Juno');
  await expect(preview(page)).toContainText(/Juno.*17:30/);
  await world.setTime(today('17:30:30'));
  await expect.poll(async () => (await rung(page)).map((text) => text.slice(0, 5))).toEqual(['17:30']);
  await expect(toggle(page, 'Off duty')).not.toBeChecked();
});

test('the suggestion by age changes nothing until it is accepted', async ({ world }) => {
  const page = await openReminders(world, '10:10', { entries: [pee('10:00')] });
  await page.getByRole('button', { name: /Add a birth date/ }).click();
  await page.getByLabel(/^Birth date/).fill('2026-03-01');
  await button(page, 'Save').click();
  await expect(preview(page)).toContainText('Next reminder 11:00');
  await button(page, 'Use 3 h').click();
  await expect(preview(page)).toContainText('Next reminder 13:00');
});

test('"Use estimate" leads a free member through the Paywall, and then times the reminder', async ({ world }) => {
  const yesterday = Array.from({ length: 11 }, (_, i) => ({
    type: 'pee',
    at: Date.parse('2026-06-09T10:00Z') + i * 45 * 60_000,
  }));
  const page = await openReminders(world, '10:10', {
    dogs: ['Biscuit', 'Juno'],
    entries: [...yesterday, pee('10:00')],
  });
  await toggle(page, 'Use estimate').click();
  await button(page, 'Subscribe').click();
  await expect(toggle(page, 'Use estimate')).toBeChecked();
  await expect(page.getByText('45 min, from 10 gaps')).toBeVisible();
  await expect(preview(page)).toContainText('Next reminder 10:45 · estimated gap 45 min');
  await chooseDog(page, 'Juno');
  await toggle(page, 'Use estimate').click();
  await expect(page.getByText('Not enough data yet: 0 of 10')).toBeVisible();
  await world.setTime(today('10:45:30'));
  await expect.poll(() => rung(page)).toEqual(['10:45 Biscuit may need to go out. Last potty 10:00, by Sam.']);
});

test('the screen has no accessibility violations, light or dark', async ({ world }) => {
  const page = await openReminders(world, '10:10', { dogs: ['Biscuit', 'Juno'], entries: [pee('10:00')] });
  await toggle(page, 'Overnight break').click();
  await toggle(page, 'Off duty').click();
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(500);
    expect((await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze()).violations).toEqual([]);
  }
});
