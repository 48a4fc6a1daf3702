/** Turns each dog's rings into the notifications that the system is given. */
import type { RingKind } from '@potty/core/reminder-plan';
import { reminderWords, type DogRing, type Reader } from '@potty/core/reminder-text';
import { MINUTE } from '@potty/core/time';
import { MAX_PENDING, type Reminder } from './scheduler';

function idOf({ ring }: DogRing): string {
  return `${ring.kind === 'checkIn' ? 'check-in' : 'ring'}-${Math.floor(ring.fireAt / MINUTE)}`;
}

/** One trip, one ring: a reminder for each minute, once the last of its dogs is due. Earliest first. */
export function shareRings(rings: DogRing[], reader: Reader, clockOffset: number): Reminder[] {
  const trips = new Map<string, Map<string, DogRing>>();
  for (const dogRing of rings) {
    const id = idOf(dogRing);
    trips.set(id, (trips.get(id) ?? new Map<string, DogRing>()).set(dogRing.dogId, dogRing));
  }
  return [...trips]
    .map(([id, trip]) => {
      const dogs = [...trip.values()];
      const kind = dogs.reduce<RingKind>((most, { ring }) => (most === 'night' ? most : ring.kind), 'ordinary');
      const fireAt = Math.max(...dogs.map(({ ring }) => ring.fireAt)) - clockOffset;
      return { id, kind, dogIds: [...trip.keys()], fireAt, ...reminderWords(dogs, reader) };
    })
    .sort((a, b) => a.fireAt - b.fireAt);
}

function firstPerDog(reminders: Reminder[]): Reminder[] {
  const served = new Set<string>();
  return reminders.filter(({ dogIds }) => {
    const before = served.size;
    for (const dogId of dogIds) served.add(dogId);
    return served.size > before;
  });
}

export function newestPerDog(reminders: Reminder[]): Reminder[] {
  return firstPerDog([...reminders].sort((a, b) => b.fireAt - a.fireAt));
}

/** As many as the system keeps, with every dog's first ring ahead of any dog's second. */
export function withinLimit(reminders: Reminder[]): Reminder[] {
  return [...new Set([...firstPerDog(reminders), ...reminders])].slice(0, MAX_PENDING);
}
