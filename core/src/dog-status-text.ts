/** The words for a dog's status. Each fits one line of the hero on a phone 375 points wide. */
import { formatWeekdayClock } from './day-clock';
import type { DogStatus, DogStatusKind } from './dog-status';
import { afterOffDuty } from './off-duty';
import { lastPottyText, openFor, reminderLine, SESSION_WORDS, tonightLineForAll } from './reminder-line';
import { formatAgo, formatDuration, HOUR, MINUTE } from './time';

export interface DogStatusText {
  /** "Last potty", "Just woke up" */
  eyebrow: string;
  /** "42 min ago", "Time to go out" */
  headline: string;
  /** What the reminder will do and why. Starts with "Next reminder 11:00" exactly when one is planned. */
  line: string;
  /** For the switcher: "in 18 min", "Due now", "Napping", "Next 06:30" */
  short: string;
  /** "Last potty 56 min ago", for a row among several dogs. */
  lastPotty: string;
  /** "Napping for 25 min", "In crate for 4 h 20 min". Null with no session open. */
  session: string | null;
  /** "Still napping after 3 h 20 min?" Null unless there is a `longSession`. */
  question: string | null;
  /** "Rings tonight at 00:45 and 03:45.", "Nothing will ring tonight." Null until bedtime. */
  tonight: string | null;
}

const SHORT: Partial<Record<DogStatusKind, string>> = {
  empty: 'No potty yet',
  napping: 'Napping',
  dueOnWaking: 'Due on waking',
  crated: 'In crate',
  offDuty: 'Off duty',
  off: 'Reminders off',
  houseTrained: 'House-trained',
};

function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function shortText({ kind, due, plan, settings, now }: DogStatus, hour12: boolean): string {
  const words = due ? 'Due now' : SHORT[kind];
  if (words) return words;
  if (!plan) return settings.hourlyOn ? 'No reminder' : 'After meals';
  const left = Math.ceil((plan.fireAt - now) / MINUTE) * MINUTE;
  if (kind === 'night' || left > 3 * HOUR) return `Next ${formatWeekdayClock(plan.fireAt, now, hour12)}`;
  return `${kind === 'retrying' ? 'Retry in' : 'in'} ${formatDuration(left)}`;
}

function whyDue({ kind, sessions }: DogStatus): string {
  if (kind === 'justWoke') return 'Just woke up';
  if (kind === 'justOut') return 'Out of the crate';
  if (!sessions[0]) return 'Potty break due';
  return sessions[0].kind === 'crate' ? 'Due, in the crate' : 'Due, still asleep';
}

function heading(status: DogStatus): Pick<DogStatusText, 'eyebrow' | 'headline'> {
  const { due, lastPotty, now } = status;
  if (due) return { eyebrow: whyDue(status), headline: 'Time to go out' };
  if (!lastPotty) return { eyebrow: 'Getting started', headline: 'No potty yet' };
  return { eyebrow: 'Last potty', headline: capitalize(formatAgo(now - lastPotty.occurredAt)) };
}

/** It promises a time only when this phone will be on duty then. */
export function noLuckLabel({ settings, offDuty, now }: DogStatus): string {
  const retryAt = now + settings.retryMinutes * MINUTE;
  return afterOffDuty(retryAt, offDuty) > retryAt ? 'No luck' : `No luck · remind in ${settings.retryMinutes} min`;
}

export function dogStatusText(status: DogStatus, hour12: boolean): DogStatusText {
  const { sessions, longSession, now } = status;
  const open = sessions.map((session) => `${SESSION_WORDS[session.kind]} for ${openFor(session, now)}`).join(', ');
  return {
    ...heading(status),
    line: reminderLine(status, hour12),
    short: shortText(status, hour12),
    lastPotty: lastPottyText(status),
    session: open ? capitalize(open) : null,
    question: longSession && `Still ${SESSION_WORDS[longSession.kind]} after ${openFor(longSession, now)}?`,
    tonight: tonightLineForAll([status], hour12),
  };
}
