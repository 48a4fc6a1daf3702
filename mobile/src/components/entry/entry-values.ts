import { rowFacts, shownEvent, type RowFacts } from '@potty/core/entry-changes';
import type { EntryRow } from '@potty/core/entry-rows';
import { findEntryProblem, needsSpot } from '@potty/core/entry-rules';
import { FUTURE_TIME_MESSAGE } from '@potty/core/entry-time';
import { noteField, spotNameField } from '@potty/core/fields';
import type { Control, FieldErrors, ResolverResult } from 'react-hook-form';
import { isDeleted } from '@/components/home/sheets/deleted-dogs';
import { phone } from '@/lib/this-phone';

/** In place of a spot's id: the spot named in `spotName`, which saving adds. */
export const NEW_SPOT = 'new';

export interface EntryValues extends RowFacts {
  spotName: string;
}

export interface EntryFieldProps {
  control: Control<EntryValues>;
  before: EntryValues;
}

export function valuesOf(row: EntryRow): EntryValues {
  return { ...rowFacts(row), spotName: '' };
}

export function checkValues(values: EntryValues, before: EntryValues): ResolverResult<EntryValues> {
  const errors: FieldErrors<EntryValues> = {};
  const refuse = (field: keyof EntryValues, message: string | undefined): void => {
    if (message) errors[field] = { type: 'custom', message };
  };
  const event = shownEvent(values);
  // An untouched time may come from a clock that runs ahead of this one.
  if (values.occurredAt !== before.occurredAt && values.occurredAt > phone.log.now()) {
    refuse('occurredAt', FUTURE_TIME_MESSAGE);
  }
  const dogId = values.dogIds.find((id) => !isDeleted(phone.log.store.getState(), id));
  const problem = dogId ? findEntryProblem({ ...event, dogId }) : { field: 'dogId', message: 'Choose a dog' };
  if (problem?.field === 'dogId') refuse('dogIds', problem.message);
  if (needsSpot(event) && !event.spotId) refuse('spotId', 'Choose where the accident happened');

  const spotName = event.spotId === NEW_SPOT ? spotNameField.safeParse(values.spotName) : undefined;
  const note = noteField.safeParse(values.note);
  refuse('spotName', spotName?.error?.issues[0]?.message);
  refuse('note', note.error?.issues[0]?.message);
  if (Object.keys(errors).length > 0) return { values: {}, errors };
  return { values: { ...values, note: note.data ?? '', spotName: spotName?.data ?? '' }, errors: {} };
}
