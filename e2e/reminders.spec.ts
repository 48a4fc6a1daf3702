import {
  clickLastNotification,
  recordNotifications,
  remindersStarted,
  rung,
  stillOnScreen,
} from './support/notifications';
import { button, expect, feedRows, openTab, test } from './support/world';

const today = (time) => `2026-06-10T${time}Z`;
const tomorrow = (time) => `2026-06-11T${time}Z`;
const nextReminder = (page) => page.getByTestId('next-reminder');
const hero = (page) => page.getByTestId('hero');

async function familyAt(world, time, { notifications, ...options } = {}) {
  await world.setTime(today(time));
  return world.family({ prepare: recordNotifications(notifications), ...options });
}

/** Clocks run on between moves, so taps are made early in their minute and the ring is looked for late in its own. */
async function expectRingAt(world, page, minute, notification) {
  await remindersStarted(page);
  const before = await rung(page);
  await world.setTime(Date.parse(minute) - 60_000);
  await page.waitForTimeout(250);
  expect(await rung(page)).toEqual(before);
  await world.setTime(Date.parse(minute) + 45_000);
  await expect.poll(() => rung(page)).toEqual([...before, notification]);
}

async function expectSilenceUntil(world, page, time) {
  await remindersStarted(page);
  await page.waitForTimeout(250);
  await world.setTime(time);
  await page.waitForTimeout(250);
  expect(await rung(page)).toEqual([]);
}

test('Acceptance check 6: hourly reminder', async ({ world }) => {
  const [sam] = (await familyAt(world, '09:00')).phones;
  await world.setTime(today('10:00:10'));
  await button(sam, 'Pee outside').click();
  await expect(nextReminder(sam)).toContainText('Next reminder 11:00 · 1 h after last potty');
  await expectRingAt(world, sam, today('11:00'), '11:00 Biscuit may need to go out. Last potty 10:00, by Sam.');
  await expect(hero(sam)).toContainText('Time to go out');
  await expect(nextReminder(sam)).toHaveCount(0);
});

test('Acceptance check 7: meal reminder', async ({ world }) => {
  const [sam] = (await familyAt(world, '09:00')).phones;
  await world.setTime(today('10:00:10'));
  await button(sam, 'Pee outside').click();
  await expect(nextReminder(sam)).toContainText('11:00');
  await world.setTime(today('10:50:10'));
  await button(sam, 'Meal').click();
  await expect(nextReminder(sam)).toContainText('Next reminder 11:20 · 30 min after meal');
  await expectRingAt(
    world,
    sam,
    today('11:20'),
    '11:20 Biscuit may need to go out. Last potty 10:00, by Sam. Last meal 10:50.',
  );
});

test('Acceptance check 8: night pause', async ({ world }) => {
  const [sam] = (await familyAt(world, '21:00')).phones;
  await world.setTime(today('21:30:10'));
  await button(sam, 'Pee outside').click();
  await expect(nextReminder(sam)).toContainText('Next reminder 06:30 tomorrow · after the night');
  await expectSilenceUntil(world, sam, tomorrow('03:00'));
  await sam.reload();
  await expect(nextReminder(sam)).toContainText('06:30');
  await expectRingAt(
    world,
    sam,
    tomorrow('06:30'),
    '06:30 Biscuit may need to go out. Last potty 21:30 yesterday, by Sam.',
  );
});

test('a nap started on one phone cancels the reminder on the other', async ({ world }) => {
  const entries = [{ type: 'pee', at: today('10:00') }];
  const [sam, lee] = (await familyAt(world, '10:10', { members: ['Sam', 'Lee'], entries })).phones;
  await expect(nextReminder(sam)).toContainText('11:00');
  await button(lee, 'Nap start').click();
  await expect(hero(sam)).toContainText('Reminders paused · napping since 10:1');
  await expectSilenceUntil(world, sam, today('11:30'));
  await button(lee, 'Nap end').click();
  await expect(hero(sam)).toContainText('Time to go out');
});

test('a pee at 11:02 on another phone dismisses the 11:00 reminder and schedules 12:02', async ({ world }) => {
  const entries = [{ type: 'pee', at: today('10:00'), by: 1 }];
  const [sam, lee] = (await familyAt(world, '10:10', { members: ['Sam', 'Lee'], entries })).phones;
  await expectRingAt(world, sam, today('11:00'), '11:00 Biscuit may need to go out. Last potty 10:00, by Lee.');
  await world.setTime(today('11:02:10'));
  expect(await stillOnScreen(sam)).toBe(1);
  await button(lee, 'Pee outside').click();
  await expect.poll(() => stillOnScreen(sam)).toBe(0);
  await expectRingAt(world, sam, today('12:02'), '12:02 Biscuit may need to go out. Last potty 11:02, by Lee.');
});

test('"No luck" rings again in 15 minutes, and survives a reload', async ({ world }) => {
  const [sam] = (await familyAt(world, '11:01', { entries: [{ type: 'pee', at: today('10:00') }] })).phones;
  await world.setTime(today('11:05:10'));
  await sam.getByRole('button', { name: /No luck/ }).click();
  await expect(nextReminder(sam)).toContainText('Next reminder 11:20 · retry after no luck');
  await sam.reload();
  await expect(nextReminder(sam)).toContainText('11:20');
  await expectRingAt(
    world,
    sam,
    today('11:20'),
    '11:20 Biscuit may need to go out. Last potty 10:00, by Sam. No luck 11:05, by Sam.',
  );
});

test('clicking a reminder opens Home on its dog, from any screen', async ({ world }) => {
  const entries = [{ type: 'pee', at: today('10:00'), dog: 1 }];
  const [sam] = (await familyAt(world, '10:10', { dogs: ['Biscuit', 'Juno'], entries })).phones;
  await openTab(sam, 'Family');
  await sam.getByRole('button', { name: /^Settings/ }).click();
  await expectRingAt(world, sam, today('11:00'), '11:00 Juno may need to go out. Last potty 10:00, by Sam.');
  await clickLastNotification(sam);
  await expect(hero(sam)).toBeVisible();
  await expect(hero(sam)).toContainText('Juno');
  await expect(feedRows(sam)).toHaveCount(1);
});

test('two tabs ring once', async ({ world }) => {
  const [first] = (await familyAt(world, '10:10', { entries: [{ type: 'pee', at: today('10:00') }] })).phones;
  const second = await first.context().newPage();
  await second.goto('/');
  await expect(nextReminder(second)).toContainText('11:00');
  for (const tab of [first, second]) await remindersStarted(tab);
  await world.setTime(today('11:00:30'));
  const both = async () => [...(await rung(first)), ...(await rung(second))];
  await expect.poll(both).toHaveLength(1);
  await second.waitForTimeout(500);
  expect(await both()).toHaveLength(1);
});

test('crating a young puppy at bedtime offers an overnight break, which then rings', async ({ world }) => {
  const { phones, dogIds } = await familyAt(world, '21:50', { entries: [{ type: 'pee', at: today('21:45') }] });
  const [sam] = phones;
  await sam.goto(`/dogs/${dogIds[0]}`);
  await sam.getByLabel('Birth date', { exact: true }).fill('2026-04-08');
  await button(sam, 'Save').click();
  await button(sam, 'Crate in').click();
  await button(sam, 'Wake me').click();
  await expect(button(sam, 'Wake me')).toHaveCount(0);
  const notification = '00:45 Biscuit may need to go out. Last potty 21:45 yesterday, by Sam.';
  await expectRingAt(world, sam, tomorrow('00:45'), notification);
});

test('permission is asked for once there is a reminder, and then it rings', async ({ world }) => {
  const [sam] = (await familyAt(world, '09:00', { notifications: { permission: 'default' } })).phones;
  await world.setTime(today('10:00:10'));
  await expect(button(sam, 'Turn on')).toHaveCount(0);
  await button(sam, 'Pee outside').click();
  await button(sam, 'Turn on').click();
  await expect(button(sam, 'Turn on')).toHaveCount(0);
  await expectRingAt(world, sam, today('11:00'), '11:00 Biscuit may need to go out. Last potty 10:00, by Sam.');
});

test('with permission denied, Home shows the banner and the times, and its buttons stay put', async ({ world }) => {
  const entries = [{ type: 'pee', at: today('10:00') }];
  const [sam] = (
    await familyAt(world, '10:10', { entries, notifications: { permission: 'default', answer: 'denied' } })
  ).phones;
  const grid = await sam.getByTestId('log-grid').boundingBox();
  await button(sam, 'Turn on').click();
  await expect(sam.getByTestId('permission-banner')).toContainText('Notifications are off');
  await expect(nextReminder(sam)).toContainText('11:00');
  expect(await sam.getByTestId('log-grid').boundingBox()).toEqual(grid);
  await expectSilenceUntil(world, sam, today('11:05'));

  await button(sam, 'How to allow').click();
  await sam.evaluate(() => (Notification.permission = 'granted'));
  await button(sam, 'Check again').click();
  await expect(sam.getByTestId('permission-banner')).toHaveCount(0);
});
