import { CODE_ALPHABET, CODE_LENGTH, normalizeCode } from '@potty/core/code';

const HALF = `[${CODE_ALPHABET}]{${CODE_LENGTH / 2}}`;
const asWord = (pattern: string, flags: string): RegExp => new RegExp(`\\b${pattern}\\b`, flags);
const COULD_BE_A_CODE = asWord(`(${HALF}-?${HALF})`, 'gi');
const ANNOUNCED = asWord(`code(?: is:?|:)\\s{0,3}(${HALF}[ -]?${HALF})`, 'gi');
const WITH_A_DIGIT = asWord(`(?=[a-z-]{0,6}\\d)(${HALF}-?${HALF})`, 'gi');
const IN_CAPITALS = asWord(`(${HALF}[ -]?${HALF})`, 'g');

/** What the cells now hold or, for a message that leaves doubt, the words that could be its code. */
export type TypedCode = string | { candidates: string[] };

function wordsLike(pattern: RegExp, text: string): string[] {
  return [...new Set([...text.matchAll(pattern)].map(([, word = '']) => normalizeCode(word)))];
}

/** "Thanks" could be a code too. One is taken only if no other word looks like one, or it is announced and looks it. */
function codeInMessage(text: string): TypedCode {
  const announced = wordsLike(ANNOUNCED, text);
  const unlikeWords = [...wordsLike(WITH_A_DIGIT, text), ...wordsLike(IN_CAPITALS, text)];
  const likely = [...new Set([...announced, ...unlikeWords])];
  const sure = [likely, announced.filter((word) => unlikeWords.includes(word))].find((words) => words.length === 1);
  return sure?.[0] ?? { candidates: [...new Set([...likely, ...wordsLike(COULD_BE_A_CODE, text)])] };
}

/** What was typed or pasted, wherever the unseen caret was. All of the text, if it took the place of the old. */
function inserted(current: string, text: string): string {
  const length = text.length - current.length;
  for (let start = current.length; start >= 0 && length > 0; start--) {
    if (text.slice(0, start) + text.slice(start + length) === current) return text.slice(start, start + length);
  }
  return text;
}

/** A whole code that is pasted replaces what was there, and so does the first letter typed after a refusal. */
export function typedCode(current: string, text: string, refused = false): TypedCode {
  const added = inserted(current, text);
  const symbols = normalizeCode(added);
  if (symbols.length > CODE_LENGTH) return codeInMessage(added.normalize('NFKC'));
  const startsOver = symbols.length === CODE_LENGTH || (refused && symbols.length > 0);
  return startsOver ? symbols : normalizeCode(text).slice(0, CODE_LENGTH);
}

/** Stricter than typing, because a camera also sees codes that were never meant for this app. */
export function scannedCode(data: string): string | null {
  const code = normalizeCode(data);
  return code.length === CODE_LENGTH ? code : null;
}
