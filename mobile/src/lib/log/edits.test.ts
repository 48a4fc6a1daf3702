import { NOT_SURE_WHO } from '@potty/core/records';
import { expect, test } from 'vitest';
import { syncAll } from '../../../test/test-phones';
import { startFamily, typesOn } from '../../../test/test-world';

const ROUTINE = {
  hourlyMinutes: 90,
  mealMinutes: 20,
  retryMinutes: 15,
  nightOn: true,
  nightStart: '22:00',
  nightEnd: '06:30',
  pauseNap: true,
  pauseCrate: false,
  mealFirst: false,
};

test('an archived dog leaves Home on every phone, and keeps its routine and entries', async () => {
  const { phones, sam, lee } = await startFamily({ dogs: ['Biscuit', 'Max'] });
  await sam.tap('meal');
  const details = { archived: true, houseTrained: true, routine: ROUTINE };
  await sam.edits.editDog(sam.dogId('Biscuit'), details);
  await syncAll(phones);
  await lee.restart();
  expect(lee.state).toMatchObject({ archivedDogs: [details], recent: [] });
  expect(Object.keys(lee.state.states)).toEqual([lee.dogId('Max')]);
  expect(await typesOn(lee)).toEqual(['meal']);
});

test('only an accident can be nobody’s, and it can be given to a dog later', async () => {
  const { phones, sam, lee } = await startFamily();
  const [{ id }] = (await sam.tap('pee_accident', { spotName: 'Kitchen' })).entries;
  await sam.edits.editEntry(id, { dogId: NOT_SURE_WHO });
  await syncAll(phones);
  expect(lee.state).toMatchObject({ recent: [{ id, dogId: NOT_SURE_WHO }] });
  expect(lee.state.states).toEqual({ [lee.dogId()]: {} });
  expect((await lee.log.count()).entries).toBe(1);
  await expect(lee.edits.editEntry(id, { outcome: 'outside' })).rejects.toThrow('only an accident');
  await lee.edits.editEntry(id, { dogId: lee.dogId() });
  await syncAll(phones);
  expect(sam.state.states[sam.dogId()]).toMatchObject({ pee: { id } });
});
