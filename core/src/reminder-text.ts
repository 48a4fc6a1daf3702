import { lastPotty, type DogState } from './dog-state';
import type { Entry, Member } from './records';
import type { ReminderPlan } from './reminder-plan';
import { formatClock, startOfDay } from './time';

export interface DogRing {
  dogId: string;
  dogName: string;
  state: DogState;
  ring: ReminderPlan;
}

export interface Reader {
  members: readonly Pick<Member, 'id' | 'displayName'>[];
  hour12: boolean;
}

/** "Biscuit", "Biscuit and Juno", "Biscuit, Juno and Rex" */
export function joinWords(words: readonly string[]): string {
  return [words.slice(0, -1).join(', '), words.at(-1)].filter(Boolean).join(' and ');
}

/** As it should read at the moment the reminder rings, which may be the next day. */
function when(instant: number, ringsAt: number, hour12: boolean): string {
  const clock = formatClock(instant, hour12);
  if (instant >= startOfDay(ringsAt)) return clock;
  return instant >= startOfDay(ringsAt, -1) ? `${clock} yesterday` : 'over a day ago';
}

/** It names the last potty that this phone knows of, so that a member can tell when the phone is behind. */
function background({ state, ring }: DogRing, { members, hour12 }: Reader): string[] {
  const sentence = (what: string, entry: Entry, isSigned = true): string => {
    const author = isSigned && members.find(({ id }) => id === entry.loggedBy);
    return `${what} ${when(entry.occurredAt, ring.fireAt, hour12)}${author ? `, by ${author.displayName}` : ''}.`;
  };
  const potty = lastPotty(state);
  return [
    ...(potty ? [sentence('Last potty', potty)] : []),
    ...(ring.reason === 'meal' && state.meal ? [sentence('Last meal', state.meal, false)] : []),
  ];
}

/** Names every dog, and adds what is true of them all. */
export function reminderWords(dogs: readonly DogRing[], reader: Reader): { title: string; text: string } {
  const names = joinWords(dogs.map(({ dogName }) => dogName));
  const [first = [], ...others] = dogs.map((dog) => background(dog, reader));
  const shared = first.filter((sentence) => others.every((other) => other.includes(sentence)));
  return { title: 'Potty break', text: [`${names} may need to go out.`, ...shared].join(' ') };
}
