import { CODE_ALPHABET, CODE_LENGTH, normalizeCode } from '@potty/core/code';

const CODE_AS_A_WORD = new RegExp(`\\b[${CODE_ALPHABET}]{${CODE_LENGTH}}\\b`, 'gi');

/** The code in a whole message: the text itself, an invite link, or its last word that could be a code. */
function codeWithin(text: string): string | undefined {
  const code = normalizeCode(text);
  return code.length === CODE_LENGTH ? code : text.match(CODE_AS_A_WORD)?.at(-1)?.toUpperCase();
}

/** What the cells hold once their text has changed from `current`. A whole code that is pasted replaces what was there. */
export function typedCode(current: string, text: string): string {
  const added = text.startsWith(current) ? text.slice(current.length) : text;
  return codeWithin(added) ?? normalizeCode(text).slice(0, CODE_LENGTH);
}

/** Stricter than typing, because a camera also sees codes that were never meant for this app. */
export function scannedCode(data: string): string | null {
  const code = normalizeCode(data);
  return code.length === CODE_LENGTH ? code : null;
}
