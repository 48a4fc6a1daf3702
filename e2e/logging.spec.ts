import { at, finishSheet, hero, hold, pressQuickly, sheet, SMALL_PHONE, toast } from './support/home';
import { button, expect, feedRows, test } from './support/world';

const both = { members: ['Sam', 'Lee'] };

test.beforeEach(({ world }) => world.setTime(at('10:00')));

test('Acceptance check 3: one-tap logging', async ({ world }) => {
  const [sam, lee] = (await world.family(both)).phones;
  await button(lee, 'Pee outside').tap();
  await expect(toast(lee)).toContainText('Biscuit · Pee outside');
  await expect(feedRows(sam)).toHaveText([/10:00.*Pee outside.*by Lee$/], { timeout: 10_000 });
  await expect(hero(sam)).toContainText('Just now');
});

test('every button logs what it says, and the feed keeps the last five', async ({ world }) => {
  const { phones, serverEntries } = await world.family();
  const [sam] = phones;
  const labels = ['Pee outside', 'Poop outside', 'Both outside', 'Meal', 'Water', 'Walk', 'Nap start', 'Nap end'];
  for (const label of [...labels, 'Crate in', 'Crate out', 'Wake-up']) {
    await button(sam, label).click();
    await expect(toast(sam)).toContainText(`Biscuit · ${label}`);
    await world.advance(1);
  }
  await expect(sam.getByTestId('log-grid').getByRole('button')).toHaveCount(11);
  await expect(feedRows(sam)).toHaveText([/Wake-up/, /Crate out/, /Crate in/, /Nap end/, /Nap start/]);
  const types = async () => (await serverEntries()).map((entry) => entry.type).sort();
  await expect
    .poll(types)
    .toEqual('crate_in crate_out meal nap_end nap_start pee pee poop poop wake walk water'.split(' '));
});

test('Undo takes back all that the tap wrote, on both phones', async ({ world }) => {
  const [sam, lee] = (await world.family({ ...both, entries: [{ type: 'nap_start', at: at('09:00') }] })).phones;
  await button(sam, 'Both outside').click();
  await expect(toast(sam)).toContainText('Also ended nap');
  await expect(feedRows(lee)).toHaveText([/Both outside.*Also ended nap/, /Nap start/]);
  await button(sam, 'Undo').click();
  for (const page of [sam, lee]) {
    await expect(feedRows(page)).toHaveText([/Nap start/]);
    await expect(button(page, 'Nap end')).toBeVisible();
  }
});

test('Undo is offered for five seconds', async ({ world }) => {
  const [sam] = (await world.family()).phones;
  await sam.clock.pauseAt(world.server.now() + 5000);
  await button(sam, 'Meal').click();
  await expect(button(sam, 'Undo')).toBeVisible();
  await sam.clock.runFor(4900);
  await expect(button(sam, 'Undo')).toBeVisible();
  await sam.clock.runFor(200);
  await expect(toast(sam)).toBeHidden();
  await expect(feedRows(sam)).toHaveCount(1);
});

test('a double tap counts once, and two different buttons both count', async ({ world }) => {
  const [sam] = (await world.family()).phones;
  await pressQuickly(sam, ['Pee outside', 'Pee outside', 'Poop outside', 'Nap start', 'Nap start'], 20);
  await expect(feedRows(sam)).toHaveText([/Nap start/, /Poop outside/, /Pee outside/]);
});

test('an accident is two taps, and is timed at the first', async ({ world }) => {
  const [sam, lee] = (await world.family(both)).phones;
  await button(sam, 'Poop accident').click();
  await expect(sheet(sam).getByRole('button', { name: /room|Entryway|Kitchen/ })).toHaveText([
    'Living room',
    'Bedroom',
    'Entryway',
    'Kitchen',
  ]);
  await world.advance(3);
  await finishSheet(sam, 'Bedroom');
  await expect(button(sam, 'Undo')).toBeVisible();
  await expect(feedRows(lee)).toHaveText([/10:00.*Poop accident · Bedroom/]);
});

test('closing the Spot picker saves nothing', async ({ world }) => {
  const [sam] = (await world.family()).phones;
  await button(sam, 'Pee accident').click();
  await finishSheet(sam, 'Close');
  await button(sam, 'Water').click();
  await expect(feedRows(sam)).toHaveText([/Water/]);
});

test('a custom spot is checked, shared, matched whatever its case, and removable', async ({ world }) => {
  const [sam, lee] = (await world.family(both)).phones;
  const addSpot = async (page, name) => {
    await button(page, 'Pee accident').click();
    await button(page, 'Add spot').click();
    await button(page, 'Save').click();
    await expect(sheet(page)).toContainText('Enter a name for the spot');
    await page.getByLabel('Spot name').fill(name);
    await finishSheet(page, 'Save');
  };
  await addSpot(sam, ' Back  hall ');
  await expect(feedRows(lee)).toHaveText([/Pee accident · Back hall/]);
  await addSpot(lee, 'BACK HALL');
  await expect(feedRows(sam)).toHaveText([/· Back hall/, /· Back hall/]);

  await button(sam, 'Pee accident').click();
  await button(sam, 'Edit spots').click();
  await button(sam, 'Remove Back hall').click();
  await button(lee, 'Pee accident').click();
  await expect(button(lee, 'Kitchen')).toBeVisible();
  await expect(button(lee, 'Back hall')).toBeHidden();
  await expect(feedRows(lee)).toHaveText([/· Back hall/, /· Back hall/]);
});

test('Earlier replays the tap, and leaves no automatic end behind', async ({ world }) => {
  const [sam] = (await world.family({ entries: [{ type: 'nap_start', at: at('09:50') }] })).phones;
  await button(sam, 'Pee outside').click();
  await expect(feedRows(sam)).toHaveText([/Pee outside.*Also ended nap/, /Nap start/]);
  await button(sam, 'Earlier').click();
  await finishSheet(sam, '15 min ago');
  await expect(feedRows(sam)).toHaveText([/09:50.*Nap start/, /09:45.*Pee outside/]);
  await expect(toast(sam)).toContainText('At 09:45');
});

test('a long press offers earlier times and an exact one, never a future one', async ({ world }) => {
  const [sam] = (await world.family()).phones;
  await hold(sam, 'Meal');
  await expect(sheet(sam).getByRole('button', { name: /ago/ })).toHaveText([/^5 /, /^10 /, /^15 /, /^30 /, /^60 /]);
  await button(sam, 'Exact time').click();
  await sheet(sam).getByLabel('Time', { exact: true }).fill('10:30');
  await sheet(sam).getByLabel('Date').fill('2026-06-10');
  await expect(sheet(sam)).toContainText("can't be in the future");
  await expect(button(sam, 'Save')).toBeDisabled();
  await sheet(sam).getByLabel('Time', { exact: true }).fill('07:20');
  await finishSheet(sam, 'Save');

  await hold(sam, 'Pee accident');
  await button(sam, '30 min ago').click();
  await finishSheet(sam, 'Kitchen');
  await expect(feedRows(sam)).toHaveText([/09:30.*Pee accident · Kitchen/, /07:20.*Meal/]);
});

test('the toast says when someone else has just logged the same', async ({ world }) => {
  const [sam] = (await world.family({ ...both, entries: [{ type: 'pee', at: at('09:59'), by: 1 }] })).phones;
  await button(sam, 'Pee outside').click();
  await expect(toast(sam)).toContainText('Lee logged this 1 min ago');
  await expect(feedRows(sam)).toHaveCount(2);
});

test('long names and spots are shown whole', async ({ world }) => {
  const spot = 'Underthestairsbythebackdoormat';
  const family = await world.seedFamily({ members: ['Grandma Josephine', 'Grandma Annabelle'] });
  await family.addEntries([{ type: 'poop', at: '2026-06-09T22:00Z', spot: 'Living room', by: 1 }]);
  const jo = await world.phone({ token: family.tokens[0], viewport: SMALL_PHONE });
  const isCut = (text) =>
    text.scrollWidth > text.clientWidth ||
    text.getBoundingClientRect().right > text.closest('button').getBoundingClientRect().right;
  await button(jo, 'Pee accident').click();
  await button(jo, 'Add spot').click();
  await jo.getByLabel('Spot name').fill(spot);
  await finishSheet(jo, 'Save');
  for (const text of [spot, 'by Grandma Josephine', 'by Grandma Annabelle', 'Yesterday']) {
    expect(await feedRows(jo).getByText(text).evaluate(isCut), text).toBe(false);
  }
  await button(jo, 'Poop accident').click();
  expect(await sheet(jo).getByText(spot).evaluate(isCut)).toBe(false);
});

test('the hero ticks, and shows an open session with its duration', async ({ world }) => {
  const entries = [
    { type: 'meal', at: at('07:00') },
    { type: 'poop', at: at('07:30') },
    { type: 'pee', at: at('09:40') },
    { type: 'crate_in', at: at('09:45') },
  ];
  const [sam] = (await world.family({ entries })).phones;
  await world.advance(22.2);
  await expect(hero(sam).getByRole('heading')).toHaveText('42 min ago');
  await expect(hero(sam)).toContainText('In crate for 37 min');
  for (const name of ['Last pee 42 min ago', 'Last poop 2 h 52 min ago', 'Last meal 3 h 22 min ago']) {
    await expect(hero(sam).getByRole('img', { name })).toBeVisible();
  }
});

test('a nap left open for 30 hours is pointed out, and can be ended or deleted', async ({ world }) => {
  const [sam] = (await world.family({ entries: [{ type: 'nap_start', at: '2026-06-09T04:00Z' }] })).phones;
  await button(sam, 'End nap').click();
  await finishSheet(sam, '60 min ago');
  await expect(button(sam, 'Nap start')).toBeVisible();
  await button(sam, 'Undo').click();

  await button(sam, 'Still napping after 30 h?').click();
  await sam.getByRole('button', { name: /^Delete/ }).click();
  await button(sheet(sam), 'Delete').click();
  await expect(button(sam, 'Nap start')).toBeVisible();
  await expect(feedRows(sam)).toHaveCount(0);
});

test('the buttons fit a small phone, never move, and are never covered', async ({ world }) => {
  const entries = [
    { type: 'pee', at: at('09:59'), by: 1 },
    ...['nap_start', 'crate_in'].map((type) => ({ type, at: '2026-06-10T09:59:30Z' })),
  ];
  const family = await world.seedFamily({ members: ['Sam', 'Grandma Ann'] });
  await family.addEntries(entries);
  const sam = await world.phone({ token: family.tokens[0], viewport: SMALL_PHONE });
  const devtools = await sam.context().newCDPSession(sam);
  await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47, bottom: 34 } });
  await sam.reload();
  await expect.poll(async () => (await sam.getByTestId('dog-switcher').boundingBox()).y).toBeGreaterThan(47);
  const grid = sam.getByTestId('log-grid');
  const place = await grid.boundingBox();
  await sam.context().setOffline(true);
  for (const [label, minutes] of [
    ['Pee outside', 70],
    ['Crate in', 1],
    ['Nap start', 300],
    ['Both outside', 0],
  ]) {
    await button(sam, label).click();
    await expect(toast(sam)).toContainText(label);
    expect((await toast(sam).boundingBox()).y).toBeGreaterThanOrEqual(place.y + place.height);
    await world.advance(minutes);
    expect(await grid.boundingBox()).toEqual(place);
  }
  await expect(sam.getByTestId('offline-notice')).toBeVisible();
});

test('a write that storage refuses is reported, and not shown as saved', async ({ world }) => {
  const [sam] = (await world.family()).phones;
  await sam.evaluate(() => {
    window.realPut = IDBObjectStore.prototype.put;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await button(sam, 'Meal').click();
  await expect(toast(sam)).toContainText('Not saved');
  await expect(feedRows(sam)).toHaveCount(0);

  await sam.evaluate(() => void (IDBObjectStore.prototype.put = window.realPut));
  await button(sam, 'Water').click();
  await expect(feedRows(sam)).toHaveText([/Water/]);
});

test('a crash in one screen leaves the rest working', async ({ world }) => {
  const prepare = (context) =>
    context.route(/edit-entry-screen.*\.js/, (route) => route.fulfill({ contentType: 'text/javascript', body: '' }));
  const [sam] = (await world.family({ prepare, serviceWorkers: 'block' })).phones;
  await button(sam, 'Water').click();
  await feedRows(sam).click();
  await expect(sam.getByText("This screen couldn't open")).toBeVisible();
  await button(sam, 'Back').click();
  await button(sam, 'Meal').click();
  await expect(feedRows(sam)).toHaveText([/Meal/, /Water/]);
});

test("Home logs with nothing but the page's own scripts", async ({ world }) => {
  const [sam] = (await world.family({ serviceWorkers: 'block' })).phones;
  const html = await (await sam.request.get('/')).text();
  const loadsLater = ({ pathname }) => pathname.endsWith('.js') && !html.includes(`<script src="${pathname}"`);
  await sam.route(loadsLater, (route) => route.abort());
  await sam.reload();
  await button(sam, 'Pee outside').tap();
  await expect(feedRows(sam)).toHaveText([/Pee outside.*Pending/]);
});

test('with all dogs, the toast names the dog that someone else has just logged', async ({ world }) => {
  const entries = [{ type: 'pee', at: at('09:59'), by: 1, dog: 1 }];
  const [sam] = (await world.family({ ...both, dogs: ['Biscuit', 'Juno'], entries })).phones;
  await sam.getByRole('radio', { name: /^All dogs/ }).click();
  await button(sam, 'Pee outside').click();
  await expect(toast(sam)).toContainText('Lee logged this for Juno 1 min ago');
});
