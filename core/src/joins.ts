/** What a phone tells its member about who has joined. */
import { listNames, type Names } from './names';
import type { Member } from './records';

const NAMES_SHOWN = 3;

/** Someone who left again still counts, having read the log. A mere author's name on put-back entries does not. */
export function unseenJoins(members: readonly Member[], seenIds: readonly string[]): Member[] {
  const seen = new Set(seenIds);
  return members.filter(({ id, removed, removedBy }) => !seen.has(id) && (!removed || removedBy === id));
}

export function describeJoins(joins: readonly Member[], names: Pick<Names, 'member'>): string {
  const sentence = (removed: boolean, deed: string): string[] => {
    const who = joins.filter((member) => member.removed === removed).map(({ id }) => names.member(id));
    return who.length > 0 ? [`${listNames(who, NAMES_SHOWN)} ${deed}.`] : [];
  };
  return [...sentence(false, 'joined the family'), ...sentence(true, 'joined and left again')].join(' ');
}
