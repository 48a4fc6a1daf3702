import { ageOn } from './dog-age';
import type { DogStatus } from './dog-status';
import { nightsBetween } from './night-window';
import { HOUR, MINUTE } from './time';

/** From about this age, most dogs last the night. */
const SLEEPS_THROUGH_MONTHS = 5;
const OFFERED_FOR = 10 * MINUTE;

/** Whether a young puppy has just been crated for the night, with nothing set to ring until someone lets it out. */
export function lacksOvernightBreak(status: DogStatus, birthDate: string | null): boolean {
  const { plan, sessions, settings, offDutyUntil, now } = status;
  const crate = sessions.find(({ kind, pauses }) => kind === 'crate' && pauses);
  if (!crate || now - crate.start.occurredAt >= OFFERED_FOR) return false;
  if (!birthDate || plan || settings.overnightMinutes !== null || offDutyUntil !== null) return false;
  return ageOn(birthDate, now).months < SLEEPS_THROUGH_MONTHS && nightsBetween(now, now + HOUR, settings).length > 0;
}
