/** The rules for what people type, shared by the forms and the server. */
import { countGraphemes } from 'unicode-segmenter/grapheme';
import * as z from 'zod';
import { normalizeCode } from './code';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from './limits';

/** Room for a text made of long emoji, while one endless "character" cannot outgrow a phone's storage value. */
const MAX_CODE_UNITS_PER_CHARACTER = 12;

/** Counts as people do: an emoji or an accented letter is one character. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

/** What is typed may be this much longer than what is kept, as cleaning drops padding and joins accents. */
const ROOM_FOR_CLEANING = 2;

/** Unicode's own limit is 30 accents on a letter. Normalising a longer pile takes quadratic time. */
const PILED_ACCENTS = /(?:^|\P{M})\p{M}{31}/u;
const hasNoPile = z.refine<string>((text) => !PILED_ACCENTS.test(text), {
  error: 'A letter can have at most 30 accents',
  abort: true,
});

/** Drops what pasting brings along and no database keeps: control codes, zero-width spaces and half emoji. */
function dropStrays(text: string): string {
  return text.replace(/\r\n?/g, '\n').replace(/(?![\n\t])[\p{Cc}\p{Cs}\u200B\uFEFF]/gu, '');
}

/** Each check is cheaper than the next, and a failed one ends the work. */
function textField(noun: string, maxLength: number, notText: string, tidy = (text: string) => text): z.ZodString {
  const maxUnits = maxLength * MAX_CODE_UNITS_PER_CHARACTER;
  const tooLong = { error: `A ${noun} can have at most ${maxLength} characters`, abort: true };
  const fits = (text: string): boolean =>
    text.length <= maxLength || (text.length <= maxUnits && countCharacters(text) <= maxLength);
  return z
    .string({ error: notText })
    .refine((text) => text.length <= maxUnits * ROOM_FOR_CLEANING, tooLong)
    .overwrite(dropStrays)
    .check(hasNoPile)
    .overwrite((text) => tidy(text.normalize('NFC').trim()))
    .refine(fits, tooLong);
}

function nameField(missing: string): z.ZodString {
  const oneLine = (text: string): string => text.replace(/\s+/g, ' ');
  return textField('name', MAX_NAME_LENGTH, missing, oneLine).regex(/[^\s\p{Default_Ignorable_Code_Point}]/u, missing);
}

export const displayNameField = nameField('Enter your name');
export const dogNameField = nameField("Enter your dog's name");
export const spotNameField = nameField('Enter a name for the spot');

export const noteField = textField('note', MAX_NOTE_LENGTH, 'A note must be text');

export const codeField = z
  .string({ error: 'Enter the family code' })
  .max(2000, { error: 'That is too long to be a family code or an invite link', abort: true })
  .overwrite(normalizeCode);

export const colorField = z.string().regex(/^#[0-9a-f]{6}$/i, 'A colour must look like #RRGGBB');
export const birthDateField = z.iso.date({ error: 'A birth date must be a real date, written YYYY-MM-DD' });
