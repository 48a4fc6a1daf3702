import { FUTURE_TIME_MESSAGE, oldTimeWarning } from '@potty/core/entry-time';
import { MINUTE } from '@potty/core/time';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/controls/button';
import { DateTimeField } from '@/components/controls/date-time-field';
import { Notice } from '@/components/controls/notice';
import { phone } from '@/lib/this-phone';
import { Tile, Tiles } from './tiles';

const MINUTES_AGO = [5, 10, 15, 30, 60];

interface TimeChoicesProps {
  /** Where the exact time starts. */
  start: number;
  offersNow?: boolean;
  disabled?: boolean;
  /** Undefined means now. */
  onChoose: (time: number | undefined) => void;
}

export function TimeChoices({ start, offersNow, disabled, onChoose }: TimeChoicesProps): ReactNode {
  const [exact, setExact] = useState<number | null>(null);
  const now = phone.log.now();

  if (exact !== null) {
    const warning = oldTimeWarning(exact, now);
    const error = exact > now ? FUTURE_TIME_MESSAGE : undefined;
    return (
      <>
        <DateTimeField label="Exact time" value={exact} max={now} onChange={setExact} error={error} />
        {warning && <Notice tone="attention">{warning}</Notice>}
        <Button label="Save" disabled={disabled || Boolean(error)} onPress={() => onChoose(exact)} />
      </>
    );
  }
  return (
    <>
      {offersNow && <Button label="Now" disabled={disabled} onPress={() => onChoose(undefined)} />}
      <Tiles>
        {MINUTES_AGO.map((minutes) => (
          <Tile
            key={minutes}
            label={`${minutes} min ago`}
            disabled={disabled}
            onPress={() => onChoose(phone.log.now() - minutes * MINUTE)}
          />
        ))}
        <Tile label="Exact time" disabled={disabled} onPress={() => setExact(start)} />
      </Tiles>
    </>
  );
}
