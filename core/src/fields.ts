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

function fits(text: string, maxLength: number): boolean {
  return text.length <= maxLength * MAX_CODE_UNITS_PER_CHARACTER && countCharacters(text) <= maxLength;
}

/** Unicode's own limit is 30 accents on a letter. Normalising a longer pile takes quadratic time. */
const PILED_ACCENTS = /(\p{M}{30})\p{M}+/gu;

/** Drops what pasting brings along and no database keeps: control codes, zero-width spaces and half emoji. */
function clean(text: string): string {
  return text
    .replace(/\r\n?/g, '\n')
    .replace(/(?![\n\t])[\p{Cc}\p{Cs}\u200B\uFEFF]/gu, '')
    .replace(PILED_ACCENTS, '$1')
    .normalize('NFC')
    .trim();
}

function nameField(missing: string): z.ZodString {
  return z
    .string({ error: missing })
    .overwrite((text) => clean(text).replace(/\s+/g, ' '))
    .regex(/[^\s\p{Default_Ignorable_Code_Point}]/u, missing)
    .refine((text) => fits(text, MAX_NAME_LENGTH), `A name can have at most ${MAX_NAME_LENGTH} characters`);
}

export const displayNameField = nameField('Enter your name');
export const dogNameField = nameField("Enter your dog's name");
export const spotNameField = nameField('Enter a name for the spot');

export const noteField = z
  .string({ error: 'A note must be text' })
  .overwrite(clean)
  .refine((text) => fits(text, MAX_NOTE_LENGTH), `A note can have at most ${MAX_NOTE_LENGTH} characters`);

export const codeField = z
  .string({ error: 'Enter the family code' })
  .max(2000, { error: 'That is too long to be a family code or an invite link', abort: true })
  .overwrite(normalizeCode);

export const colorField = z.string().regex(/^#[0-9a-f]{6}$/i, 'A colour must look like #RRGGBB');
export const birthDateField = z.iso.date({ error: 'A birth date must be a real date, written YYYY-MM-DD' });
