import { isDeepStrictEqual } from 'node:util';
import { lookAtScreen, reachControl, Walk } from './support/control-walk';
import { at } from './support/home';
import { recordNotifications } from './support/notifications';
import { stopPhone, TIME_TO_SEE } from './support/stopped-phone';
import { expect, test } from './support/world';

const GAPS = [60, 180, 300];
const MOST_WAITS = 20;
/** The one answer after which there is nothing left to walk. */
const ENDS_THE_WALK = /› button Leave and erase$/;
/** Controls far apart, so that a walk which ends early fails. */
const MUST_REACH = [
  'Pee accident',
  'Earlier',
  'Undo',
  '# min ago',
  'Remove',
  'history-row',
  'Subscribe',
  'switch',
  'Exact time',
  'Delete part',
  'Potty round › checkbox',
  'Leave family',
];
const FAMILY = {
  dogs: ['Pup 1', 'Pup 2', 'Pup 3', 'Pup 4', 'Pup 5'],
  entries: [0, 1].map((dog) => ({ type: 'pee', at: at(`08:3${dog}`), dog })),
  serviceWorkers: 'block',
  // Chromium's own refusal comes after a random second or two, which no stopped clock holds.
  prepare: recordNotifications({ permission: 'default', answer: 'denied' }),
};

test('a double tap on any control gives the result of a single tap', async ({ world }) => {
  test.setTimeout(1_200_000);
  await world.setTime(at('10:00'));
  const families = await Promise.all([world.family(FAMILY), world.family(FAMILY)]);
  const start = world.server.now() + 20_000;
  const phones = await Promise.all(families.map((family) => stopPhone(family.phones[0], start)));
  const onBoth = (act) => Promise.all(phones.map(act));
  const [once, twice] = phones;

  /** Waits until neither screen changes any more, and expects them to be the same. */
  async function compare(step) {
    let screens, before;
    for (let waits = 0; waits < MOST_WAITS; waits++) {
      before = screens?.[0];
      await onBoth((phone) => phone.wait(waits === 0 ? GAPS[0] : TIME_TO_SEE));
      screens = await onBoth(({ page }) => page.evaluate(lookAtScreen));
      if (screens.every((screen) => isDeepStrictEqual(screen, before))) break;
    }
    expect(screens[1], step).toEqual(screens[0]);
    world.server.clockOffset = (await once.page.evaluate(() => Date.now())) - Date.now();
    return screens[0].keys.filter((key) => !ENDS_THE_WALK.test(key));
  }

  const walk = new Walk();
  let keys = await compare('At the start');
  for (let key; (key = walk.next(keys)); walk.note(key, keys)) {
    const gaps = walk.pressed.has(key) ? [] : GAPS;
    if (process.env.TRACE) console.log(Math.round(performance.now()), gaps.length ? '' : '   again', key);
    const points = await onBoth(({ page }) => page.evaluate(reachControl, key));
    await Promise.all([once.touch(points[0]).then(() => once.wait(gaps.at(-1) ?? 0)), twice.touch(points[1], gaps)]);
    keys = await compare(key);
  }

  const walked = [...walk.pressed.keys()].join('\n');
  for (const name of MUST_REACH) expect(walked).toContain(name);
  const saved = ({ serverEntries }) => serverEntries().then((entries) => entries.map(({ type }) => type).sort());
  expect(await saved(families[1])).toEqual(await saved(families[0]));
});
