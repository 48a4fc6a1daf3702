/** How History lays out entries: a row for each tap, under a heading for each local day. */
import dayjs from 'dayjs';
import { provesOver, SESSION_KINDS, SESSIONS } from './dog-state';
import { type EntryRow, entryRows } from './entry-rows';
import { countEntries, countOf } from './labels';
import type { Entry } from './records';
import { formatDuration, startOfDay } from './time';

export interface HistoryLine<Logged extends Entry> {
  row: EntryRow<Logged>;
  /** A day's rows draw one card between them. */
  firstOfDay: boolean;
  lastOfDay: boolean;
  /** Of the nap or crate time that the row's button ended, and of one that it also ended. */
  length: string | undefined;
  impliedLength: string | undefined;
}

export type HistoryItem<Logged extends Entry> = { key: string } & (
  { day: number; totals: string; row?: undefined } | HistoryLine<Logged>
);

/** By the id of each end, the time since the start that it closes. An end that came after other proof has none. */
export function sessionLengths(newestFirst: readonly Entry[]): Map<string, number> {
  const lengths = new Map<string, number>();
  for (const kind of SESSION_KINDS) {
    const { start, end } = SESSIONS[kind];
    const proofs = new Map<string, Entry>();
    for (const entry of newestFirst) {
      const proof = proofs.get(entry.dogId);
      const isSooner = entry.type === end || entry.occurredAt !== proof?.occurredAt;
      if (isSooner && provesOver(entry, kind)) proofs.set(entry.dogId, entry);
      if (entry.type !== start) continue;
      if (proof?.type === end) lengths.set(proof.id, proof.occurredAt - entry.occurredAt);
      proofs.delete(entry.dogId);
    }
  }
  return lengths;
}

/** "5 outside · 1 accident · 3 meals", or the number of entries if there is none of these. */
export function dayTotals(entries: readonly Entry[]): string {
  const count = (matches: (entry: Entry) => boolean): number => entries.filter(matches).length;
  const outside = count(({ outcome }) => outcome === 'outside');
  const accidents = count(({ outcome }) => outcome === 'accident');
  const meals = count(({ type }) => type === 'meal');
  const totals = [
    outside && `${outside} outside`,
    accidents && countOf(accidents, 'accident'),
    meals && countOf(meals, 'meal'),
  ];
  return totals.filter(Boolean).join(' · ') || countEntries(entries.length);
}

/** One flat list: each day's heading, then its rows. `unfiltered` has the entries that show how long a session was. */
export function historyItems<Logged extends Entry>(
  newestFirst: readonly Logged[],
  unfiltered: readonly Entry[] = newestFirst,
): HistoryItem<Logged>[] {
  const lengths = sessionLengths(unfiltered);
  function sharedLength(ends: readonly Entry[]): string | undefined {
    const [length, ...others] = ends.map(({ id }) =>
      lengths.has(id) ? formatDuration(lengths.get(id) ?? 0) : undefined,
    );
    return others.every((other) => other === length) ? length : undefined;
  }

  const days: { day: number; entries: Logged[] }[] = [];
  for (const entry of newestFirst) {
    if (entry.occurredAt < (days.at(-1)?.day ?? Infinity))
      days.push({ day: startOfDay(entry.occurredAt), entries: [] });
    days.at(-1)?.entries.push(entry);
  }
  return days.flatMap(({ day, entries }) => [
    { key: String(day), day, totals: dayTotals(entries) },
    ...entryRows(entries).map((row, index, rows) => ({
      key: row.lead.id,
      row,
      firstOfDay: index === 0,
      lastOfDay: index === rows.length - 1,
      length: sharedLength(row.parts),
      impliedLength: sharedLength(row.implied),
    })),
  ]);
}

/** "Today", "Yesterday", "Mon, Jun 8", or with the year when it is another. Takes the starts of two days. */
export function dayLabel(day: number, today: number): string {
  if (day === today) return 'Today';
  if (day === startOfDay(today, -1)) return 'Yesterday';
  const date = dayjs(day);
  return date.format(date.year() === dayjs(today).year() ? 'ddd, MMM D' : 'ddd, MMM D, YYYY');
}
