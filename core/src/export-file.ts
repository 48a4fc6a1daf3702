/** The premium export. `docs/export.md` describes both formats. */
import dayjs from 'dayjs';
import Papa from 'papaparse';
import { guardFormulas } from './formula-guard';
import type { Names } from './names';
import { oldestFirst } from './order';
import type { Entry } from './records';
import { MINUTE, startOfDay } from './time';

export type ExportFormat = 'csv' | 'json';

/** Two local days, `YYYY-MM-DD`, both included. */
export interface DayRange {
  firstDay: string;
  lastDay: string;
}

/** UTF-8. Kept as text, a CSV is millions of joined pieces, and collecting garbage among them stalls the screen. */
export type Bytes = Uint8Array<ArrayBuffer>;

export interface ExportFile {
  name: string;
  mimeType: string;
  /** Apple's name for the type. */
  uti: string;
  /** Each is small enough to write without holding up the screen. None is empty. */
  parts: Bytes[];
}

export const COLUMNS = [
  'date',
  'time',
  'dog',
  'type',
  'outcome',
  'spot',
  'note',
  'logged_by',
  'occurred_at',
  'id',
  'tap_id',
] as const;
export type Column = (typeof COLUMNS)[number];
type Row = Record<Column, string | null>;

/** Without it, Excel reads UTF-8 as the system's code page and garbles accents. */
const BYTE_ORDER_MARK = '\uFEFF';

const FORMATS = {
  csv: {
    mimeType: 'text/csv',
    uti: 'public.comma-separated-values-text',
    opening: `${BYTE_ORDER_MARK}${COLUMNS.join()}\r\n`,
    between: '\r\n',
    closing: '',
    write: (rows: Row[]) => Papa.unparse(rows.map((row) => COLUMNS.map((column) => guardFormulas(row[column] ?? '')))),
  },
  json: {
    mimeType: 'application/json',
    uti: 'public.json',
    opening: '[\n',
    between: ',\n',
    closing: '\n]',
    write: (rows: Row[]) => JSON.stringify(rows, null, 2).slice('[\n'.length, -'\n]'.length),
  },
};

/** `from` is included and `to` is not. */
export function instantsOf({ firstDay, lastDay }: DayRange): { from: number; to: number } {
  return { from: dayjs(firstDay).valueOf(), to: startOfDay(dayjs(lastDay).valueOf(), 1) };
}

const bytesOf = (text: string): Bytes => new TextEncoder().encode(text);

const offsetTexts = new Map<number, string>();

/** "2026-11-01T01:06:00-05:00". Formatting each row with dayjs would take a quarter of a long export's time. */
function localTimeText(instant: number): string {
  const offset = new Date(instant).getTimezoneOffset();
  if (!offsetTexts.has(offset)) offsetTexts.set(offset, dayjs(instant).format('Z'));
  return new Date(instant - offset * MINUTE).toISOString().slice(0, 19) + offsetTexts.get(offset);
}

function rowOf(entry: Entry, names: Names): Row {
  const localTime = localTimeText(entry.occurredAt);
  return {
    date: localTime.slice(0, 10),
    time: localTime.slice(11, 16),
    dog: names.dog(entry.dogId),
    type: entry.type,
    outcome: entry.outcome === 'none' ? null : entry.outcome,
    spot: entry.spotId && names.spot(entry.spotId),
    note: entry.note,
    logged_by: entry.imported ? entry.imported.author : names.member(entry.loggedBy),
    occurred_at: localTime,
    id: entry.id,
    tap_id: entry.tapId ?? null,
  };
}

/** The rows for one stretch of time. Takes its entries, at least one, in any order. */
export function exportRows(format: ExportFormat, entries: readonly Entry[], names: Names): Bytes {
  return bytesOf(FORMATS[format].write([...entries].sort(oldestFirst).map((entry) => rowOf(entry, names))));
}

/** Takes the `exportRows` of each stretch of `range`, oldest first. */
export function exportFile(format: ExportFormat, range: DayRange, stretches: readonly Bytes[]): ExportFile {
  const { mimeType, uti, opening, between, closing } = FORMATS[format];
  const rows = stretches.flatMap((stretch) => [bytesOf(between), stretch]).slice(1);
  const parts = [bytesOf(opening), ...rows, bytesOf(closing)].filter(({ length }) => length > 0);
  return { name: `potty-log-${range.firstDay}-to-${range.lastDay}.${format}`, mimeType, uti, parts };
}
