import { expect, it } from 'vitest';
import { describeJoins, unseenJoins } from './joins';

const member = (id: string, more = {}) => ({ id, familyId: '', displayName: id, joinedAt: 0, removed: false, ...more });
const news = (...members: ReturnType<typeof member>[]) =>
  describeJoins(unseenJoins([member('Sam'), member('Lee'), ...members], ['Sam', 'Lee']), { member: (id) => id });

it('names those who are new', () => {
  expect(news()).toBe('');
  expect(news(member('Kim'), member('Jo'))).toBe('Kim and Jo joined the family.');
  expect(news(...[...'ABCDE'].map((id) => member(id)))).toBe('A, B and 3 more joined the family.');
});

it('tells of one who slipped in and out, but not of one who was removed or is only an author', () => {
  const gone = (id: string, removedBy: string | null) => member(id, { removed: true, removedBy });
  expect(news(gone('Kim', 'Kim'), gone('Jo', 'Sam'), gone('Ann', null), member('Bo'))).toBe(
    'Bo joined the family. Kim joined and left again.',
  );
});
