/** Dates and times as people type them and spreadsheets save them. */
import { type Cells, quoted, RowError, type Sheet } from './import-sheet';
import { inTurn, type Pace } from './pace';
import { MINUTE } from './time';

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** The month counts from 0, as in `Date`. */
type Day = [year: number, month: number, day: number];
interface Clock {
  time: [hour: number, minute: number, second: number, millisecond: number];
  /** Minutes ahead of UTC. Null means the phone's own zone. */
  offset: number | null;
}

const FIRST_YEAR = 1971;
const LONGEST_CELL = 60;
const MONTHS = 'january february march april may june july august september october november december'.split(' ');
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /;
const YEAR_FIRST = /^(\d{4})[-/.] ?(\d\d?)[-/.] ?(\d\d?)\.?$/;
const YEAR_LAST = /^(\d\d?)[-/.] ?(\d\d?)[-/.] ?(\d\d|\d{4})$/;
const NAMED_MONTH = /^(?:(\d\d?)\w{0,2}\.?[ -]([a-z]{3,})\.?|([a-z]{3,})\.?[ -](\d\d?)\w{0,2}),?[ -](\d\d|\d{4})$/;
const CLOCK = /^(\d\d?)(?:[:.h](\d\d)(?::(\d\d)(\.\d+)?)?)? ?(?:([ap])\.? ?m\.?)? ?(z|utc|([+-])(\d\d)(?::?(\d\d))?)?$/;
const DAY_AND_CLOCK = /^(.*?\d)(?:t|,? )(\d\d?:.*)$/;

function tidy(text: string): string {
  return text.slice(0, LONGEST_CELL).normalize('NFKC').toLowerCase().replace(/\s+/g, ' ');
}

/** A spreadsheet may keep a time in the date's cell, or a date in the time's. */
function splitCell(text: string): { day: string; clock: string | undefined } {
  const whole = tidy(text);
  const [, day = whole, clock] = DAY_AND_CLOCK.exec(whole) ?? [];
  return { day: day.replace(WEEKDAY, ''), clock };
}

function realDay(yearText: string | undefined, month: number, dayText: string | undefined): Day | null {
  const day: Day = [Number(yearText) + (yearText?.length === 2 ? 2000 : 0), month - 1, Number(dayText)];
  return day[0] >= FIRST_YEAR && new Date(Date.UTC(...day)).getUTCMonth() === day[1] ? day : null;
}

function readDay(text: string, order: DateOrder): Day | null {
  const [, year, month, day] = YEAR_FIRST.exec(text) ?? [];
  if (year) return realDay(year, Number(month), day);
  const [, first, second, last] = YEAR_LAST.exec(text) ?? [];
  if (last) return order === 'dayFirst' ? realDay(last, Number(second), first) : realDay(last, Number(first), second);
  const [, dayBefore, nameAfter, name = nameAfter, dayAfter, lastYear] = NAMED_MONTH.exec(text) ?? [];
  return name ? realDay(lastYear, MONTHS.findIndex((full) => full.startsWith(name)) + 1, dayBefore ?? dayAfter) : null;
}

function readClock(text: string): Clock | null {
  const [, hours, minutes, seconds = 0, fraction = 0, half, zone, sign, zoneHours = 0, zoneMinutes = 0] =
    CLOCK.exec(text) ?? [];
  // "0.25" is how a spreadsheet shows 06:00 once the cell has lost its format.
  if ((!minutes && !half) || text.startsWith('0.')) return null;
  if (Number(hours) > (half ? 12 : 23) || Number(minutes) > 59 || Number(seconds) > 59) return null;
  const hour = half ? (Number(hours) % 12) + (half === 'p' ? 12 : 0) : Number(hours);
  return {
    time: [hour, Number(minutes ?? 0), Number(seconds), Math.floor(Number(fraction) * 1000)],
    offset: zone ? (sign === '-' ? -1 : 1) * (Number(zoneHours) * 60 + Number(zoneMinutes)) : null,
  };
}

function instantOf(day: Day, { time, offset }: Clock): number {
  if (offset !== null) return Date.UTC(...day, ...time) - offset * MINUTE;
  const local = new Date(...day, ...time);
  if (local.getHours() !== time[0]) throw new RowError('The clocks went forward over this time, so it never happened');
  return local.getTime();
}

export interface RowTime {
  instant: number;
  /** The time as written, which is the same on phones in different zones. */
  written: string;
}

function rowTime(day: Day, clock: Clock): RowTime {
  return { instant: instantOf(day, clock), written: `${day} ${clock.time} ${clock.offset}` };
}

function clockOfCell(time: string): Clock | null {
  const { day: whole, clock } = splitCell(time);
  // "9:00-10:00" is from and to, and no offset.
  return clock === undefined && /^\d\d?:\d\d ?-/.test(whole) ? null : readClock(clock ?? whole);
}

/** Someone who edits an exported sheet changes `date` or `time`, and may leave `occurred_at` as it was. */
function readExportedTime(occurredAt: string, { date, time }: Cells): RowTime {
  const parts = splitCell(occurredAt);
  const day = YEAR_FIRST.test(parts.day) && readDay(parts.day, 'dayFirst');
  const clock = readClock(parts.clock ?? '');
  if (!day || !clock) throw new RowError(`${quoted(occurredAt)} is not a time like 2026-06-10T07:05:00+02:00`);
  if (occurredAt.startsWith(`${date}T${time}`)) return rowTime(day, clock);
  const sameDay = !date || DATE_ORDERS.some((order) => `${readDay(splitCell(date).day, order)}` === `${day}`);
  const sameMinute = !time || `${clockOfCell(time)?.time.slice(0, 2)}` === `${clock.time.slice(0, 2)}`;
  if (sameDay && sameMinute) return rowTime(day, clock);
  throw new RowError('The date and time differ from occurred_at. Empty that cell if they are right');
}

export function readTime(cells: Cells, order: DateOrder): RowTime {
  const { date, time, occurred_at: occurredAt } = cells;
  if (occurredAt) return readExportedTime(occurredAt, cells);
  if (!date) throw new RowError('The date is missing');
  const day = readDay(splitCell(date).day, order);
  if (!day) throw new RowError(`${quoted(date)} is not a date like 2026-06-10`);
  if (!time) throw new RowError('The time is missing');
  const clock = clockOfCell(time);
  if (!clock) throw new RowError(`${quoted(time)} is not a time like 7:05 or 7:05 PM`);
  return rowTime(day, clock);
}

/** A date of the file, and the day that it is in each order. */
export interface DateDoubt {
  text: string;
  readings: Record<DateOrder, number>;
}

/** The one order that fits the whole date column or, if there is none and it matters, a date to ask about. */
export async function settleDateOrder({ rows }: Sheet, pace: Pace): Promise<DateOrder | DateDoubt> {
  const fitOnly = { dayFirst: 0, monthFirst: 0 };
  let doubt: DateDoubt | undefined;
  await inTurn(rows, pace, (row) => {
    const text = 'cells' in row && !row.cells.occurred_at && row.cells.date;
    if (!text) return;
    const { day } = splitCell(text);
    if (!YEAR_LAST.test(day)) return;
    const [dayFirst, monthFirst] = DATE_ORDERS.map((order) => readDay(day, order));
    if (dayFirst && monthFirst && dayFirst[1] !== monthFirst[1]) {
      doubt ??= { text, readings: { dayFirst: +new Date(...dayFirst), monthFirst: +new Date(...monthFirst) } };
    }
    if (Boolean(dayFirst) !== Boolean(monthFirst)) fitOnly[dayFirst ? 'dayFirst' : 'monthFirst']++;
  });
  const settled = Boolean(fitOnly.dayFirst) !== Boolean(fitOnly.monthFirst);
  if (doubt && !settled) return doubt;
  return fitOnly.monthFirst > fitOnly.dayFirst ? 'monthFirst' : 'dayFirst';
}
