import type { SessionKind } from '@potty/core/dog-state';
import { RESTING_WORDS } from '@potty/core/session-times';
import { MINUTE } from '@potty/core/time';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/controls/button';
import { useMinute } from '@/lib/hooks/use-now';
import { phone } from '@/lib/this-phone';
import { ChosenTimeField } from './chosen-time-field';
import { Tile, Tiles } from './tiles';

const MINUTES_AGO = [5, 10, 15, 30, 60];
const MINUTES_LONG = [15, 30, 45, 60, 90, 120];

interface ExactTimeProps {
  start: number;
  /** For an end: the start of its nap or crate time. */
  after?: number;
  disabled?: boolean;
  onChoose: (time: number) => void;
}

function ExactTime({ start, after, disabled, onChoose }: ExactTimeProps): ReactNode {
  const [time, setTime] = useState(start);
  const isFuture = time >= useMinute() + MINUTE;
  return (
    <>
      <ChosenTimeField label="Exact time" value={time} after={after} onChange={setTime} />
      <Button label="Save" disabled={disabled || isFuture} onPress={() => onChoose(time)} />
    </>
  );
}

interface TimeChoicesProps extends Omit<ExactTimeProps, 'after' | 'onChoose'> {
  offersNow?: boolean;
  /** Undefined means now. */
  onChoose: (time: number | undefined) => void;
}

export function TimeChoices({ start, offersNow, disabled, onChoose }: TimeChoicesProps): ReactNode {
  const [isExact, setIsExact] = useState(false);
  if (isExact) return <ExactTime start={start} disabled={disabled} onChoose={onChoose} />;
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
        <Tile label="Exact time" disabled={disabled} onPress={() => setIsExact(true)} />
      </Tiles>
    </>
  );
}

interface EndChoicesProps {
  kind: SessionKind;
  start: number;
  mayGoOn: boolean;
  /** Undefined means that it is still going. */
  onChoose: (end: number | undefined) => void;
}

/** For a nap or crate time that began at an earlier time. */
export function EndChoices({ kind, start, mayGoOn, onChoose }: EndChoicesProps): ReactNode {
  const [isExact, setIsExact] = useState(false);
  const elapsed = useMinute() - start;
  if (isExact) return <ExactTime start={start} after={start} onChoose={onChoose} />;
  const lengths = MINUTES_LONG.map((minutes) => minutes * MINUTE).filter((length) => length < elapsed);
  return (
    <>
      {mayGoOn && <Button label={`Still ${RESTING_WORDS[kind]}`} onPress={() => onChoose(undefined)} />}
      <Tiles>
        {lengths.map((length) => (
          <Tile key={length} label={`After ${length / MINUTE} min`} onPress={() => onChoose(start + length)} />
        ))}
        {mayGoOn && <Tile label="Just now" onPress={() => onChoose(phone.log.now())} />}
        <Tile label="Exact time" onPress={() => setIsExact(true)} />
      </Tiles>
    </>
  );
}
