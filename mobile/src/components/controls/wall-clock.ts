/** Between instants and the pickers' texts: a day is `YYYY-MM-DD` and a time is `HH:mm`, on the phone's clock. */
import { formatClock, HOUR, MINUTE, startOfDay } from '@potty/core/time';
import dayjs from 'dayjs';

export function dayOf(instant: number): string {
  return dayjs(instant).format('YYYY-MM-DD');
}

export function timeOf(instant: number): string {
  return formatClock(instant, false);
}

export function minutesOf(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

/** That time of day on a date when no clock changes, so that every time exists exactly once. */
export function onPlainDay(minutes: number): Date {
  return new Date(2001, 0, 15, 0, minutes);
}

export function withDay(instant: number, day: string): number {
  return day === dayOf(instant) ? instant : dayjs(`${day}T${dayjs(instant).format('HH:mm:ss.SSS')}`).valueOf();
}

export function withTime(instant: number, time: string): number {
  if (time === timeOf(instant)) return instant;
  // Moving by the difference stays within the same pass of the hour that repeats when clocks go back.
  const moved = (Math.floor(instant / MINUTE) + minutesOf(time) - minutesOf(timeOf(instant))) * MINUTE;
  return timeOf(moved) === time ? moved : dayjs(`${dayOf(instant)}T${time}`).valueOf();
}

/** When the clock last showed `time`: at 00:10, 23:50 is yesterday. */
export function latestOccurrence(time: string, now: number): number {
  const today = withTime(now, time);
  // An hour earlier it showed the same only if the clocks have just gone back.
  const passed = [today, today - HOUR].find((instant) => instant <= now && timeOf(instant) === time);
  return passed ?? withTime(startOfDay(now) - MINUTE, time);
}

/** What `time` means as a correction of `saved`: on the same day, unless its latest occurrence is nearer. */
export function correctedTime(saved: number, time: string, now: number): number {
  const sameDay = withTime(saved, time);
  const latest = latestOccurrence(time, now);
  return Math.abs(latest - saved) < Math.abs(sameDay - saved) ? latest : sameDay;
}
