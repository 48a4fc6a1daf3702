import { expect, test } from 'vitest';
import { DOG } from '../../../test/test-phones';
import { startFamily } from '../../../test/test-world';
import { showDogs, shownDogIds, tickDogs, tickedDogIds } from './shown-dogs';

async function startLitter() {
  const { sam } = await startFamily({ dogs: ['Mum', 'Ash', 'Bo', 'Cleo'] });
  const namesOf = (ids) => ids.map((id) => sam.state.dogs.find((dog) => dog.id === id).name).join(' ');
  return {
    sam,
    ids: (names) => names.split(' ').map((name) => sam.dogId(name)),
    shown: () => namesOf(shownDogIds(sam.state)),
    ticked: () => namesOf(tickedDogIds(sam.state)),
  };
}

test('adding a dog leaves the choice alone, and only All dogs takes the new one in', async () => {
  const { sam, ids, shown } = await startLitter();
  expect(shown()).toBe('Mum');
  await showDogs(sam.log, ids('Bo Ash'));
  await sam.edits.addDog({ ...DOG, name: 'Dot' });
  expect(shown()).toBe('Ash Bo');
  await showDogs(sam.log, ids('Mum Ash Bo Cleo Dot'));
  await sam.edits.addDog({ ...DOG, name: 'Eli' });
  expect(shown()).toBe('Mum Ash Bo Cleo Dot Eli');
});

test('the ticked dogs are remembered while others are shown', async () => {
  const { sam, ids, shown, ticked } = await startLitter();
  await tickDogs(sam.log, ids('Ash Bo Cleo'));
  await showDogs(sam.log, ids('Mum Bo'));
  expect([shown(), ticked()]).toEqual(['Mum Bo', 'Ash Bo Cleo']);
  await tickDogs(sam.log, ids('Mum'));
  expect([shown(), ticked()]).toEqual(['Mum', 'Ash Bo Cleo']);
});

test('dogs that leave Home drop out of the choice', async () => {
  const { sam, ids, shown, ticked } = await startLitter();
  const [ash, bo, cleo] = ids('Ash Bo Cleo');
  await tickDogs(sam.log, [ash, bo]);
  await sam.edits.deleteDog(ash);
  expect([shown(), ticked()]).toEqual(['Bo', '']);
  await showDogs(sam.log, [ash]);
  expect(shown()).toBe('Bo');
  await showDogs(sam.log, [ash, cleo]);
  expect(shown()).toBe('Cleo');
  await sam.edits.deleteDog(cleo);
  expect(shown()).toBe('Mum');
});

test('the first release stored All dogs as "all"', async () => {
  const { sam, shown } = await startLitter();
  await sam.log.updatePreferences(() => ({ selected: 'all' }));
  expect(shown()).toBe('Mum Ash Bo Cleo');
});
