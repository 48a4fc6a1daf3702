/** "Share today": plain text for a sitter or trainer. Times are 24-hour on every phone. */
import dayjs from 'dayjs';
import { TYPE_LABELS } from './labels';
import type { Names } from './names';
import { oldestFirst } from './order';
import type { Entry } from './records';
import { formatClock } from './time';

function line({ occurredAt, type, outcome, spotId, loggedBy, note }: Entry, names: Names): string {
  const result = outcome === 'none' ? '' : ` – ${outcome}`;
  const spot = spotId ? `, ${names.spot(spotId)}` : '';
  const remark = note ? `: ${note.replace(/\s+/g, ' ')}` : '';
  return `${formatClock(occurredAt, false)} ${TYPE_LABELS[type]}${result}${spot} (${names.member(loggedBy)})${remark}`;
}

/** A block for each dog. Takes the entries of that day, in any order. */
export function sharedText(day: number, dogIds: readonly string[], entries: readonly Entry[], names: Names): string {
  const date = dayjs(day).format('ddd, MMM D, YYYY');
  const blocks = dogIds.map((dogId) => {
    const own = entries.filter((entry) => entry.dogId === dogId).sort(oldestFirst);
    const lines = own.length > 0 ? own.map((entry) => line(entry, names)) : ['Nothing logged yet'];
    return [`${names.dog(dogId)} – ${date}`, ...lines].join('\n');
  });
  return blocks.join('\n\n');
}
