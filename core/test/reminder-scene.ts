import { dogState } from './dog-state-of';
import { isPotty, type Entry, type EntryType } from '../src/records';
import { startSnooze, type ReminderInput } from '../src/reminder-plan';
import { DEFAULT_REMINDER_SETTINGS, type ReminderSettings } from '../src/reminder-settings';

export function moveToZone(zone = 'America/New_York') {
  process.env.TZ = zone;
}

/** "10:00" on 10 June 2026, "06:30+1" on the day after, or a full date and time; all in the current zone. */
export function at(text: string): number {
  if (text.includes('T')) return new Date(text).getTime();
  const [time, days = '0'] = text.split('+');
  return new Date(`2026-06-${10 + Number(days)}T${time}`).getTime();
}

export function entry(type: EntryType, occurredAt: number, rest: Partial<Entry> = {}): Entry {
  return {
    id: `${type}-${occurredAt}`,
    dogId: 'biscuit',
    type,
    outcome: isPotty({ type }) ? 'outside' : 'none',
    spotId: null,
    note: null,
    occurredAt,
    loggedBy: 'lee',
    updatedAt: occurredAt,
    deleted: false,
    ...rest,
  };
}

/** From "pee 10:00, meal 10:50". */
export function entries(log: string): Entry[] {
  return (log ? log.split(', ') : []).map((item) => {
    const [type, time] = item.split(' ');
    return entry(type as EntryType, at(time!));
  });
}

export interface Scene {
  log: string;
  now: string;
  zone?: string;
  settings?: Partial<ReminderSettings>;
  snoozedAt?: string;
  offDutyUntil?: string;
  estimateMinutes?: number | null;
}

export function scene({ log, now, zone, settings, snoozedAt, offDutyUntil, estimateMinutes }: Scene): ReminderInput {
  moveToZone(zone);
  const all = entries(log);
  const knownAt = (time: number) =>
    dogState(
      all.filter(({ occurredAt }) => occurredAt <= time),
      'biscuit',
    );
  return {
    state: dogState(all, 'biscuit'),
    settings: { ...DEFAULT_REMINDER_SETTINGS, offDutyUntil: offDutyUntil ? at(offDutyUntil) : null, ...settings },
    snooze: snoozedAt ? startSnooze(knownAt(at(snoozedAt)), at(snoozedAt)) : null,
    estimateMinutes,
    now: at(now),
  };
}
