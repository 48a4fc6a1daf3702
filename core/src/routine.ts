/** The settings that a family can share. What wakes a person is never among them. */
import { hasNight, nextTimeOfDay } from './night-window';
import type { Routine } from './records';
import { formatClock, formatDuration, MINUTE } from './time';

export function routineOf(settings: Routine): Routine {
  const { hourlyMinutes, mealMinutes, retryMinutes, nightOn, nightStart, nightEnd, pauseNap, pauseCrate, mealFirst } =
    settings;
  return { hourlyMinutes, mealMinutes, retryMinutes, nightOn, nightStart, nightEnd, pauseNap, pauseCrate, mealFirst };
}

/** Equal for equal routines. */
export function routineKey(settings: Routine): string {
  return Object.values(routineOf(settings)).join();
}

function clauses(routine: Routine, hour12: boolean): string[] {
  const length = (minutes: number): string => formatDuration(minutes * MINUTE);
  const clock = (time: string): string => formatClock(nextTimeOfDay(0, time), hour12);
  return [
    `${length(routine.hourlyMinutes)} after a potty`,
    `${length(routine.mealMinutes)} after a meal`,
    `${length(routine.retryMinutes)} after No luck`,
    hasNight(routine) ? `night from ${clock(routine.nightStart)} to ${clock(routine.nightEnd)}` : 'no night pause',
    routine.pauseNap ? 'paused in naps' : 'no pause in naps',
    routine.pauseCrate ? 'paused in the crate' : 'no pause in the crate',
    routine.mealFirst ? 'Meal first on' : 'Meal first off',
  ];
}

/** What taking up `routine` changes: "2 h after a potty, no pause in naps". Empty when that is nothing. */
export function describeRoutineChange(from: Routine, routine: Routine, hour12: boolean): string {
  const before = clauses(from, hour12);
  return clauses(routine, hour12)
    .filter((clause) => !before.includes(clause))
    .join(', ');
}
