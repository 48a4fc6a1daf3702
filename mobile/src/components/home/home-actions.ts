import { isAccident, type TapAction } from '@potty/core/taps';
import { haptics } from '@/lib/haptics';
import { ALL_DOGS, selectedDogId, type LogSnapshot } from '@/lib/log/snapshot';
import type { TapReceipt, TapRequest } from '@/lib/log/taps';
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

/** The dogs that a tap is offered to: the chosen one, or all of them. */
export function shownDogIds(snapshot: LogSnapshot): string[] {
  const selected = selectedDogId(snapshot);
  return snapshot.dogs.map((dog) => dog.id).filter((id) => selected === ALL_DOGS || id === selected);
}

function draftOf(action: TapAction): Draft {
  return { action, dogIds: shownDogIds(phone.log.store.getState()), at: phone.log.now() };
}

export function save(request: TapRequest): void {
  phone.taps.tap(request).then(reportSaved, reportFailure);
}

export function press(action: TapAction): void {
  const draft = draftOf(action);
  if (isAccident(action)) showSheet({ kind: 'spot', draft });
  else if (likelyDogs(draft).sure) save({ action, dogIds: draft.dogIds, skipOthers: true });
  else showSheet({ kind: 'backdate', draft });
}

export function hold(action: TapAction): void {
  haptics.selected();
  showSheet({ kind: 'backdate', draft: draftOf(action) });
}

export function undo(receipt: TapReceipt): void {
  phone.taps.undo(receipt).then(() => showToast({ kind: 'undone', receipt }), reportFailure);
}

export function correct(receipt: TapReceipt, changes: Partial<Pick<TapRequest, 'at' | 'dogIds'>>): void {
  phone.taps.replay(receipt, changes).then(reportSaved, reportFailure);
}

export function selectDog(selected: string): void {
  haptics.selected();
  phone.log.updatePreferences(() => ({ selected })).catch(reportFailure);
}
