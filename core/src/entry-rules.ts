/** Which type of entry takes which outcome, spot and dog. Forms, the phone's log and the server all ask here. */
import { ENTRY_TYPES, isPotty, NOT_SURE_WHO, type EntryFacts } from './records';

type Event = Pick<EntryFacts, 'type' | 'outcome' | 'spotId'>;

/** False for a type from a later version of the app, which is kept as it came and has no rules here. */
export function isKnownType(type: string): boolean {
  return (ENTRY_TYPES as readonly string[]).includes(type);
}

export function needsSpot(facts: Pick<EntryFacts, 'type' | 'outcome'>): boolean {
  return isPotty(facts) && facts.outcome === 'accident';
}

/** Drops an outcome or a spot that the type doesn't take. A potty without an outcome was outside. */
export function fitToType({ type, outcome, spotId }: Event): Event {
  if (!isKnownType(type)) return { type, outcome, spotId };
  if (!isPotty({ type })) return { type, outcome: 'none', spotId: null };
  return ['none', 'outside'].includes(outcome) ? { type, outcome: 'outside', spotId: null } : { type, outcome, spotId };
}

export function findEntryProblem(
  entry: Event & Pick<EntryFacts, 'dogId'>,
): { field: keyof EntryFacts; message: string } | undefined {
  const fitted = fitToType(entry);
  if (fitted.outcome !== entry.outcome) {
    return {
      field: 'outcome',
      message: 'Pee and poop are outside or an accident; other entries have the outcome "none"',
    };
  }
  if (fitted.spotId !== entry.spotId || (needsSpot(entry) && !entry.spotId)) {
    return { field: 'spotId', message: 'An accident needs a spot, and no other entry has one' };
  }
  if (entry.dogId === NOT_SURE_WHO && isKnownType(entry.type) && !needsSpot(entry)) {
    return { field: 'dogId', message: 'Choose a dog: only an accident can be "Not sure who"' };
  }
  return undefined;
}
