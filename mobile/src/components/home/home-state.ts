/** What floats over Home. It lives outside React so that the buttons never render again for a tap. */
import type { TapAction } from '@potty/core/taps';
import { create } from 'zustand';
import type { TapReceipt } from '@/lib/log/taps';

export type Toast =
  { kind: 'saved'; receipt: TapReceipt } | { kind: 'undone'; receipt: TapReceipt } | { kind: 'error'; message: string };

/** A tap that still lacks its time or its spot. */
export interface Draft {
  action: TapAction;
  dogIds: string[];
  /** When the button was pressed, or the time chosen since. */
  at: number;
}

/** The dogs and the time that Add missed starts with. */
export type Missed = Omit<Draft, 'action'>;

export type HomeSheet =
  | { kind: 'spot'; draft: Draft }
  | { kind: 'backdate'; draft: Draft }
  | { kind: 'correct'; receipt: TapReceipt }
  | { kind: 'who'; draft: Draft; held: boolean }
  | { kind: 'round' }
  | ({ kind: 'missed' } & Missed)
  | { kind: 'dogs' };

export const useHomeState = create<{ toast: Toast | null; sheet: HomeSheet | null }>(() => ({
  toast: null,
  sheet: null,
}));

export function showToast(toast: Toast | null): void {
  useHomeState.setState({ toast });
}

export function showSheet(sheet: HomeSheet | null): void {
  useHomeState.setState({ sheet });
}
