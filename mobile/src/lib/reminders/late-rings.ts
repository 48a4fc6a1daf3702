import type { Log } from '../log/log';
import type { LateRing } from '../log/snapshot';

/** Remembers the newest ring that came late, for Home to say so even if the app was in the background then. */
export function noteLateRing(log: Log, ring: LateRing): void {
  const known = log.store.getState().preferences.lateRing;
  if (known && known.dueAt >= ring.dueAt) return;
  // A ring that is still on screen is reported again.
  log.updatePreferences(() => ({ lateRing: ring })).catch(() => undefined);
}

export function dismissLateRing(log: Log): void {
  // If this cannot be saved, the notice simply stays.
  log
    .updatePreferences(({ lateRing }) => ({ lateRing: lateRing && { ...lateRing, seen: true } }))
    .catch(() => undefined);
}
