/** What a widget or the status notification says. It is drawn ahead of time, so it gives clock times and never "ago". */
import { formatWeekdayClock } from './day-clock';
import type { DogStatus } from './dog-status';
import { dogStatusText } from './dog-status-text';
import { ONE_TRIP } from './limits';
import { listNames } from './names';
import { DAY, formatClock, HOUR, MINUTE } from './time';

const RANK = { justWent: 0, due: 1, unplanned: Number.MAX_SAFE_INTEGER - 1, houseTrained: Number.MAX_SAFE_INTEGER };
/** Further from now than this, a clock time alone could be taken for another day's. */
const PLAIN_CLOCK_WITHIN = 12 * HOUR;

export interface DogGlance {
  dogId: string;
  name: string;
  due: boolean;
  /** "Time to go out", "Reminder 11:00", "Napping" */
  headline: string;
  lastPotty: string;
  /** Where there is no room for every dog, the lowest are shown. */
  rank: number;
}

export interface Glance {
  /** In the family's order, so that a press moves no row from under the finger. */
  dogs: DogGlance[];
  /** About the dogs left out: "Also due: Rex", "2 more in the app". Empty if there are none. */
  others: string;
}

function rankOf({ due, plan, lastPotty, houseTrained, now }: DogStatus): number {
  if (houseTrained) return RANK.houseTrained;
  // A dog that has just peed keeps its row, since a poop often follows.
  if (lastPotty && now - lastPotty.occurredAt < ONE_TRIP) return RANK.justWent;
  return due ? RANK.due : (plan?.fireAt ?? RANK.unplanned);
}

export function dogGlance(dogId: string, name: string, status: DogStatus, hour12: boolean): DogGlance {
  const { due, plan, lastPotty, now } = status;
  const text = dogStatusText(status, hour12);
  const clock = (at: number): string =>
    Math.abs(at - now) < PLAIN_CLOCK_WITHIN ? formatClock(at, hour12) : formatWeekdayClock(at, now, hour12);
  const waiting = plan ? `Reminder ${clock(plan.fireAt)}` : text.short;
  return {
    dogId,
    name,
    due,
    headline: due ? text.headline : waiting,
    lastPotty: lastPotty ? `Last potty ${clock(lastPotty.occurredAt)}` : '',
    rank: rankOf(status),
  };
}

export function fitGlance(dogs: readonly DogGlance[], rows: number): Glance {
  const leftOut = [...dogs].sort((a, b) => a.rank - b.rank).slice(rows);
  const alsoDue = leftOut.filter(({ due }) => due).map(({ name }) => name);
  const more = leftOut.length > 0 ? `${leftOut.length} more in the app` : '';
  return {
    dogs: dogs.filter((dog) => !leftOut.includes(dog)),
    others: alsoDue.length > 0 ? `Also due: ${listNames(alsoDue, 4)}` : more,
  };
}

export type GlanceAt = (instant: number) => DogGlance;

interface Sample {
  at: number;
  dog: DogGlance;
}

/** Finds each change to the minute by halving, so it needs to know nothing of the plan's rules. */
function changesBetween(first: Sample, last: Sample, glanceAt: GlanceAt): Sample[] {
  if (JSON.stringify(first.dog) === JSON.stringify(last.dog)) return [];
  const minutes = (last.at - first.at) / MINUTE;
  if (minutes <= 1) return [last];
  const at = first.at + Math.floor(minutes / 2) * MINUTE;
  const middle = { at, dog: glanceAt(at) };
  return [...changesBetween(first, middle, glanceAt), ...changesBetween(middle, last, glanceAt)];
}

/** What to show now, and from each moment in the next day at which that changes if nothing is logged. */
export function glanceTimeline(dogs: readonly GlanceAt[], now: number): { at: number; dogs: DogGlance[] }[] {
  const histories = dogs.map((glanceAt) => {
    const first = { at: now, dog: glanceAt(now) };
    return [first, ...changesBetween(first, { at: now + DAY, dog: glanceAt(now + DAY) }, glanceAt)];
  });
  const moments = [...new Set([now, ...histories.flat().map(({ at }) => at)])].sort((a, b) => a - b);
  return moments.map((at) => ({
    at,
    dogs: histories.flatMap((history) => history.findLast((sample) => sample.at <= at)?.dog ?? []),
  }));
}
