/** Reads a sheet saved as text. Each row is parsed alone, so a stray quote mark costs one row and not the rest. */
import Papa from 'papaparse';
import type { Column } from './export-file';
import { unguardFormulas } from './formula-guard';
import { type Cells, columnOf, type SheetRow } from './import-sheet';
import { MAX_NOTE_LENGTH } from './limits';

const DELIMITERS = [',', ';', '\t', '|'];
const MOST_LINES_ABOVE_HEADER = 50;
const MAX_ROW_LENGTH = 50_000;
const REQUIRED: Column[] = ['date', 'time', 'type'];
const LINE = /([^\r\n]*)(?:\r\n?|\n|$)/y;

/** The start of a line. */
interface Place {
  offset: number;
  line: number;
}

interface Header {
  delimiter: string;
  headings: string[];
  columns: (Column | undefined)[];
  next: Place;
}

function lineAt(text: string, { offset, line }: Place): { content: string; next: Place } {
  LINE.lastIndex = offset;
  const content = LINE.exec(text)?.[1] ?? '';
  return { content, next: { offset: LINE.lastIndex, line: line + 1 } };
}

function split(row: string, delimiter: string): { values: string[]; fault: string | undefined } {
  if (row.length > MAX_ROW_LENGTH) return { values: [], fault: 'TooLong' };
  // People type a space after a comma, and a quote mark opens a cell only if it comes first.
  const tight = row.includes(' "') ? row.replace(new RegExp(`(^|[${delimiter}]) *("(?:[^"]|"")*)`, 'g'), '$1$2') : row;
  const { data, errors } = Papa.parse<string[]>(tight, { delimiter, newline: '\n' });
  return { values: (data[0] ?? []).map((value) => value.trim()), fault: errors[0]?.code };
}

function findHeader(text: string): Header {
  let closest = REQUIRED;
  for (let place = { offset: 0, line: 1 }; place.line <= MOST_LINES_ABOVE_HEADER;) {
    const { content, next } = lineAt(text, place);
    for (const delimiter of DELIMITERS) {
      const headings = split(content.trimEnd(), delimiter).values;
      const columns = headings.map(columnOf);
      const needed: Column[] = columns.includes('occurred_at') ? ['type'] : REQUIRED;
      const missing = needed.filter((column) => !columns.includes(column));
      if (missing.length === 0) return { delimiter, headings, columns, next };
      if (missing.length < closest.length) closest = missing;
    }
    place = next;
  }
  throw new Error(
    `This file has no column named ${closest.join(' or ')}. It needs a row of headings with date, time and type.`,
  );
}

/** A row goes on over further lines while a quote mark is open, as far as the longest note could take it. */
function rowAt(text: string, place: Place, delimiter: string): ReturnType<typeof split> & { next: Place } {
  const first = lineAt(text, place);
  let { content, next } = first;
  let row = split(content.trimEnd(), delimiter);
  while (row.fault === 'MissingQuotes' && next.offset < text.length && next.line - place.line <= MAX_NOTE_LENGTH) {
    const further = lineAt(text, next);
    content += `\n${further.content}`;
    next = further.next;
    if (further.content.includes('"')) row = split(content.trimEnd(), delimiter);
  }
  return { ...row, next: row.fault ? first.next : next };
}

function cellsOf(values: readonly string[], { columns }: Header): Cells {
  const cells: Cells = {};
  columns.forEach((column, index) => {
    const value = values[index];
    if (column && value) cells[column] = unguardFormulas(value);
  });
  return cells;
}

/** Gives each row with the offset at which it ends, and adds the headings that it skips to `ignored`. */
export function* csvRows(text: string, ignored: Set<string>): Generator<[SheetRow | null, number]> {
  const header = findHeader(text);
  const { delimiter, headings, columns } = header;
  const twice = columns.find((column, index) => column && columns.indexOf(column) !== index);
  if (twice) throw new Error(`This file has two columns for the ${twice}. Remove or rename one.`);
  headings.forEach((heading, index) => heading && !columns[index] && ignored.add(heading));
  const lastHeading = headings.map(Boolean).lastIndexOf(true);

  function rowOf(line: number, values: string[], fault: string | undefined): SheetRow | null {
    if (fault) return { line, cause: fault === 'TooLong' ? 'The row is too long' : 'A quote mark has no partner' };
    if (!values.some(Boolean) || headings.every((heading, index) => heading === values[index])) return null;
    if (values.slice(lastHeading + 1).some(Boolean)) {
      return { line, cause: 'There are more cells than headings. Put the note in quote marks' };
    }
    return { line, cells: cellsOf(values, header) };
  }

  for (let place = header.next; place.offset < text.length;) {
    const { values, fault, next } = rowAt(text, place, delimiter);
    yield [rowOf(place.line, values, fault), next.offset];
    place = next;
  }
}
