/** The night follows the phone's wall clock, so it keeps its hours through clock changes and travel. */
import dayjs from 'dayjs';
import type { ReminderSettings } from './reminder-settings';
import { HOUR, startOfDay } from './time';

const EARLIEST_BEDTIME = 2 * HOUR;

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

/** A plan asks about the same few days many times over. Another time zone has other day starts, and so other keys. */
const knownWindows = new Map<string, Night & { nextDay: number }>();

function windowOpeningOn(day: number, opens: string, closes: string): Night & { nextDay: number } {
  const key = `${day} ${opens} ${closes}`;
  const window = knownWindows.get(key) ?? {
    start: atTimeOfDay(day, opens),
    end: atTimeOfDay(day, closes, Number(closes < opens)),
    nextDay: startOfDay(day, 1),
  };
  knownWindows.set(key, window);
  return window;
}

/** Every stretch from `opens` to `closes` that has a moment between `from` and `to`, both included, earliest first. */
export function dailyWindows(from: number, to: number, opens: string, closes: string): Night[] {
  const windows: Night[] = [];
  for (let day = startOfDay(from, -1); ;) {
    const { start, end, nextDay } = windowOpeningOn(day, opens, closes);
    if (!(start <= to)) return windows;
    if (end > Math.max(from, start)) windows.push({ start, end });
    day = nextDay;
  }
}

export function nightsBetween(from: number, to: number, settings: NightSettings): Night[] {
  return hasNight(settings) ? dailyWindows(from, to, settings.nightStart, settings.nightEnd) : [];
}

/** The first night that ends after the instant. */
export function nextNight(instant: number, settings: NightSettings): Night | undefined {
  return nightsBetween(instant, nextTimeOfDay(instant, settings.nightStart), settings)[0];
}

/** The night that is under way, or near enough for a dog to be put to bed. */
export function nightAtBedtime(instant: number, settings: NightSettings): Night | undefined {
  return nightsBetween(instant, instant + EARLIEST_BEDTIME, settings)[0];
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
