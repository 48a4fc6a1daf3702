/** What one row of a file says, before it is matched with the family's dogs, spots and entries. */
import type * as z from 'zod';
import { id } from './api';
import { displayNameField, noteField, spotNameField } from './fields';
import { type Cells, quoted, RowError, wordKey } from './import-sheet';
import { type DateOrder, readTime, type RowTime } from './import-time';
import { TYPE_LABELS } from './labels';
import { ENTRY_TYPES, type EntryType, isPotty, type Outcome } from './records';

/** An accident needs a spot, and a sheet may not have kept any. */
const UNRECORDED_SPOT = 'Not recorded';

const OUTCOME_WORDS = new Map<string, Outcome>([
  ...['outside', 'outdoors', 'success'].map((word) => [word, 'outside'] as const),
  ...['accident', 'inside', 'indoors'].map((word) => [word, 'accident'] as const),
]);

const TYPE_WORDS: [string, EntryType[]][] = [
  ...ENTRY_TYPES.flatMap((type) => [type, TYPE_LABELS[type]].map((word): [string, EntryType[]] => [word, [type]])),
  ['both', ['pee', 'poop']],
  ['wee', ['pee']],
  ['poo', ['poop']],
];

/** By `wordKey`: each type's words, alone or followed by an outcome, as on the buttons. */
const EVENTS = new Map<string, { types: EntryType[]; outcome?: Outcome }>(
  TYPE_WORDS.flatMap(([word, types]) => [
    [wordKey(word), { types }] as const,
    ...[...OUTCOME_WORDS].map(([ending, outcome]) => [wordKey(word) + ending, { types, outcome }] as const),
  ]),
);

/** What people and programs put in a cell that does not apply. */
const NOTHING = /^([-–—]|n\/a|none|null)$/i;

export interface RowFacts extends RowTime {
  /** Two for "Both outside". */
  types: EntryType[];
  outcome: Outcome;
  dog: string | undefined;
  spot: string | null;
  note: string | null;
  author: string | null;
  id: string | undefined;
  tapId: string | undefined;
}

export interface RowContext {
  dateOrder: DateOrder;
  now: number;
  isSpot(name: string): boolean;
}

function checked(field: z.ZodType<string>, text: string): string {
  const { data, error } = field.safeParse(text);
  if (error) throw new RowError(`${error.issues[0]?.message}: ${quoted(text)}`);
  return data;
}

/** The "(2)" that Export gives a namesake can take a name past its limit. */
export function readName(label: string): string {
  return displayNameField.safeParse(label).data ?? checked(displayNameField, label.replace(/ \(\d+\)$/, ''));
}

function readOutcome(cells: Cells, types: EntryType[], inType: Outcome | undefined, context: RowContext): Outcome {
  const [word, spot] = [cells.outcome, cells.spot].map((cell) => (cell && !NOTHING.test(cell) ? cell : undefined));
  const stated = word === undefined ? inType : OUTCOME_WORDS.get(wordKey(word));
  if (word && !stated) throw new RowError(`The outcome ${quoted(word)} is neither outside nor accident`);
  if (inType && stated !== inType) throw new RowError(`The type says ${inType}, and the outcome says ${stated}`);
  if (!types.some((type) => isPotty({ type }))) {
    if (stated === 'accident') throw new RowError('Only a pee or a poop can be an accident');
    return 'none';
  }
  if (stated || !spot) return stated ?? 'outside';
  if (context.isSpot(checked(spotNameField, spot))) return 'accident';
  throw new RowError(`Is ${quoted(spot)} indoors? Add the outcome, outside or accident`);
}

export function readRow(cells: Cells, context: RowContext): RowFacts {
  const time = readTime(cells, context.dateOrder);
  if (time.instant > context.now) throw new RowError('The time is in the future');
  if (!cells.type) throw new RowError('The type is missing');
  const event = EVENTS.get(wordKey(cells.type));
  if (!event) throw new RowError(`${quoted(cells.type)} is not a type. Use a button's words, like Pee outside or Meal`);
  const outcome = readOutcome(cells, event.types, event.outcome, context);
  // Only an accident has a spot, so any other place is kept in the note.
  const place = outcome !== 'accident' && cells.spot && !NOTHING.test(cells.spot) && cells.spot;
  const note = [place, cells.note].filter(Boolean).join(': ');
  return {
    ...time,
    types: event.types,
    outcome,
    dog: cells.dog,
    spot: outcome === 'accident' ? checked(spotNameField, cells.spot ?? UNRECORDED_SPOT) : null,
    note: (note && checked(noteField, note)) || null,
    author: cells.logged_by ? readName(cells.logged_by) : null,
    id: cells.id && id.safeParse(cells.id).data,
    tapId: cells.tap_id && id.safeParse(cells.tap_id).data,
  };
}
