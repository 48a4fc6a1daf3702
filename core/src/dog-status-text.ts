/** The words for a dog's status. Each fits one line of the hero on a phone 375 points wide. */
import type { DogStatus } from './dog-status';
import type { OpenSession, ReminderPlan } from './reminder-plan';
import { SNOOZE_MINUTES } from './reminder-settings';
import { DAY, formatAgo, formatClock, formatDuration, HOUR, MINUTE } from './time';

export const MAX_LINE_LENGTH = 48;
export const SNOOZE_LABEL = `No luck · remind in ${SNOOZE_MINUTES} min`;

export interface DogStatusText {
  /** "Last potty", "Just woke up" */
  eyebrow: string;
  /** "42 min ago", "Time to go out" */
  headline: string;
  /** What the reminder will do and why. Starts with "Next reminder 11:00" exactly when one is planned. */
  line: string;
  /** For the switcher: "in 18 min", "Due now", "Napping", "06:30" */
  short: string;
  /** "Last potty 56 min ago", for a row among several dogs. */
  lastPotty: string;
  /** "Napping for 25 min", "In crate for 4 h 20 min". Null with no session open. */
  session: string | null;
  /** "Still napping after 3 h 20 min?" Null unless there is a `longSession`. */
  question: string | null;
}

const SESSION_WORDS = { nap: 'napping', crate: 'in crate' } as const;

function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function openFor({ start }: OpenSession, now: number): string {
  return formatDuration(now - start.occurredAt);
}

function lastPottyText({ lastPotty, now }: DogStatus): string {
  return lastPotty ? `Last potty ${formatAgo(now - lastPotty.occurredAt)}` : 'No potty logged yet';
}

/** Why a reminder is planned for its time: the full wording, then a shorter one where that may not fit. */
function reasons(status: DogStatus, plan: ReminderPlan): [string, string?] {
  const interval = formatDuration(plan.minutes * MINUTE);
  if (plan.movedBy === 'offDuty') return ['off duty until then'];
  if (plan.movedBy === 'night' && status.offDutyUntil !== null) return ['off duty, then night'];
  if (status.due && status.lastPotty) {
    const ago = formatAgo(status.now - status.lastPotty.occurredAt);
    return [`last potty ${ago}`, `potty ${ago}`];
  }
  if (plan.movedBy === 'night')
    return [new Date(plan.fireAt).getHours() < 12 ? 'quiet until morning' : 'quiet until then'];
  switch (plan.reason) {
    case 'hourly':
      return [`${interval} after last potty`, `${interval} after potty`];
    case 'estimate':
      return [`estimated gap ${interval}`, `estimate ${interval}`];
    case 'meal':
      return [`${interval} after meal`];
    case 'snooze':
      return ['snoozed'];
    case 'overnight':
      return ['overnight break'];
  }
}

function plannedLine(status: DogStatus, plan: ReminderPlan, hour12: boolean): string {
  const next = `Next reminder ${formatClock(plan.fireAt, hour12)} · `;
  const [full, short = full] = reasons(status, plan);
  return next + (next.length + full.length <= MAX_LINE_LENGTH ? full : short);
}

function unplannedLine(status: DogStatus, hour12: boolean): string {
  const { settings, sessions, offDutyUntil, now } = status;
  const rulesOff = !settings.hourlyOn && !settings.mealOn;
  const pause = sessions.find((session) => session.pauses);

  if (rulesOff && !status.due) return settings.overnightMinutes ? 'Reminders off, except overnight' : 'Reminders off';
  if (pause && !rulesOff && status.kind !== 'due') {
    const startedAt = pause.start.occurredAt;
    const since = now - startedAt < DAY ? `since ${formatClock(startedAt, hour12)}` : `for ${openFor(pause, now)}`;
    return `Reminders paused · ${SESSION_WORDS[pause.kind]} ${since}`;
  }
  if (offDutyUntil !== null) return `Off duty until ${formatClock(offDutyUntil, hour12)} · nothing planned`;
  if (status.due) return lastPottyText(status);
  return settings.hourlyOn ? 'Log a pee or poop to start reminders' : 'Reminders start after the next meal';
}

function countdown({ fireAt }: ReminderPlan, now: number, hour12: boolean): string {
  const left = Math.ceil((fireAt - now) / MINUTE) * MINUTE;
  return left <= 3 * HOUR ? `in ${formatDuration(left)}` : formatClock(fireAt, hour12);
}

function shortText({ kind, plan, now }: DogStatus, hour12: boolean): string {
  if (plan && (kind === 'counting' || kind === 'snoozed')) return countdown(plan, now, hour12);
  if (plan && kind === 'night') return formatClock(plan.fireAt, hour12);
  switch (kind) {
    case 'due':
    case 'justWoke':
      return 'Due now';
    case 'napping':
      return 'Napping';
    case 'crated':
      return 'In crate';
    case 'offDuty':
      return 'Off duty';
    case 'off':
      return 'Reminders off';
    case 'awaitingMeal':
      return 'After meals';
    default:
      return 'No potty yet';
  }
}

function heading({ kind, due, lastPotty, now }: DogStatus): Pick<DogStatusText, 'eyebrow' | 'headline'> {
  if (due) return { eyebrow: kind === 'justWoke' ? 'Just woke up' : 'Potty break due', headline: 'Time to go out' };
  if (!lastPotty) return { eyebrow: 'Getting started', headline: 'No potty yet' };
  return { eyebrow: 'Last potty', headline: capitalize(formatAgo(now - lastPotty.occurredAt)) };
}

export function dogStatusText(status: DogStatus, hour12: boolean): DogStatusText {
  const { plan, sessions, longSession, now } = status;
  const open = sessions.map((session) => `${SESSION_WORDS[session.kind]} for ${openFor(session, now)}`).join(', ');
  return {
    ...heading(status),
    line: plan ? plannedLine(status, plan, hour12) : unplannedLine(status, hour12),
    short: shortText(status, hour12),
    lastPotty: lastPottyText(status),
    session: open ? capitalize(open) : null,
    question: longSession && `Still ${SESSION_WORDS[longSession.kind]} after ${openFor(longSession, now)}?`,
  };
}
