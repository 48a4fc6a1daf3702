import { dogsLabel, endedLabel } from '@potty/core/entry-rows';
import { whenLabel } from '@potty/core/entry-time';
import type { Names } from '@potty/core/names';
import { isRetryHeld } from '@potty/core/reminder-trips';
import { tapLabel } from '@potty/core/taps';
import { formatAgo, MINUTE } from '@potty/core/time';
import type { LogSnapshot } from '@/lib/log/snapshot';
import type { TapReceipt } from '@/lib/log/taps';
import { reminderInput } from '@/lib/reminders/preferences';

export interface ReceiptText {
  dogs: string;
  event: string;
  /** What the member would not expect: another time, an automatic end, a skipped dog, someone else's entry. */
  note: string;
}

function echoText({ echo, dogIds, savedAt }: TapReceipt, names: Names): string | undefined {
  if (!echo) return undefined;
  const what = dogIds.length > 1 ? `this for ${names.dog(echo.dogId)}` : 'this';
  return `${names.member(echo.loggedBy)} logged ${what} ${formatAgo(savedAt - echo.occurredAt)}`;
}

export function napHoldsRetry({ action, dogIds, at }: TapReceipt, snapshot: LogSnapshot): boolean {
  return action === 'nap_start' && dogIds.some((dogId) => isRetryHeld(reminderInput(snapshot, {}, dogId, at)));
}

export function receiptText(receipt: TapReceipt, names: Names, hour12: boolean, holdsRetry = false): ReceiptText {
  const { action, at, savedAt, dogIds, skippedDogIds, spotName, entries } = receipt;
  const endsSession = action === 'nap_end' || action === 'crate_out';
  const notes = [
    echoText(receipt, names),
    savedAt - at >= MINUTE && whenLabel(receipt, savedAt, hour12),
    spotName,
    endedLabel(entries.filter(({ implied }) => implied)),
    holdsRetry && 'The retry waits until the nap ends',
    skippedDogIds.length > 0 && !endsSession && `Skipped ${dogsLabel(skippedDogIds, names)}, resting`,
  ];
  return { dogs: dogsLabel(dogIds, names), event: tapLabel(action), note: notes.filter(Boolean).join(' · ') };
}
