import { expect, test } from 'vitest';
import { listNames, namesOf } from './names';

function dogNames(typed, archived = []) {
  const all = typed.map((name, i) => ({ id: `dog-${i}`, name, createdAt: i }));
  const names = namesOf({
    dogs: all.filter((_, i) => !archived.includes(i)),
    archivedDogs: archived.map((i) => all[i]),
    spots: [],
    members: [],
  });
  return all.map(({ id }) => names.dog(id));
}

function memberNames(typed, removed = []) {
  const members = typed.map((displayName, i) => ({ id: `member-${i}`, displayName, removed: removed.includes(i) }));
  return members.map(({ id }) => namesOf({ dogs: [], spots: [], members }).member(id));
}

test.each([
  ['Rex|rex|Ｒｅｘ', 'Rex|rex (2)|Ｒｅｘ (3)'],
  ['Rex|Rex|Rex (2)', 'Rex|Rex (3)|Rex (2)'],
  ['Rex(2)|Rex|Rex|Rex (2)', 'Rex(2)|Rex|Rex (3)|Rex (2) (2)'],
  ['Not sure who', 'Not sure who (2)'],
])('dogs named %s are shown as %s', (typed, shown) => {
  expect(dogNames(typed.split('|'))).toEqual(shown.split('|'));
});

test('an archived dog keeps its name, and so does its namesake', () => {
  expect(dogNames(['Max', 'Max', 'Juno'], [0, 2])).toEqual(['Max', 'Max (2)', 'Juno']);
});

test('two members called Sam can be told apart, while one who joins again stays Sam', () => {
  expect(memberNames(['Sam', 'Lee', 'sam'])).toEqual(['Sam', 'Lee', 'sam (2)']);
  expect(memberNames(['Sam', 'Lee', 'Sam'], [0, 1])).toEqual(['Sam', 'Lee', 'Sam']);
});

test('a list reads as a sentence, and counts what it leaves out', () => {
  const litter = ['Ash', 'Bo', 'Cleo', 'Dot'];
  expect([0, 1, 2, 3, 4].map((count) => listNames(litter.slice(0, count), 3))).toEqual([
    '',
    'Ash',
    'Ash and Bo',
    'Ash, Bo and Cleo',
    'Ash, Bo and 2 more',
  ]);
  expect(listNames(litter)).toBe('Ash, Bo, Cleo and Dot');
});
