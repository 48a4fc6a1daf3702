import { clockDifferenceText } from '@potty/core/clocks';
import { DAY, HOUR, MINUTE, SECOND } from '@potty/core/time';
import { expect, test } from 'vitest';
import { expectInStep } from '../../../test/agreement';
import { DOG, syncAll, TestPhone } from '../../../test/test-phones';
import { holdReply, startFamily, typesOn } from '../../../test/test-world';

test.each([
  [90 * SECOND, 90 * SECOND],
  [HOUR, 0],
  [400 * DAY, 0],
])('a first tap from a clock %i ms ahead syncs, %i ms off', async (skew, error) => {
  const { world, sam } = await startFamily();
  sam.skew = skew;
  await sam.tap('meal');
  await sam.sync.now();
  expect(await sam.log.read()).toMatchObject([{ syncState: 'synced', occurredAt: world.time + error }]);
});

test.each([
  [59 * SECOND, 59 * SECOND],
  [61 * SECOND, 0],
  [-HOUR, 0],
])('once synced, a clock %i ms off stamps taps %i ms off, after a restart too', async (skew, error) => {
  const { world, sam } = await startFamily();
  sam.skew = skew;
  await sam.sync.now();
  const dogIds = [sam.dogId()];
  sam.start();
  expect((await sam.taps.tap({ action: 'meal', dogIds })).at).toBe(world.time + error);
});

test('a slow reply teaches nothing about the clock', async () => {
  const { world, sam } = await startFamily();
  const held = holdReply(sam);
  const run = sam.sync.now();
  const release = await held;
  world.advance(10);
  release();
  await run;
  expect(sam.state.clockOffset).toBe(0);
});

test('a tap made while the clock was briefly ahead syncs after it was set right', async () => {
  const { world, sam } = await startFamily();
  sam.skew = DAY;
  await sam.tap('nap_start');
  world.advance(20);
  await sam.tap('nap_end');
  sam.skew = 0;
  await sam.sync.now();
  expect(await typesOn(sam)).toEqual(['nap_start', 'nap_end']);
  await expectInStep(sam);
});

test('correcting a fast clock keeps a nap ended when its start is no longer in the future', async () => {
  const { world, sam } = await startFamily();
  sam.skew = HOUR;
  await sam.tap('nap_start');
  world.advance(50);
  await sam.tap('nap_end');
  world.advance(15);
  await sam.sync.now();
  expect(await typesOn(sam)).toEqual(['nap_start', 'nap_end']);
  await expectInStep(sam);
});

test('an edit from a slow clock beats the version that it edits', async () => {
  const { phones, sam, lee } = await startFamily();
  const [{ id }] = (await sam.tap('meal')).entries;
  await syncAll(phones);
  lee.skew = -30 * MINUTE;
  await lee.edits.editEntry(id, { note: 'Left some' });
  await syncAll(phones);
  expect(await sam.log.read()).toMatchObject([{ note: 'Left some' }]);
});

test('an Undo from a clock far ahead holds when the upload before it arrives late', async () => {
  const { sam, lee } = await startFamily();
  sam.skew = HOUR;
  const receipt = await sam.tap('meal', { at: sam.clock.now() - 2 * HOUR });
  const late = [];
  sam.intercept = (request, deliver) => {
    if (request.method !== 'POST') return deliver();
    // The first try is turned away for its clock.
    if (late.push(deliver) === 1) return deliver();
    sam.intercept = null;
    throw new Error('Timed out');
  };
  await expect(sam.sync.now()).rejects.toThrow();
  await sam.taps.undo(receipt);
  await sam.sync.now();
  for (const deliver of late) await deliver();
  await syncAll([sam, lee]);
  expect([await sam.log.read(), await lee.log.read()]).toEqual([[], []]);
});

test('after a cold start a tap is the first request', async () => {
  const { world, sam, lee } = await startFamily();
  world.advance(600);
  await sam.restart();
  await sam.tap('pee_outside');
  sam.network = 'lose-reply';
  await expect(sam.sync.now()).rejects.toThrow();
  await lee.sync.now();
  expect(await typesOn(lee)).toEqual(['pee']);
});

/** The phones keep the true time. */
function setServerClock({ world, phones }, by) {
  world.time += by;
  for (const phone of phones) phone.skew -= by;
}

test.each([
  [-8 * HOUR, "The server's clock is 8 h slow."],
  [8 * HOUR, "The server's clock is 8 h fast."],
])('a server whose clock is %i ms off shifts no tap, holds up nothing, and is named', async (error, words) => {
  const family = await startFamily();
  const { world, phones, sam, lee } = family;
  const meal = await sam.tap('meal');
  await syncAll(phones);
  setServerClock(family, error);
  const times = [];
  for (const action of ['water', 'walk', 'pee_outside']) {
    world.advance(10);
    times.unshift(sam.clock.now());
    await sam.tap(action);
    await (action === 'water' ? sam.sync.now() : syncAll(phones));
  }
  await sam.taps.undo(meal);
  await syncAll(phones);
  expect((await lee.log.read()).map(({ occurredAt }) => occurredAt)).toEqual(times);
  for (const { state } of phones) expect(clockDifferenceText(state.clocks)).toContain(words);

  setServerClock(family, -error);
  await syncAll(phones);
  expect([sam.state.clocks, sam.state.recent[0].occurredAt]).toEqual([null, times[0]]);
  await expectInStep(sam);
});

test.each(['server', 'phone'])(
  'a lone phone ahead of the server holds its tap until the %s is put right',
  async (wrong) => {
    const { world } = await startFamily();
    const ana = Object.assign(new TestPhone(world), { skew: 8 * HOUR });
    await ana.account.create('Ana');
    await ana.edits.addDog(DOG);
    expect((await ana.tap('meal')).at).toBe(ana.clock.now());
    await syncAll([ana, ana]);
    expect(ana.state).toMatchObject({ waiting: 1, failures: [] });
    expect(clockDifferenceText(ana.state.clocks)).toContain("The server's clock is 8 h behind this phone's.");

    if (wrong === 'server') world.time += ana.skew;
    ana.skew = 0;
    const tappedAt = world.time;
    world.advance(30);
    await ana.sync.now();
    expect(await ana.log.read()).toMatchObject([{ occurredAt: tappedAt, syncState: 'synced' }]);
  },
);

async function correctedPhone(skew) {
  const family = await startFamily();
  family.sam.skew = skew;
  await family.sam.sync.now();
  expect(family.sam.state.clockOffset).toBe(-skew);
  return family;
}

test.each([
  [3 * HOUR, 600, false],
  [-3 * HOUR, 600, false],
  [3 * HOUR, 10, true],
])(
  'a clock %i ms off and put right offline after %i min stamps the next tap right (restarted: %s)',
  async (skew, minutes, restarts) => {
    const { world, sam } = await correctedPhone(skew);
    world.advance(minutes);
    sam.skew = 0;
    if (restarts) await sam.restart();
    expect((await sam.tap('meal')).at).toBe(world.time);
    await sam.log.open();
    await sam.restart();
    expect(sam.state.clockOffset).toBe(0);
  },
);

test('a fast clock put right after the device slept stamps the next tap right', async () => {
  const { world, sam } = await correctedPhone(3 * HOUR);
  world.advance(600);
  sam.clock.uptime = () => world.time - HOUR;
  sam.skew = 0;
  expect((await sam.tap('meal')).at).toBe(world.time);
});

test.each([3 * HOUR, -3 * HOUR])('a clock that stays %i ms off keeps its correction through sleep', async (skew) => {
  const { world, sam } = await correctedPhone(skew);
  world.advance(600);
  sam.clock.uptime = () => world.time - 9 * HOUR;
  await sam.tap('meal');
  await sam.sync.now();
  expect(await sam.log.read()).toMatchObject([{ occurredAt: world.time }]);
});

test.each([
  [-3 * HOUR, 30],
  [-3 * HOUR, 600],
  [3 * HOUR, 30],
  [3 * HOUR, 600],
])(
  'a clock %i ms off, put right with the app closed, leaves taps %i min apart right once they sync',
  async (skew, minutes) => {
    const { world, sam } = await correctedPhone(skew);
    const times = [];
    for (const action of ['nap_start', 'nap_end', 'meal']) {
      world.advance(action === 'nap_start' ? 600 : minutes);
      if (action === 'nap_end') await Object.assign(sam, { skew: 0 }).restart();
      times.unshift(world.time);
      await sam.tap(action);
    }
    world.advance(minutes);
    await sam.sync.now();
    expect((await sam.log.read()).map(({ occurredAt }) => occurredAt)).toEqual(times);
    await expectInStep(sam);
  },
);
