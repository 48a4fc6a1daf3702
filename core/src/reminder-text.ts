/** What a notification says. */
import { formatDayClock } from './day-clock';
import { lastPotty, type DogState, type SessionKind } from './dog-state';
import { listNames, type Names } from './names';
import type { Entry } from './records';
import type { Ring } from './reminder-plan';
import { lastOuting } from './reminder-trips';
import { startOfDay } from './time';

export interface DogRing {
  dogId: string;
  state: DogState;
  ring: Ring;
  /** What a check-in asks about. */
  pause?: SessionKind;
}

export interface Reader {
  names: Pick<Names, 'dog' | 'member'>;
  hour12: boolean;
}

/** It names the last potty that this phone knows of, so that a member can tell when the phone is behind. */
function background({ state, ring }: DogRing, { names, hour12 }: Reader): string[] {
  // As it should read at the moment the reminder rings, which may be the next day.
  const when = ({ occurredAt }: Entry): string =>
    occurredAt < startOfDay(ring.fireAt, -1) ? 'over a day ago' : formatDayClock(occurredAt, ring.fireAt, hour12);
  const signed = (entry: Entry): string => `${when(entry)}, by ${names.member(entry.loggedBy)}`;
  const potty = lastPotty(state);
  const outing = lastOuting(state);
  return [
    potty && `Last potty ${signed(potty)}.`,
    outing?.type === 'no_luck' && `No luck ${signed(outing)}.`,
    ring.reason === 'meal' && state.meal && `Last meal ${when(state.meal)}.`,
  ].filter((sentence) => typeof sentence === 'string');
}

function checkInQuestion(dogs: readonly DogRing[], who: string): string {
  const allIn = (kind: SessionKind): boolean => dogs.every(({ pause }) => pause === kind);
  const doing = allIn('nap') ? 'napping' : allIn('crate') ? 'in the crate' : 'resting';
  return `${dogs.length > 1 ? 'Are' : 'Is'} ${who} still ${doing}?`;
}

/** Names every dog, and adds what is true of them all. */
export function reminderWords(dogs: readonly DogRing[], reader: Reader): { title: string; text: string } {
  const who = listNames(dogs.map(({ dogId }) => reader.names.dog(dogId)));
  if (dogs[0]?.ring.kind === 'checkIn') return { title: 'Reminders are paused', text: checkInQuestion(dogs, who) };
  const [first = [], ...others] = dogs.map((dog) => background(dog, reader));
  const shared = first.filter((sentence) => others.every((other) => other.includes(sentence)));
  return { title: 'Potty break', text: [`${who} may need to go out.`, ...shared].join(' ') };
}
