import { openSession } from '@potty/core/dog-state';
import { entryRows, rowText } from '@potty/core/entry-rows';
import { namesOf } from '@potty/core/names';
import { NOT_SURE_WHO } from '@potty/core/records';
import { EndNeeded } from '@potty/core/session-times';
import { formatClock, MINUTE } from '@potty/core/time';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { syncAll } from '../../../test/test-phones';
import { startFamily } from '../../../test/test-world';

const at = (time) => new Date(`2026-06-10T${time}`).getTime();
const TWO_DOGS = { time: at('09:00'), dogs: ['Biscuit', 'Juno'] };

const resting = ({ state }, kind = 'nap') =>
  state.dogs.filter(({ id }) => openSession(state.states[id], kind)).map(({ name }) => name);
const addressOf = (receipt) => ({ ids: [receipt.entries.at(-1).id] });

function worded(phone, entries) {
  return entryRows(entries).map((row) => {
    const { dogs, event, spot, ended, note } = rowText(row, namesOf(phone.state));
    return [formatClock(row.lead.occurredAt, false), dogs, event, spot, ended, note].filter(Boolean).join(' · ');
  });
}
const rowsOn = async (phone) => worded(phone, await phone.log.read());

async function play(world, phone, taps) {
  for (const [time, action] of Object.entries(taps)) {
    world.time = at(time);
    await phone.tap(action);
  }
}

async function bothNapping() {
  const family = await startFamily(TWO_DOGS);
  await family.sam.taps.tap({ action: 'nap_start', dogIds: family.sam.state.dogs.map(({ id }) => id) });
  family.world.advance(30);
  return family;
}

describe('one tap is one thing', () => {
  test('a pee moved to the other napping dog takes the end of the nap with it', async () => {
    const { phones, sam, lee } = await bothNapping();
    const pee = await sam.tap('pee_outside');
    await syncAll(phones);
    await lee.rows.edit(addressOf(pee), { dogIds: [lee.dogId('Juno')] });
    await syncAll(phones);
    expect(phones.map((phone) => resting(phone))).toEqual([['Biscuit'], ['Biscuit']]);
    expect((await rowsOn(sam))[0]).toBe('09:30 · Juno · Pee outside · Also ended nap');
  });

  test('all of Both outside moves, changes its time and is deleted', async () => {
    const { phones, sam, lee } = await bothNapping();
    const address = addressOf(await sam.tap('both_outside'));
    await sam.rows.edit(address, { dogIds: [sam.dogId('Juno')], occurredAt: at('09:10'), note: 'Soft' });
    await syncAll(phones);
    const naps = '09:00 · Biscuit, Juno · Nap start';
    expect(await rowsOn(lee)).toEqual(['09:10 · Juno · Both outside · Also ended nap · Soft', naps]);
    expect(await lee.log.read()).toHaveLength(5);
    await lee.rows.delete(address);
    await syncAll(phones);
    expect([await rowsOn(sam), resting(sam)]).toEqual([[naps], ['Biscuit', 'Juno']]);
  });

  test('one part can be edited alone', async () => {
    const { sam } = await startFamily(TWO_DOGS);
    const poop = { ...addressOf(await sam.tap('both_outside')), alone: true };
    await sam.rows.edit(poop, { dogIds: [sam.dogId('Juno')] });
    expect(await rowsOn(sam)).toEqual(['09:00 · Juno · Poop outside', '09:00 · Biscuit · Pee outside']);
  });

  test('Both outside that was only one thing keeps one entry, and its note', async () => {
    const { sam } = await bothNapping();
    const address = addressOf(await sam.tap('both_outside'));
    await sam.rows.edit(address, { note: 'Soft' });
    await sam.rows.edit(address, { type: 'poop' });
    expect((await rowsOn(sam))[0]).toBe('09:30 · Biscuit · Poop outside · Also ended nap · Soft');
    expect(await sam.log.read()).toHaveLength(4);
  });

  test('a note typed over that of a dog who leaves the row is kept', async () => {
    const { sam } = await startFamily(TWO_DOGS);
    const junos = addressOf(await sam.taps.tap({ action: 'meal', dogIds: sam.state.dogs.map(({ id }) => id) }));
    await sam.rows.edit({ ...junos, alone: true }, { note: 'Half' });
    await sam.rows.edit(junos, { note: 'All of it', dogIds: [sam.dogId('Biscuit')] });
    expect(await rowsOn(sam)).toEqual(['09:00 · Biscuit · Meal · All of it']);
  });

  test('a pee that turns out to be an accident no longer ends the nap', async () => {
    const { sam } = await bothNapping();
    await sam.rows.edit(addressOf(await sam.tap('pee_outside')), { outcome: 'accident', spotName: 'Bed' });
    expect([(await rowsOn(sam))[0], resting(sam)]).toEqual([
      '09:30 · Biscuit · Pee accident · Bed',
      ['Biscuit', 'Juno'],
    ]);
  });

  test('a tap keeps its end when its time is corrected after later naps', async () => {
    const { world, sam } = await bothNapping();
    const walk = await sam.tap('walk');
    await play(world, sam, { '11:00': 'nap_start', '12:00': 'nap_end' });
    await sam.rows.edit(addressOf(walk), { occurredAt: at('09:40') });
    expect((await rowsOn(sam))[2]).toBe('09:40 · Biscuit · Walk · Also ended nap');
  });

  test("Earlier keeps another member's note, and writes nothing twice", async () => {
    const { phones, sam, lee } = await startFamily(TWO_DOGS);
    const pee = await sam.tap('pee_outside');
    await syncAll(phones);
    await lee.rows.edit(addressOf(pee), { note: 'A little blood' });
    await syncAll(phones);
    await Promise.all([1, 2].map(() => sam.taps.replay(pee, { dogIds: [sam.dogId('Juno')] })));
    await syncAll(phones);
    expect(await lee.log.read()).toMatchObject([{ dogId: lee.dogId('Juno'), note: 'A little blood' }]);
  });

  test('a row can still be edited when one of its dogs has been deleted', async () => {
    const { sam } = await startFamily(TWO_DOGS);
    const { entries } = await sam.taps.tap({ action: 'meal', dogIds: sam.state.dogs.map(({ id }) => id) });
    await sam.edits.deleteDog(sam.dogId('Biscuit'));
    await sam.rows.edit({ ids: entries.map(({ id }) => id) }, { note: 'Half' });
    expect(await rowsOn(sam)).toEqual(['09:00 · Juno · Meal · Half']);
  });

  test('only an accident can be for nobody, and it can be given to a dog', async () => {
    const { sam } = await startFamily(TWO_DOGS);
    await expect(sam.tap('meal', { dogIds: [NOT_SURE_WHO] })).rejects.toThrow('only an accident');
    const puddle = await sam.tap('pee_accident', { dogIds: [NOT_SURE_WHO], spotName: 'Kitchen' });
    await sam.rows.edit(addressOf(puddle), { dogIds: [sam.dogId('Juno')] });
    expect(await rowsOn(sam)).toEqual(['09:00 · Juno · Pee accident · Kitchen']);
  });

  test('Home has five whole rows, however many entries they are', async () => {
    const { world, sam } = await startFamily();
    for (const action of Array(3).fill(['nap_start', 'crate_in', 'both_outside']).flat()) {
      world.advance(1);
      await sam.tap(action);
    }
    expect(worded(sam, sam.state.recent)).toEqual((await rowsOn(sam)).slice(0, 5));
  });

  test('Undo removes a spot that the tap added, and no other', async () => {
    const { world, sam } = await startFamily();
    for (const spotName of ['Kitchn', 'Kitchen']) {
      world.advance(1);
      await sam.taps.undo(await sam.tap('pee_accident', { spotName }));
    }
    expect(sam.state.spots.filter(({ deletedAt }) => deletedAt).map(({ name }) => name)).toEqual(['Kitchn']);
  });

  test('Undo leaves a new spot that a later entry has', async () => {
    const { sam } = await startFamily();
    const first = await sam.tap('pee_accident', { spotName: 'Hall' });
    await sam.tap('poop_accident', { spotName: 'Hall' });
    await sam.taps.undo(first);
    expect(sam.state.spots.filter(({ deletedAt }) => deletedAt)).toEqual([]);
  });

  test('a tap for several dogs is saved for those that are left', async () => {
    const { sam } = await startFamily(TWO_DOGS);
    const dogIds = sam.state.dogs.map(({ id }) => id);
    await sam.edits.deleteDog(dogIds[0]);
    await expect(sam.taps.tap({ action: 'water', dogIds: [dogIds[0]] })).rejects.toThrow('has been deleted');
    await sam.taps.tap({ action: 'meal', dogIds });
    expect(await rowsOn(sam)).toEqual(['09:00 · Juno · Meal']);
  });
});

describe('a chosen time', () => {
  async function afternoon() {
    const { world, sam } = await startFamily(TWO_DOGS);
    await play(world, sam, { '13:00': 'nap_start', '14:00': 'nap_end', '14:30': 'pee_outside' });
    world.time = at('15:00');
    return sam;
  }

  test('a forgotten nap needs its end, and is saved as from and to', async () => {
    const sam = await afternoon();
    await expect(sam.tap('nap_start', { at: at('10:00') })).rejects.toThrow(EndNeeded);
    const nap = await sam.tap('nap_start', { at: at('10:00'), until: at('10:45') });
    expect((await rowsOn(sam)).slice(3)).toEqual(['10:45 · Biscuit · Nap end', '10:00 · Biscuit · Nap start']);
    expect(resting(sam)).toEqual([]);
    await sam.taps.undo(nap);
    expect(await rowsOn(sam)).toHaveLength(3);
  });

  test('both ends of a forgotten nap move, change dogs and are deleted as one', async () => {
    const sam = await afternoon();
    const nap = await sam.tap('nap_start', { at: at('10:00'), until: at('10:45') });
    const earlier = await sam.taps.replay(nap, { at: at('09:50') });
    await sam.taps.replay(earlier, { dogIds: [sam.dogId('Juno')] });
    expect((await rowsOn(sam)).slice(3)).toEqual(['10:45 · Juno · Nap end', '09:50 · Juno · Nap start']);
    await sam.rows.edit(addressOf(nap), { dogIds: [sam.dogId('Biscuit')], occurredAt: at('11:00') });
    expect((await rowsOn(sam)).slice(3)).toEqual(['11:00 · Biscuit · Nap end', '09:50 · Biscuit · Nap start']);
    await sam.rows.delete(addressOf(nap));
    expect(await rowsOn(sam)).toHaveLength(3);
  });

  test('with nothing after it, it is still going; Earlier asks for the end once there is', async () => {
    const sam = await afternoon();
    const nap = await sam.tap('nap_start', { at: at('14:40') });
    expect(resting(sam)).toEqual(['Biscuit']);
    await expect(sam.taps.replay(nap, { at: at('14:10') })).rejects.toThrow(EndNeeded);
    await sam.taps.replay(nap, { at: at('14:10'), until: at('14:20') });
    expect((await rowsOn(sam)).slice(1, 3)).toEqual(['14:20 · Biscuit · Nap end', '14:10 · Biscuit · Nap start']);
  });

  test.each([
    ['nap_start', '13:30', '13:40', 'Biscuit was already napping'],
    ['nap_start', '12:00', '13:10', 'began another nap'],
    ['nap_start', '12:00', '11:00', 'end must come after'],
    ['nap_start', '14:40', '15:01', 'future'],
    ['nap_end', '14:10', undefined, "Biscuit wasn't napping"],
  ])('%s from %s to %s is refused: %s', async (action, from, to, reason) => {
    const sam = await afternoon();
    await expect(sam.tap(action, { at: at(from), until: to && at(to) })).rejects.toThrow(reason);
    expect(await rowsOn(sam)).toHaveLength(3);
  });

  test('an end before the nap began is refused', async () => {
    const { world, sam } = await startFamily();
    await sam.tap('nap_start');
    await expect(sam.tap('nap_end', { at: world.time - 15 * MINUTE })).rejects.toThrow("Biscuit's nap began later");
    expect(resting(sam)).toEqual(['Biscuit']);
  });

  test('an edit cannot move a start and its end past each other', async () => {
    const sam = await afternoon();
    const [, end, start] = await sam.log.read();
    await expect(sam.rows.edit({ ids: [end.id] }, { occurredAt: at('12:00') })).rejects.toThrow('began later');
    await expect(sam.rows.edit({ ids: [start.id] }, { occurredAt: at('14:40') })).rejects.toThrow('had ended');
  });
});

describe('naps and crate times follow the evidence', () => {
  test.each(['walk', 'pee_outside'])('a late %s ends the crate time, also behind a later accident', async (action) => {
    const { world, phones, sam, lee } = await startFamily(TWO_DOGS);
    await sam.tap('crate_in');
    await play(world, lee, { '09:40': action });
    world.advance(5);
    await lee.tap('pee_accident', { spotName: 'Kitchen' });
    await syncAll(phones);
    await sam.restart();
    expect(phones.map((phone) => resting(phone, 'crate'))).toEqual([[], []]);
  });

  test('two phones that start one nap leave one open', async () => {
    const { world, phones, sam, lee } = await startFamily();
    await sam.tap('nap_start');
    world.time += 400;
    await lee.tap('nap_start');
    await syncAll(phones);
    expect(resting(sam)).toEqual(['Biscuit']);
    world.advance(30);
    await sam.tap('nap_end');
    expect(resting(sam)).toEqual([]);
  });

  const ACTIONS = 'nap_start nap_start nap_end crate_in crate_in crate_out both_outside pee_accident walk wake meal';
  const step = fc.record({
    phone: fc.nat(2),
    action: fc.constantFrom(...ACTIONS.split(' ')),
    dogs: fc.constantFrom([0], [1], [0, 1]),
    then: fc.constantFrom('wait', 'wait', 'sync', 'move', 'delete'),
  });

  /** The table in docs/logging.md, applied to the whole log in the order of its times. */
  function stillOpen(entries, dogId) {
    const open = { nap: false, crate: false };
    for (const { type, outcome } of entries.filter((entry) => entry.dogId === dogId).reverse()) {
      if (outcome === 'outside' || ['walk', 'crate_out'].includes(type)) open.nap = open.crate = false;
      if (['nap_start', 'nap_end', 'wake'].includes(type)) open.nap = type === 'nap_start';
      if (type === 'crate_in') open.crate = true;
    }
    return open;
  }

  test('any order of arrival gives every phone the same naps, crate times and rows', { timeout: 120_000 }, async () => {
    const { world, phones } = await startFamily({ ...TWO_DOGS, members: ['Sam', 'Lee', 'Kim'] });
    const dogIds = phones[0].state.dogs.map(({ id }) => id);
    const arrivals = fc.shuffledSubarray([0, 1, 2], { minLength: 3 });
    const agree = fc.asyncProperty(fc.array(step, { minLength: 3, maxLength: 8 }), arrivals, async (steps, order) => {
      for (const { action, dogs, then, ...by } of steps) {
        const phone = phones[by.phone];
        world.advance(1);
        const spotName = action === 'pee_accident' ? 'Kitchen' : undefined;
        await phone.taps.tap({ action, spotName, dogIds: dogs.map((dog) => dogIds[dog]) });
        const earlier = { ids: [(await phone.log.read({ limit: 4 })).at(-1).id] };
        if (then === 'sync') await phone.sync.now();
        if (then === 'move') await phone.rows.edit(earlier, { dogIds: [dogIds[dogs[0]]] });
        if (then === 'delete') await phone.rows.delete(earlier);
      }
      await syncAll(order.map((phone) => phones[phone]));
      const entries = await phones[0].log.read();
      for (const phone of phones) {
        expect(await rowsOn(phone)).toEqual(worded(phones[0], [...entries].reverse()));
        for (const id of dogIds) {
          const isOpen = (kind) => Boolean(openSession(phone.state.states[id], kind));
          expect({ nap: isOpen('nap'), crate: isOpen('crate') }).toEqual(stillOpen(entries, id));
        }
      }
    });
    // Each run goes on from the log that the last one left, so a failure cannot be shrunk.
    await fc.assert(agree, { seed: 13, numRuns: 40, endOnFailure: true });
  });
});
