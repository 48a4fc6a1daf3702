/** Reads Export's JSON an object at a time, since parsing years of it at once would hold up the screen. */
import type { Column } from './export-file';
import { type Cells, columnOf, type SheetRow } from './import-sheet';

const FLAT_OBJECT = /([[,]\s*)(\{[^"{}]*(?:"[^"\\]*(?:\\.[^"\\]*)*"[^"{}]*)*\}\s*)/y;
const END_OF_LIST = /(?:\[\s*)?\]\s*$/y;
/** How much text is in view at least: far more than an entry, and quick to join, which the whole file is not. */
const IN_VIEW = 100_000;

function countLineBreaks(text: string): number {
  return text.split('\n').length - 1;
}

function matchAt(pattern: RegExp, text: string, offset: number): RegExpExecArray | null {
  pattern.lastIndex = offset;
  return pattern.exec(text);
}

function parseObject(text: string): Record<string, unknown> | null {
  try {
    return JSON.parse(text) as Record<string, unknown>;
  } catch {
    return null;
  }
}

export function isJson(text: string): boolean {
  return /^\s*(\[\s*[{\]]|\{)/.test(text);
}

/** Gives each row with the offset at which it ends, and adds the keys that it skips to `ignored`. */
export function* jsonRows(pieces: readonly string[], ignored: Set<string>): Generator<[SheetRow, number]> {
  const columns = new Map<string, Column | undefined>();

  function rowOf(line: number, source: string): SheetRow {
    const object = parseObject(source);
    if (!object) return { line, cause: 'This entry is not valid JSON' };
    const cells: Cells = {};
    for (const [key, value] of Object.entries(object)) {
      if (!columns.has(key)) columns.set(key, columnOf(key));
      const column = columns.get(key);
      const cell = String(value ?? '').trim();
      if (!column) ignored.add(key);
      else if (cell) cells[column] = cell;
    }
    return { line, cells };
  }

  const unread = [...pieces];
  let text = unread.shift() ?? '';
  let passed = 0;
  let offset = text.search(/\S/);
  let line = 1 + countLineBreaks(text.slice(0, offset));
  for (;;) {
    while (unread.length > 0 && text.length - offset < IN_VIEW) {
      text = text.slice(offset) + unread.shift();
      passed += offset;
      offset = 0;
    }
    if (unread.length === 0 && matchAt(END_OF_LIST, text, offset)) return;
    const [, before, source] = matchAt(FLAT_OBJECT, text, offset) ?? [];
    if (!before || !source) {
      throw new Error(
        `From line ${line}, this JSON is not a list of entries as Export writes it. It may be cut short.`,
      );
    }
    line += countLineBreaks(before);
    offset += before.length + source.length;
    yield [rowOf(line, source), passed + offset];
    line += countLineBreaks(source);
  }
}
