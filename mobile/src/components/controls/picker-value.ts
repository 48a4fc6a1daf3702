import { formatClock } from '@potty/core/time';
import dayjs from 'dayjs';
import { uses12HourClock } from '@/lib/clock-style';
import { dayOf, minutesOf, onPlainDay } from './wall-clock';

type PickerMode = 'date' | 'time';

export interface PickerProps {
  mode: PickerMode;
  /** What a screen reader calls it. */
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`; empty for a date that is not set. */
  value: string;
  onChange: (value: string) => void;
  /** The last day on offer. A browser lets a later one be typed, so forms check it too. */
  max?: string;
  invalid?: boolean;
}

interface SystemPickerProps {
  mode: PickerMode;
  value: Date;
  maximumDate: Date | undefined;
  timeZoneName: string | undefined;
  onValueChange: (event: unknown, date: Date) => void;
}

/**
 * The system's picker deals in instants, and Hermes gives every past date the zone's present offset, which the system
 * does not. So that the two agree, a time travels in GMT, and a day as its noon.
 */
export function systemPickerProps({ mode, value, onChange, max }: PickerProps): SystemPickerProps {
  const isTime = mode === 'time';
  return {
    mode,
    value: isTime
      ? new Date(`2001-01-15T${value}:00Z`)
      : dayjs(value || undefined)
          .hour(12)
          .toDate(),
    maximumDate: max ? dayjs(max).endOf('day').toDate() : undefined,
    timeZoneName: isTime ? 'GMT' : undefined,
    onValueChange: (_event, date) => onChange(isTime ? date.toISOString().slice(11, 16) : dayOf(date.getTime())),
  };
}

export function describeValue(mode: PickerMode, value: string): string {
  if (!value) return 'Choose a date';
  if (mode === 'date') return dayjs(value).format('MMM D, YYYY');
  return formatClock(onPlainDay(minutesOf(value)).getTime(), uses12HourClock());
}
