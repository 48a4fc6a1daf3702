import AxeBuilder from '@axe-core/playwright';
import { at, chooseDog, finishSheet, hold, sheet } from './support/home';
import { button, expect, feedRows, openTab, test } from './support/world';

const ENTRIES = [
  { type: 'meal', at: at('07:05'), note: 'Left half of it' },
  { type: 'poop', at: at('07:40'), spot: 'Kitchen' },
  { type: 'pee', at: at('09:20'), by: 1 },
  { type: 'nap_start', at: at('09:10'), dog: 1 },
];

/** Opens every screen and sheet as a member would, and calls `inspect` on each. */
async function visitEverything(world, options, inspect) {
  await world.setTime(at('10:00'));
  const newcomer = await world.phone(options);
  const family = await world.family({
    members: ['Sam', 'Lee'],
    dogs: ['Biscuit', 'Juno'],
    entries: ENTRIES,
    ...options,
  });
  let page = newcomer;
  const see = async (name, sign) => {
    await expect(sign.filter({ visible: true }).first()).toBeInViewport();
    await inspect(page, name);
  };
  const follow = (name) => page.getByRole('button', { name }).first().click();
  const back = () => button(page, 'Back').click();

  await see('Onboarding', page.getByLabel('Your name'));
  await page.getByLabel('Your name').fill('Kim');
  await follow('Join family');
  await see('Join', page.getByText('Family code'));

  [page] = family.phones;
  await see('Home', button(page, 'Meal'));
  await follow('Wake-up');
  await follow('Earlier');
  await see('Earlier', button(page, '5 min ago'));
  await finishSheet(page, '5 min ago');
  await see('Home when due', page.getByText('Time to go out'));
  await chooseDog(page, 'All dogs');
  await see('All dogs', page.getByTestId('pack-row'));
  await follow('Pee accident');
  await see('Spot picker', button(page, 'Living room'));
  await finishSheet(page, 'Close');
  await hold(page, 'Meal');
  await see('Long press', button(page, 'Now'));
  await finishSheet(page, 'Close');
  await follow('List of dogs');
  await see('List of dogs', sheet(page).getByText('Biscuit'));
  await finishSheet(page, 'Close');
  await feedRows(page).last().click();
  await see('Entry Edit', page.getByRole('radio', { name: 'Juno', exact: true }));
  await back();

  await openTab(page, 'History');
  await see('History', page.getByTestId('history-row'));
  await openTab(page, 'Insights');
  await see('Accident Map', page.getByTestId('accident-spot'));
  await follow(/^Export/);
  await see('Paywall', page.getByRole('heading', { name: 'Premium' }));
  await follow(/^Subscribe/);
  await see('Export', page.getByText('From', { exact: true }));
  await back();
  await page.getByTestId('success-rate').scrollIntoViewIfNeeded();
  await see('Insights', page.getByTestId('success-rate'));

  await openTab(page, 'Family');
  await see('Family', page.getByRole('button', { name: /^Dogs/ }));
  for (const [name, text] of Object.entries({
    Reminders: /^Next reminder/,
    'Family & Code': 'Copy',
    Settings: 'Your name',
  })) {
    await follow(new RegExp(`^${name}`));
    await see(name, page.getByText(text));
    await back();
  }
  await follow(/^Dogs/);
  await see('Dogs', button(page, 'Add dog'));
  await follow(/^Juno/);
  await see('Edit Dog', page.getByLabel("Dog's name"));
  await follow(/^Delete/);
  await see('Confirmation', button(sheet(page), 'Cancel'));
  await page.goto('/nowhere');
  await see('Not found', page.getByRole('button', { name: /Home/ }));
}

for (const [colorScheme, width] of [
  ['light', 375],
  ['dark', 320],
]) {
  test(`every screen is accessible, fits and leaves the console clean: ${colorScheme}, ${width} wide`, async ({
    world,
  }) => {
    test.slow();
    const problems = [];
    const prepare = (context) =>
      context.on(
        'console',
        (message) => ['error', 'warning'].includes(message.type()) && problems.push(message.text()),
      );
    const options = { colorScheme, viewport: { width, height: 667 }, reducedMotion: 'reduce', prepare };

    await visitEverything(world, options, async (page, name) => {
      // Legacy mode needs no second page, which the controlled clock would stall.
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      for (const { id, impact, nodes } of violations) {
        if (impact === 'serious' || impact === 'critical') problems.push(`${name}: ${id} at ${nodes[0].html}`);
      }
      if (await page.evaluate(() => document.body.scrollWidth > innerWidth)) problems.push(`${name}: too wide`);
    });
    expect(problems).toEqual([]);
  });
}

test('the app follows the phone into dark mode while it is open', async ({ world }) => {
  const [sam] = (await world.family()).phones;
  await openTab(sam, 'History');
  await sam.emulateMedia({ colorScheme: 'dark' });
  await openTab(sam, 'Home');
  await expect(button(sam, 'Meal')).toHaveCSS('background-color', 'rgb(23, 33, 38)');
  await button(sam, 'Pee accident').click();
  await expect(button(sam, 'Kitchen')).toHaveCSS('background-color', 'rgb(23, 33, 38)');
  await finishSheet(sam, 'Kitchen');
  await feedRows(sam).click();
  await button(sam, 'Delete entry').click();
  await expect(button(sam, 'Cancel')).toHaveCSS('background-color', 'rgb(23, 33, 38)');
});
