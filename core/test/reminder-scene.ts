import { dogState } from './dog-state-of';
import { isPotty, type Entry, type EntryType } from '../src/records';
import type { WeeklyOffDuty } from '../src/off-duty';
import type { ReminderInput } from '../src/reminder-trips';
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
  /** Whose phone it is. Lee logs every entry. */
  phone?: 'lee' | 'sam';
  skipped?: boolean;
  houseTrained?: boolean;
  offDutyUntil?: string;
  weekly?: WeeklyOffDuty;
  estimateMinutes?: number | null;
}

export function scene(given: Scene): ReminderInput {
  const { phone = 'lee', houseTrained = false, weekly = null, offDutyUntil } = given;
  moveToZone(given.zone);
  const state = dogState(entries(given.log), 'biscuit');
  return {
    state,
    houseTrained,
    settings: { ...DEFAULT_REMINDER_SETTINGS, ...given.settings },
    offDuty: { until: offDutyUntil ? at(offDutyUntil) : null, weekly },
    memberId: phone,
    skippedId: given.skipped ? state.no_luck!.id : null,
    estimateMinutes: given.estimateMinutes,
    now: at(given.now),
  };
}

/** Around clock changes of an hour, of half an hour and at midnight, and in zones with odd offsets. */
export const CLOCK_CHANGES = [
  ['America/New_York', '2026-03-08T07:00Z'],
  ['America/Chicago', '2026-11-01T07:00Z'],
  ['Europe/Berlin', '2026-03-29T01:00Z'],
  ['Europe/Berlin', '2026-10-25T01:00Z'],
  ['America/Santiago', '2026-09-06T04:00Z'],
  ['America/Santiago', '2026-04-05T03:00Z'],
  ['Australia/Lord_Howe', '2026-10-03T15:30Z'],
  ['Asia/Kathmandu', '2026-06-10T00:00Z'],
  ['Pacific/Kiritimati', '2026-12-31T10:00Z'],
] as const;
