/** A file to import, as rows of text under the columns that Import knows. */
import { type Column, COLUMNS } from './export-file';

/** Holds 50,000 entries three times over as JSON, the longer format. */
export const MAX_IMPORT_MEGABYTES = 60;
export const MAX_IMPORT_ROWS = 200_000;

/** Trimmed. An empty cell is left out. */
export type Cells = Partial<Record<Column, string>>;

export interface Problem {
  line: number;
  cause: string;
}

export type SheetRow = { line: number; cells: Cells } | Problem;

export interface Sheet {
  rows: SheetRow[];
  /** The headings that mean nothing to Import. */
  ignoredColumns: string[];
}

/** Why one row cannot be read. The other rows still are. */
export class RowError extends Error {}

const MOST_QUOTED = 40;

/** A cell's text, for a message. */
export function quoted(text: string): string {
  return `“${text.length > MOST_QUOTED ? `${text.slice(0, MOST_QUOTED)}…` : text}”`;
}

/** The same for "Nap start", "nap_start" and "NAP-START". */
export function wordKey(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

const COLUMNS_BY_HEADING = new Map<string, Column>([
  ...COLUMNS.map((column) => [wordKey(column), column] as const),
  ['dogname', 'dog'],
  ['puppy', 'dog'],
  ['event', 'type'],
  ['activity', 'type'],
  ['location', 'spot'],
  ['notes', 'note'],
  ['author', 'logged_by'],
  ['by', 'logged_by'],
]);

export function columnOf(heading: string): Column | undefined {
  return COLUMNS_BY_HEADING.get(wordKey(heading));
}
