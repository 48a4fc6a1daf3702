import { FUTURE_TIME_MESSAGE, oldTimeWarning, otherDayLabel } from '@potty/core/entry-time';
import { DAY, formatAgo, MINUTE } from '@potty/core/time';
import type { ReactNode } from 'react';
import { DateTimeField } from '@/components/controls/date-time-field';
import { Notice } from '@/components/controls/notice';
import { latestOccurrence } from '@/components/controls/wall-clock';
import { useMinute } from '@/lib/hooks/use-now';
import { phone } from '@/lib/this-phone';

interface ChosenTimeFieldProps {
  label: string;
  value: number;
  onChange: (instant: number) => void;
  /** For an end: the start. A typed time then falls within a day of it. */
  after?: number;
}

/** A typed clock time means its latest occurrence, and the line under it says which day that is. */
export function ChosenTimeField({ after = Infinity, ...field }: ChosenTimeFieldProps): ReactNode {
  const minute = useMinute();
  const warning = oldTimeWarning(field.value, minute);
  return (
    <>
      <DateTimeField
        {...field}
        max={minute}
        placeTime={(time) => latestOccurrence(time, Math.min(phone.log.now(), after + DAY - MINUTE))}
        hint={`${otherDayLabel(field.value, minute) ?? 'Today'}, ${formatAgo(minute - field.value)}`}
        error={field.value >= minute + MINUTE ? FUTURE_TIME_MESSAGE : undefined}
      />
      {warning && <Notice tone="attention">{warning}</Notice>}
    </>
  );
}
