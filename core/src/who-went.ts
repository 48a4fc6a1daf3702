import type { DogStatus } from './dog-status';
import { afterNight, nextNight } from './night-window';
import { isLeftAlone, lastOuting } from './reminder-trips';
import { MINUTE } from './time';

function isUp({ sessions }: DogStatus): boolean {
  return sessions.length === 0;
}

/** Crated, or asleep for the night, past its interval. Nobody wakes a puppy from a nap by day. */
function hasWaited(status: DogStatus): boolean {
  const { state, sessions, settings, now } = status;
  const confined = sessions.find(
    ({ kind, start }) => kind === 'crate' || (nextNight(start.occurredAt, settings)?.start ?? Infinity) <= now,
  );
  if (!confined || isLeftAlone(status)) return false;
  return now - (lastOuting(state) ?? confined.start).occurredAt >= settings.hourlyMinutes * MINUTE;
}

/**
 * A potty for several dogs skips those that are resting. When one of them was probably taken out too, the member is
 * asked instead, with these dogs ticked. Null when there is nothing to ask.
 */
export function dogsToAskAbout<Dog extends { status: DogStatus }>(dogs: readonly Dog[]): Dog[] | null {
  const resting = dogs.filter(({ status }) => !isUp(status));
  const due = resting.filter(({ status }) => status.due);
  const fetched = due.length > 0 ? due : resting.filter(({ status }) => hasWaited(status));
  if (fetched.length === 0 || fetched.length === dogs.length) return null;
  // At night, a dog that nobody crated is asleep too.
  const cameAlong = (status: DogStatus): boolean =>
    isUp(status) && (status.due || afterNight(status.now, status.settings) === status.now);
  return dogs.filter((dog) => fetched.includes(dog) || cameAlong(dog.status));
}
