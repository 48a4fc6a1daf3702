import { facesBothWays, isAccident, type TapAction } from '@potty/core/taps';
import { haptics } from '@/lib/haptics';
import { showDogs, shownDogIds, shownDogs } from '@/lib/log/shown-dogs';
import type { TapChanges, TapReceipt, TapRequest } from '@/lib/log/taps';
import { phone } from '@/lib/this-phone';
import { showSheet, showToast, type Draft } from './home-state';
import { likelyDogs } from './likely-dogs';

export function reportFailure(error: Error): void {
  haptics.failed();
  showToast({ kind: 'error', message: error.message });
}

function reportSaved(receipt: TapReceipt | null): void {
  if (!receipt) return;
  haptics.saved();
  showToast({ kind: 'saved', receipt });
}

function draftOf(action: TapAction): Draft {
  return { action, dogIds: shownDogIds(phone.log.store.getState()), at: phone.log.now() };
}

/** For a sheet, which stays open and gives the reason when this rejects. */
export function trySave(request: TapRequest): Promise<void> {
  return phone.taps.tap(request).then(reportSaved);
}

export function save(request: TapRequest): void {
  trySave(request).catch(reportFailure);
}

function meansEither(action: TapAction): boolean {
  return facesBothWays(action, shownDogs(phone.log.store.getState()));
}

export function press(action: TapAction): void {
  const draft = draftOf(action);
  if (isAccident(action)) showSheet({ kind: 'spot', draft });
  else if (meansEither(action) || !likelyDogs(draft).sure) showSheet({ kind: 'who', draft, held: false });
  else save({ action, dogIds: draft.dogIds, skipOthers: true });
}

export function hold(action: TapAction): void {
  haptics.selected();
  const draft = draftOf(action);
  showSheet(meansEither(action) ? { kind: 'who', draft, held: true } : { kind: 'backdate', draft });
}

export function undo(receipt: TapReceipt): void {
  phone.taps.undo(receipt).then(() => showToast({ kind: 'undone', receipt }), reportFailure);
}

export function correct(receipt: TapReceipt, changes: TapChanges): Promise<void> {
  return phone.taps.replay(receipt, changes).then(reportSaved);
}

export function selectDogs(dogIds: readonly string[]): void {
  haptics.selected();
  showDogs(phone.log, dogIds).catch(reportFailure);
}
