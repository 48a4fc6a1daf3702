import { DAY } from './time';

interface Age {
  days: number;
  months: number;
}

/** Whole days and calendar months from a `YYYY-MM-DD` birth date to the local day of `now`. Negative before birth. */
export function ageOn(birthDate: string, now: number): Age {
  const born = new Date(birthDate);
  const local = new Date(now);
  const today = new Date(Date.UTC(local.getFullYear(), local.getMonth(), local.getDate()));
  const months = (today.getUTCFullYear() - born.getUTCFullYear()) * 12 + today.getUTCMonth() - born.getUTCMonth();
  return {
    days: (today.getTime() - born.getTime()) / DAY,
    months: months - Number(today.getUTCDate() < born.getUTCDate()),
  };
}

/** No dog on record has lived this long. */
const OLDEST_YEARS = 35;

export function birthDateProblem(birthDate: string, now: number): string | null {
  const { days, months } = ageOn(birthDate, now);
  if (days < 0) return "A birth date can't be in the future";
  return months > OLDEST_YEARS * 12 ? `That is more than ${OLDEST_YEARS} years ago. Check the year` : null;
}

/** "5 days old", "11 weeks old", "7 months old" or "3 years old", as people speak of dogs. */
export function describeAge(birthDate: string, now: number): string {
  const { days, months } = ageOn(birthDate, now);
  if (days <= 0) return 'Born today';
  if (days < 14) return days === 1 ? '1 day old' : `${days} days old`;
  if (months < 4) return `${Math.floor(days / 7)} weeks old`;
  return months < 24 ? `${months} months old` : `${Math.floor(months / 12)} years old`;
}
