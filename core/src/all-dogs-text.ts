/** What Home says about three dogs or more: who needs to go first, and in a few words how the others are. */
import { formatDayClock } from './day-clock';
import { mostUrgentFirst, type DogStatus } from './dog-status';
import { dogStatusText } from './dog-status-text';
import { ONE_TRIP } from './limits';
import { lastPottyText, MAX_LINE_LENGTH, openFor, SESSION_WORDS } from './reminder-line';

export interface AllDogsText<Dog> {
  /** "Time to go out", "Next in 18 min", "Still napping?" */
  headline: string;
  /** The dogs that the headline is about, most urgent first. */
  named: Dog[];
  /** "Next reminder 11:00 · 2 napping" */
  line: string;
}

interface Lead {
  headline: string;
  includes: (status: DogStatus) => boolean;
  detail: string | null;
}

function leadOf(statuses: readonly DogStatus[], hour12: boolean): Lead {
  const first = statuses[0]!;
  const detail = first.lastPotty && lastPottyText(first).toLowerCase();
  const { headline, short } = dogStatusText(first, hour12);
  if (first.due) return { headline, includes: ({ due }) => due, detail };

  const forgotten = statuses.find(({ longSession }) => longSession)?.longSession;
  if (forgotten) {
    return {
      headline: `Still ${SESSION_WORDS[forgotten.kind]}?`,
      includes: ({ longSession }) => longSession?.kind === forgotten.kind,
      detail: `${SESSION_WORDS[forgotten.kind]} for ${openFor(forgotten, first.now)}`,
    };
  }
  const lastOfTrip = (first.plan?.fireAt ?? Infinity) + ONE_TRIP;
  return {
    headline: short.replace(/^in /, 'Next in '),
    includes: ({ kind, plan }) => kind === first.kind && (plan?.fireAt ?? Infinity) <= lastOfTrip,
    detail,
  };
}

/** "2 napping", "1 in crate" */
function countResting(statuses: readonly DogStatus[]): string[] {
  return Object.entries(SESSION_WORDS).flatMap(([kind, words]) => {
    const count = statuses.filter(({ sessions }) => sessions.at(-1)?.kind === kind).length;
    return count > 0 ? `${count} ${words}` : [];
  });
}

function lineOf(parts: readonly (string | null)[]): string {
  const line = parts.reduce<string>((fitting, part) => {
    const longer = [fitting, part].filter(Boolean).join(' · ');
    return longer.length <= MAX_LINE_LENGTH ? longer : fitting;
  }, '');
  return line.charAt(0).toUpperCase() + line.slice(1);
}

export function allDogsText<Dog extends { status: DogStatus }>(
  dogs: readonly Dog[],
  hour12: boolean,
): AllDogsText<Dog> {
  const sorted = [...dogs].sort((a, b) => mostUrgentFirst(a.status, b.status));
  const statuses = sorted.map(({ status }) => status);
  const first = statuses[0]!;
  const { headline, includes, detail } = leadOf(statuses, hour12);
  const nextRing = Math.min(...statuses.map(({ plan }) => plan?.fireAt ?? Infinity));
  const unplanned = first.due ? null : dogStatusText(first, hour12).line;
  return {
    headline,
    named: sorted.filter(({ status }) => includes(status)),
    line: lineOf([
      nextRing < Infinity ? `Next reminder ${formatDayClock(nextRing, first.now, hour12)}` : unplanned,
      ...countResting(statuses.filter((status) => !includes(status))),
      detail,
    ]),
  };
}
