/** What a sheet asks once a tap has its time: where an accident was, or when a nap or crate time ended. */
import { SESSION_NAMES } from '@potty/core/entry-rows';
import { otherDayLabel } from '@potty/core/entry-time';
import { EndNeeded, startedSession } from '@potty/core/session-times';
import { isAccident, type TapAction } from '@potty/core/taps';
import { formatClock } from '@potty/core/time';
import { useState, type ReactNode } from 'react';
import { Text } from '@/components/controls/text';
import { uses12HourClock } from '@/lib/clock-style';
import { haptics } from '@/lib/haptics';
import { useMinute } from '@/lib/hooks/use-now';
import type { TapRequest } from '@/lib/log/taps';
import { AccidentChoices } from './accident-choices';
import { EndChoices } from './time-choices';

interface Question {
  request: TapRequest;
  /** Why the nap or crate time cannot be still going. */
  reason?: string;
}

interface FollowUpState {
  question: Question | null;
  /** Why the last answer was not saved. */
  refusal: Error | null;
  ask: (question: Question | null) => void;
  refuse: (request: TapRequest, error: Error) => void;
  /** Saves the tap, or asks what it lacks, or says why not. */
  submit: (request: TapRequest, onSaved: () => void) => void;
}

export function useFollowUp(
  save: (request: TapRequest) => Promise<void>,
  first: Question | null = null,
): FollowUpState {
  const [question, setQuestion] = useState(first);
  const [refusal, setRefusal] = useState<Error | null>(null);
  const ask: FollowUpState['ask'] = (next) => {
    setQuestion(next);
    setRefusal(null);
  };
  const refuse: FollowUpState['refuse'] = (request, error) => {
    if (error instanceof EndNeeded) return ask({ request, reason: error.message });
    haptics.failed();
    setRefusal(error);
  };
  const submit: FollowUpState['submit'] = (request, onSaved) => {
    if (isAccident(request.action) && request.spotName === undefined) ask({ request });
    else save(request).then(onSaved, (error: Error) => refuse(request, error));
  };
  return { question, refusal, ask, refuse, submit };
}

export function followUpTitle(action: TapAction): string {
  const kind = startedSession(action);
  return kind ? `When did the ${SESSION_NAMES[kind]} end?` : 'Where did it happen?';
}

function Began({ at, reason }: { at: number; reason?: string }): ReactNode {
  const day = otherDayLabel(at, useMinute());
  const began = `It began at ${formatClock(at, uses12HourClock())}${day ? ` (${day})` : ''}.`;
  return <Text variant="small">{reason ? `${began} ${reason}` : began}</Text>;
}

export function FollowUp({
  request,
  reason,
  onAnswer,
}: Question & { onAnswer: (request: TapRequest) => void }): ReactNode {
  const kind = startedSession(request.action);
  if (!kind || request.at === undefined) {
    return (
      <AccidentChoices
        dogIds={request.dogIds}
        onChoose={(dogId, spotName) => onAnswer({ ...request, dogIds: [dogId], spotName })}
      />
    );
  }
  return (
    <>
      <Began at={request.at} reason={reason} />
      <EndChoices
        kind={kind}
        start={request.at}
        mayGoOn={!reason}
        onChoose={(until) => onAnswer({ ...request, until })}
      />
    </>
  );
}
