/** The premium export. `docs/export.md` describes both formats. */
import dayjs from 'dayjs';
import Papa from 'papaparse';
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

export interface ExportFile {
  name: string;
  mimeType: string;
  /** Apple's name for the type. */
  uti: string;
  text: string;
}

const COLUMNS = ['date', 'time', 'dog', 'type', 'outcome', 'spot', 'note', 'logged_by', 'occurred_at', 'id'] as const;
type Row = Record<(typeof COLUMNS)[number], string | null>;

/** Without it, Excel reads UTF-8 as the system's code page and garbles accents. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Papa Parse's own pattern misses a formula that is followed by a line break. */
const FORMULA = /^[=+\-@\t\r]/;

const FORMATS = {
  csv: {
    mimeType: 'text/csv',
    uti: 'public.comma-separated-values-text',
    write: (data: Row[]) => BYTE_ORDER_MARK + Papa.unparse({ fields: [...COLUMNS], data }, { escapeFormulae: FORMULA }),
  },
  json: { mimeType: 'application/json', uti: 'public.json', write: (rows: Row[]) => JSON.stringify(rows, null, 2) },
};

/** `from` is included and `to` is not. */
export function instantsOf({ firstDay, lastDay }: DayRange): { from: number; to: number } {
  return { from: dayjs(firstDay).valueOf(), to: startOfDay(dayjs(lastDay).valueOf(), 1) };
}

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
    logged_by: names.member(entry.loggedBy),
    occurred_at: localTime,
    id: entry.id,
  };
}

/** Takes the entries of `range`, in any order. */
export function exportFile(format: ExportFormat, range: DayRange, entries: readonly Entry[], names: Names): ExportFile {
  const { write, ...type } = FORMATS[format];
  const rows = [...entries].sort(oldestFirst).map((entry) => rowOf(entry, names));
  return { ...type, name: `potty-log-${range.firstDay}-to-${range.lastDay}.${format}`, text: write(rows) };
}
