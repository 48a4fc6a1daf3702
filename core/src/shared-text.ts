/** "Share today": plain text for a sitter or trainer. Times are 24-hour on every phone. */
import dayjs from 'dayjs';
import { formatDayClock } from './day-clock';
import { type DogStatus, nextBreakAt } from './dog-status';
import { authorLabel } from './entry-rows';
import { typeLabel } from './labels';
import type { Names } from './names';
import { nextNight, nightAtBedtime } from './night-window';
import { oldestFirst } from './order';
import type { Entry } from './records';
import { formatClock } from './time';

export interface SharedDay {
  now: number;
  /** These have a block even with nothing logged. */
  dogIds: readonly string[];
  /** Today's, in any order. */
  entries: readonly Entry[];
  statuses: Record<string, DogStatus>;
  names: Names;
  /** Says that entries may be missing. */
  warning: string | null;
}

function line(entry: Entry, names: Names): string {
  const { occurredAt, type, outcome, spotId, note } = entry;
  const result = outcome === 'none' ? '' : ` – ${outcome}`;
  const spot = spotId ? `, ${names.spot(spotId)}` : '';
  const author = entry.imported ? authorLabel(entry, names) : names.member(entry.loggedBy);
  const remark = note ? `: ${note.replace(/\s+/g, ' ')}` : '';
  return `${formatClock(occurredAt, false)} ${typeLabel(type)}${result}${spot} (${author})${remark}`;
}

/** The text may be read hours later, so "now" has its time too. */
function nextBreak(status: DogStatus): string {
  const { due, sessions, settings, now } = status;
  if (due) return `due now (${formatClock(now, false)})`;
  const plannedAt = nextBreakAt(status) ?? Infinity;
  // A rest by day will be over long before a break that is planned for tonight.
  const restEndsBy = sessions.length > 0 && !nightAtBedtime(now, settings) && nextNight(now, settings)?.start;
  if (plannedAt < (restEndsBy || Infinity)) return formatDayClock(plannedAt, now, false);
  if (sessions.length === 0) return 'none planned';
  return sessions.some(({ kind }) => kind === 'nap') ? 'right after this nap' : 'right after this crate time';
}

/** A block for each dog. One that has no status, as it is archived or "Not sure who", has no next break. */
export function sharedText({ now, dogIds, entries, statuses, names, warning }: SharedDay): string {
  const date = dayjs(now).format('ddd, MMM D, YYYY');
  const inOrder = [...entries].sort(oldestFirst);
  const blocks = [...new Set([...dogIds, ...inOrder.map(({ dogId }) => dogId)])].map((dogId) => {
    const own = inOrder.filter((entry) => entry.dogId === dogId);
    const lines = own.length > 0 ? own.map((entry) => line(entry, names)) : ['Nothing logged yet'];
    if (statuses[dogId]) lines.push(`Next break: ${nextBreak(statuses[dogId])}`);
    return [`${names.dog(dogId)} – ${date}`, ...lines].join('\n');
  });
  return blocks.concat(warning ?? []).join('\n\n');
}
