import { DAY, MINUTE } from '@potty/core/time';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { afterPaint } from '../after-paint';
import { at, moveToZone } from '../../../../core/test/reminder-scene';
import { RemindingPhone } from '../../../test/reminding-phone';
import { syncAll, TestPhone, TestWorld } from '../../../test/test-phones';
import { skipRetry } from './preferences';

let world, sam, lee, samRings, leeRings;

beforeEach(async () => {
  moveToZone();
  world = await TestWorld.start(at('10:00'));
  [sam, lee] = await world.family({ dogs: ['Biscuit', 'Juno'] });
  [samRings, leeRings] = [sam, lee].map((phone) => new RemindingPhone(phone));
});
afterEach(() => world.stop());

async function ringAt(time) {
  await samRings.settle();
  await samRings.scheduler.advanceTo(at(time) + sam.skew);
}

describe('the reminder follows', () => {
  test('a tap, an edit, a delete and an Undo', async () => {
    const first = await sam.tap('pee_outside');
    expect(await samRings.pending()).toEqual(['11:00 Biscuit may need to go out. Last potty 10:00, by Sam.']);
    world.time = at('10:30');
    const second = await sam.tap('poop_outside');
    expect(await samRings.times()).toEqual(['Biscuit 11:30']);
    await sam.edits.editEntry(second.entries[0].id, { occurredAt: at('10:15') });
    expect(await samRings.times()).toEqual(['Biscuit 11:15']);
    await sam.edits.deleteEntry(second.entries[0].id);
    expect(await samRings.times()).toEqual(['Biscuit 11:00']);
    await sam.taps.undo(first);
    expect(await samRings.times()).toEqual([]);
  });

  test('an entry moved to another dog, on both phones', async () => {
    const receipt = await sam.tap('pee_outside');
    await syncAll([sam, lee]);
    expect(await leeRings.times()).toEqual(['Biscuit 11:00']);
    await sam.taps.replay(receipt, { dogIds: [sam.dogId('Juno')] });
    await syncAll([sam, lee]);
    expect([await samRings.times(), await leeRings.times()]).toEqual([['Juno 11:00'], ['Juno 11:00']]);
  });

  test("a dog's new name, and tells two dogs of one name apart", async () => {
    await sam.tap('pee_outside', { dog: 'Juno' });
    await sam.edits.editDog(sam.dogId('Juno'), { name: 'Biscuit' });
    expect(await samRings.times()).toEqual(['Biscuit (2) 11:00']);
  });

  test('No luck and Skip retry', async () => {
    await sam.tap('pee_outside');
    world.advance(1);
    const { entries } = await sam.tap('no_luck');
    expect(await samRings.times()).toEqual(['Biscuit 10:16', 'Biscuit 11:00']);
    await skipRetry(sam.log, sam.dogId(), entries[0].id);
    expect(await samRings.times()).toEqual(['Biscuit 11:00']);
  });

  test('a change of time zone', async () => {
    world.time = at('21:30');
    await sam.tap('pee_outside');
    expect(await samRings.times()).toEqual(['Biscuit 06:30']);
    moveToZone('America/Chicago');
    await samRings.reconciler.run();
    expect(await samRings.pending()).toEqual(['21:30 Biscuit may need to go out. Last potty 20:30, by Sam.']);
  });
});

test('each dog on each phone has its own settings and its own single reminder', async () => {
  await samRings.set({ hourlyMinutes: 120 }, 'Juno');
  await sam.taps.tap({ action: 'both_outside', dogIds: [sam.dogId('Biscuit'), sam.dogId('Juno')] });
  await syncAll([sam, lee]);
  expect(await samRings.times()).toEqual(['Biscuit 11:00', 'Juno 12:00']);
  expect(await leeRings.times()).toEqual(['Biscuit and Juno 11:00']);
  await lee.tap('nap_start');
  await syncAll([sam, lee]);
  expect([await samRings.times(), await leeRings.times()]).toEqual([['Juno 12:00'], ['Juno 11:00']]);
});

describe('a delivered reminder', () => {
  beforeEach(async () => {
    await sam.tap('pee_outside');
    await ringAt('11:00');
    world.time = at('11:02');
  });

  test('stays through other entries and a restart, and does not ring again', async () => {
    await sam.tap('water');
    await sam.tap('pee_outside', { dog: 'Juno' });
    await samRings.relaunch();
    expect(await samRings.onScreen()).toEqual(['11:00 Biscuit may need to go out. Last potty 10:00, by Sam.']);
    expect(await samRings.times()).toEqual(['Juno 12:02']);
  });

  test('is dismissed by a pee at 11:02 on another phone, and 12:02 is scheduled', async () => {
    await lee.tap('pee_outside');
    await syncAll([lee, sam]);
    expect(await samRings.onScreen()).toEqual([]);
    expect(await samRings.pending()).toEqual(['12:02 Biscuit may need to go out. Last potty 11:02, by Lee.']);
  });

  test('logs once from its button, however often the press is reported, and the entry syncs', async () => {
    samRings.scheduler.respond(sam.dogId(), 'poop_outside');
    samRings.scheduler.respond(sam.dogId(), 'poop_outside');
    await samRings.settle();
    world.advance(5);
    await samRings.relaunch();
    samRings.scheduler.respond(sam.dogId(), 'poop_outside');
    expect(await samRings.times()).toEqual(['Biscuit 12:02']);
    await syncAll([sam, lee]);
    expect(await lee.log.read({ types: ['poop'] })).toMatchObject([{ outcome: 'outside', occurredAt: at('11:02') }]);
  });

  test('logs No luck once from its button', async () => {
    samRings.scheduler.respond(sam.dogId(), 'no_luck');
    expect(await samRings.onScreen()).toEqual([]);
    world.advance(5);
    await samRings.relaunch();
    samRings.scheduler.respond(sam.dogId(), 'no_luck');
    expect(await samRings.times()).toEqual(['Biscuit 11:17']);
  });

  test('stays on screen when its button cannot be saved', async () => {
    sam.storage.beforeWrite = () => {
      throw new Error('Disk full');
    };
    samRings.scheduler.respond(sam.dogId(), 'pee_outside');
    await expect(samRings.begun.pop()).rejects.toThrow('Not saved');
    expect(await samRings.onScreen()).toHaveLength(1);
  });

  test('goes with its dog, and its button then logs nothing', async () => {
    const dogId = sam.dogId();
    await lee.edits.deleteDog(dogId);
    await syncAll([lee, sam]);
    expect(await samRings.onScreen()).toEqual([]);
    samRings.scheduler.respond(dogId, 'pee_outside');
    await samRings.settle();
    expect(sam.state.waiting).toBe(0);
  });
});

test('a delivered meal reminder is dismissed by a potty, with the potty rule off', async () => {
  await samRings.set({ hourlyOn: false });
  await sam.tap('meal');
  await ringAt('10:30');
  expect(await samRings.onScreen()).toHaveLength(1);
  await sam.tap('pee_outside');
  expect(await samRings.onScreen()).toEqual([]);
});

describe('a reminder that is due but has not rung yet', () => {
  test.each([-500, 0, 500, 40 * MINUTE])('is left alone by a run %i ms from its time', async (late) => {
    await sam.tap('pee_outside');
    await samRings.settle();
    const schedule = vi.spyOn(samRings.scheduler, 'schedule');
    world.time = at('11:00') + late;
    await samRings.reconciler.run({ renew: true });
    expect(await samRings.times()).toEqual(['Biscuit 11:00']);
    expect(schedule).not.toHaveBeenCalled();
  });

  test('waits beside the one after it', async () => {
    await samRings.set({ mealFirst: true });
    await sam.tap('pee_outside');
    world.time = at('10:05');
    await sam.tap('meal');
    await samRings.settle();
    world.time = at('10:35');
    await samRings.reconciler.run();
    expect(await samRings.times()).toEqual(['Biscuit 10:35', 'Biscuit 11:00']);
  });

  test('still gives way to a nap', async () => {
    await sam.tap('pee_outside');
    await samRings.settle();
    world.time = at('11:00');
    await sam.tap('nap_start');
    expect(await samRings.times()).toEqual([]);
  });
});

test('a slow run overtaken by a change leaves no stale reminder', async () => {
  const schedule = samRings.scheduler.schedule.bind(samRings.scheduler);
  let release;
  const slow = vi.spyOn(samRings.scheduler, 'schedule').mockImplementationOnce(async (...reminder) => {
    await new Promise((resolve) => (release = resolve));
    await schedule(...reminder);
  });
  await sam.tap('pee_outside');
  await vi.waitFor(() => expect(slow).toHaveBeenCalled());
  await sam.tap('nap_start');
  void samRings.reconciler.run();
  await new Promise(afterPaint);
  release();
  expect(await samRings.times()).toEqual([]);
});

test('a tap is saved and shown before any scheduling begins', async () => {
  await samRings.settle();
  const pending = vi.spyOn(samRings.scheduler, 'pending');
  await sam.tap('pee_outside');
  expect(sam.state.recent).toHaveLength(1);
  expect(pending).not.toHaveBeenCalled();
});

test('a phone whose clock is 10 minutes fast rings an hour after the pee', async () => {
  sam.skew = 10 * MINUTE;
  await lee.tap('pee_outside');
  await syncAll([lee, sam]);
  await ringAt('10:59');
  expect(samRings.rung).toEqual([]);
  await ringAt('11:00');
  expect(samRings.rung).toHaveLength(1);
});

test('launch clears reminders of a family that was left while the app was closed', async () => {
  await sam.tap('pee_outside');
  await samRings.settle();
  sam.storage.values.clear();
  await samRings.relaunch();
  // With its token, the phone has only lost its copy of the log.
  expect(await samRings.times()).toEqual(['Biscuit 11:00']);
  sam.token = null;
  await samRings.relaunch();
  expect(await samRings.times()).toEqual([]);
});

test('a log that cannot be read cancels nothing, and the failure is reported until a run succeeds', async () => {
  await sam.tap('pee_outside');
  await samRings.settle();
  vi.spyOn(sam.storage, 'open').mockRejectedValueOnce(new Error('Storage is locked'));
  await samRings.relaunch();
  expect(await samRings.times()).toEqual(['Biscuit 11:00']);
  expect(samRings.store.getState().schedulingError).toBe('Storage is locked');
  await samRings.reconciler.run();
  expect(samRings.store.getState().schedulingError).toBeNull();
});

test("one dog's refused reminder does not cost the other its own", async () => {
  await samRings.set({ hourlyMinutes: 90 }, 'Juno');
  vi.spyOn(samRings.scheduler, 'schedule').mockRejectedValueOnce(new Error('Refused'));
  await sam.taps.tap({ action: 'pee_outside', dogIds: [sam.dogId('Biscuit'), sam.dogId('Juno')] });
  expect(await samRings.times()).toEqual(['Juno 11:30']);
  await samRings.reconciler.run();
  expect(await samRings.times()).toEqual(['Biscuit 11:00', 'Juno 11:30']);
});

test('a phone still in its first sync has the right reminder from the first page', async () => {
  await sam.log.change(({ outbox }) => {
    for (let i = 1500; i >= 0; i--) {
      const facts = { dogId: sam.dogId(), type: 'pee', outcome: 'outside', spotId: null, note: null };
      const record = { ...facts, id: world.newId(), occurredAt: at('09:45') - i * 60 * MINUTE, updatedAt: world.time };
      outbox.add({
        kind: 'entry',
        record: { ...record, loggedBy: sam.state.membership.memberId, deleted: false, serial: null },
      });
    }
  });
  await sam.sync.now();
  const kim = new TestPhone(world);
  const kimRings = new RemindingPhone(kim);
  kim.intercept = ({ path }, deliver) => (path.includes('since=') ? new Promise(() => {}) : deliver());
  await kim.account.join(sam.state.membership.family.code, 'Kim');
  expect(await kimRings.times()).toEqual(['Biscuit 10:45']);
  expect((await kim.log.count()).entries).toBeLessThan(1500);
});

test('"Use estimate" needs Premium and ten gaps, and falls back when Premium lapses', async () => {
  const yesterday = async (gap) => {
    world.time += 1000;
    await sam.tap('pee_outside', { at: at('10:00') - DAY + gap * 45 * MINUTE });
  };
  samRings.premium = true;
  await samRings.set({ useEstimate: true });
  await sam.tap('pee_outside');
  for (let gap = 0; gap < 10; gap++) await yesterday(gap);
  expect(await samRings.times()).toEqual(['Biscuit 11:00']);
  await yesterday(10);
  expect(await samRings.times()).toEqual(['Biscuit 10:45']);
  samRings.premium = false;
  await samRings.reconciler.run();
  expect(await samRings.times()).toEqual(['Biscuit 11:00']);
});
