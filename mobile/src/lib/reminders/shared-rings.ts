/** Turns each dog's rings into the notifications that the system is given. */
import type { RingKind } from '@potty/core/reminder-plan';
import { reminderWords, type DogRing, type Reader } from '@potty/core/reminder-text';
import { MINUTE } from '@potty/core/time';
import { MAX_PENDING, type Reminder } from './scheduler';

export interface PlannedReminder extends Reminder {
  /** For each of its dogs, it only repeats an earlier ring. */
  isRepeat: boolean;
}

function idOf({ ring }: DogRing): string {
  return `${ring.kind === 'checkIn' ? 'check-in' : 'ring'}-${Math.floor(ring.fireAt / MINUTE)}`;
}

/** One trip, one ring: a reminder for each minute, once the last of its dogs is due. Earliest first. */
export function shareRings(rings: DogRing[], reader: Reader, clockOffset: number): PlannedReminder[] {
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
      const isRepeat = dogs.every(({ ring }) => ring.reason === 'repeat');
      return { id, kind, dogIds: [...trip.keys()], fireAt, isRepeat, ...reminderWords(dogs, reader) };
    })
    .sort((a, b) => a.fireAt - b.fireAt);
}

function firstPerDog<Any extends Reminder>(reminders: Any[]): Any[] {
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

/** As many as the system keeps: every dog's first ring, then their later trips, and repeats in what room is left. */
export function withinLimit(reminders: PlannedReminder[]): Reminder[] {
  const first = firstPerDog(reminders.filter(({ kind }) => kind !== 'checkIn'));
  const byNeed = new Set([...first, ...reminders.filter(({ isRepeat }) => !isRepeat), ...reminders]);
  return [...byNeed].slice(0, MAX_PENDING).map(({ isRepeat: _, ...reminder }) => reminder);
}
