/**
 * What reminders promise, judged from the log and the wall clock alone, with none of the plan's code. `seen` is what a
 * phone knew when its app last ran: `{ at, entries, settings, offDuty, memberId, skippedId, home }`, newest entry first.
 */
import { formatClock, MINUTE } from '@potty/core/time';
import { expect } from 'vitest';

const clock = (instant) => formatClock(instant, false);
const isBetween = (time, from, to) => (from <= to ? from <= time && time < to : from <= time || time < to);
const last = ({ entries }, ...types) => entries.find(({ type }) => types.includes(type));
const lastOuting = (seen) => last(seen, 'pee', 'poop', 'no_luck');
const after = (entry, minutes) => (entry ? entry.occurredAt + minutes * MINUTE : -Infinity);

function isNight({ settings: { nightOn, nightStart, nightEnd } }, instant) {
  return nightOn && isBetween(clock(instant), nightStart, nightEnd);
}

function isOffDuty({ offDuty: { until, weekly } }, instant) {
  if (instant < until) return true;
  if (!weekly || !isBetween(clock(instant), weekly.from, weekly.to)) return false;
  return weekly.days.includes((new Date(instant).getDay() + (clock(instant) < weekly.from ? 6 : 0)) % 7);
}

function nightEndAfter(seen, instant) {
  if (!seen.settings.nightOn) return Infinity;
  let end = instant - (instant % MINUTE) + MINUTE;
  while (isNight(seen, end) || !isNight(seen, end - MINUTE)) end += MINUTE;
  return end;
}

function pauses({ entries, settings }) {
  const open = (start, ...ends) => {
    const types = [start, ...ends, 'crate_out', 'walk', 'no_luck'];
    const turn = entries.find(({ type, outcome }) => types.includes(type) || outcome === 'outside');
    return turn?.type === start && turn;
  };
  const nap = settings.pauseNap && open('nap_start', 'nap_end', 'wake');
  const crate = settings.pauseCrate && open('crate_in');
  return { nap, since: Math.min(...[nap, crate].map((start) => (start ? start.occurredAt : Infinity))) };
}

function wasAskedFor(seen, instant) {
  const { settings } = seen;
  const outing = lastOuting(seen);
  const { nap, since } = pauses(seen);
  let dueFrom = instant;
  // Off duty moves a ring to its end, and on past the night.
  for (let time = instant - MINUTE; isOffDuty(seen, time) || isNight(seen, time); time -= MINUTE) {
    if (time < instant - 3 * 1440 * MINUTE) break;
    if (isOffDuty(seen, time)) dueFrom = time;
  }
  const isMoved = dueFrom < instant && (isOffDuty(seen, instant - MINUTE) || !isNight(seen, instant));
  const ringsFor = (time) => time === instant || (isMoved && dueFrom <= time && time < instant);

  const isOwnNoLuck = outing?.type === 'no_luck' && outing.loggedBy === seen.memberId && outing.id !== seen.skippedId;
  if (isOwnNoLuck && !nap && ringsFor(after(outing, settings.retryMinutes))) return true;
  if (settings.morningCall && ringsFor(nightEndAfter(seen, (isMoved ? dueFrom : instant) - MINUTE))) return true;
  if (!settings.overnightMinutes) return false;
  if (isNight(seen, instant) || since === Infinity) return isNight(seen, instant);
  return nightEndAfter(seen, Math.max(since, dueFrom - settings.overnightMinutes * MINUTE)) <= instant;
}

export function expectPausesKept(seen, { kind, fireAt }) {
  const { checkIn, hourlyOn, mealOn, ringAgain } = seen.settings;
  const isPaused = pauses(seen).since < Infinity;
  expect(isOffDuty(seen, fireAt), `${clock(fireAt)} rang off duty`).toBe(false);
  if (kind === 'checkIn') {
    const isAllowed = checkIn && (hourlyOn || mealOn) && isPaused && !isNight(seen, fireAt);
    expect(isAllowed, `A check-in came at ${clock(fireAt)}`).toBe(true);
  } else if (isPaused || isNight(seen, fireAt)) {
    const isAskedFor = (ringAgain ? [0, 10, 20] : [0]).some((ago) => wasAskedFor(seen, fireAt - ago * MINUTE));
    expect(isAskedFor, `${clock(fireAt)} rang in a pause`).toBe(true);
  }
}

/** Looks at each minute from `seen.at` to `to`. `soundedAt` has every ring so far, and every change of settings or zone. */
export function expectNoLongSilence(seen, to, soundedAt) {
  const outing = lastOuting(seen);
  const interval = seen.settings.overnightMinutes * MINUTE;
  if (!outing || !interval || !seen.settings.nightOn) return;
  const end = Math.min(to, nightEndAfter(seen, outing.occurredAt));
  for (let now = seen.at + MINUTE; now < end; now += MINUTE) {
    const from = Math.max(outing.occurredAt, ...soundedAt.filter((instant) => instant <= now));
    if (now - from <= interval || !isNight(seen, now) || !isNight(seen, now - interval)) continue;
    expect(isOffDuty(seen, now), `Silent from ${clock(from)} to ${clock(now)}`).toBe(true);
  }
}

export function expectDueShown(seen, home, hasRung) {
  const { settings } = seen;
  const { now } = home;
  const outing = lastOuting(seen);
  const isRetrying = outing?.type === 'no_luck' && outing.id !== seen.skippedId;
  const byMeal = settings.mealOn ? after(last(seen, 'meal'), settings.mealMinutes) : -Infinity;
  const potty = settings.hourlyOn && last(seen, 'pee', 'poop');
  const byRules = potty ? Math.max(after(potty, settings.hourlyMinutes), byMeal) : Infinity;
  const dueAt = isRetrying && settings.hourlyOn ? after(outing, settings.retryMinutes) : byRules;
  const { since } = pauses(seen);
  const morning = since < Infinity && nightEndAfter(seen, Math.max(since, after(outing, 0)));
  const isDue = morning ? dueAt <= morning && morning <= now : dueAt <= now && !isNight(seen, now);
  if (hasRung || isDue) expect(home.text.short, `Calm at ${clock(now)}`).toMatch(/^Due/);
}

/** `rung` is all that sounded from `seen.at` to `to`, with the app closed. */
export function expectRungAsSaid(seen, to, rung) {
  const { rings, text } = seen.home;
  const times = rung.map(({ fireAt }) => fireAt);
  expect(times).toEqual(rings.map(({ fireAt }) => fireAt).filter((fireAt) => fireAt <= to));
  if (times.length === 0) return;
  expect(text.line).toMatch(new RegExp(`^Next reminder (\\w+ )?${clock(times[0])}`));
  if (text.tonight && times[0] < nightEndAfter(seen, seen.at)) expect(text.tonight).toContain(clock(times[0]));
}
