/** What happened: the type, and for a potty the outcome and the spot. */
import { shownEvent } from '@potty/core/entry-changes';
import { isKnownType, needsSpot } from '@potty/core/entry-rules';
import { typeLabel } from '@potty/core/labels';
import { ENTRY_TYPES, isPotty, type EntryFacts } from '@potty/core/records';
import { distinctSpots, spotKey } from '@potty/core/spots';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { type Choice, ChoiceChips } from '@/components/controls/choice-chips';
import { Field } from '@/components/controls/field';
import { FormTextField } from '@/components/controls/form-text-field';
import { useLog } from '@/lib/hooks/use-log';
import { useNames } from '@/lib/hooks/use-names';
import { type EntryFieldProps, NEW_SPOT } from './entry-values';

type Options = Choice<string | null>[];

const TYPES: Options = ENTRY_TYPES.map((value) => ({ value, label: typeLabel(value) }));
const OUTCOMES: Options = [
  { value: 'outside', label: 'Outside' },
  { value: 'accident', label: 'Accident' },
];
/** Only an accident can be for nobody. */
const CHECKS_DOGS = { deps: 'dogIds' } as const;

export function useEvent(control: EntryFieldProps['control']): Pick<EntryFacts, 'type' | 'outcome'> {
  const [type, outcome] = useWatch({ control, name: ['type', 'outcome'] });
  return shownEvent({ type, outcome, spotId: null });
}

/** The entry's own spot is on offer even if it has been removed, and takes the place of its twin. */
function useSpotOptions(ownId: string | null): Options {
  const names = useNames();
  const spots = useLog((snapshot) => snapshot.spots);
  const ids = [...distinctSpots(spots).map(({ id }) => id), ...(ownId ? [ownId] : [])];
  const byKey = new Map(ids.map((id) => [spotKey(names.spot(id)), { value: id, label: names.spot(id) }]));
  return [...byKey.values(), { value: NEW_SPOT, label: 'Another spot' }];
}

function SpotField({ control, before }: EntryFieldProps): ReactNode {
  const { field, fieldState } = useController({ control, name: 'spotId' });
  const options = useSpotOptions(before.spotId);
  return (
    <>
      <Field label="Spot" error={fieldState.error?.message}>
        <ChoiceChips label="Spot" options={options} value={field.value} onChange={field.onChange} />
      </Field>
      {field.value === NEW_SPOT && (
        <FormTextField control={control} name="spotName" label="Spot name" autoFocus autoComplete="off" />
      )}
    </>
  );
}

/** What the entry came with stays on offer: both potties at once, or a type from a later version of the app. */
function typesFor({ type }: EntryFieldProps['before']): Options {
  if (type && isKnownType(type)) return TYPES;
  return [{ value: type, label: type ? typeLabel(type) : 'Both' }, ...TYPES];
}

export function EventFields({ control, before }: EntryFieldProps): ReactNode {
  const { field: type } = useController({ control, name: 'type', rules: CHECKS_DOGS });
  const { field: outcome } = useController({ control, name: 'outcome', rules: CHECKS_DOGS });
  const event = shownEvent({ type: type.value, outcome: outcome.value, spotId: null });
  return (
    <>
      <Field label="Type">
        <ChoiceChips label="Type" options={typesFor(before)} value={type.value} onChange={type.onChange} />
      </Field>
      {isPotty(event) && (
        <Field label="Where">
          <ChoiceChips label="Where" options={OUTCOMES} value={event.outcome} onChange={outcome.onChange} />
        </Field>
      )}
      {needsSpot(event) && <SpotField control={control} before={before} />}
    </>
  );
}
