import dayjs from 'dayjs';
import { DAY, formatClock, startOfDay } from './time';

function daysFrom(now: number, instant: number): number {
  return Math.round((startOfDay(instant) - startOfDay(now)) / DAY);
}

/** For where there is little room: "06:30" today, and "Thu 06:30" on another day. */
export function formatWeekdayClock(instant: number, now: number, hour12: boolean): string {
  const clock = formatClock(instant, hour12);
  return daysFrom(now, instant) === 0 ? clock : `${dayjs(instant).format('ddd')} ${clock}`;
}

/** "06:30", "06:30 tomorrow", "21:50 yesterday" or "Fri 09:00", for a time within a week. */
export function formatDayClock(instant: number, now: number, hour12: boolean): string {
  const days = daysFrom(now, instant);
  if (Math.abs(days) !== 1) return formatWeekdayClock(instant, now, hour12);
  return `${formatClock(instant, hour12)} ${days > 0 ? 'tomorrow' : 'yesterday'}`;
}
