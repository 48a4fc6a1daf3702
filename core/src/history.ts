/** How History lays out entries: by local day, with the length of each finished nap or crate session. */
import dayjs from 'dayjs';
import { SESSIONS } from './dog-state';
import type { Entry, EntryType } from './records';
import { startOfDay } from './time';

export type HistoryItem<Logged extends Entry> =
  | { key: string; day: number; entry?: undefined }
  | { key: string; entry: Logged; firstOfDay: boolean; lastOfDay: boolean; sessionLength: number | undefined };

const ENDS = new Map<EntryType, EntryType>(Object.values(SESSIONS).map(({ start, end }) => [start, end]));
const END_TYPES = new Set(ENDS.values());

/** By the id of each end, the time since the start that it closes. The second of two ends in a row has none. */
export function sessionLengths(newestFirst: readonly Entry[]): Map<string, number> {
  const lengths = new Map<string, number>();
  const waitingEnds = new Map<string, Entry>();
  for (const entry of newestFirst) {
    if (END_TYPES.has(entry.type)) waitingEnds.set(entry.dogId + entry.type, entry);
    const endType = ENDS.get(entry.type);
    const end = endType && waitingEnds.get(entry.dogId + endType);
    if (end && !lengths.has(end.id)) lengths.set(end.id, end.occurredAt - entry.occurredAt);
  }
  return lengths;
}

/** One flat list: each day's heading, then its entries. */
export function historyItems<Logged extends Entry>(newestFirst: readonly Logged[]): HistoryItem<Logged>[] {
  const lengths = sessionLengths(newestFirst);
  const items: HistoryItem<Logged>[] = [];
  let day = Infinity;
  newestFirst.forEach((entry, index) => {
    const firstOfDay = entry.occurredAt < day;
    if (firstOfDay) {
      day = startOfDay(entry.occurredAt);
      items.push({ key: String(day), day });
    }
    const lastOfDay = (newestFirst[index + 1]?.occurredAt ?? -Infinity) < day;
    items.push({ key: entry.id, entry, firstOfDay, lastOfDay, sessionLength: lengths.get(entry.id) });
  });
  return items;
}

/** "Today", "Yesterday", "Mon, Jun 8", or with the year when it is another. Takes the starts of two days. */
export function dayLabel(day: number, today: number): string {
  if (day === today) return 'Today';
  if (day === startOfDay(today, -1)) return 'Yesterday';
  const date = dayjs(day);
  return date.format(date.year() === dayjs(today).year() ? 'ddd, MMM D' : 'ddd, MMM D, YYYY');
}
