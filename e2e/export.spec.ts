import { readFile } from 'node:fs/promises';
import Papa from 'papaparse';
import { button, expect, openTab, test } from './support/world';

const field = (page, name) => page.getByLabel(name, { exact: true });

async function download(page, format) {
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, `Export ${format}`).click()]);
  return { name: file.suggestedFilename(), text: await readFile(await file.path(), 'utf8') };
}

async function openExport(world, entries) {
  await world.setTime('2026-06-10T12:00Z');
  const family = await world.seedFamily({ members: ['Sam', 'Zoë'], dogs: ['Biscuit', 'Crème, Jr.'] });
  await family.addEntries(entries);
  const sam = await world.phone({ token: family.tokens[0], timezoneId: 'Europe/Berlin' });
  await openTab(sam, 'Insights');
  await sam.getByRole('button', { name: /^Export/ }).click();
  await button(sam, 'Subscribe').click();
  await expect(sam.getByText(`${entries.length} entries on these days`)).toBeVisible();
  return sam;
}

test('Acceptance check 10: premium lock', async ({ world }) => {
  const [sam] = (await world.family({ entries: [{ type: 'pee', at: Date.now() - 60_000 }] })).phones;
  await openTab(sam, 'Insights');
  await sam.getByRole('button', { name: /^Export/ }).click();
  await expect(sam.getByRole('heading', { name: 'Premium', level: 1 })).toBeVisible();
  await button(sam, 'Subscribe').click();
  const { name, text } = await download(sam, 'CSV');
  expect(name).toMatch(/\.csv$/);
  expect(text.split('\r\n')).toEqual([
    '\uFEFFdate,time,dog,type,outcome,spot,note,logged_by,occurred_at,id,tap_id',
    expect.stringContaining(',Biscuit,pee,outside,,,Sam,'),
  ]);
  await button(sam, 'Back').click();
  await expect(sam.getByTestId('estimate')).toBeVisible();
});

test('with two dogs every row names its dog, and accents, commas, lines and formulas stay text', async ({ world }) => {
  const sam = await openExport(world, [
    { type: 'poop', at: '2026-06-09T22:30Z', spot: 'Kitchen', dog: 1, by: 1, note: 'Très "mou",\nagain' },
    { type: 'meal', at: '2026-06-10T06:00Z', note: '=1+1' },
  ]);
  const { data, errors } = Papa.parse((await download(sam, 'CSV')).text, { header: true });
  expect(errors).toEqual([]);
  expect(data).toMatchObject([
    {
      date: '2026-06-10',
      time: '00:30',
      dog: 'Crème, Jr.',
      spot: 'Kitchen',
      note: 'Très "mou",\nagain',
      logged_by: 'Zoë',
      occurred_at: '2026-06-10T00:30:00+02:00',
    },
    { dog: 'Biscuit', type: 'meal', outcome: '', note: "'=1+1" },
  ]);
});

test('JSON holds the whole of the chosen local days, and a backwards or empty range is refused', async ({ world }) => {
  const times = ['06-07T23:59', '06-08T00:00', '06-09T23:59', '06-10T00:00'];
  const sam = await openExport(
    world,
    times.map((time) => ({ type: 'water', at: `2026-${time}+02:00`, note: `=${time}` })),
  );
  await field(sam, 'To').fill('2026-06-06');
  await expect(sam.getByText('Nothing was logged on these days')).toBeVisible();
  await expect(button(sam, 'Export CSV')).toBeDisabled();
  await field(sam, 'From').fill('2026-06-08');
  await field(sam, 'To').fill('2026-06-07');
  await expect(sam.getByRole('alert')).toHaveText("The last day can't be before the first");
  await expect(button(sam, 'Export CSV')).toBeDisabled();
  await field(sam, 'To').fill('2026-06-09');
  await sam.getByRole('radio', { name: 'JSON' }).click();
  const { name, text } = await download(sam, 'JSON');
  expect(name).toBe('potty-log-2026-06-08-to-2026-06-09.json');
  expect(JSON.parse(text).map(({ note }) => note)).toEqual(['=06-08T00:00', '=06-09T23:59']);
});
