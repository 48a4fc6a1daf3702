/** What the system should hold and show, going by the log as it stands. */
import type { DogStatus } from '@potty/core/dog-status';
import { namesOf } from '@potty/core/names';
import { lastOuting } from '@potty/core/reminder-trips';
import type { LogSnapshot } from '../log/snapshot';
import type { Reminder } from './scheduler';
import { newestPerDog, shareRings, type PlannedReminder } from './shared-rings';

type Statuses = Record<string, DogStatus>;

/** Past ones included, earliest first. */
export function plannedReminders(snapshot: LogSnapshot, statuses: Statuses, hour12: boolean): PlannedReminder[] {
  const rings = Object.entries(statuses).flatMap(([dogId, status]) => {
    const [longest] = status.sessions.filter(({ pauses }) => pauses).sort((a, b) => a.longAt - b.longAt);
    return [...status.pastRings, ...status.rings, status.checkIn]
      .filter((ring) => ring !== null)
      .map((ring) => ({ dogId, state: status.state, ring, pause: longest?.kind }));
  });
  return shareRings(rings, { names: namesOf(snapshot), hour12 }, snapshot.clockOffset);
}

/** The delivered reminders that stay on screen: the newest for each dog that still waits. */
export function stillUnanswered(
  delivered: Reminder[],
  planned: Reminder[],
  statuses: Statuses,
  clockOffset: number,
): Reminder[] {
  const waits = ({ id, kind, fireAt }: Reminder, dogId: string): boolean => {
    const status = statuses[dogId];
    if (!status) return false;
    if (planned.some((other) => other.id === id && other.dogIds.includes(dogId))) return true;
    // An edit, a meal or a setting may have moved the ring, but only an outing answers it.
    return kind !== 'checkIn' && status.due && (lastOuting(status.state)?.occurredAt ?? 0) < fireAt + clockOffset;
  };
  return newestPerDog(
    delivered.map((reminder) => ({ ...reminder, dogIds: reminder.dogIds.filter((dogId) => waits(reminder, dogId)) })),
  );
}
