import { readFile } from 'node:fs/promises';
import { button, expect, feedRows, openTab, test } from './support/world';

const rows = (page) => page.getByTestId('history-row');
const preview = (page) => page.getByTestId('import-preview');

async function openImport(page) {
  await openTab(page, 'Family');
  await page.getByRole('button', { name: /^Import/ }).click();
}

async function chooseFile(page, content) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Choose file').click()]);
  await chooser.setFiles({ name: 'log.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
}

test('a typed sheet is asked about, previewed and saved once, and says who imported it', async ({ world }) => {
  await world.setTime('2026-06-10T12:00Z');
  const family = await world.family({ members: ['Sam', 'Lee'], dogs: ['Biscuit', 'Juno'] });
  const [sam, lee] = family.phones;
  const sheet = `\uFEFFFirst week\r\n\r\nDate;Time;Type;Spot;By\r
03/04/2026;7:05;Both outside;;Gran\r\n03/04/2026;8:30 PM; poop ACCIDENT ;Hall\r\n04/04/2026;9:00;Zoomies`;
  const answer = async (page) => {
    await chooseFile(page, sheet);
    await page.getByRole('radio', { name: 'April 3, 2026' }).click();
    await expect(preview(page)).toBeHidden();
    await page.getByRole('radio', { name: 'Juno' }).click();
  };

  await openImport(sam);
  await chooseFile(sam, 'date,type\n2026-06-01,pee');
  await expect(sam.getByRole('alert')).toContainText('no column named time');
  await answer(sam);
  await expect(preview(sam)).toContainText(/3 entries to addApr 3, 2026New spot: Hall1 row can't be read/);
  await expect(sam.getByTestId('import-problem')).toContainText('Line 6: “Zoomies” is not a type');
  expect(await family.serverEntries()).toEqual([]);
  await button(sam, 'Import').click();
  await expect(sam.getByText('Imported 3 entries.')).toBeVisible();
  await button(sam, 'Open History').click();
  await openTab(lee, 'History');
  for (const page of [sam, lee]) {
    await expect(rows(page)).toHaveText([
      'Juno · Poop accidentHall · imported by Sam20:30',
      'Juno · Both outsideimported by Sam, from Gran07:05',
    ]);
  }

  await openImport(lee);
  await answer(lee);
  await expect(preview(lee)).toContainText(/Nothing to add.*3 entries/);
  await expect(button(lee, 'Import')).toBeHidden();
});

test('an exported CSV gives a new family the same log', async ({ world }) => {
  await world.setTime('2026-06-10T12:00Z');
  const entries = [{ type: 'poop', at: '2026-06-09T22:30Z', spot: 'Kitchen', dog: 1, note: 'a;=1+1;b' }];
  const [sam] = (await world.family({ dogs: ['Biscuit', 'Juno'], entries })).phones;
  await button(sam, 'Both outside').click();
  await expect(feedRows(sam).first()).toContainText('outside');
  await openTab(sam, 'Insights');
  await sam.getByRole('button', { name: /^Export/ }).click();
  await button(sam, 'Subscribe').click();
  const [file] = await Promise.all([sam.waitForEvent('download'), button(sam, 'Export CSV').click()]);

  const [kim] = (await world.family({ members: ['Kim'] })).phones;
  await openImport(kim);
  await chooseFile(kim, await readFile(await file.path()));
  await expect(preview(kim)).toContainText(/3 entries to add.*New dog: Juno$/);
  await button(kim, 'Import').click();
  await button(kim, 'Open History').click();
  await expect(rows(kim)).toHaveText([
    'Biscuit · Both outsideimported by Kim, from Sam12:00',
    'Juno · Poop accidentKitchen · imported by Kim, from Sama;=1+1;b22:30',
  ]);
});
