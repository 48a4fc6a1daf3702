export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** "42 min", "2 h" or "3 h 2 min", rounded down; whole days from two days up. */
export function formatDuration(milliseconds: number): string {
  const total = Math.max(0, Math.floor(milliseconds / MINUTE));
  const hours = Math.floor(total / 60);
  const minutes = total % 60;
  if (hours >= 48) return `${Math.floor(hours / 24)} days`;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

export function formatAgo(milliseconds: number): string {
  return milliseconds < MINUTE ? 'just now' : `${formatDuration(milliseconds)} ago`;
}

/** The local time of day: "20:30" or "8:30 PM". Uses `Date`, which is far quicker than dayjs in long lists. */
export function formatClock(instant: number, hour12: boolean): string {
  const date = new Date(instant);
  const hours = date.getHours();
  const minutes = String(date.getMinutes()).padStart(2, '0');
  if (!hour12) return `${String(hours).padStart(2, '0')}:${minutes}`;
  return `${hours % 12 || 12}:${minutes} ${hours < 12 ? 'AM' : 'PM'}`;
}

/** The first instant of the local calendar day that is `addDays` after the day of `instant`. */
export function startOfDay(instant: number, addDays = 0): number {
  const date = new Date(instant);
  return new Date(date.getFullYear(), date.getMonth(), date.getDate() + addDays).getTime();
}
