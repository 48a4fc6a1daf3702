import { DAY, HOUR, MINUTE, SECOND } from '@potty/core/time';
import { expect, test } from 'vitest';
import { expectInStep } from '../../../test/agreement';
import { syncAll } from '../../../test/test-phones';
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
  let deliverLate;
  sam.intercept = (request, deliver) => {
    if (request.method !== 'POST') return deliver();
    [sam.intercept, deliverLate] = [null, deliver];
    throw new Error('Timed out');
  };
  await expect(sam.sync.now()).rejects.toThrow();
  await sam.taps.undo(receipt);
  await sam.sync.now();
  await deliverLate();
  await syncAll([sam, lee]);
  expect([await sam.log.read(), await lee.log.read()]).toEqual([[], []]);
});
