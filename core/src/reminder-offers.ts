/** The choices that Home offers at the moment they would help, so that nobody has to find them in Reminders. */
import { ageOn } from './dog-age';
import { lastTurn, latestOf } from './dog-state';
import type { DogStatus } from './dog-status';
import { nightAtBedtime } from './night-window';
import { comingRings } from './reminder-plan';
import { DEFAULT_OVERNIGHT_MINUTES, rulesAreOff, type ReminderSettings } from './reminder-settings';
import { lastOuting } from './reminder-trips';
import { MINUTE } from './time';

/** From about this age, most dogs last the night. */
const SLEEPS_THROUGH_MONTHS = 5;
const PUPPY_MONTHS = 12;
const MISSED_AFTER = 5 * MINUTE;

/** What accepting each offer changes. */
export const OFFERED_SETTINGS = {
  overnight: { overnightMinutes: DEFAULT_OVERNIGHT_MINUTES, morningCall: true },
  morningCall: { morningCall: true },
  ringAgain: { ringAgain: true },
  mealFirst: { mealFirst: true },
} satisfies Record<string, Partial<ReminderSettings>>;
export type OfferName = keyof typeof OFFERED_SETTINGS;

export interface Offer {
  name: OfferName;
  /** The time of the night, ring or meal that prompts it. An offer is made on one occasion only. */
  occasion: number;
}

function bedtimeOffer({ sessions, settings, offDutyUntil, now }: DogStatus, months: number): Offer | null {
  const isCrated = sessions.some(({ kind }) => kind === 'crate');
  const night = isCrated && nightAtBedtime(now, settings);
  if (!night || (offDutyUntil ?? now) >= night.end) return null;
  if (months < SLEEPS_THROUGH_MONTHS && settings.overnightMinutes === null)
    return { name: 'overnight', occasion: night.end };
  const sleepsIn = !settings.morningCall && sessions.some(({ pauses }) => pauses);
  return sleepsIn && months < PUPPY_MONTHS ? { name: 'morningCall', occasion: night.end } : null;
}

function missedRingOffer({ due, pastRings, state, settings, now }: DogStatus): Offer | null {
  const lastRing = pastRings.at(-1);
  if (settings.ringAgain || !due || !lastRing || now - lastRing.fireAt < MISSED_AFTER) return null;
  // A time that passed in a pause, or before its potty was logged, never rang.
  const resumedAt = latestOf(lastTurn(state, 'nap'), lastTurn(state, 'crate'))?.occurredAt ?? 0;
  const hasRung = Math.max(resumedAt, lastOuting(state)?.updatedAt ?? 0) < lastRing.fireAt;
  return hasRung ? { name: 'ringAgain', occasion: lastRing.fireAt } : null;
}

function mealOffer(status: DogStatus, months: number): Offer | null {
  const { plan, state, settings } = status;
  if (settings.mealFirst || months >= PUPPY_MONTHS || !plan || !state.meal) return null;
  const [sooner] = comingRings({ ...status, settings: { ...settings, mealFirst: true } });
  return sooner && sooner.fireAt < plan.fireAt ? { name: 'mealFirst', occasion: state.meal.occurredAt } : null;
}

/** The most pressing first. A dog with no birth date is taken for a young puppy, as most here are. */
export function offersFor(status: DogStatus, birthDate: string | null): Offer[] {
  if (status.houseTrained || rulesAreOff(status.settings)) return [];
  const months = birthDate ? ageOn(birthDate, status.now).months : 0;
  return [bedtimeOffer(status, months), missedRingOffer(status), mealOffer(status, months)].filter(
    (offer) => offer !== null,
  );
}
