import { formatClock } from '@potty/core/time';
import dayjs from 'dayjs';
import { uses12HourClock } from '@/lib/clock-style';
import { dayOf, minutesOf, onPlainDay, timeOf } from './wall-clock';

export type PickerMode = 'date' | 'time';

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

export function toPickerDate(mode: PickerMode, value: string): Date {
  if (!value) return new Date();
  return mode === 'date' ? dayjs(value).toDate() : onPlainDay(minutesOf(value));
}

export function fromPickerDate(mode: PickerMode, date: Date): string {
  return mode === 'date' ? dayOf(date.getTime()) : timeOf(date.getTime());
}

export function lastPickerDate(max: string | undefined): Date | undefined {
  return max ? dayjs(max).endOf('day').toDate() : undefined;
}

export function describeValue(mode: PickerMode, value: string): string {
  if (!value) return 'Choose a date';
  const date = toPickerDate(mode, value);
  return mode === 'date' ? dayjs(date).format('MMM D, YYYY') : formatClock(date.getTime(), uses12HourClock());
}
