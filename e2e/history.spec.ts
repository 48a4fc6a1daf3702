import { button, expect, openTab, test } from './support/world';

const rows = (page) => page.getByTestId('history-row');
const days = (page) => page.getByTestId('history-list').getByRole('heading');
const chip = (page, name) => page.getByRole('radio', { name, exact: true });

/** Sam's phone, open on History. */
async function openHistory(world, { now = '2026-06-10T12:00Z', dogs, entries = [], ...options } = {}) {
  await world.setTime(now);
  const family = await world.seedFamily({ members: ['Sam', 'Lee'], dogs });
  await family.addEntries(entries);
  const sam = await world.phone({ token: family.tokens[0], ...options });
  await openTab(sam, 'History');
  return { family, sam };
}

const TWO_DOGS = {
  dogs: ['Biscuit', 'Juno'],
  entries: [
    { type: 'walk', at: '2026-06-09T20:30Z' },
    { type: 'pee', at: '2026-06-10T07:10Z' },
    { type: 'meal', at: '2026-06-10T07:30Z', dog: 1, by: 1 },
    { type: 'poop', at: '2026-06-10T08:05Z', spot: 'Kitchen', by: 1, note: 'By the\nback door' },
  ],
};

test('rows are grouped by day, say who, where and which dog, and can be filtered', async ({ world }) => {
  const { sam } = await openHistory(world, TWO_DOGS);
  await expect(days(sam)).toHaveText(['Today', 'Yesterday']);
  await expect(rows(sam)).toHaveText([
    /Biscuit · Poop accident.*Kitchen · by Lee.*By the\sback door.*08:05/,
    /Juno · Meal.*by Lee.*07:30/,
    /Biscuit · Pee outside.*by Sam.*07:10/,
    /Biscuit · Walk.*by Sam.*20:30/,
  ]);
  await chip(sam, 'Juno').click();
  await expect(rows(sam)).toHaveText([/Meal/]);
  await chip(sam, 'Pee').click();
  await expect(sam.getByText('Nothing matches')).toBeVisible();
  await chip(sam, 'All dogs').click();
  await expect(rows(sam)).toHaveText([/Pee outside/]);
});

test('each day has its totals, accidents have a filter, and a date can be jumped to', async ({ world }) => {
  const entries = [
    ...TWO_DOGS.entries,
    { type: 'pee', at: '2026-05-01T23:59Z', spot: 'Bedroom' },
    { type: 'meal', at: '2026-05-02T00:00Z' },
  ];
  const { sam } = await openHistory(world, { ...TWO_DOGS, entries });
  await expect(sam.getByTestId('day-totals')).toHaveText([
    '1 outside · 1 accident · 1 meal',
    '1 entry',
    '1 meal',
    '1 accident',
  ]);
  await chip(sam, 'Accident').click();
  await expect(rows(sam)).toHaveText([/Poop accident/, /Pee accident/]);
  await chip(sam, 'All').click();
  await button(sam, 'Jump to date').click();
  await sam.getByLabel('This day and earlier').fill('2026-05-01');
  await expect(days(sam)).toHaveText(['Fri, May 1']);
  await button(sam, 'Clear date').click();
  await expect(days(sam)).toHaveCount(4);
});

test('older days load as the list scrolls, and only rows near the screen exist', async ({ world }) => {
  const start = Date.parse('2026-05-01T00:00Z');
  const entries = Array.from({ length: 400 }, (_, i) => ({ type: 'water', at: start + i * 7_200_000, note: `#${i}.` }));
  const { sam } = await openHistory(world, { entries });
  await expect(rows(sam).first()).toContainText('#399.');
  await expect(async () => {
    await sam.getByTestId('history-list').evaluate((list) => list.scrollBy(0, 3000));
    await expect(sam.getByText('#0.')).toBeVisible({ timeout: 100 });
  }).toPass({ intervals: [50] });
  await expect(days(sam).last()).toHaveText('Fri, May 1');
  expect(await rows(sam).count()).toBeLessThan(120);
});

test('a crate from 23:00 to 06:00 over the night clocks go back lasts 8 h', async ({ world }) => {
  const { sam } = await openHistory(world, {
    now: '2026-10-25T09:00+01:00',
    timezoneId: 'Europe/Berlin',
    entries: [
      { type: 'crate_in', at: '2026-10-24T23:00+02:00' },
      { type: 'crate_out', at: '2026-10-25T06:00+01:00' },
    ],
  });
  await expect(rows(sam)).toHaveText([/Crate out8 h · by Sam06:00/, /Crate inby Sam23:00/]);
});

test('a pee at 09:00 in New York shows 08:00 once the phone is in Chicago', async ({ world }) => {
  const entries = [
    { type: 'water', at: '2026-06-10T00:30-04:00' },
    { type: 'pee', at: '2026-06-10T09:00-04:00' },
  ];
  const { sam } = await openHistory(world, { now: '2026-06-10T15:00Z', entries, timezoneId: undefined });
  const device = await sam.context().newCDPSession(sam);
  const moveTo = async (timezoneId) => {
    await device.send('Emulation.setTimezoneOverride', { timezoneId });
    await world.advance(1);
  };
  await moveTo('America/New_York');
  await expect(rows(sam)).toHaveText([/09:00/, /00:30/]);
  await expect(days(sam)).toHaveText(['Today']);
  await moveTo('America/Chicago');
  await expect(rows(sam)).toHaveText([/08:00/, /23:30/]);
  await expect(days(sam)).toHaveText(['Today', 'Yesterday']);
});

test('"Today" rolls over at midnight, and a nap over it ends under the new day', async ({ world }) => {
  const entries = [{ type: 'nap_start', at: '2026-06-10T23:30Z' }];
  const { sam, family } = await openHistory(world, { now: '2026-06-10T23:35Z', entries });
  await expect(days(sam)).toHaveText(['Today']);
  await world.setTime('2026-06-11T00:21Z');
  await expect(days(sam)).toHaveText(['Yesterday']);
  await family.addEntries([{ type: 'nap_end', at: '2026-06-11T00:20Z', by: 1 }]);
  await expect(sam.getByTestId('history-list')).toContainText(
    /Today1 entryNap end50 min · by Lee00:20Yesterday1 entryNap start/,
  );
});

for (const [locale, shown] of [
  ['en-GB', '20:30'],
  ['en-US', '8:30 PM'],
]) {
  test(`a phone in ${locale} shows ${shown} in History and in the picker`, async ({ world }) => {
    const { sam } = await openHistory(world, { locale, entries: [{ type: 'walk', at: '2026-06-09T20:30Z' }] });
    await expect(rows(sam)).toHaveText(`Walkby Sam${shown}`);
    await rows(sam).click();
    await expect(sam.getByLabel('Time', { exact: true }).locator('..')).toHaveText(shown);
  });
}

test('Share today gives the share sheet a block for each dog shown, in 24-hour time', async ({ world }) => {
  const prepare = (context) =>
    context.addInitScript(() => (navigator.share = async ({ text }) => void (window.shared = text)));
  const { sam } = await openHistory(world, { ...TWO_DOGS, now: '2026-06-10T08:30Z', locale: 'en-US', prepare });
  await expect(rows(sam)).toHaveCount(4);
  const biscuit = [
    'Biscuit – Wed, Jun 10, 2026',
    '07:10 Pee – outside (Sam)',
    '08:05 Poop – accident, Kitchen (Lee): By the back door',
    'Next break: 09:05',
  ].join('\n');
  const juno = 'Juno – Wed, Jun 10, 2026\n07:30 Meal (Lee)\nNext break: due now (08:30)';
  await button(sam, 'Share today').click();
  await expect.poll(() => sam.evaluate(() => window.shared)).toBe(`${biscuit}\n\n${juno}`);
  await chip(sam, 'Juno').click();
  await button(sam, 'Share today').click();
  await expect.poll(() => sam.evaluate(() => window.shared)).toBe(juno);
});

test('a browser without a share sheet copies the text, and says so', async ({ world }) => {
  const { sam } = await openHistory(world, {
    entries: [{ type: 'pee', at: '2026-06-10T07:10Z' }],
    permissions: ['clipboard-read', 'clipboard-write'],
    prepare: (context) => context.addInitScript(() => delete Navigator.prototype.share),
  });
  await expect(rows(sam)).toHaveCount(1);
  await button(sam, 'Share today').click();
  await expect(sam.getByText("Copied. Paste today's log")).toBeVisible();
  expect(await sam.evaluate(() => navigator.clipboard.readText())).toContain('07:10 Pee – outside (Sam)');
});

test('Acceptance check 12: deleting a dog', async ({ world }) => {
  await world.setTime('2026-06-10T12:00Z');
  const { phones } = await world.family({ members: ['Sam', 'Lee'], ...TWO_DOGS });
  const [sam] = phones;
  for (const page of phones) {
    await openTab(page, 'History');
    await expect(rows(page)).toHaveCount(4);
  }
  await openTab(sam, 'Family');
  await sam.getByRole('button', { name: /^Dogs/ }).click();
  await sam.getByRole('button', { name: /^Biscuit/ }).click();
  await button(sam, 'Delete dog').click();
  await button(sam, 'Delete').click();
  await expect(sam.getByRole('heading', { name: 'Dogs' })).toBeVisible();
  await button(sam, 'Back').click();
  await openTab(sam, 'History');
  for (const page of phones) await expect(rows(page)).toHaveText([/^Meal/]);
});
