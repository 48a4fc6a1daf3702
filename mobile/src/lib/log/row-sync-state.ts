import { rowEntries, type EntryRow } from '@potty/core/entry-rows';
import type { LoggedEntry, SyncState } from './snapshot';

/** A row has reached the server only when all of it has. */
export function rowSyncState(row: EntryRow<LoggedEntry>): SyncState {
  const states = rowEntries(row).map(({ syncState }) => syncState);
  return (['failed', 'pending'] as const).find((state) => states.includes(state)) ?? 'synced';
}
