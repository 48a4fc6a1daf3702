/** What Home says the reminder will do. */
import { formatDayClock } from './day-clock';
import type { DogStatus } from './dog-status';
import { listNames } from './names';
import { hasNight, nightAtBedtime, type Night } from './night-window';
import type { OpenSession } from './open-sessions';
import type { Ring } from './reminder-plan';
import { rulesAreOff } from './reminder-settings';
import { isRetryHeld } from './reminder-trips';
import { DAY, formatAgo, formatClock, formatDuration, MINUTE } from './time';

/** What fits one line of the hero on a phone 375 points wide. */
export const MAX_LINE_LENGTH = 48;
export const SESSION_WORDS = { nap: 'napping', crate: 'in crate' } as const;

/** The first wording that fits, or else the last. */
function fitting(...wordings: string[]): string {
  return wordings.reduce((chosen, next) => (chosen.length <= MAX_LINE_LENGTH ? chosen : next));
}

export function openFor({ start }: OpenSession, now: number): string {
  return formatDuration(now - start.occurredAt);
}

export function lastPottyText({ lastPotty, now }: DogStatus): string {
  return lastPotty ? `Last potty ${formatAgo(now - lastPotty.occurredAt)}` : 'No potty logged yet';
}

/** Why a ring is planned for its time: the full wording, then shorter ones. */
export function ringReasons({ reason, movedBy, minutes }: Ring): [string, ...string[]] {
  const interval = formatDuration(minutes * MINUTE);
  if (movedBy === 'offDuty') return ['after off duty', 'off duty'];
  if (movedBy === 'night' && reason !== 'morning' && reason !== 'repeat') return ['after the night', 'night pause'];
  switch (reason) {
    case 'hourly':
      return [`${interval} after last potty`, `${interval} after potty`];
    case 'estimate':
      return [`estimated gap ${interval}`, `estimate ${interval}`];
    case 'meal':
      return [`${interval} after meal`];
    case 'retry':
      return ['retry after no luck', 'retry'];
    case 'overnight':
      return ['overnight break', 'overnight'];
    case 'morning':
      return ['morning call'];
    case 'repeat':
      return ['ring again'];
    case 'checkIn':
      return ['soundless check-in'];
  }
}

function plannedLine(status: DogStatus, plan: Ring, hour12: boolean): string {
  const next = `Next reminder ${formatDayClock(plan.fireAt, status.now, hour12)}`;
  const reasons = [
    ...(plan.fireAt === status.offDutyUntil ? ['off duty until then'] : []),
    // Under "Time to go out", an interval that has not run out would read as a contradiction.
    ...(status.due && status.lastPotty && plan.movedBy !== 'offDuty' ? [lastPottyText(status).toLowerCase()] : []),
    ...ringReasons(plan),
  ];
  return fitting(...reasons.map((reason) => `${next} · ${reason}`), next);
}

function pausedLine(status: DogStatus, pause: OpenSession, hour12: boolean): string {
  const { now } = status;
  const holdsRetry = isRetryHeld(status);
  const what = status.kind === 'dueOnWaking' ? 'Due on waking' : holdsRetry ? 'Retry paused' : 'Reminders paused';
  const opening = `${what} · ${SESSION_WORDS[pause.kind]}`;
  const length = `${opening} for ${openFor(pause, now)}`;
  const startedAt = pause.start.occurredAt;
  return now - startedAt < DAY ? fitting(`${opening} since ${formatDayClock(startedAt, now, hour12)}`, length) : length;
}

function unplannedLine(status: DogStatus, hour12: boolean): string {
  const { settings, sessions, offDutyUntil, now } = status;
  if (status.kind === 'houseTrained') return 'House-trained · no reminders';
  if (status.due) return lastPottyText(status);
  if (rulesAreOff(settings)) {
    return settings.overnightMinutes && hasNight(settings) ? 'Reminders off, except overnight' : 'Reminders off';
  }
  const pause = sessions.filter((session) => session.pauses).at(-1);
  if (pause) return pausedLine(status, pause, hour12);
  if (offDutyUntil !== null) return `Off duty until ${formatDayClock(offDutyUntil, now, hour12)}`;
  return settings.hourlyOn ? 'Log a pee or poop to start reminders' : 'Reminders start after the next meal';
}

/** Starts with "Next reminder 11:00" exactly when one is planned. */
export function reminderLine(status: DogStatus, hour12: boolean): string {
  return status.plan ? plannedLine(status, status.plan, hour12) : unplannedLine(status, hour12);
}

/** The night ahead, from when the dog has settled or the evening's last reminder is over. */
function tonightOf({ kind, due, plan, sessions, settings, now }: DogStatus): Night | undefined {
  if (['empty', 'off', 'houseTrained'].includes(kind)) return undefined;
  const night = nightAtBedtime(now, settings);
  const isStillUp = night && sessions.length === 0 && now < night.start && (due || (plan && plan.fireAt < night.start));
  return isStillUp ? undefined : night;
}

function ringsIn({ end }: Night, { rings, plan }: DogStatus): number[] {
  return rings
    .filter((ring) => (ring === plan || ring.reason !== 'repeat') && (ring.fireAt < end || ring.kind === 'night'))
    .map(({ fireAt }) => fireAt);
}

/** Tonight's plan for these dogs, once it is bedtime for any of them. Null at other times. */
export function tonightLineForAll(statuses: readonly DogStatus[], hour12: boolean): string | null {
  const nights = statuses.map(tonightOf);
  const anyNight = nights.find(Boolean);
  if (!anyNight) return null;
  const instants = statuses.flatMap((status, index) => ringsIn(nights[index] ?? anyNight, status));
  const times = [...new Set(instants.sort((a, b) => a - b).map((instant) => formatClock(instant, hour12)))];
  if (times.length === 0) return 'Nothing will ring tonight.';
  return fitting(
    `Rings tonight at ${listNames(times)}.`,
    `Rings ${times.length} times tonight, ${times[0]} to ${times.at(-1)}.`,
  );
}
