/**
 * Keeps text from running as a spreadsheet's formula. One that splits on `;` or a tab ignores our quotes, so a cell can
 * also start after either, or after a line break. Apostrophes already there get one more, which makes it reversible.
 */
const CELL_START = '(^|[;\\t\\r\\n])';
const FORMULA_AHEAD = `(?=[ "']*[=+\\-@＝＋－＠])`;
const UNGUARDED = new RegExp(CELL_START + FORMULA_AHEAD, 'g');
const GUARDED = new RegExp(`${CELL_START}'${FORMULA_AHEAD}`, 'g');

export function guardFormulas(text: string): string {
  return text.replace(UNGUARDED, "$1'");
}

export function unguardFormulas(text: string): string {
  return text.replace(GUARDED, '$1');
}
