import { button, expect, openTab, test } from './support/world';

const spots = (page) => page.getByTestId('accident-spot');
const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();
const pees = (day, times, rest) => times.map((time) => ({ type: 'pee', at: `2026-06-${day}T${time}Z`, ...rest }));

async function openInsights(world, { dogs, entries }) {
  await world.setTime('2026-06-10T15:30Z');
  const [sam] = (await world.family({ dogs, entries })).phones;
  await openTab(sam, 'Insights');
  return sam;
}

async function subscribe(page) {
  await page.getByRole('button', { name: /^Trends/ }).click();
  await button(page, 'Subscribe').click();
}

test('Acceptance check 4: accident with a spot', async ({ world }) => {
  const [sam] = (await world.family()).phones;
  await openTab(sam, 'Insights');
  await expect(sam.getByText('No accidents in 7 days')).toBeVisible();
  await openTab(sam, 'Home');
  await button(sam, 'Poop accident').click();
  await button(sam, 'Bedroom').click();
  await openTab(sam, 'Insights');
  await expect(sam.getByRole('radio', { name: '7 days' })).toBeChecked();
  await expect(spots(sam)).toHaveText(['Bedroom1']);
});

test('the Accident Map is free, and ranks spots for each period and dog', async ({ world }) => {
  const sam = await openInsights(world, {
    dogs: ['Biscuit', 'Juno'],
    entries: [
      ...pees('10', ['08:00']),
      ...pees('04', ['00:00'], { spot: 'Bedroom' }),
      ...pees('03', ['23:59', '12:00'], { spot: 'Kitchen', dog: 1 }),
      ...['01', '02', '03'].map((day) => ({ type: 'poop', at: `2026-01-${day}T08:00Z`, spot: 'Entryway' })),
    ],
  });
  await expect(spots(sam)).toHaveText(['Bedroom1']);
  await choose(sam, '30 days');
  await expect(spots(sam)).toHaveText(['Kitchen2', 'Bedroom1']);
  await choose(sam, 'All time');
  await expect(spots(sam)).toHaveText(['Entryway3', 'Kitchen2', 'Bedroom1']);
  await choose(sam, 'Juno');
  await expect(spots(sam)).toHaveText(['Kitchen2']);
  await expect(sam.getByTestId('estimate').or(sam.getByTestId('accident-timing'))).toHaveCount(0);
});

test('Acceptance check 11: estimate threshold', async ({ world }) => {
  const sam = await openInsights(world, { entries: pees('10', ['10:00', '11:00', '12:00', '13:00', '14:00']) });
  await subscribe(sam);
  await expect(sam.getByTestId('estimate')).toContainText('Not enough data yet');
  await expect(sam.getByTestId('estimate')).toContainText('4 of the 10');
  await expect(sam.getByText('See a vet')).toBeVisible();
});

test('Premium shows one dog its estimate, success rate and charts, with a dash for an empty day', async ({ world }) => {
  const sam = await openInsights(world, {
    dogs: ['Biscuit', 'Juno'],
    entries: [
      ...pees('01', ['08:00'], { spot: 'Kitchen' }),
      ...pees('08', ['10:00', '11:00', '12:00', '13:00', '14:00', '15:00']),
      ...pees('10', ['10:00', '11:00', '12:00']),
      ...pees('10', ['13:00', '14:00', '15:00'], { spot: 'Kitchen' }),
    ],
  });
  await subscribe(sam);
  await expect(sam.getByTestId('estimate')).toContainText('BiscuitAround 16:00JunoNot enough data yet');
  await choose(sam, 'Biscuit');
  await expect(sam.getByTestId('estimate')).toHaveText(/Around 16:00.*every 1 h, from 10 gaps/);
  await expect(sam.getByTestId('success-rate')).toHaveText(/^75%.*9 of 12 outside/);
  await expect(sam.getByRole('img', { name: /^Success rate per day/ })).toContainText('————100%—50%');
  await expect(sam.getByRole('img', { name: /^Accidents per day/ })).toHaveAccessibleName(
    /Jun 8: 0, Jun 9: no potties, Jun 10: 3$/,
  );
  await expect(sam.getByRole('img', { name: /^By hour of the day/ })).toHaveAccessibleName(
    /from 3 accidents\. 1 in the hour from 13:00, 1 in/,
  );
  await expect(sam.getByTestId('accident-wait')).toHaveText([/potty.*from 3 accidents1 h$/, /meal.*—$/, /nap.*—$/]);
  await choose(sam, '30 days');
  await expect(sam.getByTestId('accident-total')).toHaveText('4Accidents in 30 days');
  await expect(spots(sam)).toHaveText(['Kitchen4']);
  await choose(sam, 'Juno');
  await expect(sam.getByTestId('success-rate')).toHaveText(/^—/);
  await expect(sam.getByTestId('estimate')).toContainText('Not enough data yet');
});
