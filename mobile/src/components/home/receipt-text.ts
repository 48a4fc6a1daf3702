import type { Names } from '@potty/core/names';
import { tapLabel } from '@potty/core/taps';
import { formatAgo, formatClock, MINUTE } from '@potty/core/time';
import type { TapReceipt } from '@/lib/log/taps';

export interface ReceiptText {
  dogs: string;
  event: string;
  /** What the member would not expect: another time, an automatic end, a skipped dog, someone else's entry. */
  note: string;
}

function listDogs(ids: readonly string[], names: Names): string {
  return ids.length > 2 ? `${ids.length} dogs` : ids.map(names.dog).join(', ');
}

function endedSessions({ entries }: TapReceipt): string | false {
  const ended = (type: string): boolean => entries.some((entry) => entry.implied && entry.type === type);
  const sessions = [ended('nap_end') && 'nap', ended('crate_out') && 'crate time'].filter(Boolean);
  return sessions.length > 0 && `Also ended ${sessions.join(' and ')}`;
}

export function receiptText(receipt: TapReceipt, names: Names, now: number, hour12: boolean): ReceiptText {
  const { action, dogIds, skippedDogIds, spotName, entries, echo } = receipt;
  const occurredAt = entries.at(-1)?.occurredAt ?? now;
  const endsSession = action === 'nap_end' || action === 'crate_out';
  const notes = [
    echo && `${names.member(echo.loggedBy)} logged this ${formatAgo(now - echo.occurredAt)}`,
    spotName,
    now - occurredAt >= MINUTE && `At ${formatClock(occurredAt, hour12)}`,
    endedSessions(receipt),
    skippedDogIds.length > 0 && !endsSession && `Skipped ${listDogs(skippedDogIds, names)}, resting`,
  ];
  return { dogs: listDogs(dogIds, names), event: tapLabel(action), note: notes.filter(Boolean).join(' · ') };
}
