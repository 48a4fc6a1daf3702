/** What Insights says of one dog's estimate. */
import { lastPotty } from './dog-state';
import { ESTIMATE_DAYS, estimatePotty, MIN_ESTIMATE_GAPS } from './estimate';
import { daytimeBetween, nightsBetween } from './night-window';
import type { Entry } from './records';
import { dogTrips, type ReminderInput } from './reminder-trips';
import { formatAgo, formatClock, formatDuration, HOUR, MINUTE } from './time';

/** No puppy is this late by day, so its breaks are not being logged. */
const TOO_LATE_TO_BELIEVE = 6 * HOUR;

export interface NextPottyInput {
  name: string;
  /** The dog's potties of the days that the estimate looks at. */
  potties: readonly Entry[];
  dog: ReminderInput;
  hour12: boolean;
}

export interface NextPottyText {
  headline: string;
  basis: string;
  isEstimate: boolean;
}

/** The estimate rests on daytime gaps. At night the dog goes when it is taken out. */
function followNight(estimatedAt: number, dog: ReminderInput): { at: number; reason: string } {
  const [night] = nightsBetween(estimatedAt, estimatedAt, dog.settings);
  if (!night) return { at: estimatedAt, reason: '' };
  const at = Math.min(night.end, ...dogTrips(dog, []).flatMap((trip) => (trip.at >= night.start ? trip.at : [])));
  return { at, reason: at < night.end ? "At tonight's planned break. " : 'When the night ends. ' };
}

export function nextPottyText({ name, potties, dog, hour12 }: NextPottyInput): NextPottyText {
  const { settings: night, now } = dog;
  const lastPottyAt = lastPotty(dog.state)?.occurredAt;
  const { gapCount, meanMinutes, nextPottyAt } = estimatePotty(potties, night, now);
  const isOld =
    lastPottyAt !== undefined &&
    (potties.length === 0 ||
      daytimeBetween(Math.min(nextPottyAt ?? lastPottyAt, now), now, night) > TOO_LATE_TO_BELIEVE);
  const age = isOld ? `${name}'s last potty was logged ${formatAgo(now - lastPottyAt)}. ` : '';
  if (meanMinutes === null || nextPottyAt === null) {
    const gaps = `The last ${ESTIMATE_DAYS} days have ${gapCount} of the ${MIN_ESTIMATE_GAPS} daytime gaps that an estimate needs.`;
    return {
      headline: 'Not enough data yet',
      basis: (age || `Keep logging ${name}'s breaks. `) + gaps,
      isEstimate: false,
    };
  }
  const basis = `By day, ${name} goes about every ${formatDuration(meanMinutes * MINUTE)}, from ${gapCount} gaps in the last ${ESTIMATE_DAYS} days.`;
  if (isOld) return { headline: 'The log is out of date', basis: age + basis, isEstimate: false };
  const { at, reason } = followNight(Math.max(nextPottyAt, now), dog);
  return {
    headline: at > now ? `Around ${formatClock(at, hour12)}` : 'Due now',
    basis: reason + basis,
    isEstimate: true,
  };
}
