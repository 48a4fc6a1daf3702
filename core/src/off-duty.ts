/** When this phone stays quiet, for all dogs, because someone else is in charge. */
import { dailyWindows } from './night-window';

export interface WeeklyOffDuty {
  /** The days on which it starts, with Sunday as 0. */
  days: number[];
  from: string;
  to: string;
}

export interface OffDuty {
  until: number | null;
  weekly: WeeklyOffDuty | null;
}

export const ON_DUTY: OffDuty = { until: null, weekly: null };
export const WORKING_HOURS: WeeklyOffDuty = { days: [1, 2, 3, 4, 5], from: '09:00', to: '17:00' };

/** The instant itself when on duty; otherwise the end of that time off. */
export function afterOffDuty(instant: number, { until, weekly }: OffDuty): number {
  const from = Math.max(instant, until ?? instant);
  const [shift] = weekly ? dailyWindows(from, from, weekly.from, weekly.to) : [];
  return shift && weekly?.days.includes(new Date(shift.start).getDay()) ? shift.end : from;
}
