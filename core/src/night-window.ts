/** The night follows the phone's wall clock, so it keeps its hours through clock changes and travel. */
import dayjs from 'dayjs';
import type { ReminderSettings } from './reminder-settings';
import { startOfDay } from './time';

export type NightSettings = Pick<ReminderSettings, 'nightOn' | 'nightStart' | 'nightEnd'>;

/** Includes its start and excludes its end. */
export interface Night {
  start: number;
  end: number;
}

/** When the wall clock shows `time` (`HH:MM`), `addDays` after the day of `instant`. */
function atTimeOfDay(instant: number, time: string, addDays = 0): number {
  const [hour = 0, minute = 0] = time.split(':').map(Number);
  return dayjs(startOfDay(instant, addDays)).hour(hour).minute(minute).valueOf();
}

export function nextTimeOfDay(after: number, time: string): number {
  const today = atTimeOfDay(after, time);
  return today > after ? today : atTimeOfDay(after, time, 1);
}

export function hasNight({ nightOn, nightStart, nightEnd }: NightSettings): boolean {
  return nightOn && nightStart !== nightEnd;
}

/** Every night that has a moment between `from` and `to`, both included, earliest first. */
export function nightsBetween(from: number, to: number, settings: NightSettings): Night[] {
  if (!hasNight(settings)) return [];
  const endsNextDay = Number(settings.nightEnd < settings.nightStart);
  const nights: Night[] = [];
  for (let day = -1; ; day++) {
    const start = atTimeOfDay(from, settings.nightStart, day);
    if (!(start <= to)) return nights;
    const end = atTimeOfDay(from, settings.nightEnd, day + endsNextDay);
    if (end > Math.max(from, start)) nights.push({ start, end });
  }
}

/** The instant itself by day; at night, the end of that night. */
export function afterNight(instant: number, settings: NightSettings): number {
  const [night] = nightsBetween(instant, instant, settings);
  return night ? afterNight(night.end, settings) : instant;
}

/** How much of a stretch of time lies outside the night. */
export function daytimeBetween(from: number, to: number, settings: NightSettings): number {
  return nightsBetween(from, to, settings).reduce(
    (daytime, { start, end }) => daytime - (Math.min(end, to) - Math.max(start, from)),
    to - from,
  );
}
