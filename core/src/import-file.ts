/** The first step of an import: from a file's bytes to its rows. `docs/export.md` says what it takes. */
import { csvRows } from './import-csv';
import { isJson, jsonRows } from './import-json';
import { MAX_IMPORT_MEGABYTES, MAX_IMPORT_ROWS, quoted, type Sheet, type SheetRow } from './import-sheet';
import { type Pace, stageOf } from './pace';

export interface ChosenFile {
  name: string;
  size: number;
  bytes(): Promise<Uint8Array>;
}

export const IMPORT_LIMITS = `${MAX_IMPORT_MEGABYTES} MB and ${MAX_IMPORT_ROWS.toLocaleString('en-US')} rows`;
const TOO_LARGE = `This file is too large. Import takes up to ${IMPORT_LIMITS} at a time.`;
const NOT_TEXT = 'This file is not UTF-8 text. In your spreadsheet, save it as “CSV UTF-8”.';
const MOST_COLUMNS_NAMED = 20;
const BYTES_PER_STEP = 32 * 1024;

async function decode(bytes: Uint8Array, pace: Pace): Promise<string[]> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const pieces: string[] = [];
  for (let start = 0; start < bytes.length; start += BYTES_PER_STEP) {
    const end = start + BYTES_PER_STEP;
    try {
      pieces.push(decoder.decode(bytes.subarray(start, end), { stream: end < bytes.length }));
    } catch (cause) {
      throw new Error(NOT_TEXT, { cause });
    }
    await pace(start / bytes.length);
  }
  return pieces;
}

export async function readSheet(file: ChosenFile, pace: Pace): Promise<Sheet> {
  if (file.size > MAX_IMPORT_MEGABYTES * 1e6) throw new Error(TOO_LARGE);
  const pieces = await decode(await file.bytes(), stageOf(pace, 0, 0.1));
  const length = pieces.reduce((sum, piece) => sum + piece.length, 0);
  const parsing = stageOf(pace, 0.1, 1);
  const ignored = new Set<string>();
  const rows: SheetRow[] = [];
  const found = isJson(pieces[0] ?? '') ? jsonRows(pieces, ignored) : csvRows(pieces.join(''), ignored);
  // Joining a long CSV takes a turn of its own.
  await parsing(0);
  for (const [row, offset] of found) {
    if (row) rows.push(row);
    if (rows.length > MAX_IMPORT_ROWS) throw new Error(TOO_LARGE);
    await parsing(offset / length);
  }
  return { rows, ignoredColumns: [...ignored].slice(0, MOST_COLUMNS_NAMED).map(quoted) };
}
