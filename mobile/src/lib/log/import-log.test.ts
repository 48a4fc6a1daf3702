import { namesOf } from '@potty/core/names';
import { ENTRY_TYPES, isPotty, NOT_SURE_WHO } from '@potty/core/records';
import { dogNameField, noteField } from '@potty/core/fields';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fileOf, unpaced } from '../../../../core/test/import-scene';
import { moveToZone } from '../../../../core/test/reminder-scene';
import { DOG, syncAll } from '../../../test/test-phones';
import { fillStorage, startFamily } from '../../../test/test-world';
import { exportLog } from './export-log';
import { openImport, previewImport, saveImport } from './import-log';

const ALL_DAYS = { firstDay: '2020-01-01', lastDay: '2030-01-01' };
const SHEET = `date,time,type,dog,spot,by
2026-06-01,7:05,Pee outside,Biscuit,,Gran
2026-06-01,8:00,Poop accident,Juno,Hall
2026-06-01,9:00,Meal,Juno`;

const exportOf = async (phone, format = 'csv') =>
  Buffer.concat((await exportLog(phone.log, format, ALL_DAYS, unpaced)).parts).toString();
const open = (phone, text) => openImport(phone.log, fileOf(text), unpaced);

async function importInto(phone, text) {
  const { plan } = await open(phone, text);
  await saveImport(phone.log, plan, () => DOG.color, unpaced);
  return plan;
}

/** The log as people read it, in its order. */
async function wordsOf(phone) {
  const names = namesOf(phone.state);
  return (await phone.log.read()).map((entry) => [
    entry.id,
    entry.tapId ?? null,
    Math.floor(entry.occurredAt / 1000),
    names.dog(entry.dogId),
    entry.dogId === NOT_SURE_WHO,
    entry.type,
    entry.outcome,
    entry.spotId && names.spot(entry.spotId),
    entry.note,
    entry.imported ? entry.imported.author : names.member(entry.loggedBy),
  ]);
}

test('export, then import into a new family in another zone, gives the same log', { timeout: 120_000 }, async () => {
  const text = (field, maxLength) =>
    fc
      .string({ unit: fc.constantFrom(...'aZé;,\t\n "\'=+-@＝{}\\🐶'), minLength: 1, maxLength })
      .map((typed) => field.safeParse(typed).data)
      .filter(Boolean);
  const name = fc.oneof(text(dogNameField, 5), fc.constantFrom('Rex', 'rex', 'Rex (2)', 'R'.repeat(30)));
  const zone = fc.constantFrom('UTC', 'America/Chicago', 'Asia/Kathmandu');
  const entries = fc.array(
    fc.record({
      id: fc.uuid(),
      tapId: fc.option(fc.uuid()),
      dog: fc.nat(3),
      type: fc.constantFrom(...ENTRY_TYPES),
      spot: fc.option(name),
      note: fc.option(text(noteField, 12)),
      // Around the hour that Chicago has twice, and often within one second.
      halfHours: fc.nat(5),
      milliseconds: fc.oneof(fc.nat(3), fc.nat(70_000)),
    }),
    { maxLength: 30, size: 'max' },
  );
  const { world } = await startFamily({ time: '2026-11-02T00:00Z', members: ['Sam'] });
  const property = fc.asyncProperty(
    fc.record({ author: name, dogs: fc.array(name, { minLength: 1, maxLength: 3 }), entries, from: zone, to: zone }),
    async ({ author, dogs, entries, from, to }) => {
      world.advance(60);
      const [source] = await world.family({ members: [author], dogs });
      const dogIds = source.state.dogs.map(({ id }) => id);
      for (const { dog, spot, halfHours, milliseconds, ...facts } of entries) {
        const spotId = isPotty(facts) && spot ? (await source.edits.addSpot(spot)).id : null;
        const record = {
          ...facts,
          dogId: dogIds[dog] ?? (spotId ? NOT_SURE_WHO : dogIds[0]),
          outcome: spotId ? 'accident' : isPotty(facts) ? 'outside' : 'none',
          spotId,
          occurredAt: Date.parse('2026-11-01T05:30Z') + halfHours * 1_800_000 + milliseconds,
          loggedBy: source.state.membership.memberId,
          updatedAt: world.time,
          deleted: false,
          serial: null,
        };
        await source.log.change(({ outbox }) => outbox.add({ kind: 'entry', record }));
      }
      if (dogIds[1]) await source.edits.editDog(dogIds[1], { archived: true });
      const expected = await wordsOf(source);
      expect(expected).toHaveLength(entries.length);

      for (const format of ['csv', 'json']) {
        moveToZone(from);
        const file = await exportOf(source, format);
        moveToZone(to);
        const [importer, partner] = await world.family({ dogs: [] });
        expect((await importInto(importer, file)).problems).toEqual([]);
        await syncAll([importer, partner]);
        expect(await wordsOf(partner)).toEqual(expected);
        for (const phone of [source, partner]) {
          expect((await open(phone, file)).plan).toMatchObject({ entries: [], dogs: [], spots: [], problems: [] });
        }
      }
    },
  );
  await fc.assert(property, { seed: 17, numRuns: 20 });
});

test('a long log comes through whole, and an import that a full phone stopped can be finished', async () => {
  const { world, sam } = await startFamily({ dogs: ['Biscuit', 'Juno'] });
  await world.addHistory(sam, 700);
  await sam.sync.now();
  await importInto(sam, `date,time,type,dog\n${'2026-06-05,7:05,water,Juno\n'.repeat(300)}`);
  const [kim] = await world.family({ members: ['Kim'] });
  const file = await exportOf(sam, 'json');
  expect(JSON.parse(file)).toHaveLength(1000);

  const { plan } = await open(kim, await exportOf(sam));
  let freeStorage;
  const fillHalfWay = async (done) => void (done >= 0.5 && (freeStorage = fillStorage(kim)));
  await expect(saveImport(kim.log, plan, () => DOG.color, fillHalfWay)).rejects.toThrow();
  freeStorage();
  expect(await importInto(kim, file)).toMatchObject({ alreadyThere: 500, dogs: [] });
  expect(await wordsOf(kim)).toEqual(await wordsOf(sam));
});

test('two offline phones import one file, and the family has it once, with the edits made in between', async () => {
  const { world, phones, sam, lee } = await startFamily();
  await open(sam, SHEET);
  expect([sam.state.waiting, await sam.log.read()]).toEqual([0, []]);

  const { entries } = await importInto(sam, SHEET);
  await sam.edits.deleteEntry(entries[0].id);
  await sam.edits.editEntry(entries[1].id, { note: 'Soft' });
  await sam.edits.editDog(sam.dogId('Juno'), { name: 'June' });
  await sam.sync.now();
  world.advance(60);
  await importInto(lee, SHEET);
  await syncAll(phones);
  for (const phone of phones) {
    expect(phone.state).toMatchObject({ dogs: [{ name: 'Biscuit' }, { name: 'June' }], waiting: 0, failures: [] });
    expect(phone.state.spots).toHaveLength(5);
    const loggedBy = sam.state.membership.memberId;
    expect(await phone.log.read()).toMatchObject([
      { type: 'poop', note: 'Soft', loggedBy, imported: { author: null } },
      { type: 'pee', loggedBy, imported: { author: 'Gran' } },
    ]);
    expect((await open(phone, SHEET)).plan).toMatchObject({ entries: [], dogs: [], spots: [], alreadyThere: 3 });
  }
});

test.each([
  ['in the same millisecond', 0],
  ['on a phone whose clock is behind', -2000],
])('dogs imported %s come after those that the family has', async (_when, skew) => {
  const { world } = await startFamily();
  let made = 0;
  // Ids that sort after any other, since an id settles a tie.
  world.newId = () => `ffffffff-ffff-4fff-8fff-${String(made++).padStart(12, '0')}`;
  const phones = await world.family({ dogs: ['Biscuit', 'Max'] });
  phones[1].skew = skew;
  await importInto(phones[1], `${SHEET}\n2026-06-01,9:30,Meal,Ash`);
  await syncAll(phones);
  for (const { state } of phones) expect(state.dogs.map(({ name }) => name)).toEqual(['Biscuit', 'Max', 'Juno', 'Ash']);
});

test('an export brings back a dog that was deleted, once', async () => {
  const { phones, sam, lee } = await startFamily();
  await importInto(sam, SHEET);
  await syncAll(phones);
  const file = await exportOf(sam);
  for (const { id } of sam.state.dogs) await sam.edits.deleteDog(id);
  await importInto(sam, file);
  await syncAll(phones);
  expect(lee.state.dogs.map(({ name }) => name)).toEqual(['Biscuit', 'Juno']);
  expect(await lee.log.read()).toHaveLength(3);
  expect((await open(lee, file)).plan.entries).toEqual([]);
});

test('a sheet that names no dog is asked about when the family has two', async () => {
  const { sam } = await startFamily({ dogs: ['Biscuit', 'Juno'] });
  const draft = await open(sam, 'date,time,type\n2026-06-01,7:30,Meal');
  expect(draft.plan).toBeNull();
  for (const { id: dogId } of sam.state.dogs) {
    const { plan } = await previewImport(sam.log, { ...draft, answers: { ...draft.answers, dogId } }, unpaced);
    expect(plan.entries).toMatchObject([{ dogId }]);
    await saveImport(sam.log, plan, () => DOG.color, unpaced);
  }
  const { plan } = await open(sam, 'date,time,type,dog\n2026-06-01,8:00,Walk,Juno\n2026-06-01,9:00,Walk');
  expect(plan.problems).toEqual([{ line: 3, cause: 'The dog is missing' }]);
});
