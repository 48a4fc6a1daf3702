import { FUTURE_TIME_MESSAGE } from '@potty/core/entry-time';
import { needsSpot } from '@potty/core/entry-changes';
import { noteField, spotNameField } from '@potty/core/fields';
import { ENTRY_TYPES, type EntryFacts } from '@potty/core/records';
import * as z from 'zod';

/** In place of a spot's id: the spot named in `spotName`, which saving adds. */
export const NEW_SPOT = 'new';

const fields = z.object({
  dogId: z.string(),
  type: z.enum(ENTRY_TYPES),
  outcome: z.enum(['outside', 'accident']),
  spotId: z.string().nullable(),
  spotName: z.string(),
  occurredAt: z.number(),
  note: noteField,
});

export type EntryValues = z.infer<typeof fields>;

export function valuesOf({ dogId, type, outcome, spotId, occurredAt, note }: EntryFacts): EntryValues {
  return {
    dogId,
    type,
    outcome: outcome === 'none' ? 'outside' : outcome,
    spotId,
    spotName: '',
    occurredAt,
    note: note ?? '',
  };
}

export function entrySchema(before: EntryFacts, now: () => number): typeof fields {
  return fields.superRefine((values, context) => {
    const refuse = (field: keyof EntryValues, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });
    // An untouched time may come from a clock that runs ahead of this one.
    if (values.occurredAt !== before.occurredAt && values.occurredAt > now()) {
      refuse('occurredAt', FUTURE_TIME_MESSAGE);
    }
    if (!needsSpot(values)) return;
    if (values.spotId === null) refuse('spotId', 'Choose where the accident happened');
    if (values.spotId !== NEW_SPOT) return;
    for (const { message } of spotNameField.safeParse(values.spotName).error?.issues ?? []) refuse('spotName', message);
  });
}
